import { clamp } from 'es-toolkit/math';

import { COURSE } from '../course/course';
import { getCohortSex, resolveTeamType, type Sex } from '../course/division';
import { MAX_FINISH_SEC, MIN_FINISH_SEC } from '../course/limits';
import type { PacingPlan, PacingPlanDraft } from '../schemas/pacingPlan';
import type { Profile } from '../schemas/profile';
import type { Race } from '../schemas/race';
import { buildSegmentTargets } from './buildSegmentTargets';
import { getStationFactors } from './stationFactors';

const TARGET_STEP_SEC = 60;
/** Each of a relay's four athletes takes two rounds. */
const DEFAULT_RELAY_ROUND_COUNT = 2;

/** The athlete's choices. A choice that the division does not use is kept, and ignored. */
export interface RaceSetupChoices extends Pick<
  PacingPlan,
  'division' | 'teamType' | 'targetSec' | 'isTuned'
> {
  /** By segment index. */
  relaySegments: boolean[];
}

/** Returns the nearest whole minute that is a valid finish time. */
export function roundTarget(targetSec: number): number {
  const roundedSec = Math.round(targetSec / TARGET_STEP_SEC) * TARGET_STEP_SEC;
  return clamp(roundedSec, MIN_FINISH_SEC, MAX_FINISH_SEC);
}

/** Returns the next whole minute below (−1) or above (1) `targetSec`, within the limits. */
export function stepTarget(targetSec: number, direction: -1 | 1): number {
  const roundBack = direction === 1 ? Math.floor : Math.ceil;
  return roundTarget((roundBack(targetSec / TARGET_STEP_SEC) + direction) * TARGET_STEP_SEC);
}

interface InitialChoiceSources {
  profile: Profile;
  plan: PacingPlan | null;
  /** A target that another screen asks for, in the profile's division. */
  requestedTargetSec?: number;
  /** The prediction for the profile's division. */
  predictedSec: number;
}

/** Resumes the stored plan, unless a target is requested or the profile has changed since. */
export function getInitialChoices({
  profile,
  plan,
  requestedTargetSec,
  predictedSec,
}: InitialChoiceSources): RaceSetupChoices {
  const isPlanCurrent =
    plan !== null && plan.updatedAt >= profile.updatedAt && requestedTargetSec === undefined;
  const { division, teamType, targetSec } = isPlanCurrent ? plan : profile;
  const plannedTargetSec = plan?.division === division ? plan.targetSec : null;
  return {
    division,
    teamType,
    targetSec: requestedTargetSec ?? targetSec ?? plannedTargetSec ?? roundTarget(predictedSec),
    isTuned: plan?.isTuned ?? false,
    relaySegments:
      plan?.division === 'relay'
        ? plan.assignedSegments
        : COURSE.map(({ roundIndex }) => roundIndex < DEFAULT_RELAY_ROUND_COUNT),
  };
}

/** With no `tuningRaces` the plan is not tuned, whatever `choices.isTuned` is. */
export function buildPacingPlan(
  choices: RaceSetupChoices,
  sex: Sex,
  tuningRaces: readonly Race[],
): PacingPlanDraft {
  const { division, targetSec } = choices;
  const isTuned = choices.isTuned && tuningRaces.length > 0;
  return {
    division,
    teamType: resolveTeamType({ ...choices, sex }),
    targetSec,
    isTuned,
    assignedSegments: division === 'relay' ? choices.relaySegments : COURSE.map(() => true),
    segmentTargets: buildSegmentTargets({
      division,
      sex: getCohortSex({ ...choices, sex }),
      targetSec,
      stationFactors: isTuned ? getStationFactors(tuningRaces, sex) : undefined,
    }),
  };
}
