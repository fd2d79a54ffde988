import type { Unsubscribe } from './Unsubscribe';

export interface Display {
  /** Keeps the screen on and in portrait until the returned function is called. */
  holdAwakeAndUpright(): Unsubscribe;
}
