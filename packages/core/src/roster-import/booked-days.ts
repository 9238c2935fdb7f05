import { WEEK } from '../institution/schema';
import { unique } from '../shared/collections';
import { searchable } from '../shared/text';

const DAY_NAMES = [
  'mondays tuesdays wednesdays thursdays fridays saturdays sundays',
  'pondělí úterý středa čtvrtek pátek sobota neděle',
  'hétfő kedd szerda csütörtök péntek szombat vasárnap',
  'δευτέρα τρίτη τετάρτη πέμπτη παρασκευή σάββατο κυριακή',
].map((names) => searchable(names).split(' '));

const EVERY_DAY =
  /^(all|all days|daily|every ?day|every open day|full ?time|denne|kazdy den|vse|minden ?nap|naponta|καθε μερα|καθημερινα|ολεσ)$/;
const RANGE = /\s*\p{Pd}\s*|\s(?:to|through|az|do|εωσ|μεχρι)\s/gu;
const AND = /^(and|a|es|και)$/;
const YES = /^([x✓✔1+yaiν]|yes|true|ano|igen|ναι|pravda|igaz|αληθησ)$/;
const NO = /^([0n]?|no|false|ne|nem|οχι|nepravda|hamis|ψευδησ)$/;

/** The weekday whose name begins so, or 0 if none or several do. */
function dayIn(names: string[], word: string): number {
  const [day = 0, other] = WEEK.filter((each) => names[each - 1]?.startsWith(word.replace(/^weds$/, 'wed')));
  return word && !other ? day : 0;
}

/** Reads `Mon, Wed`, `Po–Pá`, `H, Sze` or `Δευ/Τετ`. Null is every open day, and undefined is a cell that cannot be read. */
export function readBookedDays(cell: string): number[] | null | undefined {
  const text = searchable(cell);
  if (!text || EVERY_DAY.test(text)) return null;
  const spans = text
    .replace(RANGE, '-')
    .replace(/\.(?=-)/g, '')
    .split(/[\s.,;/+&|]+/)
    .filter((part) => part && !AND.test(part))
    .map((part) => part.split('-'));
  for (const names of DAY_NAMES) {
    const read = spans.map((words) => words.map((word) => dayIn(names, word)));
    if (read.length === 0 || read.flat().includes(0)) continue;
    // Two days with a dash are a range, which may pass Sunday. Three or more are a list.
    const days = read.flatMap((span) => {
      const [first = 0, last = 0] = span;
      return span.length === 2 ? WEEK.filter((day) => (day - first + 7) % 7 <= (last - first + 7) % 7) : span;
    });
    return unique(days).sort();
  }
  return undefined;
}

/** Reads a cell for each weekday from Monday on, with the same answers as `readBookedDays`. */
export function readTickedDays(cells: string[]): number[] | null | undefined {
  const ticks = cells.map(searchable);
  if (!ticks.every((tick) => YES.test(tick) || NO.test(tick))) return undefined;
  const days = WEEK.filter((day) => YES.test(ticks[day - 1] ?? ''));
  if (days.length > 0) return days;
  return ticks.some(Boolean) ? undefined : null;
}

const FEWEST_DAY_COLUMNS = 3;

/** The weekday of each header, or 0. A single letter may be anything, so one language must explain several headers. */
export function weekdaysOfHeaders(headers: string[]): number[] {
  const words = headers.map((header) => searchable(header).replace(/\.$/, ''));
  // In `M T W T F`, only its place tells one T from the other.
  for (const [at, word] of words.entries()) {
    if (word === 't' && words[at - 1] === 'm') words[at] = 'tu';
    if (word === 't' && words[at - 1] === 'w') words[at] = 'th';
  }
  const readings = DAY_NAMES.map((names) => words.map((word) => dayIn(names, word)));
  return readings.find((days) => unique(days.filter(Boolean)).length >= FEWEST_DAY_COLUMNS) ?? words.map(() => 0);
}
