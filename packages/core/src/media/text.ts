import { defineStrings, LOCALES, type Language } from '../shared/strings';

export const mediaWords = defineStrings('mediaWords', {
  image: { en: 'Photo', el: 'Φωτογραφία', cs: 'Fotka', hu: 'Fénykép' },
  video: { en: 'Video', el: 'Βίντεο', cs: 'Video', hu: 'Videó' },
  audio: { en: 'Recording', el: 'Ηχογράφηση', cs: 'Nahrávka', hu: 'Hangfelvétel' },
  document: { en: 'Document', el: 'Έγγραφο', cs: 'Dokument', hu: 'Dokumentum' },
});

/** 70 seconds read `1:10`. */
export const clockText = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;

export function sizeText(bytes: number, language: Language) {
  if (bytes < 1000 * 2 ** 10) return `${Math.ceil(bytes / 2 ** 10)} kB`;
  return `${(bytes / 2 ** 20).toLocaleString(LOCALES[language], { maximumFractionDigits: 1 })} MB`;
}
