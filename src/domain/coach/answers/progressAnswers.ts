import { minBy } from 'es-toolkit/array';

import { getCourseSegment } from '../../course/course';
import { getItem } from '../../getItem';
import { formatDuration } from '../../time/formatDuration';
import type { CoachSummary, RaceSummary } from '../summary';
import type { Answer, AnswerWriter, Question } from './Answer';
import { suggestTraining } from './nextSteps';
import {
  answerWithoutSplits,
  compareSplits,
  createBars,
  findRace,
  findWeakestStation,
  isNotableLoss,
  isStation,
  rankSegments,
  sumLosses,
} from './raceFacts';
import {
  describeDelta,
  formatCount,
  getCohortName,
  getRaceName,
  getSegmentKeyPhrase,
  getSegmentName,
} from './wording';

function answerWithoutSecondRace(race: RaceSummary | undefined, summary: CoachSummary): Answer {
  return race
    ? {
        finding: [
          `That takes two races in the same division, and so far I have one: ${formatDuration(race.totalSec)} at ${getRaceName(race)}.`,
        ],
        nextStep: 'Log an earlier race from Home, or ask me where you lost time in this one.',
        race,
      }
    : answerWithoutSplits({ ...summary, races: [] });
}

function suggestWeakestStation(question: Question, summary: CoachSummary): string {
  const weakest = findWeakestStation(findRace(question, summary));
  return weakest
    ? `Your next gain is on ${getSegmentName(weakest.segmentIndex)}. ${suggestTraining(weakest.segmentIndex, summary)}`
    : 'Save the splits with each race, and I can show you where the time moves.';
}

/** Returns [newer, older]: the races that the question names, filled up with the latest. */
function selectRacePair({ namedRaces }: Question, { races }: CoachSummary): RaceSummary[] {
  const pair = [...new Set([...namedRaces, ...races])].slice(0, 2);
  return races.filter(race => pair.includes(race));
}

export const answerRaceComparison: AnswerWriter = (question, summary) => {
  const [race, olderRace] = selectRacePair(question, summary);
  if (!race || !olderRace) {
    return answerWithoutSecondRace(race, summary);
  }
  const changes = compareSplits(race, olderRace.durationsSec);
  const runChanges = changes.filter(loss => getCourseSegment(loss.segmentIndex).kind === 'run');
  const stationChanges = changes.filter(isStation);
  const namedChanges = changes.filter(loss => question.segmentIndexes.includes(loss.segmentIndex));
  const largestChanges = [...stationChanges].sort(
    (first, second) => Math.abs(second.lossSec) - Math.abs(first.lossSec),
  );
  const setback = stationChanges.find(isNotableLoss);
  return {
    finding: [
      ...namedChanges.map(
        change =>
          `On ${getSegmentName(change.segmentIndex)} you went from ${formatDuration(change.referenceSec)} to ${formatDuration(change.durationSec)}.`,
      ),
      `Your ${formatDuration(race.totalSec)} at ${getRaceName(race)} was ${describeDelta(race.totalSec - olderRace.totalSec)} your ${formatDuration(olderRace.totalSec)} at ${getRaceName(olderRace)}.`,
      changes.length > 0
        ? `Your runs were ${describeDelta(sumLosses(runChanges))} before, and your stations ${describeDelta(sumLosses(stationChanges))} before.`
        : 'I can’t say where the time moved without splits for both.',
    ],
    bars: createBars(
      (namedChanges.length > 0 ? namedChanges : largestChanges).filter(
        ({ lossSec }) => lossSec !== 0,
      ),
    ),
    nextStep: setback
      ? `You slipped most on ${getSegmentName(setback.segmentIndex)}. ${suggestTraining(setback.segmentIndex, summary)}`
      : suggestWeakestStation(question, summary),
    race,
  };
};

function describeDirection(firstSec: number, latestSec: number): string {
  if (latestSec === firstSec) {
    return 'holding steady';
  }
  return latestSec < firstSec ? 'getting faster' : 'slower than you were';
}

export const answerTrend: AnswerWriter = (question, summary) => {
  const [segmentIndex] = question.segmentIndexes;
  const competitions = summary.races.filter(race => !race.isSimulation);
  if (competitions.length < 2) {
    return answerWithoutSecondRace(competitions[0], summary);
  }
  const points = competitions.flatMap(race => {
    const durationSec =
      segmentIndex === undefined ? race.totalSec : race.durationsSec[segmentIndex];
    return durationSec ? { race, durationSec } : [];
  });
  const [latest, previous] = points;
  const first = points.at(-1);
  const best = minBy(points, point => point.durationSec);
  if (!latest || !previous || !first || !best) {
    return answerWithoutSplits(summary);
  }
  const direction = describeDirection(first.durationSec, latest.durationSec);
  const scope =
    segmentIndex === undefined
      ? `Over ${formatCount(summary.competitionCount, 'race')}`
      : `On ${getSegmentName(segmentIndex)}`;
  return {
    finding: [
      `${scope} you’re ${direction}: from ${formatDuration(first.durationSec)} at ${getRaceName(first.race)} to ${formatDuration(latest.durationSec)} at ${getRaceName(latest.race)}.`,
      `Your latest was ${describeDelta(latest.durationSec - previous.durationSec)} the one before.`,
      best === latest
        ? 'It’s your best so far.'
        : `Your best is still ${formatDuration(best.durationSec)} at ${getRaceName(best.race)}.`,
    ],
    keyPhrase: direction,
    nextStep:
      segmentIndex === undefined
        ? suggestWeakestStation(question, summary)
        : suggestTraining(segmentIndex, summary),
    race: latest.race,
  };
};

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
    nextStep: suggestTraining(segmentIndex, summary),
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
  const stations = rankSegments(race, mediansSec).filter(isStation);
  const losses = stations.filter(({ lossSec }) => lossSec > 0);
  const [topLoss] = losses;
  return {
    finding: [
      `Your ${formatDuration(race.totalSec)} is faster than ${race.fasterThanPercent}% of your age group.`,
      typicalFinish,
      namedFinish,
      stations.length > 0 &&
        `You matched or beat them on ${stations.length - losses.length} of ${formatCount(stations.length, 'station')}.`,
    ],
    bars: createBars(losses),
    nextStep: topLoss
      ? `You’re furthest behind on ${getSegmentName(topLoss.segmentIndex)}. ${suggestTraining(topLoss.segmentIndex, summary)}`
      : suggestWeakestStation(question, summary),
    race,
  };
};
