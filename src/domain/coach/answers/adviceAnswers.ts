import { getItem } from '../../getItem';
import { formatDuration } from '../../time/formatDuration';
import { compilePhrase } from '../language/compilePhrase';
import type { CoachSummary } from '../summary';
import type { AnswerWriter, Question } from './Answer';
import { countDaysToRace, getSegmentAdvice, suggestDrill } from './nextSteps';
import {
  compareSplits,
  findRace,
  findWeakestStation,
  FIRST_RUN_INDEX,
  getMeanRunSec,
} from './raceFacts';
import { getDefaultTargetSec, getTargetSplits } from './targetAnswers';
import {
  RACE_DAY_OVERVIEW,
  RACE_DAY_TOPICS,
  TECHNIQUE_TOPICS,
  TRAINING_TOPICS,
  type TopicAdvice,
} from './topicAdvice';
import {
  describeDelta,
  formatCount,
  formatRunPace,
  getDayName,
  getPeersName,
  getSegmentKeyPhrase,
  getSegmentName,
  joinList,
  SESSION_NAMES,
} from './wording';

const LISTED_SESSION_COUNT = 3;

const asksAboutRunning = compilePhrase('{run}|endurance|stamina|engine|cardio|fade|cadence|stride');
const asksAboutSchedule = compilePhrase(
  'today|tomorrow|this_week|next_week|{weekday}|plan|next_session',
);

function findTopic(topics: readonly TopicAdvice[], { stemText }: Question) {
  return topics.find(({ phrase }) => compilePhrase(phrase)(stemText));
}

export function describeCountdown(summary: CoachSummary): string | null {
  const dayCount = countDaysToRace(summary);
  if (dayCount === null) {
    return null;
  }
  return dayCount === 0
    ? 'Your race is today.'
    : `Your race is in ${formatCount(dayCount, 'day')}.`;
}

/** Returns the segment that advice is about, with the athlete's own figure for it. */
function findFocus(question: Question, summary: CoachSummary) {
  const race = findRace(question, summary);
  const [namedIndex] = question.segmentIndexes;
  const weakestIndex = asksAboutRunning(question.stemText)
    ? undefined
    : findWeakestStation(race)?.segmentIndex;
  const segmentIndex = namedIndex ?? weakestIndex;

  if (segmentIndex === undefined) {
    const evidence =
      race?.runFatigue &&
      `Your runs averaged ${formatRunPace(getMeanRunSec(race.durationsSec), summary.units)}, and ${getPeersName(summary)} average ${formatRunPace(getMeanRunSec(race.typicalSec), summary.units)}.`;
    return {
      segmentIndex: FIRST_RUN_INDEX,
      evidence: evidence || null,
      race: evidence ? race : undefined,
    };
  }
  const loss =
    race && compareSplits(race, race.typicalSec).find(item => item.segmentIndex === segmentIndex);
  const name = getSegmentName(segmentIndex);
  const evidence =
    loss &&
    `${namedIndex === undefined ? `You have most to gain on ${name}: you` : `On ${name} you`} took ${formatDuration(loss.durationSec)}, ${describeDelta(loss.lossSec)} ${getPeersName(summary)}.`;
  return { segmentIndex, evidence, race: evidence ? race : undefined };
}

export function describeSchedule({ upcomingSessions, today }: CoachSummary): string {
  const sessions = upcomingSessions
    .slice(0, LISTED_SESSION_COUNT)
    .map(
      ({ type, date, plannedMinutes }) =>
        `your ${SESSION_NAMES[type]} ${getDayName(date, today)} (${plannedMinutes} min)`,
    );
  return sessions.length > 0
    ? `Next up: ${joinList(sessions)}.`
    : 'You have no sessions planned. Build a plan in the Plan tab, and it will work on your weakest stations.';
}

export const answerTrainingAdvice: AnswerWriter = (question, summary) => {
  const topic = findTopic(TRAINING_TOPICS, question);
  if (topic) {
    return { finding: [topic.advice, describeCountdown(summary)], nextStep: topic.nextStep };
  }
  const { segmentIndex, evidence, race } = findFocus(question, summary);
  const hasSubject = question.segmentIndexes.length > 0 || asksAboutRunning(question.stemText);
  const includesSchedule = !hasSubject || asksAboutSchedule(question.stemText);
  return {
    finding: includesSchedule
      ? [describeCountdown(summary), describeSchedule(summary), evidence]
      : [evidence, getSegmentAdvice(segmentIndex).limiter],
    keyPhrase: getSegmentKeyPhrase(segmentIndex),
    nextStep: suggestDrill(segmentIndex, question, summary),
    race,
  };
};

export const answerTechnique: AnswerWriter = (question, summary) => {
  const topic = findTopic(TECHNIQUE_TOPICS, question);
  if (topic) {
    return { finding: [topic.advice], nextStep: topic.nextStep };
  }
  const { segmentIndex, evidence, race } = findFocus(question, summary);
  const { technique, cue } = getSegmentAdvice(segmentIndex);
  const otherCues = question.segmentIndexes
    .slice(1)
    .map(index => `On ${getSegmentName(index)}, ${getSegmentAdvice(index).cue}.`);
  return {
    finding:
      question.segmentIndexes.length > 0
        ? [technique, evidence, ...otherCues]
        : [evidence, technique],
    keyPhrase: getSegmentKeyPhrase(segmentIndex),
    nextStep: `Next time, ${cue}.`,
    race,
  };
};

export const answerRaceDay: AnswerWriter = (question, summary) => {
  const { advice, nextStep } = findTopic(RACE_DAY_TOPICS, question) ?? RACE_DAY_OVERVIEW;
  const targetSec = getDefaultTargetSec(summary);
  const firstRunSec = getItem(getTargetSplits(targetSec, summary), FIRST_RUN_INDEX);
  const outlook = `Plan on racing for about ${formatDuration(targetSec)}, starting at ${formatRunPace(firstRunSec, summary.units)}.`;
  return { finding: [advice, !question.recentText.includes(outlook) && outlook], nextStep };
};
