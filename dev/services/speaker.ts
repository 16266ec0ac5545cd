import { getLanguage } from '@/lib/content/locale';
import { getRateMultiplier, parseLanguageTag, SPEECH_LANGUAGE_TAGS } from '@/lib/services/speech';
import type { PlaybackResult, Speaker, Voice } from '@/lib/services/types';

const VOICE_LIST_TIMEOUT_MS = 1000;

/** A browser fills its voice list some time after the page loads, or never. */
async function waitForVoices(): Promise<SpeechSynthesisVoice[]> {
  if (speechSynthesis.getVoices().length === 0) {
    await new Promise((resolve) => {
      speechSynthesis.onvoiceschanged = resolve;
      setTimeout(resolve, VOICE_LIST_TIMEOUT_MS);
    });
  }
  return speechSynthesis.getVoices();
}

function convertVoice(voice: SpeechSynthesisVoice): Voice[] {
  const language = parseLanguageTag(voice.lang);
  if (language === null || !voice.localService) return [];
  // As on iOS, English lists can hold novelty voices, so the browser picks by language.
  return [
    { id: voice.voiceURI, name: voice.name, language, isAutomaticCandidate: language === 'vi' },
  ];
}

export function createBrowserSpeaker(): Speaker {
  const audio = new Audio();
  let endPlayback: ((result: PlaybackResult) => void) | null = null;

  function stopAudio(): void {
    endPlayback?.('stopped');
    endPlayback = null;
    audio.pause();
  }

  return {
    speak: (text, locale, rate, voiceId) =>
      new Promise((resolve) => {
        const utterance = new SpeechSynthesisUtterance(text);
        utterance.lang = SPEECH_LANGUAGE_TAGS[getLanguage(locale)];
        utterance.rate = getRateMultiplier(rate);
        const voice = speechSynthesis.getVoices().find(({ voiceURI }) => voiceURI === voiceId);
        if (voice) utterance.voice = voice;
        utterance.onend = () => resolve('finished');
        utterance.onerror = ({ error }) =>
          resolve(error === 'interrupted' || error === 'canceled' ? 'stopped' : 'failed');
        speechSynthesis.speak(utterance);
      }),

    play: (uri) =>
      new Promise((resolve) => {
        endPlayback = resolve;
        audio.onended = () => resolve('finished');
        audio.src = uri;
        audio.play().catch(({ name }: DOMException) => {
          resolve(name === 'NotSupportedError' ? 'load-error' : 'unavailable');
        });
      }),

    stop() {
      speechSynthesis.cancel();
      stopAudio();
    },
    releasePlayer: stopAudio,
    listVoices: async () => (await waitForVoices()).flatMap(convertVoice),

    // MediaRecorder's files have no duration header, so the audio is decoded to measure it.
    async loadAudio(uri) {
      try {
        const bytes = await (await fetch(uri)).arrayBuffer();
        const { duration } = await new OfflineAudioContext(1, 1, 44100).decodeAudioData(bytes);
        return { status: 'loaded', durationMs: Math.round(duration * 1000) };
      } catch {
        return { status: 'load-error' };
      }
    },
  };
}
