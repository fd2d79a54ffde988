import { createFakeClock, type FakeClock } from '../dev/fakes/fakeClock';
import { createFakeKeyValueStore } from '../dev/fakes/fakeKeyValueStore';
import type { RemoteRecords } from '../src/services/Backend';
import type { KeyValueStore } from '../src/services/KeyValueStore';
import { createDeviceValue } from '../src/storage/deviceValue';
import { createLocalDatabase } from '../src/storage/localDatabase';
import { createRecordRepository } from '../src/storage/recordRepository';
import { createRecordsStore } from '../src/stores/recordsStore';
import { syncCheckpointSchema } from '../src/sync/syncCheckpoint';
import { listPendingEntries } from '../src/sync/syncQueue';
import { syncRecords } from '../src/sync/syncRecords';

export const START_AT_MS = Date.UTC(2027, 0, 11, 9);

interface SyncClientOptions {
  uid: string;
  remote: RemoteRecords;
  clock?: FakeClock;
  keyValueStore?: KeyValueStore;
}

/** Returns a device's storage and sync engine alone. It syncs only when `sync` is called. */
export async function createSyncClient(options: SyncClientOptions) {
  const { uid, remote } = options;
  const { clock = createFakeClock(START_AT_MS), keyValueStore = createFakeKeyValueStore() } =
    options;
  const database = createLocalDatabase(keyValueStore);
  const repository = createRecordRepository(database, clock);
  const records = createRecordsStore(repository);
  const checkpointValue = createDeviceValue(database, 'syncCheckpoint', syncCheckpointSchema);
  const { signal } = new AbortController();
  await repository.load();

  return {
    remote,
    clock,
    repository,
    sync: () => syncRecords({ uid, remote, repository, clock, signal }, checkpointValue),
    getRecords: records.state.getState,
    listRaceNames: () =>
      records.state
        .getState()
        .races.map(race => race.name)
        .sort(),
    listPendingIds: () => listPendingEntries(repository).map(entry => entry.record.id),
  };
}

export type SyncClient = Awaited<ReturnType<typeof createSyncClient>>;
