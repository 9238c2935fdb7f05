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

/** i18next is slow to find a text, and every row of a list asks again, so those with no values are remembered. */
const plainTexts = new Map<string, string>();

export function addCatalogues(language: Language, catalogues: readonly object[]) {
  plainTexts.clear();
  for (const [namespace, texts] of catalogues.flatMap((catalogue) => Object.entries(catalogue)))
    i18n.addResourceBundle(language, namespace, texts, false, false, { skipCopy: true });
}

/** Makes a language's texts available. The app loads the language in use, and the server loads them all. */
export const loadLanguage = async (language: Language) =>
  addCatalogues(language, (await LANGUAGE_TABLE[language].load()).default);

/** Takes the first of `keys` that has a text. */
export const textOf = (namespace: Namespace, keys: string | string[], language: Language, values?: Values) =>
  i18n.t(keys, { lng: language, ns: namespace, replace: values, count: values?.count as number });

export const translator =
  <Name extends Namespace>(namespace: Name, language: Language): Translate<Name> =>
  (key, values) => {
    if (values) return textOf(namespace, key, language, values);
    const id = `${language} ${namespace} ${key}`;
    const text = plainTexts.get(id) ?? textOf(namespace, key, language);
    plainTexts.set(id, text);
    return text;
  };
