import { minBy } from 'es-toolkit/array';
import { distance } from 'fastest-levenshtein';

import { ORDINARY_WORDS, SPELLING_KEYWORDS } from '../phrases/spellingKeywords';
import { stemWord } from './compilePhrase';

const MIN_LENGTH_FOR_ONE_EDIT = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 8;

function isAnagram(word: string, keyword: string): boolean {
  return [...word].sort().join('') === [...keyword].sort().join('');
}

/** Two swapped letters are two edits. Short words have too many neighbors for any other typo. */
function isTypoOf(word: string, keyword: string): boolean {
  const editCount = word[0] === keyword[0] ? distance(word, keyword) : Infinity;
  if (editCount === 2) {
    return (
      isAnagram(word, keyword) || Math.min(word.length, keyword.length) >= MIN_LENGTH_FOR_TWO_EDITS
    );
  }
  return editCount === 1 && keyword.length >= MIN_LENGTH_FOR_ONE_EDIT;
}

/** Returns a function that corrects a typo of a keyword, and leaves `knownWords` as they are. */
export function createSpellingCorrector(knownWords: readonly string[]): (word: string) => string {
  const knownStems = new Set([...knownWords, ...ORDINARY_WORDS].map(stemWord));

  return word => {
    if (!/^[a-z]{4,}$/.test(word) || knownStems.has(stemWord(word))) {
      return word;
    }
    const keywords = SPELLING_KEYWORDS.filter(keyword => isTypoOf(word, keyword));
    return minBy(keywords, keyword => distance(word, keyword)) ?? word;
  };
}
