import { range } from 'es-toolkit/math';

import { ROUND_COUNT, type StationCode } from '../course/course';

export type RunName = `run_${number}`;
export type RowName = RunName | StationCode | 'transitions' | 'total';

export const RUN_NAMES = range(1, ROUND_COUNT + 1).map((round): RunName => `run_${round}`);

/** How result pages have labelled each row, in lower case with single spaces. */
const LABELS: [RowName, string][] = [
  ...RUN_NAMES.map((name, index): [RowName, string] => [name, `run(ning)? ?${index + 1}`]),
  ['ski_erg', 'ski( ?erg)?'],
  ['sled_push', 'sled ?push'],
  ['sled_pull', 'sled ?pull'],
  ['burpee_broad_jump', 'burpees?( ?broad ?jumps?)?|bbj'],
  ['row', '(row(ing|er)?|rudern?)( ?erg)?'],
  ['farmers_carry', 'farmer( ?s)?( ?(carry|walk))?'],
  ['sandbag_lunges', 'lunges?'],
  ['wall_balls', 'wall ?balls?'],
  ['transitions', '(rox ?zone|transitions?)( time| total)?'],
  ['total', '(overall|finish)( time)?|total time'],
];

/** A label ends right before its time, and may carry its distance after it: "Row 1000m". */
const LABEL_PATTERNS = LABELS.map(([name, label]) => ({
  name,
  pattern: new RegExp(`(?<!penalty )\\b(${label})( \\d+ ?(m|km|reps))?$`),
}));

const MAX_LABEL_LENGTH = 120;

/**
 * Returns the row whose label ends `precedingText`, or null. Matching the end skips rank cells, and
 * rows such as "Run Total", "Best Run Lap" and "SkiErg In".
 */
export function findRowName(precedingText: string): RowName | null {
  const label = precedingText
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, ' ')
    .trim()
    .slice(-MAX_LABEL_LENGTH);
  return LABEL_PATTERNS.find(({ pattern }) => pattern.test(label))?.name ?? null;
}
