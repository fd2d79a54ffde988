import { getAdminFirestore } from '../../test/adminFirestore';
import { createAccountName } from '../../test/emulatorBackend';
import { createEmulatorDevice } from '../../test/emulatorDevice';
import formatOneExport from '../../test/fixtures/export-format-1.json';
import { createSampleRace } from '../../test/remoteFixtures';
import { getItem } from '../domain/getItem';
import { i18n } from '../locales/i18n';
import { BackendError } from '../services/BackendError';

type Device = Awaited<ReturnType<typeof createEmulatorDevice>>;

const HOUR_MS = 60 * 60 * 1000;
const RACES = [createSampleRace('berlin'), createSampleRace('paris')];

function getRecords(device: Device) {
  return device.stores.records.state.getState();
}

function listRaceIds(device: Device) {
  return getRecords(device)
    .races.map(race => race.id)
    .sort();
}

async function listRemoteRaceIds(uid: string) {
  const snapshot = await getAdminFirestore().collection(`users/${uid}/races`).get();
  return snapshot.docs.map(document => document.id);
}

async function syncInOrder(...devices: Device[]) {
  for (const device of devices) {
    await device.stores.account.sync.syncNow();
  }
}

/** Returns a phone with two races and a freshly installed tablet, both signed in and synced. */
async function createSyncedDevices() {
  const phone = await createEmulatorDevice({ athlete: { races: RACES } });
  const uid = await phone.signIn();
  const tablet = await createEmulatorDevice({ accountName: phone.accountName, athlete: null });
  await tablet.signIn();
  return { uid, phone, tablet };
}

describe('signing in', () => {
  it("acceptance 10: a guest's two races exist remotely and a second device shows them", async () => {
    const { uid, phone, tablet } = await createSyncedDevices();

    expect(await listRemoteRaceIds(uid)).toEqual(['berlin', 'paris']);
    expect(getRecords(tablet).races).toEqual(expect.arrayContaining([...getRecords(phone).races]));
  });

  it("keeps the account's profile when a new device was onboarded later", async () => {
    const profile = { birthYear: 1980, raceDate: '2027-04-17', targetSec: 5100 };
    const phone = await createEmulatorDevice({ athlete: { profile } });
    await phone.signIn();
    const tablet = await createEmulatorDevice({ accountName: phone.accountName });
    tablet.services.clock.jump(HOUR_MS);
    await tablet.stores.profile.updateProfile({ birthYear: 1999, raceDate: null, targetSec: null });

    await tablet.signIn();
    await syncInOrder(phone);

    expect([getRecords(phone).profile, getRecords(tablet).profile]).toMatchObject([
      profile,
      profile,
    ]);
  });

  it('stays a guest when Firebase refuses the token', async () => {
    const phone = await createEmulatorDevice();
    phone.services.appleSignIn.setOutcome('refused');

    await phone.stores.account.signIn();

    expect(phone.stores.account.state.getState().status).toBe('guest');
  });

  it('uploads every record to another account after a confirmed merge', async () => {
    const { phone } = await createSyncedDevices();
    await phone.stores.account.signOut();
    phone.services.appleSignIn.setAccount(createAccountName());
    await phone.stores.account.signIn();

    await phone.stores.account.confirmMerge();

    expect(await listRemoteRaceIds(await phone.signIn())).toEqual(['berlin', 'paris']);
  });
});

describe('a restored export', () => {
  function restoreExport({ services, stores }: Device, text: string) {
    services.files.setPickedFile(text);
    return stores.dataExport.restoreFromFile();
  }

  it('reaches a second device with the records of every collection', async () => {
    const { phone, tablet } = await createSyncedDevices();

    await restoreExport(phone, JSON.stringify(formatOneExport));
    await syncInOrder(phone, phone, tablet);

    expect(getRecords(phone).races).toHaveLength(RACES.length + formatOneExport.races.length);
    expect(getRecords(tablet)).toEqual(getRecords(phone));
  });

  it('brings back a race on the device that deleted it', async () => {
    const { phone, tablet } = await createSyncedDevices();
    await phone.stores.dataExport.exportJson();
    await tablet.stores.races.deleteRace('paris');
    await syncInOrder(tablet, phone);

    await restoreExport(phone, getItem(phone.services.files.sharedTexts, 0).text);
    await syncInOrder(phone, tablet);

    expect(listRaceIds(tablet)).toEqual(['berlin', 'paris']);
  });
});

