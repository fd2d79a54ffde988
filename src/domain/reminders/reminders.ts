import { parseISO } from 'date-fns/parseISO';

import { deriveId } from '../ids/deriveId';
import type { Draft } from '../schemas/common';
import type { Race } from '../schemas/race';
import type { Reminder } from '../schemas/reminder';
import type { Session } from '../schemas/session';
import { addCalendarDays, toLocalDate, type LocalDate } from '../time/localDate';
import { findRaceResult } from '../training/planQueries';
import { listUpcomingSessions } from '../training/sessionQueries';

/** iOS keeps 64 pending notifications, and a live workout needs the rest. */
const MAX_TRAINING_REMINDER_COUNT = 28;

const DEFAULT_TIMES: Record<Reminder['kind'], string> = { training: '07:00', result: '10:00' };

export type DueReminder =
  { kind: 'training'; triggerAt: number; session: Session } | { kind: 'result'; triggerAt: number };

interface ReminderInputs {
  reminders: readonly Reminder[];
  /** Earliest first. */
  sessions: readonly Session[];
  races: readonly Race[];
  raceDate: LocalDate | null;
  now: number;
}

/** Returns the stored reminder of `kind`, or its default, which is off. */
export function getReminder(
  reminders: readonly Reminder[],
  kind: Reminder['kind'],
): Draft<Reminder> {
  const id = deriveId(`reminder/${kind}`);
  const reminder = reminders.find(candidate => candidate.id === id);
  return reminder ?? { id, kind, time: DEFAULT_TIMES[kind], enabled: false };
}

/** Returns the instant of the wall-clock `time` on `date` in the device's time zone. */
function getTriggerAt(date: LocalDate, time: string): number {
  return parseISO(`${date}T${time}`).getTime();
}

function listTrainingReminders({ reminders, sessions, now }: ReminderInputs): DueReminder[] {
  const { enabled, time } = getReminder(reminders, 'training');
  return (enabled ? listUpcomingSessions(sessions, toLocalDate(now)) : [])
    .slice(0, MAX_TRAINING_REMINDER_COUNT)
    .map(session => ({ kind: 'training', triggerAt: getTriggerAt(session.date, time), session }));
}

function listResultReminders({ reminders, races, raceDate }: ReminderInputs): DueReminder[] {
  const { enabled, time } = getReminder(reminders, 'result');
  return enabled && raceDate !== null && findRaceResult(races, raceDate) === null
    ? [{ kind: 'result', triggerAt: getTriggerAt(addCalendarDays(raceDate, 1), time) }]
    : [];
}

/** Returns the reminders to schedule: the next training days, and the day after the race. */
export function listDueReminders(inputs: ReminderInputs): DueReminder[] {
  return [...listTrainingReminders(inputs), ...listResultReminders(inputs)].filter(
    ({ triggerAt }) => triggerAt > inputs.now,
  );
}
