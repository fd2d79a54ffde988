import { range } from 'es-toolkit/math';

import type { Session } from '../schemas/session';
import { addCalendarDays, type LocalDate } from '../time/localDate';
import { isBesideHardSession, isHardSession } from './sessionQueries';
import { MIN_DAYS_TO_RACE } from './trainingDays';

const MAX_MOVE_DAYS = 6;

export interface MoveOption {
  date: LocalDate;
  /** The planned session on `date`, which takes the moved session's day. */
  swappedSession: Session | null;
  /** True when the move puts hard sessions on consecutive days. */
  breaksRecovery: boolean;
}

interface MoveContext {
  sessions: readonly Session[];
  raceDate: LocalDate;
  today: LocalDate;
}

/**
 * Returns the days that `session` can move to: up to 6 days from its date (from today, if it was
 * missed), and neither in the past nor after the last training day before the race.
 */
export function listMoveOptions(
  session: Session,
  { sessions, raceDate, today }: MoveContext,
): MoveOption[] {
  const isMissed = session.date < today;
  const lastDate = addCalendarDays(raceDate, -MIN_DAYS_TO_RACE);
  const others = sessions.filter(({ id, planId }) => planId !== null && id !== session.id);

  return range(-MAX_MOVE_DAYS, MAX_MOVE_DAYS + 1)
    .map(offset => addCalendarDays(isMissed ? today : session.date, offset))
    .filter(date => date >= today && date <= lastDate && date !== session.date)
    .flatMap(date => {
      const swappedSession = others.find(other => other.date === date) ?? null;
      // A swap with a missed session would move a planned one into the past.
      if (swappedSession && (isMissed || swappedSession.status !== 'planned')) {
        return [];
      }
      const movedSessions = [
        { ...session, date },
        ...(swappedSession ? [{ ...swappedSession, date: session.date }] : []),
      ];
      const result = [...others.filter(other => other !== swappedSession), ...movedSessions];
      const breaksRecovery = movedSessions.some(
        moved => isHardSession(moved.type) && isBesideHardSession(moved.date, result),
      );
      return [{ date, swappedSession, breaksRecovery }];
    });
}
