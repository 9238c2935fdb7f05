import { searchable } from './text';
import { declinedForms, EVERYDAY_WORDS, isMonth, suffixedForms } from './name-forms';

export interface Person {
  name: string;
  email?: string | null;
  phone?: string | null;
}

const MARK = '***';
/** An apostrophe joins O'Brien, but not the s of "Anna's". */
const WORD = /[\p{L}\p{M}]+(?:['’ʼ][\p{L}\p{M}]{2,})*/gu;
const EMAIL = /[^\s@<>(),;:"'[]+@[\p{L}\d-]+(?:\.[\p{L}\d-]+)*/gu;
const PHONE = /\+?\d[\d ()/-]{6,}\d/g;
const PHONE_DIGITS = 8;

/** How closely a written word follows a word of a name. */
const FIT = { none: 0, declined: 1, suffixed: 2, exact: 3 } as const;
const WHOLE_NAME = 0.5;

interface Word {
  written: string;
  key: string;
  at: number;
  /** What stands between the previous word and this one. */
  gap: string;
}

const keyOf = (written: string) => searchable(written).replace(/['’ʼ]/g, '');
const isCapitalized = (written = '') => /^\p{Lu}/u.test(written);
const endsInConsonant = (key: string) => /[b-df-hj-np-tv-xz]$/.test(key);

/** A name as its words, each with the forms that it takes. */
function parse(name: string) {
  const written: string[] = name.match(WORD) ?? [];
  return written.map((word) => {
    const key = keyOf(word);
    const fits = new Map<string, number>([
      ...declinedForms(key).map((form) => [form, FIT.declined] as const),
      ...suffixedForms(key).map((form) => [form, FIT.suffixed] as const),
      [key, FIT.exact],
    ]);
    // An initial, or the "van" of Jan van Dijk, says nothing by itself.
    const isMinor = key.length < 2 || (!isCapitalized(word) && written.some(isCapitalized));
    return { key, fits, isMinor };
  });
}
type Name = ReturnType<typeof parse>;

/** "Sam Green", "sam_green" and "Green, Sam" are names. "Sam, green jacket" and "Sam. Green" are not. */
const continuesName = ({ gap, written }: Word) =>
  /^(?:[^\S\n]+|[-_.])$/.test(gap) || (/^, ?$/.test(gap) && isCapitalized(written));

/** The words from `start` on that spell two or more words of the name, in any order, and how well they do. */
function spell(name: Name, words: Word[], start: number) {
  const unused = new Set(name);
  const taken: { part: Name[number]; fit: number }[] = [];
  for (
    let word = words[start];
    word && (taken.length === 0 || continuesName(word));
    word = words[start + taken.length]
  ) {
    const { key } = word;
    const part = [...unused].find(({ fits }) => fits.has(key));
    if (!part) break;
    unused.delete(part);
    taken.push({ part, fit: part.fits.get(key) ?? FIT.none });
  }
  if (unused.size > 0 && taken.filter(({ part }) => !part.isMinor).length < 2) return undefined;
  const [first, last] = [taken[0], taken.at(-1)];
  if (!first || !last || first === last) return undefined;
  // A man's name declines as a whole, so Daniela Smith is no form of Daniel Smith.
  if (first.fit !== FIT.exact && last.fit === FIT.exact && [first, last].every(({ part }) => endsInConsonant(part.key)))
    return undefined;
  // "Anna Smith" is all of one person's name, and so fits better than as a part of Anna Maria Smith.
  const score = taken.reduce((sum, { fit }) => sum + fit, unused.size === 0 ? WHOLE_NAME : 0);
  return { start, end: start + taken.length, score };
}

/** Finds the names that a word may belong to. */
function indexOf(names: readonly string[]) {
  const byForm = new Map<string, Set<Name>>();
  const spellings = new Set(names.map((name) => name.match(WORD)?.join(' ') ?? ''));
  for (const name of [...spellings].map(parse))
    for (const form of name.flatMap(({ fits }) => [...fits.keys()]))
      byForm.set(form, (byForm.get(form) ?? new Set<Name>()).add(name));
  const namesWith = (key: string) => [...(byForm.get(key) ?? [])];
  return {
    has: (key: string) => byForm.has(key),
    spans: (words: Word[]) =>
      words.flatMap(({ key }, start) => namesWith(key).flatMap((name) => spell(name, words, start) ?? [])),
    fit: (key: string) =>
      Math.max(
        FIT.none,
        ...namesWith(key).flatMap((name) => name.map(({ fits, isMinor }) => (!isMinor && fits.get(key)) || FIT.none)),
      ),
    startsName: (key: string) => namesWith(key).some(([first]) => first?.key === key),
  };
}

/** Whether a word that fits a name, with no other word of that name beside it, is written as a name is. */
function readsAsName(words: Word[], position: number, fit: number) {
  const [word, next] = [words[position], words[position + 1]];
  if (!word || !isCapitalized(word.written) || isMonth(word.key)) return false;
  const leadsOn = next?.gap === ' ';
  if (leadsOn && EVERYDAY_WORDS.has(word.key)) return false;
  if (fit !== FIT.declined) return true;
  // A declined name follows a preposition or an article. So "Tiny tots" is not Tina, nor "Jana Malá" Jan.
  return position > 0 && word.gap === ' ' && !(leadsOn && isCapitalized(next.written));
}

interface Bystanders {
  /** The names of people who stay. Where one of them fits a text as well or better, the text is theirs. */
  others?: readonly string[];
  /** Those of them who belong to the family, and so may be meant by a first name alone. */
  relatives?: readonly string[];
}

/** Takes these people's names, addresses and phones out of free text, and leaves every other word as it is. */
export function redactor(people: readonly Person[], { others = [], relatives = [] }: Bystanders = {}) {
  const erased = indexOf(people.map(({ name }) => name));
  const family = indexOf(relatives);
  const staying = indexOf([...others, ...relatives]);
  const emails = new Set(people.map(({ email }) => email));
  const phones = people.flatMap(({ phone }) => phone?.slice(-PHONE_DIGITS) ?? []);

  // Texts repeat the same few words, and folding a word's accents is the slow part.
  const keys = new Map<string, string>();
  const cachedKey = (written: string) => keys.get(written) ?? keys.set(written, keyOf(written)).get(written) ?? '';
  const touches = (text: string) => (text.match(WORD) ?? []).some((written) => erased.has(cachedKey(written)));

  function wordsOf(text: string): Word[] {
    let end = 0;
    return [...text.matchAll(WORD)].map(({ 0: written, index: at }) => {
      const gap = text.slice(end, at);
      end = at + written.length;
      return { written, key: cachedKey(written), at, gap };
    });
  }

  const withoutAddresses = (text: string) =>
    text
      .replace(EMAIL, (email) => (emails.has(email.toLowerCase()) ? MARK : email))
      .replace(PHONE, (typed) => (phones.some((phone) => typed.replace(/\D/g, '').includes(phone)) ? MARK : typed));

  function redact(original: string, about: 'anybody' | 'their circle' | 'family' | 'them') {
    const text = withoutAddresses(original);
    if (!touches(text)) return text;
    const words = wordsOf(text);
    const spared = staying.spans(words);
    const winsTies = about === 'them' || about === 'their circle';
    const named = erased.spans(words).filter(({ start, end, score }) => {
      const rivals = spared.filter((it) => it.start < end && start < it.end);
      return rivals.every((rival) => score > rival.score || (score === rival.score && winsTies));
    });
    const isIn = (spans: typeof named, position: number) =>
      spans.some(({ start, end }) => start <= position && position < end);

    function standsAlone({ key }: Word, position: number) {
      const fit = erased.fit(key);
      if (about === 'anybody' || about === 'their circle' || fit === FIT.none || isIn(spared, position)) return false;
      if (about === 'them' ? fit < family.fit(key) : fit <= family.fit(key)) return false;
      const typedInLowerCase = text === text.toLowerCase() && !isMonth(key) && !EVERYDAY_WORDS.has(key);
      return readsAsName(words, position, fit) || (typedInLowerCase && erased.startsName(key));
    }
    const gone = new Set(words.filter((word, at) => isIn(named, at) || standsAlone(word, at)).map(({ at }) => at));
    return text.replace(WORD, (written, at: number) => (gone.has(at) ? MARK : written));
  }

  return {
    /** For a text about these very people, where "Anna" is that Anna. */
    ownText: (text: string) => redact(text, 'them'),
    /** For a text about their family, where a name alone is theirs unless a relative bears it too. */
    familyText: (text: string) => redact(text, 'family'),
    /** For a text that is closer to them than to any namesake, where only a full name is theirs. */
    nearbyText: (text: string) => redact(text, 'their circle'),
    /** For any other text, where only a full name is theirs, and only if nobody else bears it. */
    fullNames: (text: string) => redact(text, 'anybody'),
    /** Whether a text holds any word of their names. Only such names need to be passed as `others`. */
    touches,
  };
}
export type Redactor = ReturnType<typeof redactor>;
