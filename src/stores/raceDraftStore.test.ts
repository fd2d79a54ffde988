import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createFakeKeyValueStore } from '../../dev/fakes/fakeKeyValueStore';
import storedValues from '../../test/fixtures/timer-format-1.json';
import { flushPromises } from '../../test/flushPromises';
import { startDevice } from '../../test/startDevice';
import { createFinishedActivity, TEST_PACING_PLAN } from '../../test/timerFixtures';
import { getElapsedMs } from '../domain/timer/readings';

type Device = Awaited<ReturnType<typeof startDevice>>;

function listDraftIds({ stores }: Device): string[] {
  return stores.raceDraft.state.getState().drafts.map(draft => draft.race.id);
}

async function startDeviceWithDraft() {
  const device = await startDevice();
  await device.stores.raceDraft.addFinishedRace(createFinishedActivity({ id: 'first' }));
  return device;
}

async function endLiveRace({ services, stores }: Device) {
  stores.liveTimer.startRace({ pacingPlan: TEST_PACING_PLAN, raceType: 'competition' });
  stores.liveTimer.startClock();
  await flushPromises();
  services.clock.jump(200_000);
  stores.liveTimer.end();
  await flushPromises();
}

describe('a race that ends on the phone', () => {
  it('moves from the live timer to a draft', async () => {
    const device = await startDevice();

    await endLiveRace(device);

    expect(listDraftIds(device)).toHaveLength(1);
    expect(device.stores.liveTimer.state.getState().activity).toBeNull();
  });

  it('survives a kill after the write of its draft failed', async () => {
    const device = await startDevice();
    const { keyValueStore } = device.services;
    const write = keyValueStore.write;
    const writeSpy = jest
      .spyOn(keyValueStore, 'write')
      .mockImplementation(pairs =>
        pairs.some(([key]) => key.endsWith('raceDrafts'))
          ? Promise.reject(new Error('full'))
          : write(pairs),
      );
    await endLiveRace(device);

    writeSpy.mockRestore();
    await device.restart();

    expect(device.stores.raceDraft.state.getState().drafts).toMatchObject([
      { race: { totalSec: 200 } },
    ]);
  });
});

describe('addFinishedRace', () => {
  it('queues a second result behind an unsaved one', async () => {
    const device = await startDeviceWithDraft();

    await device.stores.raceDraft.addFinishedRace(createFinishedActivity({ id: 'second' }));

    expect(listDraftIds(device)).toEqual(['first', 'second']);
  });

  it('keeps the edits of a draft that is delivered again', async () => {
    const { stores } = await startDeviceWithDraft();
    await stores.raceDraft.updateDraft('first', { name: 'Berlin' });

    await stores.raceDraft.addFinishedRace(createFinishedActivity({ id: 'first' }));

    expect(stores.raceDraft.state.getState().drafts).toMatchObject([{ race: { name: 'Berlin' } }]);
  });

  it.each(['saveDraft', 'discardDraft'] as const)(
    'ignores a result repeated after %s',
    async action => {
      const device = await startDeviceWithDraft();
      await device.stores.raceDraft[action]('first');
      await device.restart();

      await device.stores.raceDraft.addFinishedRace(createFinishedActivity({ id: 'first' }));

      expect(listDraftIds(device)).toEqual([]);
    },
  );

  it('rejects when the result could not be stored', async () => {
    const { services, stores } = await startDevice();
    services.keyValueStore.setFailure('write');

    await expect(stores.raceDraft.addFinishedRace(createFinishedActivity())).rejects.toThrow(
      'race-1',
    );
  });
});

describe('saveDraft', () => {
  it('marks the session of a simulation as done', async () => {
    const { stores } = await startDevice({ profile: { raceDate: '2027-03-20' }, hasPlan: true });
    const findSimulation = () =>
      stores.records.state.getState().sessions.find(session => session.type === 'race_sim');
    await stores.raceDraft.addFinishedRace(
      createFinishedActivity({
        raceType: 'simulation',
        roundCount: 4,
        sessionId: findSimulation()?.id,
      }),
    );

    await stores.raceDraft.saveDraft('race-1');

    expect(findSimulation()).toMatchObject({ status: 'done', result: { raceId: 'race-1' } });
  });
});

describe('storage format 1', () => {
  function startDeviceFromFixture() {
    const pairs = Object.entries(storedValues).map(([key, value]): [string, string] => [
      key,
      JSON.stringify(value),
    ]);
    return startDevice({}, createFakeServices({ keyValueStore: createFakeKeyValueStore(pairs) }));
  }

  it('opens an unsaved race', async () => {
    expect(listDraftIds(await startDeviceFromFixture())).toEqual(['unsaved-race']);
  });

  it('opens a running race', async () => {
    const { services, stores } = await startDeviceFromFixture();

    const { activity } = stores.liveTimer.state.getState();

    expect(activity && getElapsedMs(activity.timer)).toBe(services.clock.now() - 1_799_000_000_000);
  });
});
