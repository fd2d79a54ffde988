import type { Entitlement } from '../schemas/entitlement';
import { getAccess, getTier, getUnlockedRaces, isRaceLocked } from './access';

const trial: Entitlement = {
  tier: 'trial',
  period: 'yearly',
  store: 'apple',
  expiresAt: 1000,
  willRenew: true,
};
const races = [{ id: 'd' }, { id: 'c' }, { id: 'b' }, { id: 'a' }];

describe('getTier', () => {
  it('is free without an entitlement', () => {
    expect(getTier(null, 0)).toBe('free');
  });

  it("is the entitlement's tier before the expiry", () => {
    expect(getTier(trial, 999)).toBe('trial');
  });

  it('is free from the expiry on, even when a renewal is expected', () => {
    expect(getTier(trial, 1000)).toBe('free');
  });
});

describe('getAccess', () => {
  it('locks every paid feature for the free tier', () => {
    expect(Object.values(getAccess('free'))).not.toContain(true);
  });

  it.each(['trial', 'paid'] as const)('unlocks every paid feature for the %s tier', tier => {
    expect(Object.values(getAccess(tier))).not.toContain(false);
  });
});

describe('race history', () => {
  it('unlocks the 3 latest races for the free tier', () => {
    expect(getUnlockedRaces(races, getAccess('free')).map(({ id }) => id)).toEqual(['d', 'c', 'b']);
  });

  it('locks the fourth latest race for the free tier', () => {
    expect(isRaceLocked('a', races, getAccess('free'))).toBe(true);
  });

  it('unlocks every race for a subscriber', () => {
    expect(isRaceLocked('a', races, getAccess('paid'))).toBe(false);
  });
});
