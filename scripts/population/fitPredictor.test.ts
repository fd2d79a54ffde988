import { BUNDLED_MODEL } from '../../src/domain/population/bundledModel';
import { predictFinishTime } from '../../src/domain/prediction/predictFinishTime';
import { fitPredictor } from './fitPredictor';

describe('fitPredictor', () => {
  it('recovers the coefficients that generated the finishes', () => {
    const coefficients = { bestWeight: 0.5, improvement: -0.05, shrinkage: 0.2 };
    const careersSec = [[4000], [5100], [6500], [4500, 5500], [5600, 4700], [4800, 6000, 5000]];
    const cases = careersSec.map((totalsSec, athleteId) => {
      const previousRaces = totalsSec.map((totalSec, index) => ({
        date: `2025-0${index + 1}-01`,
        totalSec,
      }));
      const query = { division: 'open', sex: 'male', ageYears: 30, previousRaces } as const;
      return {
        ...query,
        athleteId,
        actualSec: predictFinishTime({ ...query, coefficients }).p50Sec,
      };
    });

    expect(fitPredictor(cases, BUNDLED_MODEL)).toEqual({
      bestWeight: expect.closeTo(0.5, 1),
      improvement: expect.closeTo(-0.05, 2),
      shrinkage: expect.closeTo(0.2, 1),
    });
  });
});
