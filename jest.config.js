const TRANSPILED_PACKAGES = [
  '.*react-native.*',
  '.*expo.*',
  '@react-navigation',
  '@shopify/flash-list',
  '@formatjs',
  'react-error-boundary',
  'standard-navigation',
  'stemmer',
  'uuid',
];

const sharedOptions = {
  restoreMocks: true,
  modulePathIgnorePatterns: ['/dist/', '/\\.build/', '<rootDir>/(ios|android)/'],
};

/** Returns a Jest project that renders screens under the native preset of `platform`. */
function createScreenProject(platform) {
  return {
    ...sharedOptions,
    // The native presets install their mocks once, as Jest mock functions.
    restoreMocks: false,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSPILED_PACKAGES.join('|')})/)`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setupScreenTests.ts'],
  };
}

const nodeOptions = {
  ...sharedOptions,
  testEnvironment: 'node',
  transformIgnorePatterns: ['/node_modules/(?!(stemmer|@formatjs)/)'],
  setupFilesAfterEnv: ['<rootDir>/test/setupPropertyTests.ts'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...nodeOptions, displayName: 'unit', testMatch: ['**/*.test.ts', '!**/*.emulator.test.ts'] },
    { ...nodeOptions, displayName: 'emulator', testMatch: ['**/*.emulator.test.ts'] },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
