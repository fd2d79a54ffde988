import type { AnswerBar } from '../../schemas/coachMessage';
import type { Classification } from '../classifyQuestion';
import type { CoachSummary, RaceSummary } from '../summary';

export interface Question extends Classification {
  /** The races that the question names, newest first. */
  namedRaces: RaceSummary[];
  /** An event that the question names and the summary does not hold. */
  unknownRaceName: string | null;
  /** The recent messages, so that an answer can avoid repeating their advice. */
  recentText: string;
}

export interface Answer {
  /** The sentences of the first paragraph, with the athlete's figures. Absent ones are skipped. */
  finding: readonly (string | false | null | undefined)[];
  bars?: readonly AnswerBar[];
  /** Lines between the finding and the next step. */
  list?: readonly string[];
  nextStep: string;
  /** The words of the finding that are drawn in bold, beside its figures. */
  keyPhrase?: string;
  /** The race that the figures come from. */
  race?: RaceSummary;
}

export type AnswerWriter = (question: Question, summary: CoachSummary) => Answer;
