import { buildPacingPlan, getInitialChoices, roundTarget } from '../../domain/pacing/raceSetup';
import type { Session } from '../../domain/schemas/session';
import { countSimulationRounds } from '../../domain/training/sessionQueries';
import type { RaceOptions } from '../liveTimer/createRaceSetup';
import { predictForAccess, type PredictionSources } from '../predictForAccess';

/** A simulation is paced for the predicted time, which reflects current fitness, not for the goal. */
export function createSimulationOptions(session: Session, sources: PredictionSources): RaceOptions {
  const { profile } = sources;
  const { p50Sec } = predictForAccess(sources);
  const choices = getInitialChoices({ profile, plan: null, predictedSec: p50Sec });
  return {
    pacingPlan: buildPacingPlan({ ...choices, targetSec: roundTarget(p50Sec) }, profile.sex, []),
    raceType: 'simulation',
    sessionId: session.id,
    roundCount: countSimulationRounds(session),
  };
}
