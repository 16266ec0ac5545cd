import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { getLanguage } from '@/lib/content/locale';
import { ignoreError } from '@/lib/ignore-error';
import { getRateMultiplier, SPEECH_LANGUAGE_TAGS } from '@/lib/services/speech';
import type { Speaker } from '@/lib/services/types';
import { enterPlaybackMode } from './audio-mode';
import { createRecordingPlayer, loadAudio } from './audio-player';
import { createVoiceQuery } from './voices';

const startUtterance: Speaker['speak'] = (text, locale, rate, voiceId) => {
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
};

export function createDeviceSpeaker(): Speaker {
  const recordingPlayer = createRecordingPlayer();
  const queryVoices = createVoiceQuery();
  // Android's engine has started once it answers a voice query.
  let isEngineStarted = Platform.OS !== 'android';
  let stopCount = 0;
  enterPlaybackMode().catch(ignoreError);

  function listVoices() {
    return queryVoices().finally(() => (isEngineStarted = true));
  }

  return {
    async speak(text, locale, rate, voiceId) {
      // A starting engine buffers utterances where stop() cannot reach them, so they wait here.
      if (!isEngineStarted) {
        const initialStopCount = stopCount;
        const voices = await listVoices().catch(() => null);
        if (stopCount !== initialStopCount) return 'stopped';
        // Without a matching voice the engine would read the text in another language's voice.
        if (voices?.every((voice) => voice.language !== getLanguage(locale))) return 'failed';
      }
      return startUtterance(text, locale, rate, voiceId);
    },
    play: recordingPlayer.play,
    stop() {
      stopCount += 1;
      // Not awaited: stop and speak share one serial native queue, which keeps their order.
      Speech.stop().catch(ignoreError);
      recordingPlayer.stop();
    },
    releasePlayer: recordingPlayer.release,
    listVoices,
    loadAudio,
  };
}
