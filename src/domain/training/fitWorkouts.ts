import { maxBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import type { Activity, StepBlock } from '../schemas/session';
import type { Athlete } from '../schemas/trainingPlan';
import { buildMainSet, type MainSetOptions } from './mainSets';
import type { ScheduledWorkout } from './scheduleWorkouts';
import { createTimedStep, getBlocksDurationSec } from './steps';
import type { WorkoutKind } from './weekTemplates';

const INCREMENT_MINUTES = 5;
const SCALES = [1, 0.85, 0.7, 0.55, 0.4];
const DELOAD_SCALES = SCALES.filter(scale => scale <= 0.7);

/** A timed step that grows to its maximum as the week's volume allows. */
interface FlexibleStep {
  activity: Activity;
  minutes: number;
  maxMinutes: number;
}

interface Workout extends ScheduledWorkout {
  mainSet: StepBlock[];
  warmUp: FlexibleStep;
  easyRun: FlexibleStep;
  coolDown: FlexibleStep;
}

export interface FittedWorkout extends ScheduledWorkout {
  steps: StepBlock[];
}

type WeekOptions = Omit<MainSetOptions, 'scale' | 'variantIndex'>;

function createFlexibleStep(activity: Activity, minMinutes: number, maxMinutes: number) {
  return { activity, minutes: minMinutes, maxMinutes };
}

function roundToIncrement(minutes: number): number {
  return Math.round(minutes / INCREMENT_MINUTES) * INCREMENT_MINUTES;
}

/** With the warm-up and cool-down, an easy run lasts 30 to 45 minutes and a long one 50 to 90. */
function createEasyRun(kind: WorkoutKind, { week, scale }: MainSetOptions): FlexibleStep {
  if (kind === 'easy_run') {
    return createFlexibleStep('easy_run', roundToIncrement(15 * scale), 30);
  }
  if (kind === 'long_run') {
    return createFlexibleStep('easy_run', roundToIncrement(35 * scale), 75);
  }
  // Race week can hold so few sessions that their short main sets alone would cut too much volume.
  return createFlexibleStep('easy_run', 0, week.weeksToRace === 0 ? 15 : 0);
}

function createWorkout(scheduled: ScheduledWorkout, options: MainSetOptions): Workout {
  const mainSet = buildMainSet(scheduled.kind, options);
  const hasMainSet = mainSet.length > 0;
  return {
    ...scheduled,
    mainSet,
    warmUp: createFlexibleStep('warm_up', 10, hasMainSet ? 15 : 10),
    easyRun: createEasyRun(scheduled.kind, options),
    coolDown: createFlexibleStep('cool_down', 5, hasMainSet ? 15 : 5),
  };
}

function listFlexibleSteps({ easyRun, warmUp, coolDown }: Workout): FlexibleStep[] {
  return [easyRun, warmUp, coolDown];
}

function getMinutes({ warmUp, mainSet, easyRun, coolDown }: Workout): number {
  return warmUp.minutes + getBlocksDurationSec(mainSet) / 60 + easyRun.minutes + coolDown.minutes;
}

/** Returns the largest main sets that fit. If none does, one more workout becomes an easy run. */
function createFittingWorkouts(
  scheduled: readonly ScheduledWorkout[],
  maxMinutes: number,
  options: WeekOptions,
): Workout[] {
  let workouts: Workout[] = [];
  for (const scale of options.week.isDeload ? DELOAD_SCALES : SCALES) {
    workouts = scheduled.map((workout, index) => {
      const isRepeat = scheduled.findIndex(({ kind }) => kind === workout.kind) < index;
      const variantIndex = options.week.index + (isRepeat ? 1 : 0);
      return createWorkout(workout, { ...options, scale, variantIndex });
    });
    if (sumBy(workouts, getMinutes) <= maxMinutes) {
      return workouts;
    }
  }
  const longest = maxBy(
    workouts.filter(({ kind }) => kind !== 'easy_run'),
    getMinutes,
  );
  if (!longest) {
    return workouts;
  }
  const easier = scheduled.map(({ day, kind }) => ({
    day,
    kind: day === longest.day ? 'easy_run' : kind,
  }));
  return createFittingWorkouts(easier, maxMinutes, options);
}

/** Spreads `spareMinutes` over `steps` in proportion to their ranges. */
function extendSteps(steps: readonly FlexibleStep[], spareMinutes: number) {
  const increments: { step: FlexibleStep; rangeShare: number }[] = [];
  for (const step of steps) {
    const rangeMinutes = step.maxMinutes - step.minutes;
    for (let added = INCREMENT_MINUTES; added <= rangeMinutes; added += INCREMENT_MINUTES) {
      increments.push({ step, rangeShare: added / rangeMinutes });
    }
  }
  increments.sort((first, second) => first.rangeShare - second.rangeShare);
  const incrementCount = Math.max(0, Math.floor(spareMinutes / INCREMENT_MINUTES));
  for (const { step } of increments.slice(0, incrementCount)) {
    step.minutes += INCREMENT_MINUTES;
  }
}

function finishWorkout(workout: Workout, athlete: Athlete): FittedWorkout {
  const { day, kind, warmUp, mainSet, easyRun, coolDown } = workout;
  const toBlocks = ({ activity, minutes }: FlexibleStep): StepBlock[] =>
    minutes > 0
      ? [{ repeatCount: 1, steps: [createTimedStep(activity, minutes * 60, athlete)] }]
      : [];
  return {
    day,
    kind,
    steps: [...toBlocks(warmUp), ...mainSet, ...toBlocks(easyRun), ...toBlocks(coolDown)],
  };
}

/**
 * Gives `scheduled` steps that last at most `maxMinutes` in total, and within 5 minutes of it
 * unless every warm-up, easy run and cool-down is at its maximum.
 */
export function fitWorkouts(
  scheduled: readonly ScheduledWorkout[],
  maxMinutes: number,
  options: WeekOptions,
): FittedWorkout[] {
  const workouts = createFittingWorkouts(scheduled, maxMinutes, options);
  extendSteps(workouts.flatMap(listFlexibleSteps), maxMinutes - sumBy(workouts, getMinutes));
  return workouts.map(workout => finishWorkout(workout, options.athlete));
}

/** Returns the steps of an easy run that replaces a harder session. */
export function buildRecoveryRunSteps(athlete: Athlete): StepBlock[] {
  const minutesByActivity = [
    ['warm_up', 10],
    ['easy_run', 15],
    ['cool_down', 5],
  ] as const;
  return minutesByActivity.map(([activity, minutes]) => ({
    repeatCount: 1,
    steps: [createTimedStep(activity, minutes * 60, athlete)],
  }));
}
