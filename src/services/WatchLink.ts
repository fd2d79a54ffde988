import type { PhoneMessage } from '../domain/watch/messages';
import type { Unsubscribe } from './Unsubscribe';

/** `ready` means paired with the watch app installed. The watch may still be out of range. */
export type WatchStatus = 'unsupported' | 'notPaired' | 'notInstalled' | 'ready';

export interface InboxItem {
  id: string;
  /** Input for `decodeWatchMessage`. */
  text: string;
}

/** The connection to the watch app. Messages can arrive late, twice or out of order. */
export interface WatchLink {
  getStatus(): Promise<WatchStatus>;
  onStatusChange(listener: (status: WatchStatus) => void): Unsubscribe;
  /**
   * Resolves once the system has queued `message`, which it delivers when the watch is in range.
   * Rejects unless the status is `ready`, and when `encodePhoneMessage` throws.
   */
  send(message: PhoneMessage): Promise<void>;
  /** Returns the `result` and `received` messages, oldest first. They stay on disk until removed. */
  listInbox(): Promise<InboxItem[]>;
  removeFromInbox(id: string): Promise<void>;
  onInboxChange(listener: () => void): Unsubscribe;
  /** Calls `listener` with the text of each `mirror` message. These are never stored. */
  onMirror(listener: (text: string) => void): Unsubscribe;
}
