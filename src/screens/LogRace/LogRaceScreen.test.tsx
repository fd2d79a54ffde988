import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { readFileSync } from 'node:fs';

import { buildRace, buildRaces } from '../../../dev/samples/sampleRecords';
import { pressControl, readStoredRecords, renderApp, typeText } from '../../../test/renderApp';
import { SPLIT_SEGMENTS } from '../../domain/raceForm/raceFormValues';
import { getSegmentLabel } from '../../locales/labels';

const readFixture = name => readFileSync(`src/domain/import/fixtures/${name}`, 'utf8');

async function openLogRace(athlete = {}) {
  const services = await renderApp(athlete);
  await pressControl(/Type or paste/);
  return services;
}

async function pasteResult(services, text) {
  services.clipboard.setText(text);
  await pressControl(/Paste official result/);
  await pressControl('Paste from clipboard');
}

function typeEverySplit(text) {
  const fields = SPLIT_SEGMENTS.map(({ index }) => screen.getByLabelText(getSegmentLabel(index)));
  fields.forEach(field => fireEvent.changeText(field, text));
}

it('acceptance 6: blocks the save of a 5 s station with a message', async () => {
  const services = await openLogRace();
  typeEverySplit('500');
  await typeText('Sled push', '5');
  await pressControl('Save race');
  expect(screen.getByText('Enter a time from 0:10 to 30:00.')).toBeOnTheScreen();
  expect((await readStoredRecords(services)).races).toEqual([]);
});

it('announces a field error to screen readers', async () => {
  await openLogRace();
  await pressControl('Only total', 'radio');
  await typeText('Finish time', '5');
  await pressControl('Save race');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter a time from 40:00 to 4:00:00.',
  );
});

it('shows the running total of the typed splits', async () => {
  await openLogRace();
  await typeText('Run 1', '456');
  await typeText('Ski erg', '4.40');
  expect(screen.getByText('9:36')).toBeOnTheScreen();
});

it('saves a race with only a total', async () => {
  const services = await openLogRace();
  await pressControl('Only total', 'radio');
  await typeText('Finish time', '13210');
  await pressControl('Save race');
  expect((await readStoredRecords(services)).races).toMatchObject([
    { totalSec: 5530, segments: [] },
  ]);
});

it('saves a pasted result with its official total', async () => {
  const services = await openLogRace();
  await pasteResult(services, readFixture('full_page.txt'));
  await pressControl('Save race');
  expect((await readStoredRecords(services)).races).toMatchObject([{ totalSec: 4445 }]);
});

it('names the split that a paste lacks', async () => {
  const services = await openLogRace();
  await pasteResult(services, readFixture('missing_station.txt'));
  expect(screen.getByRole('alert')).toHaveTextContent(/no time for Row\./);
});

it('says that unrelated text is not a result', async () => {
  const services = await openLogRace();
  await pasteResult(services, 'See you at 10:30');
  expect(screen.getByRole('alert')).toHaveTextContent(/doesn’t look like a race result/);
});

it('replaces the splits of the race timed that day without a duplicate', async () => {
  const liveRace = buildRace({ date: '2027-01-11', source: 'live' });
  const services = await openLogRace({ races: [liveRace] });
  await pasteResult(services, readFixture('full_page.txt'));
  await pressControl('Save race');
  await pressControl('Replace its splits');
  expect((await readStoredRecords(services)).races).toMatchObject([
    { id: liveRace.id, totalSec: 4445 },
  ]);
});

it('saves the sum when the athlete prefers it to a total that disagrees', async () => {
  const services = await openLogRace();
  typeEverySplit('500');
  await typeText('Finish time', '1:10');
  await pressControl('Save race');
  await pressControl('Use 1:20:00');
  expect((await readStoredRecords(services)).races).toMatchObject([{ totalSec: 4800 }]);
});

it('keeps a half-filled form when the athlete declines to discard it', async () => {
  await openLogRace();
  await typeText('Run 1', '456');
  await pressControl('Close');
  await pressControl('Keep editing');
  expect(screen.getByLabelText('Run 1')).toHaveDisplayValue('4:56');
});

it('asks before a pasted result is discarded', async () => {
  const services = await openLogRace();
  await pasteResult(services, readFixture('full_page.txt'));
  await pressControl('Close');
  expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
});

it('saves one race on a retry after a failed write', async () => {
  const services = await openLogRace();
  await pasteResult(services, readFixture('full_page.txt'));
  services.keyValueStore.setFailure('write');
  await pressControl('Save race');
  expect(screen.getByRole('alert')).toHaveTextContent(/didn’t save/);
  services.keyValueStore.setFailure('none');
  await pressControl('Save race');
  expect((await readStoredRecords(services)).races).toHaveLength(1);
});

describe('a free athlete’s race that is older than their 3 latest', () => {
  async function pickOldDate() {
    await openLogRace({ races: buildRaces(3) });
    await pressControl(/^Date/);
    await pressControl('Previous year');
    await pressControl('Saturday, 10 January 2026');
  }

  it('gets a warning in the form', async () => {
    await pickOldDate();
    expect(screen.getByRole('alert')).toHaveTextContent(/you’ll need Plus to open it/);
  });

  it('is confirmed as saved', async () => {
    await pickOldDate();
    await pressControl('Only total', 'radio');
    await typeText('Finish time', '13210');
    await pressControl('Save race');
    expect(screen.getByRole('heading', { name: 'Saved, but locked' })).toBeOnTheScreen();
  });
});
