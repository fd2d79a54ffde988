import { buildProfile, buildRace } from '../../../dev/samples/sampleRecords';
import { listSegmentIndexes } from '../course/course';
import { assessAthlete } from './assessAthlete';

const TODAY = '2027-01-11';

function buildRaceAtPace(durationSec: number, overrides: Parameters<typeof buildRace>[0] = {}) {
  const runs = listSegmentIndexes('run').map(index => [index, { durationSec }]);
  return buildRace({ segmentOverrides: Object.fromEntries(runs), ...overrides });
}

describe('assessAthlete', () => {
  it('takes the race pace from the mean run of recent races', () => {
    const races = [buildRaceAtPace(300), buildRaceAtPace(320, { date: '2026-09-01' })];

    expect(assessAthlete(buildProfile(), races, TODAY).racePaceSecPerKm).toBe(310);
  });

  it('ignores the target time', () => {
    const athlete = assessAthlete(buildProfile({ targetSec: 3600 }), [], TODAY);

    expect(athlete).toEqual(assessAthlete(buildProfile(), [], TODAY));
  });

  it.each([
    ['over a year old', { date: '2025-06-01' }],
    ['a relay', { division: 'relay', teamType: 'men' } as const],
    ['a total without splits', { segments: [] }],
  ])('uses the prediction when the only race is %s', (_title, overrides) => {
    const races = [buildRaceAtPace(300, overrides)];

    expect(assessAthlete(buildProfile(), races, TODAY).basis).toBe('prediction');
  });

  it('ranks the station that loses the most time first', () => {
    const races = [buildRace({ segmentOverrides: { 14: { durationSec: 600 } } })];

    expect(assessAthlete(buildProfile(), races, TODAY).weakestStations[0]).toBe('row');
  });
});
