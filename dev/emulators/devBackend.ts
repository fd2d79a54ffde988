import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence, getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import type { Backend } from '../../src/services/Backend';
import { DEV_BASE_PORT, LOOPBACK_HOST } from './emulatorAddress';
import { createEmulatorBackend } from './emulatorBackend';

/** Returns the backend of the dev entry, on the emulators that `npm run dev` starts. */
export function createDevBackend(): Backend {
  return createEmulatorBackend({
    host: process.env.EXPO_PUBLIC_EMULATOR_HOST || LOOPBACK_HOST,
    basePort: DEV_BASE_PORT,
    appName: 'dev',
    persistence:
      Platform.OS === 'web' ? browserLocalPersistence : getReactNativePersistence(AsyncStorage),
  });
}
