import { test, type Page } from '@playwright/test';

import type { TimerAction } from '../../src/domain/timer/timerState';
import { openRaceSetup, RACE_STEPS_SEC } from '../liveRaceSteps';
import { advanceClock, captureScreen, clickControl, openApp, scrollScreen } from '../preview';
import { setWatchConnection } from '../watchSteps';

async function dispatchOnWatch(
  page: Page,
  action: TimerAction,
  delaysSec: readonly number[] = [0],
) {
  await page.evaluate(
    options => {
      for (const delaySec of options.delaysSec) {
        devPhone.services.clock.jump(delaySec * 1000);
        devPhone.services.watchLink.watch.dispatch(options.action);
      }
    },
    { action, delaysSec },
  );
}

test('send to watch', async ({ page }) => {
  await openApp(page, 'subscriber');
  await setWatchConnection(page, 'notPaired');
  await openRaceSetup(page);
  await captureScreen(page, 'watch-race-setup');
  await clickControl(page, 'Send to watch');
  await captureScreen(page, 'watch-not-paired');
  await setWatchConnection(page, 'notInstalled');
  await captureScreen(page, 'watch-not-installed');
  await setWatchConnection(page, 'ready', false);
  await captureScreen(page, 'watch-waiting');
  await setWatchConnection(page, 'ready');
  await captureScreen(page, 'watch-received');
});

test('send to watch as a free athlete', async ({ page }) => {
  await openApp(page, 'free');
  await openRaceSetup(page);
  await clickControl(page, 'Send to watch');
  await captureScreen(page, 'watch-received-free');
});

test('race mirror', async ({ page }) => {
  await openApp(page, 'subscriber');
  await openRaceSetup(page);
  await clickControl(page, 'Send to watch');
  await page.getByText('Ready on your watch').waitFor();
  await page.evaluate(() => {
    const { watch } = devPhone.services.watchLink;
    const option = watch.state.getState().context?.race;
    return option && watch.startCountdown(option);
  });
  await advanceClock(page, 3000);
  await dispatchOnWatch(page, { type: 'advance' }, RACE_STEPS_SEC.slice(0, 12));
  await advanceClock(page, 222_000);
  await captureScreen(page, 'watch-mirror-run');
  await dispatchOnWatch(page, { type: 'advance' }, [108]);
  await advanceClock(page, 4000);
  await captureScreen(page, 'watch-mirror-transition');
  await dispatchOnWatch(page, { type: 'advance' }, [26]);
  await clickControl(page, 'Close');
  await clickControl(page, 'Back');
  await advanceClock(page, 60_000);
  await scrollScreen(page, -2000);
  await captureScreen(page, 'watch-home-live');
  await setWatchConnection(page, 'ready', false);
  await advanceClock(page, 20_000);
  await captureScreen(page, 'watch-home-lost');
  await clickControl(page, /Watch out of range/);
  await captureScreen(page, 'watch-mirror-lost');
  await setWatchConnection(page, 'ready');
  await page.evaluate(() => devPhone.services.watchLink.watch.closeActivity());
  await captureScreen(page, 'watch-mirror-empty');
});

test('session on the watch', async ({ page }) => {
  await openApp(page, 'subscriber');
  await page.evaluate(() => devPhone.services.clock.setSpeed(0));
  await clickControl(page, /^(Today|Tomorrow|\w+day) · /i);
  await captureScreen(page, 'watch-session-detail');
  await clickControl(page, 'Start on watch');
  await captureScreen(page, 'watch-session-received');
  await advanceClock(page, 95_000);
  await captureScreen(page, 'watch-mirror-workout');
  await dispatchOnWatch(page, { type: 'pause' });
  await captureScreen(page, 'watch-mirror-paused');
});

test('unreadable message', async ({ page }) => {
  await openApp(page, 'free');
  await page.evaluate(() => devPhone.services.watchLink.addToInbox('{"version":2}'));
  await captureScreen(page, 'watch-unknown-version');
});
