import type { Clock } from '../Clock';

export function createClock(): Clock {
  return {
    now: () => Date.now(),
    setTimeout(callback, delayMs) {
      const handle = setTimeout(callback, delayMs);
      return () => clearTimeout(handle);
    },
    setInterval(callback, intervalMs) {
      const handle = setInterval(callback, intervalMs);
      return () => clearInterval(handle);
    },
  };
}
