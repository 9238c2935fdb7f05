import type { LocalDate } from './dates';
import { localDate } from './fields';
import { searchable } from './text';

/** `ymd` matters only with a two-digit year, as in the Hungarian `22.03.04.`: a four-digit year shows where it stands. */
export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** English, Hungarian, Czech and Greek, short and inflected, and Roman numerals. Without accents, as `searchable` gives. */
const MONTHS = [
  'jan(uary?)?|led(en|na)?|ιαν(ουαρ.*)?|γεναρη.?|i',
  'febr?(uary?)?|uno(ra?)?|φεβρ?(ουαρ.*)?|φλεβαρη.?|ii',
  'mar(ch?|cius)?|bre(zen|zna)?|μαρ(τ.*)?|iii',
  'apr(il|ilis)?|dub(en|na)?|απρ(ιλ.*)?|iv',
  'may|maj(us)?|kve(ten|tna)?|μαι(οσ|ου)?|μαη.?|v',
  'jun(e|ius)?|cvn|cerv(en|na)|ιουν.*|vi',
  'jul(y|ius)?|cvc|cervenec|cervence|ιουλ.*|vii',
  'aug(ust|usztus)?|srp(en|na)?|αυγ(ουστ.*)?|viii',
  'sz?ept?(ember)?|zari?|σεπτ?(εμβρ.*)?|ix',
  'o[ck]t(ober)?|rij(en|na)?|οκτ(ωβρ.*)?|x',
  'nov(ember)?|lis(topadu?)?|νοε(μ.*)?|xi',
  'dec(ember)?|pro(sinec|since)?|δεκ(εμβρ.*)?|xii',
].map((names) => new RegExp(`^(${names})$`));

/** Weekdays, and the endings of `4th of`, `4η` and `4-én`. */
const PADDING = new RegExp(
  '^(st|nd|rd|th|of|the|ησ?|[aei]+n?|j[ae]n?|(mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?|' +
    'pondeli|utery|streda|ctvrtek|patek|sobota|nedele|hetfo|kedd|szerda|csutortok|pentek|szombat|vasarnap|' +
    'δευτερα|τριτη|τεταρτη|πεμπτη|παρασκευη|σαββατο|κυριακη)$',
);
const TIME = /[t\s,]\s?\d{1,2}:\d\d(:\d\d([.,]\d+)?)? ?([ap]\.?m\.?|[πμ]\.?μ\.?)? ?(z|utc|gmt)? ?([+-]\d\d(:?\d\d)?)?$/;
const LONGEST = 60;

function partsOf(text: string, order: DateOrder): (string | undefined)[] {
  const plain = searchable(text)
    .replace(TIME, '')
    .replace(/^((?:19|20)\d\d)(\d\d)(\d\d)$/, '$1-$2-$3');
  if (/[^\p{L}\d\s.,/'’\p{Pd}]/u.test(plain)) return [];
  const numbers = plain.match(/\d+/g) ?? [];
  let month = 0;
  for (const word of plain.match(/\p{L}+/gu) ?? []) {
    const named = MONTHS.findIndex((names) => names.test(word)) + 1;
    if (named && !month) month = named;
    else if (!PADDING.test(word)) return [];
  }
  if (numbers.length !== (month ? 2 : 3)) return [];
  const [a = '', b = '', c = ''] = numbers;
  const yearFirst = a.length === 4 || (order === 'ymd' && (month ? b : c).length < 4);
  if (month) return yearFirst ? [a, String(month), b] : [b, String(month), a];
  if (yearFirst) return [a, b, c];
  return order === 'mdy' ? [c, a, b] : [c, b, a];
}

/**
 * Reads a date as people type it: `4. 3. 2022`, `04/03/2022 0:00`, `2022. márc. 4.` or `March 4th, 2022`. Null if it is
 * no real date. A two-digit year is read only with `latestYear`, as the last such year up to that one.
 */
export function readTypedDate(text: string, order: DateOrder, latestYear?: number): LocalDate | null {
  const [typedYear, month, day] = text.length > LONGEST ? [] : partsOf(text, order);
  if (!typedYear || !month || !day) return null;
  const year = typedYear.length === 2 && latestYear ? latestYear - ((latestYear - Number(typedYear)) % 100) : typedYear;
  return localDate.safeParse(`${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`).data ?? null;
}
