import type { Intent } from './intents';
import { compilePhrase } from './language/compilePhrase';
import { findIntent } from './language/findIntent';
import { parseQuestion, type ParsedQuestion } from './language/parseQuestion';
import {
  BACK_REFERENCE_PHRASES,
  FOLLOW_UP_PHRASES,
  SHORT_FOLLOW_UPS,
} from './phrases/phrasesByIntent';

export interface Classification extends ParsedQuestion {
  intent: Intent;
}

/** The intents whose answer can be about one named segment. */
const SEGMENT_INTENTS: readonly Intent[] = [
  'pacing',
  'race_comparison',
  'heart_rate',
  'trend',
  'benchmark',
  'training_advice',
  'technique',
  'medical',
];

const FOLLOW_UP_MATCHERS = FOLLOW_UP_PHRASES.map(compilePhrase);
const BACK_REFERENCE_MATCHERS = BACK_REFERENCE_PHRASES.map(compilePhrase);

const namesOnlyTime = compilePhrase('^ ok|okay? and|what_about|how_about sub|under? TIME|AMOUNT $');
const namesTimeForPronoun = compilePhrase('get it|that|them ... TIME|AMOUNT');

/** "What about 2:15?" or "can I get it under 2:15?": a split for the previous segment. */
function isSplitFollowUp({ stemText }: ParsedQuestion, previous: Classification): boolean {
  return previous.splitSec === null
    ? previous.intent === 'segment_analysis' && namesTimeForPronoun(stemText)
    : namesOnlyTime(stemText) || namesTimeForPronoun(stemText);
}

/** "And the row?" or "what about 1:25?": the previous question with a new segment or time. */
function replaceSubject(question: ParsedQuestion, previous: Classification): Classification {
  if (question.segmentIndexes.length > 0) {
    const intent = SEGMENT_INTENTS.includes(previous.intent) ? previous.intent : 'segment_analysis';
    return { ...question, intent, targetSec: question.targetSec ?? previous.targetSec };
  }
  const keepsIntent = previous.intent === 'pacing' || previous.intent === 'benchmark';
  return { ...question, intent: keepsIntent ? previous.intent : 'target_feasibility' };
}

/** "How do I train that?": a new question about the previous subject. */
function inheritSubject(current: Classification, previous: Classification): Classification {
  // After "Is 1:30 realistic?", "the splits for that" means the time, not a station in the answer.
  const refersToTarget = current.intent === 'pacing' && previous.intent === 'target_feasibility';
  return {
    ...current,
    // "Can I race with it?" is still about the complaint.
    intent: previous.intent === 'medical' ? 'medical' : current.intent,
    segmentIndexes: refersToTarget ? [] : previous.segmentIndexes,
    targetSec: current.targetSec ?? previous.targetSec,
  };
}

/**
 * Returns what `text` asks for. Wording about pain, injury or illness wins over every other intent.
 * `previous` is the classification of the question before, and resolves a follow-up.
 */
export function classifyQuestion(text: string, previous?: Classification): Classification {
  const question = parseQuestion(text);
  const { stemText, segmentIndexes } = question;
  const shortFollowUp = SHORT_FOLLOW_UPS.find(({ phrase }) => compilePhrase(phrase)(stemText));
  const current = { ...question, intent: findIntent(stemText) };
  if (current.intent === 'medical') {
    return current;
  }
  if (previous && isSplitFollowUp(question, previous)) {
    return { ...parseQuestion(text, previous.segmentIndexes), intent: 'target_feasibility' };
  }
  if (previous && shortFollowUp && segmentIndexes.length === 0) {
    return inheritSubject({ ...question, intent: shortFollowUp.intent }, previous);
  }
  if (FOLLOW_UP_MATCHERS.some(matches => matches(stemText))) {
    return replaceSubject(question, previous ?? { ...current, intent: 'unknown' });
  }
  const refersBack =
    segmentIndexes.length === 0 && BACK_REFERENCE_MATCHERS.some(matches => matches(stemText));
  return previous && refersBack ? inheritSubject(current, previous) : current;
}
