export interface Speaker {
  /** Speaks through the system audio route and ducks music meanwhile. Interrupts an earlier cue. */
  speak(text: string): void;
  stop(): void;
}
