const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

/** Each directory under src/ imports only from itself and the directories listed here. */
const LAYER_IMPORTS = {
  domain: [],
  theme: [],
  locales: ['domain'],
  services: ['domain', 'locales', 'theme'],
  storage: ['domain', 'services'],
  sync: ['domain', 'services', 'storage'],
  stores: ['domain', 'locales', 'services', 'storage', 'sync'],
  hooks: ['domain', 'locales', 'services', 'stores', 'theme', 'navigation/routes.ts'],
  components: ['domain', 'locales', 'services', 'stores', 'theme', 'hooks'],
  screens: [
    'domain',
    'locales',
    'services',
    'stores',
    'theme',
    'hooks',
    'components',
    'navigation/routes.ts',
  ],
};

const importZones = [
  ...Object.entries(LAYER_IMPORTS).map(([layer, allowedPaths]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowedPaths].map(allowedPath => `./${allowedPath}`),
  })),
  { target: './functions', from: './src', except: ['./domain'] },
  { target: ['./src', './functions', './index.ts'], from: ['./dev', './test'] },
  {
    target: './src/!(services)/**',
    from: ['./src/services/device', './src/services/firebase'],
    message: 'Adapters are passed in by an entry point.',
  },
];

// Metro does not remove unused exports, so a barrel import bundles the whole package.
const BARREL_IMPORTS = ['date-fns', 'es-toolkit', 'lucide-react-native'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.build', 'ios', 'android']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    extends: [typescript.configs.strict],
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // The type checker already reports what these slow rules look for.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
        },
      ],
      'no-restricted-imports': ['error', { paths: BARREL_IMPORTS }],
    },
  },
  {
    files: ['index.ts', 'src/**', 'functions/src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  {
    files: ['src/{domain,storage,sync,stores}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: BARREL_IMPORTS, patterns: ['react', 'react-*', 'expo', 'expo-*', 'firebase'] },
      ],
    },
  },
]);
