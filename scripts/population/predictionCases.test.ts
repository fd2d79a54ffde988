import { listPredictionCases } from './predictionCases';
import type { RepeatFinish } from './readDataFiles';

function createFinish(date: string, overrides: Partial<RepeatFinish> = {}): RepeatFinish {
  return {
    athleteId: 1,
    division: 'open',
    sex: 'male',
    ageGroup: '30-34',
    totalSec: 5400,
    date,
    ...overrides,
  };
}

describe('listPredictionCases', () => {
  it('gives each finish only the races of earlier months', () => {
    const finishes = ['2025-09-01', '2025-04-01', '2025-09-01'].map(date => createFinish(date));

    expect(listPredictionCases(finishes)).toMatchObject([
      { previousRaces: [{ date: '2025-04-01' }] },
      { previousRaces: [{ date: '2025-04-01' }] },
    ]);
  });

  it.each([{ athleteId: 2 }, { division: 'pro' as const }])(
    'does not link finishes across %j',
    overrides => {
      expect(
        listPredictionCases([createFinish('2025-04-01'), createFinish('2025-09-01', overrides)]),
      ).toEqual([]);
    },
  );
});
