import type { Segment } from '../../domain/schemas/race';
import { formatDuration } from '../../domain/time/formatDuration';
import { getDistanceUnit, type UnitSystem } from '../../domain/units/units';
import { formatPace, joinDetails } from '../../locales/format';
import { i18n } from '../../locales/i18n';

export function formatSplit({ durationSec }: Segment): string {
  return durationSec === null ? i18n.t('common.noValue') : formatDuration(durationSec);
}

/** Returns what is known beside a segment's time, such as "8:11 /mi · 168 bpm"; may be empty. */
export function describeSegment(segment: Segment, units: UnitSystem): string {
  if (!segment.assigned) {
    return i18n.t('raceDetail.splits.teammate');
  }
  if (segment.durationSec === null) {
    return i18n.t('raceDetail.splits.untimed');
  }
  // A run is 1 km, so its split is already its pace per kilometer.
  const hasDistinctPace = segment.kind === 'run' && getDistanceUnit(units) !== 'km';
  return joinDetails(
    hasDistinctPace && formatPace(segment.durationSec, units),
    segment.avgHr !== null && i18n.t('common.units.bpm', { value: segment.avgHr }),
    segment.isEstimated && i18n.t('raceDetail.splits.estimated'),
  );
}
