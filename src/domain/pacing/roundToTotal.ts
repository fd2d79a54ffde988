import { sum } from 'es-toolkit/math';

/**
 * Scales `weights` to whole numbers that sum to the rounded `total`, by largest remainder.
 * A tie goes to the later index, so weights that never fall give values that never fall.
 */
export function roundToTotal(weights: readonly number[], total: number): number[] {
  const wholeTotal = Math.round(total);
  const scale = wholeTotal / sum(weights);
  const exactValues = weights.map(weight => weight * scale);
  const shortfall = wholeTotal - sum(exactValues.map(Math.floor));
  const roundedUpIndexes = exactValues
    .map((value, index) => ({ index, remainder: value % 1 }))
    .sort((first, second) => second.remainder - first.remainder || second.index - first.index)
    .slice(0, shortfall)
    .map(({ index }) => index);
  return exactValues.map(
    (value, index) => Math.floor(value) + (roundedUpIndexes.includes(index) ? 1 : 0),
  );
}
