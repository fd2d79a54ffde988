import { expect, test, type Page } from '@playwright/test';

import { advanceClock, captureScreen, clickControl, openApp, scrollScreen } from '../preview';

const START_TRIAL = 'Start 7-day free trial';
const TRIAL_MS = 7 * 24 * 60 * 60 * 1000;

async function openSettings(page: Page, athlete: 'free' | 'subscriber' = 'free') {
  await openApp(page, athlete);
  await clickControl(page, 'Settings');
}

function openUpgrade(page: Page) {
  return clickControl(page, /Get Splitline Plus/);
}

async function captureSection(page: Page, text: RegExp, name: string) {
  await page.getByText(text).evaluate(element => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, name);
}

test('upgrade sheet', async ({ page }) => {
  await openSettings(page);
  await captureSection(page, /on the free plan/, 'settings-subscription-free');
  await openUpgrade(page);
  await captureScreen(page, 'upgrade');

  await clickControl(page, /Monthly/, 'radio');
  for (const outcome of ['pending', 'refused'] as const) {
    await page.evaluate(next => devPhone.services.billing.setNextPurchaseOutcome(next), outcome);
    await clickControl(page, START_TRIAL);
    await captureScreen(page, `upgrade-${outcome}`);
  }
});

test('upgrade sheet without prices', async ({ page }) => {
  await openSettings(page);
  await page.evaluate(() => devPhone.services.billing.setAvailable(false));
  await openUpgrade(page);
  await captureScreen(page, 'upgrade-unavailable');

  await page.evaluate(() => devPhone.services.network.setOnline(false));
  await captureScreen(page, 'upgrade-offline');

  await page.evaluate(() => {
    devPhone.services.billing.getOffers = () => new Promise(() => undefined);
    devPhone.services.network.setOnline(true);
  });
  await captureScreen(page, 'upgrade-loading');
});

test('unverified purchase', async ({ page }) => {
  await openSettings(page);
  await page.route('**/verifyPurchase', route => route.abort());
  await openUpgrade(page);
  await clickControl(page, START_TRIAL);
  await expect(page.getByRole('button', { name: 'Check again' })).toBeVisible();
  await captureScreen(page, 'upgrade-unverified');
});

test('trial and its end', async ({ page }) => {
  await openSettings(page);
  await openUpgrade(page);
  await clickControl(page, START_TRIAL);
  await captureSection(page, /Free trial ends/, 'settings-subscription-trial');

  await advanceClock(page, TRIAL_MS);
  await captureSection(page, /Plus ended/, 'settings-subscription-ended');
});

test('a subscription that another account holds', async ({ page }) => {
  await openSettings(page);
  await page.route('**/verifyPurchase', route =>
    route.fulfill({ json: { result: { proofStatus: 'claimed', entitlement: null } } }),
  );
  await page.evaluate(async () => {
    await devPhone.services.billing.grantSubscription('yearly', false);
    await devPhone.restartApp();
  });
  await clickControl(page, 'Settings');
  await captureSection(page, /belongs to another/, 'settings-subscription-claimed');
  await openUpgrade(page);
  await captureScreen(page, 'upgrade-claimed');
});

test('paid subscription', async ({ page }) => {
  await openSettings(page, 'subscriber');
  await captureSection(page, /Renews/, 'settings-subscription-paid');
});

test('terms and privacy', async ({ page }) => {
  await openSettings(page);
  await openUpgrade(page);
  for (const document of ['Terms', 'Privacy']) {
    await clickControl(page, new RegExp(`^${document}$`));
    await captureScreen(page, `legal-${document.toLowerCase()}`);
    await scrollScreen(page, 3000);
    await captureScreen(page, `legal-${document.toLowerCase()}-end`);
    await clickControl(page, 'Back');
  }
});
