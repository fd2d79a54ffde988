import { getFinishDistribution, getFinishPercentile } from './finishTimes';

const QUERY = { division: 'open', sex: 'male', ageYears: 32 } as const;

describe('getFinishDistribution', () => {
  it.each([
    ['open', 'male', 14, '16-24'],
    ['open', 'female', 34, '30-34'],
    ['pro', 'male', 35, '35-39'],
    ['doubles', 'mixed', 29, '16-29'],
    ['doubles', 'female', 45, '40-49'],
    ['relay', 'male', 39, 'U40'],
    ['relay', 'female', 72, '40+'],
  ] as const)('puts %s %s at age %i in %s', (division, sex, ageYears, ageGroup) => {
    expect(getFinishDistribution({ division, sex, ageYears }).cohort).toMatchObject({
      ageGroup,
      isFallback: false,
    });
  });

  it('falls back to an open-ended group when the own group has under 100 results', () => {
    expect(getFinishDistribution({ ...QUERY, ageYears: 81 }).cohort).toMatchObject({
      ageGroup: '65+',
      isFallback: true,
    });
  });

  it('falls back to every relay team for a mixed relay', () => {
    const { cohort } = getFinishDistribution({ division: 'relay', sex: 'mixed', ageYears: 30 });

    expect(cohort).toMatchObject({ ageGroup: 'all', isFallback: true, isPooled: true });
  });
});

describe('getFinishPercentile', () => {
  it('ranks the time of the fastest tenth ahead of 90%', () => {
    const totalSec = getFinishDistribution(QUERY).p10Sec;

    expect(getFinishPercentile({ ...QUERY, totalSec }).fasterThanPercent).toBe(90);
  });

  it.each([
    [2400, 99],
    [14_400, 1],
  ])('limits a time of %i s to %i percent', (totalSec, expected) => {
    expect(getFinishPercentile({ ...QUERY, totalSec }).fasterThanPercent).toBe(expected);
  });
});
