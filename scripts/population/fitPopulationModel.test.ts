import { DIVISIONS } from '../../src/domain/course/division';
import { createTestResult } from './createTestResult';
import { fitPopulationModel } from './fitPopulationModel';
import type { RaceResult } from './readDataFiles';

function createResults(count: number, overrides: Partial<RaceResult>): RaceResult[] {
  return Array.from({ length: count }, () => createTestResult(overrides));
}

/** Fits `results` together with 100 men in each division. */
function fitOpenWomen(results: RaceResult[]) {
  const men = DIVISIONS.flatMap(division => createResults(100, { division }));
  const women = results.map(result => ({ ...result, sex: 'female' as const }));
  return fitPopulationModel([...men, ...women]).open.female;
}

describe('fitPopulationModel', () => {
  it('merges finish-time bins of under 100 results into a neighbor', () => {
    const { bins } = fitOpenWomen([
      ...createResults(10, { totalSec: 3700 }),
      ...createResults(100, { totalSec: 4800 }),
      ...createResults(100, { totalSec: 5400 }),
      ...createResults(5, { totalSec: 9000 }),
    ]);

    expect(bins).toMatchObject([
      { medianTotalSec: 4800, resultCount: 110 },
      { medianTotalSec: 5400, resultCount: 105 },
    ]);
  });

  it('joins the sparse oldest age groups into one open-ended cohort', () => {
    const { cohorts } = fitOpenWomen([
      ...createResults(100, { ageGroup: '30-34' }),
      ...createResults(70, { ageGroup: '60-64' }),
      ...createResults(40, { ageGroup: '65-69' }),
    ]);

    expect(cohorts).toMatchObject([
      { ageGroup: '30-34', resultCount: 100 },
      { ageGroup: '60+', resultCount: 110 },
      { ageGroup: 'all', resultCount: 210 },
    ]);
  });

  it('pools the division for a sex with under 100 results', () => {
    expect(fitOpenWomen(createResults(36, {}))).toMatchObject({
      isPooled: true,
      cohorts: [{ ageGroup: 'all', resultCount: 136 }],
    });
  });

  it('leaves an untimed transition out of its median', () => {
    const durationsSec = createTestResult().durationsSec.with(1, null);

    const { cohorts } = fitOpenWomen([
      ...createResults(80, { durationsSec }),
      ...createResults(20, {}),
    ]);

    expect(cohorts[0]?.medianSec[1]).toBe(50);
  });

  it('names a division with too few results', () => {
    expect(() => fitPopulationModel(createResults(100, {}))).toThrow('Division pro has 0 results');
  });
});
