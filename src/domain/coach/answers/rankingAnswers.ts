import { upperFirst } from 'es-toolkit/string';

import type { SegmentLoss } from '../../analysis/segmentLosses';
import { isVenueDependentSegment } from '../../analysis/weaknesses';
import { formatDuration } from '../../time/formatDuration';
import { compilePhrase } from '../language/compilePhrase';
import { NEXT_WEAKNESS_PHRASE } from '../phrases/phrasesByIntent';
import type { CoachSummary, RaceSummary } from '../summary';
import type { AnswerWriter, Question } from './Answer';
import { suggestTraining } from './nextSteps';
import {
  answerWithoutSplits,
  asksAboutStations,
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
  getCohortName,
  getPeersName,
  getSegmentKeyPhrase,
  getSegmentName,
} from './wording';

const NAMED_LOSS_COUNT = 3;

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
