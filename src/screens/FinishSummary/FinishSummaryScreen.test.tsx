import { screen } from '@testing-library/react-native';

import { buildRace } from '../../../dev/samples/sampleRecords';
import { openFinishSummary, pressThroughSteps, startLiveRace } from '../../../test/liveRaceSteps';
import {
  advanceClock,
  pressControl,
  readStoredRecords,
  relaunchApp,
  typeText,
} from '../../../test/renderApp';
import { ON_TARGET_STEPS_SEC } from '../../../test/timerFixtures';

describe('Finish Summary', () => {
  it('lists the saved race in History under its event name', async () => {
    await openFinishSummary(ON_TARGET_STEPS_SEC);

    await typeText('Event name', 'Berlin');
    await pressControl('Save race');

    expect(screen.getByRole('tab', { name: 'History', selected: true })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Berlin/ })).toBeOnTheScreen();
  });

  it('reopens the unsaved race with its edits after a kill', async () => {
    const services = await openFinishSummary(ON_TARGET_STEPS_SEC);
    await pressControl('Simulation', 'radio');

    await relaunchApp(services);

    expect(screen.getByText('1:30:00')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Simulation' })).toBeChecked();
  });

  it('shows the largest loss against the plan', async () => {
    await openFinishSummary([300, 20, 403, ...ON_TARGET_STEPS_SEC.slice(3)]);

    expect(screen.getByText('vs plan')).toBeOnTheScreen();
    expect(screen.getByText('Ski erg')).toBeOnTheScreen();
  });

  it('compares a timed doubles race with the best of the same team type only', async () => {
    const services = await startLiveRace({
      profile: { division: 'doubles', teamType: 'mixed' },
      races: [
        buildRace({ division: 'doubles', teamType: 'mixed', totalSec: 5460 }),
        buildRace({ division: 'doubles', teamType: 'men', totalSec: 4800 }),
        buildRace({ totalSec: 5000 }),
      ],
    });

    await pressThroughSteps(services, ON_TARGET_STEPS_SEC);
    await advanceClock(services, 6000);

    expect(await screen.findByText('−1:00')).toBeOnTheScreen();
  });

  it('saves a race that ended early as incomplete', async () => {
    const services = await openFinishSummary([300, 20, 335]);

    await pressControl('Save as incomplete');

    expect((await readStoredRecords(services)).races).toMatchObject([
      { complete: false, totalSec: 655 },
    ]);
  });

  it('does not offer Fix splits for a race that ended during run 1', async () => {
    await openFinishSummary([]);

    expect(screen.queryByRole('button', { name: 'Fix splits' })).not.toBeOnTheScreen();
  });

  it('shows a failed save and succeeds on the next try', async () => {
    const services = await openFinishSummary(ON_TARGET_STEPS_SEC);
    services.keyValueStore.setFailure('write');
    await pressControl('Save race');
    expect(screen.getByText(/That didn’t save/)).toBeOnTheScreen();

    services.keyValueStore.setFailure('none');
    await pressControl('Save race');

    expect((await readStoredRecords(services)).races).toMatchObject([{ totalSec: 5400 }]);
  });

  it('stores no race after a confirmed discard', async () => {
    const services = await openFinishSummary(ON_TARGET_STEPS_SEC);

    await pressControl('Close');
    await pressControl('Discard race');

    expect(screen.getByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
    expect((await readStoredRecords(services)).races).toEqual([]);
  });
});
