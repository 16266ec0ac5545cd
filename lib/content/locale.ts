import type { Card, QuestionGroup, Titled } from './types';

export const LANGUAGES = ['vi', 'en'] as const;
export const DIALECTS = ['north', 'south'] as const;
export const LOCALES = ['en', 'vi-N', 'vi-S'] as const;

export type Language = (typeof LANGUAGES)[number];
export type Dialect = (typeof DIALECTS)[number];
export type Locale = (typeof LOCALES)[number];

const CARD_TEXT_FIELDS = { en: 'textEn', 'vi-N': 'textViNorth', 'vi-S': 'textViSouth' } as const;

export function getLocale(language: Language, dialect: Dialect): Locale {
  if (language === 'en') return 'en';
  return dialect === 'north' ? 'vi-N' : 'vi-S';
}

export function getLanguage(locale: Locale): Language {
  return locale === 'en' ? 'en' : 'vi';
}

/** The single source of both the card's label and its speech. */
export function getCardText(card: Card, locale: Locale): string {
  return card[CARD_TEXT_FIELDS[locale]];
}

export function getQuestionText(group: QuestionGroup, locale: Locale): string {
  return locale === 'en' ? group.questionEn : group.questionVi;
}

export function getTitle(item: Titled, locale: Locale): string {
  return locale === 'en' ? item.titleEn : item.titleVi;
}
