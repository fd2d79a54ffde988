import type { KeyValueStore } from '../src/services/KeyValueStore';
import { createFakeClock } from './fakes/fakeClock';

const OFFSET_KEY = 'dev/clockOffsetMs';
const TICK_INTERVAL_MS = 50;

/** Returns a fake clock that follows real time at a chosen speed, and keeps its lead over a reload. */
export async function startRunningClock(keyValueStore: KeyValueStore) {
  const [[, storedOffsetMs] = []] = await keyValueStore.read([OFFSET_KEY]);
  let lastRealTimeMs = Date.now();
  let speed = 1;
  const clock = createFakeClock(lastRealTimeMs + Number(storedOffsetMs ?? 0));

  function saveOffset() {
    void keyValueStore.write([[OFFSET_KEY, String(clock.now() - lastRealTimeMs)]]);
  }

  setInterval(() => {
    const elapsedMs = Date.now() - lastRealTimeMs;
    lastRealTimeMs += elapsedMs;
    clock.advance(elapsedMs * speed);
    if (speed !== 1) {
      saveOffset();
    }
  }, TICK_INTERVAL_MS);

  return {
    ...clock,
    advance(durationMs: number) {
      clock.advance(durationMs);
      saveOffset();
    },
    /** 1 is real time, and 0 stops the clock. */
    setSpeed: (factor: number) => void (speed = factor),
    reset() {
      clock.jump(lastRealTimeMs - clock.now());
      saveOffset();
    },
  };
}
