import { readFileSync } from 'node:fs';

import { createDefaultRace, DEFAULT_RACE_PATH } from './defaultRace';

describe('the race bundled with the watch app', () => {
  it('equals the output of `npm run generate:watch-race`', () => {
    expect(JSON.parse(readFileSync(DEFAULT_RACE_PATH, 'utf8'))).toEqual(createDefaultRace());
  });
});
