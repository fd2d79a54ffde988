import path from 'node:path';
import { buildSync } from 'esbuild';

import { getBuildOptions } from './buildOptions';

buildSync(
  getBuildOptions(path.join(__dirname, 'src/index.ts'), path.join(__dirname, 'dist/index.js')),
);
