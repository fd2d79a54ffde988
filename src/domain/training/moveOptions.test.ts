import { createSessions } from '../../../test/trainingFixtures';
import { getItem } from '../getItem';
import type { LocalDate } from '../time/localDate';
import { listMoveOptions } from './moveOptions';

// Mondays, Wednesdays, Fridays and Saturdays, for a race on Sunday 4 April.
const sessions = createSessions();

function listOptions(sessionDate: LocalDate, today: LocalDate) {
  const session = getItem(
    sessions,
    sessions.findIndex(({ date }) => date === sessionDate),
  );
  return listMoveOptions(session, { sessions, raceDate: '2027-04-04', today });
}

describe('listMoveOptions', () => {
  it('offers no past day', () => {
    expect(listOptions('2027-01-13', '2027-01-12')[0]?.date).toBe('2027-01-12');
  });

  it('offers neither race day nor the day before it', () => {
    expect(listOptions('2027-03-31', '2027-03-29').at(-1)?.date).toBe('2027-04-02');
  });

  it('offers a swap on a day that holds a planned session', () => {
    const option = listOptions('2027-01-11', '2027-01-11').find(
      ({ date }) => date === '2027-01-13',
    );

    expect(option?.swappedSession?.id).toBe('session-2027-01-13');
  });

  it('offers a missed session only the free days of the next week', () => {
    const dates = listOptions('2027-01-11', '2027-01-13').map(({ date }) => date);

    expect(dates).toEqual(['2027-01-14', '2027-01-17', '2027-01-19']);
  });

  it('flags a move that puts hard sessions on consecutive days', () => {
    const flaggedDates = listOptions('2027-01-11', '2027-01-11')
      .filter(({ breaksRecovery }) => breaksRecovery)
      .map(({ date }) => date);

    expect(flaggedDates).toEqual(['2027-01-17']);
  });
});
