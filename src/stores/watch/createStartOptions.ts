import { buildPacingPlan, getInitialChoices } from '../../domain/pacing/raceSetup';
import type { Profile } from '../../domain/schemas/profile';
import type { Session } from '../../domain/schemas/session';
import type { Access } from '../../domain/tiers/access';
import { formatDuration } from '../../domain/time/formatDuration';
import { buildComparison } from '../../domain/watch/buildComparison';
import type { StartOption } from '../../domain/watch/messages';
import { joinDetails } from '../../locales/format';
import { i18n } from '../../locales/i18n';
import { getCategoryLabel } from '../../locales/labels';
import { getSessionSummary, getSessionTitle } from '../../locales/sessionText';
import { createRaceSetup, type RaceOptions } from '../liveTimer/createRaceSetup';
import { predictForAccess } from '../predictForAccess';
import type { RecordsState } from '../recordsStore';
import { compileSessionProgram } from '../training/compileSessionProgram';
import { createSimulationOptions } from '../training/createSimulationOptions';

/** Everything that the watch's start list is built from. */
export interface WatchSources extends RecordsState {
  profile: Profile;
  access: Access;
  isSpeechMuted: boolean;
  nowMs: number;
}

function compileRace(options: RaceOptions, { profile, races, access, nowMs }: WatchSources) {
  const setup = createRaceSetup({ ...options, hasTargets: access.watchTargets }, profile, nowMs);
  const expectedFinishSec = options.pacingPlan.targetSec;
  const comparison =
    setup.race && buildComparison({ race: setup.race, races, sex: profile.sex, expectedFinishSec });
  return { setup, comparison };
}

/** Returns the untuned plan that Race Setup first offers. */
function buildDefaultPlan(sources: WatchSources) {
  const { profile } = sources;
  const { p50Sec } = predictForAccess(sources);
  const choices = getInitialChoices({ profile, plan: null, predictedSec: p50Sec });
  return buildPacingPlan(choices, profile.sex, []);
}

export function createRaceOption(sources: WatchSources): StartOption {
  const pacingPlan = sources.pacingPlan ?? buildDefaultPlan(sources);
  return {
    title: i18n.t('watch.raceTitle'),
    summary: joinDetails(
      getCategoryLabel(pacingPlan),
      sources.access.watchTargets && formatDuration(pacingPlan.targetSec),
    ),
    date: null,
    ...compileRace({ pacingPlan, raceType: 'competition' }, sources),
  };
}

export function createSessionOption(session: Session, sources: WatchSources): StartOption {
  const { profile, nowMs } = sources;
  const row = {
    title: getSessionTitle(session),
    summary: getSessionSummary(session, profile.units),
    date: session.date,
  };
  if (session.type === 'race_sim') {
    return { ...row, ...compileRace(createSimulationOptions(session, sources), sources) };
  }
  const program = compileSessionProgram(session, profile, nowMs);
  return { ...row, setup: { program, race: null, sessionId: session.id }, comparison: null };
}
