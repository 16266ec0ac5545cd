import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { getLanguage } from '@/lib/content/locale';
import { ignoreError } from '@/lib/ignore-error';
import { getRateMultiplier, SPEECH_LANGUAGE_TAGS } from '@/lib/services/speech';
import type { Speaker } from '@/lib/services/types';
import { enterPlaybackMode } from './audio-mode';
import { createRecordingPlayer, loadAudio } from './audio-player';
import { createVoiceQuery } from './voices';

export function createDeviceSpeaker(): Speaker {
  const recordingPlayer = createRecordingPlayer();
  enterPlaybackMode().catch(ignoreError);

  return {
    speak(text, locale, rate, voiceId) {
      const language = getLanguage(locale);
      return new Promise((resolve) => {
        Speech.speak(text, {
          // On Android, expo-speech puts the whole tag into the language field of a Locale.
          language: Platform.OS === 'android' ? language : SPEECH_LANGUAGE_TAGS[language],
          rate: getRateMultiplier(rate),
          voice: voiceId,
          onDone: () => resolve('finished'),
          onStopped: () => resolve('stopped'),
          onError: () => resolve('failed'),
        });
      });
    },
    play: recordingPlayer.play,
    stop() {
      // Not awaited: stop and speak share one serial native queue, which keeps their order.
      Speech.stop().catch(ignoreError);
      recordingPlayer.stop();
    },
    releasePlayer: recordingPlayer.release,
    listVoices: createVoiceQuery(),
    loadAudio,
  };
}
