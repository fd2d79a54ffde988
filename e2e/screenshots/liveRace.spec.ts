import { test, type Page } from '@playwright/test';

import { buildRace } from '../../dev/samples/sampleRecords';
import { openRaceSetup, pressThroughSteps, RACE_STEPS_SEC, startRace } from '../liveRaceSteps';
import { advanceClock, captureScreen, clickControl, openApp, scrollScreen } from '../preview';

const ATHLETE = { profile: { targetSec: 5400 }, races: [buildRace({ totalSec: 5700 })] };

async function finishRace(page: Page, stepDurationsSec: readonly number[]) {
  await pressThroughSteps(page, stepDurationsSec);
  await advanceClock(page, 5000);
}

test('a race from the start to a personal best', async ({ page }) => {
  await openApp(page, ATHLETE);
  await openRaceSetup(page);
  await page.evaluate(() => devPhone.services.locationTracker.setPermission('undetermined'));
  await clickControl(page, 'Start on phone');
  await captureScreen(page, 'live-location-prompt');
  await clickControl(page, 'Use location');
  await captureScreen(page, 'live-countdown');
  await clickControl(page, 'Tap to start now');

  await pressThroughSteps(page, RACE_STEPS_SEC.slice(0, 12));
  await page.evaluate(() => {
    devPhone.services.locationTracker.setPace(326);
    devPhone.services.heartRateMonitor.setHeartRate(164);
  });
  await advanceClock(page, 222_000);
  await captureScreen(page, 'live-run');
  await pressThroughSteps(page, [108]);
  await advanceClock(page, 3000);
  await captureScreen(page, 'live-transition');
  await pressThroughSteps(page, [27]);
  await advanceClock(page, 350_000);
  await captureScreen(page, 'live-station');

  await clickControl(page, 'Options');
  await captureScreen(page, 'live-menu');
  await clickControl(page, 'End race');
  await captureScreen(page, 'live-end');
  await clickControl(page, 'Keep racing');

  await pressThroughSteps(page, [6, ...RACE_STEPS_SEC.slice(15)]);
  await captureScreen(page, 'live-finished');
  await advanceClock(page, 5000);
  await captureScreen(page, 'finish-personal-best');
  await scrollScreen(page, 2000);
  await captureScreen(page, 'finish-details');
  await clickControl(page, 'Close');
  await captureScreen(page, 'finish-discard');
});

test('a relay without location that ends early', async ({ page }) => {
  await openApp(page, { profile: { targetSec: 5400, division: 'relay', teamType: 'mixed' } });
  await openRaceSetup(page);
  await page.evaluate(() => devPhone.services.locationTracker.setPermission('denied'));
  await startRace(page);
  await captureScreen(page, 'live-location-denied');
  await pressThroughSteps(page, RACE_STEPS_SEC.slice(0, 8));
  await page.evaluate(() => devPhone.services.keyValueStore.setFailure('write'));
  await advanceClock(page, 3_700_000);
  await captureScreen(page, 'live-teammate-write-error');

  await clickControl(page, 'Options');
  await clickControl(page, 'End race');
  await page.getByRole('dialog', { name: 'End the race here?' }).getByText('End race').click();
  await clickControl(page, 'Save as incomplete');
  await captureScreen(page, 'finish-ended-write-error');
});

test('a race with a late press', async ({ page }) => {
  await openApp(page, ATHLETE);
  await openRaceSetup(page);
  await startRace(page);
  await finishRace(page, [296, 288, 5, ...RACE_STEPS_SEC.slice(3)]);
  await captureScreen(page, 'finish-invalid');
  await clickControl(page, 'Fix splits');
  await captureScreen(page, 'fix-splits');
  await clickControl(page, /Ski erg/);
  await clickControl(page, 'Move its start', 'radio');
  await page.getByRole('textbox', { name: 'Into zone 1' }).fill('900');
  await clickControl(page, 'Done');
  await captureScreen(page, 'fix-splits-editor-error');
  await page.getByRole('textbox', { name: 'Into zone 1' }).fill('18');
  await captureScreen(page, 'fix-splits-editor');
  await clickControl(page, 'Done');
  await captureScreen(page, 'fix-splits-changed');
});
