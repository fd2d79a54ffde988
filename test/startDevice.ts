import { createFakeServices } from '../dev/fakes/createFakeServices';
import { seedAthlete, type Athlete } from '../dev/samples/seedAthlete';
import type { Services } from '../src/services/Services';
import { createAppStore } from '../src/stores/appStore';
import type { Stores } from '../src/stores/createStores';

/** Runs every store over `services`, without screens. */
export async function startStores<DeviceServices extends Services>(services: DeviceServices) {
  const appStore = createAppStore(services);
  await appStore.start();
  return {
    services,
    /** The current stores; a restart or "delete all data" replaces them. */
    get stores(): Stores {
      const appState = appStore.state.getState();
      if (appState.status !== 'ready') {
        throw new Error(`The stores are in status ${appState.status}`, { cause: appState });
      }
      return appState.stores;
    },
    restart: appStore.start,
    stop: appStore.stop,
  };
}

/** Runs every store on a simulated phone. A null `athlete` is a fresh install. */
export async function startDevice(athlete: Athlete | null = {}, services = createFakeServices()) {
  if (athlete !== null) {
    await seedAthlete(services, athlete);
  }
  return startStores(services);
}
