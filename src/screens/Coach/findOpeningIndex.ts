import type { CoachMessage } from '../../domain/schemas/coachMessage';

/** About four lines on the narrowest phone. A longer question would push its answer out of view. */
const MAX_VISIBLE_QUESTION_LENGTH = 100;

/** Returns the index of the message to scroll to the top, so that an answer is read from its start. */
export function findOpeningIndex(messages: readonly Pick<CoachMessage, 'role' | 'text'>[]): number {
  const question = messages.at(-2);
  const includesQuestion =
    messages.at(-1)?.role === 'coach' &&
    question?.role === 'user' &&
    question.text.length <= MAX_VISIBLE_QUESTION_LENGTH;
  return messages.length - (includesQuestion ? 2 : 1);
}
