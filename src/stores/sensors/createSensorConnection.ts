import type { Clock } from '../../services/Clock';
import type { HeartRateMonitor } from '../../services/HeartRateMonitor';
import type { Unsubscribe } from '../../services/Unsubscribe';

const SILENCE_TIMEOUT_MS = 10_000;
/** iOS reports a disconnection late, and that report would fail an immediate `connect`. */
const RECONNECT_DELAY_MS = 2000;

interface Deadline {
  atMs: number;
  action: () => void;
  cancelTimer: Unsubscribe;
}

/**
 * Keeps one sensor connected. Any failure ends in silence, so one timeout covers them all.
 * `onReading` receives each measurement, and null when they stop.
 */
export function createSensorConnection(
  monitor: HeartRateMonitor,
  clock: Clock,
  onReading: (heartRateBpm: number | null) => void,
) {
  let sensorId: string | null = null;
  let isReceiving = false;
  let deadline: Deadline | null = null;

  function setDeadline(action: () => void, delayMs: number) {
    deadline?.cancelTimer();
    const cancelTimer = clock.setTimeout(action, delayMs);
    deadline = { atMs: clock.now() + delayMs, action, cancelTimer };
  }

  function setReading(heartRateBpm: number | null) {
    isReceiving = heartRateBpm !== null;
    onReading(heartRateBpm);
  }

  function connectSensor(id: string) {
    setDeadline(() => resetConnection(id), SILENCE_TIMEOUT_MS);
    void Promise.allSettled([monitor.connect(id)]);
  }

  function disconnectSensor(id: string) {
    setReading(null);
    // Rejects when the sensor was never reached, which leaves nothing to release.
    void Promise.allSettled([monitor.disconnect(id)]);
  }

  function resetConnection(id: string) {
    setDeadline(() => connectSensor(id), RECONNECT_DELAY_MS);
    disconnectSensor(id);
  }

  function handleMeasurement(heartRateBpm: number) {
    const id = sensorId;
    if (id !== null) {
      setDeadline(() => resetConnection(id), SILENCE_TIMEOUT_MS);
      setReading(heartRateBpm);
    }
  }

  /** Reconnects at once, since iOS suspends the app again. A failed attempt waits for the timeout. */
  function handleDisconnect(id: string) {
    if (id === sensorId && isReceiving) {
      setReading(null);
      connectSensor(id);
    }
  }

  /** Null disconnects. */
  function setSensorId(nextId: string | null) {
    if (nextId === sensorId) {
      return;
    }
    const previousId = sensorId;
    sensorId = nextId;
    deadline?.cancelTimer();
    deadline = null;
    if (previousId !== null) {
      disconnectSensor(previousId);
    }
    if (nextId !== null) {
      connectSensor(nextId);
    }
  }

  return {
    setSensorId,
    /** JavaScript timers stop in the background, so location updates drive the timeout there. */
    checkDeadline() {
      if (deadline !== null && clock.now() >= deadline.atMs) {
        deadline.action();
      }
    },
    start(): Unsubscribe {
      const subscriptions = [
        monitor.subscribe(handleMeasurement),
        monitor.onDisconnect(handleDisconnect),
      ];
      return () => {
        subscriptions.forEach(unsubscribe => unsubscribe());
        setSensorId(null);
      };
    },
  };
}