describe('a session that is completed while another device rebuilds the plan', () => {
  async function createConflict() {
    const { phone, tablet } = await createSyncedDevices();
    const raceDate = '2027-04-17';
    await phone.stores.training.savePlanSettings({ raceDate, trainingWeekdays: [1, 3, 5] });
    await syncInOrder(phone, tablet);
    const { id } = getItem(getRecords(phone).sessions, 1);
    await phone.stores.training.completeSession(id);
    // The later rebuild drops the weekday of the completed session.
    tablet.services.clock.jump(HOUR_MS);
    await tablet.stores.training.savePlanSettings({ raceDate, trainingWeekdays: [2, 4, 6] });
    return { id, phone, tablet };
  }

  function getStatus(device: Device, id: string) {
    return getRecords(device).sessions.find(session => session.id === id)?.status;
  }

  it('stays done when the completion is uploaded first', async () => {
    const { id, phone, tablet } = await createConflict();

    await syncInOrder(phone, tablet, phone);

    expect([getStatus(phone, id), getStatus(tablet, id)]).toEqual(['done', 'done']);
  });

  it('stays done when the rebuild is uploaded first', async () => {
    const { id, phone, tablet } = await createConflict();

    await syncInOrder(tablet, phone, tablet);

    expect([getStatus(phone, id), getStatus(tablet, id)]).toEqual(['done', 'done']);
  });

  it('leaves both devices with one plan and nothing to upload', async () => {
    const { phone, tablet } = await createConflict();

    await syncInOrder(phone, tablet, phone, tablet, phone);

    expect(getRecords(phone).sessions).toEqual(getRecords(tablet).sessions);
    expect(phone.stores.account.sync.state.getState().pendingCount).toBe(0);
  });
});

describe('deleting all data while signed in', () => {
  it('acceptance 12: the device is as newly installed and the remote copy is gone', async () => {
    const { uid, phone } = await createSyncedDevices();

    await phone.stores.account.deleteAllData();

    expect(getRecords(phone)).toMatchObject({ profile: null, races: [] });
    expect(await getAdminFirestore().doc(`users/${uid}`).listCollections()).toEqual([]);
  });

  it('finishes after a restart when the response was lost', async () => {
    const { phone } = await createSyncedDevices();
    const { backend } = phone.services;
    const { callFunction } = backend;
    jest.spyOn(backend, 'callFunction').mockImplementationOnce(async (...parameters) => {
      await callFunction(...parameters);
      throw new BackendError('deadline-exceeded', 'The response was lost');
    });
    await phone.stores.account.deleteAllData();
    expect(listRaceIds(phone)).toEqual(['berlin', 'paris']);

    await phone.restart();
    await phone.stores.account.deleteAllData();

    expect(listRaceIds(phone)).toEqual([]);
  });

  it('lets a second device upload nothing afterwards', async () => {
    const { uid, phone, tablet } = await createSyncedDevices();
    await phone.stores.account.deleteAllData();
    await tablet.stores.races.saveRace(createSampleRace('london'));

    await syncInOrder(tablet);

    expect(await listRemoteRaceIds(uid)).toEqual([]);
  });

  it('signs a second device out and tells the athlete why', async () => {
    const { phone, tablet } = await createSyncedDevices();
    await phone.stores.account.deleteAllData();

    await syncInOrder(tablet);

    expect(tablet.stores.account.state.getState().status).toBe('guest');
    expect(tablet.services.toast.messages).toContain(i18n.t('account.toasts.accountDeleted'));
  });
});
