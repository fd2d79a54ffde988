import type { LocalDate } from '../time/localDate';

export interface PreviousRace {
  date: LocalDate;
  totalSec: number;
}

export function estimatePersonalCenter(races: readonly PreviousRace[], cohortMedianSec: number) {
  const latestSec = [...races].sort((a, b) => a.date.localeCompare(b.date)).at(-1)?.totalSec;
  return 0.97 * (latestSec ?? cohortMedianSec) ** 0.85 * cohortMedianSec ** 0.15;
}
