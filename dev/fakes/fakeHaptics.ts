import type { HapticPattern, Haptics } from '../../src/services/Haptics';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import { createEmitter } from './emitter';

interface FakeHaptics extends Haptics {
  /** Every pattern played so far, oldest first. */
  patterns: HapticPattern[];
  subscribe(listener: (pattern: HapticPattern) => void): Unsubscribe;
}

export function createFakeHaptics(): FakeHaptics {
  const patterns: HapticPattern[] = [];
  const { subscribe, emit } = createEmitter<[HapticPattern]>();
  return {
    patterns,
    play(pattern) {
      patterns.push(pattern);
      emit(pattern);
    },
    subscribe,
  };
}
