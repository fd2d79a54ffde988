import { uniq } from 'es-toolkit/array';

import { RUN_DISTANCE_M, STATION_CODES, type StationCode } from '../course/course';
import { getItem } from '../getItem';
import type { SessionStep, StepBlock } from '../schemas/session';
import type { Athlete } from '../schemas/trainingPlan';
import type { PlanWeek } from './planWeeks';
import {
  COMPROMISED_STAGES,
  getStage,
  getStrengthSets,
  STRENGTH_STAGES,
  TAPER_TEMPO_STAGE,
  TEMPO_STAGES,
  TRANSITION_ROUND_COUNTS,
} from './progressions';
import {
  createLiftStep,
  createRunStep,
  createStationStep,
  createTimedStationStep,
  createTimedStep,
} from './steps';
import type { WorkoutKind } from './weekTemplates';

const MIN_REPEAT_COUNT = 2;
/** More rounds than this are split between two stations, to limit the load on one movement. */
const MAX_ROUNDS_PER_STATION = 4;
const STRENGTH_FOCUS_COUNT = 3;
/** A relay athlete races two runs and two stations. */
const RELAY_ROUND_COUNT = 2;

export interface MainSetOptions {
  athlete: Athlete;
  week: PlanWeek;
  /** 0 at the start of a plan, 1 at its peak. */
  progress: number;
  /** Multiplies every repeat count, to fit the week's volume. */
  scale: number;
  /** Rotates lifts and stations: the week's index, plus 1 in its second workout of a kind. */
  variantIndex: number;
}

function scaleCount(count: number, scale: number): number {
  return Math.max(MIN_REPEAT_COUNT, Math.round(count * scale));
}

function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return getItem(items, index % items.length);
}

/** Returns the weakest station in even weeks, and each of the others in turn, then a second one. */
function chooseStations({ athlete, variantIndex }: MainSetOptions): [StationCode, StationCode] {
  const [weakest] = athlete.weakestStations;
  if (!weakest) {
    return [
      getCyclicItem(STATION_CODES, variantIndex),
      getCyclicItem(STATION_CODES, variantIndex + 4),
    ];
  }
  const others = uniq([...athlete.weakestStations, ...STATION_CODES]).slice(1);
  const turnIndex = Math.floor(variantIndex / 2);
  const first = variantIndex % 2 === 0 ? weakest : getCyclicItem(others, turnIndex);
  return [first, getCyclicItem(others, turnIndex + 1)];
}

function buildRounds(
  roundCount: number,
  options: MainSetOptions,
  buildRound: (stationCode: StationCode) => SessionStep[],
): StepBlock[] {
  const [first, second] = chooseStations(options);
  const repeatCount = scaleCount(roundCount, options.scale);
  return repeatCount <= MAX_ROUNDS_PER_STATION
    ? [{ repeatCount, steps: buildRound(first) }]
    : [
        { repeatCount: Math.ceil(repeatCount / 2), steps: buildRound(first) },
        { repeatCount: Math.floor(repeatCount / 2), steps: buildRound(second) },
      ];
}

function buildCompromisedRun(options: MainSetOptions): StepBlock[] {
  const { athlete, progress } = options;
  const { roundCount, distanceM, fraction, restSec } = getStage(COMPROMISED_STAGES, progress);
  return buildRounds(roundCount, options, stationCode => [
    createRunStep('race_run', distanceM, athlete),
    createStationStep(stationCode, { fraction }, athlete),
    createTimedStep('rest', restSec, athlete),
  ]);
}

function buildTransitionPractice(options: MainSetOptions): StepBlock[] {
  const { athlete, progress } = options;
  return buildRounds(getStage(TRANSITION_ROUND_COUNTS, progress), options, stationCode => [
    createRunStep('entry_run', 200, athlete),
    createTimedStationStep(stationCode, 30, athlete),
    createRunStep('exit_run', 100, athlete),
  ]);
}

function buildTempoIntervals({ athlete, week, progress, scale }: MainSetOptions): StepBlock[] {
  const stage = week.phase === 'taper' ? TAPER_TEMPO_STAGE : getStage(TEMPO_STAGES, progress);
  const effort =
    'distanceM' in stage
      ? createRunStep(stage.activity, stage.distanceM, athlete)
      : createTimedStep(stage.activity, stage.durationSec, athlete);
  const steps = [effort, createTimedStep('jog', stage.jogSec, athlete)];
  return [{ repeatCount: scaleCount(stage.repeatCount, scale), steps }];
}

/** A lift, then the stations. The focus station goes first and gets one more set. */
function buildStationStrength(options: MainSetOptions): StepBlock[] {
  const { athlete, progress, scale, variantIndex } = options;
  const stage = getStage(STRENGTH_STAGES, progress);
  const isEvenVariant = variantIndex % 2 === 0;
  const stations: StationCode[] = [
    isEvenVariant ? 'sled_push' : 'sled_pull',
    'farmers_carry',
    'sandbag_lunges',
    'wall_balls',
  ];
  const weakestStations = athlete.weakestStations.slice(0, STRENGTH_FOCUS_COUNT);
  const focus = getCyclicItem(
    weakestStations.length > 0 ? weakestStations : stations,
    variantIndex,
  );
  const createBlock = (setCount: number, step: SessionStep, restSec: number) => ({
    repeatCount: scaleCount(setCount, scale),
    steps: [step, createTimedStep('rest', restSec, athlete)],
  });

  const lift = createLiftStep(isEvenVariant ? 'squat' : 'deadlift', stage.liftRepCount);
  const stationCount = scaleCount(stations.length + 1, scale);
  const stationBlocks = uniq([focus, ...stations])
    .slice(0, stationCount)
    .map(stationCode => {
      const { setCount, fraction } = getStrengthSets(stationCode, stage);
      const step = createStationStep(
        stationCode,
        { fraction, loadFactor: stage.loadFactor },
        athlete,
      );
      return createBlock(stationCode === focus ? setCount + 1 : setCount, step, 60);
    });
  return [createBlock(stage.liftSetCount, lift, 120), ...stationBlocks];
}

function buildSimulation(roundCount: number, { athlete }: MainSetOptions): StepBlock[] {
  const stations = STATION_CODES.slice(
    0,
    athlete.division === 'relay' ? RELAY_ROUND_COUNT : roundCount,
  );
  const steps = stations.flatMap(stationCode => [
    createRunStep('race_run', RUN_DISTANCE_M, athlete),
    createStationStep(stationCode, { fraction: 1 }, athlete),
  ]);
  return [{ repeatCount: 1, steps }];
}

/** Returns the work between the warm-up and any easy running, which is fitted to the volume. */
export function buildMainSet(kind: WorkoutKind, options: MainSetOptions): StepBlock[] {
  switch (kind) {
    case 'compromised_run':
      return buildCompromisedRun(options);
    case 'station_strength':
      return buildStationStrength(options);
    case 'tempo_intervals':
      return buildTempoIntervals(options);
    case 'transition_practice':
      return buildTransitionPractice(options);
    case 'half_simulation':
      return buildSimulation(STATION_CODES.length / 2, options);
    case 'full_simulation':
      return buildSimulation(STATION_CODES.length, options);
    case 'easy_run':
    case 'long_run':
      return [];
  }
}
