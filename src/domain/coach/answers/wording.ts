import { format } from 'date-fns/format';
import { upperFirst } from 'es-toolkit/string';

import { getCourseSegment, type StationCode } from '../../course/course';
import { isTeamDivision } from '../../course/division';
import { ALL_AGES } from '../../population/cohorts';
import type { SessionType } from '../../schemas/session';
import { formatDuration } from '../../time/formatDuration';
import { countDaysBetween, parseLocalDate, type LocalDate } from '../../time/localDate';
import { convertPace, getDistanceUnit, type UnitSystem } from '../../units/units';
import type { CoachSummary, RaceSummary } from '../summary';

/** As they read after "on" or "start with". */
const STATION_NAMES: Record<StationCode, string> = {
  ski_erg: 'the ski erg',
  sled_push: 'the sled push',
  sled_pull: 'the sled pull',
  burpee_broad_jump: 'burpees',
  row: 'the row',
  farmers_carry: 'the farmers carry',
  sandbag_lunges: 'lunges',
  wall_balls: 'wall balls',
};

export const SESSION_NAMES: Record<SessionType, string> = {
  compromised_run: 'compromised run',
  station_strength: 'station strength session',
  tempo_intervals: 'tempo session',
  transition_practice: 'transition practice',
  race_sim: 'race simulation',
  easy_run: 'easy run',
};

const SINGLES_NAMES = { male: 'men', female: 'women', mixed: 'athletes' };
const TEAM_NAMES = { male: 'men’s teams', female: 'women’s teams', mixed: 'mixed teams' };
export const DIVISION_NAMES = { open: 'Open', pro: 'Pro', doubles: 'Doubles', relay: 'Relay' };

/** Returns "the sled push", "run 4" or "transition 2". */
export function getSegmentName(segmentIndex: number): string {
  const { kind, roundIndex, stationCode } = getCourseSegment(segmentIndex);
  return stationCode === null ? `${kind} ${roundIndex + 1}` : STATION_NAMES[stationCode];
}

/** Returns the segment's name without its article. */
export function getSegmentKeyPhrase(segmentIndex: number): string {
  return getSegmentName(segmentIndex).replace(/^the /, '');
}

export function formatDate(date: LocalDate): string {
  return format(parseLocalDate(date), 'd MMM yyyy');
}

/** Returns "at Leeds" or, for a race without a name, "on 1 Mar 2026". */
export function describeOccasion({ name, date }: RaceSummary): string {
  return name.trim() ? `at ${name.trim()}` : `on ${formatDate(date)}`;
}

function getAthletesName({ cohort }: CoachSummary): string {
  return (isTeamDivision(cohort.division) ? TEAM_NAMES : SINGLES_NAMES)[cohort.sex];
}

/** Returns "men with your finish time". */
export function getPeersName(summary: CoachSummary): string {
  return `${getAthletesName(summary)} with your finish time`;
}

/** Returns "Open men aged 30–34". */
export function getCohortName(summary: CoachSummary): string {
  const { division, ageGroup } = summary.cohort;
  const ages =
    ageGroup === ALL_AGES
      ? 'of all ages'
      : `aged ${ageGroup.replace('-', '–')}`.replace('aged U', 'under ');
  return isTeamDivision(division)
    ? `${upperFirst(getAthletesName(summary))} ${ages} in ${DIVISION_NAMES[division]}`
    : `${DIVISION_NAMES[division]} ${getAthletesName(summary)} ${ages}`;
}

/** Returns "today", "tomorrow", "on Wednesday" or "on 6 March". */
export function getDayName(date: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount <= 1) {
    return dayCount === 1 ? 'tomorrow' : 'today';
  }
  return `on ${format(parseLocalDate(date), dayCount < 7 ? 'EEEE' : 'd MMMM')}`;
}

/** Returns "a", "a and b" or "a, b and c". */
export function joinList(items: readonly string[]): string {
  return [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and ');
}

export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatRunPace(paceSecPerKm: number, units: UnitSystem): string {
  return `${formatDuration(convertPace(paceSecPerKm, units))}\u00a0/${getDistanceUnit(units)}`;
}

/** Returns "0:45 slower than", "0:45 faster than" or "level with". */
export function describeDelta(deltaSec: number, formatDelta = formatDuration): string {
  if (Math.round(deltaSec) === 0) {
    return 'level with';
  }
  return `${formatDelta(Math.abs(deltaSec))} ${deltaSec > 0 ? 'slower' : 'faster'} than`;
}
