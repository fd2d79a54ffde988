import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import { SAMPLE_SENSOR } from '../../../dev/fakes/fakeHeartRateMonitor';
import {
  advanceClock,
  createPhone,
  launchApp,
  pressControl,
  readStoredRecords,
  relaunchApp,
  renderApp,
  settleApp,
} from '../../../test/renderApp';
import { startDevice } from '../../../test/startDevice';
import { createWorkoutSetup, seedSession } from '../../../test/workoutFixtures';

/** Opens the app on a workout that has just started, with a paired strap. */
async function openRunningWorkout(services = createPhone()) {
  await seedSession(services);
  const device = await startDevice({}, services);
  await device.stores.sensors.setPairedSensor(SAMPLE_SENSOR);
  device.stores.liveTimer.prepareActivity(createWorkoutSetup());
  device.stores.liveTimer.startClock();
  await settleApp();
  device.stop();
  await launchApp(services);
  return services;
}

async function endWorkout(services: FakeServices) {
  await advanceClock(services, 60_000);
  await pressControl('Options');
  await pressControl('End workout');
  await pressControl('End workout');
}

/** Starts this week's session of `title` from its detail screen. */
async function startPlannedSession(title: string, raceDate = '2027-03-06') {
  const services = await renderApp({ profile: { raceDate }, hasPlan: true });
  await pressControl('Plan', 'tab');
  await pressControl(new RegExp(`^(?!Start).*${title}`));
  await pressControl('Start on phone');
  return services;
}

describe('starting', () => {
  it('asks for notifications before timed steps, then schedules their alerts', async () => {
    const services = await startPlannedSession('Compromised run');

    await pressControl('Turn on notifications');
    await pressControl('Tap to start now');

    expect(await services.notifier.listScheduledIds()).toEqual(
      expect.arrayContaining(['workout/1']),
    );
  });

  it('does not ask for notifications again after they were skipped', async () => {
    await startPlannedSession('Compromised run');
    await pressControl('Start without them');
    await pressControl('Close');

    await pressControl('Start on phone');

    expect(screen.getByRole('button', { name: 'Tap to start now' })).toBeOnTheScreen();
  });

  it('runs a race simulation on the race timer', async () => {
    // Three weeks before a race, the current week has a simulation.
    await startPlannedSession('Race simulation', '2027-01-30');

    await pressControl('Tap to start now');

    expect(screen.getByRole('heading', { name: /^Run 1 of/ })).toBeOnTheScreen();
  });

  it('saves a free workout without a plan', async () => {
    const services = await renderApp();
    await pressControl('Plan', 'tab');
    await pressControl(/Free workout/);
    await pressControl('Tap to start now');
    await advanceClock(services, 30_000);

    await pressControl('Finish');
    await advanceClock(services, 5000);
    await pressControl('Save workout');

    expect((await readStoredRecords(services)).sessions).toMatchObject([
      { planId: null, status: 'done', result: { durationSec: 30 } },
    ]);
  });
});

describe('Live Workout', () => {
  it('moves through steps that end by time, distance and tap', async () => {
    const services = await openRunningWorkout();
    services.locationTracker.setPace(300);

    await advanceClock(services, 360_000);
    expect(screen.getByRole('heading', { name: 'Race-pace run' })).toBeOnTheScreen();
    await advanceClock(services, 130_000);
    expect(screen.getByRole('heading', { name: 'Wall balls' })).toBeOnTheScreen();
    await pressControl('Step done');
    expect(screen.getByTestId('remainingClock')).toHaveTextContent('2:00');
  });

  it('stops the clock while paused', async () => {
    const services = await openRunningWorkout();
    await advanceClock(services, 10_000);

    await pressControl('Pause');
    await advanceClock(services, 60_000);
    await pressControl('Resume');
    await advanceClock(services, 5000);

    expect(screen.getByTestId('remainingClock')).toHaveTextContent('4:45');
  });

  it('shows "--" within 10 s of a silent strap, keeps timing, and reconnects by itself', async () => {
    const services = await openRunningWorkout();
    // The measurements fall between the timer's ticks, as a real strap's do.
    await advanceClock(services, 100);
    services.heartRateMonitor.setHeartRate(152);
    await advanceClock(services, 5000);
    expect(screen.getByTestId('heartRate')).toHaveTextContent('152');

    services.heartRateMonitor.stallConnection();
    await advanceClock(services, 10_000);
    expect(screen.getByTestId('heartRate')).toHaveTextContent('--');
    expect(screen.getByTestId('elapsedClock')).toHaveTextContent('0:15');

    await advanceClock(services, 3000);
    expect(screen.getByTestId('heartRate')).toHaveTextContent('152');
  });

  it('explains denied location and keeps a manual timer', async () => {
    const services = createPhone();
    services.locationTracker.setPermission('denied');
    await openRunningWorkout(services);
    await advanceClock(services, 400_000);

    await pressControl('Next step');

    expect(screen.getByText(/Location is off/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Wall balls' })).toBeOnTheScreen();
  });
});

describe('Workout Summary', () => {
  it('reopens after a kill', async () => {
    const services = await openRunningWorkout();
    await endWorkout(services);

    await relaunchApp(services);

    expect(screen.getByText('Compromised run · 1 of 5 steps')).toBeOnTheScreen();
  });

  it('shows a failed save, and saves on the next try', async () => {
    const services = await openRunningWorkout();
    await endWorkout(services);
    services.keyValueStore.setFailure('write');
    await pressControl('Save workout');
    expect(screen.getByText(/That didn’t save/)).toBeOnTheScreen();

    services.keyValueStore.setFailure('none');
    await pressControl('Save workout');

    expect((await readStoredRecords(services)).sessions).toMatchObject([{ status: 'done' }]);
  });

  it('explains denied Health access, on iOS only', async () => {
    const services = createPhone();
    services.health.setPermission('denied');
    await openRunningWorkout(services);

    await endWorkout(services);

    expect(screen.queryAllByText(/Apple Health access is off/)).toHaveLength(
      Platform.OS === 'ios' ? 1 : 0,
    );
  });
});
