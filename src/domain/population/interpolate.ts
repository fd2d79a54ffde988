import { getItem } from '../getItem';

/** Interpolates `ys` linearly at `x`, clamped at both ends. `xs` must not decrease. */
export function interpolate(xs: readonly number[], ys: readonly number[], x: number): number {
  const upperIndex = xs.findIndex(upperX => upperX > x);
  if (upperIndex === -1) {
    return getItem(ys, ys.length - 1);
  }
  if (upperIndex === 0) {
    return getItem(ys, 0);
  }
  const lowerX = getItem(xs, upperIndex - 1);
  const lowerY = getItem(ys, upperIndex - 1);
  const fraction = (x - lowerX) / (getItem(xs, upperIndex) - lowerX);
  return lowerY + fraction * (getItem(ys, upperIndex) - lowerY);
}
