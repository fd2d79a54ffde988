import { millisecondsInDay } from 'date-fns/constants';

import {
  BILLING_PERIODS,
  PRODUCT_IDS,
  type BillingPeriod,
  type PurchaseProof,
} from '../../src/domain/schemas/entitlement';
import type { Billing, PurchaseResult } from '../../src/services/Billing';
import type { Clock } from '../../src/services/Clock';
import type { KeyValueStore } from '../../src/services/KeyValueStore';
import { createEmitter } from './emitter';
import { createFakeProof, parseFakeToken, type FakeTransaction } from './fakeProof';

// Outside the app's key prefix: like a real purchase, it survives "delete all data".
const PURCHASE_KEY = 'fake-store/purchase';

const TRIAL_DAYS = 7;
const PERIOD_DAYS = { yearly: 365, monthly: 30 };
const PRICES_USD = { yearly: 39.99, monthly: 5.99 };

export interface FakeBilling extends Billing {
  /** The tokens passed to `finishPurchase`. */
  finishedTokens: string[];
  /** Applies to one purchase; later purchases succeed. */
  setNextPurchaseOutcome(outcome: PurchaseResult['status']): void;
  approvePendingPurchase(): Promise<void>;
  /** Ends the subscription in the store. The app locks once the server has verified that. */
  expireSubscription(): Promise<void>;
  setAvailable(isAvailable: boolean): void;
  /** Gives the store account a subscription without notifying the app. */
  grantSubscription(period: BillingPeriod, isTrial: boolean): Promise<FakeTransaction>;
}

interface FakeBillingOptions {
  clock: Clock;
  keyValueStore: KeyValueStore;
}

export function createFakeBilling({ clock, keyValueStore }: FakeBillingOptions): FakeBilling {
  const transactions = createEmitter<[proof: PurchaseProof]>();
  const finishedTokens: string[] = [];
  let nextOutcome: PurchaseResult['status'] = 'purchased';
  let pendingPeriod: BillingPeriod | null = null;
  let isAvailable = true;

  function assertAvailable() {
    if (!isAvailable) {
      throw new Error('The fake store is unavailable');
    }
  }

  async function readTransaction() {
    const [pair] = await keyValueStore.read([PURCHASE_KEY]);
    return pair ? parseFakeToken(pair[1]) : null;
  }

  async function writeTransaction(transaction: FakeTransaction) {
    await keyValueStore.write([[PURCHASE_KEY, createFakeProof(transaction).token]]);
    return transaction;
  }

  function emitTransaction(transaction: FakeTransaction) {
    transactions.emit(createFakeProof(transaction));
  }

  function grantSubscription(period: BillingPeriod, isTrial: boolean) {
    const now = clock.now();
    return writeTransaction({
      purchaseId: Math.random().toString(36).slice(2),
      productId: PRODUCT_IDS[period],
      expiresAt: now + (isTrial ? TRIAL_DAYS : PERIOD_DAYS[period]) * millisecondsInDay,
      isTrial,
      revokedAt: null,
      signedAt: now,
    });
  }

  async function isTrialEligible() {
    return (await readTransaction()) === null;
  }

  async function getCurrentProof() {
    assertAvailable();
    const transaction = await readTransaction();
    return transaction && createFakeProof(transaction);
  }

  return {
    async getOffers() {
      assertAvailable();
      const hasTrial = await isTrialEligible();
      return BILLING_PERIODS.map(period => ({
        period,
        displayPrice: `$${PRICES_USD[period]}`,
        price: PRICES_USD[period],
        currencyCode: 'USD',
        trial: hasTrial ? { unit: 'day', count: TRIAL_DAYS } : null,
      }));
    },
    async purchase(period) {
      assertAvailable();
      const status = nextOutcome;
      nextOutcome = 'purchased';
      pendingPeriod = status === 'pending' ? period : null;
      if (status !== 'purchased') {
        return { status };
      }
      const transaction = await grantSubscription(period, await isTrialEligible());
      return { status, proof: createFakeProof(transaction) };
    },
    restore: getCurrentProof,
    entitlement: getCurrentProof,
    async finishPurchase({ token }) {
      assertAvailable();
      finishedTokens.push(token);
    },
    onTransaction: transactions.subscribe,
    async manageSubscription() {
      throw new Error('The fake store has no subscription page');
    },

    finishedTokens,
    grantSubscription,
    setNextPurchaseOutcome(outcome) {
      nextOutcome = outcome;
    },
    async approvePendingPurchase() {
      const period = pendingPeriod;
      pendingPeriod = null;
      if (period) {
        emitTransaction(await grantSubscription(period, await isTrialEligible()));
      }
    },
    async expireSubscription() {
      const transaction = await readTransaction();
      if (transaction) {
        const changes = { expiresAt: clock.now(), signedAt: transaction.signedAt + 1 };
        emitTransaction(await writeTransaction({ ...transaction, ...changes }));
      }
    },
    setAvailable(value) {
      isAvailable = value;
    },
  };
}
