import { format } from 'date-fns/format';

import { parseLocalDate } from '../../time/localDate';
import type { RaceSummary } from '../summary';
import { compilePhrase, toStemText } from './compilePhrase';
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
