import path from 'node:path';

import type { StartOption } from '../../src/domain/watch/messages';
import { createDefaultRaceSetup } from '../../src/stores/liveTimer/createRaceSetup';

export const DEFAULT_RACE_PATH = path.join(
  __dirname,
  '../../targets/watch/DefaultRace.generated.json',
);

/** The race that a watch times before it has received a context. */
export function createDefaultRace(): StartOption {
  return {
    title: 'Race',
    summary: '8 runs · 8 stations',
    date: null,
    setup: createDefaultRaceSetup(),
    comparison: null,
  };
}
