import { isValidFinishTime } from '../course/limits';

const KEYPAD_DIGITS = /^\d{1,6}$/;
const SEPARATED_FIELDS = /^\d{1,3}([:.,]\d{2}){1,2}$/;
/** A point or comma after a colon starts a fraction of a second, as in 53:47.18. */
const TRAILING_FRACTION = /^(.*:\d{2})[.,](\d{1,3})$/;

const HOURS_AND_MINUTES_RANGE = { minimum: 40, maximum: 240 };

function normalizeText(text: string): string {
  return text.normalize('NFKC').trim().replace(/ ?: ?/g, ':');
}

/** Returns the numeric fields of `text`, most significant first. */
function splitFields(text: string): number[] | null {
  if (KEYPAD_DIGITS.test(text)) {
    return [text.slice(0, -4), text.slice(-4, -2), text.slice(-2)].filter(Boolean).map(Number);
  }
  return SEPARATED_FIELDS.test(text) ? text.split(/[:.,]/).map(Number) : null;
}

/**
 * Returns the whole seconds in `text`, or null when it is not a duration.
 * Phone keypads have no colon, so `430`, `4.30`, `4,30` and `00:04:30` all mean 4:30.
 */
export function parseDuration(text: string): number | null {
  const normalizedText = normalizeText(text);
  const [, wholeText = normalizedText, fractionDigits = '0'] =
    TRAILING_FRACTION.exec(normalizedText) ?? [];
  const fields = splitFields(wholeText);
  if (fields === null || fields.slice(1).some(field => field >= 60)) {
    return null;
  }
  const wholeSec = fields.reduce((total, field) => total * 60 + field);
  return Math.round(wholeSec + Number(`0.${fractionDigits}`));
}

/**
 * Parses a target or total. No race takes under 4 minutes, so `0:40` to `4:00` mean hours and
 * minutes, and `90` means 90 minutes.
 */
export function parseFinishTime(text: string): number | null {
  const value = parseDuration(text);
  if (value === null) {
    return null;
  }
  const hasHoursField = splitFields(normalizeText(text))?.length === 3;
  const isHoursAndMinutes =
    !hasHoursField &&
    value >= HOURS_AND_MINUTES_RANGE.minimum &&
    value <= HOURS_AND_MINUTES_RANGE.maximum;
  return isHoursAndMinutes ? value * 60 : value;
}

/** Returns null unless `text` is a finish time within the limits of a race. */
export function parseValidFinishTime(text: string): number | null {
  const targetSec = parseFinishTime(text);
  return targetSec !== null && isValidFinishTime(targetSec) ? targetSec : null;
}
