export interface LocationFix {
  timestampMs: number;
  latitude: number;
  longitude: number;
  /** The horizontal uncertainty radius. Null when unknown. */
  accuracyM: number | null;
  /** The receiver's Doppler speed. Null when unknown. */
  speedMps: number | null;
}
