import { searchable } from '../shared/text';

export interface Person {
  name: string;
  email?: string | null;
  phone?: string | null;
}

const MARK = '***';
const WORD = /[\p{L}\p{M}]+/gu;
const EMAIL = /[^\s@<>(),;:]+@[\p{L}\d-]+(?:\.[\p{L}\d-]+)*/gu;
const PHONE = /\+?\d[\d ()/-]{6,}\d/g;
const PHONE_DIGITS = 8;
const SHORTEST_STEM = 3;
/** How many letters a case ending may add to a whole name (Annának), and to its stem (Annou, Νίκου). */
const AFTER_NAME = 4;
const AFTER_STEM = 2;

/** A name without its ending, and without the e that Czech drops (Marek, Marka). */
const stemsOf = (name: string) => [name.replace(/[aeiouyαεηιουω]+[sσ]?$/, ''), name.replace(/e(.)$/, '$1')];

/** Takes these people's names, addresses and phones out of free text, whatever their case, accents or ending. */
export function redactor(people: readonly Person[]) {
  const names = new Set(people.flatMap(({ name }) => searchable(name).match(WORD) ?? []));
  const stems = new Set([...names].flatMap(stemsOf));
  const emails = new Set(people.map(({ email }) => email));
  const phones = people.flatMap(({ phone }) => phone?.slice(-PHONE_DIGITS) ?? []);

  function isName(written: string) {
    const word = searchable(written);
    if (names.has(word)) return true;
    for (let ending = 1; ending <= AFTER_NAME && word.length - ending >= SHORTEST_STEM; ending++) {
      const start = word.slice(0, -ending);
      if (names.has(start) || (ending <= AFTER_STEM && stems.has(start))) return true;
    }
    return false;
  }

  // Invoices repeat the same few words, and folding a word's accents is the slow part.
  const verdicts = new Map<string, boolean>();
  const isKnownName = (word: string) => verdicts.get(word) ?? verdicts.set(word, isName(word)).get(word);

  function redact(text: string, loneNames: boolean) {
    const rest = text
      .replace(EMAIL, (email) => (emails.has(email.toLowerCase()) ? MARK : email))
      .replace(PHONE, (typed) => (phones.some((phone) => typed.replace(/\D/g, '').includes(phone)) ? MARK : typed));
    const named = (rest.match(WORD) ?? []).map(isKnownName);
    if (!named.includes(true)) return rest;
    let at = -1;
    return rest.replace(WORD, (word) => (named[++at] && (loneNames || named[at - 1] || named[at + 1]) ? MARK : word));
  }

  return {
    /** For text about their family, where "Anna" is that Anna. */
    anyName: (text: string) => redact(text, true),
    /** For any other text, where only a full name is theirs. */
    fullNames: (text: string) => redact(text, false),
  };
}
