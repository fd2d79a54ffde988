import { sum } from 'es-toolkit/math';
import fc from 'fast-check';

import { buildRace } from '../../../dev/samples/sampleRecords';
import { SEGMENT_COUNT } from '../course/course';
import {
  getComparableDurations,
  getMeasuredDurations,
  mergeLastTransition,
} from './comparableDurations';

const SKI_ERG = 2;
const RUN_8 = 21;
const TRANSITION_8 = 22;
const WALL_BALLS = 23;

const LIVE_LAST_ROUND = {
  [RUN_8]: { durationSec: 300 },
  [TRANSITION_8]: { durationSec: 25, entrySec: 18, exitSec: 7 },
  [WALL_BALLS]: { durationSec: 400 },
};

describe('getComparableDurations', () => {
  it('adds the entry of round 8 to run 8 and its exit to wall balls', () => {
    const race = buildRace({ segmentOverrides: LIVE_LAST_ROUND });
    expect(getComparableDurations(race).slice(RUN_8)).toEqual([318, null, 407]);
  });

  it('leaves round 8 of an official result as it is', () => {
    const race = buildRace({
      segmentOverrides: { ...LIVE_LAST_ROUND, [TRANSITION_8]: { durationSec: 0 } },
    });
    expect(getComparableDurations(race).slice(RUN_8)).toEqual([300, null, 400]);
  });

  it('returns null for a relay teammate’s segment, even a timed one', () => {
    const race = buildRace({ segmentOverrides: { [SKI_ERG]: { assigned: false } } });
    expect(getComparableDurations(race)[SKI_ERG]).toBeNull();
  });

  it('returns 24 nulls for an "Only total" race', () => {
    expect(getComparableDurations({ segments: [] })).toEqual(Array(SEGMENT_COUNT).fill(null));
  });
});

describe('getMeasuredDurations', () => {
  it('returns null for an estimated segment', () => {
    const race = buildRace({ segmentOverrides: { [SKI_ERG]: { isEstimated: true } } });
    expect(getMeasuredDurations(race)[SKI_ERG]).toBeNull();
  });

  it('returns null for run 8 and wall balls when they include an estimated crossing', () => {
    const race = buildRace({
      segmentOverrides: { [TRANSITION_8]: { durationSec: 25, isEstimated: true } },
    });
    expect(getMeasuredDurations(race).slice(RUN_8)).toEqual([null, null, null]);
  });

  it('keeps run 8 and wall balls when the estimated transition 8 is 0 s', () => {
    const race = buildRace({
      segmentOverrides: {
        ...LIVE_LAST_ROUND,
        [TRANSITION_8]: { durationSec: 0, isEstimated: true },
      },
    });
    expect(getMeasuredDurations(race).slice(RUN_8)).toEqual([300, null, 400]);
  });
});

describe('mergeLastTransition', () => {
  it('gives each neighbor half of a transition 8 without crossings', () => {
    const targetsSec = [...Array<number>(RUN_8).fill(100), 300, 20, 400];
    expect(mergeLastTransition(targetsSec).slice(RUN_8)).toEqual([310, null, 410]);
  });

  it('preserves the total of any 24 durations', () => {
    const durations = fc.array(fc.nat(1800), {
      minLength: SEGMENT_COUNT,
      maxLength: SEGMENT_COUNT,
    });
    fc.assert(
      fc.property(durations, durationsSec => {
        const mergedSec = mergeLastTransition(durationsSec).map(durationSec => durationSec ?? 0);
        expect(sum(mergedSec)).toBe(sum(durationsSec));
      }),
    );
  });
});
