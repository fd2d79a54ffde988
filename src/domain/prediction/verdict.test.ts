import { getVerdict } from './verdict';

describe('getVerdict', () => {
  it.each([
    [4999, 'ambitious'],
    [5000, 'realistic'],
    [5999, 'realistic'],
    [6000, 'comfortable'],
  ])('calls %i s %s for a range of 5000 to 6000 s', (targetSec, expected) => {
    expect(getVerdict(targetSec, { p10Sec: 5000, p90Sec: 6000 })).toBe(expected);
  });
});
