import { FILLER_WORDS, IDIOM_REPLACEMENTS, WORD_REPLACEMENTS } from '../phrases/vocabulary';

const replacements = new Map(Object.entries(WORD_REPLACEMENTS));

export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[‘’`]/g, "'")
    .replace(/\b(i|we)'ll\b/g, 'i will')
    .replace(/\bwe're\b/g, 'i am')
    .replace(/'/g, '');
}

/** Returns the words of normalized text, with shorthand spelled out and fillers dropped. */
export function splitWords(normalizedText: string): string[] {
  const literalText = IDIOM_REPLACEMENTS.reduce(
    (text, [idiom, replacement]) => text.replace(idiom, replacement),
    normalizedText,
  );
  return (literalText.match(/[a-zA-Z0-9]+/g) ?? [])
    .flatMap(word => (replacements.get(word) ?? word).split(' '))
    .filter(word => !FILLER_WORDS.has(word));
}
