import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { initializeFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

import type { Backend } from '../Backend';
import { createFirebaseBackend } from './firebaseBackend';

/** Returns null when the build has no Firebase settings; the app then runs for guests only. */
export function createBackend(): Backend | null {
  const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  const appId = process.env.EXPO_PUBLIC_FIREBASE_APP_ID;
  if (!apiKey || !projectId || !appId) {
    return null;
  }
  return createFirebaseBackend(() => {
    const app = initializeApp({ apiKey, projectId, appId });
    return {
      auth: initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) }),
      firestore: initializeFirestore(app, { ignoreUndefinedProperties: true }),
      functions: getFunctions(app, process.env.EXPO_PUBLIC_FUNCTIONS_REGION_OR_URL || undefined),
    };
  });
}
