import { deriveId } from '../../src/domain/ids/deriveId';
import type { Activity } from '../../src/domain/timer/activity';
import { getCurrentStep, getElapsedMs, isFinal } from '../../src/domain/timer/readings';
import { reduceTimer, startTimer } from '../../src/domain/timer/reduceTimer';
import type { TimerAction } from '../../src/domain/timer/timerState';
import {
  MESSAGE_VERSION as version,
  type ContextMessage,
  type PhoneMessage,
  type StartOption,
  type WatchMessage,
} from '../../src/domain/watch/messages';
import type { Clock } from '../../src/services/Clock';
import type { KeyValueStore } from '../../src/services/KeyValueStore';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import { createPersistedState } from './createPersistedState';

const COUNTDOWN_SEC = 3;
const MIRROR_INTERVAL_TICKS = 2;
const MAX_START_DELAY_MS = 60_000;
const DEFAULT_PACE_SEC_PER_KM = 330;
const HEART_RATES_BPM = { run: 164, station: 171, transition: 166, rest: 132, unassigned: 118 };

interface WatchState {
  context: ContextMessage | null;
  /** The session that the phone last asked to start. */
  sentOption: StartOption | null;
  /** The option that is counting down or running. */
  option: StartOption | null;
  countdownSec: number;
  activity: Activity | null;
  /** The results that the phone has not acknowledged. */
  outbox: Activity[];
}

const IDLE = { option: null, countdownSec: 0, activity: null };
const INITIAL_STATE: WatchState = { ...IDLE, context: null, sentOption: null, outbox: [] };

/** Returns one second of invented heart rate and running, near the step's target pace. */
function listSensorActions({ program, timer }: Activity): TimerAction[] {
  const step = getCurrentStep(program, timer);
  const variation = Math.sin(getElapsedMs(timer) / 20_000);
  const paceSecPerKm = (step.targetPaceSecPerKm ?? DEFAULT_PACE_SEC_PER_KM) + 4 * variation;
  return [
    { type: 'heartRate', bpm: HEART_RATES_BPM[step.kind] + 3 * variation },
    { type: 'motion', distanceM: 1000 / paceSecPerKm, paceSecPerKm },
  ];
}

interface SimulatorOptions {
  clock: Clock;
  keyValueStore: KeyValueStore;
  sendToPhone: (message: WatchMessage) => void;
}

/** Stands in for the watch app's stores in targets/watch/Core, on the TypeScript step timer. */
export function createWatchSimulator({ clock, keyValueStore, sendToPhone }: SimulatorOptions) {
  const { state, loaded, save } = createPersistedState(keyValueStore, 'dev/watch', INITIAL_STATE);
  let cancelTicks: Unsubscribe | undefined;
  let tickCount = 0;

  function sendMirror() {
    sendToPhone({ version, type: 'mirror', activity: state.getState().activity });
  }

  function dispatch(...actions: TimerAction[]) {
    const previous = state.getState().activity;
    if (previous === null || isFinal(previous.timer)) {
      return;
    }
    const atMs = Math.round(clock.now());
    const timer = actions.reduce(
      (current, action) => reduceTimer(previous.program, current, { ...action, atMs }).state,
      previous.timer,
    );
    const activity = { ...previous, timer };
    state.setState({ activity });

    if (isFinal(timer)) {
      cancelTicks?.();
      save({ outbox: [...state.getState().outbox, activity], sentOption: null });
      sendMirror();
      sendToPhone({ version, type: 'result', activity });
    } else if (timer.splits !== previous.timer.splits || timer.status !== previous.timer.status) {
      save({ activity });
      sendMirror();
    }
  }

  function startClock({ setup }: StartOption) {
    const timer = startTimer(setup.program, Math.round(clock.now())).state;
    save({ countdownSec: 0, activity: { ...setup, id: deriveId(String(Math.random())), timer } });
    sendMirror();
  }

  function handleTick() {
    const { option, countdownSec, activity } = state.getState();
    tickCount += 1;
    if (activity !== null) {
      dispatch(...listSensorActions(activity));
      if (tickCount % MIRROR_INTERVAL_TICKS === 0) {
        sendMirror();
      }
    } else if (countdownSec > 1) {
      state.setState({ countdownSec: countdownSec - 1 });
    } else if (option !== null) {
      startClock(option);
    }
  }

  function isBusy(): boolean {
    const { option, activity } = state.getState();
    return option !== null && (activity === null || !isFinal(activity.timer));
  }

  function syncTicks() {
    cancelTicks?.();
    cancelTicks = isBusy() ? clock.setInterval(handleTick, 1000) : undefined;
  }

  /** Ignored while an activity is counting down or running. */
  function startCountdown(option: StartOption) {
    if (!isBusy()) {
      save({ option, countdownSec: COUNTDOWN_SEC, activity: null });
      syncTicks();
    }
  }

  function closeActivity() {
    save(IDLE);
    syncTicks();
    sendMirror();
  }

  function receiveMessage(message: PhoneMessage) {
    const { outbox } = state.getState();
    switch (message.type) {
      case 'context':
        save({ context: message });
        return sendToPhone({ version, type: 'received', messageId: message.id });
      case 'start':
        save({ sentOption: message.option });
        if (clock.now() - message.sentAtMs <= MAX_START_DELAY_MS) {
          startCountdown(message.option);
        }
        return sendToPhone({ version, type: 'received', messageId: message.id });
      case 'resultStored':
        return save({ outbox: outbox.filter(({ id }) => id !== message.activityId) });
      case 'clear':
        return save({
          ...(isBusy() ? {} : IDLE),
          context: null,
          sentOption: null,
          outbox: outbox.filter(({ timer }) => timer.startedAtMs >= message.sentAtMs),
        });
    }
  }

  function resendResults() {
    for (const activity of state.getState().outbox) {
      sendToPhone({ version, type: 'result', activity });
    }
  }

  void loaded.then(() => {
    syncTicks();
    resendResults();
  });

  return {
    state,
    receiveMessage,
    startCountdown,
    dispatch,
    /** Discards a running activity, or leaves the summary of a finished one. */
    closeActivity,
    resendResults,
    reset() {
      save(INITIAL_STATE);
      syncTicks();
    },
  };
}

export type WatchSimulator = ReturnType<typeof createWatchSimulator>;
