import { CONCEPTS } from '../phrases/concepts';
import { MEDICAL_PHRASES } from '../phrases/medicalPhrases';
import { PHRASES_BY_INTENT } from '../phrases/phrasesByIntent';
import { MAX_QUESTION_LENGTH } from '../protocol';
import { listPhraseWords, toStemText } from './compilePhrase';
import { createSpellingCorrector } from './correctSpelling';
import { extractTimes } from './extractTimes';
import { findSegmentIndexes } from './findSegmentIndexes';
import { normalizeText, splitWords } from './splitWords';

export interface ParsedQuestion {
  /** The runs and stations that the question names. */
  segmentIndexes: number[];
  /** A finish time that the question names: "sub 90". */
  targetSec: number | null;
  /** A time that the athlete wants to gain: "two minutes". */
  gainSec: number | null;
  /** The question as spelling-corrected stems, for `compilePhrase` predicates. */
  stemText: string;
}

const INTENT_PHRASES = Object.values(PHRASES_BY_INTENT).flatMap(phrases =>
  Object.values(phrases).flat(),
);
const correctSpelling = createSpellingCorrector(
  [...MEDICAL_PHRASES, ...INTENT_PHRASES, ...Object.values(CONCEPTS)].flatMap(listPhraseWords),
);

export function parseQuestion(question: string): ParsedQuestion {
  const { text, ...times } = extractTimes(normalizeText(question.slice(0, MAX_QUESTION_LENGTH)));
  const stemText = toStemText(splitWords(text).map(correctSpelling));
  return { ...times, stemText, segmentIndexes: findSegmentIndexes(stemText) };
}
