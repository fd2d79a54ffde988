import { CONCEPTS } from '../phrases/concepts';
import { MEDICAL_PHRASES } from '../phrases/medicalPhrases';
import { PHRASES_BY_INTENT } from '../phrases/phrasesByIntent';
import { MAX_QUESTION_LENGTH } from '../protocol';
import { listPhraseWords, toStemText } from './compilePhrase';
import { createSpellingCorrector } from './correctSpelling';
import { extractTimes } from './extractTimes';
import { findSegmentIndexes } from './findSegmentIndexes';
import { interpretTimes, type QuestionTimes } from './interpretTimes';
import { normalizeText, splitWords } from './splitWords';

export interface ParsedQuestion extends QuestionTimes {
  /** The runs and stations that the question names. */
  segmentIndexes: number[];
  /** The question as spelling-corrected stems, for `compilePhrase` predicates. */
  stemText: string;
}

const INTENT_PHRASES = Object.values(PHRASES_BY_INTENT).flatMap(phrases =>
  Object.values(phrases).flat(),
);
const correctSpelling = createSpellingCorrector(
  [...MEDICAL_PHRASES, ...INTENT_PHRASES, ...Object.values(CONCEPTS)].flatMap(listPhraseWords),
);

/** `defaultSegmentIndexes` applies when `question` names no segment. */
export function parseQuestion(
  question: string,
  defaultSegmentIndexes: number[] = [],
): ParsedQuestion {
  const times = extractTimes(normalizeText(question.slice(0, MAX_QUESTION_LENGTH)));
  const stemText = toStemText(splitWords(times.text).map(correctSpelling));
  const namedIndexes = findSegmentIndexes(stemText);
  const segmentIndexes = namedIndexes.length > 0 ? namedIndexes : defaultSegmentIndexes;
  return {
    ...interpretTimes(times, stemText, segmentIndexes.length > 0),
    stemText,
    segmentIndexes,
  };
}
