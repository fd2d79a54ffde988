import { act, fireEvent, screen } from '@testing-library/react-native';
import { intersectionWith } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import { buildRace } from '../../../dev/samples/sampleRecords';
import type { Athlete } from '../../../dev/samples/seedAthlete';
import {
  createPhone,
  launchApp,
  pressControl,
  readStoredRecords,
  renderApp,
  settleApp,
} from '../../../test/renderApp';
import { startDevice } from '../../../test/startDevice';

// Today is Monday 11 January 2027. The sample plan trains on Monday, Wednesday, Friday and Saturday.
const ATHLETE: Athlete = { profile: { raceDate: '2027-03-06' }, hasPlan: true };

async function openPlan(athlete = ATHLETE) {
  const services = await renderApp(athlete);
  await pressControl('Plan', 'tab');
  return services;
}

async function openTodaysSession() {
  const services = await openPlan();
  await pressControl('Monday, 11 January');
  return services;
}

async function enableSwitch(name: string) {
  fireEvent(screen.getByLabelText(name), 'valueChange', true);
  await settleApp();
}

describe('Plan', () => {
  it('acceptance 8: moving the race 2 weeks later regenerates future sessions and keeps completed ones', async () => {
    const services = await openTodaysSession();
    await pressControl('Mark done');
    await pressControl('Back');
    const before = (await readStoredRecords(services)).sessions;

    await pressControl('Change race date or training days');
    await pressControl(/^Race date/);
    await pressControl('Saturday, 20 March 2027');
    await pressControl('Update plan');

    const after = (await readStoredRecords(services)).sessions;
    const doneBefore = before.filter(({ status }) => status === 'done');
    const plannedBefore = before.filter(({ status }) => status === 'planned');
    expect(screen.getByText('Week 5 of 14 · 68 days to go')).toBeOnTheScreen();
    expect(screen.getByText('Today · Done')).toBeOnTheScreen();
    expect(after.filter(({ status }) => status === 'done')).toEqual(doneBefore);
    expect(intersectionWith(plannedBefore, after, isEqual)).toEqual([]);
    expect([before.at(-1)?.date, after.at(-1)?.date]).toEqual(['2027-03-03', '2027-03-17']);
  });

  it('builds a plan on the chosen weekdays', async () => {
    await openPlan({ profile: { raceDate: '2027-04-04' } });

    await pressControl('Build my plan');
    await pressControl('Friday', 'checkbox');
    await pressControl('Build my plan');

    expect(screen.getByText('0 of 47 sessions done')).toBeOnTheScreen();
  });

  it('names the day that race week adds for a weekend athlete', async () => {
    await openPlan({ profile: { raceDate: '2027-04-04', trainingWeekdays: [6, 7] } });

    await pressControl('Build my plan');

    expect(screen.getByText(/adds a short session on Wednesday/)).toBeOnTheScreen();
  });

  it('builds no plan without a race date', async () => {
    await openPlan({});

    await pressControl('Build my plan');
    await pressControl('Build my plan');

    expect(screen.getByText('Choose a race date after today.')).toBeOnTheScreen();
  });

  it('refuses a single training day', async () => {
    await openPlan({ profile: { raceDate: '2027-04-04', trainingWeekdays: [1, 3] } });

    await pressControl('Build my plan');
    await pressControl('Monday', 'checkbox');

    expect(screen.getByText('Pick 2 to 6 days.')).toBeOnTheScreen();
  });

  it('shows the sessions of the next week', async () => {
    await openPlan();

    await pressControl('Next week');

    expect(screen.getByText(/^Mon 18 Jan /)).toBeOnTheScreen();
  });

  it.each([
    ['no race date', { profile: {} }, 'Build my plan'],
    ['race day', { profile: { raceDate: '2027-01-11' } }, 'Set up race'],
    ['a date that has passed', { profile: { raceDate: '2027-01-09' } }, 'Log your result'],
    [
      'a logged race',
      { profile: { raceDate: '2027-01-09' }, races: [buildRace({ date: '2027-01-09' })] },
      'See your result',
    ],
  ])('offers the next step and a free workout for %s', async (_title, athlete, action) => {
    await openPlan(athlete);

    expect(screen.getByRole('button', { name: action })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Free workout/ })).toBeOnTheScreen();
  });
});

describe('Session Detail', () => {
  it('moves a session to another day', async () => {
    await openTodaysSession();

    await pressControl('Move');
    await pressControl(/Tuesday, 12 January/);

    expect(screen.getByText('Tuesday, 12 January')).toBeOnTheScreen();
  });

  it('puts a skipped session back', async () => {
    await openTodaysSession();

    await pressControl('Skip');
    await pressControl('Put back in my plan');

    expect(screen.getByRole('button', { name: 'Start on phone' })).toBeOnTheScreen();
  });

  it('says so when marking a session done fails', async () => {
    const services = await openTodaysSession();
    services.keyValueStore.setFailure('write');

    await pressControl('Mark done');

    expect(screen.getByRole('alert', { name: /didn’t save/ })).toBeOnTheScreen();
  });
});

describe('a free workout', () => {
  async function openFreeWorkout() {
    const services = createPhone();
    const device = await startDevice({}, services);
    await device.stores.training.saveFreeWorkout({
      startedAt: services.clock.now(),
      durationSec: 1650,
      distanceM: 5000,
      raceId: null,
      heartRateAvg: null,
    });
    device.stop();
    await launchApp(services);
    await pressControl('Plan', 'tab');
    await pressControl(/5\.00\skm/);
    return services;
  }

  it('shows its average pace', async () => {
    await openFreeWorkout();

    expect(screen.getByText('5:30 /km')).toBeOnTheScreen();
  });

  it('is deleted after a confirmation', async () => {
    const services = await openFreeWorkout();

    await pressControl('Delete workout');
    await pressControl('Delete');

    expect((await readStoredRecords(services)).sessions).toEqual([]);
  });
});

describe('Home', () => {
  it('shows the next session with its week', async () => {
    await renderApp(ATHLETE);

    expect(screen.getByText('Today · Build week 1')).toBeOnTheScreen();
  });
});

describe('Reminders', () => {
  it('opens the session of a tapped training reminder', async () => {
    const { notifier } = await renderApp(ATHLETE);
    await pressControl('Settings');
    await enableSwitch('Training reminder');

    act(() => notifier.tap(notifier.listScheduled()[0]?.id ?? ''));
    await settleApp();

    expect(screen.getByText('Wednesday, 13 January')).toBeOnTheScreen();
  });

  it('opens the session of a reminder that launched the app', async () => {
    const services = createPhone();
    services.notifier.tap('reminder/training/session-2027-01-15');

    await renderApp(ATHLETE, services);

    expect(screen.getByText('Friday, 15 January')).toBeOnTheScreen();
  });

  it('opens Log Race from the result reminder', async () => {
    const { notifier } = await renderApp(ATHLETE);

    act(() => notifier.tap('reminder/result'));
    await settleApp();

    expect(screen.getByRole('heading', { name: /^Log/ })).toBeOnTheScreen();
  });

  it('hides the reminders when notifications are denied', async () => {
    const { notifier } = await renderApp(ATHLETE);
    notifier.setPermissionAnswer('denied');
    await pressControl('Settings');

    await enableSwitch('Training reminder');

    expect(screen.queryByLabelText(/reminder$/)).toBeNull();
    expect(screen.getByRole('button', { name: /Notifications are off/ })).toBeOnTheScreen();
  });
});
