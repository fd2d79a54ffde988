import { mean } from 'es-toolkit/math';

/** Returns the mean of the last 4 runs ÷ the mean of the first 4. */
export function getRunFatigue(runDurationsSec: readonly number[]): number {
  return mean(runDurationsSec.slice(-4)) / mean(runDurationsSec.slice(0, 4));
}
