import { createStore } from 'zustand/vanilla';

import { activitySchema, type Activity, type ActivitySetup } from '../domain/timer/activity';
import { getTickDelayMs } from '../domain/timer/getTickDelayMs';
import { isFinal } from '../domain/timer/readings';
import { reduceTimer, startTimer } from '../domain/timer/reduceTimer';
import type { Cue, TimerAction, TimerState } from '../domain/timer/timerState';
import type { Unsubscribe } from '../services/Unsubscribe';
import { createDeviceValue } from '../storage/deviceValue';
import { createMotionSource, type LocationStatus } from './liveTimer/createMotionSource';
import { createRaceSetup, type RaceOptions } from './liveTimer/createRaceSetup';
import type { PreferencesStore } from './preferencesStore';
import type { StoreContext } from './StoreContext';

/** Bounds the sensor data that a kill can lose, and the wait before a failed write is retried. */
const CHECKPOINT_INTERVAL_MS = 15_000;

interface LiveTimerState {
  /** The race or workout whose countdown has not ended yet. */
  pendingSetup: ActivitySetup | null;
  activity: Activity | null;
  hasWriteError: boolean;
  locationStatus: LocationStatus;
}

/** True when `next` cannot be recomputed from `previous` and the wall clock. */
function hasTimingChanged(previous: TimerState, next: TimerState): boolean {
  return (
    next.splits !== previous.splits ||
    next.status !== previous.status ||
    next.clockOffsetMs !== previous.clockOffsetMs ||
    isFinal(next) !== isFinal(previous)
  );
}

/** Runs one race or workout at a time: persists it, feeds it sensor data, and plays its cues. */
export function createLiveTimerStore(
  { services, database, records }: StoreContext,
  { preferences }: { preferences: PreferencesStore },
) {
  const { clock, haptics, speaker, locationTracker } = services;
  const storedActivity = createDeviceValue(database, 'liveActivity', activitySchema);
  const motionSource = createMotionSource(locationTracker);
  const state = createStore<LiveTimerState>(() => ({
    pendingSetup: null,
    activity: null,
    hasWriteError: false,
    locationStatus: 'undetermined',
  }));
  let cancelTick: Unsubscribe | null = null;
  let lastWriteAtMs = 0;

  async function persistActivity() {
    const { activity } = state.getState();
    lastWriteAtMs = clock.now();
    try {
      await (activity ? storedActivity.write(activity) : storedActivity.remove());
      state.setState({ hasWriteError: false });
    } catch {
      state.setState({ hasWriteError: true });
    }
  }

  /** Tracking starts with the countdown, so that the receiver has a fix at the start. */
  async function syncTracking() {
    const { pendingSetup, activity } = state.getState();
    const isNeeded = pendingSetup !== null || (activity !== null && !isFinal(activity.timer));
    state.setState({ locationStatus: await motionSource.setTracking(isNeeded) });
  }

  function playCues(cues: readonly Cue[]) {
    for (const cue of cues) {
      haptics.play(cue.type);
      if (!preferences.state.getState().isSpeechMuted) {
        speaker.speak(cue.text);
      }
    }
  }

  function scheduleTick() {
    cancelTick?.();
    const { activity } = state.getState();
    const delayMs = activity && getTickDelayMs(activity.timer);
    cancelTick = delayMs ? clock.setTimeout(() => dispatch({ type: 'tick' }), delayMs) : null;
  }

  function dispatch(action: TimerAction, atMs = clock.now()) {
    const { activity } = state.getState();
    if (activity === null || isFinal(activity.timer)) {
      return;
    }
    const event = { ...action, atMs: Math.round(atMs) };
    const { state: timer, cues } = reduceTimer(activity.program, activity.timer, event);
    state.setState({ activity: { ...activity, timer } });
    playCues(cues);
    scheduleTick();

    if (timer.splits !== activity.timer.splits) {
      motionSource.resetPace();
    }
    if (hasTimingChanged(activity.timer, timer) || atMs - lastWriteAtMs >= CHECKPOINT_INTERVAL_MS) {
      void persistActivity();
    }
    if (isFinal(timer)) {
      void syncTracking();
    }
  }

  function refreshTimer() {
    dispatch({ type: 'tick' });
    void syncTracking();
    if (state.getState().hasWriteError) {
      void persistActivity();
    }
  }

  /** Returns false, and changes nothing, while another activity exists. */
  function prepareActivity(setup: ActivitySetup): boolean {
    if (state.getState().activity !== null) {
      return false;
    }
    state.setState({ pendingSetup: setup });
    void syncTracking();
    return true;
  }

  /** `atMs` is the end of the countdown, which is in the past when the app was suspended. */
  function startClock(atMs = clock.now()) {
    const { pendingSetup } = state.getState();
    if (pendingSetup === null) {
      return;
    }
    const { state: timer, cues } = startTimer(pendingSetup.program, Math.round(atMs));
    const activity = { ...pendingSetup, id: services.createId(), timer };
    state.setState({ pendingSetup: null, activity });
    motionSource.resetPace();
    playCues(cues);
    void persistActivity();
    dispatch({ type: 'tick' });
  }

  function start(): Unsubscribe {
    const subscriptions = [
      services.appLifecycle.onForeground(refreshTimer),
      services.heartRateMonitor.subscribe(bpm => dispatch({ type: 'heartRate', bpm })),
      // JavaScript timers stop in the background, so even a dropped fix serves as a tick.
      locationTracker.subscribe(fixes =>
        dispatch(motionSource.toAction(fixes) ?? { type: 'tick' }),
      ),
      preferences.state.subscribe(({ isSpeechMuted }) => isSpeechMuted && speaker.stop()),
    ];
    refreshTimer();
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      cancelTick?.();
    };
  }

  return {
    state,
    prepareActivity,
    startRace: (options: RaceOptions) =>
      prepareActivity(createRaceSetup(options, records.state.getState().profile, clock.now())),
    startClock,
    /** `atMs` is the time of the first touch. */
    advance: (atMs?: number) => dispatch({ type: 'advance' }, atMs),
    undo: () => dispatch({ type: 'undo' }),
    reportMissedPress: () => dispatch({ type: 'missedPress' }),
    pause: () => dispatch({ type: 'pause' }),
    resume: () => dispatch({ type: 'resume' }),
    end: () => dispatch({ type: 'end' }),
    /** Removes the activity or its countdown: to discard it, or once it is stored elsewhere. */
    async dismiss() {
      state.setState({ pendingSetup: null, activity: null });
      scheduleTick();
      await Promise.all([persistActivity(), syncTracking()]);
    },
    async requestLocationPermission() {
      // syncTracking reads the answer, and reports a failure as `unavailable`.
      await Promise.allSettled([locationTracker.requestPermission()]);
      await syncTracking();
    },
    async load() {
      state.setState({ activity: await storedActivity.read() });
    },
    start,
    async clear() {
      await motionSource.setTracking(false);
    },
  };
}

export type LiveTimerStore = ReturnType<typeof createLiveTimerStore>;
