import { format } from 'date-fns/format';

import { parseLocalDate } from '../../time/localDate';
import type { RaceSummary } from '../summary';
import { compilePhrase, toStemText } from './compilePhrase';
import { findSegmentIndexes } from './findSegmentIndexes';
import { normalizeText, splitWords } from './splitWords';

/** Common in event names and in questions alike, so they identify no race. */
const GENERIC_WORDS = new Set(
  'race open pro doubles relay hyrox my first last run test sim simulation day and of in at to for may'.split(
    ' ',
  ),
);

const namesPersonalBest = compilePhrase('pb|pr|personal_best|best_race|fastest_race');
const namesFirstRace = compilePhrase('debut|first_race|first_hyrox|first_one|first_event');

function listIdentifyingWords({ name, date }: RaceSummary): string[] {
  const month = format(parseLocalDate(date), 'MMMM');
  return splitWords(normalizeText(`${name} ${month}`)).filter(
    word => !GENERIC_WORDS.has(word) && !/^\d{1,3}$/.test(word),
  );
}

/** Returns the races that `question` names by event, month, "my PB" or "my first race". */
export function findNamedRaces(question: string, races: readonly RaceSummary[]): RaceSummary[] {
  const words = splitWords(normalizeText(question));
  const stemText = toStemText(words);
  const firstRace = races.filter(race => !race.isSimulation).at(-1);
  return races.filter(
    race =>
      listIdentifyingWords(race).some(word => words.includes(word)) ||
      (race.isPersonalBest && namesPersonalBest(stemText)) ||
      (race === firstRace && namesFirstRace(stemText)),
  );
}

const PAST_TENSE = /\b(was|were|did)\b/i;
/** Only a capital letter tells an event from any other word. */
const EVENT_NAME = /\b(?:at|in) (?:Hyrox |HYROX )?([A-Z][a-z]{2,30})\b/;
const COURSE_TERM = /^(roxzone|zone|round|station|transitions?|the)$/;

/** Returns "Berlin" for "how was my row in Berlin?" when none of `races` has that name. */
export function findUnknownRaceName(question: string, races: readonly RaceSummary[]) {
  const name = EVENT_NAME.exec(question)?.[1];
  if (name === undefined || !PAST_TENSE.test(question)) {
    return null;
  }
  const word = name.toLowerCase();
  const isKnown =
    GENERIC_WORDS.has(word) ||
    COURSE_TERM.test(word) ||
    findSegmentIndexes(toStemText([word])).length > 0 ||
    findNamedRaces(name, races).length > 0;
  return isKnown ? null : name;
}
