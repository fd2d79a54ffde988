import { partition } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';

export const FOLD_COUNT = 5;

/** Scores every row once, from a fit on the rows of other groups (events or athletes). */
export function crossValidate<Row, Score>(
  rows: readonly Row[],
  getGroupId: (row: Row) => number,
  scoreFold: (fitRows: Row[], testRows: Row[]) => Score[],
): Score[] {
  return range(FOLD_COUNT).flatMap(foldIndex => {
    const [testRows, fitRows] = partition(rows, row => getGroupId(row) % FOLD_COUNT === foldIndex);
    return scoreFold(fitRows, testRows);
  });
}
