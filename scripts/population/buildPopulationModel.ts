import { writeFileSync } from 'node:fs';
import { fitPopulationModel } from './fitPopulationModel';
import { getDataDirectory, readRaceResults } from './readDataFiles';
writeFileSync(
  'src/domain/population/population.generated.json',
  JSON.stringify(fitPopulationModel(readRaceResults(getDataDirectory('population')))),
);
