import { sum } from 'es-toolkit/math';

import { getStationSegmentIndex } from '../course/course';
import { getItem } from '../getItem';
import { getSegmentShares, getTypicalDurations, spreadTransitionTotal } from './segmentShares';

const OPEN_MEN = { division: 'open', sex: 'male' } as const;

describe('getTypicalDurations', () => {
  it('sums to the finish time', () => {
    expect(sum(getTypicalDurations({ ...OPEN_MEN, totalSec: 5400 }))).toBeCloseTo(5400);
  });
});

describe('getSegmentShares', () => {
  it('gives the ski erg a larger share of a fast race than of a slow one', () => {
    const getSkiErgShare = (totalSec: number) =>
      getItem(getSegmentShares({ ...OPEN_MEN, totalSec }), getStationSegmentIndex('ski_erg'));

    expect(getSkiErgShare(3600)).toBeGreaterThan(getSkiErgShare(7200));
  });

  it('stops changing beyond the slowest bin', () => {
    expect(getSegmentShares({ ...OPEN_MEN, totalSec: 14_400 })).toEqual(
      getSegmentShares({ ...OPEN_MEN, totalSec: 13_000 }),
    );
  });
});

describe('spreadTransitionTotal', () => {
  const query = { ...OPEN_MEN, totalSec: 5400, transitionTotalSec: 431 };

  it('keeps the total', () => {
    expect(sum(spreadTransitionTotal(query))).toBe(431);
  });

  it('gives round 8 no time', () => {
    expect(spreadTransitionTotal(query)[7]).toBe(0);
  });
});
