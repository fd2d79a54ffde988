import { deriveId } from '../../src/domain/ids/deriveId';
import type { Services } from '../../src/services/Services';
import { createFakeAppleSignIn } from './fakeAppleSignIn';
import { createFakeBackend } from './fakeBackend';
import { createFakeBilling } from './fakeBilling';
import { createFakeClock } from './fakeClock';
import { createFakeDisplay } from './fakeDisplay';
import { createFakeHaptics } from './fakeHaptics';
import { createFakeHealth } from './fakeHealth';
import { createFakeHeartRateMonitor } from './fakeHeartRateMonitor';
import { createFakeImageCapture } from './fakeImageCapture';
import { createFakeKeyValueStore } from './fakeKeyValueStore';
import { createFakeLocationTracker } from './fakeLocationTracker';
import { createFakeNotifier } from './fakeNotifier';
import { createFakeSpeaker } from './fakeSpeaker';
import {
  createFakeAppLifecycle,
  createFakeClipboard,
  createFakeFiles,
  createFakeLinks,
  createFakeNetwork,
  createFakeToast,
} from './fakeSystem';
import { createFakeVerifyPurchase } from './fakeVerifyPurchase';
import { createFakeWatchLink } from './fakeWatchLink';

/** Monday, 11 January 2027, 09:00 local time. */
const DEFAULT_START_AT_MS = new Date(2027, 0, 11, 9).getTime();

/** Returns one simulated phone. Nothing in it uses the network, a device or real time. */
export function createFakeServices({
  platform = 'ios' as Services['platform'],
  clock = createFakeClock(DEFAULT_START_AT_MS),
  keyValueStore = createFakeKeyValueStore(),
} = {}) {
  const network = createFakeNetwork();
  return {
    platform,
    clock,
    keyValueStore,
    network,
    createId: () => deriveId(String(Math.random())),
    appleSignIn: createFakeAppleSignIn(),
    appLifecycle: createFakeAppLifecycle(),
    backend: createFakeBackend({
      network,
      functions: { verifyPurchase: createFakeVerifyPurchase(clock) },
    }),
    billing: createFakeBilling({ clock, keyValueStore }),
    clipboard: createFakeClipboard(),
    display: createFakeDisplay(),
    files: createFakeFiles(),
    haptics: createFakeHaptics(),
    health: createFakeHealth(),
    heartRateMonitor: createFakeHeartRateMonitor(clock),
    imageCapture: createFakeImageCapture(),
    links: createFakeLinks(),
    locationTracker: createFakeLocationTracker(clock),
    notifier: createFakeNotifier(),
    speaker: createFakeSpeaker(),
    toast: createFakeToast(),
    watchLink: createFakeWatchLink({ clock, platform, keyValueStore }),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
