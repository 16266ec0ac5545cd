export function createVoice(id, language) {
  return { id, name: id, language, isAutomaticCandidate: true };
}

export const ENGLISH_VOICE = createVoice('english-voice', 'en');
export const VIETNAMESE_VOICE = createVoice('vietnamese-voice', 'vi');

/** Records its calls. Like iOS, it never reports the end of speech. */
export function createFakeSpeaker(mediaStore) {
  let endPlayback = null;

  const speaker = {
    /** Every `speak`, `play` and `stop`, in order. */
    calls: [],
    /** An array, or a promise of one for a list that is late, fails or never arrives. */
    voices: [ENGLISH_VOICE, VIETNAMESE_VOICE],
    failingVoiceIds: new Set(),
    /** Simulates a phone call: no file can be played or loaded. */
    isInterrupted: false,

    getSpokenTexts: () =>
      speaker.calls.filter(({ type }) => type === 'speak').map(({ text }) => text),
    getPlayedUris: () => speaker.calls.filter(({ type }) => type === 'play').map(({ uri }) => uri),

    speak(text, locale, rate, voiceId) {
      speaker.calls.push({ type: 'speak', text, locale, rate, voiceId });
      return speaker.failingVoiceIds.has(voiceId)
        ? Promise.resolve('failed')
        : new Promise(() => {});
    },
    async play(uri) {
      speaker.calls.push({ type: 'play', uri });
      if (speaker.isInterrupted) return 'unavailable';
      const content = mediaStore.readValidFile(uri);
      if (!content) return 'load-error';
      return new Promise((resolve) => {
        endPlayback = resolve;
        setTimeout(() => resolve('finished'), content.durationMs);
      });
    },
    stop() {
      speaker.calls.push({ type: 'stop' });
      endPlayback?.('stopped');
    },
    releasePlayer: jest.fn(),
    listVoices: async () => speaker.voices,
    async loadAudio(uri) {
      if (speaker.isInterrupted) return { status: 'unavailable' };
      const content = mediaStore.readValidFile(uri);
      return content
        ? { status: 'loaded', durationMs: content.durationMs }
        : { status: 'load-error' };
    },
  };
  return speaker;
}
