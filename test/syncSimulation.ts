import { sortBy } from 'es-toolkit/array';
import fc from 'fast-check';

import { createFakeClock } from '../dev/fakes/fakeClock';
import { createFakeKeyValueStore } from '../dev/fakes/fakeKeyValueStore';
import { getItem } from '../src/domain/getItem';
import type { RecordOrTombstone } from '../src/domain/schemas/collections';
import type { RemoteRecords } from '../src/services/Backend';
import { BackendError } from '../src/services/BackendError';
import { createSampleRace } from './remoteFixtures';
import { createSyncClient, START_AT_MS, type SyncClient } from './syncClient';

const HOUR_MS = 60 * 60 * 1000;
const CLOCK_SKEWS_MS = [-HOUR_MS, 0, HOUR_MS];
const OPERATION_COUNT = 240;

/** `restart`: the app is killed in mid-flush, after the server has stored a batch. */
type Fault = 'none' | 'lostRequest' | 'lostResponse' | 'restart';

const operationArbitrary = fc.record({
  kind: fc.constantFrom(
    ...(['create', 'edit', 'edit', 'edit', 'delete', 'sync', 'sync', 'syncAll'] as const),
    'toggleOnline' as const,
  ),
  deviceIndex: fc.nat(CLOCK_SKEWS_MS.length - 1),
  raceIndex: fc.nat(5),
  fault: fc.constantFrom<Fault>('none', 'none', 'lostRequest', 'lostResponse', 'restart'),
  elapsedMs: fc.nat(3 * 60 * 1000),
});
type Operation = typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function createSimulatedDevice(uid: string, server: RemoteRecords, skewMs: number) {
  const link = { isOnline: true, fault: 'none' as Fault };

  function failIf(condition: boolean) {
    if (condition) {
      throw new BackendError('unavailable', `Simulated fault: ${link.fault}`);
    }
  }

  const remote: RemoteRecords = {
    ...server,
    async readPage(...parameters) {
      failIf(!link.isOnline);
      return server.readPage(...parameters);
    },
    async writeBatch(...parameters) {
      failIf(link.fault === 'lostRequest');
      await server.writeBatch(...parameters);
      failIf(link.fault !== 'none');
    },
  };
  const clock = createFakeClock(START_AT_MS + skewMs);
  const options = { uid, remote, clock, keyValueStore: createFakeKeyValueStore() };

  const device = {
    link,
    client: await createSyncClient(options),
    async sync(fault: Fault) {
      link.fault = fault;
      await device.client.sync().catch((error: unknown) => {
        if (!(error instanceof BackendError && error.message.startsWith('Simulated fault'))) {
          throw error;
        }
      });
      if (fault === 'restart') {
        device.client = await createSyncClient(options);
      }
    },
  };
  return device;
}

/** Creates, edits or deletes a race, and returns the version that was written. */
async function changeRace(
  { repository, getRecords }: SyncClient,
  operation: Operation,
  label: string,
) {
  // The newest races, so that the devices often change the same one.
  const existingRace = sortBy([...getRecords().races], ['id']).at(-1 - operation.raceIndex);
  const race = operation.kind === 'create' ? undefined : existingRace;
  if (!race) {
    await repository.save('races', [createSampleRace(label, { segments: [] })]);
  } else if (operation.kind === 'edit') {
    await repository.update('races', race.id, { name: label });
  } else {
    await repository.remove('races', [race.id]);
  }
  return repository.getEntry('races', race?.id ?? label)?.record ?? [];
}

/**
 * Runs a seeded sequence of operations on three devices, then syncs them without faults. Returns
 * every version of a race that any device wrote, and each device's final entries.
 */
export async function runSyncSimulation(seed: number, uid: string, server: RemoteRecords) {
  const devices = await Promise.all(
    CLOCK_SKEWS_MS.map(skewMs => createSimulatedDevice(uid, server, skewMs)),
  );
  const operations = fc.sample(operationArbitrary, {
    seed,
    numRuns: OPERATION_COUNT,
    unbiased: true,
  });
  const writtenVersions: RecordOrTombstone<'races'>[] = [];

  for (const [index, operation] of operations.entries()) {
    devices.forEach(({ client }) => client.clock.advance(operation.elapsedMs));
    const device = getItem(devices, operation.deviceIndex);
    if (operation.kind === 'toggleOnline') {
      device.link.isOnline = !device.link.isOnline;
    } else if (operation.kind === 'sync') {
      await device.sync(operation.fault);
    } else if (operation.kind === 'syncAll') {
      // Concurrent syncs push after the same pull, so some batches are refused as stale.
      await Promise.all(devices.map(each => each.sync(each === device ? operation.fault : 'none')));
    } else {
      const label = `race-${String(index).padStart(3, '0')}`;
      writtenVersions.push(...[await changeRace(device.client, operation, label)].flat());
    }
  }

  for (const device of [...devices, ...devices]) {
    device.link.isOnline = true;
    await device.sync('none');
  }
  const finalEntries = devices.map(({ client }) =>
    sortBy(client.repository.listEntries('races'), [entry => entry.record.id]),
  );
  return { writtenVersions, finalEntries };
}
