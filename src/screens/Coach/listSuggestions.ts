import { compact } from 'es-toolkit/array';

import type { CoachMessage } from '../../domain/schemas/coachMessage';
import type { Race } from '../../domain/schemas/race';
import { formatDuration } from '../../domain/time/formatDuration';
import { i18n } from '../../locales/i18n';

const RECENT_MESSAGE_COUNT = 10;

interface SuggestionQuery {
  races: readonly Race[];
  targetSec: number | null;
  messages: readonly CoachMessage[];
}

/** Returns questions that the athlete's data can answer and that they have not just asked. */
export function listSuggestions({ races, targetSec, messages }: SuggestionQuery): string[] {
  const hasSplits = races.some(race => race.segments.length > 0);
  const recentTexts = messages.slice(-RECENT_MESSAGE_COUNT).map(message => message.text);
  return compact([
    hasSplits && i18n.t('coach.suggestions.losses'),
    hasSplits && races[0]?.division !== 'relay' && i18n.t('coach.suggestions.fade'),
    targetSec === null
      ? i18n.t('coach.suggestions.prediction')
      : i18n.t('coach.suggestions.target', { target: formatDuration(targetSec) }),
    i18n.t('coach.suggestions.pacing'),
    races.length > 1 && i18n.t('coach.suggestions.comparison'),
    i18n.t('coach.suggestions.training'),
    races.length > 0 && i18n.t('coach.suggestions.benchmark'),
    i18n.t('coach.suggestions.technique'),
    i18n.t('coach.suggestions.raceDay'),
  ]).filter(suggestion => !recentTexts.includes(suggestion));
}
