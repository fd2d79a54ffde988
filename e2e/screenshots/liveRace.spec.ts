import { test, type Page } from '@playwright/test';

import { buildRace } from '../../dev/samples/sampleRecords';
import { openRaceSetup, pressThroughSteps, RACE_STEPS_SEC, startRace } from '../liveRaceSteps';
import { advanceClock, captureScreen, clickControl, openApp, scrollScreen } from '../preview';

const ATHLETE = { profile: { targetSec: 5400 }, races: [buildRace({ totalSec: 5700 })] };

async function finishRace(page: Page, stepDurationsSec: readonly number[]) {
  await pressThroughSteps(page, stepDurationsSec);
  await advanceClock(page, 5000);
}

async function endRace(page: Page) {
  await clickControl(page, 'Options');
  await clickControl(page, 'End race');
  await page.getByRole('dialog', { name: 'End the race here?' }).getByText('End race').click();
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
  await clickControl(page, 'Options');
  await clickControl(page, 'Discard race');
  await captureScreen(page, 'live-discard');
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

  await endRace(page);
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
  await clickControl(page, 'Close');
  await captureScreen(page, 'fix-splits-discard');
});

test('a whole relay in miles with a missed press', async ({ page }) => {
  await openApp(page, {
    profile: { targetSec: 5400, division: 'relay', teamType: 'mixed', units: 'mi_lb' },
  });
  await openRaceSetup(page);
  await startRace(page);
  await advanceClock(page, 330_000);
  await clickControl(page, 'Options');
  await clickControl(page, /I missed a press/);
  await pressThroughSteps(page, [5, ...RACE_STEPS_SEC.slice(2, 7)]);
  await captureScreen(page, 'live-handover');
  await finishRace(page, [30, 4100]);
  await captureScreen(page, 'finish-relay');
  await clickControl(page, 'Fix splits');
  await clickControl(page, /Out of zone 2/);
  await captureScreen(page, 'fix-splits-relay');
});

test('a race that ends during run 1, far behind its target', async ({ page }) => {
  await openApp(page, { profile: { targetSec: 5400 } });
  await openRaceSetup(page);
  await startRace(page);
  await advanceClock(page, 1_500_000);
  await captureScreen(page, 'live-far-behind');
  await endRace(page);
  await captureScreen(page, 'finish-one-split');
  await clickControl(page, 'Save as incomplete');
  await clickControl(page, /25:00/);
  await clickControl(page, 'Race options');
  await clickControl(page, /Fix splits/);
  await captureScreen(page, 'fix-splits-empty');
});
