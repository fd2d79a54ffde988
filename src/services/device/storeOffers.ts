import { sumBy } from 'es-toolkit/math';
import type { ProductSubscriptionAndroid, ProductSubscriptionIOS } from 'expo-iap';

import type { BillingPeriod } from '../../domain/schemas/entitlement';
import type { Offer, TrialLength } from '../../domain/tiers/offers';

const MICROS_PER_UNIT = 1_000_000;

/** Keyed by the unit's initial, which Apple's unit names and ISO 8601 periods share. */
const TRIAL_LENGTH_BY_UNIT: Record<string, TrialLength> = {
  D: { unit: 'day', count: 1 },
  W: { unit: 'day', count: 7 },
  M: { unit: 'month', count: 1 },
  Y: { unit: 'month', count: 12 },
};

function toTrialLength(unitName: string, unitCount: number): TrialLength | null {
  const length = TRIAL_LENGTH_BY_UNIT[unitName.charAt(0).toUpperCase()];
  return length ? { unit: length.unit, count: length.count * unitCount } : null;
}

/** Apple lists the introductory offer whether or not the store account is eligible for it. */
export function toAppleOffer(
  product: ProductSubscriptionIOS,
  period: BillingPeriod,
  isTrialEligible: boolean,
): Offer {
  const trialPeriod = product.subscriptionOffers?.find(
    offer => offer.type === 'introductory' && offer.paymentMode === 'free-trial',
  )?.period;
  return {
    period,
    displayPrice: product.displayPrice,
    price: product.price ?? 0,
    currencyCode: product.currency,
    trial:
      isTrialEligible && trialPeriod ? toTrialLength(trialPeriod.unit, trialPeriod.value) : null,
  };
}

/**
 * Google Play lists only offers that the store account is eligible for. Returns the free trial,
 * else the base plan: the upgrade sheet cannot describe other pricing phases.
 */
export function selectGoogleOffer(
  product: ProductSubscriptionAndroid,
  period: BillingPeriod,
): { offer: Offer; offerToken: string } | null {
  const candidates = product.subscriptionOffers.map(offer => ({
    offerToken: offer.offerTokenAndroid,
    phases: offer.pricingPhasesAndroid?.pricingPhaseList ?? [],
  }));
  const selected =
    candidates.find(({ phases }) => phases.length === 2 && phases[0]?.priceAmountMicros === '0') ??
    candidates.find(({ phases }) => phases.length === 1);
  const recurringPhase = selected?.phases.at(-1);
  if (!selected?.offerToken || !recurringPhase) {
    return null;
  }
  const trialPeriod = selected.phases.at(-2)?.billingPeriod;
  return {
    offerToken: selected.offerToken,
    offer: {
      period,
      displayPrice: recurringPhase.formattedPrice,
      price: Number(recurringPhase.priceAmountMicros) / MICROS_PER_UNIT,
      currencyCode: recurringPhase.priceCurrencyCode,
      trial: trialPeriod ? parseTrialPeriod(trialPeriod) : null,
    },
  };
}

/** Parses an ISO 8601 period of one unit (P1M), or of weeks and days (P4W2D). */
function parseTrialPeriod(isoPeriod: string): TrialLength | null {
  const parts = [...isoPeriod.matchAll(/(\d+)([DWMY])/g)].flatMap(
    ([, unitCount, unitName = '']) => toTrialLength(unitName, Number(unitCount)) ?? [],
  );
  const [firstPart] = parts;
  return firstPart ? { unit: firstPart.unit, count: sumBy(parts, part => part.count) } : null;
}
