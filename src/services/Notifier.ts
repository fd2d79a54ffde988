import type { PermissionState } from './PermissionState';
import type { Unsubscribe } from './Unsubscribe';

export interface LocalNotification {
  /** Starts with its feature's prefix, such as `reminder/`. A feature cancels only its own ids. */
  id: string;
  /** The Android channel, which users can mute on its own. */
  channel: 'reminders' | 'workout';
  title: string;
  body: string;
  /** Milliseconds since the Unix epoch. */
  triggerAt: number;
}

/** Local notifications. iOS keeps at most 64 pending. */
export interface Notifier {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Replaces a pending notification that has the same id. */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Calls `listener` with the id of each tapped notification, including one that launched the app. */
  onTap(listener: (id: string) => void): Unsubscribe;
}
