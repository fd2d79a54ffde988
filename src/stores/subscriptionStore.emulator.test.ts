import { createEmulatorDevice } from '../../test/emulatorDevice';

it("carries a guest's purchase to a second device after sign-in", async () => {
  const first = await createEmulatorDevice();
  // The server compares the trial's end with the real time.
  first.services.clock.jump(Date.now() - first.services.clock.now());
  await first.stores.subscription.purchase('yearly');
  await first.signIn();
  await first.stores.subscription.refresh();
  const second = await createEmulatorDevice({ accountName: first.accountName });

  await second.signIn();
  await second.stores.subscription.refresh();

  expect(second.stores.subscription.state.getState().access.tier).toBe('trial');
});
