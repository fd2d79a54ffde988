import { HEALTH_CONCEPTS, MEDICAL_PHRASES, NON_MEDICAL_PHRASES } from '../phrases/medicalPhrases';
import { compilePhrase, compileSequence } from './compilePhrase';

const NON_MEDICAL_PATTERNS = NON_MEDICAL_PHRASES.map(compileSequence);

/** The more a question's wording suggests a complaint, the less sure the model has to be. */
const MEDICAL_THRESHOLDS = [
  { phrases: MEDICAL_PHRASES, minProbability: 0 },
  { phrases: [HEALTH_CONCEPTS.injurySite, HEALTH_CONCEPTS.organ], minProbability: 0.08 },
  { phrases: Object.values(HEALTH_CONCEPTS), minProbability: 0.2 },
].map(({ phrases, minProbability }) => ({ matchers: phrases.map(compilePhrase), minProbability }));

export function removeIdioms(stemText: string): string {
  return NON_MEDICAL_PATTERNS.reduce((text, pattern) => text.replace(pattern, ' IDIOM'), stemText);
}

/** `probability` is the model's estimate that the question is medical. */
export function isMedical(stemText: string, probability: number): boolean {
  const literalText = removeIdioms(stemText);
  return MEDICAL_THRESHOLDS.some(
    ({ matchers, minProbability }) =>
      probability >= minProbability && matchers.some(matches => matches(literalText)),
  );
}
