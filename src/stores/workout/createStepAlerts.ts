import { isEqual } from 'es-toolkit/predicate';

import type { Activity } from '../../domain/timer/activity';
import { listTimedBoundaries, type TimedBoundary } from '../../domain/workout/listTimedBoundaries';
import { i18n } from '../../locales/i18n';
import type { LocalNotification, Notifier } from '../../services/Notifier';

const ID_PREFIX = 'workout/';
/** iOS keeps 64 pending notifications, and reminders use up to 30. */
const MAX_ALERT_COUNT = 30;

function listAlerts(activity: Activity): LocalNotification[] {
  return listTimedBoundaries(activity)
    .slice(0, MAX_ALERT_COUNT)
    .map(({ nextStepIndex, atMs }) => {
      const step = activity.program.steps[nextStepIndex];
      return {
        id: `${ID_PREFIX}${nextStepIndex}`,
        channel: 'workout',
        title: step?.label ?? i18n.t('workout.complete'),
        body: step?.detail ?? i18n.t('workout.alerts.finishBody'),
        triggerAt: atMs,
      };
    });
}

/** Announces the ends of timed steps by notification, since a locked phone suspends JavaScript. */
export function createStepAlerts(notifier: Notifier) {
  /** Null when the system's list is unknown: at launch, and after a failure. */
  let requestedBoundaries: TimedBoundary[] | null = null;
  let lastUpdate = Promise.resolve();

  async function replaceAlerts(alerts: readonly LocalNotification[]) {
    try {
      const previousIds = (await notifier.listScheduledIds()).filter(id =>
        id.startsWith(ID_PREFIX),
      );
      await Promise.all(previousIds.map(id => notifier.cancel(id)));
      if (alerts.length > 0 && (await notifier.getPermission()) === 'granted') {
        await Promise.all(alerts.map(alert => notifier.schedule(alert)));
      }
    } catch {
      // The next timer event retries.
      requestedBoundaries = null;
    }
  }

  return {
    /** Updates apply in call order. One that leaves the boundaries unchanged does nothing. */
    update(activity: Activity | null): Promise<void> {
      const boundaries = activity ? listTimedBoundaries(activity) : [];
      if (!isEqual(boundaries, requestedBoundaries)) {
        requestedBoundaries = boundaries;
        const alerts = activity ? listAlerts(activity) : [];
        lastUpdate = lastUpdate.then(() => replaceAlerts(alerts));
      }
      return lastUpdate;
    },
    /** Makes the next `update` reschedule, for example after the permission has changed. */
    invalidate() {
      requestedBoundaries = null;
    },
  };
}
