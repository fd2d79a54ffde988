import { isEqual } from 'es-toolkit/predicate';
import { Mutex } from 'es-toolkit/promise';
import { createStore } from 'zustand/vanilla';

import { formatReminderId, parseReminderId } from '../domain/reminders/reminderIds';
import { getReminder, listDueReminders, type DueReminder } from '../domain/reminders/reminders';
import type { Reminder } from '../domain/schemas/reminder';
import type { UnitSystem } from '../domain/units/units';
import { i18n } from '../locales/i18n';
import { getSessionSummary, getSessionTitle } from '../locales/sessionText';
import type { LocalNotification } from '../services/Notifier';
import type { PermissionState } from '../services/PermissionState';
import type { StoreContext } from './StoreContext';

interface RemindersState {
  permission: PermissionState;
  hasScheduleError: boolean;
}

function createNotification(reminder: DueReminder, units: UnitSystem): LocalNotification {
  const delivery = { channel: 'reminders', triggerAt: reminder.triggerAt } as const;
  if (reminder.kind === 'result') {
    return {
      ...delivery,
      id: formatReminderId(reminder),
      title: i18n.t('reminders.result.notificationTitle'),
      body: i18n.t('reminders.result.notificationBody'),
    };
  }
  const { session } = reminder;
  return {
    ...delivery,
    id: formatReminderId({ kind: 'training', sessionId: session.id }),
    title: i18n.t('reminders.training.notificationTitle', { session: getSessionTitle(session) }),
    body: getSessionSummary(session, units),
  };
}

/** Keeps the scheduled reminders in line with the records. It touches no other notification. */
export function createRemindersStore({ services, repository, records }: StoreContext) {
  const { notifier, clock, appLifecycle } = services;
  const state = createStore<RemindersState>(() => ({
    permission: 'undetermined',
    hasScheduleError: false,
  }));
  const mutex = new Mutex();
  /** What this launch last scheduled; null when the system's list is unknown. */
  let scheduled: LocalNotification[] | null = null;

  function listNotifications(): LocalNotification[] {
    const { profile, ...collections } = records.state.getState();
    if (profile === null || state.getState().permission !== 'granted') {
      return [];
    }
    return listDueReminders({ ...collections, raceDate: profile.raceDate, now: clock.now() }).map(
      reminder => createNotification(reminder, profile.units),
    );
  }

  async function replaceNotifications(notifications: LocalNotification[]) {
    const expectedIds = new Set(notifications.map(({ id }) => id));
    const obsoleteIds = (await notifier.listScheduledIds()).filter(
      id => parseReminderId(id) !== null && !expectedIds.has(id),
    );
    await Promise.all(obsoleteIds.map(id => notifier.cancel(id)));
    await Promise.all(notifications.map(notification => notifier.schedule(notification)));
  }

  async function updateSchedule(getNotifications: () => LocalNotification[]) {
    await mutex.acquire();
    try {
      state.setState({ permission: await notifier.getPermission() });
      const notifications = getNotifications();
      if (!isEqual(notifications, scheduled)) {
        await replaceNotifications(notifications);
        scheduled = notifications;
      }
      state.setState({ hasScheduleError: false });
    } catch {
      scheduled = null;
      state.setState({ hasScheduleError: true });
    } finally {
      mutex.release();
    }
  }

  const reschedule = () => updateSchedule(listNotifications);

  /** Turning a reminder on asks for permission first, and saves nothing if it is refused. */
  async function updateReminder(
    kind: Reminder['kind'],
    changes: Partial<Pick<Reminder, 'enabled' | 'time'>>,
  ) {
    if (changes.enabled) {
      const permission = await notifier.requestPermission();
      state.setState({ permission });
      if (permission !== 'granted') {
        return;
      }
    }
    const reminder = getReminder(records.state.getState().reminders, kind);
    await repository.save('reminders', [{ ...reminder, ...changes }]);
  }

  return {
    state,
    updateReminder,
    reschedule,
    clear: () => updateSchedule(() => []),
    start() {
      void reschedule();
      const subscriptions = [
        records.state.subscribe(() => void reschedule()),
        // The permission, the time zone and the window of upcoming days change in the background.
        appLifecycle.onForeground(() => void reschedule()),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
