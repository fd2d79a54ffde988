import { test } from '@playwright/test';

import { toLocalDate } from '../../src/domain/time/localDate';
import { captureScreen, clickControl, openApp, scrollScreen } from '../preview';

test('Onboarding', async ({ page }) => {
  await openApp(page, 'freshInstall');
  await captureScreen(page, 'onboarding-athlete');
  await clickControl(page, 'Continue');
  await captureScreen(page, 'onboarding-athlete-errors');
  await clickControl(page, 'Female', 'radio');
  await page.getByLabel('Birth year').fill('1994');
  await clickControl(page, 'Continue');
  await captureScreen(page, 'onboarding-division');
  await clickControl(page, 'Doubles', 'radio');
  await captureScreen(page, 'onboarding-team');
  await clickControl(page, 'Continue');
  await clickControl(page, 'Race date');
  await captureScreen(page, 'onboarding-calendar');
  await clickControl(page, 'Next month');
  await clickControl(page, /, 14 /);
  await page.getByLabel('Target time').fill('130');
  await captureScreen(page, 'onboarding-goal');
});

for (const athlete of ['newcomer', 'free', 'subscriber'] as const) {
  test(`Home of a ${athlete} athlete`, async ({ page }) => {
    await openApp(page, athlete);
    await captureScreen(page, `home-${athlete}`);
  });
}

test('Home on race day', async ({ page }) => {
  await openApp(page, { profile: { raceDate: toLocalDate(Date.now()), targetSec: 5400 } });
  await captureScreen(page, 'home-race-day');
});

test('Settings', async ({ page }) => {
  await openApp(page, 'subscriber');
  await clickControl(page, 'Settings');
  await captureScreen(page, 'settings');
  await scrollScreen(page, 3000);
  await captureScreen(page, 'settings-end');
  await clickControl(page, 'Units');
  await captureScreen(page, 'settings-units');
  await clickControl(page, 'Done');
  await clickControl(page, 'Profile and next race');
  await captureScreen(page, 'edit-profile');
  await page.getByLabel('Target time').fill('500');
  await page.getByLabel('Maximum heart rate').fill('90');
  await clickControl(page, /^Save$/);
  await captureScreen(page, 'edit-profile-errors');
});

test('A failed read at launch', async ({ page }) => {
  await openApp(page, 'free');
  await page.evaluate(() => {
    devPhone.services.keyValueStore.setFailure('read');
    return devPhone.restartApp();
  });
  await captureScreen(page, 'load-failure');
});

test('A render error', async ({ page }) => {
  await openApp(page, 'free');
  page.removeAllListeners('console');
  page.removeAllListeners('pageerror');
  // An invalid time makes every screen that shows today's date throw.
  await page.evaluate(() => {
    devPhone.services.clock.now = () => NaN;
    devPhone.services.appLifecycle.enterForeground();
  });
  await page.getByText('Something went wrong').waitFor();
  await captureScreen(page, 'crash');
});
