import { getDefaultMaxHeartRateBpm, getZoneFloorsBpm } from '../../domain/heartRate/zones';
import type { Profile } from '../../domain/schemas/profile';
import { getAgeYears, toLocalDate } from '../../domain/time/localDate';
import type { Program, Step } from '../../domain/timer/program';
import { convertDistance, getDistanceUnit } from '../../domain/units/units';
import { i18n } from '../../locales/i18n';

/** Sets the zones of a watch that has never received a profile. */
const DEFAULT_AGE_YEARS = 35;

function getMaxHeartRateBpm(profile: Profile | null, nowMs: number): number {
  const ageYears = profile ? getAgeYears(profile.birthYear, toLocalDate(nowMs)) : DEFAULT_AGE_YEARS;
  return profile?.maxHeartRateBpm ?? getDefaultMaxHeartRateBpm(ageYears);
}

/** Adds the athlete's heart-rate zones, distance unit and translated phrases to `steps`. */
export function createProgram(
  kind: Program['kind'],
  steps: Step[],
  profile: Profile | null,
  nowMs: number,
): Program {
  const units = profile?.units ?? 'km_kg';
  const metersPerUnit = 1 / convertDistance(1, units);
  return {
    kind,
    steps,
    zoneFloorsBpm: getZoneFloorsBpm(getMaxHeartRateBpm(profile, nowMs)),
    milestoneDistanceM: kind === 'workout' ? metersPerUnit : null,
    phrases: {
      ahead: i18n.t('liveRace.speech.ahead'),
      behind: i18n.t('liveRace.speech.behind'),
      onTarget: i18n.t('liveRace.speech.onTarget'),
      tooFast: i18n.t('liveRace.speech.tooFast'),
      tooSlow: i18n.t('liveRace.speech.tooSlow'),
      halfway: i18n.t('liveRace.speech.halfway'),
      distance: i18n.t(`liveRace.speech.${getDistanceUnit(units)}`),
      finish: i18n.t(`liveRace.speech.finish.${kind}`),
    },
  };
}
