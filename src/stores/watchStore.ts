import { noop } from 'es-toolkit/function';
import { createStore } from 'zustand/vanilla';

import type { Session } from '../domain/schemas/session';
import type { Activity } from '../domain/timer/activity';
import { decodeWatchMessage } from '../domain/watch/messageCodec';
import { MESSAGE_VERSION, type WatchMessage } from '../domain/watch/messages';
import { i18n } from '../locales/i18n';
import type { Unsubscribe } from '../services/Unsubscribe';
import type { WatchStatus } from '../services/WatchLink';
import type { createPacingStore } from './pacingStore';
import type { PreferencesStore } from './preferencesStore';
import type { RaceDraftStore } from './raceDraftStore';
import type { StoreContext } from './StoreContext';
import type { SubscriptionStore } from './subscriptionStore';
import { createMirror } from './watch/createMirror';
import type { WatchSources } from './watch/createStartOptions';
import { createWatchSender } from './watch/createWatchSender';
import { processInbox, type InboxProblem } from './watch/processInbox';
import type { WorkoutStore } from './workoutStore';

/** Outside `KEY_PREFIX`, because this timestamp must outlast "delete all data". */
const CLEARED_AT_KEY = 'splitline-watch/clearedAtMs';
/** Coalesces the writes of one action or sync, and keeps the rebuild out of the screen's update. */
const CONTEXT_DELAY_MS = 500;

interface WatchState {
  /** Null until the system has answered. */
  status: WatchStatus | null;
  inboxProblem: InboxProblem | null;
}

interface WatchDependencies {
  preferences: PreferencesStore;
  subscription: SubscriptionStore;
  pacing: ReturnType<typeof createPacingStore>;
  raceDraft: RaceDraftStore;
  workout: WorkoutStore;
}

/** Keeps the watch's context current, mirrors its activity, and stores its results. */
export function createWatchStore(
  { services, records }: StoreContext,
  { preferences, subscription, pacing, raceDraft, workout }: WatchDependencies,
) {
  const { watchLink, clock, keyValueStore } = services;
  const state = createStore<WatchState>(() => ({ status: null, inboxProblem: null }));
  const sender = createWatchSender(services);
  const mirror = createMirror(clock);
  let clearedAtMs = 0;
  let isRunning = false;
  let lastInboxRun = Promise.resolve();
  let cancelContextTimeout: Unsubscribe | undefined;

  /** Returns null without a watch to send to, and before onboarding. */
  function getSources(): WatchSources | null {
    const { profile, ...otherRecords } = records.state.getState();
    if (!isRunning || profile === null || state.getState().status !== 'ready') {
      return null;
    }
    const { access } = subscription.state.getState();
    const { isSpeechMuted } = preferences.state.getState();
    return { ...otherRecords, profile, access, isSpeechMuted, nowMs: clock.now() };
  }

  async function markPlanSent() {
    const isReceived = sender.state.getState().context?.status === 'received';
    if (isReceived && records.state.getState().pacingPlan?.sentToWatchAt === null) {
      // The watch has the plan either way, and the next receipt repeats a failed write.
      await pacing.markSentToWatch().catch(noop);
    }
  }

  /** Brings the watch up to date. A failure is reported in `deliveries`. */
  async function sendContext() {
    const sources = getSources();
    if (sources !== null) {
      await sender.sendContext(sources);
      await markPlanSent();
    }
  }

  function scheduleContext() {
    cancelContextTimeout?.();
    if (state.getState().status === 'ready') {
      cancelContextTimeout = clock.setTimeout(() => void sendContext(), CONTEXT_DELAY_MS);
    }
  }

  async function storeResult(activity: Activity) {
    if (activity.race !== null) {
      return raceDraft.addFinishedRace(activity);
    }
    await workout.saveFinishedWorkout(activity);
    services.toast.show(i18n.t('watch.workoutSaved'));
  }

  async function handleMessage(message: WatchMessage) {
    if (message.type === 'received') {
      sender.confirmReceipt(message.messageId);
      // The plan may have changed since that context, so it is compared before it is marked.
      await sendContext();
    } else if (message.type === 'result') {
      const { activity } = message;
      if (activity.timer.lastEventAtMs >= clearedAtMs) {
        await storeResult(activity);
      }
      mirror.finish(activity.id);
      // Without the acknowledgement the watch repeats the result, which is harmless.
      await watchLink
        .send({ version: MESSAGE_VERSION, type: 'resultStored', activityId: activity.id })
        .catch(noop);
    }
  }

  /** Runs after every earlier call, so that no item is handled twice at once. */
  function readInbox(): Promise<void> {
    lastInboxRun = lastInboxRun
      .then(async () => {
        if (isRunning) {
          state.setState({ inboxProblem: await processInbox(watchLink, handleMessage) });
        }
      })
      .catch(() => state.setState({ inboxProblem: 'storeFailed' }));
    return lastInboxRun;
  }

  function handleMirror(text: string) {
    const decoded = decodeWatchMessage(text);
    if (decoded.status === 'ok' && decoded.message.type === 'mirror') {
      mirror.receive(decoded.message.activity);
    } else if (decoded.status === 'unknownVersion') {
      state.setState(({ inboxProblem }) => ({ inboxProblem: inboxProblem ?? 'unknownVersion' }));
    }
  }

  function handleStatusChange(status: WatchStatus) {
    sender.resetContext();
    state.setState({ status });
    void sendContext();
  }

  /** The context goes first, so that a receipt from before the launch finds its delivery. */
  async function synchronizeWatch() {
    mirror.refresh();
    state.setState({ status: await watchLink.getStatus().catch((): WatchStatus => 'notPaired') });
    await Promise.all([sendContext(), readInbox()]);
  }

  return {
    state,
    deliveries: sender.state,
    mirror: mirror.state,
    sendContext,
    readInbox,

    async startSession(session: Session) {
      const sources = getSources();
      if (sources !== null) {
        await sender.sendStart(session, sources);
      }
    },

    async load() {
      const [[, text] = []] = await keyValueStore.read([CLEARED_AT_KEY]);
      clearedAtMs = Number(text) || 0;
    },

    start(): Unsubscribe {
      isRunning = true;
      const subscriptions = [
        watchLink.onStatusChange(handleStatusChange),
        watchLink.onInboxChange(() => void readInbox()),
        watchLink.onMirror(handleMirror),
        services.appLifecycle.onForeground(() => void synchronizeWatch()),
        records.state.subscribe(scheduleContext),
        subscription.state.subscribe(scheduleContext),
        preferences.state.subscribe(scheduleContext),
      ];
      void synchronizeWatch();
      return () => {
        isRunning = false;
        subscriptions.forEach(unsubscribe => unsubscribe());
        cancelContextTimeout?.();
        mirror.close();
      };
    },

    async clear() {
      const items = await watchLink.listInbox();
      await Promise.allSettled(items.map(({ id }) => watchLink.removeFromInbox(id)));
      if ((await watchLink.getStatus()) === 'ready') {
        const sentAtMs = sender.createSentAtMs();
        await Promise.all([
          keyValueStore.write([[CLEARED_AT_KEY, String(sentAtMs)]]),
          watchLink.send({ version: MESSAGE_VERSION, type: 'clear', sentAtMs }),
        ]);
      }
    },
  };
}
