import type { Coordinates } from './coordinates';

export interface LocationFix extends Coordinates {
  timestampMs: number;
  /** The horizontal uncertainty radius. Null when unknown. */
  accuracyM: number | null;
  /** The receiver's Doppler speed. Null when unknown. */
  speedMps: number | null;
}
