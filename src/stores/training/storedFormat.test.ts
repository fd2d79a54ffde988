import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createFakeKeyValueStore } from '../../../dev/fakes/fakeKeyValueStore';
import fixture from '../../../test/fixtures/training-format-1.json';
import { startDevice } from '../../../test/startDevice';
import { getReminder } from '../../domain/reminders/reminders';
import { findStoredPlan } from '../../domain/training/planQueries';

it('opens a plan, a session and a reminder stored in format 1', async () => {
  const keyValueStore = createFakeKeyValueStore(
    Object.entries(fixture).map(([key, value]) => [key, JSON.stringify(value)]),
  );

  const { stores } = await startDevice({}, createFakeServices({ keyValueStore }));

  const { trainingPlans, sessions, reminders } = stores.records.state.getState();
  expect([findStoredPlan(trainingPlans), ...sessions, getReminder(reminders, 'training')]).toEqual(
    Object.values(fixture).map(({ record }) => record),
  );
});
