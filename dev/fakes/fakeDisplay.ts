import type { Display } from '../../src/services/Display';

export function createFakeDisplay(): Display & { isHeld(): boolean } {
  let holdCount = 0;
  return {
    isHeld: () => holdCount > 0,
    holdAwakeAndUpright() {
      holdCount += 1;
      return () => {
        holdCount -= 1;
      };
    },
  };
}
