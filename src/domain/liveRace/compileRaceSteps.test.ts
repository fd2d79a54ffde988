import { sumBy } from 'es-toolkit/math';

import { TEST_PACING_PLAN, TEST_RELAY_PLAN } from '../../../test/timerFixtures';
import { compileRaceSteps } from './compileRaceSteps';

describe('compileRaceSteps', () => {
  it('compiles a whole race to 32 steps whose targets sum to the race target', () => {
    const steps = compileRaceSteps({ ...TEST_PACING_PLAN, roundCount: 8 });

    expect(steps).toHaveLength(32);
    expect(sumBy(steps, step => step.targetSec ?? 0)).toBe(5400);
  });

  it('gives each crossing half of its transition target', () => {
    const steps = compileRaceSteps({ ...TEST_PACING_PLAN, roundCount: 1 });

    expect(steps.map(step => [step.kind, step.targetSec])).toEqual([
      ['run', 300],
      ['transition', 20],
      ['station', 335],
      ['transition', 20],
    ]);
  });

  it('merges consecutive unassigned steps into one with their summed target', () => {
    const steps = compileRaceSteps({ ...TEST_RELAY_PLAN, roundCount: 8 });

    expect(steps).toHaveLength(10);
    expect(steps[0]).toMatchObject({ kind: 'unassigned', targetSec: 1350 });
    expect(steps[9]).toMatchObject({ kind: 'unassigned', targetSec: 2700 });
  });

  it('leaves out every target when there is no plan', () => {
    const steps = compileRaceSteps({ ...TEST_PACING_PLAN, segmentTargets: null, roundCount: 8 });

    expect(steps.filter(step => step.targetSec ?? step.targetPaceSecPerKm)).toEqual([]);
  });
});
