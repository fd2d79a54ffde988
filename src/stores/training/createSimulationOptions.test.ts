import { buildProfile, buildRace } from '../../../dev/samples/sampleRecords';
import { createSimulationOptions } from './createSimulationOptions';

const SESSION = { id: 'session-1', type: 'race_sim', steps: [] };

function getTargetSec(lastRaceSec) {
  const sources = {
    profile: buildProfile({ targetSec: 5400 }),
    races: [buildRace({ totalSec: lastRaceSec })],
    nowMs: new Date(2027, 0, 11).getTime(),
  };
  return createSimulationOptions(SESSION, sources).pacingPlan.targetSec;
}

it.each([4000, 7200])('paces a simulation within 10%% of a last race of %i s', lastRaceSec => {
  expect(Math.abs(getTargetSec(lastRaceSec) / lastRaceSec - 1)).toBeLessThan(0.1);
});
