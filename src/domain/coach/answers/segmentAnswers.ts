import { upperFirst } from 'es-toolkit/string';

import type { SegmentLoss } from '../../analysis/segmentLosses';
import { isVenueDependentSegment } from '../../analysis/weaknesses';
import { getCourseSegment, listSegmentIndexes } from '../../course/course';
import { getItem } from '../../getItem';
import { formatDuration } from '../../time/formatDuration';
import { compilePhrase } from '../language/compilePhrase';
import { NEXT_WEAKNESS_PHRASE } from '../phrases/phrasesByIntent';
import type { CoachSummary, RaceSummary } from '../summary';
import type { Answer, AnswerWriter, Question } from './Answer';
import { getSegmentAdvice, suggestTraining } from './nextSteps';
import {
  answerWithoutSplits,
  compareSplits,
  createBars,
  findRace,
  FIRST_RUN_INDEX,
  getTypicalTransitionTotalSec,
  isNotableLoss,
  isRun,
  isStation,
  rankSegments,
  sumLosses,
} from './raceFacts';
import {
  describeDelta,
  describeOccasion,
  getCohortName,
  getPeersName,
  getSegmentKeyPhrase,
  getSegmentName,
  joinList,
} from './wording';

const NAMED_LOSS_COUNT = 3;

const asksAboutStations = compilePhrase('station|exercise');
const asksRunsOrStations = compilePhrase('run & station & or|vs');
const asksForNextWeakness = compilePhrase(NEXT_WEAKNESS_PHRASE);
const asksAboutAgeGroup = compilePhrase('age|ag|agegroup');

/** Ranks against athletes with the same finish time, because a fast athlete beats every median. */
function rankForQuestion({ stemText }: Question, race: RaceSummary, summary: CoachSummary) {
  const isAgeGroup = asksAboutAgeGroup(stemText);
  const isStationsOnly = asksAboutStations(stemText) && !asksRunsOrStations(stemText);
  const ranking = rankSegments(race, isAgeGroup ? summary.cohort.mediansSec : race.typicalSec);
  return {
    ranking: isStationsOnly ? ranking.filter(isStation) : ranking,
    peersName: isAgeGroup ? getCohortName(summary) : getPeersName(summary),
  };
}

function describeSplit({ durationSec, referenceSec }: SegmentLoss, peersName: string): string {
  return `You took ${formatDuration(durationSec)}, and ${peersName} take about ${formatDuration(referenceSec)}.`;
}

function describeTotalGain(losses: readonly SegmentLoss[], gainSec: number | null): string | null {
  const totalSec = sumLosses(losses);
  const total = `Matching them ${losses.length > 1 ? 'on the splits below' : 'there'} is worth ${formatDuration(totalSec)}`;
  if (gainSec === null) {
    return losses.length > 1 ? `${total}.` : null;
  }
  return totalSec >= gainSec
    ? `${total}, which covers what you’re after.`
    : `${total}. The other ${formatDuration(gainSec - totalSec)} has to come from fitness.`;
}

/** Names a loss that the ranking leaves out, when it is larger than the ranking's first. */
function describeLargerLoss(race: RaceSummary, topLossSec: number): string | null {
  const transitionLossSec = (race.transitionTotalSec ?? 0) - getTypicalTransitionTotalSec(race);
  if (transitionLossSec > topLossSec) {
    return `Your transitions cost another ${formatDuration(transitionLossSec)} in all.`;
  }
  const venueLoss = compareSplits(race, race.typicalSec).find(
    ({ segmentIndex, lossSec }) => isVenueDependentSegment(segmentIndex) && lossSec > topLossSec,
  );
  return venueLoss
    ? `${upperFirst(getSegmentName(venueLoss.segmentIndex))} looks slow too, but its length varies by venue.`
    : null;
}

function describeKindTotals(race: RaceSummary, summary: CoachSummary): string {
  const losses = compareSplits(race, race.typicalSec);
  return `Your runs were ${describeDelta(sumLosses(losses.filter(isRun)))} ${getPeersName(summary)}, and your stations ${describeDelta(sumLosses(losses.filter(isStation)))} theirs.`;
}

export const answerWeakestSegments: AnswerWriter = (question, summary) => {
  const race = findRace(question, summary);
  if (!race) {
    return answerWithoutSplits(summary);
  }
  const { ranking, peersName } = rankForQuestion(question, race, summary);
  // "What else?" continues after the segment that the previous answer named.
  const startIndex = asksForNextWeakness(question.stemText)
    ? ranking.findIndex(loss => question.segmentIndexes.includes(loss.segmentIndex)) + 1
    : 0;
  const losses = ranking.slice(startIndex, startIndex + NAMED_LOSS_COUNT).filter(isNotableLoss);
  const [topLoss] = losses;
  if (!topLoss) {
    return {
      finding: [`Nothing ${startIndex > 0 ? 'else ' : ''}stands out against ${peersName}.`],
      nextStep: `Running is half the race, so start there. ${suggestTraining(FIRST_RUN_INDEX, question, summary)}`,
      race,
    };
  }
  return {
    finding: [
      asksRunsOrStations(question.stemText) && describeKindTotals(race, summary),
      `${startIndex > 0 ? 'Then look at' : 'Start with'} ${getSegmentName(topLoss.segmentIndex)}.`,
      describeSplit(topLoss, peersName),
      describeTotalGain(losses, question.gainSec),
      startIndex === 0 && describeLargerLoss(race, topLoss.lossSec),
    ],
    keyPhrase: getSegmentKeyPhrase(topLoss.segmentIndex),
    bars: createBars(losses),
    nextStep: suggestTraining(topLoss.segmentIndex, question, summary),
    race,
  };
};

