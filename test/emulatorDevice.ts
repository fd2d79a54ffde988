import { createFakeServices } from '../dev/fakes/createFakeServices';
import { seedAthlete, type Athlete } from '../dev/samples/seedAthlete';
import { createAccountName, createTestBackend } from './emulatorBackend';
import { startStores } from './startDevice';

interface EmulatorDeviceOptions {
  /** Devices with the same name sign in to the same account. */
  accountName?: string;
  /** Null is a fresh install. */
  athlete?: Athlete | null;
}

/** Runs every store as a guest, on a simulated phone whose backend is the emulators. */
export async function createEmulatorDevice(options: EmulatorDeviceOptions = {}) {
  const { accountName = createAccountName(), athlete = {} } = options;
  const fakeServices = createFakeServices();
  fakeServices.appleSignIn.setAccount(accountName);
  if (athlete !== null) {
    await seedAthlete(fakeServices, athlete);
  }
  const device = await startStores({ ...fakeServices, backend: createTestBackend() });

  /** Signs in and waits for the first sync. Returns the uid. */
  async function signIn(): Promise<string> {
    const { account } = device.stores;
    await account.signIn();
    await account.sync.syncNow();
    const { accountId } = account.state.getState();
    if (accountId === null) {
      throw new Error(`Sign-in as ${accountName} failed: ${fakeServices.toast.messages.join()}`);
    }
    return accountId;
  }

  return Object.assign(device, { accountName, signIn });
}
