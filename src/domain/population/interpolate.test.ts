import { interpolate } from './interpolate';

describe('interpolate', () => {
  it.each([
    ['interpolates between two points', 25, 250],
    ['returns the value at a point', 20, 200],
    ['clamps below the first point', 0, 100],
    ['clamps above the last point', 99, 400],
  ])('%s', (_title, x, expected) => {
    expect(interpolate([10, 20, 40], [100, 200, 400], x)).toBe(expected);
  });
});
