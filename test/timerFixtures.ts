import { COURSE } from '../src/domain/course/course';
import { COURSE_STEPS } from '../src/domain/liveRace/courseSteps';
import type { Activity } from '../src/domain/timer/activity';
import { reduceTimer, startTimer } from '../src/domain/timer/reduceTimer';
import type { TimerAction } from '../src/domain/timer/timerState';
import { createRaceSetup, type RaceOptions } from '../src/stores/liveTimer/createRaceSetup';

const START_AT_MS = new Date(2027, 2, 6, 9).getTime();
const SEGMENT_TARGETS_SEC = { run: 300, transition: 40, station: 335 };

/** A 1:30:00 plan with the same targets in every round: 5:00, 0:40 and 5:35. */
export const TEST_PACING_PLAN: RaceOptions['pacingPlan'] = {
  division: 'open',
  teamType: null,
  targetSec: 5400,
  segmentTargets: COURSE.map(({ kind }) => SEGMENT_TARGETS_SEC[kind]),
  assignedSegments: COURSE.map(() => true),
};

/** The same plan for a relay athlete who takes rounds 3 and 4. */
export const TEST_RELAY_PLAN: RaceOptions['pacingPlan'] = {
  ...TEST_PACING_PLAN,
  division: 'relay',
  teamType: 'mixed',
  assignedSegments: COURSE.map(({ roundIndex }) => roundIndex === 2 || roundIndex === 3),
};

/** The 32 step durations of a race run exactly to `TEST_PACING_PLAN`. */
export const ON_TARGET_STEPS_SEC = COURSE_STEPS.map(({ kind }) =>
  kind === 'transition' ? SEGMENT_TARGETS_SEC.transition / 2 : SEGMENT_TARGETS_SEC[kind],
);

export function createTestRaceSetup(options: Partial<RaceOptions> = {}) {
  return createRaceSetup(
    { pacingPlan: TEST_PACING_PLAN, raceType: 'competition', ...options },
    null,
    START_AT_MS,
  );
}

export type DelayedAction = TimerAction & { delaySec: number };

export function toPresses(stepDurationsSec: readonly number[]): DelayedAction[] {
  return stepDurationsSec.map(delaySec => ({ type: 'advance', delaySec }));
}

/** Runs `actions` on a race, then ends it if it is still running. */
export function createFinishedActivity({
  id = 'race-1',
  stepDurationsSec = ON_TARGET_STEPS_SEC,
  actions = toPresses(stepDurationsSec),
  ...options
}: Partial<RaceOptions> & {
  id?: string;
  stepDurationsSec?: readonly number[];
  actions?: readonly DelayedAction[];
} = {}): Activity {
  const setup = createTestRaceSetup(options);
  const closingActions: DelayedAction[] = [
    { type: 'end', delaySec: 0 },
    { type: 'tick', delaySec: 5 },
  ];
  let atMs = START_AT_MS;
  let timer = startTimer(setup.program, atMs).state;
  for (const { delaySec, ...action } of [...actions, ...closingActions]) {
    atMs += Math.round(delaySec * 1000);
    timer = reduceTimer(setup.program, timer, { ...action, atMs }).state;
  }
  return { ...setup, id, timer };
}
