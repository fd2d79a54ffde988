import { once } from 'es-toolkit/function';
import { OAuthProvider, signInWithCredential, signOut } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';

import type { Backend } from '../Backend';
import type { FirebaseClients } from './FirebaseClients';
import { createFirebaseRecords } from './firebaseRecords';
import { DEFAULT_TIMEOUT_MS, runRequest } from './runRequest';

/** `createClients` runs at the first request, so a guest never initializes the SDK. */
export function createFirebaseBackend(createClients: () => FirebaseClients): Backend {
  const getClients = once(() => {
    // Firestore logs each failed request, with the athlete's records in it, before it rejects.
    setLogLevel('silent');
    return createClients();
  });

  async function getRestoredClients() {
    const clients = getClients();
    await clients.auth.authStateReady();
    return clients;
  }

  /** The Functions SDK ignores a failed token refresh and sends the request without a token. */
  async function getAuthorizedClients() {
    const clients = await getRestoredClients();
    await clients.auth.currentUser?.getIdToken();
    return clients;
  }

  return {
    auth: {
      signIn: ({ idToken, rawNonce }) =>
        runRequest(async () => {
          const credential = new OAuthProvider('apple.com').credential({ idToken, rawNonce });
          const { user } = await signInWithCredential(getClients().auth, credential);
          return { uid: user.uid, email: user.email };
        }),
      signOut: () => runRequest(() => signOut(getClients().auth)),
      getSessionUid: () =>
        runRequest(async () => (await getRestoredClients()).auth.currentUser?.uid ?? null),
    },
    records: createFirebaseRecords(async () => (await getAuthorizedClients()).firestore),
    callFunction: (name, request, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) =>
      runRequest(async () => {
        const { functions } = await getAuthorizedClients();
        const response = await httpsCallable(functions, name, { timeout: timeoutMs })(request);
        return response.data;
      }, timeoutMs),
  };
}
