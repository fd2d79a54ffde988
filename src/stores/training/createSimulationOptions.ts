import { buildPacingPlan, getInitialChoices, roundTarget } from '../../domain/pacing/raceSetup';
import { predictForProfile } from '../../domain/prediction/predictForProfile';
import type { Profile } from '../../domain/schemas/profile';
import type { Race } from '../../domain/schemas/race';
import type { Session } from '../../domain/schemas/session';
import { toLocalDate } from '../../domain/time/localDate';
import { countSimulationRounds } from '../../domain/training/sessionQueries';
import type { RaceOptions } from '../liveTimer/createRaceSetup';

interface SimulationSources {
  profile: Profile;
  races: readonly Race[];
  nowMs: number;
}

/** Like every training pace, a simulation's target follows current fitness in every tier. */
export function createSimulationOptions(
  session: Session,
  { profile, races, nowMs }: SimulationSources,
): RaceOptions {
  const { p50Sec } = predictForProfile({ profile, races, today: toLocalDate(nowMs) });
  const choices = getInitialChoices({ profile, plan: null, predictedSec: p50Sec });
  return {
    pacingPlan: buildPacingPlan({ ...choices, targetSec: roundTarget(p50Sec) }, profile.sex, []),
    raceType: 'simulation',
    sessionId: session.id,
    roundCount: countSimulationRounds(session),
  };
}
