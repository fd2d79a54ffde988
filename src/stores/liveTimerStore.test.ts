import { sum } from 'es-toolkit/math';

import { flushPromises } from '../../test/flushPromises';
import { startDevice } from '../../test/startDevice';
import { ON_TARGET_STEPS_SEC, TEST_PACING_PLAN } from '../../test/timerFixtures';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import type { Activity } from '../domain/timer/activity';
import { getElapsedMs, getHeartRateBpm, getStepIndex } from '../domain/timer/readings';

type Device = Awaited<ReturnType<typeof startDevice>>;

async function startRace(services = createFakeServices()) {
  const device = await startDevice({}, services);
  device.stores.liveTimer.startRace({ pacingPlan: TEST_PACING_PLAN, raceType: 'competition' });
  await flushPromises();
  device.stores.liveTimer.startClock();
  await flushPromises();
  return device;
}

async function pressAfter({ services, stores }: Device, delaySec: number) {
  services.clock.jump(delaySec * 1000);
  stores.liveTimer.advance();
  await flushPromises();
}

function getActivity({ stores }: Device): Activity {
  const { activity } = stores.liveTimer.state.getState();
  if (activity === null) {
    throw new Error('Expected a live activity');
  }
  return activity;
}

describe('recovery', () => {
  it('reopens the same race with the right clock after a kill at each of the 32 steps', async () => {
    const device = await startRace();
    const { id } = getActivity(device);

    for (const [stepIndex, stepSec] of ON_TARGET_STEPS_SEC.entries()) {
      device.stop();
      device.services.clock.jump(7000);
      await device.restart();

      const { timer, id: reopenedId } = getActivity(device);
      expect([reopenedId, getStepIndex(timer), getElapsedMs(timer)]).toEqual([
        id,
        stepIndex,
        (sum(ON_TARGET_STEPS_SEC.slice(0, stepIndex)) + 7) * 1000,
      ]);
      await pressAfter(device, stepSec - 7);
    }
  });

  it('reopens as an unsaved race after a kill within the undo window of the finish', async () => {
    const device = await startRace();
    for (const stepSec of ON_TARGET_STEPS_SEC) {
      await pressAfter(device, stepSec);
    }

    device.stop();
    device.services.clock.jump(60_000);
    await device.restart();

    expect(device.stores.raceDraft.state.getState().drafts).toMatchObject([
      { race: { totalSec: 5400, complete: true } },
    ]);
  });

  it('adds 600 s for ten minutes with the screen locked', async () => {
    const device = await startRace();

    device.services.clock.jump(600_000);
    device.services.appLifecycle.enterForeground();

    expect(getElapsedMs(getActivity(device).timer)).toBe(600_000);
  });

  it('keeps the distance of an unfinished run through a kill', async () => {
    const device = await startRace();
    device.services.locationTracker.setPace(250);
    device.services.clock.advance(100_000);
    await flushPromises();

    await device.restart();

    expect(getActivity(device).timer.currentTotals.distanceM).toBeGreaterThan(330);
  });

  it('does not reopen a dismissed race', async () => {
    const device = await startRace();

    await device.stores.liveTimer.dismiss();
    await device.restart();

    expect(device.stores.liveTimer.state.getState().activity).toBeNull();
  });

  it('stores a press whose write failed once storage works again', async () => {
    const device = await startRace();
    device.services.keyValueStore.setFailure('write');
    await pressAfter(device, 300);

    device.services.keyValueStore.setFailure('none');
    device.services.clock.advance(15_000);
    await flushPromises();
    await device.restart();

    expect(getActivity(device).timer.splits).toMatchObject([{ endElapsedMs: 300_000 }]);
  });

  it('refuses to replace a running race', async () => {
    const { stores } = await startRace();

    const isStarted = stores.liveTimer.startRace({
      pacingPlan: TEST_PACING_PLAN,
      raceType: 'simulation',
    });

    expect(isStarted).toBe(false);
  });
});

describe('cues', () => {
  it('speaks each step of a round, and the delta at the next run', async () => {
    const device = await startRace();

    for (const stepSec of [312, 20, 335, 20]) {
      await pressAfter(device, stepSec);
    }

    expect(device.services.speaker.spokenTexts).toEqual([
      'Run 1 of 8.',
      'Next: ski erg.',
      'Ski erg.',
      'Next: run 2 of 8.',
      'Run 2 of 8. 12 seconds behind.',
    ]);
  });

  it('plays the haptic but speaks nothing while muted', async () => {
    const device = await startRace();
    device.stores.preferences.setSpeechMuted(true);

    await pressAfter(device, 300);

    expect(device.services.haptics.patterns).toEqual(['step', 'step']);
    expect(device.services.speaker.spokenTexts).toEqual(['Run 1 of 8.']);
  });

  it('cuts off the current cue when muted', async () => {
    const { services, stores } = await startRace();

    stores.preferences.setSpeechMuted(true);

    expect(services.speaker.isSpeaking()).toBe(false);
  });
});

describe('sensors', () => {
  it('drops the heart rate 10 s after the sensor goes silent', async () => {
    const device = await startRace();
    device.services.heartRateMonitor.setHeartRate(165);
    device.services.clock.advance(5000);
    expect(getHeartRateBpm(getActivity(device).timer)).toBe(165);

    device.services.heartRateMonitor.setHeartRate(null);
    device.services.clock.advance(10_000);

    expect(getHeartRateBpm(getActivity(device).timer)).toBeNull();
  });

  it('stops location updates when the race ends', async () => {
    const { services, stores } = await startRace();
    expect(services.locationTracker.isTracking()).toBe(true);

    stores.liveTimer.end();
    await flushPromises();

    expect(services.locationTracker.isTracking()).toBe(false);
  });

  it('starts location updates on return from granting permission in the settings', async () => {
    const services = createFakeServices();
    services.locationTracker.setPermission('denied');
    await startRace(services);

    services.locationTracker.setPermission('granted');
    services.appLifecycle.enterForeground();
    await flushPromises();

    expect(services.locationTracker.isTracking()).toBe(true);
  });

  it('keeps timing when location updates fail to start', async () => {
    const services = createFakeServices();
    jest.spyOn(services.locationTracker, 'start').mockRejectedValue(new Error('disabled'));
    const device = await startRace(services);

    await pressAfter(device, 300);

    expect(device.stores.liveTimer.state.getState().locationStatus).toBe('unavailable');
    expect(getStepIndex(getActivity(device).timer)).toBe(1);
  });
});
