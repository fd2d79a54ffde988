import { expect, test } from '@playwright/test';

import { clickControl, openApp } from './preview';

test('a guest starts a trial, asks the coach and is answered by the Functions emulator', async ({
  page,
}) => {
  await openApp(page, 'free');
  await clickControl(page, 'Coach', 'tab');
  await clickControl(page, 'Unlock with Plus');
  await clickControl(page, 'Start 7-day free trial');
  await clickControl(page, 'Agree and continue');

  await page.getByRole('textbox', { name: 'Your question' }).fill('how were my wallballs?');
  const response = page.waitForResponse(
    candidate => candidate.url().endsWith('/coachAsk') && candidate.request().method() === 'POST',
  );
  await clickControl(page, 'Send');

  expect((await response).status()).toBe(200);
  await expect(page.getByText('You took 7:45 on wall balls')).toBeVisible();
});
