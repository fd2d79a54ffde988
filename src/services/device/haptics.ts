import { pattern, triggerPattern, type HapticEvent } from 'react-native-haptic-feedback';

import type { HapticPattern, Haptics } from '../Haptics';

/** `O` is a strong pulse and `o` a soft one; `.`, `-` and `=` are gaps of increasing length. */
const HAPTIC_EVENTS: Record<HapticPattern, HapticEvent[]> = {
  countdown: pattern('o'),
  step: pattern('O'),
  milestone: pattern('o.O'),
  tooSlow: pattern('O.O.O'),
  tooFast: pattern('O-O'),
  finish: pattern('O.O.O-O'),
};

export function createHaptics(): Haptics {
  return {
    // Race cues are not touch feedback, so they also play when Android's is switched off.
    play: name =>
      triggerPattern(HAPTIC_EVENTS[name], {
        enableVibrateFallback: true,
        ignoreAndroidSystemSettings: true,
      }),
  };
}
