import type { BillingPeriod } from '../schemas/entitlement';

const MONTHS_PER_YEAR = 12;

export interface TrialLength {
  unit: 'day' | 'month';
  count: number;
}

export interface Offer {
  period: BillingPeriod;
  /** The recurring price as the store formats it. */
  displayPrice: string;
  /** The recurring price in whole currency units. */
  price: number;
  /** ISO 4217. */
  currencyCode: string;
  /** Null when the product has no free trial or the store account has used it. */
  trial: TrialLength | null;
}

export function getPricePerMonth({ period, price }: Offer): number {
  return period === 'yearly' ? price / MONTHS_PER_YEAR : price;
}

/** Returns what `offer` saves against the monthly offer, rounded down, or null when under 1%. */
export function getSavingPercent(offer: Offer, offers: readonly Offer[]): number | null {
  const monthlyOffer = offers.find(({ period }) => period === 'monthly');
  if (!monthlyOffer) {
    return null;
  }
  const savingPercent = Math.floor(100 - (100 * getPricePerMonth(offer)) / monthlyOffer.price);
  return savingPercent >= 1 ? savingPercent : null;
}
