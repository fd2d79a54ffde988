import { buildProfile } from '../../../dev/samples/sampleRecords';
import { PACING_PLAN_ID, type PacingPlan } from '../schemas/pacingPlan';
import { buildPacingPlan, getInitialChoices, stepTarget } from './raceSetup';

const PROFILE = buildProfile({ targetSec: 5400, updatedAt: 100 });
const SOURCES = { profile: PROFILE, plan: null, predictedSec: 5111 };
const CHOICES = getInitialChoices(SOURCES);

function buildStoredPlan(updatedAt: number): PacingPlan {
  const draft = buildPacingPlan({ ...CHOICES, division: 'pro', targetSec: 4800 }, 'male', []);
  return { ...draft, id: PACING_PLAN_ID, updatedAt, deletedAt: null, sentToWatchAt: null };
}

describe('stepTarget', () => {
  it.each([
    [5400, 1, 5460],
    [5400, -1, 5340],
    [5410, 1, 5460],
    [5410, -1, 5400],
    [2400, -1, 2400],
    [14_400, 1, 14_400],
  ] as const)('moves %i s in direction %i to %i s', (targetSec, direction, expected) => {
    expect(stepTarget(targetSec, direction)).toBe(expected);
  });
});

describe('getInitialChoices', () => {
  it('starts from the prediction, to the minute, without a target', () => {
    expect(getInitialChoices({ ...SOURCES, profile: buildProfile() }).targetSec).toBe(5100);
  });

  it('resumes a plan that is newer than the profile', () => {
    expect(getInitialChoices({ ...SOURCES, plan: buildStoredPlan(200) })).toMatchObject({
      division: 'pro',
      targetSec: 4800,
    });
  });

  it('follows a profile that is newer than the plan', () => {
    expect(getInitialChoices({ ...SOURCES, plan: buildStoredPlan(50) })).toMatchObject({
      division: 'open',
      targetSec: 5400,
    });
  });

  it('uses a requested target in the division of the profile', () => {
    const sources = { ...SOURCES, plan: buildStoredPlan(200), requestedTargetSec: 5000 };

    expect(getInitialChoices(sources)).toMatchObject({ division: 'open', targetSec: 5000 });
  });
});

describe('buildPacingPlan', () => {
  it('assigns every segment outside a relay', () => {
    expect(buildPacingPlan(CHOICES, 'male', []).assignedSegments).not.toContain(false);
  });

  it('drops the team type in singles', () => {
    expect(buildPacingPlan({ ...CHOICES, teamType: 'mixed' }, 'male', []).teamType).toBeNull();
  });

  it('is not tuned without a race to tune to', () => {
    expect(buildPacingPlan({ ...CHOICES, isTuned: true }, 'male', []).isTuned).toBe(false);
  });
});
