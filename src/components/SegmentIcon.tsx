import { createElement } from 'react';

import { getCourseSegment } from '../domain/course/course';
import { colors } from '../theme';
import { getSegmentPictogram } from './pictograms';

interface SegmentIconProps {
  segmentIndex: number;
  size?: number;
  /** Grays the icon out, as for a relay teammate's segment. */
  isMuted?: boolean;
}

/** A segment's pictogram in the color of its kind. */
export function SegmentIcon({ segmentIndex, size = 24, isMuted }: SegmentIconProps) {
  const color = isMuted ? colors.selected : colors[getCourseSegment(segmentIndex).kind];
  return createElement(getSegmentPictogram(segmentIndex), { size, color });
}
