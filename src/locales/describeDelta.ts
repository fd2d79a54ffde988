import { formatDuration, formatSign } from '../domain/time/formatDuration';
import { i18n } from './i18n';

/** Returns "0:17 slower", "2:50 faster" or "level", for screen readers. */
export function describeDelta(deltaSec: number): string {
  if (formatSign(deltaSec) === '') {
    return i18n.t('raceDetail.level');
  }
  const time = formatDuration(deltaSec);
  return i18n.t(deltaSec < 0 ? 'raceDetail.faster' : 'raceDetail.slower', { time });
}
