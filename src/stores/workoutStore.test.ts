import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { startDevice } from '../../test/startDevice';
import { createFinishedActivity, TEST_PACING_PLAN } from '../../test/timerFixtures';
import { flushPromises } from '../../test/flushPromises';
import {
  createWorkout,
  createWorkoutSetup,
  seedSession,
  WORKOUT_START_AT_MS,
} from '../../test/workoutFixtures';

type Device = Awaited<ReturnType<typeof startPhone>>;

async function startPhone(platform: 'ios' | 'android' = 'ios') {
  const services = createFakeServices({ platform });
  services.notifier.setPermission('granted');
  services.health.setPermission('granted');
  await seedSession(services);
  return startDevice({}, services);
}

async function startWorkout(platform?: 'ios' | 'android') {
  const device = await startPhone(platform);
  device.stores.liveTimer.prepareActivity(createWorkoutSetup());
  device.stores.liveTimer.startClock();
  await flushPromises();
  return device;
}

async function endAfter({ services, stores }: Device, durationSec: number) {
  services.clock.advance(durationSec * 1000);
  stores.liveTimer.end();
  await flushPromises();
}

const listSessions = ({ stores }: Device) => stores.records.state.getState().sessions;

async function listAlerts({ services }: Device) {
  await flushPromises();
  return services.notifier
    .listScheduled()
    .map(({ title, triggerAt }) => [title, (triggerAt - WORKOUT_START_AT_MS) / 1000]);
}

describe('saving the live workout', () => {
  it('marks the session done with its average heart rate', async () => {
    const device = await startWorkout();
    device.services.heartRateMonitor.setHeartRate(140);
    device.services.clock.advance(30_000);
    device.services.heartRateMonitor.setHeartRate(160);
    await endAfter(device, 30);

    await device.stores.workout.saveLiveWorkout();

    expect(listSessions(device)).toMatchObject([
      { status: 'done', heartRateAvg: 150, result: { durationSec: 60 } },
    ]);
  });

  it('keeps the workout through a failed write and a kill', async () => {
    const device = await startWorkout();
    await endAfter(device, 60);
    device.services.keyValueStore.setFailure('write');
    await expect(device.stores.workout.saveLiveWorkout()).rejects.toThrow();
    device.services.keyValueStore.setFailure('none');

    await device.restart();
    await device.stores.workout.saveLiveWorkout();

    expect(listSessions(device)).toMatchObject([{ status: 'done', result: { durationSec: 60 } }]);
  });

  it('refuses a workout that is still running', async () => {
    const { stores } = await startWorkout();

    await expect(stores.workout.saveLiveWorkout()).rejects.toThrow('no finished workout');
  });
});

describe('saving a workout from the watch', () => {
  const END = [{ type: 'end', delaySec: 60 }] as const;

  it('does not restore a deleted workout when the watch repeats it after a restart', async () => {
    const device = await startPhone();
    const workout = createWorkout(END, { setup: createWorkoutSetup(null) });
    await device.stores.workout.saveFinishedWorkout(workout);
    await device.stores.training.deleteFreeWorkout(`workout-${WORKOUT_START_AT_MS}`);
    await device.restart();

    await device.stores.workout.saveFinishedWorkout(workout);

    expect(listSessions(device)).toMatchObject([{ id: 'test-session' }]);
  });

  it('keeps both results of a session that was timed twice', async () => {
    const device = await startPhone();
    const laterStartAtMs = WORKOUT_START_AT_MS + 3_600_000;

    await device.stores.workout.saveFinishedWorkout(createWorkout(END));
    await device.stores.workout.saveFinishedWorkout(
      createWorkout(END, { id: 'workout-2', startAtMs: laterStartAtMs }),
    );

    expect(new Set(listSessions(device).map(({ result }) => result?.startedAt))).toEqual(
      new Set([WORKOUT_START_AT_MS, laterStartAtMs]),
    );
  });

  it('leaves Health to the watch', async () => {
    const { stores, services } = await startPhone();

    await stores.workout.saveFinishedWorkout(createWorkout(END));
    await stores.raceDraft.addFinishedRace(createFinishedActivity());
    await stores.raceDraft.saveDraft('race-1');
    await flushPromises();

    expect(services.health.listWorkouts()).toEqual([]);
  });
});

