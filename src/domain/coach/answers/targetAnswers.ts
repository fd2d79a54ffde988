import { clamp } from 'es-toolkit/math';
import { upperFirst } from 'es-toolkit/string';

import { mergeLastTransition } from '../../analysis/comparableDurations';
import { getSegmentIndex, listSegmentIndexes, ROUND_COUNT, sumByKind } from '../../course/course';
import { MAX_FINISH_SEC, MIN_FINISH_SEC } from '../../course/limits';
import { getItem } from '../../getItem';
import { buildSegmentTargets } from '../../pacing/buildSegmentTargets';
import { getVerdict, type Verdict } from '../../prediction/verdict';
import { formatDuration } from '../../time/formatDuration';
import { compilePhrase } from '../language/compilePhrase';
import type { CoachSummary, RaceSummary } from '../summary';
import type { Answer, AnswerWriter, Question } from './Answer';
import { getSegmentAdvice, suggestTraining } from './nextSteps';
import {
  compareSplits,
  createBars,
  fadesMoreThanMost,
  findRace,
  getMeanRunSec,
  isNotableLoss,
  isStation,
} from './raceFacts';
import {
  describeDelta,
  describeOccasion,
  formatRunPace,
  getSegmentKeyPhrase,
  getSegmentName,
  joinList,
} from './wording';

const asksToBeat = compilePhrase('beat');
const asksAboutPersonalBest = compilePhrase('pb|pr|personal_best');

/** The splits that Race Setup shows for `targetSec`. */
export function getTargetSplits(targetSec: number, { goal }: CoachSummary): number[] {
  return goal.pacingPlan?.targetSec === targetSec
    ? goal.pacingPlan.targetsSec
    : buildSegmentTargets({ division: goal.division, sex: goal.sex, targetSec });
}

export function getDefaultTargetSec({ goal }: CoachSummary): number {
  return goal.targetSec ?? clamp(goal.prediction.p50Sec, MIN_FINISH_SEC, MAX_FINISH_SEC);
}

/** Splits from another division say nothing about the goal. */
function findGoalRace(question: Question, summary: CoachSummary): RaceSummary | undefined {
  const { goal, cohort } = summary;
  return goal.division === cohort.division && goal.sex === cohort.sex
    ? findRace(question, summary)
    : undefined;
}

/** Resolves "five minutes faster" and "can I beat it?" against the named race, else the PB. */
function findNamedTargetSec(question: Question, { races }: CoachSummary) {
  const { targetSec, gainSec, stemText, namedRaces } = question;
  const baseSec = (namedRaces[0] ?? races.find(race => race.isPersonalBest))?.totalSec;
  const asksToBeatRace = namedRaces.length > 0 && asksToBeat(stemText);
  const isRelative =
    baseSec !== undefined &&
    (gainSec !== null || asksToBeatRace || asksAboutPersonalBest(stemText));
  return targetSec ?? (isRelative ? Math.max(baseSec - (gainSec ?? 0), MIN_FINISH_SEC) : null);
}

export function describePrediction({ goal }: CoachSummary): string {
  const { p10Sec, p50Sec, p90Sec, raceCount } = goal.prediction;
  const range = `between ${formatDuration(p10Sec)} and ${formatDuration(p90Sec)}`;
  return raceCount === 0
    ? `You have no race in this division yet, so I’m going by your age group. They typically take ${formatDuration(p50Sec)}, and many finish ${range}.`
    : `From your ${raceCount === 1 ? 'one race' : `${raceCount} races`} I expect about ${formatDuration(p50Sec)}, most likely ${range}.`;
}

function describeCaveat(verdict: Verdict, targetSec: number, { goal }: CoachSummary): string {
  if (goal.prediction.raceCount === 0) {
    return ' on paper';
  }
  return verdict === 'realistic' && targetSec < goal.prediction.p50Sec ? ', on a good day' : '';
}

function describeRunGap(
  race: RaceSummary | undefined,
  targetsSec: number[],
  summary: CoachSummary,
) {
  const needed = `That target needs runs of about ${formatRunPace(getMeanRunSec(targetsSec), summary.units)}`;
  return race?.runFatigue
    ? `${needed}, and you averaged ${formatRunPace(getMeanRunSec(race.durationsSec), summary.units)}.`
    : `${needed}.`;
}

