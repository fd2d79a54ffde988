import generatedModel from './population.generated.json';
import type { PopulationModel } from './populationModel';

/** Written by `npm run population`; see docs/population-model.md. */
export const BUNDLED_MODEL: PopulationModel = generatedModel;
