import type { Unsubscribe } from './Unsubscribe';

export interface HeartRateSensor {
  id: string;
  /** Null when the sensor advertises none. */
  name: string | null;
}

/** `on` and `off` both mean that the permission is granted. */
export type BluetoothState = 'on' | 'off' | 'denied' | 'unsupported';

/** Bluetooth heart-rate sensors. Any method but the two subscriptions can show iOS's prompt. */
export interface HeartRateMonitor {
  /** Shows the permission prompt, unless the system already has an answer. */
  requestBluetooth(): Promise<BluetoothState>;
  getBluetoothState(): Promise<BluetoothState>;
  /** Calls `listener` with each sensor in range, possibly more than once, until `stopScan`. */
  startScan(listener: (sensor: HeartRateSensor) => void): Promise<void>;
  stopScan(): Promise<void>;
  /** Starts measurements. On iOS it stays pending while the sensor is out of range. */
  connect(sensorId: string): Promise<void>;
  /** Also cancels a pending `connect`. */
  disconnect(sensorId: string): Promise<void>;
  onDisconnect(listener: (sensorId: string) => void): Unsubscribe;
  /** Calls `listener` with each measurement of the connected sensor; 0 without skin contact. */
  subscribe(listener: (heartRateBpm: number) => void): Unsubscribe;
}
