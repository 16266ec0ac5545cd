import type { Language } from '@/lib/content/locale';

export const SPEECH_LANGUAGE_TAGS = { en: 'en-US', vi: 'vi-VN' } as const;

const NORMAL_STORED_RATE = 0.5;

/** Converts the stored rate to the multiplier that speech engines take, where 1 is normal. */
export function getRateMultiplier(rate: number): number {
  return rate / NORMAL_STORED_RATE;
}

/** Returns the app language of a tag such as `vi-VN` or `en_US`, or null for any other. */
export function parseLanguageTag(languageTag: string): Language | null {
  const [language] = languageTag.toLowerCase().split(/[-_]/);
  return language === 'en' || language === 'vi' ? language : null;
}
