import { sum } from 'es-toolkit/math';

import { STATION_CODES, type StationCode } from '../course/course';
import { parseDuration } from '../time/parseDuration';
import { findRowName, RUN_NAMES, type RowName, type RunName } from './resultLabels';

const MAX_PASTE_BYTES = 100 * 1024;

/** Text with fewer of the 16 splits than this is taken as unrelated. */
const MIN_SPLIT_COUNT = 6;

const TIME_PATTERN = /(?<!\d|\d:)\d{1,3}(?::\d{2}){1,2}(?:\.\d{1,3})?(?![\d:])/g;

/** A race replay row holds three times, and the first is the time of day. */
const REPLAY_ROW_REST = /^(?:[\s,;"]+\d{1,3}(?::\d{2}){1,2}){2}/;
const REPLAY_ROW_REST_LENGTH = 80;

interface Times<Duration> {
  runDurationsSec: Duration[];
  stationDurationsSec: Duration[];
  transitionTotalSec: Duration;
  totalSec: Duration;
}

/** The times that a paste held; null where a row is absent. */
export type PastedTimes = Times<number | null>;
export type PasteFailure = 'tooLarge' | 'notAResult' | 'timesBeforeLabels' | 'severalResults';
type SplitName = RunName | StationCode;

type OfficialResult =
  | ({ ok: true } & Times<number>)
  | ({ ok: false; reason: 'missingSegments'; missingSegments: SplitName[] } & PastedTimes)
  | { ok: false; reason: PasteFailure; missingSegments: SplitName[] };

const SPLIT_NAMES: SplitName[] = [...RUN_NAMES, ...STATION_CODES];

/** Returns the distinct times of each labelled row. Pages print 0:00 for a missed timing mat. */
function readRows(text: string): Map<RowName, Set<number>> {
  const rows = new Map<RowName, Set<number>>();
  let labelStartIndex = 0;
  for (const { 0: timeText, index } of text.matchAll(TIME_PATTERN)) {
    const endIndex = index + timeText.length;
    const name = findRowName(text.slice(labelStartIndex, index));
    const durationSec = parseDuration(timeText);
    const isReplayRow = REPLAY_ROW_REST.test(
      text.slice(endIndex, endIndex + REPLAY_ROW_REST_LENGTH),
    );
    if (name !== null && durationSec && !isReplayRow) {
      rows.set(name, (rows.get(name) ?? new Set<number>()).add(durationSec));
    }
    labelStartIndex = endIndex;
  }
  return rows;
}

/** `readRows` would give each label of such a table the time of the next row. */
function hasTimesBeforeLabels(text: string): boolean {
  const reversedLines = text.split(/[\r\n]+/).filter(line => {
    const [, textAfterTime, ...rest] = line.split(TIME_PATTERN);
    return textAfterTime !== undefined && rest.length === 0 && findRowName(textAfterTime) !== null;
  });
  return reversedLines.length >= MIN_SPLIT_COUNT;
}

function refusePaste(reason: PasteFailure): OfficialResult {
  return { ok: false, reason, missingSegments: SPLIT_NAMES };
}

/** Reads the splits from the copied text of an official result page, by label and in any order. */
export function parseOfficialResult(text: string): OfficialResult {
  if (new TextEncoder().encode(text.slice(0, MAX_PASTE_BYTES + 1)).length > MAX_PASTE_BYTES) {
    return refusePaste('tooLarge');
  }
  const normalizedText = text.normalize('NFKC');
  if (hasTimesBeforeLabels(normalizedText)) {
    return refusePaste('timesBeforeLabels');
  }
  const rows = readRows(normalizedText);
  const missingSegments = SPLIT_NAMES.filter(name => !rows.has(name));
  if (SPLIT_NAMES.length - missingSegments.length < MIN_SPLIT_COUNT) {
    return refusePaste('notAResult');
  }
  if ([...rows.values()].some(durationsSec => durationsSec.size > 1)) {
    return refusePaste('severalResults');
  }

  const getTime = (name: RowName) => [...(rows.get(name) ?? [])][0] ?? null;
  if (missingSegments.length > 0) {
    return {
      ok: false,
      reason: 'missingSegments',
      missingSegments,
      runDurationsSec: RUN_NAMES.map(getTime),
      stationDurationsSec: STATION_CODES.map(getTime),
      transitionTotalSec: getTime('transitions'),
      totalSec: getTime('total'),
    };
  }

  const runDurationsSec = RUN_NAMES.flatMap(name => getTime(name) ?? []);
  const stationDurationsSec = STATION_CODES.flatMap(name => getTime(name) ?? []);
  const splitTotalSec = sum(runDurationsSec) + sum(stationDurationsSec);
  const totalSec = getTime('total') ?? splitTotalSec + (getTime('transitions') ?? 0);
  const transitionTotalSec = getTime('transitions') ?? Math.max(0, totalSec - splitTotalSec);
  return { ok: true, runDurationsSec, stationDurationsSec, transitionTotalSec, totalSec };
}
