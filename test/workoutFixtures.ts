import { buildProfile } from '../dev/samples/sampleRecords';
import type { Draft } from '../src/domain/schemas/common';
import type { Session, SessionStep } from '../src/domain/schemas/session';
import type { Activity, ActivitySetup } from '../src/domain/timer/activity';
import { reduceTimer, startTimer } from '../src/domain/timer/reduceTimer';
import type { Services } from '../src/services/Services';
import { createStoreContext } from '../src/stores/createStoreContext';
import { compileSessionProgram } from '../src/stores/training/compileSessionProgram';
import type { DelayedAction } from './timerFixtures';

export const WORKOUT_START_AT_MS = new Date(2027, 0, 11, 9).getTime();

function createStep(
  activity: SessionStep['activity'],
  amount: number,
  unit: SessionStep['unit'],
): SessionStep {
  const plannedSec = unit === 'seconds' ? amount : 120;
  return { activity, amount, unit, plannedSec, paceSecPerKm: null, loadKg: null };
}

/** Its steps end by time (5:00, 1:00), distance (400 m), tap, and time (2:00). */
const TEST_SESSION: Draft<Session> = {
  id: 'test-session',
  planId: 'test-plan',
  date: '2027-01-11',
  type: 'compromised_run',
  status: 'planned',
  heartRateAvg: null,
  steps: [
    {
      repeatCount: 1,
      steps: [createStep('warm_up', 300, 'seconds'), createStep('rest', 60, 'seconds')],
    },
    {
      repeatCount: 1,
      steps: [createStep('race_run', 400, 'meters'), createStep('wall_balls', 20, 'reps')],
    },
    { repeatCount: 1, steps: [createStep('cool_down', 120, 'seconds')] },
  ],
};

export function seedSession(services: Services, changes: Partial<Session> = {}): Promise<void> {
  return createStoreContext(services).repository.save('sessions', [
    { ...TEST_SESSION, ...changes },
  ]);
}

/** A null `session` is a free workout. */
export function createWorkoutSetup(session: Draft<Session> | null = TEST_SESSION): ActivitySetup {
  const profile = { ...buildProfile(), updatedAt: 0, deletedAt: null };
  const program = compileSessionProgram(session, profile, WORKOUT_START_AT_MS);
  return { program, race: null, sessionId: session?.id ?? null };
}

/** Returns the workout as it stands after `actions`. */
export function createWorkout(
  actions: readonly DelayedAction[],
  { id = 'workout-1', setup = createWorkoutSetup(), startAtMs = WORKOUT_START_AT_MS } = {},
): Activity {
  let atMs = startAtMs;
  let timer = startTimer(setup.program, atMs).state;
  for (const { delaySec, ...action } of actions) {
    atMs += delaySec * 1000;
    timer = reduceTimer(setup.program, timer, { ...action, atMs }).state;
  }
  return { ...setup, id, timer };
}
