import { compact, uniq } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';

import { downsampleTrend, type TrendPoint } from '../../domain/analysis/trend';
import type { Trend } from './useTrend';

export const CHART_HEIGHT = 156;
const VALUE_AXIS_WIDTH = 52;
const DATE_AXIS_HEIGHT = 22;
const PLOT_TOP = 8;
const PLOT_BOTTOM = CHART_HEIGHT - DATE_AXIS_HEIGHT - PLOT_TOP;
/** Half the width of a date label, which is centered under the first and last points. */
const POINT_INSET = 28;
const LABEL_HEIGHT = 14;

const MAX_POINT_COUNT = 40;
const MAX_TICK_INTERVAL_COUNT = 4;
const TICK_STEPS_SEC = [2, 5, 10, 15, 30, 60, 120, 180, 300, 600, 900, 1800, 3600];
/** The least span of the value axis, as a share of the slowest time. */
const MIN_SPAN_SHARE = 0.04;

interface PlottedPoint extends TrendPoint {
  x: number;
  y: number;
}

export interface TrendChartLayout {
  plotWidth: number;
  points: PlottedPoint[];
  /** The points that get a date label. */
  labeledPoints: PlottedPoint[];
  ticks: { durationSec: number; y: number }[];
  references: { kind: 'target' | 'best'; y: number; labelY: number }[];
}

function listTicks(minSec: number, maxSec: number): number[] {
  const roughStepSec = (maxSec - minSec) / MAX_TICK_INTERVAL_COUNT;
  const stepSec = TICK_STEPS_SEC.find(step => step >= roughStepSec) ?? roughStepSec;
  return range(Math.ceil(minSec / stepSec), Math.floor(maxSec / stepSec) + 1).map(
    multiple => multiple * stepSec,
  );
}

/** Moves two labels apart when their lines are closer than one label's height. */
function layoutReferences(bestY: number | null, targetY: number | null) {
  const overlap =
    bestY === null || targetY === null ? 0 : Math.max(LABEL_HEIGHT - Math.abs(bestY - targetY), 0);
  const bestOffset = ((bestY ?? 0) <= (targetY ?? 0) ? -overlap : overlap) / 2;
  return compact([
    bestY !== null && { kind: 'best' as const, y: bestY, labelY: bestY + bestOffset },
    targetY !== null && { kind: 'target' as const, y: targetY, labelY: targetY - bestOffset },
  ]);
}

/** Lays out a trend of at least one point. Races are evenly spaced, and slower times are higher. */
export function layoutTrendChart(trend: Trend, width: number): TrendChartLayout {
  const { bestSec, targetSec } = trend;
  const sampledPoints = downsampleTrend(trend.points, MAX_POINT_COUNT);
  const valuesSec = compact([...sampledPoints.map(point => point.durationSec), bestSec, targetSec]);
  const fastestSec = Math.min(...valuesSec);
  const slowestSec = Math.max(...valuesSec);
  const spanSec = Math.max(slowestSec - fastestSec, slowestSec * MIN_SPAN_SHARE, 1);
  const minSec = (fastestSec + slowestSec - spanSec) / 2;
  const plotWidth = width - VALUE_AXIS_WIDTH;
  const lastIndex = sampledPoints.length - 1;

  const getY = (durationSec: number) =>
    PLOT_BOTTOM - ((durationSec - minSec) / spanSec) * (PLOT_BOTTOM - PLOT_TOP);
  const getX = (index: number) =>
    POINT_INSET + (lastIndex === 0 ? 0.5 : index / lastIndex) * (plotWidth - 2 * POINT_INSET);

  const points = sampledPoints.map((point, index) => ({
    ...point,
    x: getX(index),
    y: getY(point.durationSec),
  }));
  const references = layoutReferences(
    bestSec === null ? null : getY(bestSec),
    targetSec === null ? null : getY(targetSec),
  );
  // With 4 points, the middle label would touch its neighbor on a narrow screen.
  const middleIndex = points.length === 4 ? 0 : Math.floor(lastIndex / 2);

  return {
    plotWidth,
    points,
    labeledPoints: compact(uniq([0, middleIndex, lastIndex]).map(index => points[index])),
    ticks: listTicks(minSec, minSec + spanSec)
      .map(durationSec => ({ durationSec, y: getY(durationSec) }))
      .filter(({ y }) => references.every(({ labelY }) => Math.abs(labelY - y) >= LABEL_HEIGHT)),
    references,
  };
}
