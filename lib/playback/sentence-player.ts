import { getLanguage, type Locale } from '@/lib/content/locale';
import type { PlaybackResult, Services } from '@/lib/services/types';
import type { VoiceCatalog } from './voice-catalog';
import { isVoiceMissing, resolveVoiceId, type ChosenVoiceIds } from './voice-selection';

export interface Sentence {
  text: string;
  locale: Locale;
  rate: number;
  chosenVoiceIds: ChosenVoiceIds;
  /** The recording to play instead of speech. */
  filePath?: string;
}

export type SentencePlayer = ReturnType<typeof createSentencePlayer>;

/** Plays one sentence at a time: its recording if that works, otherwise speech. */
export function createSentencePlayer({ speaker, mediaStore }: Services, catalog: VoiceCatalog) {
  // Compared after each await, so that a later tap or Sound off cancels the earlier sentence.
  let currentSentence: Sentence | null = null;

  async function speakWithWorkingVoice(sentence: Sentence): Promise<void> {
    const { text, locale, rate, chosenVoiceIds } = sentence;
    const voiceId = resolveVoiceId(catalog.getList(), chosenVoiceIds, locale);
    const result = await speaker.speak(text, locale, rate, voiceId);
    if (voiceId === undefined) return;
    if (result === 'finished') catalog.markWorking(voiceId);
    if (result !== 'failed' || sentence !== currentSentence) return;
    if (catalog.getList().failedVoiceIds.includes(voiceId)) return;
    catalog.markFailed(voiceId);
    await speakWithWorkingVoice(sentence);
  }

  async function speakSentence(sentence: Sentence): Promise<void> {
    const language = getLanguage(sentence.locale);
    // Android queues speech sent before its engine starts and cannot cancel it, so wait for the
    // list. A missing voice is queried again, because the list can fill late.
    if (catalog.getList().status === 'loading' || isVoiceMissing(catalog.getList(), language)) {
      await catalog.refreshList();
      // Without a matching voice the platform would read the text in another language's voice.
      if (sentence !== currentSentence || isVoiceMissing(catalog.getList(), language)) return;
    }
    await speakWithWorkingVoice(sentence);
  }

  function stop(): void {
    currentSentence = null;
    speaker.stop();
  }

  /**
   * Calls the speaker synchronously. Resolves with the recording's result, or with null for a
   * sentence without one; it does not wait for speech.
   */
  async function play(sentence: Sentence): Promise<PlaybackResult | null> {
    stop();
    currentSentence = sentence;
    const result = sentence.filePath
      ? await speaker.play(mediaStore.resolveUri(sentence.filePath))
      : null;
    const isHandled = result === 'finished' || result === 'stopped';
    if (!isHandled && sentence === currentSentence) void speakSentence(sentence);
    return result;
  }

  return {
    play,
    stop,
    release() {
      stop();
      speaker.releasePlayer();
    },
  };
}
