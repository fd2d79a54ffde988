import { groupBy, maxBy } from 'es-toolkit/array';

import { createFakeServer } from '../../dev/fakes/fakeServer';
import { createSignedInBackend } from '../../test/emulatorBackend';
import { runSyncSimulation } from '../../test/syncSimulation';
import { getItem } from '../domain/getItem';
import type { RemoteRecords } from '../services/Backend';

const EMULATOR_SIMULATION_TIMEOUT_MS = 180_000;

async function connectToEmulators() {
  const { backend, uid } = await createSignedInBackend();
  return { uid, server: backend.records };
}

async function connectToFakeServer() {
  const fakeServer = createFakeServer();
  const server: RemoteRecords = {
    readPage: async (uid, query) => fakeServer.readPage(uid, query),
    writeBatch: async (uid, writes) => fakeServer.writeBatch(uid, writes),
    isAccountDeleted: async uid => fakeServer.isAccountDeleted(uid),
  };
  return { uid: 'athlete', server };
}

// The fake server is fast enough for many seeds; the emulators run the real queries and rules.
describe.each([
  { backendName: 'the emulators', seed: 2, connect: connectToEmulators },
  ...[1, 2, 3, 4, 5, 6, 7, 8].map(seed => ({
    backendName: 'the fake server',
    seed,
    connect: connectToFakeServer,
  })),
])('three devices on $backendName, seed $seed', ({ seed, connect }) => {
  let simulation: Awaited<ReturnType<typeof runSyncSimulation>>;

  beforeAll(async () => {
    const { uid, server } = await connect();
    simulation = await runSyncSimulation(seed, uid, server);
  }, EMULATOR_SIMULATION_TIMEOUT_MS);

  /** Pairs the final version of each race with the versions written at its latest `updatedAt`. */
  function listOutcomes() {
    const finalRecords = getItem(simulation.finalEntries, 0).map(entry => entry.record);
    const versionsById = groupBy(simulation.writtenVersions, version => version.id);
    return Object.entries(versionsById).map(([id, versions]) => {
      const latestUpdatedAt = maxBy(versions, version => version.updatedAt)?.updatedAt;
      return {
        finalVersion: finalRecords.find(record => record.id === id),
        latestVersions: versions.filter(version => version.updatedAt === latestUpdatedAt),
      };
    });
  }

  it('converges on the same records', () => {
    const [first, second, third] = simulation.finalEntries;

    expect([second, third]).toEqual([first, first]);
  });

  it('empties every queue', () => {
    expect(simulation.finalEntries.flat().filter(entry => entry.isPending)).toEqual([]);
  });

  it('keeps every race that was created at its latest updatedAt', () => {
    const outcomes = listOutcomes();

    expect(outcomes.length).toBeGreaterThan(10);
    outcomes.forEach(({ finalVersion, latestVersions }) => {
      expect(latestVersions).toContainEqual(finalVersion);
    });
  });

  it('lets no stale write restore a deleted race', () => {
    const deletions = listOutcomes().filter(({ latestVersions }) =>
      latestVersions.some(version => version.deletedAt !== null),
    );

    expect(deletions.length).toBeGreaterThan(0);
    expect(deletions.filter(({ finalVersion }) => finalVersion?.deletedAt === null)).toEqual([]);
  });
});
