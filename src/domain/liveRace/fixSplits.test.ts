import { sumBy } from 'es-toolkit/math';
import fc from 'fast-check';

import {
  createFinishedActivity,
  ON_TARGET_STEPS_SEC,
  TEST_PACING_PLAN,
  TEST_RELAY_PLAN,
  type DelayedAction,
} from '../../../test/timerFixtures';
import { createSegments } from '../course/createSegments';
import type { Race, Segment } from '../schemas/race';
import type { Activity } from '../timer/activity';
import { getElapsedMs, getWholeStepSec } from '../timer/readings';
import { isCompleteAfterFix, listLaps, moveBoundary } from './fixSplits';
import { createRaceDraft, raceDraftSchema } from './raceDraft';

function createRace(options?: Parameters<typeof createFinishedActivity>[0]): Race {
  return {
    ...createRaceDraft(createFinishedActivity(options)).race,
    updatedAt: 1,
    deletedAt: null,
  };
}

function sumSegmentsSec(segments: readonly Segment[]): number {
  return sumBy(segments, segment => segment.durationSec ?? 0);
}

describe('moveBoundary', () => {
  it('moves time between two laps and marks both segments as estimated', () => {
    const [run, transition, station] = moveBoundary(createRace(), 0, -30);

    expect(run).toMatchObject({ durationSec: 270, isEstimated: true });
    expect(transition).toMatchObject({ durationSec: 70, entrySec: 50, isEstimated: true });
    expect(station).toMatchObject({ durationSec: 335, isEstimated: false });
  });

  it('stops at the end of the next lap', () => {
    const [run, transition] = moveBoundary(createRace(), 0, 500);

    expect([run?.durationSec, transition?.entrySec]).toEqual([320, 0]);
  });

  it('takes a late relay handover from the time of the teammates', () => {
    const race = createRace({
      pacingPlan: TEST_RELAY_PLAN,
      stepDurationsSec: [1400, 200, ...ON_TARGET_STEPS_SEC.slice(1, 8), 2600],
    });

    expect(moveBoundary(race, 0, -100)[6]?.durationSec).toBe(300);
  });

  it('treats the transition of a logged race as one lap', () => {
    const segments = createSegments('logged', () => ({ durationSec: 200 }));

    expect(listLaps(segments)).toHaveLength(24);
    expect(moveBoundary({ segments, totalSec: 4800 }, 1, 15)[1]).toMatchObject({
      durationSec: 215,
      entrySec: null,
    });
  });
});

describe('isCompleteAfterFix', () => {
  it('is true for a stored race whose only invalid split is fixed', () => {
    const race = createRace({ stepDurationsSec: [300, 350, 5, ...ON_TARGET_STEPS_SEC.slice(3)] });

    expect(isCompleteAfterFix(race, moveBoundary(race, 1, -330))).toBe(true);
  });

  it('is false for a race that ended early', () => {
    const race = createRace({ stepDurationsSec: ON_TARGET_STEPS_SEC.slice(0, 28) });

    expect(isCompleteAfterFix(race, moveBoundary(race, 27, -20))).toBe(false);
  });

  it('is false for a race that ended at the start of the last station', () => {
    const race = createRace({ stepDurationsSec: ON_TARGET_STEPS_SEC.slice(0, 30) });

    expect(isCompleteAfterFix(race, moveBoundary(race, 29, -15))).toBe(false);
  });

  it('is false for a relay that ended during the last turn of the teammates', () => {
    const race = createRace({
      pacingPlan: TEST_RELAY_PLAN,
      stepDurationsSec: [1400, 300, 350, 5, ...ON_TARGET_STEPS_SEC.slice(3, 8)],
    });

    expect(isCompleteAfterFix(race, moveBoundary(race, 2, -330))).toBe(false);
  });
});

describe('any sequence of presses, undos and repairs', () => {
  const actionArbitrary: fc.Arbitrary<DelayedAction> = fc.record({
    type: fc.constantFrom('advance', 'advance', 'advance', 'undo', 'missedPress', 'tick'),
    // A negative delay is a backward clock jump.
    delaySec: fc
      .oneof(fc.integer({ min: -5000, max: 6000 }), fc.integer({ min: 0, max: 400_000 }))
      .map(delayMs => delayMs / 1000),
  });
  const actionsArbitrary = fc.array(actionArbitrary, { maxLength: 90, size: 'max' });
  const repairsArbitrary = fc.array(fc.tuple(fc.nat(), fc.integer({ min: -600, max: 600 })));

  function sumUnassignedSec({ program, timer }: Activity): number {
    return sumBy(timer.splits, (_, index) =>
      program.steps[index]?.kind === 'unassigned' ? getWholeStepSec(timer, index) : 0,
    );
  }

  function applyRepairs(race: Race, repairs: readonly [number, number][]): Race {
    const boundaryCount = listLaps(race.segments).length - 1;
    return (boundaryCount > 0 ? repairs : []).reduce(
      (current, [lapNumber, shiftSec]) => ({
        ...current,
        segments: moveBoundary(current, lapNumber % boundaryCount, shiftSec),
      }),
      race,
    );
  }

  it('gives segments and unassigned intervals that sum to the elapsed time', () => {
    const assignmentArbitrary = fc.array(fc.boolean(), { minLength: 24, maxLength: 24 });
    fc.assert(
      fc.property(actionsArbitrary, assignmentArbitrary, (actions, assignedSegments) => {
        const pacingPlan = { ...TEST_RELAY_PLAN, assignedSegments };
        const activity = createFinishedActivity({ actions, pacingPlan });

        const { race } = raceDraftSchema.parse(createRaceDraft(activity));

        expect(sumSegmentsSec(race.segments) + sumUnassignedSec(activity)).toBe(
          Math.floor(getElapsedMs(activity.timer) / 1000),
        );
      }),
    );
  });

  it('keeps the segments summing to the total through repairs', () => {
    fc.assert(
      fc.property(actionsArbitrary, repairsArbitrary, (actions, repairs) => {
        const race = applyRepairs(createRace({ actions, pacingPlan: TEST_PACING_PLAN }), repairs);

        expect(sumSegmentsSec(race.segments)).toBe(race.totalSec);
      }),
    );
  });

  it('never leaves a relay lap or the unassigned time negative', () => {
    fc.assert(
      fc.property(actionsArbitrary, repairsArbitrary, (actions, repairs) => {
        const race = applyRepairs(createRace({ actions, pacingPlan: TEST_RELAY_PLAN }), repairs);

        expect(listLaps(race.segments).filter(lap => (lap.durationSec ?? 0) < 0)).toEqual([]);
        expect(sumSegmentsSec(race.segments)).toBeLessThanOrEqual(race.totalSec);
      }),
    );
  });
});
