import { clamp, range } from 'es-toolkit/math';

export const CHART_SIZE = { width: 320, height: 104 };

const CURVE_STEP_COUNT = 48;
const CURVE_TOP = 4;
/** The 90th percentile of a normal distribution, in standard deviations. */
const P90_Z_SCORE = 1.2816;
/** Half of the axis, in half-widths of the predicted range and of the outer range. */
const AXIS_HALF_WIDTHS = { predicted: 2.15, outer: 1.5 };

export interface TimeRange {
  p10Sec: number;
  p50Sec: number;
  p90Sec: number;
}

/**
 * Lays out a bell curve that is centered on the prediction and holds 80% of its area within
 * `outerRange`. Each side has its own spread, since a cohort has a longer slow tail.
 */
export function createRangeGeometry(prediction: TimeRange, outerRange: TimeRange) {
  const centerSec = prediction.p50Sec;
  const axisHalfSec = Math.max(
    AXIS_HALF_WIDTHS.predicted * (prediction.p90Sec - centerSec),
    AXIS_HALF_WIDTHS.outer * (outerRange.p90Sec - centerSec),
  );

  /** Returns 0 at the fast end of the axis and 1 at the slow end. */
  function getAxisFraction(timeSec: number): number {
    return clamp(0.5 + (timeSec - centerSec) / (2 * axisHalfSec), 0, 1);
  }

  function getCurvePoint(timeSec: number): string {
    const edgeSec = timeSec < centerSec ? outerRange.p10Sec : outerRange.p90Sec;
    const zScore = (P90_Z_SCORE * (timeSec - centerSec)) / (edgeSec - centerSec);
    const y = CHART_SIZE.height - (CHART_SIZE.height - CURVE_TOP) * Math.exp(-(zScore ** 2) / 2);
    return `${getAxisFraction(timeSec) * CHART_SIZE.width},${y}`;
  }

  function getCurvePath(startSec: number, endSec: number): string {
    const stepSec = (endSec - startSec) / CURVE_STEP_COUNT;
    const points = range(CURVE_STEP_COUNT + 1).map(step =>
      getCurvePoint(startSec + step * stepSec),
    );
    return `M${points.join('L')}`;
  }

  function getAreaPath({ p10Sec, p90Sec }: TimeRange): string {
    const startX = getAxisFraction(p10Sec) * CHART_SIZE.width;
    return `${getCurvePath(p10Sec, p90Sec)}V${CHART_SIZE.height}H${startX}Z`;
  }

  return {
    getAxisFraction,
    getAreaPath,
    curvePath: getCurvePath(centerSec - axisHalfSec, centerSec + axisHalfSec),
  };
}
