import fc from 'fast-check';

import { buildRace } from '../../../dev/samples/sampleRecords';
import {
  buildFinishTrend,
  buildStationTrend,
  downsampleTrend,
  getTrendChangeSec,
  type TrendPoint,
} from './trend';

const OPEN = { division: 'open', teamType: null } as const;
const ROW = 14;

function buildPoints(durationsSec: number[]): TrendPoint[] {
  return durationsSec.map((durationSec, index) => ({
    raceId: String(index),
    date: '2026-01-01',
    durationSec,
  }));
}

describe('buildFinishTrend', () => {
  it('lists the eligible races of the category, oldest first', () => {
    const races = [
      buildRace({ date: '2026-11-14', totalSec: 5530 }),
      buildRace({ date: '2026-09-01', totalSec: 5000, raceType: 'simulation' }),
      buildRace({ date: '2026-06-20', totalSec: 5700, segments: [] }),
    ];
    expect(buildFinishTrend(races, OPEN).map(point => point.durationSec)).toEqual([5700, 5530]);
  });
});

describe('buildStationTrend', () => {
  it('lists only races with a measured time for the station', () => {
    const races = [
      buildRace({ segmentOverrides: { [ROW]: { durationSec: 290 } } }),
      buildRace({ segmentOverrides: { [ROW]: { isEstimated: true } } }),
      buildRace({ segments: [] }),
    ];
    expect(buildStationTrend(races, OPEN, 'row').map(point => point.durationSec)).toEqual([290]);
  });
});

describe('getTrendChangeSec', () => {
  it('subtracts the first time from the last', () => {
    expect(getTrendChangeSec(buildPoints([5844, 5400, 5530]))).toBe(-314);
  });

  it('returns null for a single point', () => {
    expect(getTrendChangeSec(buildPoints([5844]))).toBeNull();
  });
});

describe('downsampleTrend', () => {
  const trends = fc
    .array(fc.integer({ min: 2400, max: 14400 }), { minLength: 1, maxLength: 200, size: 'max' })
    .map(buildPoints);
  const pointLimits = fc.integer({ min: 3, max: 40 });

  it('never returns more than the limit', () => {
    fc.assert(
      fc.property(trends, pointLimits, (points, limit) => {
        expect(downsampleTrend(points, limit).length).toBeLessThanOrEqual(limit);
      }),
    );
  });

  it('keeps the first, last and fastest times', () => {
    const summarize = (points: readonly TrendPoint[]) => [
      points[0],
      points.at(-1),
      Math.min(...points.map(point => point.durationSec)),
    ];
    fc.assert(
      fc.property(trends, pointLimits, (points, limit) => {
        expect(summarize(downsampleTrend(points, limit))).toEqual(summarize(points));
      }),
    );
  });
});
