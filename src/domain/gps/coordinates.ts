export interface Coordinates {
  latitude: number;
  longitude: number;
}

/** On a sphere of the Earth's mean radius. */
export const METERS_PER_DEGREE = 111_195;

/** Returns the signed difference in degrees, taking the short way across the antimeridian. */
function getLongitudeDifference(from: Coordinates, to: Coordinates): number {
  return ((to.longitude - from.longitude + 540) % 360) - 180;
}

/** An equirectangular approximation, valid for the few hundred meters between two fixes. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const eastDegrees = getLongitudeDifference(from, to) * Math.cos((from.latitude * Math.PI) / 180);
  return Math.hypot(eastDegrees, to.latitude - from.latitude) * METERS_PER_DEGREE;
}

/** Returns the point `fraction` of the way from `from` to `to`. */
export function interpolateCoordinates(
  from: Coordinates,
  to: Coordinates,
  fraction: number,
): Coordinates {
  return {
    latitude: from.latitude + (to.latitude - from.latitude) * fraction,
    longitude: from.longitude + getLongitudeDifference(from, to) * fraction,
  };
}
