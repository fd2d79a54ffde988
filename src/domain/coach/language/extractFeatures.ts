import { CONCEPTS } from '../phrases/concepts';
import { compilePhrase, compileSequence } from './compilePhrase';
import { removeIdioms } from './medicalWording';
import type { Features } from './trainSoftmaxModel';

const STEM_VALUE = 0.7;
const STEM_PAIR_VALUE = 0.5;
const CONCEPT_VALUE = 0.7;

const ANY_STATION = new RegExp(compileSequence('{station}').source, 'g');

const CONCEPT_MATCHERS = Object.entries(CONCEPTS).map(([name, phrase]) => ({
  name,
  matches: compilePhrase(phrase),
}));

/** All stations count as one word, and so do all numbers. */
function listStems(stemText: string): string[] {
  return stemText
    .replace(ANY_STATION, ' STATION')
    .replace(/ \d+(?= )/g, ' NUMBER')
    .trim()
    .split(' ');
}

/** Returns the stems, stem pairs and concepts in a result of `toStemText`. */
export function extractFeatures(stemText: string): Features {
  const features = new Map([['bias', 1]]);
  listStems(stemText).forEach((stem, index, stems) => {
    features.set(`stem:${stem}`, STEM_VALUE);
    features.set(`pair:${stems[index - 1] ?? '^'} ${stem}`, STEM_PAIR_VALUE);
  });
  const literalText = removeIdioms(stemText);
  for (const { name, matches } of CONCEPT_MATCHERS) {
    if (matches(literalText)) {
      features.set(`concept:${name}`, CONCEPT_VALUE);
    }
  }
  return features;
}
