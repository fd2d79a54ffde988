import { sum } from 'es-toolkit/math';

/** Returns the index of the part at `fraction` (0 to 1) of a bar whose parts have `weights`. */
export function findTimelineIndex(weights: readonly number[], fraction: number): number {
  const pressedWeight = Math.max(fraction, 0) * sum(weights);
  let endWeight = 0;
  for (const [index, weight] of weights.entries()) {
    endWeight += weight;
    if (pressedWeight < endWeight) {
      return index;
    }
  }
  return weights.length - 1;
}
