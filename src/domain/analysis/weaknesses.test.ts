import { buildRace } from '../../../dev/samples/sampleRecords';
import { COURSE, getCourseSegment } from '../course/course';
import { getTypicalDurations } from '../population/segmentShares';
import type { Race } from '../schemas/race';
import {
  findWeakestStations,
  rankWeaknessesByAgeGroup,
  rankWeaknessesByFinishTime,
} from './weaknesses';

const SLED_PULL = 8;
const ROW = 14;
const WALL_BALLS = 23;

/** Returns a race with the typical splits of a man's 1:00:00, changed by `lossesSec`. */
function buildTypicalRace(lossesSec: Record<number, number>): Race {
  const totalSec = 3600;
  const typicalSec = getTypicalDurations({ division: 'open', sex: 'male', totalSec });
  const segmentOverrides = typicalSec.map((durationSec, index) => ({
    durationSec: durationSec + (lossesSec[index] ?? 0),
  }));
  return buildRace({ totalSec, segmentOverrides });
}

describe('rankWeaknessesByAgeGroup', () => {
  const benchmarks = COURSE.map(({ index }) => ({ segmentIndex: index, medianSec: 400 }));

  it('ranks by the difference to the median, highest first', () => {
    const race = buildRace({
      segmentOverrides: { [ROW]: { durationSec: 520 }, [SLED_PULL]: { durationSec: 500 } },
    });
    expect(rankWeaknessesByAgeGroup(race, benchmarks).slice(0, 2)).toEqual([
      { segmentIndex: ROW, durationSec: 520, referenceSec: 400, lossSec: 120 },
      { segmentIndex: SLED_PULL, durationSec: 500, referenceSec: 400, lossSec: 100 },
    ]);
  });

  it('ranks runs and stations only', () => {
    const kinds = rankWeaknessesByAgeGroup(buildRace(), benchmarks).map(
      ({ segmentIndex }) => getCourseSegment(segmentIndex).kind,
    );
    expect(new Set(kinds)).toEqual(new Set(['run', 'station']));
  });
});

describe('rankWeaknessesByFinishTime', () => {
  it('finds the weakness of a fast athlete', () => {
    const [weakness] = rankWeaknessesByFinishTime(buildTypicalRace({ [ROW]: 20 }), 'male');
    expect(weakness).toMatchObject({ segmentIndex: ROW, lossSec: expect.closeTo(20) });
  });

  it('ranks nothing in an incomplete race', () => {
    expect(rankWeaknessesByFinishTime(buildRace({ complete: false }), 'male')).toEqual([]);
  });
});

describe('findWeakestStations', () => {
  it('averages the losses of recent races', () => {
    const races = [
      buildTypicalRace({ [ROW]: 30 }),
      buildTypicalRace({ [ROW]: 10, [WALL_BALLS]: 60 }),
    ];
    expect(findWeakestStations(races, 'male')).toEqual([
      { stationCode: 'wall_balls', lossSec: expect.closeTo(30) },
      { stationCode: 'row', lossSec: expect.closeTo(20) },
    ]);
  });

  it('ignores races before the latest three', () => {
    const races = [0, 0, 0, 90].map(lossSec => buildTypicalRace({ [ROW]: lossSec }));
    expect(findWeakestStations(races, 'male')).toEqual([]);
  });

  it('does not count "Only total" races among the latest three', () => {
    const totalOnlyRace = buildRace({ segments: [] });
    const races = [totalOnlyRace, totalOnlyRace, totalOnlyRace, buildTypicalRace({ [ROW]: 90 })];
    expect(findWeakestStations(races, 'male')).toMatchObject([{ stationCode: 'row' }]);
  });
});
