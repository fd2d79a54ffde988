import { createFakeClock } from '../../dev/fakes/fakeClock';
import { createFakeKeyValueStore } from '../../dev/fakes/fakeKeyValueStore';
import { buildRace, buildRaces } from '../../dev/samples/sampleRecords';
import { createLocalDatabase } from './localDatabase';
import { createRecordRepository } from './recordRepository';
import { getRecordKey } from './storageKeys';

const race = buildRace();
const raceKey = getRecordKey('races', race.id);

async function openRepository(keyValueStore = createFakeKeyValueStore()) {
  const clock = createFakeClock(1_000_000);
  const database = createLocalDatabase(keyValueStore);
  const repository = createRecordRepository(database, clock);
  await repository.load();
  return { clock, database, keyValueStore, repository };
}

it('loads a saved record as pending after a restart', async () => {
  const { repository, keyValueStore } = await openRepository();
  await repository.save('races', [race]);
  const reopened = await openRepository(keyValueStore);
  expect(reopened.repository.getEntry('races', race.id)).toEqual({
    collection: 'races',
    isPending: true,
    record: { ...race, updatedAt: 1_000_000 },
  });
});

it('writes one key for a save, however many records are stored', async () => {
  const { repository, keyValueStore } = await openRepository();
  await repository.save('races', buildRaces(20));
  await repository.save('races', [race]);
  expect(keyValueStore.writtenPairs.slice(20).map(([key]) => key)).toEqual([raceKey]);
});

it('raises updatedAt after a backward clock jump', async () => {
  const { repository, clock } = await openRepository();
  await repository.save('races', [race]);
  clock.jump(-60_000);
  await repository.update('races', race.id, { name: 'Oslo' });
  expect(repository.getEntry('races', race.id).record.updatedAt).toBe(1_000_001);
});

it('keeps both of two concurrent updates to different fields', async () => {
  const { repository } = await openRepository();
  await repository.save('races', [race]);
  await Promise.all([
    repository.update('races', race.id, { name: 'Oslo' }),
    repository.update('races', race.id, { division: 'pro' }),
  ]);
  expect(repository.getEntry('races', race.id).record).toMatchObject({
    name: 'Oslo',
    division: 'pro',
  });
});

it('keeps none of a deleted record’s content', async () => {
  const { repository, keyValueStore } = await openRepository();
  await repository.save('races', [race]);
  await repository.remove('races', [race.id]);
  expect(Object.keys(JSON.parse(keyValueStore.values.get(raceKey)).record)).toEqual([
    'id',
    'updatedAt',
    'deletedAt',
  ]);
});

it('keeps the previous version when a write fails', async () => {
  const { repository, keyValueStore } = await openRepository();
  await repository.save('races', [race]);
  keyValueStore.setFailure('write');
  await expect(repository.update('races', race.id, { name: 'Oslo' })).rejects.toThrow();
  expect(repository.getEntry('races', race.id).record.name).toBe(race.name);
});

it('refuses a record that could not be read back', async () => {
  const { repository } = await openRepository();
  await expect(repository.save('races', [{ ...race, totalSec: NaN }])).rejects.toThrow();
});

it.each([
  ['broken JSON', '{"version":1,"rec'],
  ['a newer format', JSON.stringify({ version: 2, isPending: false, record: race })],
])('keeps %s in quarantine when its key is written again', async (_description, text) => {
  const { repository, database } = await openRepository(createFakeKeyValueStore([[raceKey, text]]));
  await repository.save('races', [race]);
  expect(await database.readQuarantine()).toEqual([[expect.any(String), text]]);
});

it('refuses a write that arrives after a wipe', async () => {
  const { repository, database } = await openRepository();
  await database.wipe();
  await expect(repository.save('races', [race])).rejects.toThrow('wiped');
});
