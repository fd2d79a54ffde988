import { sum } from 'es-toolkit/math';
import fc from 'fast-check';

import { getStationSegmentIndex, listSegmentIndexes } from '../course/course';
import { COHORT_SEXES, DIVISIONS } from '../course/division';
import { MAX_FINISH_SEC, MIN_FINISH_SEC } from '../course/limits';
import { getItem } from '../getItem';
import { getRunFatigue } from '../population/runFatigue';
import { getTypicalRunFatigue } from '../population/segmentShares';
import { buildSegmentTargets } from './buildSegmentTargets';

const OPEN_MEN = { division: 'open', sex: 'male' } as const;
const SKI_ERG_INDEX = getStationSegmentIndex('ski_erg');

const anyQuery = fc.record({
  division: fc.constantFrom(...DIVISIONS),
  sex: fc.constantFrom(...COHORT_SEXES),
  targetSec: fc.integer({ min: MIN_FINISH_SEC, max: MAX_FINISH_SEC }),
  stationFactors: fc.option(
    fc.array(fc.double({ min: 0.7, max: 1.42, noNaN: true }), { minLength: 8, maxLength: 8 }),
    { nil: undefined, freq: 2 },
  ),
});

function assertForAnyQuery(check: (targetsSec: number[], targetSec: number) => void) {
  fc.assert(
    fc.property(anyQuery, query => check(buildSegmentTargets(query), query.targetSec)),
    { numRuns: 500 },
  );
}

function getRunTargets(targetsSec: number[]): number[] {
  return listSegmentIndexes('run').map(index => getItem(targetsSec, index));
}

describe('buildSegmentTargets, for any division and target', () => {
  it('returns 24 positive whole seconds', () => {
    assertForAnyQuery(targetsSec => {
      expect(targetsSec.filter(value => Number.isInteger(value) && value > 0)).toHaveLength(24);
    });
  });

  it('sums to the target', () => {
    assertForAnyQuery((targetsSec, targetSec) => expect(sum(targetsSec)).toBe(targetSec));
  });

  it('never gives a run less time than the run before it', () => {
    assertForAnyQuery(targetsSec => {
      const runsSec = getRunTargets(targetsSec);
      expect(runsSec).toEqual([...runsSec].sort((first, second) => first - second));
    });
  });

  it('gives transition 8 a fixed 20 s', () => {
    assertForAnyQuery(targetsSec => expect(targetsSec[22]).toBe(20));
  });
});

describe('buildSegmentTargets', () => {
  it('ramps the runs by the run fatigue of finishers near the target', () => {
    const runsSec = getRunTargets(buildSegmentTargets({ ...OPEN_MEN, targetSec: 5400 }));

    expect(getRunFatigue(runsSec)).toBeCloseTo(
      getTypicalRunFatigue({ ...OPEN_MEN, totalSec: 5400 }),
      2,
    );
  });

  it('gives a 1:00:00 man a ski erg of about 4:00', () => {
    const targetsSec = buildSegmentTargets({ ...OPEN_MEN, targetSec: 3600 });

    expect(Math.abs(getItem(targetsSec, SKI_ERG_INDEX) - 240)).toBeLessThan(10);
  });

  it('gives Open women the time for 100 wall balls', () => {
    const targetsSec = buildSegmentTargets({ division: 'open', sex: 'female', targetSec: 5700 });

    expect(targetsSec[getStationSegmentIndex('wall_balls')]).toBeGreaterThan(360);
  });

  it('gives more time to a station with a factor above 1', () => {
    const query = { ...OPEN_MEN, targetSec: 5400 };
    const evenSec = getItem(buildSegmentTargets(query), SKI_ERG_INDEX);

    const tunedTargetsSec = buildSegmentTargets({
      ...query,
      stationFactors: [1.2, 1, 1, 1, 1, 1, 1, 1],
    });

    expect(getItem(tunedTargetsSec, SKI_ERG_INDEX) / evenSec).toBeCloseTo(1.19, 1);
  });
});
