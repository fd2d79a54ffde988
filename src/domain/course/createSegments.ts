import { deriveId } from '../ids/deriveId';
import type { Segment } from '../schemas/race';
import { COURSE, type CourseSegment } from './course';

export type SegmentMeasurements = Partial<
  Omit<Segment, 'id' | 'raceId' | 'index' | 'kind' | 'stationCode'>
>;

/** Returns the 24 segments of race `raceId`. A measurement that is left out is stored as untimed. */
export function createSegments(
  raceId: string,
  getMeasurements: (courseSegment: CourseSegment) => SegmentMeasurements,
): Segment[] {
  return COURSE.map(courseSegment => ({
    id: deriveId(`segment/${raceId}/${courseSegment.index}`),
    raceId,
    index: courseSegment.index,
    kind: courseSegment.kind,
    stationCode: courseSegment.stationCode,
    durationSec: null,
    entrySec: null,
    exitSec: null,
    avgHr: null,
    distanceM: null,
    assigned: true,
    isEstimated: false,
    ...getMeasurements(courseSegment),
  }));
}
