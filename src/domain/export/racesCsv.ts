import { unparse } from 'papaparse';

import { COURSE } from '../course/course';
import type { Race } from '../schemas/race';

/** Excel reads a CSV file as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa Parse's default pattern misses a formula that contains a line break. */
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

const RACE_COLUMNS = {
  date: 'date',
  name: 'name',
  division: 'division',
  team_type: 'teamType',
  race_type: 'raceType',
  source: 'source',
  complete: 'complete',
  total_sec: 'totalSec',
  target_sec: 'targetSec',
} as const satisfies Record<string, keyof Race>;

const SEGMENT_NAMES = COURSE.map(
  ({ kind, roundIndex, stationCode }) => stationCode ?? `${kind}_${roundIndex + 1}`,
);

/** Returns one row per race. A cell is empty where nothing was measured. */
export function encodeRacesCsv(races: readonly Race[]): string {
  const header = [
    ...Object.keys(RACE_COLUMNS),
    ...SEGMENT_NAMES.map(name => `${name}_sec`),
    ...SEGMENT_NAMES.map(name => `${name}_avg_hr`),
  ];
  const rows = races.map(race => [
    ...Object.values(RACE_COLUMNS).map(field => race[field]),
    ...COURSE.map(({ index }) => race.segments[index]?.durationSec),
    ...COURSE.map(({ index }) => race.segments[index]?.avgHr),
  ]);
  return BYTE_ORDER_MARK + unparse([header, ...rows], { escapeFormulae: FORMULA_PREFIX });
}
