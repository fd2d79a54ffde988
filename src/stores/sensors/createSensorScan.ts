import { createStore } from 'zustand/vanilla';

import type { Clock } from '../../services/Clock';
import type { HeartRateMonitor, HeartRateSensor } from '../../services/HeartRateMonitor';
import type { Unsubscribe } from '../../services/Unsubscribe';

const SCAN_DURATION_MS = 20_000;

interface SensorScanState {
  status: 'idle' | 'scanning' | 'finished' | 'failed';
  /** In order of discovery, so that a row does not move under the athlete's finger. */
  foundSensors: HeartRateSensor[];
}

export function createSensorScan(monitor: HeartRateMonitor, clock: Clock) {
  const state = createStore<SensorScanState>(() => ({ status: 'idle', foundSensors: [] }));
  let cancelTimeout: Unsubscribe | null = null;

  function addSensor(sensor: HeartRateSensor) {
    const { foundSensors } = state.getState();
    if (!foundSensors.some(({ id }) => id === sensor.id)) {
      state.setState({ foundSensors: [...foundSensors, sensor] });
    }
  }

  function endScan(status: SensorScanState['status']) {
    cancelTimeout?.();
    state.setState({ status });
    // Rejects when Bluetooth is off, which has already ended the scan.
    void Promise.allSettled([monitor.stopScan()]);
  }

  return {
    state,
    async startScan() {
      cancelTimeout?.();
      cancelTimeout = clock.setTimeout(() => endScan('finished'), SCAN_DURATION_MS);
      state.setState({ status: 'scanning', foundSensors: [] });
      try {
        await monitor.startScan(addSensor);
      } catch {
        endScan('failed');
      }
    },
    resetScan() {
      endScan('idle');
      state.setState({ foundSensors: [] });
    },
  };
}
