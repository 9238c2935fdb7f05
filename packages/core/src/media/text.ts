import { LANGUAGE_TABLE, type Language } from '../locales/languages';

/** 70 seconds read `1:10`. */
export const clockText = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;

export function sizeText(bytes: number, language: Language) {
  if (bytes < 1000 * 2 ** 10) return `${Math.ceil(bytes / 2 ** 10)} kB`;
  return `${(bytes / 2 ** 20).toLocaleString(LANGUAGE_TABLE[language].locale, { maximumFractionDigits: 1 })} MB`;
}
