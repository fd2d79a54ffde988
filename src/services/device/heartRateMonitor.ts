import {
  PermissionsAndroid,
  Platform,
  type EventSubscription,
  type Permission,
} from 'react-native';
import BleManager, { BleScanMode, BleState } from 'react-native-ble-manager';

import { parseHeartRateMeasurement } from '../../domain/workout/parseHeartRateMeasurement';
import type { BluetoothState, HeartRateMonitor } from '../HeartRateMonitor';

const HEART_RATE_SERVICE_UUID = '180D';
const MEASUREMENT_CHARACTERISTIC_UUID = '2A37';
const ANDROID_12_API_LEVEL = 31;

const BLUETOOTH_STATES: Partial<Record<BleState, BluetoothState>> = {
  [BleState.On]: 'on',
  [BleState.Unauthorized]: 'denied',
  [BleState.Unsupported]: 'unsupported',
};

/** Before Android 12, a scan needs the location permission. iOS prompts in `BleManager.start`. */
function listAndroidPermissions(): Permission[] {
  if (Platform.OS !== 'android') {
    return [];
  }
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : [ACCESS_FINE_LOCATION];
}

/** iOS reports `unknown` until the manager is ready and the athlete has answered the prompt. */
function waitForKnownState(): Promise<BleState> {
  return new Promise(resolve => {
    function handleState(state: BleState) {
      if (state !== BleState.Unknown) {
        subscription.remove();
        resolve(state);
      }
    }
    const subscription = BleManager.onDidUpdateState(({ state }) => handleState(state));
    void BleManager.checkState().then(handleState);
  });
}

export function createHeartRateMonitor(): HeartRateMonitor {
  let managerStart: Promise<void> | null = null;
  let scanSubscription: EventSubscription | null = null;

  async function getBluetoothState(): Promise<BluetoothState> {
    const grants = await Promise.all(
      listAndroidPermissions().map(permission => PermissionsAndroid.check(permission)),
    );
    if (grants.includes(false)) {
      return 'denied';
    }
    try {
      await (managerStart ??= BleManager.start({ showAlert: false }));
    } catch {
      // Android rejects when the phone has no Bluetooth adapter.
      return 'unsupported';
    }
    return BLUETOOTH_STATES[await waitForKnownState()] ?? 'off';
  }

  /** Android throws a native SecurityException when a call lacks its permission. */
  async function assertBluetoothOn() {
    const state = await getBluetoothState();
    if (state !== 'on') {
      throw new Error(`Cannot use Bluetooth in state "${state}"`);
    }
  }

  return {
    getBluetoothState,
    async requestBluetooth() {
      if (Platform.OS === 'android') {
        await PermissionsAndroid.requestMultiple(listAndroidPermissions());
      }
      return getBluetoothState();
    },
    async startScan(listener) {
      await assertBluetoothOn();
      scanSubscription?.remove();
      scanSubscription = BleManager.onDiscoverPeripheral(({ id, name, advertising }) =>
        listener({ id, name: advertising.localName ?? name ?? null }),
      );
      await BleManager.scan({
        serviceUUIDs: [HEART_RATE_SERVICE_UUID],
        scanMode: BleScanMode.LowLatency,
      });
    },
    async stopScan() {
      if (scanSubscription !== null) {
        scanSubscription.remove();
        scanSubscription = null;
        await BleManager.stopScan();
      }
    },
    async connect(sensorId) {
      await assertBluetoothOn();
      await BleManager.connect(sensorId);
      await BleManager.retrieveServices(sensorId, [HEART_RATE_SERVICE_UUID]);
      await BleManager.startNotification(
        sensorId,
        HEART_RATE_SERVICE_UUID,
        MEASUREMENT_CHARACTERISTIC_UUID,
      );
    },
    disconnect: sensorId => BleManager.disconnect(sensorId),
    onDisconnect(listener) {
      const subscription = BleManager.onDisconnectPeripheral(({ peripheral }) =>
        listener(peripheral),
      );
      return () => subscription.remove();
    },
    subscribe(listener) {
      // The measurement is the only characteristic whose notifications the app starts.
      const subscription = BleManager.onDidUpdateValueForCharacteristic(({ value }) => {
        const heartRateBpm = parseHeartRateMeasurement(value);
        if (heartRateBpm !== null) {
          listener(heartRateBpm);
        }
      });
      return () => subscription.remove();
    },
  };
}
