import { distance } from 'fastest-levenshtein';

import { stemWord } from './compilePhrase';

const MIN_LENGTH_FOR_ONE_EDIT = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 8;

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

/** Counts two swapped letters as one edit. */
function countEdits(word: string, candidate: string): number {
  const editCount = distance(word, candidate);
  return editCount === 2 && sortLetters(word) === sortLetters(candidate) ? 1 : editCount;
}

/** Short words have too many correct neighbors ("rain", "pain") to allow more than a swap. */
function getAllowedEditCount(word: string, candidate: string): number {
  if (Math.min(word.length, candidate.length) >= MIN_LENGTH_FOR_TWO_EDITS) {
    return 2;
  }
  const isLongEnough = candidate.length >= MIN_LENGTH_FOR_ONE_EDIT && word.length >= 4;
  return isLongEnough || sortLetters(word) === sortLetters(candidate) ? 1 : 0;
}

/** Returns a function that maps a misspelled word to the nearest word of `vocabulary`. */
export function createSpellingCorrector(vocabulary: readonly string[]): (word: string) => string {
  const knownStems = new Set(vocabulary.map(stemWord));
  const candidates = [...new Set(vocabulary.flatMap(word => [word, `${word}s`, toGerund(word)]))];

  return word => {
    if (!/^[a-z]{4,}$/.test(word) || knownStems.has(stemWord(word))) {
      return word;
    }
    const [nearest] = candidates
      .filter(candidate => candidate[0] === word[0])
      .map(candidate => ({ candidate, editCount: countEdits(word, candidate) }))
      .filter(({ candidate, editCount }) => editCount <= getAllowedEditCount(word, candidate))
      .sort((first, second) => first.editCount - second.editCount);
    return nearest?.candidate ?? word;
  };
}

function toGerund(word: string): string {
  return `${word.replace(/e$/, '')}ing`;
}
