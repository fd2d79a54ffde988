export const colors = {
  canvas: '#000000',
  card: '#1C1C1E',
  control: '#2C2C2E',
  divider: '#38383A',
  selected: '#636366',
  scrim: '#000000A6',

  text: '#FFFFFF',
  /** Secondary text on a tinted card. */
  softText: '#C7C7CC',
  secondaryText: '#98989F',
  /** Text and icons on a filled accent. */
  onAccent: '#000000',

  /** Also "ahead" and "personal best". */
  action: '#9DEC2C',
  time: '#FEE522',
  /** Also pace and prediction. */
  run: '#00B7FE',
  station: '#FF9500',
  transition: '#B982F0',
  /** "Behind", heart rate and errors. */
  alert: '#FF4D6D',
} as const;
export type ColorName = keyof typeof colors;

/** The card background that goes with each accent. */
export const tints = {
  action: '#1A2E05',
  time: '#2E2A06',
  run: '#011E29',
  station: '#2E1B02',
  transition: '#241835',
  alert: '#370411',
} as const;
/** A segment kind is also the name of its accent. */
export type Accent = keyof typeof tints;

/** Returns the color with `opacity` from 0 to 1, as `#RRGGBBAA`. */
export function withOpacity(color: ColorName, opacity: number): string {
  const alphaHex = Math.round(opacity * 255).toString(16);
  return colors[color].slice(0, 7) + alphaHex.padStart(2, '0');
}

/** Returns the color of a time difference: negative is faster. */
export function getDeltaColor(deltaSec: number): ColorName {
  if (Math.round(Math.abs(deltaSec)) === 0) {
    return 'secondaryText';
  }
  return deltaSec < 0 ? 'action' : 'alert';
}