export const answerStrongestSegments: AnswerWriter = (question, summary) => {
  const race = findRace(question, summary);
  if (!race) {
    return answerWithoutSplits(summary);
  }
  const { ranking, peersName } = rankForQuestion(question, race, summary);
  const [topLoss] = ranking;
  const best = ranking.at(-1);
  if (!topLoss || !best) {
    return answerWithoutSplits(summary);
  }
  const name = getSegmentName(best.segmentIndex);
  return {
    finding: [
      best.lossSec < 0 ? `You’re strongest on ${name}.` : `You come closest on ${name}.`,
      describeSplit(best, peersName),
    ],
    keyPhrase: getSegmentKeyPhrase(best.segmentIndex),
    bars: createBars(ranking.filter(({ lossSec }) => lossSec < 0).reverse()),
    nextStep:
      isNotableLoss(topLoss) && topLoss !== best
        ? `Keep it up, and put your spare training time into ${getSegmentName(topLoss.segmentIndex)}, where you give away ${formatDuration(topLoss.lossSec)}.`
        : 'Maintain it with one short set a week, and put your spare time into running.',
    race,
  };
};

function describeChange(loss: SegmentLoss, race: RaceSummary, { races }: CoachSummary) {
  const earlierRace = races
    .slice(races.indexOf(race) + 1)
    .find(({ durationsSec }) => durationsSec[loss.segmentIndex]);
  const earlierSec = earlierRace?.durationsSec[loss.segmentIndex];
  return earlierRace && earlierSec
    ? `It was ${describeDelta(loss.durationSec - earlierSec)} your ${formatDuration(earlierSec)} ${describeOccasion(earlierRace)}.`
    : null;
}

function answerOneSegment(
  loss: SegmentLoss,
  race: RaceSummary,
  question: Question,
  summary: CoachSummary,
): Answer {
  const { segmentIndex, durationSec, lossSec } = loss;
  const medianSec = getItem(summary.cohort.mediansSec, segmentIndex);
  return {
    finding: [
      `You took ${formatDuration(durationSec)} on ${getSegmentName(segmentIndex)}, ${describeDelta(lossSec)} ${getPeersName(summary)}.`,
      describeChange(loss, race, summary),
      `${getCohortName(summary)} typically take ${formatDuration(medianSec)}.`,
      isVenueDependentSegment(segmentIndex) &&
        'This run’s length varies by venue, so don’t read too much into it.',
    ],
    keyPhrase: getSegmentKeyPhrase(segmentIndex),
    bars: createBars([loss]),
    nextStep: isNotableLoss(loss)
      ? suggestTraining(segmentIndex, question, summary)
      : `This one isn’t costing you. Next race, ${getSegmentAdvice(segmentIndex).cue}.`,
    race,
  };
}

export const answerSegmentAnalysis: AnswerWriter = (question, summary) => {
  const unnamedKind = asksAboutStations(question.stemText) ? 'station' : 'run';
  const isNamed = question.segmentIndexes.length > 0;
  const segmentIndexes = isNamed ? question.segmentIndexes : listSegmentIndexes(unnamedKind);
  const compareNamedSplits = (race: RaceSummary) =>
    compareSplits(race, race.typicalSec).filter(loss => segmentIndexes.includes(loss.segmentIndex));

  const race = findRace(question, summary, candidate => compareNamedSplits(candidate).length > 0);
  if (!race) {
    return answerWithoutSplits(summary);
  }
  const losses = compareNamedSplits(race);
  const topLoss = getItem(losses, 0);
  if (losses.length === 1) {
    return answerOneSegment(topLoss, race, question, summary);
  }
  const weakest = losses.find(
    loss => isNotableLoss(loss) && !isVenueDependentSegment(loss.segmentIndex),
  );
  const splits = losses.map(
    loss => `${formatDuration(loss.durationSec)} on ${getSegmentName(loss.segmentIndex)}`,
  );
  return {
    finding: [
      isNamed
        ? `You took ${joinList(splits)}. Together that’s`
        : `In all, your ${getCourseSegment(topLoss.segmentIndex).kind}s were`,
      `${describeDelta(sumLosses(losses))} ${getPeersName(summary)}.`,
      weakest && `You lose most on ${getSegmentName(weakest.segmentIndex)}.`,
    ],
    bars: createBars(losses),
    nextStep: suggestTraining((weakest ?? topLoss).segmentIndex, question, summary),
    race,
  };
};
