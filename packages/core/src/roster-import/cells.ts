import { line } from '../shared/fields';
import { readTypedDate } from '../shared/typed-date';

const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const NOTHING = /^([\p{Pd}?._/`=*]+|#?n\/a|null|none|nincs|není|nemá|δεν έχει)$/iu;

const SURNAME = 'Null';

/** A cell without what spreadsheets wrap around its text, and empty where it says "nothing". Line breaks stay. */
export function cleanCell(cell: string): string {
  const text = cell
    .replace(INVISIBLE, '')
    .trim()
    .replace(/^="(.*)"$|^'(?=[+\d])/, '$1');
  return NOTHING.test(text) && text !== SURNAME ? '' : text;
}

/** `Null` is also a family name, so it counts as nothing only outside the columns of names. */
export const withoutNull = (cell: string) => (cell === SURNAME ? '' : cell);

/** Runs a slow reading once for each different cell. Siblings repeat their contacts, and birthdays repeat too. */
export function remembering<Value>(read: (cell: string) => Value): (cell: string) => Value {
  const values = new Map<string, Value>();
  return (cell) => {
    if (!values.has(cell)) values.set(cell, read(cell));
    return values.get(cell) as Value;
  };
}

const ANY_YEAR = 2099;

/** True for an impossible date too, such as `31.02.2022`. */
export const looksLikeDate = (cell: string) =>
  /^\d{1,4} ?[./-] ?\d{1,2} ?[./-] ?\d{1,4}(?![\d-])/.test(cell) ||
  (/\d\d/.test(cell) && readTypedDate(cell, 'dmy', ANY_YEAR) !== null);

export const looksLikePhone = (cell: string) => /^[+(]?[\d ()/.-]{8,}/.test(cell) && !looksLikeDate(cell);

const nameSchema = line();

/** The code of what keeps a name from being stored, if anything does. */
export const faultInName = (name: string): string | undefined =>
  /[?\ufffd]/.test(name) ? 'garbledText' : nameSchema.safeParse(name).error?.issues[0]?.message;
