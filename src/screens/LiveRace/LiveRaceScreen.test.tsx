import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildRace } from '../../../dev/samples/sampleRecords';
import { openLiveRace, pressThroughSteps, startLiveRace } from '../../../test/liveRaceSteps';
import {
  advanceClock,
  createPhone,
  pressControl,
  readStoredRecords,
  relaunchApp,
  settleApp,
} from '../../../test/renderApp';
import { ON_TARGET_STEPS_SEC } from '../../../test/timerFixtures';

async function fireGesture(testId: 'advanceTap' | 'menuLongPress') {
  await act(async () => fireGestureHandler(getByGestureTestId(testId)));
}

describe('Live Race', () => {
  it('acceptance 3: a tap on run 1 starts the transition, with the clock and "Next: ski erg"', async () => {
    const services = await startLiveRace();
    await advanceClock(services, 302_000);

    await fireGesture('advanceTap');
    await advanceClock(services, 3000);

    expect(screen.getByRole('heading', { name: 'Transition' })).toBeOnTheScreen();
    expect(screen.getByText('Next: ski erg')).toBeOnTheScreen();
    expect(screen.getByTestId('elapsedClock')).toHaveTextContent('5:05');
    expect(screen.getByTestId('stepClock')).toHaveTextContent('0:03');
  });

  it('acceptance 4: 20 s of slow pace fires one haptic, and no second one within 60 s', async () => {
    const services = await startLiveRace();
    const countDriftHaptics = () =>
      services.haptics.patterns.filter(name => name === 'tooSlow').length;
    // The target is 5:04/km, so a pace above 5:19 is more than 5% too slow.
    services.locationTracker.setPace(304);
    await advanceClock(services, 60_000);
    services.locationTracker.setPace(400);
    await advanceClock(services, 7000);
    expect(screen.getByTestId('pace')).toHaveTextContent('5:16');
    await advanceClock(services, 1000);
    expect(screen.getByTestId('pace')).toHaveTextContent('5:48');

    await advanceClock(services, 19_000);
    expect(countDriftHaptics()).toBe(0);
    await advanceClock(services, 1000);
    expect(countDriftHaptics()).toBe(1);
    await advanceClock(services, 60_000);
    expect(countDriftHaptics()).toBe(1);
  });

  it('acceptance 5: finishing in 1:32:10 with a personal best of 1:35:00 shows −2:50', async () => {
    const services = await startLiveRace({ races: [buildRace({ totalSec: 5700 })] });

    await pressThroughSteps(services, [430, ...ON_TARGET_STEPS_SEC.slice(1)]);
    await advanceClock(services, 5000);
    await settleApp();

    expect(screen.getByText('1:32:10')).toBeOnTheScreen();
    expect(screen.getByText('−2:50')).toBeOnTheScreen();
    expect(screen.getByText('New personal best')).toBeOnTheScreen();
  });

  it('starts the clock when the countdown ends', async () => {
    const services = await openLiveRace();

    await advanceClock(services, 3000 + 4000);

    expect(screen.getByTestId('elapsedClock')).toHaveTextContent('0:04');
  });

  it('starts the clock at the end of the countdown when the phone was locked during it', async () => {
    const services = await openLiveRace();

    services.clock.jump(62_000);
    await advanceClock(services, 1000);

    expect(screen.getByTestId('elapsedClock')).toHaveTextContent('1:00');
  });

  it('stamps a slow press at its first touch', async () => {
    const services = await startLiveRace();
    await advanceClock(services, 299_800);

    fireEvent(screen.getByTestId('advanceButton'), 'pressIn');
    await advanceClock(services, 500);
    await pressControl('Enter zone');

    expect(screen.getByTestId('pace')).toHaveTextContent('5:00');
    expect(screen.getByTestId('stepClock')).toHaveTextContent('0:01');
  });

  it('restores the previous step when undo is pressed within 5 s', async () => {
    const services = await startLiveRace();
    await pressThroughSteps(services, [100]);
    await advanceClock(services, 4000);

    await pressControl('Undo');

    expect(screen.getByTestId('stepClock')).toHaveTextContent('1:44');
  });

  it('moves on one step for a missed press from the long-press menu', async () => {
    const services = await startLiveRace();
    await advanceClock(services, 320_000);

    await fireGesture('menuLongPress');
    await pressControl(/I missed a press/);

    expect(screen.getByText('Next: ski erg')).toBeOnTheScreen();
  });

  it('saves a relay with the team’s total and only the athlete’s own splits', async () => {
    const services = await startLiveRace({ profile: { division: 'relay', teamType: 'mixed' } });

    await pressThroughSteps(services, [...ON_TARGET_STEPS_SEC.slice(0, 8), 4050]);
    await advanceClock(services, 5000);
    await settleApp();
    await pressControl('Save race');

    const [race] = (await readStoredRecords(services)).races;
    expect(race).toMatchObject({ division: 'relay', complete: true, totalSec: 5400 });
    expect(race?.segments.flatMap(segment => segment.durationSec ?? [])).toEqual([
      300, 40, 335, 300, 40, 335,
    ]);
  });

  it('returns to Race Setup and releases the display after a confirmed discard', async () => {
    const services = await startLiveRace();
    expect(services.display.isHeld()).toBe(true);

    await pressControl('Options');
    await pressControl('Discard race');
    await pressControl('Discard race');

    expect(screen.getByRole('button', { name: 'Start on phone' })).toBeOnTheScreen();
    expect(services.display.isHeld()).toBe(false);
  });

  it('reopens in the running race after a kill', async () => {
    const services = await startLiveRace();
    await pressThroughSteps(services, [300, 20]);

    services.clock.jump(600_000);
    await relaunchApp(services);

    expect(screen.getByRole('heading', { name: 'Ski erg' })).toBeOnTheScreen();
    expect(screen.getByTestId('elapsedClock')).toHaveTextContent('15:20');
  });

  it('shows a failed write and keeps timing', async () => {
    const services = await startLiveRace();
    services.keyValueStore.setFailure('write');

    await pressThroughSteps(services, [300]);

    expect(screen.getByRole('alert')).toHaveTextContent(/Can’t save progress/);
    expect(screen.getByText('Next: ski erg')).toBeOnTheScreen();
  });

  it('explains a refused location permission and keeps a manual timer', async () => {
    const services = createPhone();
    services.locationTracker.setPermission('undetermined');
    services.locationTracker.setPermissionAnswer('denied');
    await openLiveRace({}, services);

    await pressControl('Use location');
    await advanceClock(services, 3000 + 12_000);

    expect(screen.getByRole('alert')).toHaveTextContent(/Location is off/);
    expect(screen.getByTestId('elapsedClock')).toHaveTextContent('0:12');
  });
});
