import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { isFinal } from '../domain/timer/readings';
import type { BluetoothState, HeartRateSensor } from '../services/HeartRateMonitor';
import type { PermissionState } from '../services/PermissionState';
import type { Unsubscribe } from '../services/Unsubscribe';
import { createDeviceValue } from '../storage/deviceValue';
import type { LiveTimerStore } from './liveTimerStore';
import type { createRemindersStore } from './remindersStore';
import { createSensorConnection } from './sensors/createSensorConnection';
import { createSensorScan } from './sensors/createSensorScan';
import type { StoreContext } from './StoreContext';

/** The value exists once the app has asked for Bluetooth. Before that, a state check would prompt. */
const pairingSchema = z.object({
  sensor: z.object({ id: z.string(), name: z.string().nullable() }).nullable(),
});

type RemindersStore = ReturnType<typeof createRemindersStore>;

export type PermissionName = 'location' | 'health' | 'notifications';

interface SensorsState extends Record<PermissionName, PermissionState> {
  bluetooth: BluetoothState | 'undetermined';
  pairedSensor: HeartRateSensor | null;
  /** Null without a connection, and 0 without skin contact. */
  heartRateBpm: number | null;
}

/** The permissions' states, and the paired strap, which is connected only while it is in use. */
export function createSensorsStore(
  { services, database }: StoreContext,
  { liveTimer, reminders }: { liveTimer: LiveTimerStore; reminders: RemindersStore },
) {
  const { heartRateMonitor, clock } = services;
  const permissionSources = {
    location: services.locationTracker,
    health: services.health,
    notifications: services.notifier,
  };
  const storedPairing = createDeviceValue(database, 'sensorPairing', pairingSchema);
  const state = createStore<SensorsState>(() => ({
    location: 'undetermined',
    health: 'undetermined',
    notifications: 'undetermined',
    bluetooth: 'undetermined',
    pairedSensor: null,
    heartRateBpm: null,
  }));
  const scan = createSensorScan(heartRateMonitor, clock);
  const connection = createSensorConnection(heartRateMonitor, clock, heartRateBpm =>
    state.setState({ heartRateBpm }),
  );
  let hasRequestedBluetooth = false;
  let isPreviewing = false;

  function syncConnection() {
    const { pendingSetup, activity } = liveTimer.state.getState();
    const isTiming = pendingSetup !== null || (activity !== null && !isFinal(activity.timer));
    const { pairedSensor } = state.getState();
    connection.setSensorId(pairedSensor && (isTiming || isPreviewing) ? pairedSensor.id : null);
    connection.checkDeadline();
  }

  async function refreshPermission(name: PermissionName) {
    state.setState({ [name]: await permissionSources[name].getPermission() });
  }

  async function refreshBluetooth() {
    if (hasRequestedBluetooth) {
      state.setState({ bluetooth: await heartRateMonitor.getBluetoothState() });
    }
  }

  /** A check that fails keeps its previous state. */
  async function refreshPermissions() {
    await Promise.allSettled([
      refreshPermission('location'),
      refreshPermission('health'),
      refreshPermission('notifications'),
      refreshBluetooth(),
    ]);
  }

  async function requestPermission(name: PermissionName) {
    state.setState({ [name]: await permissionSources[name].requestPermission() });
    if (name === 'notifications') {
      await reminders.reschedule();
    }
  }

  /** Null forgets the paired strap. Rejects, and changes nothing, on a failed write. */
  async function setPairedSensor(sensor: HeartRateSensor | null) {
    await storedPairing.write({ sensor });
    state.setState({ pairedSensor: sensor });
    scan.resetScan();
    syncConnection();
  }

  async function requestBluetooth() {
    state.setState({ bluetooth: await heartRateMonitor.requestBluetooth() });
    if (!hasRequestedBluetooth) {
      await storedPairing.write({ sensor: null });
      hasRequestedBluetooth = true;
    }
  }

  return {
    state,
    scanState: scan.state,
    refreshPermissions,
    requestPermission,
    requestBluetooth,
    setPairedSensor,
    async searchSensors() {
      await requestBluetooth();
      if (isPreviewing && state.getState().bluetooth === 'on') {
        await scan.startScan();
      }
    },
    /** Connects the paired strap outside an activity. Ending the preview also ends a search. */
    startPreview(): Unsubscribe {
      isPreviewing = true;
      syncConnection();
      void refreshPermissions();
      return () => {
        isPreviewing = false;
        scan.resetScan();
        syncConnection();
      };
    },
    async load() {
      const pairing = await storedPairing.read();
      hasRequestedBluetooth = pairing !== null;
      state.setState({ pairedSensor: pairing?.sensor ?? null });
    },
    start() {
      const subscriptions = [
        connection.start(),
        liveTimer.state.subscribe(syncConnection),
        services.appLifecycle.onForeground(() => void refreshPermissions()),
        reminders.state.subscribe(({ permission }) =>
          state.setState({ notifications: permission }),
        ),
      ];
      syncConnection();
      void refreshPermissions();
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
