import type { Page } from '@playwright/test';

import { clickControl } from './preview';

export async function signIn(page: Page, accountName: string): Promise<void> {
  await page.evaluate(name => devPhone.services.appleSignIn.setAccount(name), accountName);
  await clickControl(page, 'Sign in with Apple');
}
