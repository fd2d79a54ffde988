import type { Draft } from '../../src/domain/schemas/common';
import { PROFILE_ID } from '../../src/domain/schemas/profile';
import type { Session } from '../../src/domain/schemas/session';
import { addCalendarDays, parseLocalDate, toLocalDate } from '../../src/domain/time/localDate';
import { buildPlan } from '../../src/domain/training/buildPlan';
import { generateSessions } from '../../src/domain/training/generateSessions';
import { getPlannedMinutes } from '../../src/domain/training/sessionQueries';
import type { StoreContext } from '../../src/stores/StoreContext';

const ELAPSED_DAYS = 29;
const TRAINING_WEEKDAYS = [1, 3, 5, 6];
const SKIPPED_SESSION_INDEX = 5;

function settleSession(session: Draft<Session>, index: number): Draft<Session> {
  if (index === SKIPPED_SESSION_INDEX) {
    return { ...session, status: 'skipped' };
  }
  const durationSec = getPlannedMinutes(session) * 60 + ((index * 47) % 180);
  const isRun = session.type === 'easy_run' || session.type === 'tempo_intervals';
  return {
    ...session,
    status: 'done',
    heartRateAvg: 134 + ((index * 7) % 24),
    result: {
      startedAt: parseLocalDate(session.date).setHours(18),
      durationSec,
      distanceM: isRun ? Math.round(durationSec * 2.8) : null,
      raceId: null,
    },
  };
}

/** Stores a plan that began four weeks ago, with its past sessions done and one skipped. */
export async function seedSamplePlan({
  repository,
  records,
  services,
}: Pick<StoreContext, 'repository' | 'records' | 'services'>): Promise<void> {
  const { profile, races } = records.state.getState();
  if (!profile?.raceDate) {
    throw new Error('seedSamplePlan needs a profile with a raceDate');
  }
  const today = toLocalDate(services.clock.now());
  const plan = buildPlan({
    profile,
    races,
    raceDate: profile.raceDate,
    trainingWeekdays: TRAINING_WEEKDAYS,
    racesUpdatedAt: services.clock.now(),
    previousPlan: null,
    now: parseLocalDate(addCalendarDays(today, -ELAPSED_DAYS)).getTime(),
  });
  const sessions = generateSessions(plan).map((session, index) =>
    session.date < today ? settleSession(session, index) : session,
  );
  await repository.update('profiles', PROFILE_ID, { trainingWeekdays: TRAINING_WEEKDAYS });
  await repository.save('sessions', sessions);
  await repository.save('trainingPlans', [plan]);
}
