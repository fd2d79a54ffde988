import { getCourseSegment, type StationCode } from '../domain/course/course';
import { DIVISIONS, type Division, type TeamType } from '../domain/course/division';
import type { StationAmount } from '../domain/course/stationStandards';
import { RACE_TYPES, type Race } from '../domain/schemas/race';
import { i18n } from './i18n';

/** Returns "Ski erg". */
export function getStationLabel(stationCode: StationCode): string {
  return i18n.t(`common.stations.${stationCode}`);
}

/** Returns "Run 4", "Transition 4" or "Burpee broad jump". */
export function getSegmentLabel(segmentIndex: number): string {
  const { kind, roundIndex, stationCode } = getCourseSegment(segmentIndex);
  if (stationCode !== null) {
    return getStationLabel(stationCode);
  }
  const round = roundIndex + 1;
  return kind === 'run'
    ? i18n.t('common.numberedRun', { round })
    : i18n.t('common.numberedTransition', { round });
}

/** Returns "50 m" or "100 reps". Station distances are metric in every country. */
export function getAmountLabel({ value, unit }: StationAmount): string {
  return i18n.t(`common.units.${unit}`, { value });
}

/** Returns "Open" or "Mixed doubles". */
export function getCategoryLabel(category: { division: Division; teamType: TeamType | null }) {
  const division = i18n.t(`common.divisions.${category.division}`);
  return category.teamType === null
    ? division
    : i18n.t(`common.teamCategories.${category.teamType}`, { division: division.toLowerCase() });
}

/** Returns the event name, or a default for a race without one. */
export function getRaceName(race: Pick<Race, 'name' | 'raceType' | 'division'>): string {
  const division = i18n.t(`common.divisions.${race.division}`);
  return race.name || i18n.t(`common.defaultRaceNames.${race.raceType}`, { division });
}

export function listDivisionOptions() {
  return DIVISIONS.map(value => ({ value, label: i18n.t(`common.divisions.${value}`) }));
}

export function listRaceTypeOptions() {
  return RACE_TYPES.map(value => ({ value, label: i18n.t(`common.raceTypes.${value}`) }));
}
