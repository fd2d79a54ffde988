import { groupBy, sortBy } from 'es-toolkit/array';

import type { CohortQuery } from '../../src/domain/population/cohorts';
import type { PreviousRace } from '../../src/domain/prediction/personalCenter';
import type { RepeatFinish } from './readDataFiles';

/** One finish to predict, with what was known about the athlete before it. */
export interface PredictionCase extends CohortQuery {
  athleteId: number;
  /** Oldest first. */
  previousRaces: PreviousRace[];
  actualSec: number;
}

/**
 * Returns a case for each finish that follows another of the same athlete and division. The data
 * has no day of the month, so a race in the same month never counts as previous.
 */
export function listPredictionCases(finishes: readonly RepeatFinish[]): PredictionCase[] {
  const agedFinishes = sortBy(finishes, ['date']).filter(finish => finish.ageGroup !== '');
  const careers = groupBy(agedFinishes, ({ athleteId, division }) => `${athleteId}/${division}`);
  return Object.values(careers)
    .flatMap(career =>
      career.map(({ athleteId, division, sex, ageGroup, date, totalSec }) => ({
        athleteId,
        division,
        sex,
        ageYears: parseInt(ageGroup),
        previousRaces: career.filter(finish => finish.date < date),
        actualSec: totalSec,
      })),
    )
    .filter(predictionCase => predictionCase.previousRaces.length > 0);
}
