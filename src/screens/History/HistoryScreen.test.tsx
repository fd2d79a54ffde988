import { screen } from '@testing-library/react-native';

import { buildRace, buildRaces } from '../../../dev/samples/sampleRecords';
import type { Athlete } from '../../../dev/samples/seedAthlete';
import { pressControl, renderApp } from '../../../test/renderApp';

const ROW_INDEX = 14;

/** The oldest race is the personal best. */
const FOUR_RACES = [
  buildRace({ date: '2026-11-14', name: 'Event D', totalSec: 5530 }),
  buildRace({ date: '2026-06-20', name: 'Event C', totalSec: 5700 }),
  buildRace({ date: '2026-03-07', name: 'Event B', totalSec: 5844 }),
  buildRace({ date: '2025-11-01', name: 'Event A', totalSec: 5400 }),
];

async function openHistory(athlete: Athlete) {
  await renderApp(athlete);
  await pressControl('History', 'tab');
}

describe('History', () => {
  it('acceptance 7: shows a free athlete with 4 races 3 visible and 1 locked', async () => {
    await openHistory({ races: FOUR_RACES });

    expect(screen.getAllByText(/^Event /).map(name => name.props.children)).toEqual([
      'Event D',
      'Event C',
      'Event B',
    ]);
    expect(screen.getByRole('button', { name: /1 older race locked/ })).toBeOnTheScreen();
  });

  it('leaves a locked race out of the chart', async () => {
    await openHistory({ races: FOUR_RACES });

    expect(
      screen.getByLabelText('Trend chart of 3 races, from 1:37:24 to 1:32:10'),
    ).toBeOnTheScreen();
  });

  it('takes the personal best from a locked race', async () => {
    await openHistory({ races: FOUR_RACES });

    expect(screen.getByText('1:30:00')).toBeOnTheScreen();
  });

  it('lists only the races of the selected division', async () => {
    const proRace = buildRace({ date: '2026-12-01', name: 'Event Pro', division: 'pro' });
    await openHistory({ races: [proRace, ...FOUR_RACES], isSubscriber: true });

    await pressControl('Pro', 'radio');

    expect(screen.getByText(/^Event /)).toHaveTextContent('Event Pro');
  });

  it('charts the selected station', async () => {
    const races = [
      buildRace({ date: '2026-11-14', segmentOverrides: { [ROW_INDEX]: { durationSec: 280 } } }),
      buildRace({ date: '2026-06-20', segmentOverrides: { [ROW_INDEX]: { durationSec: 301 } } }),
    ];
    await openHistory({ races });

    await pressControl('Row', 'radio');

    expect(screen.getByLabelText('Trend chart of 2 races, from 5:01 to 4:40')).toBeOnTheScreen();
  });

  it('renders only the rows near the viewport', async () => {
    await openHistory({ races: buildRaces(60), isSubscriber: true });

    expect(screen.getAllByText(/^Race \d+$/).length).toBeLessThan(30);
  });

  it('offers to log a race when there is none', async () => {
    await openHistory({});

    await pressControl('Log a race');

    expect(screen.getByText('Paste official result')).toBeOnTheScreen();
  });
});
