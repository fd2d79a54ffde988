import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 7_000_000;

/** Source maps name each module by its path from the repository root. */
const DEV_SOURCE = /^\/?(dev|test|e2e|bench)\//;
const APP_SOURCE = /^\/?src\/App\.tsx$/;

function checkBundle(platform: string): void {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find(name => name.endsWith('.hbc'));
  if (fileName === undefined) {
    throw new Error(`${directory} holds no Hermes bytecode`);
  }
  const bundlePath = path.join(directory, fileName);

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  if (!sources.some(source => APP_SOURCE.test(source))) {
    throw new Error(
      `The ${platform} source map does not list src/App.tsx, so its paths cannot be checked`,
    );
  }
  const devSources = sources.filter(source => DEV_SOURCE.test(source));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains dev code: ${devSources.join(', ')}`);
  }

  const { size } = statSync(bundlePath);
  if (size > MAX_BYTECODE_BYTES) {
    throw new Error(
      `The ${platform} bytecode is ${size} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
    );
  }
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode, ${sources.length} modules, no dev code`,
  );
}

const platformArguments = PLATFORMS.flatMap(platform => ['--platform', platform]);
execFileSync(
  'npx',
  ['expo', 'export', ...platformArguments, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  {
    stdio: 'inherit',
  },
);
PLATFORMS.forEach(checkBundle);
