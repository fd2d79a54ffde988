import { writeFileSync } from 'node:fs';

import { createDefaultRace, DEFAULT_RACE_PATH } from './defaultRace';

writeFileSync(DEFAULT_RACE_PATH, `${JSON.stringify(createDefaultRace(), null, 2)}\n`);
console.log(`Wrote ${DEFAULT_RACE_PATH}`);
