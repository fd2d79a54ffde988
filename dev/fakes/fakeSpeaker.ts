import type { Speaker } from '../../src/services/Speaker';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import { createEmitter } from './emitter';

interface FakeSpeaker extends Speaker {
  /** Every text spoken so far, oldest first. */
  spokenTexts: string[];
  isSpeaking(): boolean;
  subscribe(listener: (text: string) => void): Unsubscribe;
}

/** An utterance lasts until `stop`. */
export function createFakeSpeaker(): FakeSpeaker {
  const spokenTexts: string[] = [];
  const { subscribe, emit } = createEmitter<[string]>();
  let isSpeaking = false;
  return {
    spokenTexts,
    isSpeaking: () => isSpeaking,
    speak(text) {
      isSpeaking = true;
      spokenTexts.push(text);
      emit(text);
    },
    stop() {
      isSpeaking = false;
    },
    subscribe,
  };
}
