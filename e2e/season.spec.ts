import { expect, test, type Page } from '@playwright/test';
import { sum } from 'es-toolkit/math';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { signIn } from './accountSteps';
import { openRaceSetup, RACE_STEPS_SEC } from './liveRaceSteps';
import { advanceClock, clickControl, openApp } from './preview';
import { tapThroughWatchSteps } from './watchSteps';

test.use({ viewport: { width: 800, height: 900 } });
test.setTimeout(300_000);

async function pageCalendar(page: Page, direction: 'Next' | 'Previous', monthCount: number) {
  await page.getByRole('button', { name: `${direction} month` }).click({ clickCount: monthCount });
  await clickControl(page, /, 14 /);
}

async function pasteResult(page: Page, fixtureName: string, monthsAgo: number) {
  await clickControl(page, 'Type or paste');
  await clickControl(page, 'Paste official result');
  await page
    .getByLabel('Result text')
    .fill(readFileSync(`src/domain/import/fixtures/${fixtureName}`, 'utf8'));
  await clickControl(page, 'Fill in my splits');
  await clickControl(page, /^Date/);
  await pageCalendar(page, 'Previous', monthsAgo);
  await clickControl(page, 'Save race');
  await clickControl(page, /^Back$/);
}

test('an athlete goes through a season, from onboarding to deleting their data', async ({
  page,
  browser,
}) => {
  const accountName = randomUUID();
  await openApp(page, 'freshInstall', { hasPanel: true });

  await test.step('onboard', async () => {
    await clickControl(page, /^Male/, 'radio');
    await page.getByLabel('Birth year').fill('1994');
    await clickControl(page, 'Continue');
    await clickControl(page, 'Continue');
    await clickControl(page, 'Race date');
    await pageCalendar(page, 'Next', 3);
    await page.getByLabel('Target time').fill('130');
    await clickControl(page, 'Get started');
  });

  await test.step('paste two results', async () => {
    await pasteResult(page, 'one_cell_per_line.txt', 6);
    await pasteResult(page, 'tab_separated.txt', 2);
    await expect(page.getByRole('button', { name: /Last race/ })).toContainText('−0:11');
  });

  await test.step('subscribe', async () => {
    await clickControl(page, 'Coach', 'tab');
    await clickControl(page, 'Unlock with Plus');
    await clickControl(page, 'Start 7-day free trial');
    await clickControl(page, 'Agree and continue');
  });

  await test.step('build a plan', async () => {
    await clickControl(page, 'Plan', 'tab');
    await clickControl(page, 'Build my plan');
    await clickControl(page, 'Build my plan');
    await clickControl(page, 'Home', 'tab');
  });

  await test.step('train', async () => {
    await clickControl(page, /^(Today|Tomorrow|\w+day) · /i);
    await clickControl(page, 'Start on phone');
    await clickControl(page, 'Turn on notifications');
    await clickControl(page, 'Tap to start now');
    await advanceClock(page, 900_000);
    await clickControl(page, 'Options');
    await clickControl(page, 'End workout');
    await clickControl(page, 'End workout');
    await clickControl(page, 'Save workout');
    await clickControl(page, /^Back$/);
  });

  await test.step('move the race', async () => {
    await clickControl(page, 'Plan', 'tab');
    await clickControl(page, 'Change race date');
    await clickControl(page, /^Race date/);
    await pageCalendar(page, 'Next', 1);
    await clickControl(page, 'Update plan');
    await expect(page.getByText(/^1 of \d+ sessions done/)).toBeVisible();
  });

  await test.step('race on the watch with a missed press', async () => {
    const watch = page.getByTestId('fake-watch');
    await clickControl(page, 'Home', 'tab');
    await openRaceSetup(page);
    await clickControl(page, 'Send to watch');
    await watch.getByRole('button', { name: /Race.*1:30:00/ }).click();
    await advanceClock(page, 3000);
    // The press between run 1 and its transition is missed.
    await advanceClock(page, sum(RACE_STEPS_SEC.slice(0, 2)) * 1000);
    await watch.getByRole('button', { name: 'Watch screen' }).click({ delay: 1200 });
    await clickControl(page, 'I missed a press');
    await tapThroughWatchSteps(page, [1, ...RACE_STEPS_SEC.slice(2)]);
    await advanceClock(page, 6000);
    await page.getByLabel('Event name').fill('Berlin');
    await clickControl(page, 'Save race');
    await expect(page.getByRole('button', { name: /Berlin/ })).toContainText('1:32:11');
    await page.evaluate(() => devPhone.services.clock.setSpeed(1));
  });

  await test.step('ask the coach', async () => {
    await clickControl(page, 'Coach', 'tab');
    await page.getByRole('textbox', { name: 'Your question' }).fill('where am i losing time');
    await clickControl(page, /^Send$/);
    await expect(page.getByText(/From Berlin/)).toBeVisible();
  });

  await test.step('sign in on a second device', async () => {
    await clickControl(page, 'Home', 'tab');
    await clickControl(page, 'Settings');
    await signIn(page, accountName);
    await expect(page.getByText('All backed up')).toBeVisible();
    const secondPage = await browser.newPage();
    await openApp(secondPage, 'freshInstall');
    await signIn(secondPage, accountName);
    await clickControl(secondPage, 'History', 'tab');
    await expect(secondPage.getByRole('button', { name: /Berlin/ })).toBeVisible();
    await secondPage.close();
  });

  await test.step('export', async () => {
    const download = page.waitForEvent('download');
    await clickControl(page, 'Export everything');
    expect(JSON.parse(readFileSync(await (await download).path(), 'utf8')).races).toHaveLength(3);
  });

  await test.step('delete', async () => {
    await clickControl(page, 'Delete all data');
    await clickControl(page, 'Delete everything');
    await expect(page.getByLabel('Birth year')).toBeVisible();
  });
});
