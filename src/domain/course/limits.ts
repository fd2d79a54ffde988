import type { SegmentKind } from './course';

const MIN_SEGMENT_SEC = 10;
export const MAX_SEGMENT_SEC = 30 * 60;
export const MIN_FINISH_SEC = 40 * 60;
export const MAX_FINISH_SEC = 4 * 60 * 60;

/** Transitions have no minimum: 11% of real results hold one under 10 s. */
export function isValidSegmentDuration(kind: SegmentKind, durationSec: number): boolean {
  const minimumSec = kind === 'transition' ? 0 : MIN_SEGMENT_SEC;
  return durationSec >= minimumSec && durationSec <= MAX_SEGMENT_SEC;
}

export function isValidFinishTime(totalSec: number): boolean {
  return totalSec >= MIN_FINISH_SEC && totalSec <= MAX_FINISH_SEC;
}
