import { buildRace } from '../../../dev/samples/sampleRecords';
import { COURSE } from '../course/course';
import type { Race } from '../schemas/race';
import { buildSplitRows } from './splitRows';

const SKI_ERG = 2;

function buildSkiRace(date: string, durationSec: number, overrides: Partial<Race> = {}): Race {
  return buildRace({ date, segmentOverrides: { [SKI_ERG]: { durationSec } }, ...overrides });
}

describe('buildSplitRows', () => {
  const juneRace = buildSkiRace('2026-06-20', 280);

  it('compares a segment with its best in earlier races only', () => {
    const race = buildSkiRace('2026-09-01', 270);
    const races = [buildSkiRace('2026-11-14', 250), race, juneRace];
    expect(buildSplitRows(races, race)[SKI_ERG]).toMatchObject({
      bestDeltaSec: -10,
      isSegmentBest: true,
    });
  });

  it('marks no segment of a simulation as a best', () => {
    const race = buildSkiRace('2026-09-01', 270, { raceType: 'simulation' });
    expect(buildSplitRows([race, juneRace], race)[SKI_ERG]?.isSegmentBest).toBe(false);
  });

  it('ends the clock at the finish time', () => {
    const race = buildRace({ totalSec: 5530 });
    expect(buildSplitRows([race], race).at(-1)?.clockSec).toBe(5530);
  });

  it('keeps the clock running in a race that was logged without transitions', () => {
    const segmentOverrides = COURSE.map(({ kind }) => ({
      durationSec: kind === 'transition' ? null : 300,
    }));
    const race = buildRace({ segmentOverrides });
    expect(buildSplitRows([race], race).at(-1)?.clockSec).toBe(4800);
  });

  it('has no clock after an untimed segment', () => {
    const race = buildRace({ segmentOverrides: { 0: { assigned: false, durationSec: null } } });
    expect(buildSplitRows([race], race)[SKI_ERG]?.clockSec).toBeNull();
  });
});
