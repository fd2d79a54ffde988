import { sumBy } from 'es-toolkit/math';

import { createSegments, type SegmentMeasurements } from '../course/createSegments';
import type { Segment } from '../schemas/race';
import type { Step } from '../timer/program';
import { getWholeStepSec } from '../timer/readings';
import type { TimerState } from '../timer/timerState';
import { addTotals, EMPTY_TOTALS, getAverageHeartRateBpm } from '../timer/totals';
import { COURSE_STEPS } from './courseSteps';

function measureSegment(
  segmentIndex: number,
  steps: readonly Step[],
  timer: TimerState,
): SegmentMeasurements {
  const parts = COURSE_STEPS.filter(courseStep => courseStep.segmentIndex === segmentIndex).map(
    ({ index, role }) => ({
      role,
      stepIndex: steps.findIndex(step => step.courseStepIndexes.includes(index)),
    }),
  );
  if (parts.some(({ stepIndex }) => steps[stepIndex]?.kind === 'unassigned')) {
    return { assigned: false };
  }

  const timedParts = parts.flatMap(({ role, stepIndex }) => {
    const split = timer.splits[stepIndex];
    if (!split) {
      return [];
    }
    const isCutShort = timer.status === 'ended' && stepIndex === timer.splits.length - 1;
    const isStartEstimated = timer.splits[stepIndex - 1]?.isEstimated ?? false;
    return {
      role,
      durationSec: getWholeStepSec(timer, stepIndex),
      totals: split.totals,
      isEstimated: split.isEstimated || isStartEstimated || isCutShort,
    };
  });
  if (timedParts.length === 0) {
    return {};
  }

  const totals = timedParts.reduce((sum, part) => addTotals(sum, part.totals), EMPTY_TOTALS);
  return {
    durationSec: sumBy(timedParts, part => part.durationSec),
    entrySec: timedParts.find(part => part.role === 'entry')?.durationSec ?? null,
    exitSec: timedParts.find(part => part.role === 'exit')?.durationSec ?? null,
    avgHr: getAverageHeartRateBpm(totals),
    distanceM: totals.distanceM > 0 ? Math.round(totals.distanceM) : null,
    isEstimated: timedParts.length < parts.length || timedParts.some(part => part.isEstimated),
  };
}

/** Folds the timed steps into the 24 segments. Unassigned and unreached segments have no duration. */
export function buildSegments(
  raceId: string,
  steps: readonly Step[],
  timer: TimerState,
): Segment[] {
  return createSegments(raceId, ({ index }) => measureSegment(index, steps, timer));
}
