import { deriveId } from '../../domain/ids/deriveId';
import { addCalendarDays, toLocalDate } from '../../domain/time/localDate';
import { findCurrentPlan } from '../../domain/training/planQueries';
import { listUpcomingSessions } from '../../domain/training/sessionQueries';
import { getDistanceUnit } from '../../domain/units/units';
import { isWithinMessageLimit } from '../../domain/watch/messageCodec';
import { MESSAGE_VERSION, type ContextMessage } from '../../domain/watch/messages';
import { createRaceOption, createSessionOption, type WatchSources } from './createStartOptions';

/** At least a week of training without the phone. */
const MAX_SESSION_COUNT = 7;
/** The span of the complication's ring for an athlete without a training plan. */
const DEFAULT_COUNTDOWN_DAYS = 84;

function createCountdown(sources: WatchSources): ContextMessage['countdown'] {
  const { raceDate, targetSec } = sources.profile;
  if (raceDate === null) {
    return null;
  }
  const startDate =
    findCurrentPlan(sources)?.startDate ?? addCalendarDays(raceDate, -DEFAULT_COUNTDOWN_DAYS);
  return { startDate, raceDate, targetSec };
}

/**
 * The id is derived from the content, so an unchanged context need not be sent again, and a receipt
 * that arrived while the app was closed still matches.
 */
export function createContextMessage(sources: WatchSources, sentAtMs: number): ContextMessage {
  const content = {
    race: createRaceOption(sources),
    sessions: listUpcomingSessions(sources.sessions, toLocalDate(sources.nowMs))
      .slice(0, MAX_SESSION_COUNT)
      .map(session => createSessionOption(session, sources)),
    countdown: createCountdown(sources),
    distanceUnit: getDistanceUnit(sources.profile.units),
    isSpeechMuted: sources.isSpeechMuted,
  };
  const id = deriveId(JSON.stringify(content));
  const message: ContextMessage = {
    version: MESSAGE_VERSION,
    type: 'context',
    id,
    sentAtMs,
    ...content,
  };
  while (message.sessions.length > 0 && !isWithinMessageLimit(message)) {
    message.sessions.pop();
  }
  return message;
}
