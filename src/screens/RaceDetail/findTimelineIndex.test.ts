import { findTimelineIndex } from './findTimelineIndex';

describe('findTimelineIndex', () => {
  it.each([
    ['the first part for a press before the bar', -0.1, 0],
    ['the part under the press', 0.55, 1],
    ['the part after one of zero width', 0.6, 3],
    ['the last part for a press beyond the bar', 1.1, 3],
  ])('returns %s', (_, fraction, expectedIndex) => {
    expect(findTimelineIndex([50, 10, 0, 40], fraction)).toBe(expectedIndex);
  });
});