export const answerTargetFeasibility: AnswerWriter = (question, summary) => {
  const targetSec = findNamedTargetSec(question, summary) ?? summary.goal.targetSec;
  if (targetSec === null) {
    return {
      finding: [describePrediction(summary)],
      nextStep: `Set ${formatDuration(getDefaultTargetSec(summary))} as your target in Race Setup to get a split for every run and station.`,
    };
  }
  const verdict = getVerdict(targetSec, summary.goal.prediction);
  const targetsSec = getTargetSplits(targetSec, summary);
  const race = findGoalRace(question, summary);
  const officialTargetsSec = mergeLastTransition(targetsSec).map(
    value => value && Math.round(value),
  );
  const gaps = race
    ? compareSplits(race, officialTargetsSec).filter(isStation).filter(isNotableLoss)
    : [];
  const [topGap] = gaps;
  const hasGap = topGap !== undefined && verdict !== 'comfortable';

  const nextSteps = {
    comfortable: `You can aim higher: try ${formatDuration(summary.goal.prediction.p50Sec)} in Race Setup.`,
    realistic: topGap
      ? suggestTraining(topGap.segmentIndex, question, summary)
      : 'Open Race Setup for the splits, and test them in a race simulation.',
    ambitious: `Pace your next race for ${formatDuration(summary.goal.prediction.p50Sec)} and speed up after the row if you feel good. Starting at a pace you can’t hold costs more than it gains.`,
  };
  return {
    finding: [
      `${formatDuration(targetSec)} is ${verdict}${describeCaveat(verdict, targetSec, summary)}.`,
      describePrediction(summary),
      describeRunGap(race, targetsSec, summary),
      hasGap && `The biggest station gap to close is on ${getSegmentName(topGap.segmentIndex)}.`,
    ],
    keyPhrase: verdict,
    bars: hasGap ? createBars(gaps) : [],
    nextStep: nextSteps[verdict],
    race,
  };
};

function answerSegmentPacing(question: Question, targetSec: number, summary: CoachSummary): Answer {
  const targetsSec = getTargetSplits(targetSec, summary);
  const segmentIndex = getItem(question.segmentIndexes, 0);
  const race = findGoalRace(question, summary);
  const lastSec = race?.durationsSec[segmentIndex];
  const splits = question.segmentIndexes.map(
    index => `${formatDuration(getItem(targetsSec, index))} on ${getSegmentName(index)}`,
  );
  return {
    finding: [
      `For ${formatDuration(targetSec)}, aim for ${joinList(splits)}.`,
      race && lastSec
        ? `${upperFirst(describeOccasion(race))} you took ${formatDuration(lastSec)} on ${getSegmentName(segmentIndex)}, ${describeDelta(lastSec - getItem(targetsSec, segmentIndex))} that.`
        : null,
    ],
    keyPhrase: getSegmentKeyPhrase(segmentIndex),
    nextStep: `On the day, ${getSegmentAdvice(segmentIndex).cue}.`,
    race: lastSec ? race : undefined,
  };
}

export const answerPacing: AnswerWriter = (question, summary) => {
  const targetSec = findNamedTargetSec(question, summary) ?? getDefaultTargetSec(summary);
  if (question.segmentIndexes.length > 0) {
    return answerSegmentPacing(question, targetSec, summary);
  }
  const targetsSec = getTargetSplits(targetSec, summary);
  const firstRunSec = getItem(targetsSec, getSegmentIndex(0, 'run'));
  const lastRunSec = getItem(targetsSec, getSegmentIndex(ROUND_COUNT - 1, 'run'));
  const stationSplits = listSegmentIndexes('station').map(
    index => `${formatDuration(getItem(targetsSec, index))} ${getSegmentKeyPhrase(index)}`,
  );
  const race = findGoalRace(question, summary);
  const hasFaded = race !== undefined && fadesMoreThanMost(race);
  const startPace = formatRunPace(firstRunSec, summary.units);
  return {
    finding: [
      `For ${formatDuration(targetSec)}, start your runs at ${startPace} and let them ease to ${formatRunPace(lastRunSec, summary.units)} by the last.`,
      hasFaded &&
        `${upperFirst(describeOccasion(race))} your runs faded more than most, which usually means too fast a start.`,
    ],
    list: [...stationSplits, `${formatDuration(sumByKind(targetsSec).transition)} all transitions`],
    nextStep: `Go no faster than ${startPace} on the first two runs, however easy it feels. Enter this target in Race Setup to see every split as you race.`,
    race: hasFaded ? race : undefined,
  };
};
