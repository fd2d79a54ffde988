import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';

import { signIn } from './accountSteps';
import { clickControl, openApp } from './preview';

test('a race that a guest backs up appears in a second browser', async ({ page, browser }) => {
  const accountName = randomUUID();
  await openApp(page, 'free');
  await clickControl(page, 'Settings');
  await signIn(page, accountName);
  await expect(page.getByText('All backed up')).toBeVisible();
  const secondPage = await browser.newPage();
  await openApp(secondPage, 'freshInstall');

  await signIn(secondPage, accountName);
  await clickControl(secondPage, 'History', 'tab');

  await expect(secondPage.getByRole('button', { name: /Summer Series/ })).toBeVisible();
});

test('the sign-in survives a reload', async ({ page }) => {
  await openApp(page, 'newcomer');
  await clickControl(page, 'Settings');
  await signIn(page, randomUUID());
  await expect(page.getByText('All backed up')).toBeVisible();

  await page.reload();
  await clickControl(page, 'Settings');

  await expect(page.getByText('All backed up')).toBeVisible();
});

test('a guest sends no request to a server', async ({ page, baseURL }) => {
  const origins = new Set<string>();
  page.on('request', request => origins.add(new URL(request.url()).origin));
  await openApp(page, 'free');

  for (const tab of ['Plan', 'History', 'Coach', 'Home']) {
    await clickControl(page, tab, 'tab');
  }
  await clickControl(page, 'Settings');
  await expect(page.getByRole('button', { name: 'Sign in with Apple' })).toBeVisible();

  expect([...origins]).toEqual([baseURL]);
});
