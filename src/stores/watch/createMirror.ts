import { createStore } from 'zustand/vanilla';

import type { Activity } from '../../domain/timer/activity';
import { getTickDelayMs } from '../../domain/timer/getTickDelayMs';
import { isFinal } from '../../domain/timer/readings';
import { reduceTimer } from '../../domain/timer/reduceTimer';
import type { Clock } from '../../services/Clock';
import type { Unsubscribe } from '../../services/Unsubscribe';

/** Four missed `mirror` messages. */
const CONNECTION_TIMEOUT_MS = 8000;
/** An activity that is discarded out of range sends no last message. */
const EXPIRY_TIMEOUT_MS = 30 * 60_000;

interface MirrorState {
  activity: Activity | null;
  /** While true, `activity` stays as it was at the timeout. */
  isConnectionLost: boolean;
}

const NO_ACTIVITY: MirrorState = { activity: null, isConnectionLost: false };

/** Advances by a duration, because the watch's clock may differ from the phone's. */
function advanceActivity(activity: Activity, durationMs: number): Activity {
  const { program, timer } = activity;
  const atMs = timer.lastEventAtMs - timer.clockOffsetMs + Math.round(durationMs);
  return { ...activity, timer: reduceTimer(program, timer, { type: 'tick', atMs }).state };
}

/** Holds the activity that runs on the watch, and ticks its clocks between messages. */
export function createMirror(clock: Clock) {
  const state = createStore<MirrorState>(() => NO_ACTIVITY);
  let lastMessage: { activity: Activity; receivedAtMs: number } | null = null;
  let finishedActivityId: string | null = null;
  let cancelTimeout: Unsubscribe | undefined;

  function close() {
    cancelTimeout?.();
    lastMessage = null;
    state.setState(NO_ACTIVITY);
  }

  function refresh() {
    const messageAgeMs =
      lastMessage === null ? 0 : Math.max(0, clock.now() - lastMessage.receivedAtMs);
    if (lastMessage === null || messageAgeMs >= EXPIRY_TIMEOUT_MS) {
      return close();
    }
    const isConnectionLost = messageAgeMs >= CONNECTION_TIMEOUT_MS;
    const activity = advanceActivity(
      lastMessage.activity,
      Math.min(messageAgeMs, CONNECTION_TIMEOUT_MS),
    );
    state.setState({ activity, isConnectionLost });

    const delayMs = isConnectionLost
      ? EXPIRY_TIMEOUT_MS - messageAgeMs
      : (getTickDelayMs(activity.timer) ?? CONNECTION_TIMEOUT_MS - messageAgeMs);
    cancelTimeout?.();
    cancelTimeout = clock.setTimeout(refresh, delayMs);
  }

  function isOutdated({ id, timer }: Activity): boolean {
    if (lastMessage?.activity.id === id) {
      return timer.lastEventAtMs < lastMessage.activity.timer.lastEventAtMs;
    }
    return id === finishedActivityId || isFinal(timer);
  }

  return {
    state,
    refresh,
    close,
    /** Takes the `activity` of a `mirror` message. */
    receive(activity: Activity | null) {
      if (activity === null) {
        close();
      } else if (!isOutdated(activity)) {
        lastMessage = { activity, receivedAtMs: clock.now() };
        refresh();
      }
    },
    /** Call once the result of `activityId` is stored. */
    finish(activityId: string) {
      finishedActivityId = activityId;
      if (lastMessage?.activity.id === activityId) {
        close();
      }
    },
  };
}
