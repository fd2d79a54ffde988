import { uniq } from 'es-toolkit/array';

import { MAX_BOLD_PHRASE_COUNT } from '../schemas/coachMessage';

const FIGURE = /\b\d{1,3}(?::\d\d){1,2}\b|\b\d{2,3} bpm\b|\b\d{1,3}%/g;

/** Returns `keyPhrase` and the times, heart rates and percentages in `text`. */
export function findBoldPhrases(text: string, keyPhrase?: string): string[] {
  const figures = text.match(FIGURE) ?? [];
  return uniq(keyPhrase ? [keyPhrase, ...figures] : figures).slice(0, MAX_BOLD_PHRASE_COUNT);
}
