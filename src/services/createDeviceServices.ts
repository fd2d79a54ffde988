import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { createAppleSignIn } from './device/appleSignIn';
import { createAppLifecycle } from './device/appLifecycle';
import { createBilling } from './device/billing';
import { createClipboard } from './device/clipboard';
import { createClock } from './device/clock';
import { createDisplay } from './device/display';
import { createFiles } from './device/files';
import { createHaptics } from './device/haptics';
import { createHealth } from './device/health';
import { createHeartRateMonitor } from './device/heartRateMonitor';
import { createImageCapture } from './device/imageCapture';
import { createKeyValueStore } from './device/keyValueStore';
import { createLinks } from './device/links';
import { createLocationTracker } from './device/locationTracker';
import { createNetwork } from './device/network';
import { createNotifier } from './device/notifier';
import { createSpeaker } from './device/speaker';
import { createToast } from './device/toast';
import { createWatchLink } from './device/watchLink';
import { createBackend } from './firebase/createBackend';
import type { Services } from './Services';

export function createDeviceServices(): Services {
  return {
    platform: Platform.OS === 'android' ? 'android' : 'ios',
    createId: randomUUID,
    appleSignIn: createAppleSignIn(),
    appLifecycle: createAppLifecycle(),
    backend: createBackend(),
    billing: createBilling(),
    clipboard: createClipboard(),
    clock: createClock(),
    display: createDisplay(),
    files: createFiles(),
    haptics: createHaptics(),
    health: createHealth(),
    heartRateMonitor: createHeartRateMonitor(),
    imageCapture: createImageCapture(),
    keyValueStore: createKeyValueStore(),
    links: createLinks(),
    locationTracker: createLocationTracker(),
    network: createNetwork(),
    notifier: createNotifier(),
    speaker: createSpeaker(),
    toast: createToast(),
    watchLink: createWatchLink(),
  };
}
