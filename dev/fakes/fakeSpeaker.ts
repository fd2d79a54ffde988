import type { Speaker } from '../../src/services/Speaker';
import type { Unsubscribe } from '../../src/services/Unsubscribe';

interface FakeSpeaker extends Speaker {
  /** Every text spoken so far, oldest first. */
  spokenTexts: string[];
  isSpeaking(): boolean;
  subscribe(listener: (text: string) => void): Unsubscribe;
}

/** An utterance lasts until `stop`. */
export function createFakeSpeaker(): FakeSpeaker {
  const spokenTexts: string[] = [];
  const listeners = new Set<(text: string) => void>();
  let isSpeaking = false;
  return {
    spokenTexts,
    isSpeaking: () => isSpeaking,
    speak(text) {
      isSpeaking = true;
      spokenTexts.push(text);
      listeners.forEach(listener => listener(text));
    },
    stop() {
      isSpeaking = false;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
