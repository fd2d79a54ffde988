import {
  createFinishedActivity,
  ON_TARGET_STEPS_SEC,
  TEST_RELAY_PLAN,
  toPresses,
} from '../../../test/timerFixtures';
import { changeDraft, createRaceDraft, findDraftProblem } from './raceDraft';
import { moveBoundary } from './fixSplits';

function createDraft(options?: Parameters<typeof createFinishedActivity>[0]) {
  return createRaceDraft(createFinishedActivity(options));
}

describe('createRaceDraft', () => {
  it('turns a finished timer into a complete live race on its start date', () => {
    expect(createDraft().race).toMatchObject({
      id: 'race-1',
      date: '2027-03-06',
      source: 'live',
      totalSec: 5400,
      targetSec: 5400,
      complete: true,
    });
  });

  it('stores both crossings of a round in its transition', () => {
    const { race } = createDraft({ stepDurationsSec: [300, 12, 280, 31, 300] });

    expect(race.segments[1]).toMatchObject({ durationSec: 43, entrySec: 12, exitSec: 31 });
  });

  it('records the average heart rate and the distance of a segment', () => {
    const { race } = createDraft({
      actions: [
        { type: 'heartRate', bpm: 150, delaySec: 100 },
        { type: 'heartRate', bpm: 170, delaySec: 100 },
        { type: 'motion', distanceM: 1004.4, paceSecPerKm: 300, delaySec: 100 },
        ...toPresses([1, 20]),
      ],
    });

    expect(race.segments[0]).toMatchObject({ avgHr: 160, distanceM: 1004 });
    expect(race.segments[1]).toMatchObject({ avgHr: null, distanceM: null });
  });

  it('marks the segments on both sides of a guessed boundary as estimated', () => {
    const { race } = createDraft({
      actions: [{ type: 'missedPress', delaySec: 315 }, ...toPresses(ON_TARGET_STEPS_SEC.slice(1))],
    });

    expect(race.segments.filter(segment => segment.isEstimated).map(({ index }) => index)).toEqual([
      0, 1,
    ]);
  });

  it('leaves the segments of relay teammates unassigned and untimed', () => {
    const { race } = createDraft({
      pacingPlan: TEST_RELAY_PLAN,
      stepDurationsSec: [1300, ...ON_TARGET_STEPS_SEC.slice(0, 8), 2600],
    });

    expect(race).toMatchObject({ complete: true, totalSec: 5250 });
    expect(race.segments[5]).toMatchObject({ assigned: false, durationSec: null });
    expect(race.segments[6]).toMatchObject({ assigned: true, durationSec: 300 });
  });

  it('leaves the turns of relay teammates out of the average heart rate', () => {
    const activity = createFinishedActivity({
      pacingPlan: TEST_RELAY_PLAN,
      actions: [
        { type: 'heartRate', bpm: 80, delaySec: 1 },
        { type: 'advance', delaySec: 1400 },
        { type: 'heartRate', bpm: 170, delaySec: 60 },
      ],
    });

    expect(createRaceDraft(activity).averageHeartRateBpm).toBe(170);
  });

  it('keeps the cut-short segment of an ended race, as estimated', () => {
    const { race } = createDraft({
      actions: [...toPresses([300, 20]), { type: 'end', delaySec: 90 }],
    });

    expect(race.segments[2]).toMatchObject({ durationSec: 90, isEstimated: true });
    expect(race.segments[3]).toMatchObject({ durationSec: null });
  });
});

describe('findDraftProblem', () => {
  const stepsWithShortStationSec = [300, 350, 5, ...ON_TARGET_STEPS_SEC.slice(3)];

  it('reports a race that ended early', () => {
    expect(findDraftProblem(createDraft({ stepDurationsSec: [300] }))).toEqual({
      type: 'endedEarly',
    });
  });

  it('names a station under 10 s', () => {
    expect(findDraftProblem(createDraft({ stepDurationsSec: stepsWithShortStationSec }))).toEqual({
      type: 'segment',
      segmentIndex: 2,
      durationSec: 5,
    });
  });

  it('reports a total under 40 minutes', () => {
    const draft = createDraft({ stepDurationsSec: ON_TARGET_STEPS_SEC.map(() => 15) });

    expect(findDraftProblem(draft)).toEqual({ type: 'total', totalSec: 480 });
  });

  it('accepts a transition under 10 s', () => {
    const draft = createDraft({
      stepDurationsSec: [300, 2, 335, 3, ...ON_TARGET_STEPS_SEC.slice(4)],
    });

    expect(findDraftProblem(draft)).toBeNull();
  });

  it('accepts a four-round simulation without making it a complete race', () => {
    const draft = createDraft({ roundCount: 4, raceType: 'simulation' });

    expect(findDraftProblem(draft)).toBeNull();
    expect(draft.race).toMatchObject({ complete: false, totalSec: 2700, targetSec: null });
  });

  it('makes a race complete once its invalid split is fixed', () => {
    const draft = createDraft({ stepDurationsSec: stepsWithShortStationSec });

    const fixed = changeDraft(draft, { segments: moveBoundary(draft.race, 1, -330) });

    expect([draft.race.complete, fixed.race.complete]).toEqual([false, true]);
  });
});
