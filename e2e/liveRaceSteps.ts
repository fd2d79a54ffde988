import type { Page } from '@playwright/test';

import { clickControl } from './preview';

/** Opens Race Setup and stops the app's clock, so that only the test moves it. */
export async function openRaceSetup(page: Page): Promise<void> {
  await clickControl(page, /Set up race/);
  await page.evaluate(() => devPhone.services.clock.setSpeed(0));
}

export async function startRace(page: Page): Promise<void> {
  await clickControl(page, 'Start on phone');
  await clickControl(page, 'Tap to start now');
  await page.getByTestId('advanceButton').waitFor();
}

/** Presses the advance button after each of `stepDurationsSec`. */
export async function pressThroughSteps(page: Page, stepDurationsSec: readonly number[]) {
  for (const durationSec of stepDurationsSec) {
    await page.evaluate(ms => devPhone.services.clock.jump(ms), durationSec * 1000);
    await page.getByTestId('advanceButton').click();
  }
}

/** The 32 step durations of a race of 1:32:10. */
export const RACE_STEPS_SEC = [
  [296, 18, 275, 20],
  [309, 25, 171, 30],
  [321, 28, 316, 32],
  [330, 30, 356, 32],
  [338, 33, 301, 37],
  [344, 38, 126, 40],
  [351, 46, 323, 50],
  [394, 12, 497, 11],
].flat();
