import type { SegmentLoss } from '../../analysis/segmentLosses';
import { isVenueDependentSegment } from '../../analysis/weaknesses';
import { getCourseSegment, listSegmentIndexes } from '../../course/course';
import { getItem } from '../../getItem';
import { formatDuration } from '../../time/formatDuration';
import type { CoachSummary, RaceSummary } from '../summary';
import type { Answer, AnswerWriter, Question } from './Answer';
import { getSegmentAdvice, suggestTraining } from './nextSteps';
import {
  answerWithoutSplits,
  asksAboutStations,
  compareSplits,
  createBars,
  findRace,
  isNotableLoss,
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
