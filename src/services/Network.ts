import type { Unsubscribe } from './Unsubscribe';

export interface Network {
  isOnline(): boolean;
  /** Calls `listener` on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
