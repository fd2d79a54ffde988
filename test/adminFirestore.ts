import { once } from 'es-toolkit/function';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

import { EMULATOR_PROJECT_ID, getEmulatorPorts } from '../dev/emulators/emulatorAddress';
import { TEST_ADDRESS } from './emulatorBackend';

/** Returns a client of the Firestore emulator that bypasses the rules, as the functions do. */
export const getAdminFirestore = once((): Firestore => {
  const { host, basePort } = TEST_ADDRESS;
  process.env.FIRESTORE_EMULATOR_HOST = `${host}:${getEmulatorPorts(basePort).firestore}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
  return getFirestore(initializeApp({ projectId: EMULATOR_PROJECT_ID }, 'admin'));
});
