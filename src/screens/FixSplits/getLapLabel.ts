import { getCourseSegment } from '../../domain/course/course';
import type { Lap } from '../../domain/liveRace/fixSplits';
import { i18n } from '../../locales/i18n';
import { getSegmentLabel } from '../../locales/labels';

export function getLapLabel({ role, segmentIndex }: Lap): string {
  if (role === 'entry' || role === 'exit' || role === 'unassigned') {
    const round = getCourseSegment(segmentIndex).roundIndex + 1;
    return i18n.t(`finish.fix.laps.${role}`, { round });
  }
  return getSegmentLabel(segmentIndex);
}
