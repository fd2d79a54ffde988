import { createWorkout } from '../../../test/workoutFixtures';
import { getAveragePaceSecPerKm, listStepResults } from './stepResults';

describe('getAveragePaceSecPerKm', () => {
  it('leaves rests out of the pace', () => {
    const workout = createWorkout([
      { type: 'motion', distanceM: 1000, paceSecPerKm: null, delaySec: 299 },
      { type: 'end', delaySec: 51 },
    ]);

    expect(getAveragePaceSecPerKm(listStepResults(workout))).toBe(300);
  });

  it('gives no pace for a few meters of GPS noise', () => {
    const workout = createWorkout([
      { type: 'motion', distanceM: 12, paceSecPerKm: null, delaySec: 200 },
      { type: 'end', delaySec: 1 },
    ]);

    expect(getAveragePaceSecPerKm(listStepResults(workout))).toBeNull();
  });
});
