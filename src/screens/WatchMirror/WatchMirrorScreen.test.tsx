import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import type { Athlete } from '../../../dev/samples/seedAthlete';
import { advanceClock, pressControl, renderApp, settleApp } from '../../../test/renderApp';
import { createFinishedActivity } from '../../../test/timerFixtures';
import { encodeResult, endWatchActivity, startWatchRace } from '../../../test/watchFixtures';
import type { WatchStatus } from '../../services/WatchLink';

/** Uses an iPhone's services under both presets, since only an iPhone can pair a watch. */
function renderWithWatch(status: WatchStatus = 'ready', athlete: Athlete = {}) {
  const services = createFakeServices({ platform: 'ios' });
  services.watchLink.setStatus(status);
  return renderApp(athlete, services);
}

async function actOnWatch(action: () => void) {
  await act(async () => action());
  await settleApp();
}

async function sendToWatch() {
  await pressControl(/Set up race/);
  await pressControl('Send to watch');
}

it('offers the watch on iOS only', async () => {
  await renderApp();

  await pressControl(/Set up race/);

  expect(screen.queryAllByRole('button', { name: 'Send to watch' })).toHaveLength(
    Platform.OS === 'ios' ? 1 : 0,
  );
});

describe('sending to the watch', () => {
  it('explains how to pair a watch', async () => {
    await renderWithWatch('notPaired');

    await sendToWatch();

    expect(screen.getByText('No Apple Watch paired')).toBeOnTheScreen();
  });

  it('continues as soon as the watch app is installed', async () => {
    const { watchLink } = await renderWithWatch('notInstalled');
    await sendToWatch();
    expect(screen.getByText('Add Splitline to your watch')).toBeOnTheScreen();

    await actOnWatch(() => watchLink.setStatus('ready'));

    expect(screen.getByText('Ready on your watch')).toBeOnTheScreen();
  });

  it('waits for a watch that is out of range', async () => {
    const { watchLink } = await renderWithWatch('ready', { isSubscriber: true });
    await actOnWatch(() => watchLink.setInRange(false));
    await pressControl(/Set up race/);
    await pressControl('Pro', 'radio');

    await pressControl('Send to watch');

    expect(screen.getByText('Waiting for your watch')).toBeOnTheScreen();
  });

  it('offers a free athlete the upgrade for targets', async () => {
    await renderWithWatch();
    await sendToWatch();

    await pressControl(/Add your targets/);

    expect(screen.getByText('Pacing on your watch')).toBeOnTheScreen();
  });

  it('can be retried after a failure', async () => {
    const { watchLink } = await renderWithWatch();
    await pressControl(/Set up race/);
    await pressControl('Pro', 'radio');
    jest.spyOn(watchLink, 'send').mockRejectedValueOnce(new Error('Simulated send failure'));
    await pressControl('Send to watch');

    await pressControl('Try again');

    expect(screen.getByText('Ready on your watch')).toBeOnTheScreen();
  });
});

describe('starting a session on the watch', () => {
  it('opens the mirror once the watch has counted down', async () => {
    const services = await renderWithWatch('ready', {
      profile: { raceDate: '2027-03-06' },
      hasPlan: true,
    });
    await pressControl(/^Today · /);
    await pressControl('Start on watch');
    expect(screen.getByText('It’s on your watch')).toBeOnTheScreen();

    await advanceClock(services, 3000);
    await settleApp();

    expect(screen.getByRole('heading', { name: 'On your watch' })).toBeOnTheScreen();
  });
});

describe('the mirror', () => {
  async function openMirror() {
    const services = await renderWithWatch();
    await actOnWatch(() => startWatchRace(services));
    await pressControl(/Live on your watch/);
    return services;
  }

  it('shows the heart rate', async () => {
    const services = await openMirror();

    await advanceClock(services, 4000);

    expect(screen.getByLabelText(/Heart rate 16\d, zone/)).toBeOnTheScreen();
  });

  it('says when the connection is lost', async () => {
    const services = await openMirror();

    services.watchLink.setInRange(false);
    await advanceClock(services, 10_000);

    expect(screen.getByText('Connection lost')).toBeOnTheScreen();
  });

  it('gives way to Finish Summary when the result arrives', async () => {
    const services = await openMirror();

    await actOnWatch(() => endWatchActivity(services));

    expect(screen.getByLabelText('Event name')).toBeOnTheScreen();
  });
});

describe('a message from the watch', () => {
  it('opens Finish Summary only after an open form is closed', async () => {
    const { watchLink } = await renderWithWatch();
    await pressControl(/Log a race/);
    await actOnWatch(() => watchLink.addToInbox(encodeResult(createFinishedActivity())));
    expect(screen.queryByText('1:30:00')).not.toBeOnTheScreen();

    await pressControl('Close');

    expect(screen.getByText('1:30:00')).toBeOnTheScreen();
  });

  it('does not cover a race that runs on the phone', async () => {
    const { watchLink } = await renderWithWatch();
    await pressControl(/Set up race/);
    await pressControl('Start on phone');
    await pressControl('Tap to start now');

    await actOnWatch(() => watchLink.addToInbox(encodeResult(createFinishedActivity())));

    expect(screen.getByRole('button', { name: 'Enter zone' })).toBeOnTheScreen();
  });

  it('asks for an update when its version is unknown', async () => {
    const { watchLink } = await renderWithWatch();

    await actOnWatch(() => watchLink.addToInbox('{"version":2}'));

    expect(screen.getByText('Update Splitline')).toBeOnTheScreen();
  });
});
