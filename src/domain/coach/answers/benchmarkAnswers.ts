import { getItem } from '../../getItem';
import { formatDuration } from '../../time/formatDuration';
import type { CoachSummary } from '../summary';
import type { Answer, AnswerWriter, Question } from './Answer';
import { suggestTraining, suggestWeakestStation } from './nextSteps';
import {
  asksAboutRuns,
  compareSplits,
  createBars,
  findRace,
  FIRST_RUN_INDEX,
  getMeanRunSec,
  isStation,
  rankSegments,
} from './raceFacts';
import {
  describeDelta,
  formatCount,
  formatRunPace,
  getCohortName,
  getSegmentKeyPhrase,
  getSegmentName,
} from './wording';

function answerSegmentBenchmark(question: Question, summary: CoachSummary): Answer {
  const segmentIndex = getItem(question.segmentIndexes, 0);
  const race = findRace(question, summary, ({ durationsSec }) =>
    Boolean(durationsSec[segmentIndex]),
  );
  const losses = race ? compareSplits(race, summary.cohort.mediansSec) : [];
  return {
    finding: question.segmentIndexes.flatMap(index => {
      const loss = losses.find(candidate => candidate.segmentIndex === index);
      return [
        `${getCohortName(summary)} typically take ${formatDuration(getItem(summary.cohort.mediansSec, index))} on ${getSegmentName(index)}.`,
        loss
          ? `You took ${formatDuration(loss.durationSec)}, ${describeDelta(loss.lossSec)} them.`
          : 'I have no split of yours to set beside it.',
      ];
    }),
    keyPhrase: getSegmentKeyPhrase(segmentIndex),
    bars: createBars(losses.filter(loss => question.segmentIndexes.includes(loss.segmentIndex))),
    nextStep: suggestTraining(segmentIndex, question, summary),
    race,
  };
}

export const answerBenchmark: AnswerWriter = (question, summary) => {
  if (question.segmentIndexes.length > 0) {
    return answerSegmentBenchmark(question, summary);
  }
  const { medianFinishSec, mediansSec, resultCount } = summary.cohort;
  const race = findRace(question, summary, ({ isSimulation }) => !isSimulation);
  const typicalFinish = `${getCohortName(summary)} typically finish in ${formatDuration(medianFinishSec)}, going by ${formatCount(resultCount, 'result')}.`;
  const namedFinish =
    question.targetSec !== null &&
    `${formatDuration(question.targetSec)} is ${describeDelta(question.targetSec - medianFinishSec)} that.`;
  if (!race) {
    return {
      finding: [typicalFinish, namedFinish],
      nextStep: 'Log a race from Home, and I’ll show where you stand on every run and station.',
    };
  }
  if (asksAboutRuns(question.stemText) && race.runFatigue !== null) {
    return {
      finding: [
        `Your runs averaged ${formatRunPace(getMeanRunSec(race.durationsSec), summary.units)}.`,
        `${getCohortName(summary)} typically average ${formatRunPace(getMeanRunSec(mediansSec), summary.units)}.`,
      ],
      nextStep: suggestTraining(FIRST_RUN_INDEX, question, summary),
      race,
    };
  }
  const stations = rankSegments(race, mediansSec).filter(isStation);
  const losses = stations.filter(({ lossSec }) => lossSec > 0);
  const [topLoss] = losses;
  return {
    finding: [
      `Your ${formatDuration(race.totalSec)} is faster than ${race.fasterThanPercent}% of your age group.`,
      typicalFinish,
      namedFinish,
      stations.length > losses.length &&
        `You matched or beat them on ${stations.length - losses.length} of ${formatCount(stations.length, 'station')}.`,
    ],
    bars: createBars(losses),
    nextStep: topLoss
      ? `You’re furthest behind on ${getSegmentName(topLoss.segmentIndex)}. ${suggestTraining(topLoss.segmentIndex, question, summary)}`
      : suggestWeakestStation(question, summary),
    race,
  };
};
