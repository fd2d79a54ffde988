import type { LocalNotification, Notifier } from '../../src/services/Notifier';
import { createFakePermission, type FakePermission } from './fakePermission';

interface FakeNotifier extends Notifier, FakePermission {
  /** Earliest first. */
  listScheduled(): LocalNotification[];
  /** A tap without a listener is delivered to the first one, as on a cold start. */
  tap(id: string): void;
}

export function createFakeNotifier(): FakeNotifier {
  const notifications = new Map<string, LocalNotification>();
  const listeners = new Set<(id: string) => void>();
  let launchTapId: string | null = null;

  return {
    ...createFakePermission(),
    async schedule(notification) {
      notifications.set(notification.id, notification);
    },
    async cancel(id) {
      notifications.delete(id);
    },
    listScheduledIds: async () => [...notifications.keys()],
    onTap(listener) {
      listeners.add(listener);
      if (launchTapId !== null) {
        listener(launchTapId);
        launchTapId = null;
      }
      return () => listeners.delete(listener);
    },
    listScheduled: () =>
      [...notifications.values()].sort((first, second) => first.triggerAt - second.triggerAt),
    tap(id) {
      launchTapId = listeners.size === 0 ? id : null;
      listeners.forEach(listener => listener(id));
    },
  };
}
