import type { BillingPeriod } from '../schemas/entitlement';
import { getSavingPercent, type Offer } from './offers';

function createOffer(period: BillingPeriod, price: number): Offer {
  return { period, price, displayPrice: `$${price}`, currencyCode: 'USD', trial: null };
}

const monthly = createOffer('monthly', 5.99);

it('rounds the yearly saving down', () => {
  expect(getSavingPercent(createOffer('yearly', 39.7), [monthly])).toBe(44);
});

it('claims no saving for the monthly offer', () => {
  expect(getSavingPercent(monthly, [monthly])).toBeNull();
});

it('claims no saving when a year costs more than 12 months', () => {
  expect(getSavingPercent(createOffer('yearly', 80), [monthly])).toBeNull();
});

it('claims no saving without a monthly offer to compare with', () => {
  expect(getSavingPercent(createOffer('yearly', 39.99), [])).toBeNull();
});
