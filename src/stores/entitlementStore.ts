import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { noop } from 'es-toolkit/function';
import { Mutex } from 'es-toolkit/promise';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import {
  entitlementSchema,
  purchaseProofSchema,
  type PurchaseProof,
} from '../domain/schemas/entitlement';
import { getAccess, getTier, type Access } from '../domain/tiers/access';
import { PROOF_STATUSES, verifyPurchaseResponseSchema } from '../domain/tiers/protocol';
import type { Unsubscribe } from '../services/Unsubscribe';
import { createDeviceValue } from '../storage/deviceValue';
import type { LocalDatabase } from '../storage/localDatabase';
import type { AccountStore } from './accountStore';
import type { StoreContext } from './StoreContext';

export const VERIFICATION_RETRY_MS = millisecondsInMinute;

const cacheSchema = z.object({
  proof: purchaseProofSchema.nullable(),
  /** The server's verdict on `proof`, or `unverified` until it has given one. */
  proofStatus: z.enum([...PROOF_STATUSES, 'unverified']),
  entitlement: entitlementSchema.nullable(),
});
type EntitlementCache = z.infer<typeof cacheSchema>;

export interface EntitlementState extends EntitlementCache {
  access: Access;
}

const EMPTY_CACHE: EntitlementCache = { proof: null, proofStatus: 'absent', entitlement: null };

export function createEntitlementCache(database: LocalDatabase) {
  return createDeviceValue(database, 'entitlement', cacheSchema);
}

/** Returns null when only an outside event can change the tier. */
function getRefreshDelayMs({ access, entitlement, proofStatus }: EntitlementState, now: number) {
  if (proofStatus === 'unverified') {
    return VERIFICATION_RETRY_MS;
  }
  if (entitlement === null || access.tier === 'free') {
    return null;
  }
  // A timer delay above 2^31 ms (25 days) overflows.
  return Math.min(entitlement.expiresAt - now, millisecondsInDay);
}

/** Caches the entitlement that the server issued and keeps it current. */
export function createEntitlementStore(
  { services, database }: StoreContext,
  { account }: { account: AccountStore },
) {
  const { appLifecycle, backend, billing, clock, network } = services;
  const cache = createEntitlementCache(database);
  const verificationMutex = new Mutex();
  const state = createStore<EntitlementState>(() => ({
    ...EMPTY_CACHE,
    access: getAccess('free'),
  }));

  function updateState(changes: Partial<EntitlementCache> = {}) {
    const { entitlement } = { ...state.getState(), ...changes };
    state.setState({ ...changes, access: getAccess(getTier(entitlement, clock.now())) });
  }

  async function saveChanges(changes: Partial<EntitlementCache>) {
    updateState(changes);
    const { proof, proofStatus, entitlement } = state.getState();
    // A failed write loses nothing: the next refresh reads the proof from the store again.
    await cache.write({ proof, proofStatus, entitlement }).catch(noop);
  }

  async function requestVerification(newProof: PurchaseProof | null, shouldTransfer: boolean) {
    if (newProof && newProof.token !== state.getState().proof?.token) {
      await saveChanges({ proof: newProof, proofStatus: 'unverified' });
    }
    const { proof, entitlement } = state.getState();
    if (proof === null && account.state.getState().accountId === null) {
      // An entitlement without a proof belonged to an account that has signed out.
      if (entitlement !== null) {
        await saveChanges(EMPTY_CACHE);
      }
      return 'absent';
    }
    if (backend === null || !network.isOnline()) {
      return 'unverified';
    }
    const response = verifyPurchaseResponseSchema.parse(
      await backend.callFunction('verifyPurchase', { proof, shouldTransfer }),
    );
    await saveChanges(response);
    if (proof && response.proofStatus !== 'invalid') {
      // Every refresh repeats this call, which covers a failure.
      await billing.finishPurchase(proof).catch(noop);
    }
    return response.proofStatus;
  }

  /**
   * Stores `newProof`, if any, and has the server verify the stored proof and the account. Resolves
   * with `unverified`, and the entitlement unchanged, when the server gives no verdict.
   */
  async function verify(
    newProof: PurchaseProof | null,
    { shouldTransfer = false } = {},
  ): Promise<EntitlementCache['proofStatus']> {
    await verificationMutex.acquire();
    try {
      return await requestVerification(newProof, shouldTransfer);
    } catch {
      return 'unverified';
    } finally {
      verificationMutex.release();
    }
  }

  async function refresh(): Promise<void> {
    updateState();
    await verify(await billing.entitlement().catch(() => null));
  }

  function startRefreshTimer(): Unsubscribe {
    let cancelTimer: Unsubscribe = noop;
    const unsubscribe = state.subscribe(current => {
      cancelTimer();
      const delayMs = getRefreshDelayMs(current, clock.now());
      cancelTimer = delayMs === null ? noop : clock.setTimeout(() => void refresh(), delayMs);
    });
    return () => {
      unsubscribe();
      cancelTimer();
    };
  }

  return {
    state,
    verify,
    refresh,
    async load() {
      updateState((await cache.read()) ?? EMPTY_CACHE);
    },
    start(): Unsubscribe {
      const subscriptions = [
        startRefreshTimer(),
        billing.onTransaction(proof => void verify(proof)),
        appLifecycle.onForeground(() => void refresh()),
        network.subscribe(isOnline => {
          if (isOnline) {
            void refresh();
          }
        }),
        account.state.subscribe((current, previous) => {
          if (current.accountId !== previous.accountId) {
            void refresh();
          }
        }),
      ];
      void refresh();
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
