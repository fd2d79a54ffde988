import { randomUUID } from 'node:crypto';
import { expect, test, type Page } from '@playwright/test';

import { captureScreen, clickControl, openApp } from '../preview';

const FIRESTORE_COMMIT_URL = /documents:commit/;

/** The account name is as long as Apple's private relay addresses. */
async function signIn(page: Page) {
  const accountName = `athlete.${randomUUID().slice(0, 18)}`;
  await page.evaluate(name => devPhone.services.appleSignIn.setAccount(name), accountName);
  await clickControl(page, 'Sign in with Apple');
}

async function captureWithoutToast(page: Page, name: string) {
  await expect(page.getByText(/Backup is on|Your data is safe/)).toBeHidden();
  await captureScreen(page, name);
}

async function captureStatus(page: Page, status: string, name: string) {
  const text = page.getByText(status).filter({ visible: true }).first();
  await text.evaluate(element => element.scrollIntoView({ block: 'center' }));
  await captureWithoutToast(page, name);
}

function setOnline(page: Page, isOnline: boolean) {
  return page.evaluate(value => devPhone.services.network.setOnline(value), isOnline);
}

test('a guest', async ({ page }) => {
  await openApp(page, 'free');
  await captureStatus(page, 'Back up your races', 'account-home-card');
  await page.evaluate(() => devPhone.services.appleSignIn.setOutcome('refused'));
  await clickControl(page, 'Sign in with Apple');
  await captureScreen(page, 'account-refused');
  await clickControl(page, 'Settings');
  await captureStatus(page, 'Account and backup', 'account-guest');
  await clickControl(page, 'Delete all data');
  await captureScreen(page, 'account-delete-guest');
});

test('a new account in Onboarding', async ({ page }) => {
  await openApp(page, 'freshInstall');
  await signIn(page);
  await captureStatus(page, 'Fill in your details', 'account-onboarding');
});

test('the backup states', async ({ page }) => {
  await openApp(page, 'free');
  await clickControl(page, 'Settings');
  const uploadRoute = new Promise<() => Promise<void>>(resolve => {
    void page.route(FIRESTORE_COMMIT_URL, route => resolve(() => route.abort()), { times: 1 });
  });
  await signIn(page);
  await captureStatus(page, 'Backing up…', 'account-syncing');
  await page.evaluate(() => devPhone.services.clock.setSpeed(0));
  const abortUpload = await uploadRoute;
  await abortUpload();
  await captureStatus(page, 'Couldn’t back up', 'account-failed');
  await setOnline(page, false);
  await captureStatus(page, 'You’re offline', 'account-offline');
  await clickControl(page, 'Sign out');
  await captureScreen(page, 'account-sign-out');
  await clickControl(page, 'Cancel');
  await setOnline(page, true);
  await captureStatus(page, 'All backed up', 'account-backed-up');
});

test('another account', async ({ page }) => {
  await openApp(page, 'free');
  await clickControl(page, 'Settings');
  await signIn(page);
  await clickControl(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await signIn(page);
  await expect(page.getByText('Add your data to this account?')).toBeVisible();
  await captureWithoutToast(page, 'account-merge');
});

test('deleting an account while offline', async ({ page }) => {
  await openApp(page, 'subscriber');
  await clickControl(page, 'Settings');
  await signIn(page);
  await expect(page.getByText('All backed up')).toBeVisible();
  await clickControl(page, 'Delete all data');
  await captureWithoutToast(page, 'account-delete');
  await setOnline(page, false);
  await clickControl(page, 'Delete everything');
  await captureScreen(page, 'account-delete-pending');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).last().click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureStatus(page, 'Account and backup', 'account-delete-status');
  await clickControl(page, 'Back');
  await captureStatus(page, 'Deletion isn’t finished', 'account-delete-notice');
});
