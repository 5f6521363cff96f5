import type { Locale } from '@evcek/core';
import { createInstance } from 'i18next';
import * as en from './en';
import * as tr from './tr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof tr };
  }
}

export const catalogues = { tr: { ...tr }, en: { ...en } };

export function createI18n(locale: Locale) {
  const i18n = createInstance();
  void i18n.init({
    lng: locale,
    fallbackLng: 'tr',
    resources: { tr: { translation: catalogues.tr }, en: { translation: catalogues.en } },
    initAsync: false,
    // React draws text as text, and the reports escape what they print.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
