import { buildRace } from '../../../dev/samples/sampleRecords';
import {
  compareWithPersonalBest,
  findPersonalBest,
  getPersonalBestIds,
  getSegmentBests,
} from './personalBests';

const OPEN = { division: 'open', teamType: null } as const;
const MIXED_DOUBLES = { division: 'doubles', teamType: 'mixed' } as const;
const SKI_ERG = 2;

const juneRace = buildRace({ date: '2026-06-20', totalSec: 5700 });
const novemberRace = buildRace({ date: '2026-11-14', totalSec: 5530 });

describe('findPersonalBest', () => {
  it.each([
    ['a simulation', { raceType: 'simulation' }],
    ['an incomplete race', { complete: false }],
    ['a race in another division', { division: 'pro' }],
  ] as const)('ignores %s', (_, overrides) => {
    const fasterRace = buildRace({ totalSec: 4000, ...overrides });
    expect(findPersonalBest([fasterRace, juneRace], OPEN)).toBe(juneRace);
  });

  it('ignores a race of another team type', () => {
    const race = buildRace({ division: 'doubles', teamType: 'men' });
    expect(findPersonalBest([race], MIXED_DOUBLES)).toBeNull();
  });

  it('counts an "Only total" race', () => {
    const race = buildRace({ totalSec: 5000, segments: [] });
    expect(findPersonalBest([race, juneRace], OPEN)).toBe(race);
  });

  it('keeps the earlier of two equal times', () => {
    const laterRace = buildRace({ date: '2026-12-01', totalSec: juneRace.totalSec });
    expect(findPersonalBest([laterRace, juneRace], OPEN)).toBe(juneRace);
  });
});

describe('getPersonalBestIds', () => {
  it('returns one race per category', () => {
    const doublesRace = buildRace({ ...MIXED_DOUBLES, totalSec: 6000 });
    expect(getPersonalBestIds([novemberRace, doublesRace, juneRace])).toEqual(
      new Set([novemberRace.id, doublesRace.id]),
    );
  });
});

describe('compareWithPersonalBest', () => {
  it('reports 1:32:10 after 1:35:00 as a new best by 170 s', () => {
    expect(compareWithPersonalBest([novemberRace, juneRace], novemberRace)).toEqual({
      previousBest: juneRace,
      deltaSec: -170,
      isNewPersonalBest: true,
    });
  });

  it('does not compare with a later race', () => {
    expect(compareWithPersonalBest([novemberRace, juneRace], juneRace).deltaSec).toBeNull();
  });

  it('orders two races of one day by creation time', () => {
    const secondRace = buildRace({ totalSec: 5600, createdAt: novemberRace.createdAt + 1 });
    expect(compareWithPersonalBest([secondRace, novemberRace], secondRace).deltaSec).toBe(70);
  });

  it('does not report an equal time as a new best', () => {
    const race = buildRace({ totalSec: juneRace.totalSec });
    expect(compareWithPersonalBest([juneRace], race).isNewPersonalBest).toBe(false);
  });

  it('gives a faster simulation a delta but no new best', () => {
    const race = buildRace({ totalSec: 5600, raceType: 'simulation' });
    expect(compareWithPersonalBest([juneRace], race)).toMatchObject({
      deltaSec: -100,
      isNewPersonalBest: false,
    });
  });

  it('gives an incomplete race no delta', () => {
    const race = buildRace({ totalSec: 3000, complete: false });
    expect(compareWithPersonalBest([juneRace], race).deltaSec).toBeNull();
  });
});

describe('getSegmentBests', () => {
  const measuredRace = buildRace({ segmentOverrides: { [SKI_ERG]: { durationSec: 270 } } });

  it('takes a segment’s best from a race that is not the fastest', () => {
    const slowRace = buildRace({
      totalSec: 7000,
      segmentOverrides: { [SKI_ERG]: { durationSec: 250 } },
    });
    expect(getSegmentBests([measuredRace, slowRace], OPEN)[SKI_ERG]).toBe(250);
  });

  it.each([
    ['an estimated segment', { isEstimated: true }],
    ['an unassigned segment', { assigned: false }],
  ])('ignores %s', (_, overrides) => {
    const race = buildRace({ segmentOverrides: { [SKI_ERG]: { durationSec: 200, ...overrides } } });
    expect(getSegmentBests([race, measuredRace], OPEN)[SKI_ERG]).toBe(270);
  });
});
