import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { buildRace } from '../dev/samples/sampleRecords';
import { seedAthlete } from '../dev/samples/seedAthlete';
import { startLiveRace } from '../test/liveRaceSteps';
import {
  advanceClock,
  createPhone,
  launchApp,
  pressControl,
  relaunchApp,
  renderApp,
  settleApp,
} from '../test/renderApp';

const DAY_MS = 24 * 3600 * 1000;

it('counts down to the race date on Home', async () => {
  await renderApp({ profile: { raceDate: '2027-03-06' } });
  expect(screen.getByRole('button', { name: /Race day/ })).toHaveTextContent(/^54days/);
});

it('updates the countdown after midnight', async () => {
  const services = await renderApp({ profile: { raceDate: '2027-03-06' } });
  await advanceClock(services, DAY_MS);
  expect(screen.getByRole('button', { name: /Race day/ })).toHaveTextContent(/^53days/);
});

it('opens the stored data on a retry after a failed read', async () => {
  const services = createPhone();
  await seedAthlete(services, { races: [buildRace()] });
  services.keyValueStore.setFailure('read');
  await launchApp(services);
  services.keyValueStore.setFailure('none');
  await pressControl('Try again');
  expect(screen.getByText('1:32:10')).toBeOnTheScreen();
});

it('reports an unreadable record in Settings', async () => {
  const services = createPhone();
  services.keyValueStore.values.set('splitline/races/broken', '{');
  await renderApp({}, services);
  await pressControl('Settings');
  expect(screen.getByText(/One saved item couldn’t be opened/)).toBeOnTheScreen();
});

async function pressHardwareBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await settleApp();
}

if (Platform.OS === 'android') {
  describe('the hardware back button', () => {
    it('opens the menu of a race that was resumed at launch', async () => {
      await relaunchApp(await startLiveRace());
      await pressHardwareBack();
      expect(screen.getByRole('heading', { name: 'Clock still running' })).toBeOnTheScreen();
    });

    it('closes an open sheet before the screen under it', async () => {
      await renderApp();
      await pressControl('Settings');
      await pressControl(/^Units/);
      await pressHardwareBack();
      expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
    });
  });
}
