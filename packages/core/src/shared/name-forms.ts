import { LANGUAGES } from '../locales/languages';
import type { LocalDate } from './dates';
import { formatsFor } from './format';
import { searchable } from './text';

/** How a name's ending changes with its case, written without accents. Only these exact forms count as the name. */
const DECLENSIONS: [ending: RegExp, replacements: string][] = [
  // Czech: Nováková, Anna, Olga, Lucie, Černý, Jiří, Marek, Novák and Hugo.
  [/a$/, 'y e u ou ovi'],
  [/[gh]a$/, 'ze'],
  [/ka$/, 'ce'],
  [/e$/, 'i'],
  [/y$/, 'eho emu em ym'],
  [/i$/, 'iho imu im'],
  [/e([klc])$/, '$1a $1e $1u $1ovi $1em $1uv'],
  [/([b-df-hj-np-tv-xz])$/, '$1a $1u $1ovi $1em $1uv'],
  [/([csjz])$/, '$1e $1i'],
  [/o$/, 'a ovi em'],
  // Greek: Νίκος, Γιάννης and Μαρία.
  [/οσ$/, 'ου ο ε'],
  [/([αηε]|ου)σ$/, '$1'],
  [/([αηω])$/, '$1σ'],
];

/** Hungarian adds these to the last word of a name. The endings -val and -vel repeat a final consonant. */
const SUFFIXES = 'nak nek val vel tol rol hoz hez nal nel ert ban ben ek eknak eknek'.split(' ');
const SHORTEST_WITH_ACCUSATIVE = 4;

export const declinedForms = (name: string): string[] =>
  DECLENSIONS.flatMap(([ending, replacements]) =>
    ending.test(name) ? replacements.split(' ').map((replacement) => name.replace(ending, replacement)) : [],
  ).concat(name.length >= SHORTEST_WITH_ACCUSATIVE ? ['t', 'ot', 'et'].map((ending) => name + ending) : []);

export const suffixedForms = (name: string): string[] => [
  ...SUFFIXES.map((suffix) => name + suffix),
  ...['al', 'el'].map((ending) => name.replace(/([b-df-hj-np-tv-z])([syz]?)$/, `$1$1$2${ending}`)),
];

let months: Set<string> | undefined;

/** "Tuition for May" names a month, even on the invoice of a child called May. */
export function isMonth(word: string): boolean {
  months ??= new Set(
    LANGUAGES.flatMap((language) =>
      Array.from({ length: 12 }, (_, month) => {
        const first = `2000-${String(month + 1).padStart(2, '0')}-01` as LocalDate;
        return searchable(formatsFor(language).date(first, 'month')).replace(/\P{L}/gu, '');
      }),
    ),
  );
  return months.has(word);
}

/** Names that also begin an everyday phrase, such as "Summer camp" or "Malá svačina". */
export const EVERYDAY_WORDS = new Set(
  `art autumn bill black book brown christmas cook day early easter field forest gold gray green grey hall holiday king
  little long mark new north park rose short small snow south spring summer west white will winter wood young
  bila bily cerna cerny dlouha dlouhy kratka kratky mala maly nova novy vesela vesely velka velky zelena zeleny
  angol feher fekete karacsony kis magyar nagy nemet nyari piros zold`.split(/\s+/),
);
