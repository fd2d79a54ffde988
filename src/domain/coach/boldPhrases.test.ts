import { splitAtPhrases } from './boldPhrases';

function markBold(text: string, phrases: string[]): string {
  return splitAtPhrases(text, phrases)
    .map(span => (span.isBold ? `[${span.text}]` : span.text))
    .join('');
}

describe('splitAtPhrases', () => {
  it('marks only whole occurrences of a phrase', () => {
    expect(markBold('7:00, 17:00, 1:07:00, 7:00:10, row, throw', ['7:00', 'row'])).toBe(
      '[7:00], 17:00, 1:07:00, 7:00:10, [row], throw',
    );
  });

  it('treats a phrase as text, not as a pattern', () => {
    expect(markBold('a (b c', ['(b', '.*'])).toBe('a [(b] c');
  });
});
