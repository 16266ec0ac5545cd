import { reloadAppAsync } from 'expo';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { parseLanguageTag, SPEECH_LANGUAGE_TAGS } from '@/lib/services/speech';
import type { Voice } from '@/lib/services/types';

type SystemVoice = Speech.Voice & { appLanguage: Voice['language'] };

function getRegionRank({ language, appLanguage }: SystemVoice): number {
  return language.replace('_', '-') === SPEECH_LANGUAGE_TAGS[appLanguage] ? 0 : 1;
}

function getQualityRank({ identifier, quality }: SystemVoice): number {
  // iOS reports its premium voices with the default quality.
  if (identifier.includes('premium')) return 0;
  return quality === Speech.VoiceQuality.Enhanced ? 1 : 2;
}

/** Android lists voices in hash order; sorting keeps Automatic stable between launches. */
function compareVoices(first: SystemVoice, second: SystemVoice): number {
  return (
    getRegionRank(first) - getRegionRank(second) ||
    getQualityRank(first) - getQualityRank(second) ||
    (first.identifier < second.identifier ? -1 : 1)
  );
}

function convertAndroidVoices(systemVoices: SystemVoice[]): Voice[] {
  const localLanguages = new Set(
    systemVoices
      .filter((voice) => voice.identifier.endsWith('-local'))
      .map((voice) => voice.appLanguage),
  );
  // Google's engine suffixes on-device voices with "-local"; its others may use the network.
  return systemVoices
    .filter(({ identifier, appLanguage }) =>
      localLanguages.has(appLanguage)
        ? identifier.endsWith('-local')
        : !identifier.endsWith('-network'),
    )
    .map(({ identifier, appLanguage }) => ({
      id: identifier,
      name: null,
      language: appLanguage,
      isAutomaticCandidate: true,
    }));
}

function getSpeakerName(voice: SystemVoice): string {
  return voice.name.replace(/ \(.*\)$/, '');
}

function convertIosVoices(systemVoices: SystemVoice[]): Voice[] {
  const vietnameseVoices = systemVoices.filter((voice) => voice.appLanguage === 'vi');
  return systemVoices.map((voice) => ({
    id: voice.identifier,
    name: voice.appLanguage === 'en' ? `${voice.name} (${voice.language})` : voice.name,
    language: voice.appLanguage,
    // English includes novelty voices, so the system picks. A speaker's lower qualities are
    // not a second voice for the other dialect.
    isAutomaticCandidate:
      voice === vietnameseVoices.find((other) => getSpeakerName(other) === getSpeakerName(voice)),
  }));
}

export function createVoiceQuery(): () => Promise<Voice[]> {
  let hasSucceeded = false;

  async function querySystemVoices(): Promise<Speech.Voice[]> {
    try {
      const systemVoices = await Speech.getAvailableVoicesAsync();
      hasSucceeded = true;
      return systemVoices;
    } catch (error) {
      // expo-speech shuts the engine down with the Android activity and never restarts it.
      if (hasSucceeded && Platform.OS === 'android') {
        await reloadAppAsync('The speech engine was shut down');
        hasSucceeded = false;
      }
      throw error;
    }
  }

  return async () => {
    const systemVoices = (await querySystemVoices())
      .flatMap((voice) => {
        const appLanguage = parseLanguageTag(voice.language);
        return appLanguage ? [{ ...voice, appLanguage }] : [];
      })
      .sort(compareVoices);
    return Platform.OS === 'android'
      ? convertAndroidVoices(systemVoices)
      : convertIosVoices(systemVoices);
  };
}
