import { METERS_PER_DEGREE } from '../../src/domain/gps/coordinates';
import type { LocationFix } from '../../src/domain/gps/locationFix';
import type { Clock } from '../../src/services/Clock';
import type { LocationTracker } from '../../src/services/LocationTracker';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import { createEmitter } from './emitter';
import { createFakePermission, type FakePermission } from './fakePermission';

const FIX_INTERVAL_MS = 1000;

interface FakeLocationTracker extends LocationTracker, FakePermission {
  /** Runs north at `paceSecPerKm`, with one fix a second while tracking. Null is indoors: no fix. */
  setPace(paceSecPerKm: number | null): void;
  emitFixes(fixes: readonly LocationFix[]): void;
  isTracking(): boolean;
}

export function createFakeLocationTracker(clock: Clock): FakeLocationTracker {
  const { subscribe, emit: emitFixes } = createEmitter<[readonly LocationFix[]]>();
  let paceSecPerKm: number | null = null;
  let latitude = 0;
  let lastFixAtMs = 0;
  let cancelInterval: Unsubscribe | null = null;

  /** Emits every fix that is due: a fast clock passes several seconds between callbacks. */
  function emitDueFixes() {
    const fixes: LocationFix[] = [];
    while (lastFixAtMs + FIX_INTERVAL_MS <= clock.now()) {
      lastFixAtMs += FIX_INTERVAL_MS;
      if (paceSecPerKm !== null) {
        const speedMps = 1000 / paceSecPerKm;
        latitude += (speedMps * FIX_INTERVAL_MS) / 1000 / METERS_PER_DEGREE;
        fixes.push({ timestampMs: lastFixAtMs, latitude, longitude: 0, accuracyM: 5, speedMps });
      }
    }
    if (fixes.length > 0) {
      emitFixes(fixes);
    }
  }

  return {
    ...createFakePermission('granted'),
    async start() {
      if (cancelInterval === null) {
        lastFixAtMs = clock.now();
        cancelInterval = clock.setInterval(emitDueFixes, FIX_INTERVAL_MS);
      }
    },
    async stop() {
      cancelInterval?.();
      cancelInterval = null;
    },
    subscribe,
    setPace(value) {
      paceSecPerKm = value;
    },
    emitFixes,
    isTracking: () => cancelInterval !== null,
  };
}
