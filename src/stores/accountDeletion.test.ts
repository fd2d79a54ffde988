import { flushPromises } from '../../test/flushPromises';
import { createSampleRace } from '../../test/remoteFixtures';
import { startSignedInDevice, type FakeDevice } from '../../test/signedInDevice';
import { i18n } from '../locales/i18n';
import { BackendError, type BackendErrorCode } from '../services/BackendError';
import { MAX_DELAY_MS } from '../sync/backoff';

let device: FakeDevice;

beforeEach(async () => {
  device = await startSignedInDevice();
});

function getOutcome() {
  return {
    status: device.stores.account.state.getState().status,
    raceCount: device.stores.records.state.getState().races.length,
  };
}

const DELETED = { status: 'guest', raceCount: 0 };
const PENDING = { status: 'deleting', raceCount: 1 };

function failNextCall(code: BackendErrorCode = 'internal') {
  return jest
    .spyOn(device.services.backend, 'callFunction')
    .mockRejectedValueOnce(new BackendError(code, 'Failed'));
}

async function waitForRetry() {
  device.services.clock.advance(MAX_DELAY_MS);
  await flushPromises();
}

it('ends the session on the device', async () => {
  await device.stores.account.deleteAllData();

  expect(await device.services.backend.auth.getSessionUid()).toBeNull();
});

it("deletes nothing when the athlete cancels Apple's confirmation", async () => {
  device.services.appleSignIn.setOutcome('cancelled');

  await device.stores.account.deleteAllData();

  expect(getOutcome()).toEqual({ status: 'signedIn', raceCount: 1 });
});

it("deletes the account when Apple's page fails", async () => {
  jest.spyOn(device.services.appleSignIn, 'requestCredential').mockRejectedValue(new Error('Down'));

  await device.stores.account.deleteAllData();

  expect(getOutcome()).toEqual(DELETED);
});

it('keeps local data when the server fails', async () => {
  failNextCall();

  await device.stores.account.deleteAllData();

  expect(getOutcome()).toEqual(PENDING);
});

it('keeps local data when a call is unauthenticated although the session exists', async () => {
  failNextCall('unauthenticated');

  await device.stores.account.deleteAllData();

  expect(getOutcome()).toEqual(PENDING);
});

it('retries a failed deletion', async () => {
  failNextCall();
  await device.stores.account.deleteAllData();

  await waitForRetry();

  expect(getOutcome()).toEqual(DELETED);
});

it("sends Apple's code with the first attempt only", async () => {
  const callFunction = failNextCall();
  await device.stores.account.deleteAllData();

  await waitForRetry();

  expect(callFunction.mock.calls.map(([, request]) => request)).toEqual([
    { authorizationCode: 'code-alex' },
    { authorizationCode: null },
  ]);
});

it('finishes a deletion that began offline after a restart and a reconnect', async () => {
  device.services.network.setOnline(false);
  await device.stores.account.deleteAllData();
  await device.restart();

  device.services.network.setOnline(true);
  await flushPromises();

  expect(getOutcome()).toEqual(DELETED);
});

it('counts an account that no longer exists as success', async () => {
  failNextCall();
  await device.stores.account.deleteAllData();
  await device.services.backend.auth.signOut();

  await waitForRetry();

  expect(getOutcome()).toEqual(DELETED);
});

it('syncs nothing while the deletion is pending', async () => {
  failNextCall();
  await device.stores.account.deleteAllData();
  device.services.backend.requests.length = 0;

  await device.stores.races.saveRace(createSampleRace('paris'));
  await device.stores.account.sync.syncNow();

  expect(device.services.backend.requests).toEqual([]);
});

it('leaves the account alone after a sign-out', async () => {
  await device.stores.account.signOut();

  await device.stores.account.deleteAllData();

  expect(device.services.backend.requests).not.toContain('deleteAccountData');
});

it("tells a guest when the phone's storage cannot be erased", async () => {
  await device.stores.account.signOut();
  device.services.keyValueStore.setFailure('write');

  await device.stores.account.deleteAllData();

  expect(device.services.toast.messages).toContain(i18n.t('account.deletion.failed'));
});

it('retries a failed local wipe after a backoff', async () => {
  const { clock, keyValueStore } = device.services;
  const remove = jest.spyOn(keyValueStore, 'remove').mockRejectedValueOnce(new Error('Disk error'));
  await device.stores.account.deleteAllData();
  await flushPromises();
  expect(remove).toHaveBeenCalledTimes(1);

  clock.advance(MAX_DELAY_MS);
  await flushPromises();

  expect(device.stores.records.state.getState().races).toEqual([]);
});
