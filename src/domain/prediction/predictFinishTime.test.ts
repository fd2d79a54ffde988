import fc from 'fast-check';

import { MAX_FINISH_SEC, MIN_FINISH_SEC } from '../course/limits';
import { getFinishDistribution } from '../population/finishTimes';
import { addCalendarDays } from '../time/localDate';
import type { PreviousRace } from './personalCenter';
import { predictFinishTime } from './predictFinishTime';

const ATHLETE = { division: 'open', sex: 'male', ageYears: 32 } as const;
const COHORT_MEDIAN_SEC = getFinishDistribution(ATHLETE).p50Sec;

/** Returns races 60 days apart, oldest first. */
function createRaces(totalsSec: number[]): PreviousRace[] {
  return totalsSec.map((totalSec, index) => ({
    date: addCalendarDays('2025-01-04', index * 60),
    totalSec,
  }));
}

function predictCenterSec(previousRaces: PreviousRace[]): number {
  return predictFinishTime({ ...ATHLETE, previousRaces }).p50Sec;
}

describe('predictFinishTime', () => {
  it('returns the cohort median on a population basis with no races', () => {
    expect(predictFinishTime({ ...ATHLETE, previousRaces: [] })).toMatchObject({
      p50Sec: COHORT_MEDIAN_SEC,
      basis: 'population',
      raceCount: 0,
    });
  });

  it('is personal from the first race', () => {
    expect(predictFinishTime({ ...ATHLETE, previousRaces: createRaces([5400]) })).toMatchObject({
      basis: 'personal',
      raceCount: 1,
    });
  });

  it.each([
    [0, 0.12],
    [1, 0.0849],
    [3, 0.06],
    [15, 0.03],
    [40, 0.03],
  ])('gives %i races a half-width of %f', (raceCount, expected) => {
    const previousRaces = createRaces(Array.from({ length: raceCount }, () => 5400));

    const { p10Sec, p50Sec, p90Sec } = predictFinishTime({ ...ATHLETE, previousRaces });

    expect(1 - p10Sec / p50Sec).toBeCloseTo(expected, 3);
    expect(p90Sec / p50Sec - 1).toBeCloseTo(expected, 3);
  });

  it('expects a typical second race to be 3 to 4% faster', () => {
    const improvement = 1 - predictCenterSec(createRaces([COHORT_MEDIAN_SEC])) / COHORT_MEDIAN_SEC;

    expect(improvement).toBeGreaterThan(0.03);
    expect(improvement).toBeLessThan(0.04);
  });

  it('expects more improvement after a slow first race than after a fast one', () => {
    expect(predictCenterSec(createRaces([7200])) / 7200).toBeLessThan(
      predictCenterSec(createRaces([3900])) / 3900,
    );
  });

  it('weights a recent race above an older one', () => {
    expect(predictCenterSec(createRaces([6000, 5400]))).toBeLessThan(
      predictCenterSec(createRaces([5400, 6000])),
    );
  });

  it('does not expect a best time from five years ago to return', () => {
    const previousRaces = [
      { date: '2021-03-06', totalSec: 4200 },
      { date: '2026-03-07', totalSec: 6000 },
    ];

    expect(predictCenterSec(previousRaces)).toBeGreaterThan(5700);
  });

  it('does not expect a best time that the last three races missed to return', () => {
    expect(predictCenterSec(createRaces([4500, 5400, 5400, 5400]))).toBeGreaterThan(5200);
  });

  it('gives the same center for any order of the races', () => {
    const totalSec = fc.integer({ min: MIN_FINISH_SEC, max: MAX_FINISH_SEC });
    fc.assert(
      fc.property(fc.array(totalSec, { maxLength: 12 }), totalsSec => {
        const races = createRaces(totalsSec);
        expect(predictCenterSec([...races].reverse())).toBe(predictCenterSec(races));
      }),
    );
  });
});
