import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, initializeFirestore } from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import type { Backend } from '../../src/services/Backend';
import { createFirebaseBackend } from '../../src/services/firebase/firebaseBackend';
import { EMULATOR_PROJECT_ID, getEmulatorPorts, type EmulatorAddress } from './emulatorAddress';

interface EmulatorBackendOptions extends EmulatorAddress {
  persistence: Persistence;
  /** Backends with different names have independent sessions. */
  appName: string;
}

/** Returns the production adapter, connected to the emulators. */
export function createEmulatorBackend(options: EmulatorBackendOptions): Backend {
  const { host, basePort, persistence, appName } = options;
  const ports = getEmulatorPorts(basePort);

  return createFirebaseBackend(() => {
    const app = initializeApp({ projectId: EMULATOR_PROJECT_ID, apiKey: 'demo-key' }, appName);
    const auth = initializeAuth(app, { persistence });
    connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
    const firestore = initializeFirestore(app, { ignoreUndefinedProperties: true });
    connectFirestoreEmulator(firestore, host, ports.firestore);
    const functions = getFunctions(app);
    connectFunctionsEmulator(functions, host, ports.functions);
    return { auth, firestore, functions };
  });
}
