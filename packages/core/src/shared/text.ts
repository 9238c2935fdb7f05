/** Address books wrap what is copied from them in these invisible marks. */
const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Nearly all names lack these: an end or a run of spaces, and anything but ASCII and whole Latin or Greek letters. */
const MAY_BE_UNTIDY = /^ | $| {2}|[^ -~\u00c0-\u024f\u0388-\u03ce]/;

/** Trims, joins runs of white space and composes accents, so that equal-looking text is equal. */
export const tidy = (text: string): string =>
  MAY_BE_UNTIDY.test(text) ? text.normalize('NFC').replace(DIRECTION_MARKS, '').replace(/\s+/g, ' ').trim() : text;

/** A key that ignores case, spacing and the shape of an apostrophe. Accents count: Lukáš and Lukas may be two people. */
export const caseless = (text: string): string =>
  tidy(text)
    .toLowerCase()
    .replace(/ς/g, 'σ')
    .replace(/[‘’ʼ´`]/g, "'");

/** Letters that Unicode does not split into a plain letter and an accent. */
const PLAIN: Record<string, string> = { ł: 'l', ø: 'o', đ: 'd', ð: 'd', ħ: 'h', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe' };

/** A key for searching, which ignores accents too. */
export const searchable = (text: string): string =>
  caseless(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[łøđðħıßæœ]/g, (letter) => PLAIN[letter] ?? letter);
