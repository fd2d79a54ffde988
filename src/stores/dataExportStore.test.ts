import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { buildRace, buildRaces } from '../../dev/samples/sampleRecords';
import { startDevice } from '../../test/startDevice';

const ATHLETE = {
  profile: { raceDate: '2027-03-06', targetSec: 5400 },
  races: buildRaces(5),
  hasPlan: true,
};

const getRecords = device => device.stores.records.state.getState();

async function exportText(device) {
  await device.stores.dataExport.exportJson();
  return device.services.files.sharedTexts.at(-1).text;
}

function restoreText(device, text, sizeBytes?) {
  device.services.files.setPickedFile(text, sizeBytes);
  return device.stores.dataExport.restoreFromFile();
}

let source, text;
beforeAll(async () => {
  source = await startDevice(ATHLETE);
  text = await exportText(source);
});

it('gives back identical records, locked races included, after export, wipe and restore', async () => {
  const device = await startDevice(ATHLETE);
  const expectedRecords = getRecords(device);
  const exportedText = await exportText(device);
  await device.stores.account.deleteAllData();
  await restoreText(device, exportedText);
  expect(getRecords(device)).toEqual(expectedRecords);
});

it('replaces the onboarding answers of a new install', async () => {
  const services = createFakeServices();
  services.clock.jump(60_000);
  const device = await startDevice({ profile: { birthYear: 1980 } }, services);
  await restoreText(device, text);
  expect(getRecords(device).profile).toMatchObject({ birthYear: 1994, targetSec: 5400 });
});

it('writes nothing when the same file is restored twice', async () => {
  const device = await startDevice(null);
  await restoreText(device, text);
  const writeCount = device.services.keyValueStore.writtenPairs.length;
  await restoreText(device, text);
  expect(device.services.keyValueStore.writtenPairs).toHaveLength(writeCount);
});

it('keeps an edit that is newer than the file', async () => {
  const device = await startDevice(ATHLETE);
  await device.stores.races.saveRace({ ...getRecords(device).races[0], name: 'Renamed' });
  await restoreText(device, text);
  expect(getRecords(device).races[0].name).toBe('Renamed');
});

it('brings back a race that was deleted after the export', async () => {
  const device = await startDevice(ATHLETE);
  await device.stores.races.deleteRace(ATHLETE.races[0].id);
  await restoreText(device, text);
  expect(getRecords(device).races).toHaveLength(5);
});

it('reads a file with a byte-order mark and CRLF line endings', async () => {
  const device = await startDevice(null);
  const indentedText = JSON.stringify(JSON.parse(text), null, 2);
  await restoreText(device, `\uFEFF${indentedText.replaceAll('\n', '\r\n')}`);
  expect(getRecords(device)).toEqual(getRecords(source));
});

it.each([
  ['a file that is cut short', 'damaged', () => text.slice(0, -200)],
  ['one invalid race', 'damaged', () => text.replace(/"totalSec":\d+/, '"totalSec":"fast"')],
  ['a version that is text', 'damaged', () => text.replace(/(formatVersion":)1/, '$1"1"')],
  ['a newer format', 'newerVersion', () => text.replace('"formatVersion":1', '"formatVersion":2')],
  ['other JSON', 'notAnExport', () => '{"races":[]}'],
  ['a CSV file', 'notAnExport', () => 'date,name\n2026-11-14,Oslo'],
])('refuses %s as %s and writes nothing', async (_description, reason, getText) => {
  const device = await startDevice(null);
  expect(await restoreText(device, getText())).toBe(reason);
  expect(getRecords(device)).toMatchObject({ profile: null, races: [] });
});

it('refuses a file over 20 MB by its size', async () => {
  expect(await restoreText(await startDevice(null), text, 21 * 1024 * 1024)).toBe('tooLarge');
});

it('reports a failed write', async () => {
  const device = await startDevice(null);
  device.services.keyValueStore.setFailure('write');
  expect(await restoreText(device, text)).toBe('writeFailed');
});

it('includes an unreadable stored value in the export', async () => {
  const services = createFakeServices();
  services.keyValueStore.values.set('splitline/races/broken', '{"version":1');
  const device = await startDevice({ races: [buildRace()] }, services);
  expect(Object.values(JSON.parse(await exportText(device)).unreadable)).toEqual(['{"version":1']);
});

it('reports an export that is too large to restore', async () => {
  const services = createFakeServices();
  services.keyValueStore.values.set('splitline/races/broken', 'x'.repeat(21 * 1024 * 1024));
  const device = await startDevice({}, services);
  await exportText(device);
  expect(device.stores.dataExport.state.getState().isExportTooLarge).toBe(true);
});
