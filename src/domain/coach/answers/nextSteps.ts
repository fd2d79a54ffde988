import { getCourseSegment } from '../../course/course';
import { getStationLoadKg } from '../../course/stationStandards';
import { getItem } from '../../getItem';
import type { SessionType } from '../../schemas/session';
import { countDaysBetween } from '../../time/localDate';
import { convertLoad, getLoadUnit } from '../../units/units';
import type { CoachSummary, SessionSummary } from '../summary';
import type { Question } from './Answer';
import { findRace, findWeakestStation } from './raceFacts';
import { RUN_ADVICE, STATION_ADVICE } from './stationAdvice';
import { getDayName, getSegmentName, SESSION_NAMES } from './wording';

const TAPER_DAY_COUNT = 7;

/** Null without a race date, or once it has passed. */
export function countDaysToRace({ today, goal }: CoachSummary): number | null {
  const dayCount = goal.raceDate === null ? -1 : countDaysBetween(today, goal.raceDate);
  return dayCount >= 0 ? dayCount : null;
}

function isRaceWeek(summary: CoachSummary): boolean {
  return (countDaysToRace(summary) ?? Infinity) <= TAPER_DAY_COUNT;
}

export function getSegmentAdvice(segmentIndex: number) {
  const { stationCode } = getCourseSegment(segmentIndex);
  return stationCode === null ? RUN_ADVICE : STATION_ADVICE[stationCode];
}

function describeDrill(segmentIndex: number, { goal, units }: CoachSummary): string {
  const { stationCode } = getCourseSegment(segmentIndex);
  const loadKg = stationCode && getStationLoadKg(stationCode, goal.division, goal.sex);
  const sentence = `Once a week, do ${getSegmentAdvice(segmentIndex).drill}.`;
  return loadKg === null
    ? sentence
    : sentence.replace(
        '{load}',
        `${Math.round(convertLoad(loadKg, units))}\u00a0${getLoadUnit(units)}`,
      );
}

/** Returns "Your compromised run on Wednesday". */
function describeSession({ type, date }: SessionSummary, { today }: CoachSummary): string {
  return `Your ${SESSION_NAMES[type]} ${getDayName(date, today)}`;
}

/** Null when the plan holds no upcoming session of `type`. */
export function describeNextSession(type: SessionType, summary: CoachSummary): string | null {
  const session = summary.upcomingSessions.find(candidate => candidate.type === type);
  return session ? describeSession(session, summary) : null;
}

/** Returns the first of `suggestions` that the conversation does not already hold. */
function selectNewSuggestion(suggestions: readonly string[], { recentText }: Question): string {
  return suggestions.find(text => !recentText.includes(text)) ?? getItem(suggestions, 0);
}

/** Points to a planned session where one trains the segment, and adds no work in race week. */
export function suggestTraining(
  segmentIndex: number,
  question: Question,
  summary: CoachSummary,
): string {
  const { cue } = getSegmentAdvice(segmentIndex);
  const { stationCode } = getCourseSegment(segmentIndex);
  const name = stationCode === null ? 'the runs' : getSegmentName(segmentIndex);
  if (isRaceWeek(summary)) {
    return `It’s race week, so add no extra work. On ${name}, ${cue}.`;
  }
  const session = summary.upcomingSessions.find(({ type, stationCodes }) =>
    stationCode === null ? type === 'compromised_run' : stationCodes.includes(stationCode),
  );
  const drill = describeDrill(segmentIndex, summary);
  const suggestions = session
    ? [`${describeSession(session, summary)} trains this: ${cue}.`, drill]
    : [drill, `Next time, ${cue}.`];
  const retest = `Time yourself on ${name} this week and again in four weeks, to check your progress.`;
  return selectNewSuggestion([...suggestions, retest], question);
}

export function suggestDrill(
  segmentIndex: number,
  question: Question,
  summary: CoachSummary,
): string {
  return isRaceWeek(summary)
    ? suggestTraining(segmentIndex, question, summary)
    : describeDrill(segmentIndex, summary);
}

export function suggestWeakestStation(question: Question, summary: CoachSummary): string {
  const weakest = findWeakestStation(findRace(question, summary));
  return weakest
    ? `Your next gain is on ${getSegmentName(weakest.segmentIndex)}. ${suggestTraining(weakest.segmentIndex, question, summary)}`
    : 'Save the splits with each race, and I can show you where the time moves.';
}
