import type { AppleSignIn } from './AppleSignIn';
import type { AppLifecycle } from './AppLifecycle';
import type { Backend } from './Backend';
import type { Billing } from './Billing';
import type { Clipboard } from './Clipboard';
import type { Clock } from './Clock';
import type { Display } from './Display';
import type { Files } from './Files';
import type { Haptics } from './Haptics';
import type { Health } from './Health';
import type { HeartRateMonitor } from './HeartRateMonitor';
import type { ImageCapture } from './ImageCapture';
import type { KeyValueStore } from './KeyValueStore';
import type { Links } from './Links';
import type { LocationTracker } from './LocationTracker';
import type { Network } from './Network';
import type { Notifier } from './Notifier';
import type { Speaker } from './Speaker';
import type { Toast } from './Toast';
import type { WatchLink } from './WatchLink';

/** Everything outside the app. Each entry point passes its own implementations to `App`. */
export interface Services {
  platform: 'ios' | 'android';
  /** Returns a random UUID. */
  createId(): string;
  appleSignIn: AppleSignIn;
  appLifecycle: AppLifecycle;
  /** Null in a build without Firebase settings. */
  backend: Backend | null;
  billing: Billing;
  clipboard: Clipboard;
  clock: Clock;
  display: Display;
  files: Files;
  haptics: Haptics;
  health: Health;
  heartRateMonitor: HeartRateMonitor;
  imageCapture: ImageCapture;
  keyValueStore: KeyValueStore;
  links: Links;
  locationTracker: LocationTracker;
  network: Network;
  notifier: Notifier;
  speaker: Speaker;
  toast: Toast;
  watchLink: WatchLink;
}
