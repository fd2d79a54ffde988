import { flushPromises } from '../../test/flushPromises';
import { createSampleRace } from '../../test/remoteFixtures';
import {
  listBackedUpRaceIds,
  startSignedInDevice,
  type FakeDevice,
} from '../../test/signedInDevice';
import { BackendError } from '../services/BackendError';
import { getBackoffDelayMs } from '../sync/backoff';
import { EDIT_DEBOUNCE_MS } from './syncStore';

let device: FakeDevice;

beforeEach(async () => {
  device = await startSignedInDevice();
  device.services.backend.requests.length = 0;
});

function getSyncState() {
  return device.stores.account.sync.state.getState();
}

async function advanceClock(durationMs: number) {
  device.services.clock.advance(durationMs);
  await flushPromises();
}

async function saveRaceAndWait(id: string) {
  await device.stores.races.saveRace(createSampleRace(id));
  await advanceClock(EDIT_DEBOUNCE_MS);
}

function spyOnWriteBatch() {
  return jest.spyOn(device.services.backend.records, 'writeBatch');
}

it('uploads edits in quick succession in one request', async () => {
  const writeBatch = spyOnWriteBatch();

  await device.stores.races.saveRace(createSampleRace('london'));
  await saveRaceAndWait('paris');

  expect(writeBatch.mock.calls.map(([, writes]) => writes.length)).toEqual([2]);
});

it('records the time of the last backup', async () => {
  await saveRaceAndWait('paris');

  expect(getSyncState()).toMatchObject({
    lastBackupAt: device.services.clock.now(),
    pendingCount: 0,
  });
});

it('counts the waiting changes and makes no request while offline', async () => {
  device.services.network.setOnline(false);

  await saveRaceAndWait('paris');

  expect([getSyncState().pendingCount, device.services.backend.requests]).toEqual([1, []]);
});

it('uploads a queue that outlasted a restart when the network returns', async () => {
  device.services.network.setOnline(false);
  await saveRaceAndWait('paris');
  await device.restart();

  device.services.network.setOnline(true);
  await flushPromises();

  expect(await listBackedUpRaceIds(device)).toEqual(['berlin', 'paris']);
});

it('pulls when the app returns to the foreground', async () => {
  const uid = device.stores.account.state.getState().accountId ?? '';
  const record = createSampleRace('paris');
  device.services.backend.server.writeBatch(uid, [{ collection: 'races', record }]);

  device.services.appLifecycle.enterForeground();
  await flushPromises();

  expect(device.stores.records.state.getState().races).toContainEqual(record);
});

it('reports a failed sync', async () => {
  spyOnWriteBatch().mockRejectedValue(new BackendError('deadline-exceeded', 'No response'));

  await saveRaceAndWait('paris');

  expect(getSyncState()).toMatchObject({ status: 'failed', pendingCount: 1 });
});

it.each(['unavailable', 'permission-denied'] as const)(
  'retries an upload that fails with %s after a backoff',
  async code => {
    const writeBatch = spyOnWriteBatch().mockRejectedValue(new BackendError(code, 'Failed'));
    await saveRaceAndWait('paris');
    writeBatch.mockRestore();

    await advanceClock(getBackoffDelayMs(1, 1));

    expect(await listBackedUpRaceIds(device)).toEqual(['berlin', 'paris']);
  },
);

it('waits longer after a second failure', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const writeBatch = spyOnWriteBatch().mockRejectedValue(new BackendError('unavailable', 'Failed'));
  await saveRaceAndWait('paris');
  await advanceClock(getBackoffDelayMs(1, 1));

  await advanceClock(getBackoffDelayMs(2, 1) - 1);

  expect(writeBatch).toHaveBeenCalledTimes(2);
});

it('pulls a document again when storing it failed', async () => {
  const uid = device.stores.account.state.getState().accountId ?? '';
  const record = createSampleRace('paris');
  device.services.backend.server.writeBatch(uid, [{ collection: 'races', record }]);
  device.services.keyValueStore.setFailure('write');
  await device.stores.account.sync.syncNow();
  device.services.keyValueStore.setFailure('none');

  await device.stores.account.sync.syncNow();

  expect(device.stores.records.state.getState().races).toContainEqual(record);
});

it('stores nothing from a pull that ends after sign-out', async () => {
  const { records } = device.services.backend;
  const record = createSampleRace('paris');
  jest.spyOn(records, 'readPage').mockImplementation(async (_uid, { collection }) => {
    await device.stores.account.signOut();
    return collection === 'races' ? [{ id: record.id, syncedAtUs: 1, data: record }] : [];
  });

  await device.stores.account.sync.syncNow();

  expect(device.stores.records.state.getState().races).not.toContainEqual(record);
});
