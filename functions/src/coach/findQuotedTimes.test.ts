import { findQuotedTimes } from './findQuotedTimes';

describe('findQuotedTimes', () => {
  it.each([
    ['You took 7:45 of 1:32:10.', [465, 5530]],
    ['about 45 seconds, or 45s', [45, 45]],
    ['7 minutes and 45 seconds', [465]],
    ['7m45s', [465]],
    ['a 1h25 finish', [5100]],
    ['1.5 hours', [5400]],
    ['Forty-five seconds', [45]],
    ['go sub 80', [4800]],
    ['4 sets of 400 m at 152 kg on run 6', []],
  ])('reads "%s" as %j', (text, expectedSec) => {
    expect(findQuotedTimes(text)).toEqual(expectedSec);
  });
});
