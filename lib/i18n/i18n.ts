import { createInstance } from 'i18next';
import en from './en.json';
import vi from './vi.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

// Hermes has no Intl.PluralRules, so i18next uses one/other for Vietnamese too: both keys exist.
void i18n.init({
  resources: { en: { translation: en }, vi: { translation: vi } },
  lng: 'en',
  initAsync: false,
  showSupportNotice: false,
  interpolation: { escapeValue: false },
});
