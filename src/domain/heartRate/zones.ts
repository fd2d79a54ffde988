/** The lowest rates of zones 2 to 5, as fractions of the maximum rate. */
const ZONE_FLOOR_FRACTIONS = [0.6, 0.7, 0.8, 0.9];

export const ZONE_COUNT = ZONE_FLOOR_FRACTIONS.length + 1;

/** The Tanaka formula, 208 − 0.7 × age. */
export function getDefaultMaxHeartRateBpm(ageYears: number): number {
  return Math.round(208 - 0.7 * ageYears);
}

export function getZoneFloorsBpm(maxHeartRateBpm: number): number[] {
  return ZONE_FLOOR_FRACTIONS.map(fraction => Math.round(maxHeartRateBpm * fraction));
}

/** Returns 1 to 5. */
export function getHeartRateZone(heartRateBpm: number, zoneFloorsBpm: readonly number[]): number {
  return 1 + zoneFloorsBpm.filter(floorBpm => heartRateBpm >= floorBpm).length;
}
