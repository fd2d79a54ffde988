import type { Prediction } from '../schemas/prediction';

export type Verdict = NonNullable<Prediction['verdict']>;

export function getVerdict(
  targetSec: number,
  { p10Sec, p90Sec }: Pick<Prediction, 'p10Sec' | 'p90Sec'>,
): Verdict {
  if (targetSec >= p90Sec) {
    return 'comfortable';
  }
  return targetSec >= p10Sec ? 'realistic' : 'ambitious';
}
