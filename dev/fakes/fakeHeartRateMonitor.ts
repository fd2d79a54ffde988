import type { Clock } from '../../src/services/Clock';
import type { BluetoothState, HeartRateSensor } from '../../src/services/HeartRateMonitor';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import { createEmitter } from './emitter';
import { createFakePermission } from './fakePermission';

const MEASUREMENT_INTERVAL_MS = 1000;

export const SAMPLE_SENSOR: HeartRateSensor = { id: 'strap-1', name: 'Chest strap 7A41' };

export function createFakeHeartRateMonitor(clock: Clock) {
  const { requestPermission, ...permission } = createFakePermission();
  const measurements = createEmitter<[heartRateBpm: number]>();
  const disconnections = createEmitter<[sensorId: string]>();
  let nearbySensors = [SAMPLE_SENSOR];
  let isPoweredOn = true;
  let isScanning = false;
  let connectedId: string | null = null;
  /** Until the app first connects, measurements flow without pairing. */
  let requiresConnection = false;
  let cancelMeasurements: Unsubscribe | null = null;

  /** Prompts like iOS, where any use of Bluetooth asks for the permission. */
  async function getBluetoothState(): Promise<BluetoothState> {
    if ((await requestPermission()) === 'denied') {
      return 'denied';
    }
    return isPoweredOn ? 'on' : 'off';
  }

  function dropConnection() {
    const sensorId = connectedId;
    connectedId = null;
    if (sensorId !== null) {
      disconnections.emit(sensorId);
    }
  }

  function emitMeasurement(heartRateBpm: number) {
    if (connectedId !== null || !requiresConnection) {
      measurements.emit(heartRateBpm);
    }
  }

  return {
    ...permission,
    getBluetoothState,
    requestBluetooth: getBluetoothState,
    async startScan(listener: (sensor: HeartRateSensor) => void) {
      isScanning = true;
      nearbySensors.forEach(sensor => listener(sensor));
    },
    async stopScan() {
      isScanning = false;
    },
    async connect(sensorId: string) {
      requiresConnection = true;
      if (!isPoweredOn || !nearbySensors.some(({ id }) => id === sensorId)) {
        throw new Error(`Cannot connect to sensor ${sensorId}: it is unreachable`);
      }
      connectedId = sensorId;
    },
    disconnect: async () => dropConnection(),
    onDisconnect: disconnections.subscribe,
    subscribe: measurements.subscribe,

    /** Emits `heartRateBpm` once a second. Null is silence. */
    setHeartRate(heartRateBpm: number | null) {
      cancelMeasurements?.();
      cancelMeasurements =
        heartRateBpm === null
          ? null
          : clock.setInterval(() => emitMeasurement(heartRateBpm), MEASUREMENT_INTERVAL_MS);
    },
    setNearbySensors(sensors: HeartRateSensor[]) {
      nearbySensors = sensors;
    },
    setPoweredOn(isOn: boolean) {
      isPoweredOn = isOn;
    },
    dropConnection,
    /** Stops the measurements until the next `connect`, without a disconnection event. */
    stallConnection() {
      connectedId = null;
    },
    isConnected: () => connectedId !== null,
    isScanning: () => isScanning,
  };
}
