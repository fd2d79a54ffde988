import { fireEvent, screen } from '@testing-library/react-native';
import { sum } from 'es-toolkit/math';

import { buildRace } from '../../../dev/samples/sampleRecords';
import type { Athlete } from '../../../dev/samples/seedAthlete';
import {
  pressControl,
  readStoredRecords,
  renderApp,
  settleApp,
  typeText,
} from '../../../test/renderApp';
import { parseDuration } from '../../domain/time/parseDuration';

const SPLIT_ROW = /, (\d+:\d\d), clock /;
const TARGET_ERROR = 'Enter a time from 40:00 to 4:00:00.';

async function openRaceSetup(athlete: Athlete = {}) {
  const services = await renderApp({ profile: { targetSec: 5400 }, ...athlete });
  await pressControl(/^Set up race/);
  return services;
}

function readSplitsSec(): number[] {
  return screen.getAllByLabelText(SPLIT_ROW).map(row => {
    const [, splitText = ''] = SPLIT_ROW.exec(row.props['aria-label']) ?? [];
    return parseDuration(splitText) ?? NaN;
  });
}

describe('Race Setup', () => {
  it('acceptance 2: a target of 1:30:00 in Open shows 24 targets that sum to 5400 s', async () => {
    await openRaceSetup({ profile: { division: 'pro' } });

    await pressControl('Open', 'radio');
    await typeText('Target time', '13000');

    expect(readSplitsSec()).toHaveLength(24);
    expect(sum(readSplitsSec())).toBe(5400);
  });

  it('moves the target and its splits by a minute with the stepper', async () => {
    await openRaceSetup();

    await pressControl('One minute faster');

    expect(screen.getByLabelText('Target time')).toHaveDisplayValue('1:29:00');
    expect(screen.getByLabelText(/^Wall balls, .*, clock 1:29:00$/)).toBeOnTheScreen();
  });

  it('does not reformat or fault a target while it is being typed', async () => {
    await openRaceSetup();

    fireEvent(screen.getByLabelText('Target time'), 'focus');
    fireEvent.changeText(screen.getByLabelText('Target time'), '1300');

    expect(screen.getByLabelText('Target time')).toHaveDisplayValue('1300');
    expect(screen.queryByText(TARGET_ERROR)).not.toBeOnTheScreen();
  });

  it.each(['39:59', '4:00:01'])(
    'refuses to start with a target of %s, and says why',
    async text => {
      await openRaceSetup();

      await typeText('Target time', text);
      await pressControl('Start on phone');

      expect(screen.getByRole('alert', { name: TARGET_ERROR })).toBeOnTheScreen();
    },
  );

  it('judges a free athlete’s target by the population estimate', async () => {
    await openRaceSetup({ profile: { targetSec: 3900 }, races: [buildRace({ totalSec: 3900 })] });

    expect(screen.getByText('Ambitious target')).toBeOnTheScreen();
  });

  it('judges a subscriber’s target by their own races', async () => {
    const races = [buildRace({ totalSec: 3900 })];
    await openRaceSetup({ profile: { targetSec: 3900 }, races, isSubscriber: true });

    expect(screen.getByText('Realistic target')).toBeOnTheScreen();
  });

  it('stores the relay rounds and team type when the race starts', async () => {
    const services = await openRaceSetup();

    await pressControl('Relay', 'radio');
    await pressControl('Mixed', 'radio');
    await pressControl('Run 1 and Ski erg', 'checkbox');
    await pressControl('Start on phone');

    expect((await readStoredRecords(services)).pacingPlan).toMatchObject({
      division: 'relay',
      teamType: 'mixed',
      assignedSegments: Array.from({ length: 24 }, (_, index) => index >= 3 && index <= 5),
    });
  });

  it('refuses to start a relay without a round', async () => {
    await openRaceSetup({ profile: { division: 'relay', teamType: 'men' } });

    await pressControl('Run 1 and Ski erg', 'checkbox');
    await pressControl('Run 2 and Sled push', 'checkbox');
    await pressControl('Start on phone');

    expect(screen.getByRole('alert', { name: 'Pick at least one round.' })).toBeOnTheScreen();
  });

  it('keeps an edited target after going back', async () => {
    await openRaceSetup();
    await typeText('Target time', '12530');

    await pressControl('Back');
    await pressControl(/^Set up race/);

    expect(screen.getByLabelText('Target time')).toHaveDisplayValue('1:25:30');
  });

  it('reports a failed write and still starts the race', async () => {
    const services = await openRaceSetup();
    services.keyValueStore.setFailure('write');

    await pressControl('Start on phone');

    expect(services.toast.messages).toEqual([expect.stringContaining('didn’t save')]);
    expect(screen.queryByRole('button', { name: 'Start on phone' })).not.toBeOnTheScreen();
  });

  it('gives a subscriber more time on a weak station when tuned', async () => {
    const races = [buildRace({ segmentOverrides: { 2: { durationSec: 400 } } })];
    await openRaceSetup({ races, isSubscriber: true });
    const [, , evenSkiErgSec = NaN] = readSplitsSec();

    fireEvent(screen.getByLabelText('Tune to my splits'), 'valueChange', true);
    await settleApp();

    expect(readSplitsSec()[2]).toBeGreaterThan(evenSkiErgSec + 30);
  });

  it('offers a free athlete the upgrade in place of the tuning switch', async () => {
    await openRaceSetup({ races: [buildRace()] });

    expect(screen.getByRole('button', { name: 'Tune to my splits' })).toHaveTextContent(/Unlock/);
  });
});
