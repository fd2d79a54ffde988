const PREFIX = 'reminder/';

/** What a tap on a reminder opens. */
type ReminderTarget = { kind: 'training'; sessionId: string } | { kind: 'result' };

/** Returns the notification id, which encodes `target` so that a tap needs no other payload. */
export function formatReminderId(target: ReminderTarget): string {
  return PREFIX + (target.kind === 'training' ? `training/${target.sessionId}` : 'result');
}

/** Returns null for the id of another feature's notification. */
export function parseReminderId(notificationId: string): ReminderTarget | null {
  if (!notificationId.startsWith(PREFIX)) {
    return null;
  }
  const [, sessionId] = notificationId.slice(PREFIX.length).split('/');
  return sessionId ? { kind: 'training', sessionId } : { kind: 'result' };
}
