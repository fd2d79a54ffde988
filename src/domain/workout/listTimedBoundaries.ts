import type { Activity } from '../timer/activity';
import { getStepIndex, getStepStartMs } from '../timer/readings';

export interface TimedBoundary {
  /** Equals the step count at the finish. */
  nextStepIndex: number;
  /** Wall-clock time. */
  atMs: number;
}

/** Returns the ends of the current and following timed steps, up to the first step that is not timed. */
export function listTimedBoundaries({ program, timer }: Activity): TimedBoundary[] {
  if (timer.status !== 'running') {
    return [];
  }
  const stepIndex = getStepIndex(timer);
  const boundaries: TimedBoundary[] = [];
  let atMs =
    timer.startedAtMs + timer.pausedMs - timer.clockOffsetMs + getStepStartMs(timer, stepIndex);
  for (const { end } of program.steps.slice(stepIndex)) {
    if (end.type !== 'time') {
      break;
    }
    atMs += end.durationSec * 1000;
    boundaries.push({ nextStepIndex: stepIndex + boundaries.length + 1, atMs });
  }
  return boundaries;
}
