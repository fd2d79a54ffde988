import { act, screen, within } from '@testing-library/react-native';

import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import { createFakeBackend } from '../../../dev/fakes/fakeBackend';
import { buildRace } from '../../../dev/samples/sampleRecords';
import { seedAthlete, type Athlete } from '../../../dev/samples/seedAthlete';
import {
  createPhone,
  launchApp,
  pressControl,
  readStoredRecords,
  renderApp,
  settleApp,
  typeText,
} from '../../../test/renderApp';
import { startDevice } from '../../../test/startDevice';
import { BackendError } from '../../services/BackendError';

const ATHLETE: Athlete = { races: [buildRace({ name: 'Autumn Open' })] };

async function openSettings(athlete = ATHLETE) {
  const services = await renderApp(athlete);
  await pressControl('Settings');
  return services;
}

async function openSettingsSignedIn() {
  const services = await openSettings();
  await pressControl('Sign in with Apple');
  return services;
}

async function setOnline({ network }: FakeServices, isOnline: boolean) {
  act(() => network.setOnline(isOnline));
  await settleApp();
}

async function signOut() {
  await pressControl('Sign out');
  await pressControl('Sign out');
}

async function deleteAllData() {
  await pressControl('Delete all data');
  await pressControl('Delete everything');
}

async function completeOnboarding() {
  await pressControl('Female', 'radio');
  await typeText('Birth year', '1994');
  await pressControl('Continue');
  await pressControl('Continue');
  await pressControl('Get started');
}

describe('signing in', () => {
  it("removes Home's card", async () => {
    await renderApp(ATHLETE);

    await pressControl('Sign in with Apple');

    expect(screen.queryByText('Back up your races')).not.toBeOnTheScreen();
  });

  it("leaves Onboarding for the account's races", async () => {
    const firstPhone = await startDevice(ATHLETE);
    await firstPhone.stores.account.signIn();
    await firstPhone.stores.account.sync.syncNow();
    const services = createPhone();
    const { server } = firstPhone.services.backend;
    services.backend = createFakeBackend({ network: services.network, server });
    await renderApp(null, services);

    await pressControl('Sign in with Apple');

    await pressControl('History', 'tab');
    expect(screen.getByText(/Autumn Open/)).toBeOnTheScreen();
  });

  it('asks before the races go to another account', async () => {
    const { appleSignIn } = await openSettingsSignedIn();
    await signOut();
    appleSignIn.setAccount('sam');

    await pressControl('Sign in with Apple');

    expect(screen.getByText(/copied to sam@example.com/)).toBeOnTheScreen();
  });
});

describe('the backup status', () => {
  it('shows the time of the last backup', async () => {
    await openSettingsSignedIn();

    expect(screen.getByText('Last backup today at 9:00 AM')).toBeOnTheScreen();
  });

  it('shows what is waiting after a failure', async () => {
    const { backend } = await openSettings();
    backend.records.writeBatch = () => Promise.reject(new BackendError('unavailable', 'Failed'));

    await pressControl('Sign in with Apple');

    expect(screen.getByText(/2 changes waiting/)).toBeOnTheScreen();
  });

  it('says that backup is unavailable in a build without a backend', async () => {
    const services = createPhone();
    await seedAthlete(services, ATHLETE);
    await launchApp({ ...services, backend: null });

    await pressControl('Settings');

    expect(screen.getByText('Backup is unavailable')).toBeOnTheScreen();
  });
});

describe('Delete all data', () => {
  it('acceptance 12: returns a guest to Onboarding, after which History is empty', async () => {
    await openSettings();

    await deleteAllData();

    expect(screen.getByText('Own every split')).toBeOnTheScreen();
    await completeOnboarding();
    await pressControl('History', 'tab');
    expect(screen.getByText('No races yet')).toBeOnTheScreen();
  });

  it('deletes nothing without the confirmation', async () => {
    const services = await openSettings();

    await pressControl('Delete all data');
    await pressControl('Cancel');

    expect((await readStoredRecords(services)).races).toHaveLength(1);
  });

  it('tells a subscriber to cancel in the store', async () => {
    await openSettings({ isSubscriber: true });

    await pressControl('Delete all data');

    const sheet = within(screen.getByLabelText('Delete all data?'));
    expect(sheet.getByText(/Cancel it in (the App Store|Google Play)/)).toBeOnTheScreen();
  });

  it('says that the deletion of an account is not finished while offline', async () => {
    await setOnline(await openSettingsSignedIn(), false);

    await deleteAllData();

    expect(screen.getByRole('heading', { name: 'Deletion isn’t finished' })).toBeOnTheScreen();
  });
});
