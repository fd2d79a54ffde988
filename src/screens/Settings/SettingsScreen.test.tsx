import { fireEvent, screen } from '@testing-library/react-native';

import { buildRaces } from '../../../dev/samples/sampleRecords';
import { pressControl, readStoredRecords, renderApp, typeText } from '../../../test/renderApp';

async function openSettings(athlete = {}) {
  const services = await renderApp(athlete);
  await pressControl('Settings');
  return services;
}

it('acceptance 11: exports every race and segment as JSON', async () => {
  const races = buildRaces(5);
  const services = await openSettings({ races });
  await pressControl(/Export everything/);
  expect(JSON.parse(services.files.sharedTexts[0].text).races).toMatchObject(
    races.map(({ id, segments }) => ({ id, segments })),
  );
});

it('says why a file cannot be restored', async () => {
  const services = await openSettings();
  services.files.setPickedFile('{"app":"splitline","formatVersion":9}');
  await pressControl(/Restore from an export/);
  expect(screen.getByRole('alert')).toHaveTextContent(/from a newer Splitline/);
});

it('stores the picked units', async () => {
  const services = await openSettings();
  await pressControl(/^Units/);
  fireEvent(screen.getAllByLabelText('Units').at(-1), 'valueChange', 'mi_lb');
  await pressControl('Done');
  expect((await readStoredRecords(services)).profile.units).toBe('mi_lb');
});

it('stores an edited maximum heart rate', async () => {
  const services = await openSettings();
  await pressControl(/Profile and next race/);
  await typeText('Maximum heart rate', '194');
  await pressControl('Save');
  expect((await readStoredRecords(services)).profile.maxHeartRateBpm).toBe(194);
});

it('saves a profile whose stored race date has passed', async () => {
  const services = await openSettings({ profile: { raceDate: '2026-11-14' } });
  await pressControl(/Profile and next race/);
  await pressControl('Pro', 'radio');
  await pressControl('Save');
  expect((await readStoredRecords(services)).profile.division).toBe('pro');
});
