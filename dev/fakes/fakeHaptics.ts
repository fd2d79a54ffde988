import type { HapticPattern, Haptics } from '../../src/services/Haptics';
import type { Unsubscribe } from '../../src/services/Unsubscribe';

interface FakeHaptics extends Haptics {
  /** Every pattern played so far, oldest first. */
  patterns: HapticPattern[];
  subscribe(listener: (pattern: HapticPattern) => void): Unsubscribe;
}

export function createFakeHaptics(): FakeHaptics {
  const patterns: HapticPattern[] = [];
  const listeners = new Set<(pattern: HapticPattern) => void>();
  return {
    patterns,
    play(pattern) {
      patterns.push(pattern);
      listeners.forEach(listener => listener(pattern));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
