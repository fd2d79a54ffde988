import { isValidFinishTime } from '../../course/limits';

const NUMBER_WORDS: Record<string, number> = {
  a: 1,
  one: 1,
  two: 2,
  'a couple of': 2,
  'a couple': 2,
  three: 3,
  'a few': 3,
  four: 4,
  five: 5,
  six: 6,
  seven: 7,
  eight: 8,
  nine: 9,
  ten: 10,
  fifteen: 15,
  twenty: 20,
  thirty: 30,
  sixty: 60,
  seventy: 70,
  eighty: 80,
  ninety: 90,
};
const COUNT = `(\\d{1,3}|${Object.keys(NUMBER_WORDS).join('|')})`;
const NOT_ANOTHER_UNIT =
  '(?! ?(?:/|per\\b|pace|am\\b|pm\\b|bpm|kg|lb|reps|%|m\\b|k\\b|km|sec|wall))';

/** Longer than this, `h:mm` is more likely a split in minutes and seconds. */
const MAX_CLOCK_HOURS = 2;
const MAX_AMOUNT_SEC = 30 * 60;
/** "2:30" and "sub 2": hours for a race, minutes for a station. */
const AMBIGUOUS_TIME = /(?<![\d:.])[12](?:[:.][0-5]\d(?![:.]?\d| ?h)|$)/;

function parseCount(text = '0'): number {
  return NUMBER_WORDS[text] ?? Number(text);
}

function toSeconds(hours?: string, minutes?: string, seconds?: string): number {
  return parseCount(hours) * 3600 + parseCount(minutes) * 60 + parseCount(seconds);
}

type TimeFormat = readonly [source: string, getSeconds: (...groups: string[]) => number];

/** Tried in order; each match is consumed. */
const TIME_FORMATS: readonly TimeFormat[] = [
  ['(\\d):([0-5]\\d):([0-5]\\d)', toSeconds],
  ['(?:an? |one )?hour and a half', () => 90 * 60],
  ['(\\d\\.\\d{1,2}) ?(?:hours?|hrs?|h)', hours => Math.round(Number(hours) * 3600)],
  ['(\\d) ?(?:hours?|hrs?|h) ?(?:and )?([0-5]?\\d)(?: ?(?:minutes?|mins?|m))?', toSeconds],
  [`(?:an|one) hour (?:and )?${COUNT}(?: minutes?| mins?)?`, minutes => toSeconds('1', minutes)],
  [`([1-${MAX_CLOCK_HOURS}])[:.]([0-5]\\d)${NOT_ANOTHER_UNIT}`, toSeconds],
  [
    '(\\d{1,2})(?::| ?(?:minutes?|mins?) )([0-5]\\d)(?! ?[ap]m\\b)(?: ?(?:minutes?|mins?|seconds|secs?))?',
    (minutes, seconds) => toSeconds('0', minutes, seconds),
  ],
  ['(?:sub|under|break|breaking|crack)[ -]?(?:the |an )?hour', () => 3600],
  [`(?:sub|under|break|breaking|crack)[ -]?(1|2|one|two)(?: ?(?:hours?|hrs?|h)|$)`, toSeconds],
  [`${COUNT}[ -]?(?:minutes?|mins?)`, minutes => toSeconds('0', minutes)],
  [`(\\d{1,3}|thirty|ninety) ?(?:seconds|secs?)`, seconds => toSeconds('0', '0', seconds)],
  [
    `(?:sub|under|below|break|breaking|crack)[ -]?${COUNT}${NOT_ANOTHER_UNIT}`,
    minutes => toSeconds('0', minutes),
  ],
  [
    '(\\d{2,3})(?= (?:is )?(?:possible|realistic|doable|achievable))',
    minutes => toSeconds('0', minutes),
  ],
];

const TIME_PATTERNS = TIME_FORMATS.map(([source, getSeconds]) => ({
  // "sub90" has no word boundary before its digits; "4:1.30" must not match from its middle.
  pattern: new RegExp(`(?<![\\d:.])(?:\\b|(?<=sub))${source}\\b(?![:.]\\d)`, 'g'),
  getSeconds,
}));

export interface ExtractedTimes {
  /** The text with each finish time replaced by `TIME` and each shorter duration by `AMOUNT`. */
  text: string;
  /** The last finish time named: in "I did 1:40, can I do 1:30?" it is the goal. */
  targetSec: number | null;
  /** The last duration too short to be a finish time. */
  amountSec: number | null;
  /** `targetSec` read as minutes and seconds, when its format allows both readings. */
  ambiguousSplitSec: number | null;
}

/** Finds times such as "sub 90", "1:25", "1h25" and "two minutes" in lowercase text. */
export function extractTimes(lowercaseText: string): ExtractedTimes {
  const markedText = TIME_PATTERNS.reduce(
    (text, { pattern, getSeconds }) =>
      text.replace(pattern, (match, ...rest: unknown[]) => {
        // `rest` ends with the match's offset and the whole text.
        const durationSec = getSeconds(...rest.slice(0, -2).map(String));
        if (isValidFinishTime(durationSec)) {
          return ` TIME${durationSec}_ `;
        }
        return durationSec > 0 && durationSec <= MAX_AMOUNT_SEC ? ` AMOUNT${durationSec}_ ` : match;
      }),
    lowercaseText,
  );

  function findLastValue(marker: string): number | null {
    const matches = [...markedText.matchAll(new RegExp(`${marker}(\\d+)_`, 'g'))];
    return matches.map(match => Number(match[1])).at(-1) ?? null;
  }

  const targetSec = findLastValue('TIME');
  const isAmbiguous = targetSec !== null && AMBIGUOUS_TIME.test(lowercaseText);
  return {
    text: markedText.replace(/(TIME|AMOUNT)\d+_/g, '$1'),
    targetSec,
    amountSec: findLastValue('AMOUNT'),
    ambiguousSplitSec: isAmbiguous ? targetSec / 60 : null,
  };
}
