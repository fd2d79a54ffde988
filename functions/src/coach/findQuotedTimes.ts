import { sum } from 'es-toolkit/math';

const NUMBER_WORDS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const TENS_WORDS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const SECONDS_BY_UNIT_INITIAL = new Map([
  ['h', 3600],
  ['m', 60],
  ['s', 1],
]);

const SPELLED_NUMBER = new RegExp(
  `\\b(?:${TENS_WORDS.join('|')})(?:[ -](?:${NUMBER_WORDS.slice(1, 10).join('|')}))?\\b|\\b(?:${NUMBER_WORDS.join('|')})\\b`,
  'g',
);
const CLOCK_TIME = /\d+(?::\d\d){1,2}/g;
/** A lone `m` is meters; it means minutes only in a form such as `1h25m` or `7m45s`. */
const UNIT_AMOUNT =
  /(\d+(?:\.\d+)?)[ -]?(hours?|hrs?|h|minutes?|mins?|m(?= ?\d+ ?s\b)|seconds?|secs?|s)(?![a-z])/g;
const UNIT_TIME = new RegExp(`(?:${UNIT_AMOUNT.source}(?: and | )?)+`, 'g');

function replaceSpelledNumbers(text: string): string {
  return text.replace(SPELLED_NUMBER, words =>
    String(
      sum(
        words
          .split(/[ -]/)
          .map(word =>
            TENS_WORDS.includes(word)
              ? (TENS_WORDS.indexOf(word) + 2) * 10
              : NUMBER_WORDS.indexOf(word),
          ),
      ),
    ),
  );
}

function parseUnitTime(text: string): number {
  return sum(
    [...text.matchAll(UNIT_AMOUNT)].map(
      ([, amount, unit = '']) =>
        Number(amount) * (SECONDS_BY_UNIT_INITIAL.get(unit.charAt(0)) ?? 0),
    ),
  );
}

/** Returns the seconds of every time in `text`: `7:45`, `1h25`, `45 seconds`, `two minutes`, `sub 80`. */
export function findQuotedTimes(text: string): number[] {
  const normalizedText = replaceSpelledNumbers(text.normalize('NFKC').toLowerCase())
    .replace(/(\d) ?h ?(\d\d)m?\b(?! ?min)/g, '$1 h $2 min')
    .replace(/\bsub[ -]?(\d{2,3})\b(?![:.]\d|[ -]?min)/g, '$1 min');
  const clockTimesSec = (normalizedText.match(CLOCK_TIME) ?? []).map(time =>
    time.split(':').reduce((total, field) => total * 60 + Number(field), 0),
  );
  const unitTimes = normalizedText.replace(CLOCK_TIME, '').match(UNIT_TIME) ?? [];
  return [...clockTimesSec, ...unitTimes.map(parseUnitTime)];
}
