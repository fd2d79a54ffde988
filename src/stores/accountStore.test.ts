import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createFakeKeyValueStore } from '../../dev/fakes/fakeKeyValueStore';
import { flushPromises } from '../../test/flushPromises';
import { createSampleRace } from '../../test/remoteFixtures';
import {
  listBackedUpRaceIds,
  startGuestDevice,
  startSignedInDevice,
  type FakeDevice,
} from '../../test/signedInDevice';
import { startStores } from '../../test/startDevice';
import { i18n } from '../locales/i18n';

function getAccount(device: Pick<FakeDevice, 'stores'>) {
  return device.stores.account.state.getState();
}

describe('a guest', () => {
  it('makes no request through edits, a reconnect, a foreground and a restart', async () => {
    const device = await startGuestDevice();
    const { network, appLifecycle, clock, backend } = device.services;

    await device.stores.races.saveRace(createSampleRace('paris'));
    network.setOnline(false);
    network.setOnline(true);
    appLifecycle.enterForeground();
    await device.restart();
    clock.advance(60 * 60 * 1000);
    await flushPromises();

    expect(backend.requests).toEqual([]);
  });

  it('has no backup in a build without a backend', async () => {
    const device = await startStores({ ...createFakeServices(), backend: null });

    expect(getAccount(device).status).toBe('unavailable');
  });
});

describe('signIn', () => {
  it('uploads the local records', async () => {
    expect(await listBackedUpRaceIds(await startSignedInDevice())).toEqual(['berlin']);
  });

  it('resolves without waiting for the sync', async () => {
    const device = await startGuestDevice();
    jest.spyOn(device.services.backend.records, 'readPage').mockReturnValue(new Promise(jest.fn()));

    await device.stores.account.signIn();

    expect(getAccount(device).status).toBe('signedIn');
  });

  it('survives a restart without a network', async () => {
    const device = await startSignedInDevice();
    device.services.network.setOnline(false);

    await device.restart();

    expect(getAccount(device)).toMatchObject({ status: 'signedIn', email: 'alex@example.com' });
  });

  it('opens one Apple page for a double tap', async () => {
    const device = await startGuestDevice();
    const requestCredential = jest.spyOn(device.services.appleSignIn, 'requestCredential');

    await Promise.all([device.stores.account.signIn(), device.stores.account.signIn()]);

    expect(requestCredential).toHaveBeenCalledTimes(1);
  });

  it('leaves no server session when the sign-in cannot be stored', async () => {
    const { services, stores } = await startGuestDevice();
    jest.spyOn(services.keyValueStore, 'write').mockRejectedValue(new Error('The disk is full'));

    await stores.account.signIn();

    expect(await services.backend.auth.getSessionUid()).toBeNull();
  });

  describe.each([
    {
      cause: 'a refused token',
      arrange: ({ services }: FakeDevice) => services.appleSignIn.setOutcome('refused'),
      toasts: [i18n.t('account.toasts.signInRefused')],
    },
    {
      cause: 'no network',
      arrange: ({ services }: FakeDevice) => services.network.setOnline(false),
      toasts: [i18n.t('account.toasts.signInOffline')],
    },
    {
      cause: 'a cancellation',
      arrange: ({ services }: FakeDevice) => services.appleSignIn.setOutcome('cancelled'),
      toasts: [],
    },
  ])('after $cause', ({ arrange, toasts }) => {
    it('leaves a guest with unchanged storage', async () => {
      const device = await startGuestDevice();
      const storedValues = new Map(device.services.keyValueStore.values);
      arrange(device);

      await device.stores.account.signIn();

      expect(getAccount(device)).toMatchObject({ status: 'guest', isSigningIn: false });
      expect(device.services.keyValueStore.values).toEqual(storedValues);
    });

    it('shows a toast only for a failure', async () => {
      const device = await startGuestDevice();
      arrange(device);

      await device.stores.account.signIn();

      expect(device.services.toast.messages).toEqual(toasts);
    });
  });
});

describe('signOut', () => {
  it('keeps the local records', async () => {
    const device = await startSignedInDevice();

    await device.stores.account.signOut();

    expect(device.stores.records.state.getState().races).toHaveLength(1);
  });

  it('asks nothing when the same account signs in again', async () => {
    const device = await startSignedInDevice();
    await device.stores.account.signOut();

    await device.stores.account.signIn();

    expect(getAccount(device).status).toBe('signedIn');
  });

  it('follows the end of the session on the server', async () => {
    const device = await startSignedInDevice();
    await device.services.backend.auth.signOut();

    await device.stores.account.sync.syncNow();

    expect(device.services.toast.messages).toContain(i18n.t('account.toasts.expired'));
  });
});

describe('signing in to another account', () => {
  async function switchAccount() {
    const device = await startSignedInDevice();
    await device.stores.account.signOut();
    await device.stores.races.saveRace(createSampleRace('paris'));
    device.services.appleSignIn.setAccount('sam');
    await device.stores.account.signIn();
    return device;
  }

  it('uploads nothing before the answer, even after a restart', async () => {
    const device = await switchAccount();

    await device.restart();
    await device.stores.account.sync.syncNow();

    expect(getAccount(device)).toMatchObject({ status: 'awaitingMerge', accountId: null });
    expect(await listBackedUpRaceIds(device)).toEqual([]);
  });

  it('uploads synced and pending records after a confirmation', async () => {
    const device = await switchAccount();

    await device.stores.account.confirmMerge();
    await flushPromises();

    expect(await listBackedUpRaceIds(device)).toEqual(['berlin', 'paris']);
  });

  it('asks again at the next sign-in after a refusal', async () => {
    const device = await switchAccount();

    await device.stores.account.signOut();
    await device.stores.account.signIn();

    expect(getAccount(device).status).toBe('awaitingMerge');
  });
});

it('opens the account link and the checkpoint of format 1', async () => {
  const keyValueStore = createFakeKeyValueStore([
    [
      'splitline/device/accountLink',
      '{"version":1,"value":{"ownerUid":"u1","session":{"uid":"u1","email":"alex@example.com","status":"signedIn"}}}',
    ],
    [
      'splitline/device/syncCheckpoint',
      '{"version":1,"value":{"uid":"u1","cursors":{"races":{"completeThroughUs":1799000000000000,"latestUs":1799000120000000,"latestReadAt":1799000121000}},"unreadablePaths":["races/r1"],"lastBackupAt":1799000122000}}',
    ],
  ]);
  const services = createFakeServices({ keyValueStore });
  services.network.setOnline(false);

  const { account } = (await startStores(services)).stores;

  expect({ ...account.state.getState(), ...account.sync.state.getState() }).toMatchObject({
    accountId: 'u1',
    lastBackupAt: 1799000122000,
    unreadableCount: 1,
  });
});
