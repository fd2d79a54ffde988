import type { LocalNotification, Notifier } from '../../src/services/Notifier';
import type { PermissionState } from '../../src/services/PermissionState';

interface FakeNotifier extends Notifier {
  /** Earliest first. */
  listScheduled(): LocalNotification[];
  setPermission(permission: PermissionState): void;
  /** Sets the answer to the permission prompt. The default is `granted`. */
  setPermissionAnswer(answer: 'granted' | 'denied'): void;
  /** A tap without a listener is delivered to the first one, as on a cold start. */
  tap(id: string): void;
}

export function createFakeNotifier(): FakeNotifier {
  const notifications = new Map<string, LocalNotification>();
  const listeners = new Set<(id: string) => void>();
  let permission: PermissionState = 'undetermined';
  let permissionAnswer: PermissionState = 'granted';
  let launchTapId: string | null = null;

  return {
    getPermission: async () => permission,
    async requestPermission() {
      permission = permission === 'undetermined' ? permissionAnswer : permission;
      return permission;
    },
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
    setPermission(state) {
      permission = state;
    },
    setPermissionAnswer(answer) {
      permissionAnswer = answer;
    },
    tap(id) {
      launchTapId = listeners.size === 0 ? id : null;
      listeners.forEach(listener => listener(id));
    },
  };
}
