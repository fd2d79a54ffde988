import { sumBy } from 'es-toolkit/math';

import generatedModel from './population.generated.json';
import type { CategoryStatistics, ModelQuery, PopulationModel } from './populationModel';

/** Written by `npm run population`; see docs/population-model.md. */
export const BUNDLED_MODEL: PopulationModel = generatedModel;

export function getCategoryStatistics({
  division,
  sex,
  model = BUNDLED_MODEL,
}: ModelQuery): CategoryStatistics {
  return model[division][sex];
}

export function getCategoryResultCount(query: ModelQuery): number {
  return sumBy(getCategoryStatistics(query).bins, bin => bin.resultCount);
}
