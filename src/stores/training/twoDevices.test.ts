import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createFakeBackend } from '../../../dev/fakes/fakeBackend';
import { createFakeServer } from '../../../dev/fakes/fakeServer';
import { flushPromises } from '../../../test/flushPromises';
import { type FakeDevice } from '../../../test/signedInDevice';
import { startDevice } from '../../../test/startDevice';

const DAY_MS = 86_400_000;

async function syncInOrder(...devices: FakeDevice[]) {
  for (const device of devices) {
    await flushPromises();
    await device.stores.account.sync.syncNow();
  }
  await flushPromises();
}

/** Returns two devices of one account that hold the same plan, for a race on 31 January. */
async function startDevices() {
  const server = createFakeServer();
  async function startSignedInDevice() {
    const services = createFakeServices();
    const backend = createFakeBackend({ network: services.network, server });
    const device = await startDevice({}, { ...services, backend });
    await device.stores.account.signIn();
    return device;
  }
  const phone = await startSignedInDevice();
  await phone.stores.training.savePlanSettings({
    raceDate: '2027-01-31',
    trainingWeekdays: [1, 3],
  });
  await syncInOrder(phone);
  const tablet = await startSignedInDevice();
  await syncInOrder(tablet);
  return { phone, tablet };
}

function getTraining({ stores }: FakeDevice) {
  const { trainingPlans, sessions } = stores.records.state.getState();
  return { trainingPlans, sessions };
}

describe('a plan on two devices', () => {
  it('is not rebuilt by a device that receives it weeks later', async () => {
    const { phone, tablet } = await startDevices();
    await phone.stores.profile.updateProfile({ raceDate: '2027-05-02' });
    await syncInOrder(phone);
    const expected = getTraining(phone);

    tablet.services.clock.jump(30 * DAY_MS);
    await syncInOrder(tablet, tablet, phone);

    expect([getTraining(phone), getTraining(tablet)]).toEqual([expected, expected]);
  });

  it('holds no duplicates after both devices make the same change', async () => {
    const { phone, tablet } = await startDevices();
    await phone.stores.profile.updateProfile({ raceDate: '2027-02-14' });
    await tablet.stores.profile.updateProfile({ raceDate: '2027-02-14' });

    await syncInOrder(phone, tablet, phone);

    expect(getTraining(phone).sessions).toHaveLength(10);
  });

  it('settles on the later of two different changes, with nothing left to upload', async () => {
    const { phone, tablet } = await startDevices();
    await phone.stores.profile.updateProfile({ raceDate: '2027-05-02', trainingWeekdays: [2, 4] });
    tablet.services.clock.jump(60_000);
    await tablet.stores.profile.updateProfile({ raceDate: '2027-02-14' });
    await flushPromises();
    const expectedDates = getTraining(tablet).sessions.map(({ date }) => date);

    await syncInOrder(phone, tablet, tablet, phone, phone, tablet);

    expect(getTraining(phone).sessions.map(({ date }) => date)).toEqual(expectedDates);
    expect(getTraining(tablet)).toEqual(getTraining(phone));
    expect(
      [phone, tablet].map(({ stores }) => stores.account.sync.state.getState().pendingCount),
    ).toEqual([0, 0]);
  });
});
