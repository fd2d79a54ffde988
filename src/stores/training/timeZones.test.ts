/** @jest-environment <rootDir>/test/timeZoneEnvironment.js */
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { flushPromises } from '../../../test/flushPromises';
import { startDevice } from '../../../test/startDevice';

declare function setTimeZone(timeZone: string): void;

const DAY_MS = 86_400_000;

/** Adds days in UTC, which has no daylight saving, independently of the code under test. */
function addUtcDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

// Each change is on a Sunday. The offsets are the UTC offsets before and after it.
describe.each([
  ['America/New_York', '2027-03-14', '-05:00', '-04:00'],
  ['America/New_York', '2027-11-07', '-04:00', '-05:00'],
  ['Europe/Berlin', '2027-03-28', '+01:00', '+02:00'],
  ['Europe/Berlin', '2027-10-31', '+02:00', '+01:00'],
  ['Pacific/Auckland', '2027-04-04', '+13:00', '+12:00'],
  ['Pacific/Auckland', '2027-09-26', '+12:00', '+13:00'],
])('in %s, at 23:30 on the Friday before the change of %s', (timeZone, sunday, before, after) => {
  const friday = addUtcDays(sunday, -2);
  const raceDate = addUtcDays(friday, 21);
  let device: Awaited<ReturnType<typeof startDevice>>;

  beforeAll(async () => {
    setTimeZone(timeZone);
    const clock = createFakeClock(Date.parse(`${friday}T23:30${before}`));
    device = await startDevice({}, createFakeServices({ clock }));
    await device.stores.training.savePlanSettings({ raceDate, trainingWeekdays: [1, 5, 6, 7] });
    await device.stores.reminders.updateReminder('training', { enabled: true, time: '07:00' });
    await device.stores.reminders.updateReminder('result', { enabled: true, time: '23:30' });
    await flushPromises();
  });

  afterAll(() => device.stop());

  it('starts a four-week plan that day for a race 21 days away', () => {
    expect(device.stores.records.state.getState().trainingPlans).toMatchObject([
      { startDate: friday, weeks: 4 },
    ]);
  });

  it('puts every session on its weekday', () => {
    const dates = device.stores.records.state.getState().sessions.map(({ date }) => date);
    const offsets = [0, 1, 2, 3, 7, 8, 9, 10, 14, 15, 16, 17];

    expect(dates).toEqual(offsets.map(offset => addUtcDays(friday, offset)));
  });

  it('reminds at 07:00 local time on both sides of the change', () => {
    const [first, second] = device.services.notifier.listScheduled();

    expect([first?.triggerAt, second?.triggerAt]).toEqual([
      Date.parse(`${addUtcDays(sunday, -1)}T07:00${before}`),
      Date.parse(`${sunday}T07:00${after}`),
    ]);
  });

  it('asks for the result at 23:30 local time on the day after the race', () => {
    expect(device.services.notifier.listScheduled().at(-1)?.triggerAt).toBe(
      Date.parse(`${addUtcDays(raceDate, 1)}T23:30${after}`),
    );
  });
});
