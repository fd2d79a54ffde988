const MINUS_SIGN = '\u2212';

function padField(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats as `4:30` or `1:32:10`, rounded to the second. */
export function formatDuration(durationSec: number): string {
  const roundedSec = Math.round(Math.abs(durationSec));
  const hours = Math.floor(roundedSec / 3600);
  const minutes = Math.floor(roundedSec / 60) % 60;
  const seconds = padField(roundedSec % 60);
  return hours > 0 ? `${hours}:${padField(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Returns `+`, a true minus sign, or an empty string when `deltaSec` rounds to 0. */
export function formatSign(deltaSec: number): string {
  if (Math.round(Math.abs(deltaSec)) === 0) {
    return '';
  }
  return deltaSec > 0 ? '+' : MINUS_SIGN;
}

/** Formats as `+1:08`, `−2:50` or `0:00`. */
export function formatSignedDuration(deltaSec: number): string {
  return formatSign(deltaSec) + formatDuration(deltaSec);
}
