import { compact } from 'es-toolkit/array';
import { mean, sum } from 'es-toolkit/math';

import type { SegmentDurations } from '../../analysis/comparableDurations';
import type { SegmentLoss } from '../../analysis/segmentLosses';
import { isVenueDependentSegment } from '../../analysis/weaknesses';
import { getCourseSegment, listSegmentIndexes, sumByKind } from '../../course/course';
import type { AnswerBar } from '../../schemas/coachMessage';
import { compilePhrase } from '../language/compilePhrase';
import type { CoachSummary, RaceSummary } from '../summary';
import type { Answer, Question } from './Answer';

/** Stands for running as a whole where advice needs a segment. */
export const FIRST_RUN_INDEX = 0;
const BAR_COUNT = 3;
/** A smaller difference is within the error of a timing mat or a tap. */
const MIN_NOTABLE_LOSS_SEC = 5;
/** A smaller difference from the typical run fatigue is within the noise between venues. */
const RUN_FATIGUE_TOLERANCE = 0.02;

export const asksAboutStations = compilePhrase('station|exercise');
export const asksAboutRuns = compilePhrase('my runs|kms|laps');

/** Returns the first race that has `hasData`, of those that the question names, else of all. */
export function findRace(
  { namedRaces }: Question,
  { races }: CoachSummary,
  hasData: (race: RaceSummary) => boolean = hasSplits,
): RaceSummary | undefined {
  return namedRaces.find(hasData) ?? races.find(hasData);
}

function hasSplits(race: RaceSummary): boolean {
  return race.durationsSec.some(Boolean);
}

/** Compares every segment that has both durations. The largest loss is first. */
export function compareSplits(race: RaceSummary, referencesSec: SegmentDurations): SegmentLoss[] {
  return race.durationsSec
    .flatMap((durationSec, segmentIndex) => {
      const referenceSec = referencesSec[segmentIndex];
      return durationSec && referenceSec
        ? { segmentIndex, durationSec, referenceSec, lossSec: durationSec - referenceSec }
        : [];
    })
    .sort((first, second) => second.lossSec - first.lossSec);
}

/** Compares the stations and the runs whose length is the same at every venue. */
export function rankSegments(race: RaceSummary, referencesSec = race.typicalSec): SegmentLoss[] {
  return compareSplits(race, referencesSec).filter(
    ({ segmentIndex }) =>
      getCourseSegment(segmentIndex).kind !== 'transition' &&
      !isVenueDependentSegment(segmentIndex),
  );
}

export function isRun({ segmentIndex }: { segmentIndex: number }): boolean {
  return getCourseSegment(segmentIndex).kind === 'run';
}

export function isStation({ segmentIndex }: { segmentIndex: number }): boolean {
  return getCourseSegment(segmentIndex).kind === 'station';
}

export function isNotableLoss({ lossSec }: SegmentLoss): boolean {
  return lossSec >= MIN_NOTABLE_LOSS_SEC;
}

export function fadesMoreThanMost({ runFatigue, typicalRunFatigue }: RaceSummary): boolean {
  return runFatigue !== null && runFatigue > typicalRunFatigue + RUN_FATIGUE_TOLERANCE;
}

export function findWeakestStation(race: RaceSummary | undefined): SegmentLoss | undefined {
  return race && rankSegments(race).find(loss => isStation(loss) && isNotableLoss(loss));
}

export function createBars(losses: readonly SegmentLoss[]): AnswerBar[] {
  return losses
    .slice(0, BAR_COUNT)
    .map(({ segmentIndex, lossSec }) => ({ segmentIndex, deltaSec: lossSec }));
}

/** Returns the timed runs, in race order. */
function listRunsSec(durationsSec: SegmentDurations): number[] {
  return compact(listSegmentIndexes('run').map(index => durationsSec[index]));
}

/** A run is 1 km, so this is also the pace per km. NaN without a timed run. */
export function getMeanRunSec(durationsSec: SegmentDurations): number {
  return Math.round(mean(listRunsSec(durationsSec)));
}

export function sumLosses(losses: readonly SegmentLoss[]): number {
  return sum(losses.map(({ lossSec }) => lossSec));
}

export function getTypicalTransitionTotalSec(race: RaceSummary): number {
  return sumByKind(race.typicalSec).transition;
}

export function answerWithoutSplits({ races, cohort }: CoachSummary): Answer {
  if (races.length === 0) {
    return {
      finding: ['I need a finished race to answer that, and you haven’t saved one yet.'],
      nextStep:
        'Log a past race from Home (you can paste the official result), or time a full race simulation. Then ask me again.',
    };
  }
  if (cohort.division === 'relay' && races.some(hasSplits)) {
    return {
      finding: ['In a relay I only have the rounds that you raced, and they don’t cover that.'],
      nextStep: 'Ask me about one of your own runs or stations, or where you lose the most time.',
    };
  }
  return {
    finding: ['I have your finish time, but not the splits that this question needs.'],
    nextStep:
      'Open the race in History, choose Edit and add the splits from your official result. Then ask me again.',
  };
}
