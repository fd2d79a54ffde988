import path from 'node:path';
import { build } from 'esbuild';

import { getBuildOptions } from './buildOptions';

it('bundles no fake or test code into the production functions', async () => {
  const { metafile } = await build({
    ...getBuildOptions(path.join(__dirname, 'src/index.ts'), 'index.js'),
    absWorkingDir: path.dirname(__dirname),
    metafile: true,
    write: false,
  });
  const sourcePaths = Object.keys(metafile.inputs);

  expect(sourcePaths).toContain('functions/src/billing/appleVerifier.ts');
  expect(sourcePaths.filter(source => /^(dev|test|functions\/test)\//.test(source))).toEqual([]);
});
