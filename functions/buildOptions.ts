import type { BuildOptions } from 'esbuild';

import { dependencies } from './package.json';

/** Bundles src/domain and its libraries. Cloud Functions installs the packages of package.json. */
export function getBuildOptions(entryPath: string, outputPath: string): BuildOptions {
  return {
    entryPoints: [entryPath],
    outfile: outputPath,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
    logLevel: 'warning',
  };
}
