import { buildRace } from '../../dev/samples/sampleRecords';
import { createEmulatorDevice } from '../../test/emulatorDevice';
import type { Stores } from './createStores';

function waitForAnswer({ coach }: Stores): Promise<void> {
  return new Promise(resolve => {
    coach.state.subscribe(({ pendingQuestionId }) => pendingQuestionId === null && resolve());
  });
}

it('syncs a question and its answer to a second device', async () => {
  const phone = await createEmulatorDevice({
    athlete: { races: [buildRace()], isSubscriber: true },
  });
  const tablet = await createEmulatorDevice({ accountName: phone.accountName, athlete: null });
  await phone.stores.coach.setConsent(true);
  await phone.stores.coach.ask('Where do I lose the most time?');
  await waitForAnswer(phone.stores);

  await phone.signIn();
  await tablet.signIn();

  const { coachMessages } = tablet.stores.records.state.getState();
  expect(coachMessages.map(({ role }) => role)).toEqual(['user', 'coach']);
  expect(coachMessages).toEqual(phone.stores.records.state.getState().coachMessages);
  phone.stop();
  tablet.stop();
});
