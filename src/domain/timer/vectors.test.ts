import { mapValues } from 'es-toolkit/object';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { getHeartRateZone } from '../heartRate/zones';
import { programSchema, type Program } from './program';
import * as readings from './readings';
import { reduceTimer, startTimer } from './reduceTimer';
import { timerStateSchema, type Cue, type TimerEvent, type TimerState } from './timerState';
import { getAverageHeartRateBpm } from './totals';

const VECTOR_DIRECTORY = join(__dirname, 'vectors');

interface Vector {
  description: string;
  program: unknown;
  startAtMs: number;
  startCues: Cue[];
  events: {
    event: TimerEvent;
    restoresState?: boolean;
    cues: Cue[];
    expected?: Record<string, unknown>;
  }[];
}

function getReadings(program: Program, state: TimerState) {
  const heartRateBpm = readings.getHeartRateBpm(state);
  const totals = readings.getOverallTotals(state);
  return {
    status: state.status,
    stepIndex: readings.getStepIndex(state),
    elapsedMs: readings.getElapsedMs(state),
    stepElapsedMs: readings.getStepElapsedMs(state),
    canUndo: state.canUndo,
    deltaSec: readings.getDeltaSec(program, state),
    projectedFinishSec: readings.getProjectedFinishSec(program, state),
    isProjectionEarly: readings.isProjectionEarly(program, state),
    paceSecPerKm: readings.getPaceSecPerKm(state),
    lastRunPaceSecPerKm: readings.getLastRunPaceSecPerKm(program, state),
    heartRateBpm,
    heartRateZone: heartRateBpm && getHeartRateZone(heartRateBpm, program.zoneFloorsBpm),
    averageHeartRateBpm: getAverageHeartRateBpm(totals),
    distanceM: totals.distanceM,
    splitEndsMs: state.splits.map(split => split.endElapsedMs),
    estimatedSplitIndexes: state.splits.flatMap((split, index) => (split.isEstimated ? index : [])),
  };
}

function toMatcher(value: unknown): unknown {
  return typeof value === 'number' ? expect.closeTo(value) : value;
}

const vectors = readdirSync(VECTOR_DIRECTORY).map(
  fileName => JSON.parse(readFileSync(join(VECTOR_DIRECTORY, fileName), 'utf8')) as Vector,
);

describe('the step timer vectors shared with the watch', () => {
  it.each(vectors.map(vector => [vector.description, vector] as const))('%s', (_, vector) => {
    const program = programSchema.parse(vector.program);
    let update = startTimer(program, vector.startAtMs);
    expect(update.cues).toEqual(vector.startCues);

    for (const { event, restoresState, cues, expected = {} } of vector.events) {
      const state = restoresState
        ? timerStateSchema.parse(JSON.parse(JSON.stringify(update.state)))
        : update.state;
      update = reduceTimer(program, state, event);

      // `event` is on both sides so that a failure names it.
      expect({ event, cues: update.cues, ...getReadings(program, update.state) }).toMatchObject({
        event,
        cues,
        ...mapValues(expected, toMatcher),
      });
    }
  });
});
