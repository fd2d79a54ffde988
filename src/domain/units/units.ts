/** A distance unit paired with a load unit. */
export const UNIT_SYSTEMS = ['km_kg', 'km_lb', 'mi_kg', 'mi_lb'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

const METERS_PER_UNIT = { km: 1000, mi: 1609.344 };
const KILOGRAMS_PER_UNIT = { kg: 1, lb: 0.45359237 };

export function getDistanceUnit(units: UnitSystem): 'km' | 'mi' {
  return units.startsWith('mi') ? 'mi' : 'km';
}

export function getLoadUnit(units: UnitSystem): 'kg' | 'lb' {
  return units.endsWith('lb') ? 'lb' : 'kg';
}

/** Returns kilometers or miles. */
export function convertDistance(distanceM: number, units: UnitSystem): number {
  return distanceM / METERS_PER_UNIT[getDistanceUnit(units)];
}

/** Returns seconds per kilometer or per mile. */
export function convertPace(paceSecPerKm: number, units: UnitSystem): number {
  return paceSecPerKm / convertDistance(METERS_PER_UNIT.km, units);
}

/** Returns kilograms or pounds. */
export function convertLoad(loadKg: number, units: UnitSystem): number {
  return loadKg / KILOGRAMS_PER_UNIT[getLoadUnit(units)];
}
