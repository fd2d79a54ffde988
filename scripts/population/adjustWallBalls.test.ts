import { adjustWallBalls } from './adjustWallBalls';
import { createTestResult } from './createTestResult';
import type { RaceResult } from './readDataFiles';

const WALL_BALLS_INDEX = 23;

function createWomensResult(wallBallsSec: number, overrides: Partial<RaceResult>): RaceResult {
  const result = createTestResult({ sex: 'female', ...overrides });
  return { ...result, durationsSec: result.durationsSec.with(WALL_BALLS_INDEX, wallBallsSec) };
}

describe('adjustWallBalls', () => {
  it('moves an old time to the time of the same rank under the current rule', () => {
    const results = [
      createWomensResult(200, { season: 6 }),
      createWomensResult(300, { season: 6 }),
      ...[280, 280, 280, 450].map(wallBallsSec => createWomensResult(wallBallsSec, { season: 7 })),
    ];

    const oldResults = adjustWallBalls(results).filter(result => result.season === 6);

    expect(oldResults.map(result => result.durationsSec[WALL_BALLS_INDEX])).toEqual([280, 450]);
  });

  it('adds a third to the time and the total when no result has the current rule', () => {
    const [result] = adjustWallBalls([createWomensResult(300, { division: 'relay', season: 6 })]);

    expect([result?.durationsSec[WALL_BALLS_INDEX], result?.totalSec]).toEqual([400, 4900]);
  });

  it('leaves Pro women unchanged', () => {
    const results = [createWomensResult(300, { division: 'pro', season: 5 })];

    expect(adjustWallBalls(results)).toEqual(results);
  });
});
