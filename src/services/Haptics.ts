import type { Cue } from '../domain/timer/timerState';

export type HapticPattern = Cue['type'] | 'countdown';

export interface Haptics {
  play(pattern: HapticPattern): void;
}
