import { buildRace } from '../../dev/samples/sampleRecords';
import { flushPromises } from '../../test/flushPromises';
import { startDevice } from '../../test/startDevice';

const RACE_DATE = '2027-01-24';
const DAY_MS = 86_400_000;

/** The clock is at 09:00 on Monday 11 January. */
async function startWithReminder(kind: 'training' | 'result', raceDate = RACE_DATE) {
  const device = await startDevice();
  await device.stores.training.savePlanSettings({ raceDate, trainingWeekdays: [1, 3] });
  await device.stores.reminders.updateReminder(kind, { enabled: true, time: '18:30' });
  await flushPromises();
  const { notifier } = device.services;
  const listDays = async () => {
    await flushPromises();
    return notifier.listScheduled().map(({ triggerAt }) => new Date(triggerAt).getDate());
  };
  return { device, stores: device.stores, services: device.services, notifier, listDays };
}

describe('training reminders', () => {
  it('names the session at the chosen time', async () => {
    const { notifier } = await startWithReminder('training');

    expect(notifier.listScheduled()[0]).toMatchObject({
      title: 'Today: Compromised run',
      body: expect.stringMatching(/^\d × 600\sm \+ ski erg · \d+\smin$/),
      triggerAt: new Date(2027, 0, 11, 18, 30).getTime(),
    });
  });

  it('leaves out today when its time has passed', async () => {
    const { stores, listDays } = await startWithReminder('training');

    await stores.reminders.updateReminder('training', { time: '07:00' });

    expect(await listDays()).toEqual([13, 18, 20]);
  });

  it('cancels the reminder of a session that is done', async () => {
    const { stores, listDays } = await startWithReminder('training');

    await stores.training.completeSession('session-2027-01-13');

    expect(await listDays()).toEqual([11, 18, 20]);
  });

  it('follows a rebuild', async () => {
    const { stores, listDays } = await startWithReminder('training');

    await stores.profile.updateProfile({ trainingWeekdays: [2, 4] });

    expect(await listDays()).toEqual([12, 14, 19, 21]);
  });

  it('schedules the next 28 and advances them when the app returns to the foreground', async () => {
    const { services, listDays } = await startWithReminder('training', '2027-12-05');

    services.clock.jump(7 * DAY_MS);
    services.appLifecycle.enterForeground();

    const days = await listDays();
    expect([days.length, days[0]]).toEqual([28, 18]);
  });

  it('cancels only its own notifications when it is turned off', async () => {
    const { stores, notifier } = await startWithReminder('training');
    await notifier.schedule({
      id: 'workout/1',
      channel: 'workout',
      title: '',
      body: '',
      triggerAt: 0,
    });

    await stores.reminders.updateReminder('training', { enabled: false });
    await flushPromises();

    expect(await notifier.listScheduledIds()).toEqual(['workout/1']);
  });

  it('cancels every reminder when the store is cleared', async () => {
    const { stores, listDays } = await startWithReminder('training');

    await stores.reminders.clear();

    expect(await listDays()).toEqual([]);
  });

  it('reports a notification that the system refused', async () => {
    const { stores, notifier } = await startWithReminder('training');
    jest.spyOn(notifier, 'schedule').mockRejectedValue(new Error('refused'));

    await stores.reminders.updateReminder('training', { time: '19:00' });
    await flushPromises();

    expect(stores.reminders.state.getState().hasScheduleError).toBe(true);
  });
});

describe('the result reminder', () => {
  it('follows the race date to the day after it', async () => {
    const { stores, listDays } = await startWithReminder('result');

    await stores.profile.updateProfile({ raceDate: '2027-01-30' });

    expect(await listDays()).toEqual([31]);
  });

  it('is cancelled once the race is logged', async () => {
    const { stores, listDays } = await startWithReminder('result');

    await stores.races.saveRace(buildRace({ date: RACE_DATE }));

    expect(await listDays()).toEqual([]);
  });
});

describe('permission', () => {
  it('saves no reminder when the prompt is refused', async () => {
    const { stores, services } = await startDevice();
    services.notifier.setPermissionAnswer('denied');

    await stores.reminders.updateReminder('training', { enabled: true });

    expect(stores.records.state.getState().reminders).toEqual([]);
  });

  it('cancels the reminders when it is withdrawn in the system settings', async () => {
    const { services, notifier, listDays } = await startWithReminder('training');

    notifier.setPermission('denied');
    services.appLifecycle.enterForeground();

    expect(await listDays()).toEqual([]);
  });
});
