import { buildProfile, buildRace } from '../../../dev/samples/sampleRecords';
import { predictionSchema } from '../schemas/prediction';
import { predictForProfile } from './predictForProfile';

const QUERY = { profile: buildProfile(), races: [buildRace()], today: '2027-01-11' };

describe('predictForProfile', () => {
  it('counts an "Only total" race', () => {
    expect(predictForProfile({ ...QUERY, races: [buildRace({ segments: [] })] }).raceCount).toBe(1);
  });

  it.each([{ raceType: 'simulation' }, { complete: false }, { division: 'pro' }] as const)(
    'does not count a race with %j',
    overrides => {
      expect(predictForProfile({ ...QUERY, races: [buildRace(overrides)] }).raceCount).toBe(0);
    },
  );

  it('counts only the races of the team type', () => {
    const races = (['men', 'mixed'] as const).map(teamType =>
      buildRace({ division: 'doubles', teamType }),
    );
    const category = { division: 'doubles', teamType: 'mixed' } as const;

    expect(predictForProfile({ ...QUERY, races, category }).raceCount).toBe(1);
  });

  it('ignores the races when the prediction is not personal', () => {
    expect(predictForProfile({ ...QUERY, isPersonal: false }).basis).toBe('population');
  });

  it('gives a prediction that matches the exported data model', () => {
    const prediction = { id: 'prediction-1', createdAt: 1, ...predictForProfile(QUERY) };

    expect(predictionSchema.parse(prediction)).toEqual(prediction);
  });

  it('gives no verdict without a target', () => {
    expect(predictForProfile(QUERY).verdict).toBeNull();
  });
});
