import { test, type Page } from '@playwright/test';
import { nextMonday } from 'date-fns/nextMonday';

import { SAMPLE_ATHLETES } from '../../dev/samples/sampleAthletes';
import { toLocalDate } from '../../src/domain/time/localDate';
import { advanceClock, captureScreen, clickControl, openApp, scrollScreen } from '../preview';

async function pressAdvance(page: Page, delaySec: number) {
  await advanceClock(page, delaySec * 1000);
  await page.getByTestId('advanceButton').click();
}

async function openStrapSearch(page: Page) {
  await openApp(page, 'newcomer');
  await clickControl(page, 'Settings');
  await clickControl(page, /Heart-rate strap/);
}

test('a planned session from the start to its summary', async ({ page }) => {
  await openApp(page, 'newcomer');
  // The sample plan has a compromised run on a Monday that is 54 days before the race.
  const monday = nextMonday(Date.now());
  await page.evaluate(
    ({ nowMs, athlete }) => {
      const { clock } = devPhone.services;
      clock.setSpeed(0);
      clock.jump(nowMs - clock.now());
      return devPhone.loadAthlete(athlete);
    },
    { nowMs: monday.getTime(), athlete: SAMPLE_ATHLETES.free(toLocalDate(monday)) },
  );
  await clickControl(page, 'Plan', 'tab');
  await page
    .getByRole('button', { name: /^Start Compromised run/ })
    .last()
    .click();
  await captureScreen(page, 'workout-alerts-prompt');
  await clickControl(page, 'Turn on notifications');
  await clickControl(page, 'Tap to start now');
  await page.evaluate(() => {
    devPhone.services.locationTracker.setPace(326);
    devPhone.services.heartRateMonitor.setHeartRate(151);
  });
  await advanceClock(page, 200_000);
  await captureScreen(page, 'workout-timed-step');
  await pressAdvance(page, 1);
  await advanceClock(page, 70_000);
  await captureScreen(page, 'workout-second-step');
  await pressAdvance(page, 1);
  await advanceClock(page, 42_000);
  await captureScreen(page, 'workout-third-step');
  await clickControl(page, 'Pause');
  await captureScreen(page, 'workout-paused');
  await clickControl(page, 'Options');
  await captureScreen(page, 'workout-menu');
  await clickControl(page, 'End workout');
  await captureScreen(page, 'workout-end');
  await clickControl(page, 'End workout');
  await captureScreen(page, 'workout-summary');
  await scrollScreen(page, 2000);
  await page.evaluate(() => devPhone.services.keyValueStore.setFailure('write'));
  await clickControl(page, 'Save workout');
  await captureScreen(page, 'workout-summary-failed');
  await clickControl(page, 'Discard');
  await captureScreen(page, 'workout-discard');
});

test('a free workout with location and Health denied', async ({ page }) => {
  await openApp(page, 'newcomer');
  await clickControl(page, 'Plan', 'tab');
  await page.evaluate(() => {
    devPhone.services.locationTracker.setPermission('denied');
    devPhone.services.health.setPermission('denied');
    devPhone.services.appLifecycle.enterForeground();
  });
  await clickControl(page, /Free workout/);
  await clickControl(page, 'Tap to start now');
  await advanceClock(page, 3_725_000);
  await captureScreen(page, 'workout-free-denied');
  await pressAdvance(page, 1);
  await captureScreen(page, 'workout-complete');
  await advanceClock(page, 5000);
  await captureScreen(page, 'workout-summary-denied');
});

test('a saved free workout', async ({ page }) => {
  await openApp(page, 'doubles');
  await clickControl(page, 'Plan', 'tab');
  await clickControl(page, /Free workout/);
  await clickControl(page, 'Tap to start now');
  await page.evaluate(() => {
    devPhone.services.locationTracker.setPace(385);
    devPhone.services.heartRateMonitor.setHeartRate(142);
  });
  await advanceClock(page, 400_000);
  await captureScreen(page, 'workout-free');
  await pressAdvance(page, 1);
  await advanceClock(page, 5000);
  await captureScreen(page, 'workout-free-summary');
  await clickControl(page, 'Save workout');
  await clickControl(page, /Today · Done/);
  await page.getByText('Workout saved').waitFor({ state: 'hidden' });
  await captureScreen(page, 'session-free-workout');
  await clickControl(page, 'Delete workout');
  await page.evaluate(() => devPhone.services.keyValueStore.setFailure('write'));
  await clickControl(page, /^Delete$/);
  await captureScreen(page, 'session-delete-failed');
});

test('pairing a strap', async ({ page }) => {
  await openStrapSearch(page);
  await captureScreen(page, 'strap-intro');
  await page.evaluate(() => devPhone.services.heartRateMonitor.setNearbySensors([]));
  await clickControl(page, 'Find my strap');
  await captureScreen(page, 'strap-searching');
  await advanceClock(page, 20_000);
  await captureScreen(page, 'strap-none-found');
  await page.evaluate(() =>
    devPhone.services.heartRateMonitor.setNearbySensors([
      { id: 'strap-1', name: 'Chest strap 7A41' },
      { id: 'strap-2', name: 'Professional dual-band heart-rate monitor 0048213377' },
      { id: 'strap-3', name: null },
    ]),
  );
  await clickControl(page, 'Search again');
  await captureScreen(page, 'strap-found');
  await clickControl(page, /Chest strap 7A41/);
  await captureScreen(page, 'strap-connecting');
  await page.evaluate(() => devPhone.services.heartRateMonitor.setHeartRate(68));
  await advanceClock(page, 1000);
  await captureScreen(page, 'strap-connected');
  await page.evaluate(() => {
    devPhone.services.heartRateMonitor.setPoweredOn(false);
    devPhone.services.heartRateMonitor.dropConnection();
    devPhone.services.appLifecycle.enterForeground();
  });
  await captureScreen(page, 'strap-bluetooth-off');
});

test('denied permissions', async ({ page }) => {
  await openStrapSearch(page);
  await page.evaluate(() => {
    devPhone.services.heartRateMonitor.setPermissionAnswer('denied');
    devPhone.services.health.setPermission('denied');
    devPhone.services.appLifecycle.enterForeground();
  });
  await clickControl(page, 'Find my strap');
  await captureScreen(page, 'strap-denied');
  await clickControl(page, 'Back');
  await page.getByText('Step alerts and reminders').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-sensors');
});
