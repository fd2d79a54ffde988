import { getBackoffDelayMs, MAX_DELAY_MS } from './backoff';

it('doubles the delay with each failure', () => {
  expect([1, 2, 3].map(count => getBackoffDelayMs(count, 1))).toEqual([2000, 4000, 8000]);
});

it('shortens the delay by up to half with jitter', () => {
  expect(getBackoffDelayMs(3, 0)).toBe(4000);
});

it('caps the delay after any number of failures', () => {
  expect(getBackoffDelayMs(5000, 1)).toBe(MAX_DELAY_MS);
});
