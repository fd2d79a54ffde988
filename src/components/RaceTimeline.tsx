import type { SegmentKind } from '../domain/course/course';
import type { Segment } from '../domain/schemas/race';
import { TimelineBar } from './TimelineBar';

/** The width that an untimed segment is drawn with. */
const UNTIMED_WEIGHTS_SEC: Record<SegmentKind, number> = { run: 300, transition: 50, station: 280 };

export function getTimelineWeight({ durationSec, kind }: Segment): number {
  return durationSec ?? UNTIMED_WEIGHTS_SEC[kind];
}

interface RaceTimelineProps {
  segments: readonly Segment[];
  height?: number;
  /** Dims every other segment. */
  selectedIndex?: number | null;
}

/** A race as one bar. Untimed segments and a relay teammate's are gray. */
export function RaceTimeline({ segments, height, selectedIndex = null }: RaceTimelineProps) {
  return (
    <TimelineBar
      height={height}
      parts={segments.map(segment => ({
        weight: getTimelineWeight(segment),
        color: segment.assigned && segment.durationSec !== null ? segment.kind : 'divider',
        isDimmed: selectedIndex !== null && segment.index !== selectedIndex,
      }))}
    />
  );
}
