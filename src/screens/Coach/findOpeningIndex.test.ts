import { findOpeningIndex } from './findOpeningIndex';

const QUESTION = { role: 'user', text: 'Do I fade?' } as const;
const ANSWER = { role: 'coach', text: 'Your runs hold up well.' } as const;

describe('findOpeningIndex', () => {
  it('returns the index of the question before the last answer', () => {
    expect(findOpeningIndex([QUESTION, ANSWER, QUESTION, ANSWER])).toBe(2);
  });

  it('returns the index of an unanswered question', () => {
    expect(findOpeningIndex([QUESTION, QUESTION])).toBe(1);
  });

  it('returns the index of the answer to a long question', () => {
    expect(findOpeningIndex([{ ...QUESTION, text: 'Why? '.repeat(50) }, ANSWER])).toBe(1);
  });
});
