import { getSegmentIndex, getStationSegmentIndex, STATION_CODES } from '../../course/course';
import { ERG_ALIASES, SLED_ALIASES, STATION_ALIASES } from '../phrases/vocabulary';
import { compileSequence } from './compilePhrase';

const ORDINALS = [
  'first|opening',
  'second',
  'third',
  'fourth',
  'fifth',
  'sixth',
  'seventh',
  'eighth|last|final',
];

const STATION_PATTERNS = STATION_CODES.map(stationCode => ({
  segmentIndex: getStationSegmentIndex(stationCode),
  pattern: compileSequence(STATION_ALIASES[stationCode]),
}));

const RUN_PATTERNS = ORDINALS.map((ordinal, roundIndex) => ({
  segmentIndex: getSegmentIndex(roundIndex, 'run'),
  pattern: compileSequence(
    `run_${roundIndex + 1}|lap_${roundIndex + 1}|${ordinal.replace(/\w+/g, '$&_run|$&_km|$&_lap')}`,
  ),
}));

const GROUPS = [
  { pattern: compileSequence(SLED_ALIASES), stationCodes: ['sled_push', 'sled_pull'] },
  { pattern: compileSequence(ERG_ALIASES), stationCodes: ['ski_erg', 'row'] },
] as const;

/** Returns the segments that `stemText` names, in the order in which it names them. */
export function findSegmentIndexes(stemText: string): number[] {
  const namedIndexes = [...STATION_PATTERNS, ...RUN_PATTERNS]
    .map(({ segmentIndex, pattern }) => ({ segmentIndex, offset: stemText.search(pattern) }))
    .filter(({ offset }) => offset >= 0)
    .sort((first, second) => first.offset - second.offset)
    .map(({ segmentIndex }) => segmentIndex);
  if (namedIndexes.length > 0) {
    return namedIndexes;
  }
  const group = GROUPS.find(({ pattern }) => pattern.test(stemText));
  return group?.stationCodes.map(getStationSegmentIndex) ?? [];
}