describe('Apple Health', () => {
  it('receives a saved workout without its paused time', async () => {
    const device = await startWorkout();
    device.stores.liveTimer.pause();
    device.services.clock.advance(90_000);
    device.stores.liveTimer.resume();
    await endAfter(device, 60);

    await device.stores.workout.saveLiveWorkout();

    expect(device.services.health.listWorkouts()).toMatchObject([
      {
        activityType: 'crossTraining',
        startedAtMs: WORKOUT_START_AT_MS,
        endedAtMs: WORKOUT_START_AT_MS + 60_000,
      },
    ]);
  });

  it('reports its failure without failing the save', async () => {
    const device = await startWorkout();
    await endAfter(device, 60);
    jest
      .spyOn(device.services.health, 'saveWorkout')
      .mockRejectedValue(new Error('Simulated failure'));

    await expect(device.stores.workout.saveLiveWorkout()).resolves.toEqual({
      hasHealthError: true,
    });
  });

  it('is not used on Android', async () => {
    const device = await startWorkout('android');
    await endAfter(device, 60);

    await device.stores.workout.saveLiveWorkout();

    expect(device.services.health.listWorkouts()).toEqual([]);
  });

  it.each([
    ['saveDraft', 1],
    ['discardDraft', 0],
  ] as const)(
    'after %s of a race that the phone timed, holds %i workouts',
    async (action, expectedCount) => {
      const device = await startPhone();
      device.stores.liveTimer.startRace({ pacingPlan: TEST_PACING_PLAN, raceType: 'simulation' });
      device.stores.liveTimer.startClock();
      const raceId = device.stores.liveTimer.state.getState().activity?.id ?? '';
      await endAfter(device, 300);
      await device.restart();

      await device.stores.raceDraft[action](raceId);
      await flushPromises();

      expect(device.services.health.listWorkouts()).toHaveLength(expectedCount);
    },
  );
});

describe('step alerts', () => {
  it('cover the timed steps up to the first step that is not timed', async () => {
    const device = await startWorkout();

    expect(await listAlerts(device)).toEqual([
      ['Rest', 300],
      ['Race-pace run', 360],
    ]);
  });

  it('stop during a pause', async () => {
    const device = await startWorkout();

    device.stores.liveTimer.pause();

    expect(await listAlerts(device)).toEqual([]);
  });

  it('move by the paused time', async () => {
    const device = await startWorkout();

    device.stores.liveTimer.pause();
    device.services.clock.advance(45_000);
    device.stores.liveTimer.resume();

    expect(await listAlerts(device)).toEqual([
      ['Rest', 345],
      ['Race-pace run', 405],
    ]);
  });

  it('announce the finish after a timed last step', async () => {
    const device = await startWorkout();

    for (let pressCount = 0; pressCount < 4; pressCount += 1) {
      device.services.clock.advance(10_000);
      device.stores.liveTimer.advance();
    }

    expect(await listAlerts(device)).toEqual([['Workout complete', 160]]);
  });

  it('are canceled with a discarded workout, which leaves other notifications alone', async () => {
    const device = await startWorkout();
    await device.services.notifier.schedule({
      id: 'other/1',
      channel: 'reminders',
      title: 'Other',
      body: '',
      triggerAt: WORKOUT_START_AT_MS,
    });

    await device.stores.liveTimer.dismiss();

    expect(await listAlerts(device)).toEqual([['Other', 0]]);
  });

  it('are not rescheduled by a tick', async () => {
    const device = await startWorkout();
    const schedule = jest.spyOn(device.services.notifier, 'schedule');

    device.services.clock.advance(60_000);
    await flushPromises();

    expect(schedule).not.toHaveBeenCalled();
  });
});
