import { createHash } from 'node:crypto';
import { compact, maxBy, uniq } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import type { DocumentSnapshot, Firestore, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { entitlementSchema } from '../../../src/domain/schemas/entitlement';
import type { VerifiedPurchase } from './StoreVerifier';
import { mergeSubscription, subscriptionSchema, toEntitlement } from './subscription';

/** `subscriptions/{id}`: closed to clients. */
const subscriptionDocumentSchema = z.object({
  subscription: subscriptionSchema,
  /** The one account that this subscription entitles; null while only guests have used it. */
  accountId: z.string().nullable(),
});
type SubscriptionDocument = z.infer<typeof subscriptionDocumentSchema>;

/** `entitlements/{uid}`: readable by its owner, written only here. */
const grantSchema = entitlementSchema.extend({ subscriptionId: z.string() });
export type Grant = z.infer<typeof grantSchema>;

const quotaSchema = z.object({ date: z.string(), usedCount: z.int() });

export interface Claim {
  accountId: string;
  /** Takes the subscription from another account that holds it. */
  shouldTransfer: boolean;
}

/** A Play token is a credential, so only its hash is stored. */
function getSubscriptionId({ subscription, purchaseId }: VerifiedPurchase): string {
  return createHash('sha256').update(`${subscription.store}/${purchaseId}`).digest('hex');
}

function toGrant(subscriptionId: string, { subscription }: SubscriptionDocument): Grant {
  return { ...toEntitlement(subscription), subscriptionId };
}

function parseDocument(snapshot: DocumentSnapshot): SubscriptionDocument {
  return subscriptionDocumentSchema.parse(snapshot.data());
}

export function createSubscriptionRepository(firestore: Firestore) {
  const subscriptions = firestore.collection('subscriptions');
  const entitlements = firestore.collection('entitlements');

  async function readClaimedSubscriptions(transaction: Transaction, accountId: string) {
    return (await transaction.get(subscriptions.where('accountId', '==', accountId))).docs;
  }

  async function resolveAccountId(
    transaction: Transaction,
    storedAccountId: string | null,
    claim: Claim | null,
  ) {
    if (claim === null || (storedAccountId !== null && !claim.shouldTransfer)) {
      return storedAccountId;
    }
    // The ID token of a deleted account stays valid for up to an hour.
    const marker = await transaction.get(firestore.doc(`deletedAccounts/${claim.accountId}`));
    return marker.exists ? storedAccountId : claim.accountId;
  }

  /** Returns the latest-ending grant that `accountId` has once `document` is saved. */
  async function computeAccountGrant(
    transaction: Transaction,
    accountId: string,
    subscriptionId: string,
    document: SubscriptionDocument,
  ) {
    const grants = (await readClaimedSubscriptions(transaction, accountId))
      .filter(snapshot => snapshot.id !== subscriptionId)
      .map(snapshot => toGrant(snapshot.id, parseDocument(snapshot)));
    if (document.accountId === accountId) {
      grants.push(toGrant(subscriptionId, document));
    }
    return maxBy(grants, grant => grant.expiresAt);
  }

  /** Merges `purchase` into its record and rewrites the entitlement of each affected account. */
  function savePurchase(purchase: VerifiedPurchase, claim: Claim | null) {
    const reference = subscriptions.doc(getSubscriptionId(purchase));
    return firestore.runTransaction(async transaction => {
      const snapshot = await transaction.get(reference);
      const stored = snapshot.exists ? parseDocument(snapshot) : null;
      const document = {
        subscription: stored
          ? mergeSubscription(stored.subscription, purchase.subscription)
          : purchase.subscription,
        accountId: await resolveAccountId(transaction, stored?.accountId ?? null, claim),
      };
      if (!isEqual(document, stored)) {
        const accountGrants = await Promise.all(
          uniq(compact([stored?.accountId, document.accountId])).map(async accountId => ({
            accountId,
            grant: await computeAccountGrant(transaction, accountId, reference.id, document),
          })),
        );
        transaction.set(reference, document, { mergeFields: ['subscription', 'accountId'] });
        for (const { accountId, grant } of accountGrants) {
          if (grant) {
            transaction.set(entitlements.doc(accountId), grant);
          } else {
            transaction.delete(entitlements.doc(accountId));
          }
        }
      }
      return { grant: toGrant(reference.id, document), accountId: document.accountId };
    });
  }

  async function readAccountGrant(accountId: string): Promise<Grant | null> {
    const snapshot = await entitlements.doc(accountId).get();
    return snapshot.exists ? grantSchema.parse(snapshot.data()) : null;
  }

  /** Counts one use on `date`. Returns false, and counts nothing, once `limit` is reached. */
  function tryConsumeQuota(subscriptionId: string, date: string, limit: number) {
    const reference = subscriptions.doc(subscriptionId);
    return firestore.runTransaction(async transaction => {
      const quota = quotaSchema.optional().parse((await transaction.get(reference)).get('quota'));
      const usedCount = quota?.date === date ? quota.usedCount : 0;
      if (usedCount >= limit) {
        return false;
      }
      transaction.update(reference, { quota: { date, usedCount: usedCount + 1 } });
      return true;
    });
  }

  /** Idempotent. The subscriptions remain, so a refunded proof is still refused afterwards. */
  function releaseAccount(accountId: string): Promise<void> {
    return firestore.runTransaction(async transaction => {
      for (const { ref } of await readClaimedSubscriptions(transaction, accountId)) {
        transaction.update(ref, { accountId: null });
      }
      transaction.delete(entitlements.doc(accountId));
    });
  }

  return { savePurchase, readAccountGrant, tryConsumeQuota, releaseAccount };
}

export type SubscriptionRepository = ReturnType<typeof createSubscriptionRepository>;
