import {
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioPlayer,
} from 'expo-audio';
import * as Speech from 'expo-speech';

import silence from '../../../assets/silence.wav';
import { i18n } from '../../locales/i18n';
import type { Speaker } from '../Speaker';

/**
 * expo-speech sets no audio category and takes no audio focus, so expo-audio does both. Android
 * grants focus only to a playing player, so silence loops for the length of each cue.
 */
export function createSpeaker(): Speaker {
  let silencePlayer: AudioPlayer | null = null;
  let latestCueId = 0;

  async function duckOtherAudio() {
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'duckOthers',
    });
    await setIsAudioActiveAsync(true);
    silencePlayer ??= createAudioPlayer(silence);
    silencePlayer.loop = true;
    silencePlayer.play();
  }

  /** Deactivating the session pauses the silence and restores the music's volume. */
  function restoreOtherAudio(cueId: number) {
    if (cueId === latestCueId) {
      void Promise.allSettled([setIsAudioActiveAsync(false)]);
    }
  }

  async function speakCue(text: string, cueId: number) {
    // A refused audio session, as during a call, must not drop the cue.
    await Promise.allSettled([Speech.stop(), duckOtherAudio()]);
    if (cueId === latestCueId) {
      const onEnd = () => restoreOtherAudio(cueId);
      Speech.speak(text, {
        language: i18n.language,
        onDone: onEnd,
        onStopped: onEnd,
        onError: onEnd,
      });
    }
  }

  return {
    speak(text) {
      latestCueId += 1;
      void speakCue(text, latestCueId);
    },
    stop() {
      latestCueId += 1;
      const cueId = latestCueId;
      void Promise.allSettled([Speech.stop()]).then(() => restoreOtherAudio(cueId));
    },
  };
}
