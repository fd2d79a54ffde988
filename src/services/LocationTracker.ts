import type { LocationFix } from '../domain/gps/locationFix';
import type { PermissionState } from './PermissionState';
import type { Unsubscribe } from './Unsubscribe';

export interface LocationTracker {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Starts updates, which continue while the screen is locked. Rejects when location is off. */
  start(): Promise<void>;
  /** Does nothing when updates are not running. */
  stop(): Promise<void>;
  /** Calls `listener` with each batch of fixes, oldest first. */
  subscribe(listener: (fixes: readonly LocationFix[]) => void): Unsubscribe;
}
