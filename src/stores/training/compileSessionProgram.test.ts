import { buildProfile } from '../../../dev/samples/sampleRecords';
import { createPlan, createSessions } from '../../../test/trainingFixtures';
import type { SessionType } from '../../domain/schemas/session';
import { programSchema } from '../../domain/timer/program';
import { compileSessionProgram } from './compileSessionProgram';

const NOW_MS = new Date(2027, 0, 11).getTime();
const sessions = createSessions();

function compileSteps(type: SessionType, profile = buildProfile()) {
  const session = sessions.find(candidate => candidate.type === type) ?? null;
  return compileSessionProgram(session, profile, NOW_MS).steps;
}

describe('compileSessionProgram', () => {
  it('gives a valid program for every session of a six-day plan', () => {
    const programs = createSessions(createPlan({ trainingWeekdays: [1, 2, 3, 4, 5, 6] })).map(
      session => compileSessionProgram(session, buildProfile(), NOW_MS),
    );

    expect(programs.filter(program => !programSchema.safeParse(program).success)).toEqual([]);
  });

  it('numbers the repeats and drops the last recovery', () => {
    expect(compileSteps('tempo_intervals').map(({ label }) => label)).toEqual([
      'Warm-up',
      'Tempo run 1 of 3',
      'Jog',
      'Tempo run 2 of 3',
      'Jog',
      'Tempo run 3 of 3',
      'Cool-down',
    ]);
  });

  it('ends a run by distance, a station by tap and a rest by time', () => {
    expect(
      compileSteps('compromised_run')
        .slice(1, 4)
        .map(({ end }) => end),
    ).toEqual([
      { type: 'distance', distanceM: 600 },
      { type: 'tap' },
      { type: 'time', durationSec: 105 },
    ]);
  });

  it('speaks units in full', () => {
    expect(compileSteps('tempo_intervals')[1]?.cueText).toBe('Tempo run 1 of 3. 6 minutes.');
  });

  it('shows a load in the athlete’s units', () => {
    const steps = compileSteps('station_strength', buildProfile({ units: 'mi_lb' }));

    expect(steps.find(step => step.stationCode === 'sled_push')?.detail).toMatch(
      /^12.5\sm · 231\slb$/,
    );
  });

  it('gives an easy run no drift cues', () => {
    expect(compileSteps('easy_run').map(step => step.targetPaceSecPerKm)).toEqual([
      null,
      null,
      null,
    ]);
  });

  it('compiles a free workout to one open-ended run', () => {
    expect(compileSessionProgram(null, buildProfile(), NOW_MS).steps).toMatchObject([
      { kind: 'run', label: 'Free workout', end: { type: 'tap' } },
    ]);
  });
});
