import type { Unsubscribe } from './Unsubscribe';

export interface Display {
  /** Locks the screen in portrait, and keeps it on until the returned function is called. */
  holdAwakeAndUpright(): Unsubscribe;
}
