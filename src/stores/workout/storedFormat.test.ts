import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createFakeKeyValueStore } from '../../../dev/fakes/fakeKeyValueStore';
import fixture from '../../../test/fixtures/workout-format-1.json';
import { startDevice } from '../../../test/startDevice';
import { createFinishedActivity } from '../../../test/timerFixtures';
import { flushPromises } from '../../../test/flushPromises';
import { createWorkout } from '../../../test/workoutFixtures';
import { getDeviceValueKey } from '../../storage/storageKeys';

function startFromFixture() {
  const keyValueStore = createFakeKeyValueStore(
    Object.entries(fixture).map(([name, value]) => [
      getDeviceValueKey(name),
      JSON.stringify(value),
    ]),
  );
  return startDevice({}, createFakeServices({ keyValueStore }));
}

describe('format 1', () => {
  it('opens the paired strap', async () => {
    const { stores } = await startFromFixture();

    expect(stores.sensors.state.getState().pairedSensor).toEqual(
      fixture.sensorPairing.value.sensor,
    );
  });

  it('opens the answered notification prompt', async () => {
    const { stores } = await startFromFixture();

    expect(stores.workout.hasSeenAlertsPrompt()).toBe(true);
  });

  it('opens the ids of saved workouts', async () => {
    const { stores } = await startFromFixture();

    await stores.workout.saveFinishedWorkout(
      createWorkout([{ type: 'end', delaySec: 60 }], { id: 'workout-1' }),
    );

    expect(stores.records.state.getState().sessions).toEqual([]);
  });

  it('opens a race that awaits its export to Health', async () => {
    const { stores, services } = await startFromFixture();
    services.health.setPermission('granted');

    await stores.raceDraft.addFinishedRace(createFinishedActivity({ id: 'race-1' }));
    await stores.raceDraft.saveDraft('race-1');
    await flushPromises();

    expect(services.health.listWorkouts()).toEqual([fixture.pendingHealthRace.value]);
  });
});
