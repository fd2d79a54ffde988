import { sortBy, without } from 'es-toolkit/array';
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

type Change = 'create' | 'edit' | 'delete';

const changeArbitrary = fc.constantFrom<Change>('create', 'edit', 'edit', 'delete');

const operationArbitrary = fc.record({
  kind: fc.constantFrom('change', 'change', 'change', 'sync', 'sync', 'conflict', 'setOnline'),
  changes: fc.tuple(changeArbitrary, changeArbitrary),
  deviceIndex: fc.nat(CLOCK_SKEWS_MS.length - 1),
  /** Counts back from the newest race. */
  raceIndex: fc.nat(3),
  isOnline: fc.constantFrom(true, true, false),
  fault: fc.constantFrom<Fault>('none', 'none', 'lostRequest', 'lostResponse', 'restart'),
  elapsedMs: fc.nat(60 * 1000),
});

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

  async function changeRace({ repository, getRecords }: SyncClient, change: Change, raceIndex = 0) {
    const label = `race-${String(writtenVersions.length).padStart(3, '0')}`;
    const races = sortBy([...getRecords().races], ['id']);
    const race = change === 'create' ? undefined : races.at(-1 - raceIndex);
    const id = race?.id ?? label;
    if (race && change === 'delete') {
      await repository.remove('races', [id]);
    } else {
      await repository.save('races', [createSampleRace(id, { name: label, segments: [] })]);
    }
    const entry = repository.getEntry('races', id);
    writtenVersions.push(...(entry ? [entry.record] : []));
  }

  for (const { kind, changes, deviceIndex, raceIndex, isOnline, fault, elapsedMs } of operations) {
    devices.forEach(({ client }) => client.clock.advance(elapsedMs));
    const device = getItem(devices, deviceIndex);
    const otherDevices = without(devices, device);
    if (kind === 'setOnline') {
      device.link.isOnline = isOnline;
    } else if (kind === 'sync') {
      await device.sync(fault);
    } else if (kind === 'change') {
      await changeRace(device.client, changes[0], raceIndex);
    } else {
      // Two devices change the same version and push after the same pull, so one batch can be
      // refused as stale. Behind a faster clock, both also stamp the same `updatedAt`.
      await changeRace(device.client, 'create');
      await device.sync('none');
      for (const [index, other] of otherDevices.entries()) {
        await other.sync('none');
        await changeRace(other.client, getItem(changes, index));
      }
      // The faster clock pushes first.
      await Promise.all(otherDevices.reverse().map(other => other.sync(fault)));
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
