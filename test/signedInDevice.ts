import { flushPromises } from './flushPromises';
import { createSampleRace } from './remoteFixtures';
import { startDevice } from './startDevice';

export type FakeDevice = Awaited<ReturnType<typeof startDevice>>;

/** Returns a guest with the race `berlin`, on the fake backend. */
export function startGuestDevice(): Promise<FakeDevice> {
  return startDevice({ races: [createSampleRace('berlin')] });
}

export async function startSignedInDevice(): Promise<FakeDevice> {
  const device = await startGuestDevice();
  await device.stores.account.signIn();
  await flushPromises();
  return device;
}

/** Returns the ids of the races that the fake server holds for the signed-in account. */
export async function listBackedUpRaceIds({ services }: FakeDevice): Promise<string[]> {
  const uid = (await services.backend.auth.getSessionUid()) ?? 'nobody';
  const query = { collection: 'races', after: { syncedAtUs: 0 }, limit: 100 } as const;
  return services.backend.server.readPage(uid, query).map(document => document.id);
}
