import { expect, test, type Page } from '@playwright/test';

import type {} from '../dev/createDevPhone';
import type { SampleAthleteName } from '../dev/samples/sampleAthletes';
import type { Athlete } from '../dev/samples/seedAthlete';
import { enlargeText } from './enlargeText';

const ANIMATION_SETTLE_MS = 800;

/** The safe areas of a 390 × 844 and of a 320 × 568 iPhone. */
const LARGE_INSETS = { top: 47, bottom: 34 };
const SMALL_INSETS = { top: 20, bottom: 0 };

/** React's development build reports how react-native-svg draws a progress ring in a browser. */
const LIBRARY_WARNING = /transform-origin/;
/** Chromium's own log line for a request that a test lets fail. */
const FAILED_REQUEST = /^Failed to load resource/;

function failOnConsoleWarnings(page: Page): void {
  page.on('pageerror', error => expect.soft(error.stack, 'uncaught error').toBeUndefined());
  page.on('console', message => {
    const text = message.text();
    const isWarning = message.type() === 'warning' || message.type() === 'error';
    if (isWarning && !LIBRARY_WARNING.test(text) && !FAILED_REQUEST.test(text)) {
      expect.soft(text, 'console warning').toBeUndefined();
    }
  });
}

/** Opens the dev entry as a sample athlete, or as a custom one, with the dev panel hidden by default. */
export async function openApp(
  page: Page,
  athlete: SampleAthleteName | Athlete,
  { hasPanel = false, isInMemory = false } = {},
): Promise<void> {
  failOnConsoleWarnings(page);
  const session = await page.context().newCDPSession(page);
  const insets = page.viewportSize()?.width === 320 ? SMALL_INSETS : LARGE_INSETS;
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  // A file change must not reload the page in the middle of a test.
  await page.routeWebSocket(/\/(hot|message)/, () => undefined);
  await page.goto(isInMemory ? '/?storage=memory' : '/');
  await page.waitForFunction(() => 'devPhone' in globalThis);
  if (!hasPanel) {
    await page.addStyleTag({ content: '[data-testid="dev-panel"] { display: none }' });
  }
  await page.evaluate(
    choice =>
      typeof choice === 'string'
        ? devPhone.loadSampleAthlete(choice)
        : devPhone.loadAthlete(choice),
    athlete,
  );
}

export async function clickControl(
  page: Page,
  name: string | RegExp,
  role: 'button' | 'tab' | 'radio' | 'checkbox' | 'switch' = 'button',
): Promise<void> {
  await page.getByRole(role, { name }).click();
}

/** Moves the app's clock forward, firing its timers. */
export async function advanceClock(page: Page, durationMs: number): Promise<void> {
  await page.evaluate(ms => devPhone.services.clock.advance(ms), durationMs);
}

/** Scrolls whatever is in the middle of the screen. */
export async function scrollScreen(page: Page, distancePx: number): Promise<void> {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, distancePx);
}

/** Saves `screenshots/<project>/<name>.png`. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
  const directory = test.info().project.name.replace('screenshots-', '');
  const restoreText = directory === 'large-text' ? await enlargeText(page) : null;
  await page.screenshot({ path: `screenshots/${directory}/${name}.png` });
  await restoreText?.();
}
