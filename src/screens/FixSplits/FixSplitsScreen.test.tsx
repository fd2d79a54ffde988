import { screen } from '@testing-library/react-native';

import { buildRace } from '../../../dev/samples/sampleRecords';
import { openFinishSummary } from '../../../test/liveRaceSteps';
import { pressControl, readStoredRecords, renderApp, typeText } from '../../../test/renderApp';
import { ON_TARGET_STEPS_SEC } from '../../../test/timerFixtures';

/** The press that starts the ski erg came 5:30 late. */
const LATE_PRESS_STEPS_SEC = [300, 350, 5, ...ON_TARGET_STEPS_SEC.slice(3)];

async function openStoredRaceSplits() {
  const services = await renderApp({ races: [buildRace({ name: 'Berlin' })] });
  await pressControl('History', 'tab');
  await pressControl(/Berlin/);
  await pressControl('Race options');
  await pressControl(/Fix splits/);
  return services;
}

describe('Fix splits', () => {
  it('makes an unsaved race complete by moving a late press', async () => {
    const services = await openFinishSummary(LATE_PRESS_STEPS_SEC);
    expect(screen.getByText('Ski erg took 0:05. It can’t be under 0:10.')).toBeOnTheScreen();

    await pressControl('Fix splits');
    await pressControl(/Ski erg/);
    await pressControl('Move its start', 'radio');
    await typeText('Into zone 1 time', '20');
    await pressControl('Done');
    await pressControl('Apply changes');
    await pressControl('Save race');

    const [race] = (await readStoredRecords(services)).races;
    expect(race).toMatchObject({ complete: true, totalSec: 5400 });
    expect(race?.segments[2]).toMatchObject({ durationSec: 335, isEstimated: true });
  });

  it('refuses a time longer than the two splits together', async () => {
    await openFinishSummary(ON_TARGET_STEPS_SEC);
    await pressControl('Fix splits');
    await pressControl(/Run 1/);

    await typeText('Run 1 time', '600');

    expect(screen.getByText('Enter a time from 0:00 to 5:20.')).toBeOnTheScreen();
  });

  it('moves a boundary of a stored race', async () => {
    const services = await openStoredRaceSplits();

    await pressControl(/Run 1/);
    await pressControl('10 seconds earlier');
    await pressControl('Done');
    await pressControl('Apply changes');

    const [race] = (await readStoredRecords(services)).races;
    expect(race?.segments.slice(0, 2)).toMatchObject([{ durationSec: 286 }, { durationSec: 48 }]);
  });

  it('explains that a stored race with one split has nothing to fix', async () => {
    await openFinishSummary([]);
    await typeText('Event name', 'Berlin');
    await pressControl('Save as incomplete');
    await pressControl(/Berlin/);
    await pressControl('Race options');

    await pressControl(/Fix splits/);

    expect(screen.getByText('No splits to fix')).toBeOnTheScreen();
  });

  it('blocks a change that would make a complete stored race invalid', async () => {
    await openStoredRaceSplits();

    await pressControl(/Run 1/);
    await typeText('Run 1 time', '5');
    await pressControl('Done');

    expect(screen.getByText('Run 1 took 0:05. It can’t be under 0:10.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Apply changes' })).toBeDisabled();
  });
});
