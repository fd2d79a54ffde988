import type { Unsubscribe } from './Unsubscribe';

export interface Clock {
  /** Wall-clock milliseconds since the Unix epoch. It keeps running while the device sleeps. */
  now(): number;
  setTimeout(callback: () => void, delayMs: number): Unsubscribe;
  setInterval(callback: () => void, intervalMs: number): Unsubscribe;
}
