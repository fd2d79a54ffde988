import { format } from 'date-fns/format';

import { formatDuration } from '../domain/time/formatDuration';
import { parseLocalDate, type LocalDate } from '../domain/time/localDate';
import {
  convertDistance,
  convertLoad,
  convertPace,
  getDistanceUnit,
  getLoadUnit,
  type UnitSystem,
} from '../domain/units/units';
import type { common } from './en/common';
import { i18n } from './i18n';

export function formatDate(date: LocalDate, style: keyof typeof common.dateFormats): string {
  return format(parseLocalDate(date), i18n.t(`common.dateFormats.${style}`));
}

/** Returns "5:05 /km" or "8:11 /mi". */
export function formatPace(paceSecPerKm: number, units: UnitSystem): string {
  return i18n.t('common.units.pace', {
    value: formatDuration(convertPace(paceSecPerKm, units)),
    unit: getDistanceUnit(units),
  });
}

/** Returns "5.20 km" or "3.23 mi". */
export function formatDistance(distanceM: number, units: UnitSystem): string {
  return i18n.t(`common.units.${getDistanceUnit(units)}`, {
    value: convertDistance(distanceM, units).toFixed(2),
  });
}

/** Returns "152 kg" or "335 lb". */
export function formatLoad(loadKg: number, units: UnitSystem): string {
  return i18n.t(`common.units.${getLoadUnit(units)}`, {
    value: Math.round(convertLoad(loadKg, units)),
  });
}

/** Joins the parts of a subtitle, leaving out the absent ones: "Sat 6 March · Open". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
