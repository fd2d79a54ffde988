import fc from 'fast-check';

import { CHART_HEIGHT, layoutTrendChart } from './layoutTrendChart';
import type { Trend } from './useTrend';

const WIDTH = 256;

function buildTrend(durationsSec: number[], targetSec: number | null): Trend {
  return {
    points: durationsSec.map((durationSec, index) => ({
      raceId: String(index),
      date: '2026-01-01',
      durationSec,
    })),
    bestSec: Math.min(...durationsSec),
    targetSec,
  };
}

describe('layoutTrendChart', () => {
  it('keeps every point, tick and reference line inside the chart', () => {
    const duration = fc.integer({ min: 10, max: 14400 });
    const durations = fc.array(duration, { minLength: 1, maxLength: 60 });
    fc.assert(
      fc.property(durations, fc.option(duration), (durationsSec, targetSec) => {
        const layout = layoutTrendChart(buildTrend(durationsSec, targetSec), WIDTH);
        for (const { y } of [...layout.points, ...layout.ticks, ...layout.references]) {
          expect(y).toBeGreaterThan(0);
          expect(y).toBeLessThan(CHART_HEIGHT);
        }
      }),
    );
  });

  it('separates the labels of a personal best that equals the target', () => {
    const { references } = layoutTrendChart(buildTrend([5700, 5400], 5400), WIDTH);
    const labelYs = references.map(reference => reference.labelY);
    expect(Math.max(...labelYs) - Math.min(...labelYs)).toBeGreaterThanOrEqual(12);
  });
});
