import { existsSync } from 'node:fs';
import path from 'node:path';

import { STATION_CODES } from '../../src/domain/course/course';

const CATALOG_DIRECTORY = path.join(__dirname, '../../targets/watch/Pictograms.xcassets');

describe("the watch's asset catalog", () => {
  it.each(['run', 'transition', ...STATION_CODES])('has a pictogram named %s', name => {
    expect(existsSync(path.join(CATALOG_DIRECTORY, `${name}.imageset/${name}.svg`))).toBe(true);
  });
});
