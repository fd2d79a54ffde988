import { minBy, uniq } from 'es-toolkit/array';

import { formatDuration } from '../../time/formatDuration';
import type { CoachSummary, RaceSummary } from '../summary';
import type { Answer, AnswerWriter, Question } from './Answer';
import { suggestTraining, suggestWeakestStation } from './nextSteps';
import {
  answerWithoutSplits,
  asksAboutRuns,
  compareSplits,
  createBars,
  FIRST_RUN_INDEX,
  getMeanRunSec,
  isNotableLoss,
  isRun,
  isStation,
  sumLosses,
} from './raceFacts';
import {
  describeDelta,
  describeOccasion,
  formatCount,
  formatRunPace,
  getSegmentName,
} from './wording';

function answerWithoutSecondRace(race: RaceSummary | undefined, summary: CoachSummary): Answer {
  return race
    ? {
        finding: [
          `That takes two races in the same division, and so far I have one: ${formatDuration(race.totalSec)} ${describeOccasion(race)}.`,
        ],
        nextStep: 'Log an earlier race from Home, or ask me where you lost time in this one.',
        race,
      }
    : answerWithoutSplits({ ...summary, races: [] });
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
  const runChanges = changes.filter(isRun);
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
      `Your ${formatDuration(race.totalSec)} ${describeOccasion(race)} was ${describeDelta(race.totalSec - olderRace.totalSec)} your ${formatDuration(olderRace.totalSec)} ${describeOccasion(olderRace)}.`,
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
      ? `You slipped most on ${getSegmentName(setback.segmentIndex)}. ${suggestTraining(setback.segmentIndex, question, summary)}`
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

/** Returns what a trend follows: the named segment, the mean run pace or the finish time. */
function selectTrendMeasure(
  { segmentIndexes: [segmentIndex], stemText }: Question,
  summary: CoachSummary,
) {
  if (segmentIndex !== undefined) {
    return {
      segmentIndex,
      scope: `On ${getSegmentName(segmentIndex)}`,
      getSec: (race: RaceSummary) => race.durationsSec[segmentIndex],
      format: formatDuration,
    };
  }
  if (asksAboutRuns(stemText)) {
    return {
      segmentIndex: FIRST_RUN_INDEX,
      scope: 'On the runs',
      getSec: (race: RaceSummary) => getMeanRunSec(race.durationsSec),
      format: (paceSec: number) => formatRunPace(paceSec, summary.units),
    };
  }
  return {
    segmentIndex: undefined,
    scope: `Over ${formatCount(summary.competitionCount, 'race')}`,
    getSec: (race: RaceSummary) => race.totalSec,
    format: formatDuration,
  };
}

function answerOneTrend(question: Question, summary: CoachSummary): Answer {
  const { segmentIndex, scope, getSec, format } = selectTrendMeasure(question, summary);
  const competitions = summary.races.filter(race => !race.isSimulation);
  if (competitions.length < 2) {
    return answerWithoutSecondRace(competitions[0], summary);
  }
  const points = competitions.flatMap(race => {
    const durationSec = getSec(race);
    return durationSec ? { race, durationSec } : [];
  });
  const [latest, previous] = points;
  const first = points.at(-1);
  const best = minBy(points, point => point.durationSec);
  if (!latest || !previous || !first || !best) {
    return answerWithoutSplits(summary);
  }
  const direction = describeDirection(first.durationSec, latest.durationSec);
  return {
    finding: [
      `${scope} you’re ${direction}: from ${format(first.durationSec)} ${describeOccasion(first.race)} to ${format(latest.durationSec)} ${describeOccasion(latest.race)}.`,
      previous !== first && `The one before was ${format(previous.durationSec)}.`,
      best === latest && 'Your latest is your best so far.',
      best !== latest &&
        best !== first &&
        `Your best is still ${format(best.durationSec)} ${describeOccasion(best.race)}.`,
    ],
    keyPhrase: direction,
    nextStep:
      segmentIndex === undefined
        ? suggestWeakestStation(question, summary)
        : suggestTraining(segmentIndex, question, summary),
    race: latest.race,
  };
}

export const answerTrend: AnswerWriter = (question, summary) => {
  const answer = answerOneTrend(question, summary);
  const otherFindings = question.segmentIndexes
    .slice(1)
    .flatMap(index => answerOneTrend({ ...question, segmentIndexes: [index] }, summary).finding);
  // Without enough races, every segment has the same finding.
  return { ...answer, finding: uniq([...answer.finding, ...otherFindings]) };
};
