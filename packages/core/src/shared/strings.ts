import { createInstance } from 'i18next';

export const LANGUAGES = ['en', 'el', 'cs', 'hu'] as const;
export type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', el: 'Ελληνικά', cs: 'Čeština', hu: 'Magyar' };

/** The locale that formats dates and numbers for each language. */
export const LOCALES: Record<Language, string> = { en: 'en-GB', el: 'el-GR', cs: 'cs-CZ', hu: 'hu-HU' };

export const isLanguage = (value: unknown): value is Language => LANGUAGES.includes(value as Language);

interface Plural {
  one: string;
  other: string;
}

/** One text in all four languages. A text that takes `{{count}}` may give plural forms; Czech has one for 2–4. */
export interface Phrase {
  en: string | Plural;
  el: string | Plural;
  cs: string | (Plural & { few: string });
  hu: string | Plural;
}

export type Values = Record<string, string | number>;
export type Translate<Key extends string> = (key: Key, values?: Values) => string;

export interface Strings<Key extends string> {
  namespace: string;
  in: (language: Language) => Translate<Key>;
}

/** Values are not escaped here: whatever puts a text into HTML escapes the whole of it. */
export const i18n = createInstance();
void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: {},
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  interpolation: { escapeValue: false },
});

/** Registers a feature's texts. The types refuse a text that lacks a language and a key that does not exist. */
export function defineStrings<Key extends string>(namespace: string, phrases: Record<Key, Phrase>): Strings<Key> {
  for (const language of LANGUAGES) {
    const entries = Object.entries<Phrase>(phrases).flatMap(([key, { [language]: text }]) =>
      typeof text === 'string' ? [[key, text]] : Object.entries(text).map(([form, line]) => [`${key}_${form}`, line]),
    );
    i18n.addResourceBundle(language, namespace, Object.fromEntries(entries));
  }
  return {
    namespace,
    in: (language) => (key, values) =>
      i18n.t(key, { lng: language, ns: namespace, replace: values, count: values?.count as number }),
  };
}
