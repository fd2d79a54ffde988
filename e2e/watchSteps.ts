import type { Page } from '@playwright/test';

import type { WatchStatus } from '../src/services/WatchLink';

export async function setWatchConnection(page: Page, status: WatchStatus, isInRange = true) {
  await page.evaluate(connection => devPhone.services.watchLink.connection.setState(connection), {
    status,
    isInRange,
  });
}

/** Taps the fake watch after each of `stepDurationsSec`. The app's clock must be stopped. */
export async function tapThroughWatchSteps(page: Page, stepDurationsSec: readonly number[]) {
  for (const durationSec of stepDurationsSec) {
    await page.evaluate(ms => devPhone.services.clock.jump(ms), durationSec * 1000);
    await page.getByRole('button', { name: 'Watch screen' }).click({ position: { x: 60, y: 90 } });
  }
}
