import { sum } from 'es-toolkit/math';
import { isEqual } from 'es-toolkit/predicate';

import { COURSE, sumByKind, type CourseSegment } from '../course/course';
import type { Division, TeamType } from '../course/division';
import type { PastedTimes } from '../import/parseOfficialResult';
import type { Profile } from '../schemas/profile';
import type { Race, RaceType } from '../schemas/race';
import { formatDuration } from '../time/formatDuration';
import type { LocalDate } from '../time/localDate';
import { parseDuration, parseFinishTime } from '../time/parseDuration';

/** The time fields, as typed. */
interface TimeTexts {
  /** By segment index. The transitions' entries are always empty. */
  splitTexts: string[];
  transitionTotalText: string;
  /** Empty when the total follows the splits. */
  totalText: string;
}

export interface RaceFormValues extends TimeTexts {
  name: string;
  date: LocalDate;
  division: Division;
  teamType: TeamType | null;
  raceType: RaceType;
  hasSplits: boolean;
  /** By segment index. Read only in the relay division. */
  assignedSegments: boolean[];
  /** True once an official result has replaced the times. */
  isPasted: boolean;
}

/** The runs and stations: the segments that have a field of their own. */
export const SPLIT_SEGMENTS = COURSE.filter(({ kind }) => kind !== 'transition');

function toText(durationSec: number | null | undefined): string {
  return durationSec ? formatDuration(durationSec) : '';
}

export function getNewRaceValues(profile: Profile, date: LocalDate): RaceFormValues {
  return {
    name: '',
    date,
    division: profile.division,
    teamType: profile.teamType,
    raceType: 'competition',
    hasSplits: true,
    assignedSegments: COURSE.map(() => false),
    isPasted: false,
    splitTexts: COURSE.map(() => ''),
    transitionTotalText: '',
    totalText: '',
  };
}

export function getStoredRaceValues(race: Race): RaceFormValues {
  const durationsSec = COURSE.map(({ index }) => race.segments[index]?.durationSec ?? null);
  const times = {
    splitTexts: COURSE.map(({ index, kind }) =>
      kind === 'transition' ? '' : toText(durationsSec[index]),
    ),
    transitionTotalText: toText(sumByKind(durationsSec).transition),
  };
  // The clock measured the total of a finished live race, so an edited split must not move it.
  const isTotalMeasured = race.source === 'live' && race.complete;
  const isTotalDerived = !isTotalMeasured && sumParts(times) === race.totalSec;
  return {
    name: race.name,
    date: race.date,
    division: race.division,
    teamType: race.teamType,
    raceType: race.raceType,
    hasSplits: race.segments.length > 0,
    assignedSegments: COURSE.map(
      ({ index }) => race.division === 'relay' && race.segments[index]?.assigned === true,
    ),
    isPasted: false,
    ...times,
    totalText: isTotalDerived ? '' : toText(race.totalSec),
  };
}

function getPastedSplitSec(times: PastedTimes, { kind, roundIndex }: CourseSegment) {
  const durationsByKind = {
    run: times.runDurationsSec,
    station: times.stationDurationsSec,
    transition: [],
  };
  return durationsByKind[kind][roundIndex] ?? null;
}

/** Returns the segment indexes of the runs and stations that `times` lacks. */
export function listAbsentIndexes(times: PastedTimes): number[] {
  return SPLIT_SEGMENTS.filter(segment => getPastedSplitSec(times, segment) === null).map(
    segment => segment.index,
  );
}

/** Where `times` has none, the time of `storedRace` stays. */
export function getPastedValues(times: PastedTimes, storedRace: Race | null) {
  const stored = storedRace && getStoredRaceValues(storedRace);
  return {
    hasSplits: true,
    isPasted: true,
    splitTexts: COURSE.map(
      segment =>
        toText(getPastedSplitSec(times, segment)) || (stored?.splitTexts[segment.index] ?? ''),
    ),
    transitionTotalText: toText(times.transitionTotalSec) || (stored?.transitionTotalText ?? ''),
    totalText: toText(times.totalSec) || (stored?.totalText ?? ''),
  } satisfies Partial<RaceFormValues>;
}

/** Sums the splits and the combined transitions. A field that does not parse counts as 0. */
export function sumParts({
  splitTexts,
  transitionTotalText,
}: Omit<TimeTexts, 'totalText'>): number {
  return sum([...splitTexts, transitionTotalText].map(text => parseDuration(text) ?? 0));
}

/** A typed total stands; without one, the total is the sum of the parts. */
export function getTotalSec(values: RaceFormValues): number {
  return parseFinishTime(values.totalText) ?? (values.hasSplits ? sumParts(values) : 0);
}

export function hasEverySplit({ splitTexts }: Pick<TimeTexts, 'splitTexts'>): boolean {
  return SPLIT_SEGMENTS.every(({ index }) => splitTexts[index]?.trim());
}

export function isAssigned(
  values: Pick<RaceFormValues, 'division' | 'assignedSegments'>,
  segmentIndex: number,
) {
  return values.division !== 'relay' || values.assignedSegments[segmentIndex] === true;
}

/** True when an edit leaves the times of `race` alone, as a change of its name does. */
export function hasStoredTimes(values: RaceFormValues, race: Race): boolean {
  const selectTimes = (source: RaceFormValues) => [
    source.hasSplits,
    source.isPasted,
    source.splitTexts,
    source.transitionTotalText,
    source.totalText,
    COURSE.map(({ index }) => isAssigned(source, index)),
  ];
  return isEqual(selectTimes(values), selectTimes(getStoredRaceValues(race)));
}
