import { buildPacingPlan, getInitialChoices, roundTarget } from '../../domain/pacing/raceSetup';
import { predictForProfile } from '../../domain/prediction/predictForProfile';
import type { Profile } from '../../domain/schemas/profile';
import type { Race } from '../../domain/schemas/race';
import type { Session } from '../../domain/schemas/session';
import type { Access } from '../../domain/tiers/access';
import { toLocalDate } from '../../domain/time/localDate';
import { countSimulationRounds } from '../../domain/training/sessionQueries';
import type { RaceOptions } from '../liveTimer/createRaceSetup';

interface SimulationSources {
  profile: Profile;
  races: readonly Race[];
  access: Access;
  nowMs: number;
}

/** A simulation is paced for the predicted time, which reflects current fitness, not for the goal. */
export function createSimulationOptions(
  session: Session,
  { profile, races, access, nowMs }: SimulationSources,
): RaceOptions {
  const today = toLocalDate(nowMs);
  const { p50Sec } = predictForProfile({
    profile,
    races,
    today,
    isPersonal: access.personalPrediction,
  });
  const choices = getInitialChoices({ profile, plan: null, predictedSec: p50Sec });
  return {
    pacingPlan: buildPacingPlan({ ...choices, targetSec: roundTarget(p50Sec) }, profile.sex, []),
    raceType: 'simulation',
    sessionId: session.id,
    roundCount: countSimulationRounds(session),
  };
}
