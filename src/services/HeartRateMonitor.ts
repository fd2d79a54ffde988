import type { Unsubscribe } from './Unsubscribe';

export interface HeartRateMonitor {
  /** Calls `listener` with each measurement of the connected sensor. */
  subscribe(listener: (heartRateBpm: number) => void): Unsubscribe;
}
