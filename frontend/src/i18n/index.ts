import { type Locale, localeSchema, NUMBER_WRITERS } from '@evcek/core';
import { createInstance, type FormatterModule, type i18n as I18n } from 'i18next';
import * as en from './en';
import * as tr from './tr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof tr };
  }
}

export const catalogues = { tr: { ...tr }, en: { ...en } };

/** Counts, percents and compact amounts in the language now in use. Screens have `useMoney`. */
export const numbersOf = ({ language }: Partial<Pick<I18n, 'language'>>) =>
  NUMBER_WRITERS[localeSchema.parse(language)];

/** Groups the digits of every number put into a sentence, unless its placeholder names a year. */
const numberFormatter: FormatterModule = {
  type: 'formatter',
  init: () => undefined,
  add: () => undefined,
  addCached: () => undefined,
  format: (value: string | number, _format, language, options) =>
    typeof value === 'number' &&
    Number.isFinite(value) &&
    !/year$/i.test(String(options?.interpolationkey))
      ? numbersOf({ language }).count(value)
      : (value as string),
};

export function createI18n(locale: Locale) {
  const i18n = createInstance().use(numberFormatter);
  void i18n.init({
    lng: locale,
    fallbackLng: 'tr',
    resources: { tr: { translation: catalogues.tr }, en: { translation: catalogues.en } },
    initAsync: false,
    // React draws text as text, and the reports escape what they print.
    interpolation: { escapeValue: false, alwaysFormat: true },
  });
  return i18n;
}
