import { test, type Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { buildRace } from '../../dev/samples/sampleRecords';
import { toLocalDate } from '../../src/domain/time/localDate';
import { captureScreen, clickControl, openApp, scrollScreen } from '../preview';

const readFixture = (name: string) => readFileSync(`src/domain/import/fixtures/${name}`, 'utf8');

async function pasteText(page: Page, text: string) {
  await page.getByLabel('Result text').fill(text);
  await clickControl(page, 'Fill in my splits');
}

test('Log Race by hand', async ({ page }) => {
  await openApp(page, 'newcomer');
  await clickControl(page, 'Type or paste');
  await captureScreen(page, 'log-race-empty');
  await page.getByLabel('Event name').fill('Autumn Open');
  await page.getByLabel('Run 1').focus();
  for (const text of ['456', '440', '509', '5']) {
    await page.keyboard.type(text);
    await page.keyboard.press('Enter');
  }
  await captureScreen(page, 'log-race-error');
  await clickControl(page, 'Only total', 'radio');
  await captureScreen(page, 'log-race-only-total');
  await clickControl(page, 'Close');
  await captureScreen(page, 'log-race-discard');
});

test('Log Race from a paste', async ({ page }) => {
  await openApp(page, 'newcomer');
  await clickControl(page, 'Type or paste');
  await clickControl(page, 'Paste official result');
  await captureScreen(page, 'log-race-paste');
  await pasteText(page, 'See you at 10:30');
  await captureScreen(page, 'log-race-paste-refused');
  await pasteText(page, readFixture('missing_station.txt'));
  await captureScreen(page, 'log-race-paste-missing');
  await page.getByLabel('Row', { exact: true }).fill('500');
  await page.getByLabel('Finish time').fill('130');
  await clickControl(page, 'Save race');
  await captureScreen(page, 'log-race-mismatch');
});

test('Log Race for a relay', async ({ page }) => {
  await openApp(page, 'relay');
  await clickControl(page, 'Type or paste');
  await clickControl(page, 'Run 1 and', 'checkbox');
  await scrollScreen(page, 300);
  await captureScreen(page, 'log-race-relay');
});

test('Log Race of a race that the free tier locks', async ({ page }) => {
  await openApp(page, 'free');
  await clickControl(page, 'Type or paste');
  await clickControl(page, /^Date/);
  await clickControl(page, 'Previous year');
  await clickControl(page, /, 14 /);
  await clickControl(page, 'Only total', 'radio');
  await page.getByLabel('Finish time').fill('14510');
  await captureScreen(page, 'log-race-will-lock');
  await clickControl(page, 'Save race');
  await captureScreen(page, 'log-race-saved-locked');
});

test('Log Race over a race that was timed live', async ({ page }) => {
  await openApp(page, { races: [buildRace({ source: 'live', date: toLocalDate(Date.now()) })] });
  await clickControl(page, 'Type or paste');
  await clickControl(page, 'Paste official result');
  await pasteText(page, readFixture('full_page.txt'));
  await clickControl(page, 'Save race');
  await captureScreen(page, 'log-race-same-day');
  await page.evaluate(() => devPhone.services.keyValueStore.setFailure('write'));
  await clickControl(page, 'Replace its splits');
  await captureScreen(page, 'log-race-save-failed');
  await page.evaluate(() => devPhone.services.keyValueStore.setFailure('none'));
  await clickControl(page, 'Save race');
  await clickControl(page, 'Replace its splits');
  await clickControl(page, 'Race options');
  await clickControl(page, 'Paste official result');
  await pasteText(page, readFixture('missing_station.txt'));
  await captureScreen(page, 'edit-race-paste-kept');
  await clickControl(page, 'Only total', 'radio');
  await scrollScreen(page, 600);
  await captureScreen(page, 'edit-race-only-total');
});
