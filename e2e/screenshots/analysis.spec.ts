import { test, type Page } from '@playwright/test';

import { buildRace } from '../../dev/samples/sampleRecords';
import { COURSE } from '../../src/domain/course/course';
import { captureScreen, clickControl, openApp, scrollScreen } from '../preview';

const LAST_RACE = /^Last race/;

async function openHistory(page: Page, athlete: Parameters<typeof openApp>[1]) {
  await openApp(page, athlete);
  await clickControl(page, 'History', 'tab');
}

async function captureScrolled(page: Page, distancePx: number, name: string) {
  await scrollScreen(page, distancePx);
  await captureScreen(page, name);
}

async function chooseMenuItem(page: Page, name: string) {
  await clickControl(page, 'Race options');
  await clickControl(page, name);
}

test('History without races', async ({ page }) => {
  await openHistory(page, 'newcomer');
  await captureScreen(page, 'history-empty');
});

test('History and Race Detail for a free athlete', async ({ page }) => {
  await openHistory(page, 'free');
  await captureScreen(page, 'history-free');
  await captureScrolled(page, 2000, 'history-free-locked');
  await clickControl(page, /^Autumn Open/);
  await clickControl(page, 'Weaknesses', 'radio');
  await captureScreen(page, 'race-detail-locked-analysis');
});

test('History with 100 races', async ({ page }) => {
  await openHistory(page, 'hundredRaces');
  await captureScreen(page, 'history-hundred');
  await clickControl(page, 'Sled push', 'radio');
  await captureScreen(page, 'history-station-trend');
  await clickControl(page, /^Pro$/, 'radio');
  await captureScreen(page, 'history-empty-division');
});

test('Race Detail for a subscriber', async ({ page }) => {
  await openApp(page, 'subscriber');
  await clickControl(page, LAST_RACE);
  await captureScreen(page, 'race-detail-splits');
  await clickControl(page, 'Race timeline');
  await clickControl(page, 'Weaknesses', 'radio');
  await captureScreen(page, 'race-detail-timeline');
  await clickControl(page, 'Same finish time', 'radio');
  await captureScrolled(page, 400, 'race-detail-weaknesses');
  await clickControl(page, 'Benchmarks', 'radio');
  await captureScrolled(page, 120, 'race-detail-benchmarks');
  await page.getByRole('img', { name: /^Run by run/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'race-detail-fatigue');
  await clickControl(page, 'Race options');
  await captureScreen(page, 'race-detail-menu');
  await clickControl(page, 'Delete race');
  await page.evaluate(() => devPhone.services.keyValueStore.setFailure('write'));
  await clickControl(page, /^Delete$/);
  await captureScreen(page, 'race-detail-delete-failed');
});

test('Race Detail of a race that is locked', async ({ page }) => {
  await openHistory(page, 'subscriber');
  await clickControl(page, /^First race/);
  await page.evaluate(() => devPhone.services.billing.expireSubscription());
  await page.getByText('Saved, but locked').waitFor();
  await captureScreen(page, 'race-detail-locked');
});

test('Share card', async ({ page }) => {
  await openApp(page, 'subscriber');
  await clickControl(page, LAST_RACE);
  await chooseMenuItem(page, 'Share');
  await captureScreen(page, 'share-race');
});

test('Race Detail of a relay', async ({ page }) => {
  await openApp(page, 'relay');
  await captureScreen(page, 'home-last-race');
  await clickControl(page, LAST_RACE);
  await captureScreen(page, 'race-detail-relay');
});

test('Long race names', async ({ page }) => {
  await openHistory(page, 'longNames');
  await captureScrolled(page, 300, 'history-long-names');
  await clickControl(page, /^Internationale.*1:32:10/);
  await captureScreen(page, 'race-detail-long-name');
  await chooseMenuItem(page, 'Share');
  await captureScreen(page, 'share-race-long-name');
});

test('"Only total" and incomplete races', async ({ page }) => {
  const incompleteRace = buildRace({
    name: 'Gym test',
    raceType: 'simulation',
    complete: false,
    segmentOverrides: COURSE.map(({ roundIndex }) => (roundIndex < 4 ? {} : { durationSec: null })),
  });
  const races = [
    { ...incompleteRace, totalSec: 2934 },
    buildRace({ date: '2026-06-20', name: 'Summer Series', totalSec: 5700, segments: [] }),
  ];
  await openHistory(page, { races, isSubscriber: true });
  await captureScreen(page, 'history-one-result');
  await clickControl(page, /^Summer Series/);
  await captureScreen(page, 'race-detail-only-total');
  await chooseMenuItem(page, 'Share');
  await captureScreen(page, 'share-race-only-total');
  await clickControl(page, 'Close');
  await clickControl(page, 'Back');
  await clickControl(page, /^Gym test/);
  await captureScreen(page, 'race-detail-incomplete');
});

test('A race without transition times', async ({ page }) => {
  const segmentOverrides = COURSE.map(({ kind }) =>
    kind === 'transition' ? { durationSec: null } : {},
  );
  const race = { ...buildRace({ segmentOverrides }), totalSec: 5071 };
  await openApp(page, { profile: { units: 'mi_lb' }, races: [race] });
  await clickControl(page, LAST_RACE);
  await captureScreen(page, 'race-detail-no-transitions');
  await chooseMenuItem(page, 'Share');
  await page.evaluate(() => {
    devPhone.services.imageCapture.captureView = () => Promise.reject(new Error('Capture failed'));
  });
  await clickControl(page, 'Share image');
  await captureScreen(page, 'share-race-failed');
});
