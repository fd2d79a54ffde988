import { test, type Page } from '@playwright/test';

import { buildRace } from '../../dev/samples/sampleRecords';
import { addCalendarDays, getIsoWeekday, toLocalDate } from '../../src/domain/time/localDate';
import { advanceClock, captureScreen, clickControl, openApp, scrollScreen } from '../preview';

const DAY_MS = 86_400_000;
const DATE_CHECK_INTERVAL_MS = 60_000;

function getDate(dayCount: number): string {
  return addCalendarDays(toLocalDate(Date.now()), dayCount);
}

function getNextSunday(minDayCount: number): string {
  return getDate(minDayCount + 7 - getIsoWeekday(getDate(minDayCount)));
}

async function openPlan(page: Page, athlete: Parameters<typeof openApp>[1]) {
  await openApp(page, athlete);
  await clickControl(page, 'Plan', 'tab');
}

async function openSession(page: Page, name: RegExp) {
  await page.getByRole('button', { name }).filter({ hasText: name }).last().click();
}

test('Plan weeks', async ({ page }) => {
  await openApp(page, 'free');
  await captureScreen(page, 'home-next-session');
  await clickControl(page, 'Plan', 'tab');
  await captureScreen(page, 'plan');
  await clickControl(page, 'Previous week');
  await captureScreen(page, 'plan-past-week');
  for (let weekCount = 0; weekCount < 8; weekCount += 1) {
    await clickControl(page, 'Next week');
  }
  await captureScreen(page, 'plan-race-week');
});

test('Plan for a year', async ({ page }) => {
  await openPlan(page, { profile: { raceDate: getDate(330) }, hasPlan: true });
  await captureScreen(page, 'plan-year');
});

test('Plan after race day', async ({ page }) => {
  await openPlan(page, { profile: { raceDate: getDate(1) }, hasPlan: true });
  for (const name of ['plan-race-day', 'plan-awaiting-result']) {
    await page.evaluate(durationMs => devPhone.services.clock.jump(durationMs), DAY_MS);
    await advanceClock(page, DATE_CHECK_INTERVAL_MS);
    await captureScreen(page, name);
  }
  const raceDate = getDate(-2);
  await openPlan(page, { profile: { raceDate }, races: [buildRace({ date: raceDate })] });
  await captureScreen(page, 'plan-finished');
});

test('Plan setup', async ({ page }) => {
  await openPlan(page, 'newcomer');
  await captureScreen(page, 'plan-no-race-date');
  await clickControl(page, 'Build my plan');
  await clickControl(page, 'Monday', 'checkbox');
  await clickControl(page, 'Wednesday', 'checkbox');
  await page.getByRole('button', { name: 'Build my plan' }).last().click();
  await captureScreen(page, 'plan-setup-errors');

  await openPlan(page, { profile: { raceDate: getDate(12) } });
  await clickControl(page, 'Build my plan');
  await captureScreen(page, 'plan-setup-taper-only');

  await openPlan(page, { profile: { raceDate: getNextSunday(70), trainingWeekdays: [6, 7] } });
  await clickControl(page, 'Build my plan');
  await page.evaluate(() => devPhone.services.keyValueStore.setFailure('write'));
  await page.getByRole('button', { name: 'Build my plan' }).last().click();
  await captureScreen(page, 'plan-setup-failed');

  await openPlan(page, 'free');
  await clickControl(page, 'Change race date or training days');
  await captureScreen(page, 'plan-setup');
  await clickControl(page, /^Race date/);
  await captureScreen(page, 'plan-setup-date');
});

test('Session detail', async ({ page }) => {
  await openPlan(page, 'free');
  await clickControl(page, 'Next week');
  await openSession(page, /Compromised run/);
  await captureScreen(page, 'session-compromised-run');
  await clickControl(page, 'Move');
  await captureScreen(page, 'session-move');
  await clickControl(page, 'Close');
  await clickControl(page, 'Skip');
  await captureScreen(page, 'session-skipped');
  await clickControl(page, /^Back$/);
  await openSession(page, /Station strength/);
  await captureScreen(page, 'session-station-strength');
  await scrollScreen(page, 500);
  await captureScreen(page, 'session-steps');
  await clickControl(page, /^Back$/);
  await clickControl(page, 'Previous week');
  await clickControl(page, 'Previous week');
  await openSession(page, /Tempo intervals/);
  await captureScreen(page, 'session-done');
  await page.evaluate(() => devPhone.services.notifier.tap('reminder/training/removed'));
  await captureScreen(page, 'session-missing');
});

test('Missed sessions and a failed edit', async ({ page }) => {
  await openPlan(page, { profile: { raceDate: getDate(40), units: 'mi_lb' }, hasPlan: true });
  await page.evaluate(durationMs => devPhone.services.clock.jump(durationMs), 14 * DAY_MS);
  await advanceClock(page, DATE_CHECK_INTERVAL_MS);
  await clickControl(page, 'Previous week');
  await captureScreen(page, 'plan-missed');
  await openSession(page, /Missed/);
  await page.evaluate(() => devPhone.services.keyValueStore.setFailure('write'));
  await clickControl(page, 'Mark done');
  await captureScreen(page, 'session-failed');
});

test('A failed rebuild', async ({ page }) => {
  await openPlan(page, 'free');
  await clickControl(page, 'Change race date or training days');
  await clickControl(page, 'Tuesday', 'checkbox');
  // The settings are written, and then their sessions are not.
  await page.evaluate(() => {
    const { keyValueStore } = devPhone.services;
    const { write } = keyValueStore;
    keyValueStore.write = pairs => write(pairs).then(() => void keyValueStore.setFailure('write'));
  });
  await clickControl(page, 'Update plan');
  await clickControl(page, 'Close');
  await captureScreen(page, 'plan-setup-discard');
  await clickControl(page, /^Discard/);
  await captureScreen(page, 'plan-rebuild-failed');
});

test('Race simulation', async ({ page }) => {
  await openPlan(page, { profile: { raceDate: getDate(20) }, hasPlan: true });
  await openSession(page, /Race simulation/);
  await captureScreen(page, 'session-simulation');
});

test('Reminders', async ({ page }) => {
  await openApp(page, 'free');
  await clickControl(page, 'Settings');
  await clickControl(page, 'Training reminder', 'switch');
  await page.getByText('Result reminder').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-reminders');
  await page.evaluate(() => {
    devPhone.services.notifier.schedule = () => Promise.reject(new Error('Simulated failure'));
  });
  await clickControl(page, 'Result reminder', 'switch');
  await page.getByText(/couldn’t be scheduled/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-reminders-failed');
  await page.evaluate(() => devPhone.services.notifier.setPermission('denied'));
  await clickControl(page, 'Result reminder', 'switch');
  await captureScreen(page, 'settings-reminders-denied');
});
