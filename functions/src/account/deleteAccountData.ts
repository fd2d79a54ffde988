import { getAuth } from 'firebase-admin/auth';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { HttpsError, onCall } from 'firebase-functions/https';
import { warn } from 'firebase-functions/logger';
import { z } from 'zod';

import type { SubscriptionRepository } from '../billing/subscriptionRepository';
import { parseRequest } from '../parseRequest';
import type { AppleTokenRevoker } from './AppleTokenRevoker';

const requestSchema = z.object({ authorizationCode: z.string().max(512).nullable() });

/** Every step is idempotent: the client repeats the call until it succeeds. */
async function deleteAccount(repository: SubscriptionRepository, uid: string) {
  const firestore = getFirestore();
  // A deleted user's token stays valid for up to an hour, so the rules check this marker.
  await firestore.doc(`deletedAccounts/${uid}`).set({ deletedAt: FieldValue.serverTimestamp() });
  await firestore.recursiveDelete(firestore.doc(`users/${uid}`));
  await repository.releaseAccount(uid);
  await getAuth()
    .deleteUser(uid)
    .catch((error: { code?: string }) => {
      if (error.code !== 'auth/user-not-found') {
        throw error;
      }
    });
}

export function createDeleteAccountData(
  repository: SubscriptionRepository,
  appleTokenRevoker: AppleTokenRevoker,
) {
  const options = { timeoutSeconds: 55, secrets: appleTokenRevoker.secrets };

  return onCall(options, async ({ auth, data }) => {
    if (!auth) {
      throw new HttpsError('unauthenticated', 'deleteAccountData requires a signed-in caller');
    }
    const { authorizationCode } = parseRequest(requestSchema, data);
    if (authorizationCode !== null) {
      await appleTokenRevoker.revoke(authorizationCode).catch((error: unknown) => {
        warn('Apple token revocation failed; the deletion continues', { reason: String(error) });
      });
    }
    await deleteAccount(repository, auth.uid);
    return null;
  });
}
