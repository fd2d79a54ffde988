import * as iap from 'expo-iap';

import { PRODUCT_IDS } from '../../domain/schemas/entitlement';
import { createBilling } from './billing';

// The native module cannot load here. These tests show how the adapter treats the library's
// documented events, not that a real store sends them.
jest.mock('expo-iap', () => ({
  ErrorCode: {
    AlreadyOwned: 'already-owned',
    DeferredPayment: 'deferred-payment',
    Pending: 'pending',
    Unknown: 'unknown',
    UserCancelled: 'user-cancelled',
  },
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  initConnection: jest.fn(),
  isEligibleForIntroOfferIOS: jest.fn(),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
}));
const store = iap as unknown as Record<keyof typeof iap, jest.Mock>;

const APPLE_PRODUCT = {
  id: PRODUCT_IDS.yearly,
  type: 'subs',
  platform: 'ios',
  displayPrice: '39,99 €',
  price: 39.99,
  currency: 'EUR',
  subscriptionGroupIdIOS: '1',
  subscriptionOffers: [
    { type: 'introductory', paymentMode: 'free-trial', period: { unit: 'week', value: 1 } },
  ],
};
const PAID_PURCHASE = {
  productId: PRODUCT_IDS.yearly,
  purchaseState: 'purchased',
  purchaseToken: 'token',
  store: 'google',
  transactionDate: 1,
};
const PROOF = { store: 'google', token: 'token' };

/** Each of `offers` maps an offer token to its pricing phases, as [period, price in micros]. */
function createPlayProduct(offers: Record<string, [string, string][]>) {
  const subscriptionOffers = Object.entries(offers).map(([offerTokenAndroid, phases]) => ({
    offerTokenAndroid,
    pricingPhasesAndroid: {
      pricingPhaseList: phases.map(([billingPeriod, priceAmountMicros]) => ({
        billingPeriod,
        priceAmountMicros,
        formattedPrice: `$${Number(priceAmountMicros) / 1e6}`,
        priceCurrencyCode: 'USD',
      })),
    },
  }));
  return { id: PRODUCT_IDS.yearly, type: 'subs', platform: 'android', subscriptionOffers };
}

const BASE_PHASE: [string, string] = ['P1Y', '39990000'];

function answerPurchaseWith(eventSource: jest.Mock, event: object) {
  store.requestPurchase.mockImplementation(async () =>
    eventSource.mock.calls.forEach(([listener]) => listener(event)),
  );
}

beforeEach(() => {
  jest.resetAllMocks();
  store.initConnection.mockResolvedValue(true);
  store.fetchProducts.mockResolvedValue([
    createPlayProduct({ base: [BASE_PHASE], trial: [['P1W', '0'], BASE_PHASE] }),
  ]);
  store.purchaseErrorListener.mockReturnValue({ remove: jest.fn() });
  store.purchaseUpdatedListener.mockReturnValue({ remove: jest.fn() });
});

describe('getOffers', () => {
  it.each([
    [true, { unit: 'day', count: 7 }],
    [false, null],
  ])('reports the App Store trial by eligibility (%s)', async (isEligible, expectedTrial) => {
    store.fetchProducts.mockResolvedValue([APPLE_PRODUCT]);
    store.isEligibleForIntroOfferIOS.mockResolvedValue(isEligible);

    expect(await createBilling().getOffers()).toMatchObject([{ trial: expectedTrial }]);
  });

  it("reports the recurring price of a Play trial offer, not its first phase's", async () => {
    expect(await createBilling().getOffers()).toMatchObject([
      { displayPrice: '$39.99', price: 39.99, trial: { unit: 'day', count: 7 } },
    ]);
  });

  it.each([
    ['P1M', { unit: 'month', count: 1 }],
    ['P4W2D', { unit: 'day', count: 30 }],
  ])('reads the Play trial period %s', async (isoPeriod, expectedTrial) => {
    const product = createPlayProduct({ trial: [[isoPeriod, '0'], BASE_PHASE] });
    store.fetchProducts.mockResolvedValue([product]);

    expect(await createBilling().getOffers()).toMatchObject([{ trial: expectedTrial }]);
  });

  it('reports no trial when Play lists only the base plan', async () => {
    store.fetchProducts.mockResolvedValue([createPlayProduct({ base: [BASE_PHASE] })]);

    expect(await createBilling().getOffers()).toMatchObject([{ trial: null }]);
  });

  it('rejects when the store does not connect', async () => {
    store.initConnection.mockResolvedValue(false);

    await expect(createBilling().getOffers()).rejects.toThrow('unavailable');
  });
});

describe('purchase', () => {
  it('resolves with the proof from the purchase listener', async () => {
    answerPurchaseWith(store.purchaseUpdatedListener, PAID_PURCHASE);

    expect(await createBilling().purchase('yearly')).toEqual({ status: 'purchased', proof: PROOF });
  });

  it('requests the Play offer that was shown', async () => {
    answerPurchaseWith(store.purchaseUpdatedListener, PAID_PURCHASE);

    await createBilling().purchase('yearly');

    expect(store.requestPurchase.mock.lastCall[0].request.google.subscriptionOffers).toEqual([
      { sku: PRODUCT_IDS.yearly, offerToken: 'trial' },
    ]);
  });

  it('gives no proof for a pending Play payment', async () => {
    const pendingPurchase = { ...PAID_PURCHASE, purchaseState: 'pending' };
    answerPurchaseWith(store.purchaseUpdatedListener, pendingPurchase);

    expect(await createBilling().purchase('yearly')).toEqual({ status: 'pending' });
  });

  it.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['purchase-error', 'refused'],
  ])('maps the error code %s to %s', async (code, expectedStatus) => {
    answerPurchaseWith(store.purchaseErrorListener, { code });

    expect(await createBilling().purchase('yearly')).toEqual({ status: expectedStatus });
  });

  it('resolves with the existing proof when the product is already owned', async () => {
    answerPurchaseWith(store.purchaseErrorListener, { code: 'already-owned' });
    store.getAvailablePurchases.mockResolvedValue([PAID_PURCHASE]);

    expect(await createBilling().purchase('yearly')).toEqual({ status: 'purchased', proof: PROOF });
  });
});

describe('finishPurchase', () => {
  it.each([
    [false, 1],
    [true, 0],
  ])('acknowledges once (isAcknowledgedAndroid: %s)', async (isAcknowledgedAndroid, callCount) => {
    store.getAvailablePurchases.mockResolvedValue([{ ...PAID_PURCHASE, isAcknowledgedAndroid }]);
    const billing = createBilling();
    await billing.entitlement();

    await billing.finishPurchase({ store: 'google', token: 'token' });

    expect(store.finishTransaction).toHaveBeenCalledTimes(callCount);
  });
});
