import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createFakeKeyValueStore } from '../../dev/fakes/fakeKeyValueStore';
import deviceFixture from '../../test/fixtures/device-format-1.json';
import exportFixture from '../../test/fixtures/export-format-1.json';
import { startDevice } from '../../test/startDevice';
import { decodeExportFile } from '../domain/export/exportFile';
import { COLLECTION_NAMES } from '../domain/schemas/collections';
import { createStoreContext } from '../stores/createStoreContext';

function createFixtureServices() {
  const pairs = Object.entries(deviceFixture).map(([key, value]) => [key, JSON.stringify(value)]);
  return createFakeServices({ keyValueStore: createFakeKeyValueStore(pairs) });
}

it('opens every record of device storage format 1 whole', async () => {
  const { repository } = createStoreContext(createFixtureServices());
  await repository.load();
  const records = COLLECTION_NAMES.flatMap(name => repository.listEntries(name)).map(
    ({ record }) => record,
  );
  const expectedRecords = Object.values(deviceFixture).flatMap(({ record }) => record ?? []);
  expect(new Set(records)).toEqual(new Set(expectedRecords));
});

it('opens the preferences of device storage format 1', async () => {
  const { stores } = await startDevice(null, createFixtureServices());
  expect(stores.preferences.state.getState()).toEqual({ isSpeechMuted: true });
});

it.each(COLLECTION_NAMES)('opens the %s of export format 1 whole', collection => {
  const { records } = decodeExportFile(JSON.stringify(exportFixture));
  expect(records[collection]).not.toHaveLength(0);
  expect(records[collection]).toEqual(exportFixture[collection]);
});
