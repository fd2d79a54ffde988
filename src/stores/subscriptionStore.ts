import { sortBy } from 'es-toolkit/array';
import { createStore } from 'zustand/vanilla';

import {
  BILLING_PERIODS,
  type BillingPeriod,
  type PurchaseProof,
} from '../domain/schemas/entitlement';
import type { Offer } from '../domain/tiers/offers';
import { BackendError, hasErrorCode } from '../services/BackendError';
import type { AccountStore } from './accountStore';
import { createEntitlementStore } from './entitlementStore';
import type { StoreContext } from './StoreContext';

type StoreFailure = 'offline' | 'unavailable';

export type OffersState =
  { status: 'loading' | StoreFailure } | { status: 'ready'; offers: readonly Offer[] };

export type PurchaseOutcome =
  | StoreFailure
  | 'subscribed'
  | 'pending'
  | 'cancelled'
  | 'refused'
  /** The store returned a proof and the server has not answered; verification is retried. */
  | 'unverified'
  | 'invalid'
  | 'noSubscription';

/** Buys and restores Splitline Plus. `state` holds the entitlement and the access it gives. */
export function createSubscriptionStore(context: StoreContext, stores: { account: AccountStore }) {
  const { backend, billing, network } = context.services;
  const { state, verify, refresh, load, start } = createEntitlementStore(context, stores);
  const offersState = createStore<OffersState>(() => ({ status: 'loading' }));

  /** Without a backend no purchase could be verified, so the store counts as unavailable. */
  async function runStoreTask<Result>(task: () => Promise<Result>): Promise<Result | StoreFailure> {
    if (backend === null) {
      return 'unavailable';
    }
    if (!network.isOnline()) {
      return 'offline';
    }
    return task().catch(() => 'unavailable');
  }

  async function redeemProof(proof: PurchaseProof | null): Promise<PurchaseOutcome> {
    const proofStatus = await verify(proof, { shouldTransfer: true });
    if (state.getState().access.tier !== 'free') {
      return 'subscribed';
    }
    if (proof === null) {
      return proofStatus === 'unverified' ? 'unavailable' : 'noSubscription';
    }
    return proofStatus === 'unverified' || proofStatus === 'invalid'
      ? proofStatus
      : 'noSubscription';
  }

  async function loadOffers(): Promise<void> {
    offersState.setState({ status: 'loading' }, true);
    const result = await runStoreTask(() => billing.getOffers());
    if (typeof result === 'string') {
      offersState.setState({ status: result }, true);
    } else if (result.length === 0) {
      offersState.setState({ status: 'unavailable' }, true);
    } else {
      const offers = sortBy(result, [({ period }) => BILLING_PERIODS.indexOf(period)]);
      offersState.setState({ status: 'ready', offers }, true);
    }
  }

  function purchase(period: BillingPeriod): Promise<PurchaseOutcome> {
    return runStoreTask(async () => {
      const result = await billing.purchase(period);
      return result.status === 'purchased' ? redeemProof(result.proof) : result.status;
    });
  }

  function restore(): Promise<PurchaseOutcome> {
    return runStoreTask(async () => redeemProof(await billing.restore()));
  }

  /** Asks the server again about a purchase whose outcome was `unverified`. */
  function retryVerification(): Promise<PurchaseOutcome> {
    return redeemProof(state.getState().proof);
  }

  /** Calls a subscriber-only function with this device's proof. Rejects with a BackendError. */
  async function callPaidFunction(
    name: string,
    request: object,
    options?: { timeoutMs?: number },
  ): Promise<unknown> {
    if (backend === null) {
      throw new BackendError('unavailable', `Cannot call ${name}: no backend is configured`);
    }
    try {
      const { proof } = state.getState();
      return await backend.callFunction(name, { ...request, proof }, options);
    } catch (error) {
      if (hasErrorCode(error, 'permission-denied')) {
        void refresh();
      }
      throw error;
    }
  }

  return {
    state,
    offersState,
    loadOffers,
    purchase,
    restore,
    retryVerification,
    refresh,
    callPaidFunction,
    load,
    start,
  };
}

export type SubscriptionStore = ReturnType<typeof createSubscriptionStore>;
