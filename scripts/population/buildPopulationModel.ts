import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { adjustWallBalls } from './adjustWallBalls';
import { fitPopulationModel } from './fitPopulationModel';
import { fitPredictor } from './fitPredictor';
import { listPredictionCases } from './predictionCases';
import { getDataDirectory, readRaceResults, readRepeatFinishes } from './readDataFiles';

const DOMAIN_DIRECTORY = path.join(__dirname, '../../src/domain');
const MAX_FILE_BYTES = 250_000;

function writeGeneratedFile(relativePath: string, value: unknown) {
  const json = `${JSON.stringify(value)}\n`;
  const byteCount = Buffer.byteLength(json);
  if (byteCount > MAX_FILE_BYTES) {
    throw new Error(`${relativePath} would be ${byteCount} bytes; the limit is ${MAX_FILE_BYTES}`);
  }
  writeFileSync(path.join(DOMAIN_DIRECTORY, relativePath), json);
  console.log(`Wrote src/domain/${relativePath} (${byteCount} bytes)`);
}

const dataDirectory = getDataDirectory('population');
const model = fitPopulationModel(adjustWallBalls(readRaceResults(dataDirectory)));
const coefficients = fitPredictor(listPredictionCases(readRepeatFinishes(dataDirectory)), model);

writeGeneratedFile('population/population.generated.json', model);
writeGeneratedFile('prediction/coefficients.generated.json', coefficients);
