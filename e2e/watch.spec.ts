import { expect, test } from '@playwright/test';

import { openRaceSetup, RACE_STEPS_SEC } from './liveRaceSteps';
import { advanceClock, clickControl, openApp } from './preview';
import { tapThroughWatchSteps } from './watchSteps';

test.use({ viewport: { width: 800, height: 900 } });

test('sends a plan, mirrors the race on the watch and saves its result', async ({ page }) => {
  const watch = page.getByTestId('fake-watch');
  await openApp(page, { profile: { targetSec: 5400 }, isSubscriber: true }, { hasPanel: true });
  await openRaceSetup(page);

  await clickControl(page, 'Send to watch');
  await expect(page.getByText('Ready on your watch')).toBeVisible();

  await watch.getByRole('button', { name: /Race.*1:30:00/ }).click();
  await advanceClock(page, 3000);
  await tapThroughWatchSteps(page, RACE_STEPS_SEC.slice(0, 4));
  await expect(page.getByRole('heading', { name: 'Run 2 of 8' })).toBeVisible();
  await expect(page.getByTestId('elapsedClock').last()).toHaveText('10:09');

  await page.evaluate(() => devPhone.restartApp());
  await expect(page.getByText('Set up race')).toBeVisible();
  await tapThroughWatchSteps(page, RACE_STEPS_SEC.slice(4));
  await advanceClock(page, 6000);
  await expect(watch.getByText('On your iPhone')).toBeVisible();

  await page.getByLabel('Event name').fill('Berlin');
  await clickControl(page, 'Save race');
  await expect(page.getByRole('button', { name: /Berlin/ })).toContainText('1:32:10');
});
