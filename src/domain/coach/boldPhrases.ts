import { uniq } from 'es-toolkit/array';
import { escapeRegExp } from 'es-toolkit/string';

import { MAX_BOLD_PHRASE_COUNT } from '../schemas/coachMessage';

const FIGURE = /\b\d{1,3}(?::\d\d){1,2}\b|\b\d{2,3} bpm\b|\b\d{1,3}%/g;

/** Returns `keyPhrase` and the times, heart rates and percentages in `text`. */
export function findBoldPhrases(text: string, keyPhrase?: string): string[] {
  const figures = text.match(FIGURE) ?? [];
  return uniq(keyPhrase ? [keyPhrase, ...figures] : figures).slice(0, MAX_BOLD_PHRASE_COUNT);
}

/** Splits `text` so that each whole occurrence of a phrase is a bold span: 7:00, but not 17:00. */
export function splitAtPhrases(text: string, phrases: readonly string[]) {
  if (phrases.length === 0) {
    return [{ text, isBold: false }];
  }
  const pattern = new RegExp(`(?<![\\w:])(${phrases.map(escapeRegExp).join('|')})(?!\\w|:\\d)`);
  // `split` puts the captured phrases at the odd indexes.
  return text.split(pattern).map((span, index) => ({ text: span, isBold: index % 2 === 1 }));
}
