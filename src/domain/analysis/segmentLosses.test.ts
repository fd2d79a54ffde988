import { buildRace } from '../../../dev/samples/sampleRecords';
import type { Race } from '../schemas/race';
import { findTopLosses } from './segmentLosses';

const SKI_ERG = 2;
const SLED_PUSH = 5;
const ROW = 14;
const WALL_BALLS = 23;

const race = buildRace({ totalSec: 5530 });
const earlierRace = buildRace({ date: '2026-06-20', totalSec: 5400 });

/** Returns targets that `race` misses by `lossesSec`, by segment index. */
function buildTargets(lossesSec: Record<number, number>): number[] {
  return race.segments.map(
    ({ index, durationSec }) => (durationSec ?? 0) - (lossesSec[index] ?? 0),
  );
}

function findLosses(segmentTargets: number[] | null, races: Race[] = [], timedRace = race) {
  return findTopLosses({ race: timedRace, races, segmentTargets, sex: 'male' });
}

describe('findTopLosses', () => {
  it('returns the three largest losses, largest first', () => {
    const targets = buildTargets({ [SKI_ERG]: 5, [SLED_PUSH]: 26, [ROW]: 19, [WALL_BALLS]: 68 });
    expect(findLosses(targets)?.losses).toMatchObject([
      { segmentIndex: WALL_BALLS, lossSec: 68 },
      { segmentIndex: SLED_PUSH, lossSec: 26 },
      { segmentIndex: ROW, lossSec: 19 },
    ]);
  });

  it('leaves out gains and losses under half a second', () => {
    expect(findLosses(buildTargets({ [SKI_ERG]: -30, [ROW]: 0.4 }))?.losses).toEqual([]);
  });

  it('leaves out an estimated segment', () => {
    const guessedRace = buildRace({
      totalSec: race.totalSec,
      segmentOverrides: { [ROW]: { isEstimated: true } },
    });
    expect(findLosses(buildTargets({ [ROW]: 60 }), [], guessedRace)?.losses).toEqual([]);
  });

  it('prefers the pacing plan to the personal best', () => {
    expect(findLosses(buildTargets({}), [earlierRace])?.reference).toBe('plan');
  });

  it('uses the personal best without a plan', () => {
    expect(findLosses(null, [earlierRace])?.reference).toBe('personalBest');
  });

  it('uses athletes with the same finish time for a first race without a plan', () => {
    expect(findLosses(null)?.reference).toBe('sameFinishTime');
  });

  it('skips a personal best that has no splits', () => {
    expect(findLosses(null, [{ ...earlierRace, segments: [] }])?.reference).toBe('sameFinishTime');
  });

  it('returns null for an incomplete first race without a plan', () => {
    expect(findLosses(null, [], { ...race, complete: false })).toBeNull();
  });
});
