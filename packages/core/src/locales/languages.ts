/** Each language has a folder of i18next catalogues here. `locale` formats its dates and numbers. */
export const LANGUAGE_TABLE = {
  en: { name: 'English', locale: 'en-GB', load: () => import('./en/index') },
  el: { name: 'Ελληνικά', locale: 'el-GR', load: () => import('./el/index') },
  cs: { name: 'Čeština', locale: 'cs-CZ', load: () => import('./cs/index') },
  hu: { name: 'Magyar', locale: 'hu-HU', load: () => import('./hu/index') },
};

export type Language = keyof typeof LANGUAGE_TABLE;

export const LANGUAGES = Object.keys(LANGUAGE_TABLE) as [Language, ...Language[]];

export const isLanguage = (value: unknown): value is Language => LANGUAGES.includes(value as Language);
