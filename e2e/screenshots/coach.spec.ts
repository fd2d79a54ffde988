import { expect, test, type Page } from '@playwright/test';

import type { SampleAthleteName } from '../../dev/samples/sampleAthletes';
import type { Athlete } from '../../dev/samples/seedAthlete';
import { captureScreen, clickControl, openApp } from '../preview';

async function openCoach(page: Page, athlete: SampleAthleteName | Athlete) {
  await openApp(page, athlete);
  await clickControl(page, 'Coach', 'tab');
}

async function openConversation(page: Page, athlete: SampleAthleteName | Athlete = 'subscriber') {
  await openCoach(page, athlete);
  await clickControl(page, 'Agree and continue');
}

function typeQuestion(page: Page, question: string) {
  return page.getByRole('textbox', { name: 'Your question' }).fill(question);
}

async function askQuestion(page: Page, question: string, expectedText: string) {
  await typeQuestion(page, question);
  await clickControl(page, 'Send');
  await expect(page.getByText(expectedText).last()).toBeVisible();
}

test('locked', async ({ page }) => {
  await openCoach(page, 'free');
  await captureScreen(page, 'coach-locked');
});

test('conversation', async ({ page }) => {
  await openCoach(page, 'subscriber');
  await captureScreen(page, 'coach-consent');
  await clickControl(page, 'Agree and continue');
  await captureScreen(page, 'coach-empty');

  await askQuestion(page, 'Where can I find two minutes?', 'Start with');
  await captureScreen(page, 'coach-answer');
  await askQuestion(page, 'How should I pace my race?', 'start your runs at');
  await captureScreen(page, 'coach-pacing');
  await askQuestion(page, 'My knee hurts on lunges', 'emergency services');
  await captureScreen(page, 'coach-medical');

  await page.evaluate(() => devPhone.restartApp());
  await clickControl(page, 'Coach', 'tab');
  await captureScreen(page, 'coach-reopened');

  await clickControl(page, 'More');
  await captureScreen(page, 'coach-menu');
  await clickControl(page, 'What the coach sees');
  await captureScreen(page, 'coach-shared-data');
  await clickControl(page, 'Close');
  await clickControl(page, 'More');
  await clickControl(page, 'Clear conversation');
  await captureScreen(page, 'coach-clear');
});

test('sending, failed, too long and offline', async ({ page }) => {
  await openConversation(page);
  await page.route('**/coachAsk', () => undefined);
  await askQuestion(page, 'Do I fade on the runs?', 'Working it out');
  await captureScreen(page, 'coach-sending');

  await page.evaluate(() => devPhone.restartApp());
  await clickControl(page, 'Coach', 'tab');
  await captureScreen(page, 'coach-failed');

  await typeQuestion(page, 'I have a long story about my last race. '.repeat(30));
  await captureScreen(page, 'coach-too-long');

  await typeQuestion(page, 'Is 1:30 realistic?');
  await page.evaluate(() => devPhone.services.network.setOnline(false));
  await captureScreen(page, 'coach-offline');
});

test('no races', async ({ page }) => {
  await openConversation(page, { isSubscriber: true });
  await captureScreen(page, 'coach-no-races');
});

test('long race names', async ({ page }) => {
  await openConversation(page, 'longNames');
  await askQuestion(page, 'What am I best at?', 'strongest');
  await captureScreen(page, 'coach-long-names');
});
