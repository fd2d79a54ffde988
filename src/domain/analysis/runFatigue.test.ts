import { buildRace } from '../../../dev/samples/sampleRecords';
import { COURSE } from '../course/course';
import { getRaceRunFatigue } from './runFatigue';

describe('getRaceRunFatigue', () => {
  it('divides the mean of the last four runs by the mean of the first four', () => {
    const segmentOverrides = COURSE.map(({ kind, roundIndex }) =>
      kind === 'run' ? { durationSec: roundIndex < 4 ? 300 : 330 } : {},
    );
    expect(getRaceRunFatigue(buildRace({ segmentOverrides }))).toBeCloseTo(1.1);
  });

  it('returns null when a teammate ran one of the runs', () => {
    expect(
      getRaceRunFatigue(buildRace({ segmentOverrides: { 0: { assigned: false } } })),
    ).toBeNull();
  });
});
