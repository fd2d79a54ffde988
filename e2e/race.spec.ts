import { expect, test } from '@playwright/test';

import { openRaceSetup, pressThroughSteps, RACE_STEPS_SEC, startRace } from './liveRaceSteps';
import { advanceClock, clickControl, openApp } from './preview';

test.beforeEach(async ({ page }) => {
  await openApp(page, { profile: { targetSec: 5400 } });
  await openRaceSetup(page);
  await startRace(page);
});

test('times a whole race, saves it and lists it in History', async ({ page }) => {
  await pressThroughSteps(page, RACE_STEPS_SEC);
  await advanceClock(page, 1000);
  await clickControl(page, 'See summary');
  await page.getByLabel('Event name').fill('Berlin');
  await clickControl(page, 'Save race');

  await expect(page.getByRole('button', { name: /Berlin/ })).toContainText('1:32:10');
});

test('a double tap advances exactly one step', async ({ page }) => {
  await advanceClock(page, 300_000);
  await page.evaluate(() => devPhone.services.clock.setSpeed(1));

  await page.getByTestId('advanceArea').dblclick({ delay: 60 });

  await expect(page.getByTestId('stepClock')).toHaveText('0:02');
  await expect(page.getByText('Next: ski erg', { exact: true })).toBeVisible();
});

test('a long press opens the menu without advancing', async ({ page }) => {
  await advanceClock(page, 10_000);

  await page.getByTestId('advanceArea').click({ delay: 1200 });

  await expect(page.getByRole('button', { name: /I missed a press/ })).toBeVisible();
  await expect(page.getByText('Run 1 of 8', { exact: true })).toBeAttached();
});
