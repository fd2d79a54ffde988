import { compact, maxBy } from 'es-toolkit/array';
import {
  deepLinkToSubscriptions,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  isEligibleForIntroOfferIOS,
  isUserCancelledError,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
} from 'expo-iap';

import {
  APP_IDENTIFIER,
  getBillingPeriod,
  PRODUCT_IDS,
  type BillingPeriod,
  type PurchaseProof,
} from '../../domain/schemas/entitlement';
import type { Offer } from '../../domain/tiers/offers';
import type { Billing, PurchaseResult } from '../Billing';
import { selectGoogleOffer, toAppleOffer } from './storeOffers';

/** `offerToken` identifies a Google Play offer; Apple has none. */
type StoreOffer = { offer: Offer; offerToken?: string };

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, 'cancelled' | 'pending'>> = {
  [ErrorCode.UserCancelled]: 'cancelled',
  [ErrorCode.DeferredPayment]: 'pending',
  [ErrorCode.Pending]: 'pending',
};

async function fetchStoreOffers(): Promise<StoreOffer[]> {
  const products = await fetchProducts({ skus: Object.values(PRODUCT_IDS), type: 'subs' });
  const offers = (products ?? []).map(async product => {
    const period = getBillingPeriod(product.id);
    if (period === null || product.type !== 'subs') {
      return null;
    }
    if (product.platform === 'android') {
      return selectGoogleOffer(product, period);
    }
    const groupId = product.subscriptionGroupIdIOS;
    const isTrialEligible = groupId ? await isEligibleForIntroOfferIOS(groupId) : false;
    return { offer: toAppleOffer(product, period, isTrialEligible) };
  });
  return compact(await Promise.all(offers));
}

export function createBilling(): Billing {
  // `finishTransaction` takes the store's own purchase object.
  const purchasesByToken = new Map<string, Purchase>();
  // `purchase` reports the transaction of this product itself.
  let requestedProductId: string | null = null;
  let isConnected = false;

  async function connect() {
    isConnected ||= await initConnection();
    if (!isConnected) {
      throw new Error('initConnection returned false: the store is unavailable on this device');
    }
  }

  /** Returns null unless `purchase` is a paid Splitline Plus transaction. */
  function registerPurchase(purchase: Purchase): PurchaseProof | null {
    const { productId, purchaseState, purchaseToken: token, store } = purchase;
    if (!token || purchaseState !== 'purchased' || getBillingPeriod(productId) === null) {
      return null;
    }
    purchasesByToken.set(token, purchase);
    return { store: store === 'apple' ? 'apple' : 'google', token };
  }

  async function getCurrentProof() {
    await connect();
    const purchases = (await getAvailablePurchases()).filter(registerPurchase);
    const latestPurchase = maxBy(purchases, purchase => purchase.transactionDate);
    return latestPurchase ? registerPurchase(latestPurchase) : null;
  }

  /** The outcome arrives through listeners; `requestPurchase` only opens the store's sheet. */
  async function waitForPurchase(productId: string, offerToken: string | undefined) {
    const listeners: { remove(): void }[] = [];
    requestedProductId = productId;
    try {
      return await new Promise<Purchase | ErrorCode>(resolve => {
        const resolveWithCode = ({ code }: { code?: ErrorCode }) =>
          resolve(code ?? ErrorCode.Unknown);
        listeners.push(
          purchaseErrorListener(resolveWithCode),
          purchaseUpdatedListener(
            purchase => {
              if (purchase.productId === productId) {
                resolve(purchase);
              }
            },
            // Buying an owned product repeats its transaction, which is dropped by default.
            { dedupeTransactionIOS: false },
          ),
        );
        const subscriptionOffers = offerToken ? [{ sku: productId, offerToken }] : [];
        requestPurchase({
          type: 'subs',
          request: { apple: { sku: productId }, google: { skus: [productId], subscriptionOffers } },
        }).catch(resolveWithCode);
      });
    } finally {
      requestedProductId = null;
      listeners.forEach(listener => listener.remove());
    }
  }

  async function purchase(period: BillingPeriod): Promise<PurchaseResult> {
    await connect();
    const storeOffer = (await fetchStoreOffers()).find(({ offer }) => offer.period === period);
    const result = await waitForPurchase(PRODUCT_IDS[period], storeOffer?.offerToken);
    if (result === ErrorCode.AlreadyOwned) {
      const proof = await getCurrentProof();
      return proof ? { status: 'purchased', proof } : { status: 'refused' };
    }
    if (typeof result === 'string') {
      return { status: STATUS_BY_ERROR_CODE[result] ?? 'refused' };
    }
    const proof = registerPurchase(result);
    return proof ? { status: 'purchased', proof } : { status: 'pending' };
  }

  return {
    purchase,
    entitlement: getCurrentProof,
    async getOffers() {
      await connect();
      return (await fetchStoreOffers()).map(({ offer }) => offer);
    },
    async restore() {
      await connect();
      await restorePurchases().catch((error: unknown) => {
        // After a dismissed password prompt, the purchases already on the device still count.
        if (!isUserCancelledError(error)) {
          throw error;
        }
      });
      return getCurrentProof();
    },
    async finishPurchase({ token }) {
      const paidPurchase = purchasesByToken.get(token);
      const isAcknowledged =
        paidPurchase &&
        'isAcknowledgedAndroid' in paidPurchase &&
        paidPurchase.isAcknowledgedAndroid;
      if (paidPurchase && !isAcknowledged) {
        await finishTransaction({ purchase: paidPurchase, isConsumable: false });
      }
      purchasesByToken.delete(token);
    },
    onTransaction(listener) {
      const subscription = purchaseUpdatedListener(transaction => {
        const proof = registerPurchase(transaction);
        if (proof && transaction.productId !== requestedProductId) {
          listener(proof);
        }
      });
      return () => subscription.remove();
    },
    async manageSubscription(period) {
      await connect();
      await deepLinkToSubscriptions({
        skuAndroid: PRODUCT_IDS[period],
        packageNameAndroid: APP_IDENTIFIER,
      });
    },
  };
}
