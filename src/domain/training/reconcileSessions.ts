import { partition } from 'es-toolkit/array';

import type { Draft } from '../schemas/common';
import type { Session } from '../schemas/session';
import type { Athlete, TrainingPlan } from '../schemas/trainingPlan';
import { addCalendarDays, type LocalDate } from '../time/localDate';
import { buildRecoveryRunSteps } from './fitWorkouts';
import { generateSessions, getSessionSource } from './generateSessions';
import { DAYS_IN_WEEK, findWeek, isInWeek, listPlanWeeks, type PlanWeek } from './planWeeks';
import { isBesideHardSession, isHardSession, listHardSessions } from './sessionQueries';

const MAX_HARD_SESSIONS_PER_WEEK = 2;

type SessionDraft = Draft<Session>;

interface SessionChanges {
  saved: SessionDraft[];
  removedIds: string[];
}

function toEasyRun(session: SessionDraft, athlete: Athlete): SessionDraft {
  return { ...session, type: 'easy_run', steps: buildRecoveryRunSteps(athlete) };
}

function isWeekFull(week: PlanWeek | null, sessions: readonly SessionDraft[]): boolean {
  const hardSessions = listHardSessions(sessions).filter(
    ({ date }) => week && isInWeek(week, date),
  );
  return hardSessions.length >= MAX_HARD_SESSIONS_PER_WEEK;
}

/** Returns the `generated` sessions that fit beside `kept`, as easy runs where recovery requires. */
function listAddedSessions(
  plan: Draft<TrainingPlan>,
  generated: readonly SessionDraft[],
  kept: readonly Session[],
): SessionDraft[] {
  const weeks = listPlanWeeks(plan);
  const keptIds = new Set(kept.map(({ id }) => id));
  const keptDates = new Set(kept.map(({ date }) => date));
  // The generator spaces its own sessions. Only those near a kept one can conflict.
  const lastKeptDate = [...keptDates].sort().at(-1);
  const lastConflictDate = lastKeptDate && addCalendarDays(lastKeptDate, DAYS_IN_WEEK);
  const added: SessionDraft[] = [];
  for (const session of generated) {
    if (!keptIds.has(session.id) && !keptDates.has(session.date)) {
      const needsRecovery =
        isHardSession(session.type) &&
        lastConflictDate !== undefined &&
        session.date <= lastConflictDate &&
        (isBesideHardSession(session.date, kept) ||
          isWeekFull(findWeek(weeks, session.date), [...kept, ...added]));
      added.push(needsRecovery ? toEasyRun(session, plan.athlete) : session);
    }
  }
  return added;
}

/** Gives `stored` sessions the paces and loads of `generated`, on the days they were moved to. */
function refreshSessions(
  athlete: Athlete,
  generated: readonly SessionDraft[],
  stored: readonly Session[],
): SessionDraft[] {
  return stored.flatMap(({ id, date, type }) => {
    const session = generated.find(candidate => candidate.id === id);
    if (session?.type === type) {
      return [{ ...session, date }];
    }
    // The type differs in a recovery run, and in a session that was moved in from an earlier plan.
    return session && type === 'easy_run' ? [{ ...toEasyRun(session, athlete), date }] : [];
  });
}

/**
 * Returns the writes that make the planned sessions from `today` on match `plan`; a null `plan`
 * removes them. Past, done and skipped sessions and free workouts never change. Once the writes
 * are applied, a second call returns none.
 */
export function reconcileSessions(
  plan: Draft<TrainingPlan> | null,
  sessions: readonly Session[],
  today: LocalDate,
): SessionChanges {
  const [upcoming, settled] = partition(
    sessions.filter(({ planId }) => planId !== null),
    ({ status, date }) => status === 'planned' && date >= today,
  );
  if (plan === null) {
    return { saved: [], removedIds: upcoming.map(({ id }) => id) };
  }

  const { scheduleKey, athleteKey } = getSessionSource(plan);
  const [current, obsolete] = partition(
    upcoming,
    ({ source }) => source?.scheduleKey === scheduleKey,
  );
  const generated = generateSessions(plan);
  const added = listAddedSessions(
    plan,
    generated.filter(({ date }) => date >= today),
    [...settled, ...current],
  );
  const outdated = current.filter(({ source }) => source?.athleteKey !== athleteKey);
  const addedIds = new Set(added.map(({ id }) => id));
  return {
    saved: [...added, ...refreshSessions(plan.athlete, generated, outdated)],
    removedIds: obsolete.map(({ id }) => id).filter(id => !addedIds.has(id)),
  };
}
