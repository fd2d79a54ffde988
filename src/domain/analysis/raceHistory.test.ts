import { buildRace, buildRaces } from '../../../dev/samples/sampleRecords';
import { getAccess } from '../tiers/access';
import { selectRaceHistory } from './raceHistory';

describe('selectRaceHistory', () => {
  const proRace = buildRace({ date: '2025-01-01', division: 'pro' });
  const races = [...buildRaces(3), proRace];

  it('does not unlock an older race through the division filter', () => {
    expect(selectRaceHistory(races, getAccess('free'), 'pro')).toMatchObject({
      visibleRaces: [],
      lockedCount: 1,
    });
  });

  it('shows a subscriber every race of the division', () => {
    expect(selectRaceHistory(races, getAccess('paid'), 'pro')).toMatchObject({
      visibleRaces: [proRace],
      lockedCount: 0,
    });
  });

  it('lists each category once, most recently raced first', () => {
    expect(selectRaceHistory(races, getAccess('paid'), null).categories).toEqual([
      { division: 'open', teamType: null },
      { division: 'pro', teamType: null },
    ]);
  });
});
