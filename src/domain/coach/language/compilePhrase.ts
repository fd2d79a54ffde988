import { stemmer } from 'stemmer';

import { WORD_CLASSES } from '../phrases/vocabulary';

const MAX_GAP_WORD_COUNT = 4;
const PLACEHOLDER = /^[A-Z]+$/;

/** Short words stay whole: Porter's algorithm turns "one" into "on" and "ate" into "at". */
export function stemWord(word: string): string {
  return word.length <= 3 || PLACEHOLDER.test(word) ? word : stemmer(word);
}

/** Returns the form that compiled phrases match: stems, each with a space on both sides. */
export function toStemText(words: readonly string[]): string {
  return ` ${words.map(stemWord).join(' ')} `;
}

function expandWordClasses(phrase: string): string {
  return phrase.replace(/\{(\w+)\}/g, (_match, className: string) => {
    const alternatives = WORD_CLASSES[className];
    if (alternatives === undefined) {
      throw new Error(`Unknown word class "${className}" in phrase "${phrase}"`);
    }
    return alternatives;
  });
}

function compileSlot(slot: string): string {
  if (slot === '^') {
    return '^';
  }
  if (slot === '$') {
    return ' $';
  }
  if (slot === '...') {
    return `(?: \\S+){0,${MAX_GAP_WORD_COUNT}}?`;
  }
  const alternatives = slot
    .replace(/\w+/g, words => words.split('_').map(stemWord).join(' '))
    .replace(/NUMBER/g, '\\d+');
  return slot.endsWith('?') ? `(?: (?:${alternatives.slice(0, -1)}))?` : ` (?:${alternatives})`;
}

/** Compiles a phrase without `&` to a pattern over the result of `toStemText`. */
export function compileSequence(sequence: string): RegExp {
  const source = expandWordClasses(sequence).split(' ').map(compileSlot).join('');
  return new RegExp(`${source}(?= |$)`);
}

/**
 * Returns a predicate over the result of `toStemText`. A phrase is a sequence of slots:
 *
 * - `fade|drop_off`: one of the alternatives, in any inflection; `_` joins words
 * - `my?`: an optional slot
 * - `{station}`: the alternatives of a word class
 * - `...`: up to four other words
 * - `^` and `$`: the start and the end of the question
 * - `TIME`, `AMOUNT` and `NUMBER`: a finish time, a shorter duration, and any other number
 * - `first & second`: both sequences, anywhere in the question
 */
export function compilePhrase(phrase: string): (stemText: string) => boolean {
  const patterns = phrase.split(' & ').map(compileSequence);
  return stemText => patterns.every(pattern => pattern.test(stemText));
}

export function listPhraseWords(phrase: string): string[] {
  return expandWordClasses(phrase).match(/[a-z][a-z0-9]*/g) ?? [];
}
