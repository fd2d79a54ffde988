import { range } from 'es-toolkit/math';

import { METERS_PER_DEGREE } from '../src/domain/gps/coordinates';
import type { LocationFix } from '../src/domain/gps/locationFix';

const ORIGIN = { latitude: 52.5, longitude: 13.4 };
const LOOP_RADIUS_M = 160;
const POSITION_NOISE_M = 5;
const SPEED_NOISE_MPS = 0.25;
const OUTLIER_INTERVAL_SEC = 47;
const OUTLIER_OFFSET_M = 120;

/** Returns a seeded source of standard normal values: Park-Miller, then Box-Muller. */
function createNormalSource(seed: number) {
  const modulus = 2_147_483_647;
  let value = (seed * 1_000_003) % modulus;
  const getUniform = () => (value = (value * 48_271) % modulus) / modulus;
  return () => Math.sqrt(-2 * Math.log(getUniform())) * Math.cos(2 * Math.PI * getUniform());
}

interface TrackOptions {
  seed: number;
  speedMps: number;
  durationSec: number;
  /** False simulates a receiver that reports no Doppler speed. */
  hasSpeed?: boolean;
}

/**
 * Returns 1 Hz fixes around a 1 km loop, with 5 m of position noise and 0.25 m/s of speed noise
 * (standard deviations), a 120 m outlier and a speed spike every 47 s, and a 20 s gap halfway.
 */
export function createNoisyTrack(options: TrackOptions): LocationFix[] {
  const { seed, speedMps, durationSec, hasSpeed = true } = options;
  const getNormal = createNormalSource(seed);
  const metersPerLongitudeDegree = METERS_PER_DEGREE * Math.cos((ORIGIN.latitude * Math.PI) / 180);
  const isInGap = (second: number) => second > durationSec / 2 && second < durationSec / 2 + 20;

  return range(durationSec + 1)
    .filter(second => !isInGap(second))
    .map(second => {
      const angle = (speedMps * second) / LOOP_RADIUS_M;
      const outlierM = second % OUTLIER_INTERVAL_SEC === 30 ? OUTLIER_OFFSET_M : 0;
      const spikeMps = second % OUTLIER_INTERVAL_SEC === 10 ? 5 : 0;
      const northM = LOOP_RADIUS_M * Math.sin(angle) + POSITION_NOISE_M * getNormal() + outlierM;
      const eastM = LOOP_RADIUS_M * Math.cos(angle) + POSITION_NOISE_M * getNormal();
      return {
        timestampMs: second * 1000,
        latitude: ORIGIN.latitude + northM / METERS_PER_DEGREE,
        longitude: ORIGIN.longitude + eastM / metersPerLongitudeDegree,
        accuracyM: 2 * POSITION_NOISE_M,
        speedMps: hasSpeed ? Math.abs(speedMps + SPEED_NOISE_MPS * getNormal()) + spikeMps : null,
      };
    });
}
