import { buildRace, buildRaces } from '../../../dev/samples/sampleRecords';
import { getStationSegmentIndex } from '../course/course';
import { getItem } from '../getItem';
import { getTypicalDurations } from '../population/segmentShares';
import type { Segment } from '../schemas/race';
import { getStationFactors, listTuningRaces } from './stationFactors';

const OPEN = { division: 'open', teamType: null } as const;
const SKI_ERG_INDEX = getStationSegmentIndex('ski_erg');
const TYPICAL_SKI_ERG_SEC = getItem(
  getTypicalDurations({ division: 'open', sex: 'male', totalSec: 5400 }),
  SKI_ERG_INDEX,
);

function getSkiErgFactor(ratio: number, overrides: Partial<Segment> = {}) {
  const skiErg = { durationSec: ratio * TYPICAL_SKI_ERG_SEC, ...overrides };
  const race = buildRace({ totalSec: 5400, segmentOverrides: { [SKI_ERG_INDEX]: skiErg } });
  return getStationFactors([race], 'male')[0];
}

describe('getStationFactors', () => {
  it('returns the square root of the ratio to finishers with the same time', () => {
    expect(getSkiErgFactor(1.44)).toBeCloseTo(1.2);
  });

  it('limits the effect of an extreme time', () => {
    expect(getSkiErgFactor(6)).toBeCloseTo(Math.SQRT2);
  });

  it.each([{ isEstimated: true }, { assigned: false }])('ignores a station with %j', overrides => {
    expect(getSkiErgFactor(1.44, overrides)).toBe(1);
  });
});

describe('listTuningRaces', () => {
  it('keeps the 3 latest races', () => {
    const races = buildRaces(5);

    expect(listTuningRaces(races, OPEN)).toEqual(races.slice(0, 3));
  });

  it.each([{ segments: [] }, { complete: false }, { division: 'pro' as const }])(
    'leaves out a race with %j',
    overrides => {
      expect(listTuningRaces([buildRace(overrides)], OPEN)).toEqual([]);
    },
  );
});
