import { sum } from 'es-toolkit/math';
import fc from 'fast-check';

import { roundToTotal } from './roundToTotal';

describe('roundToTotal', () => {
  it('rounds up the values with the largest remainders', () => {
    expect(roundToTotal([1.6, 2.3, 6.1], 10)).toEqual([2, 2, 6]);
  });

  it('rounds up the later of two equal values', () => {
    expect(roundToTotal([1, 1, 1], 10)).toEqual([3, 3, 4]);
  });

  it('keeps a weight of 0 at 0', () => {
    expect(roundToTotal([1, 1, 0], 5)).toEqual([2, 3, 0]);
  });

  it('sums to the total for any positive weights', () => {
    const weights = fc.array(fc.double({ min: 0.001, max: 1000, noNaN: true }), { minLength: 1 });
    fc.assert(
      fc.property(weights, fc.nat(14_400), (values, total) => {
        expect(sum(roundToTotal(values, total))).toBe(total);
      }),
    );
  });
});
