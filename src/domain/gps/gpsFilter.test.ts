import { range, sumBy } from 'es-toolkit/math';

import { createNoisyTrack } from '../../../test/gpsTracks';
import { createTestRaceSetup } from '../../../test/timerFixtures';
import { reduceTimer, startTimer } from '../timer/reduceTimer';
import { getDistanceM, METERS_PER_DEGREE } from './coordinates';
import { filterFix, type GpsFilter } from './gpsFilter';
import type { LocationFix } from './locationFix';

const SEEDS = range(1, 21);
const PACE_SEC_PER_KM = 300;
const FIVE_KILOMETERS = { speedMps: 1000 / PACE_SEC_PER_KM, durationSec: 1500 };

function filterTrack(fixes: readonly LocationFix[]) {
  let filter: GpsFilter | null = null;
  return fixes.flatMap(fix => {
    const update = filterFix(filter, fix);
    filter = update?.filter ?? filter;
    return update ? { ...update, atMs: fix.timestampMs } : [];
  });
}

function measureDistanceM(fixes: readonly LocationFix[]): number {
  return sumBy(filterTrack(fixes), update => update.distanceM);
}

function createFix(second: number, northM: number, changes?: Partial<LocationFix>): LocationFix {
  const latitude = northM / METERS_PER_DEGREE;
  return {
    timestampMs: second * 1000,
    latitude,
    longitude: 0,
    accuracyM: 5,
    speedMps: 4,
    ...changes,
  };
}

describe.each([
  ['with Doppler speed', true, 45_000],
  ['from positions alone', false, 65_000],
])('a noisy track %s', (_, hasSpeed, settlingTimeMs) => {
  const tracks = SEEDS.map(seed => createNoisyTrack({ ...FIVE_KILOMETERS, seed, hasSpeed }));

  it('measures 5 km within 2%', () => {
    const errors = tracks.map(track => Math.abs(measureDistanceM(track) / 5000 - 1));

    expect(Math.max(...errors)).toBeLessThan(0.02);
  });

  it('keeps a steady 5:00/km within 5% once settled', () => {
    const errors = tracks
      .flatMap(filterTrack)
      .filter(({ atMs }) => atMs >= settlingTimeMs)
      .map(({ paceSecPerKm }) => Math.abs((paceSecPerKm ?? 0) / PACE_SEC_PER_KM - 1));

    expect(Math.max(...errors)).toBeLessThan(0.05);
  });

  it('fires no drift cue at the target pace', () => {
    const { program } = createTestRaceSetup();

    const cues = tracks.flatMap(track => {
      let { state } = startTimer(program, 0);
      return filterTrack(track).flatMap(motion => {
        const update = reduceTimer(program, state, { type: 'motion', ...motion });
        state = update.state;
        return update.cues;
      });
    });

    expect(cues).toEqual([]);
  });

  it('adds no distance in 10 minutes of standing still', () => {
    const distancesM = SEEDS.map(seed =>
      measureDistanceM(createNoisyTrack({ seed, speedMps: 0, durationSec: 600, hasSpeed })),
    );

    expect(Math.max(...distancesM)).toBe(0);
  });
});

describe('filterFix', () => {
  const steadyFixes = range(31).map(second => createFix(second, 4 * second));

  it('drops a fix with poor accuracy', () => {
    expect(filterFix(null, createFix(0, 0, { accuracyM: 65 }))).toBeNull();
  });

  it('drops a repeated fix', () => {
    expect(measureDistanceM([...steadyFixes, createFix(30, 120)])).toBe(120);
  });

  it('gives no pace from less than 15 s of movement', () => {
    const firstWithPace = filterTrack(steadyFixes).find(update => update.paceSecPerKm !== null);

    expect(firstWithPace).toMatchObject({ atMs: 15_000, paceSecPerKm: 250 });
  });

  it('gives no pace once the athlete stops', () => {
    const standingFixes = range(31, 35).map(second => createFix(second, 120, { speedMps: 0 }));

    expect(filterTrack([...steadyFixes, ...standingFixes]).at(-1)?.paceSecPerKm).toBeNull();
  });

  it('follows a change from 4:10 to 5:00/km within 15 s', () => {
    const speedMps = 1000 / PACE_SEC_PER_KM;
    const slowerFixes = range(1, 16).map(second =>
      createFix(30 + second, 120 + speedMps * second, { speedMps }),
    );

    expect(filterTrack([...steadyFixes, ...slowerFixes]).at(-1)?.paceSecPerKm).toBeCloseTo(300);
  });

  it('takes the pace from positions when the receiver reports an unknown speed as 0', () => {
    const fixes = range(70).map(second => createFix(second, 4 * second, { speedMps: 0 }));

    expect(filterTrack(fixes).at(-1)?.paceSecPerKm).toBeCloseTo(250);
  });

  it('counts the straight line across a gap of a minute', () => {
    const laterFixes = range(90, 101).map(second => createFix(second, 4 * second));

    expect(measureDistanceM([...steadyFixes, ...laterFixes]) / 400).toBeCloseTo(1, 1);
  });

  it('adds no distance from a cached fix of another location', () => {
    expect(measureDistanceM([createFix(-3600, -9000), ...steadyFixes])).toBe(120);
  });

  it('keeps measuring after a backward clock jump', () => {
    const laterFixes = range(11).map(second => createFix(second - 3600, 124 + 4 * second));

    expect(measureDistanceM([...steadyFixes, ...laterFixes])).toBe(160);
  });
});

describe('getDistanceM', () => {
  it('takes the short way across the antimeridian', () => {
    const west = { latitude: 0, longitude: 179.9995 };
    const east = { latitude: 0, longitude: -179.9995 };

    expect(getDistanceM(west, east)).toBeCloseTo(111.2, 1);
  });
});
