import { compilePhrase } from './compilePhrase';
import type { ExtractedTimes } from './extractTimes';

export interface QuestionTimes {
  /** A finish time that the question names: "sub 90". */
  targetSec: number | null;
  /** The requested time reduction: "find two minutes". */
  gainSec: number | null;
  /** A split or a pace that the question names: "sled push under 2:30", "5:00/km". */
  splitSec: number | null;
}

const REDUCTION_MATCHERS = [
  'AMOUNT off|faster|quicker|better|improvement',
  'by|find|gain|save|shave|shave_off|cut|make_up|claw_back|knock|knock_off|take_off|trim|win_back|pick_up|drop|get_back me? another|about|extra? AMOUNT',
].map(compilePhrase);

const FINISH_MATCHERS = [
  'for|finish|finish_in|overall sub|under? TIME',
  'need|should|must|have_to & to {achieve} sub|under? TIME',
  'still|land {achieve}|on sub|under? TIME',
  'TIME finish|overall|total|goal|target|race|hyrox',
  'TIME ... if|with|despite|given',
  'goal|target is|of sub|under? TIME',
].map(compilePhrase);

const attachesTimeToSegment = compilePhrase('TIME on|for my? {station}');

function refersToFinish(stemText: string): boolean {
  return !attachesTimeToSegment(stemText) && FINISH_MATCHERS.some(matches => matches(stemText));
}

/** With `hasSegment`, "2:30" is minutes and seconds unless `stemText` refers to the finish. */
export function interpretTimes(
  { targetSec, amountSec, ambiguousSplitSec }: ExtractedTimes,
  stemText: string,
  hasSegment: boolean,
): QuestionTimes {
  if (ambiguousSplitSec !== null && hasSegment && !refersToFinish(stemText)) {
    return { targetSec: null, gainSec: null, splitSec: ambiguousSplitSec };
  }
  return REDUCTION_MATCHERS.some(matches => matches(stemText))
    ? { targetSec, gainSec: amountSec, splitSec: null }
    : { targetSec, gainSec: null, splitSec: amountSec };
}
