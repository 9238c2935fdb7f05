import { faultText } from '@rollbook/core/shared/faults';
import { language as languageSchema } from '@rollbook/core/shared/fields';
import { formatsFor } from '@rollbook/core/shared/format';
import { i18n, isLanguage, type Language, type Strings, type Values } from '@rollbook/core/shared/strings';
import { getLocales } from 'expo-localization';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { readStored, writeStored } from '@/src/services/storage';

const KEY = 'language';

export const currentLanguage = (): Language => (isLanguage(i18n.language) ? i18n.language : 'en');

async function show(language: Language) {
  if (Platform.OS === 'web') document.documentElement.lang = language;
  await i18n.changeLanguage(language);
}

export async function restoreLanguage() {
  const ofDevice = getLocales()
    .map((locale) => locale.languageCode)
    .find(isLanguage);
  await show((await readStored(KEY, languageSchema)) ?? ofDevice ?? 'en');
}

export async function setLanguage(language: Language) {
  await show(language);
  await writeStored(KEY, language).catch(() => undefined);
}

export function useLanguage(): Language {
  useTranslation(undefined, { i18n, useSuspense: false });
  return currentLanguage();
}

export function useT<Key extends string>(strings: Strings<Key>) {
  const language = useLanguage();
  return useMemo(() => strings.in(language), [strings, language]);
}

export const useFormats = () => formatsFor(useLanguage());

/** Gives the text for a fault code, or for anything thrown. */
export function useFaultText() {
  const language = useLanguage();
  return useCallback(
    (fault: unknown) => {
      if (typeof fault === 'string') return faultText(fault, language);
      const { code, values } = (fault ?? {}) as { code?: unknown; values?: Values };
      return faultText(typeof code === 'string' ? code : 'unexpected', language, values);
    },
    [language],
  );
}
