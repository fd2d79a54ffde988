import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { toLocalDate } from '../src/domain/time/localDate';
import { createAppLifecycle } from '../src/services/device/appLifecycle';
import { createClipboard } from '../src/services/device/clipboard';
import { createImageCapture } from '../src/services/device/imageCapture';
import { createKeyValueStore } from '../src/services/device/keyValueStore';
import { createFiles } from '../src/services/device/files';
import { createBrowserFiles, createBrowserImageCapture } from './browserServices';
import { createDevBackend } from './emulators/devBackend';
import { createFakeServices } from './fakes/createFakeServices';
import { createFakeKeyValueStore } from './fakes/fakeKeyValueStore';
import { startRunningClock } from './runningClock';
import { SAMPLE_ATHLETES, type SampleAthleteName } from './samples/sampleAthletes';
import { seedAthlete, type Athlete } from './samples/seedAthlete';

/** Returns the dev entry's services, and the controls that the panel and the browser tests use. */
export async function createDevPhone() {
  const isBrowser = Platform.OS === 'web';
  // A browser's local storage holds about 5 MB, too little for the 1,000 races of a benchmark.
  const isInMemory = isBrowser && location.search.includes('storage=memory');
  const diskStore = isInMemory ? createFakeKeyValueStore() : createKeyValueStore();
  const storedPairs = await diskStore.read(await diskStore.listKeys());
  const keyValueStore = createFakeKeyValueStore(storedPairs, diskStore);
  const clock = await startRunningClock(diskStore);
  const platform = Platform.OS === 'android' ? 'android' : 'ios';

  const services = {
    ...createFakeServices({ platform, clock, keyValueStore }),
    clock,
    backend: createDevBackend(),
    clipboard: createClipboard(),
    files: isBrowser ? createBrowserFiles() : createFiles(),
    imageCapture: isBrowser ? createBrowserImageCapture() : createImageCapture(),
  };

  if (platform === 'ios') {
    services.watchLink.setStatus('ready');
  }
  createAppLifecycle().onForeground(services.appLifecycle.enterForeground);

  const isAppOpenState = createStore<boolean>(() => true);

  /** Closes the app, runs `whileClosed`, and opens the app again from storage. */
  async function restartApp(whileClosed?: () => Promise<void>) {
    isAppOpenState.setState(false);
    // React unmounts the app, which stops its stores, before the next task runs.
    await new Promise(resolve => setTimeout(resolve));
    await whileClosed?.();
    isAppOpenState.setState(true);
  }

  /** Replaces everything on the phone. Null is a fresh install. */
  function loadAthlete(athlete: Athlete | null) {
    return restartApp(async () => {
      services.watchLink.reset();
      await keyValueStore.remove(await keyValueStore.listKeys());
      if (athlete !== null) {
        await seedAthlete(services, athlete);
      }
    });
  }

  return {
    services,
    isAppOpenState,
    restartApp,
    loadAthlete,
    loadSampleAthlete(name: SampleAthleteName) {
      clock.reset();
      return loadAthlete(SAMPLE_ATHLETES[name](toLocalDate(clock.now())));
    },
  };
}

export type DevPhone = Awaited<ReturnType<typeof createDevPhone>>;

declare global {
  /** Set by the dev entry, for the browser tests and the console. */
  var devPhone: DevPhone;
}
