import { isLanguage, type Language } from '@rollbook/core/locales/languages';
import { i18n, loadLanguage, translator, type Namespace, type Values } from '@rollbook/core/locales/translator';
import { faultText } from '@rollbook/core/shared/faults';
import { language as languageSchema } from '@rollbook/core/shared/fields';
import { formatsFor } from '@rollbook/core/shared/format';
import { getLocales } from 'expo-localization';
import { createContext, createElement, use, useCallback, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { readStored, writeStored } from '@/src/services/storage';

const KEY = 'language';

export const currentLanguage = (): Language => (isLanguage(i18n.language) ? i18n.language : 'en');

async function show(language: Language) {
  await loadLanguage(language);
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

const LanguageContext = createContext<Language | null>(null);

/** Follows i18next once for the whole app, since `useTranslation` is too slow to call in every row of a list. */
export function LanguageProvider({ children }: { children: ReactNode }) {
  useTranslation(undefined, { i18n, useSuspense: false });
  return createElement(LanguageContext, { value: currentLanguage() }, children);
}

export const useLanguage = (): Language => use(LanguageContext) ?? currentLanguage();

export function useT<Name extends Namespace>(namespace: Name) {
  const language = useLanguage();
  return useMemo(() => translator(namespace, language), [namespace, language]);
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
