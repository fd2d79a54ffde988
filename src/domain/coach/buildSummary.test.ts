import { buildProfile, buildRace, buildRaces } from '../../../dev/samples/sampleRecords';
import { createCoachRequest } from '../../../test/coachFixtures';
import type { Race } from '../schemas/race';
import { MAX_SUMMARY_BYTES } from './protocol';
import { coachSummarySchema } from './summary';

function summarizeRaces(races: Race[]) {
  return createCoachRequest('', { races }).summary;
}

describe('buildSummary', () => {
  it('stays valid and under 32 KB with 1,000 races of the longest names', () => {
    const races = buildRaces(1000).map(race => ({ ...race, name: '競'.repeat(80) }));

    const summary = coachSummarySchema.parse(summarizeRaces(races));

    expect(Buffer.byteLength(JSON.stringify(summary))).toBeLessThan(MAX_SUMMARY_BYTES);
  });

  it('keeps the personal best and the first race beside the latest ten', () => {
    const best = buildRace({ name: 'Best', date: '2020-06-01', totalSec: 4800 });
    const first = buildRace({ name: 'First', date: '2019-06-01', totalSec: 6600 });

    const { races } = summarizeRaces([...buildRaces(20), best, first]);

    expect(races.slice(10).map(race => race.name)).toEqual(['Best', 'First']);
  });

  it('leaves out incomplete races and races of another division', () => {
    const { races } = summarizeRaces([
      buildRace({ name: 'Incomplete', complete: false }),
      buildRace({ name: 'Pro', division: 'pro' }),
      buildRace({ name: 'Open' }),
    ]);

    expect(races.map(race => race.name)).toEqual(['Open']);
  });

  it('uses the division raced last when the profile’s division has no race', () => {
    const { goal, cohort } = summarizeRaces([
      buildRace({ division: 'doubles', teamType: 'mixed' }),
    ]);

    expect([goal.division, cohort.division]).toEqual(['open', 'doubles']);
  });

  it('omits an estimated split', () => {
    const { races } = summarizeRaces([
      buildRace({ segmentOverrides: { 5: { isEstimated: true } } }),
    ]);

    expect(races[0]?.durationsSec[5]).toBeNull();
  });

  it('holds no record id or birth year', () => {
    const race = buildRace();
    const profile = buildProfile({ birthYear: 1987 });

    const json = JSON.stringify(createCoachRequest('', { profile, races: [race] }).summary);

    expect(json).not.toMatch(new RegExp(`${race.id}|${profile.id}|1987`));
  });
});
