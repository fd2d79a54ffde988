import { test } from '@playwright/test';

import { captureScreen, clickControl, openApp, scrollScreen } from '../preview';

const SET_UP_RACE = /^Set up race/;
const PREDICTOR = /^Predictor/;

test('Race Setup for a subscriber', async ({ page }) => {
  await openApp(page, 'subscriber');
  await clickControl(page, SET_UP_RACE);
  await captureScreen(page, 'race-setup');
  await clickControl(page, 'Tune to my splits', 'switch');
  await scrollScreen(page, 2000);
  await captureScreen(page, 'race-setup-tuned-end');
});

test('Race Setup for a newcomer', async ({ page }) => {
  await openApp(page, 'newcomer');
  await clickControl(page, SET_UP_RACE);
  await clickControl(page, 'Relay', 'radio');
  await captureScreen(page, 'race-setup-relay');
  await scrollScreen(page, 520);
  await captureScreen(page, 'race-setup-relay-splits');
  await clickControl(page, 'Open', 'radio');
  await page.getByRole('textbox', { name: 'Target time' }).fill('5');
  await captureScreen(page, 'race-setup-typing');
  await page.getByRole('textbox', { name: 'Target time' }).blur();
  await captureScreen(page, 'race-setup-error');
});

for (const athlete of ['newcomer', 'free', 'subscriber', 'doubles'] as const) {
  test(`Predictor for the ${athlete} sample`, async ({ page }) => {
    await openApp(page, athlete);
    await page.getByRole('button', { name: PREDICTOR }).scrollIntoViewIfNeeded();
    await captureScreen(page, `predictor-card-${athlete}`);
    await clickControl(page, PREDICTOR);
    await captureScreen(page, `predictor-${athlete}`);
    await scrollScreen(page, 2000);
    await captureScreen(page, `predictor-${athlete}-end`);
  });
}

test('Predictor with a wider cohort and an off-scale target', async ({ page }) => {
  await openApp(page, { profile: { birthYear: 1950, targetSec: 3000 }, isSubscriber: true });
  await clickControl(page, PREDICTOR);
  await captureScreen(page, 'predictor-fallback');
});
