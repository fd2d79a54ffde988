import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import fc from 'fast-check';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createFakeBackend } from '../../dev/fakes/fakeBackend';
import { createFakeServer, type FakeServer } from '../../dev/fakes/fakeServer';
import { flushPromises } from '../../test/flushPromises';
import { createSampleRace } from '../../test/remoteFixtures';
import { type FakeDevice } from '../../test/signedInDevice';
import { startDevice } from '../../test/startDevice';

/** Each round syncs both devices. The rebuilds that an edit causes settle within this many. */
const SETTLING_ROUND_COUNT = 4;

const ACTIONS = {
  moveRace: ({ stores }, variant) =>
    stores.profile.updateProfile({ raceDate: `2027-02-${10 + variant * 4}` }),
  changeWeekdays: ({ stores }, variant) =>
    stores.profile.updateProfile({ trainingWeekdays: [1 + variant, 5, 7] }),
  saveRace: ({ stores }, variant) =>
    stores.races.saveRace(createSampleRace(`race-${variant}`, { createdAt: variant })),
  async completeSession({ stores }, variant) {
    const session = stores.records.state.getState().sessions[variant];
    await (session && stores.training.completeSession(session.id));
  },
  async advanceDate({ services }) {
    services.clock.jump(millisecondsInDay);
  },
  sync: ({ stores }) => stores.account.sync.syncNow(),
} satisfies Record<string, (device: FakeDevice, variant: number) => Promise<unknown>>;

const stepArbitrary = fc.record({
  isOnPhone: fc.boolean(),
  action: fc.constantFrom(...Object.values(ACTIONS)),
  variant: fc.nat(3),
});

/** Builds a plan as a guest, then signs in. */
async function startDeviceWithPlan(server: FakeServer, trainingWeekdays: number[]) {
  const services = createFakeServices();
  const backend = createFakeBackend({ network: services.network, server });
  const device = await startDevice({}, { ...services, backend });
  await device.stores.training.savePlanSettings({ raceDate: '2027-02-07', trainingWeekdays });
  await device.stores.account.signIn();
  await flushPromises();
  return device;
}

async function syncRound(devices: FakeDevice[]) {
  for (const { stores } of devices) {
    await stores.account.sync.syncNow();
    await flushPromises();
  }
}

it('leaves two devices with equal records and nothing to upload after any plan edits', () =>
  fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 14, size: 'max' }), async steps => {
      const server = createFakeServer();
      const phone = await startDeviceWithPlan(server, [1, 3]);
      const tablet = await startDeviceWithPlan(server, [2, 4, 6]);
      const devices = [phone, tablet];
      for (const { isOnPhone, action, variant } of steps) {
        devices.forEach(({ services }) => services.clock.jump(millisecondsInMinute));
        await action(isOnPhone ? phone : tablet, variant);
        await flushPromises();
      }
      for (let round = 0; round < SETTLING_ROUND_COUNT; round += 1) {
        await syncRound(devices);
      }
      const writeBatch = jest.spyOn(server, 'writeBatch');

      await syncRound(devices);

      expect(writeBatch).not.toHaveBeenCalled();
      expect(tablet.stores.records.state.getState()).toEqual(phone.stores.records.state.getState());
    }),
    { numRuns: 20 },
  ));
