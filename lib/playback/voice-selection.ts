import { getLanguage, type Language, type Locale } from '@/lib/content/locale';
import type { Voice } from '@/lib/services/types';

export interface VoiceList {
  /** `unknown` means that the query timed out or failed, so a voice may still exist. */
  status: 'loading' | 'loaded' | 'unknown';
  voices: Voice[];
  /** Voices that reported an error since the list was last loaded. */
  failedVoiceIds: string[];
}

/** The adult's choice for each locale; null means Automatic. */
export type ChosenVoiceIds = Record<Locale, string | null>;

// Google voices that some public sources call Southern. Others disagree, so the UI never says so.
const SOUTHERN_VOICE_PATTERNS = [/-x-vif-/, /-x-vie-/];

export function getLanguageVoices(voiceList: VoiceList, language: Language): Voice[] {
  return voiceList.voices.filter((voice) => voice.language === language);
}

export function isVoiceMissing(voiceList: VoiceList, language: Language): boolean {
  return voiceList.status === 'loaded' && getLanguageVoices(voiceList, language).length === 0;
}

function getUsableVoiceIds(voiceList: VoiceList, language: Language, isAutomatic: boolean) {
  const voiceIds = getLanguageVoices(voiceList, language)
    .filter((voice) => !isAutomatic || voice.isAutomaticCandidate)
    .map((voice) => voice.id);
  const workingIds = voiceIds.filter((id) => !voiceList.failedVoiceIds.includes(id));
  // When every automatic voice has failed, trying one again is better than silence.
  return isAutomatic && workingIds.length === 0 ? voiceIds : workingIds;
}

/** Returns the adult's choice while it is installed and working. */
export function findChosenVoiceId(voiceList: VoiceList, chosen: ChosenVoiceIds, locale: Locale) {
  const usableIds = getUsableVoiceIds(voiceList, getLanguage(locale), false);
  return usableIds.find((id) => id === chosen[locale]);
}

/** Returns the first of `voiceIds` that is not `avoidedId`, or `avoidedId` if it is the only one. */
function findDistinctId(voiceIds: string[], avoidedId: string | undefined): string | undefined {
  return voiceIds.find((id) => id !== avoidedId) ?? voiceIds[0];
}

/** Returns the voice for `locale`, or undefined to let the system pick one by language. */
export function resolveVoiceId(
  voiceList: VoiceList,
  chosen: ChosenVoiceIds,
  locale: Locale,
): string | undefined {
  const automaticIds = getUsableVoiceIds(voiceList, getLanguage(locale), true);
  if (locale === 'en') return findChosenVoiceId(voiceList, chosen, 'en') ?? automaticIds[0];

  const southernIds = SOUTHERN_VOICE_PATTERNS.flatMap((pattern) =>
    automaticIds.filter((id) => pattern.test(id)),
  );
  const otherIds = automaticIds.filter((id) => !southernIds.includes(id));
  const chosenSouthId = findChosenVoiceId(voiceList, chosen, 'vi-S');
  const northId =
    findChosenVoiceId(voiceList, chosen, 'vi-N') ??
    findDistinctId([...otherIds, ...southernIds], chosenSouthId ?? southernIds[0]);
  if (locale === 'vi-N') return northId;
  return chosenSouthId ?? findDistinctId([...southernIds, ...otherIds], northId);
}
