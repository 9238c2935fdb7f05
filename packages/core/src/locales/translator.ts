import { createInstance } from 'i18next';
import type appCatalogues from './en/index';
import type serverCatalogues from './en/server/index';
import { LANGUAGE_TABLE, type Language } from './languages';

type Catalogue = (typeof appCatalogues | typeof serverCatalogues)[number];
type NamespacesOf<Each> = Each extends unknown ? keyof Each : never;
type KeysOf<Each, Name extends string> = Each extends Record<Name, infer Texts> ? keyof Texts : never;
type WithoutPlural<Key> = Key extends `${infer Stem}_${Intl.LDMLPluralRule}` ? Stem : Key;

/** The English catalogues give the types. A test holds the other languages to the same keys. */
export type Namespace = NamespacesOf<Catalogue>;
export type TextKey<Name extends Namespace> = WithoutPlural<KeysOf<Catalogue, Name>> & string;

export type Values = Record<string, string | number>;
export type Translate<Name extends Namespace> = (key: TextKey<Name>, values?: Values) => string;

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

export function addCatalogues(language: Language, catalogues: readonly object[]) {
  for (const [namespace, texts] of catalogues.flatMap((catalogue) => Object.entries(catalogue)))
    i18n.addResourceBundle(language, namespace, texts);
}

/** Makes a language's texts available. The app loads the language in use, and the server loads them all. */
export const loadLanguage = async (language: Language) =>
  addCatalogues(language, (await LANGUAGE_TABLE[language].load()).default);

/** Takes the first of `keys` that has a text. */
export const textOf = (namespace: Namespace, keys: string | string[], language: Language, values?: Values) =>
  i18n.t(keys, { lng: language, ns: namespace, replace: values, count: values?.count as number });

export const translator =
  <Name extends Namespace>(namespace: Name, language: Language): Translate<Name> =>
  (key, values) =>
    textOf(namespace, key, language, values);
