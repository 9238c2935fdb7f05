import { guestList } from '@rollbook/core/attendance/register/day-list';
import type { Register } from '@rollbook/core/attendance/schema';
import type { Wanted } from '@rollbook/core/attendance/sync/api';
import { packMarks } from '@rollbook/core/attendance/sync/packed-marks';
import { addDays, type LocalDate } from '@rollbook/core/shared/dates';
import type { Copy, ReadChanges } from './stored';
import { idOf, upsert, upsertMarks } from './view';

/** In characters. Browsers allow about 5 million for everything, and Android 6 MB with 2 MB for one value. */
const BUDGET = { all: 3_600_000, value: 900_000 };

/** How many days before today a device keeps. */
export const DAYS_KEPT = 14;

/** A class's share of the budget. */
export function allowanceOf(childCount: number, classes: readonly { childCount: number }[]) {
  const weight = (count: number) => count + 2;
  const total = classes.reduce((sum, each) => sum + weight(each.childCount), 0);
  return Math.min(BUDGET.value, (BUDGET.all * weight(childCount)) / total);
}

/** WebKit counts two bytes for every character of a value once one of them is beyond Latin-1, so those are escaped. */
const asciiJson = (value: unknown) =>
  JSON.stringify(value).replace(/[\u0080-\uffff]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);

/** A hand-over ends at midnight, and with it the right to know the child's contacts. Such a copy is fetched afresh. */
export const hasFormerGuests = (register: Register, today: LocalDate) =>
  register.children.filter((child) => child.guestFrom !== null).length > guestList(register, today).length;

/** The register without its days before `from`. */
const startingAt = (register: Register, from: LocalDate): Register =>
  from > register.from ? { ...register, from, marks: register.marks.filter((mark) => mark.date >= from) } : register;

/** The copy as text, without as many of its oldest days as it takes to fit. Today always stays. */
export function pack(copy: Copy, size: number, today: LocalDate): string | undefined {
  for (let { register } = copy; ; register = startingAt(register, addDays(register.from, 1))) {
    const text = asciiJson({ ...copy, register: { ...register, marks: packMarks(register.marks) } });
    if (text.length <= size || register.from >= today) return text.length > BUDGET.value ? undefined : text;
  }
}

/**
 * The register with the answer to `asked` worked in, or undefined where the answer does not fit the register held.
 * Answers may arrive in any order, and one that is older than the register changes nothing.
 */
export function withChanges(held: Register | undefined, asked: Wanted, changes: ReadChanges): Register | undefined {
  const isAsAsked = held?.version === asked.version;
  if (changes.kind === 'full') {
    // The version of a server that was put back may be lower than the one that the device asked with.
    return !held || isAsAsked || changes.register.version >= held.version ? changes.register : held;
  }
  if (!held || held.version < (asked.version ?? Infinity)) return undefined;
  if (changes.kind === 'marks') {
    if (changes.version <= held.version) return held;
    const { from } = held;
    // A copy that has grown backwards since it asked would miss the changes to its new days.
    const covered = startingAt(held, asked.from);
    return {
      ...covered,
      version: changes.version,
      marks: upsertMarks(
        covered.marks,
        changes.marks.filter((mark) => mark.date >= from),
      ),
    };
  }
  if (changes.kind !== 'earlier' || changes.register.version < held.version) return held;
  const { register } = changes;
  if (held.from > (asked.heldFrom ?? asked.from)) return undefined;
  const kept = startingAt(held, register.from);
  return {
    ...register,
    children: upsert(held.children, register.children, idOf),
    marks: upsertMarks(kept.marks, register.marks),
  };
}
