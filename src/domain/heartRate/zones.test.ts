import { getDefaultMaxHeartRateBpm, getZoneFloorsBpm } from './zones';

describe('heart-rate zones', () => {
  it('defaults the maximum rate from age', () => {
    expect(getDefaultMaxHeartRateBpm(40)).toBe(180);
  });

  it('starts zones 2 to 5 at 60, 70, 80 and 90% of the maximum', () => {
    expect(getZoneFloorsBpm(190)).toEqual([114, 133, 152, 171]);
  });
});
