import { isOpen } from '@rollbook/core/attendance/records';
import { dayList, guestList, type DayRow } from '@rollbook/core/attendance/register/day-list';
import type { Register, RegisterChild, RegisterSlot } from '@rollbook/core/attendance/schema';
import { unique } from '@rollbook/core/shared/collections';
import { isWithin, weekdayOf, type LocalDate } from '@rollbook/core/shared/dates';
import { replaceEqualDeep } from '@tanstack/react-query';
import { keysOf, pendingKey } from '../sync/engine/entry';
import type { NotSaved } from '../sync/engine/notices';
import type { RegisterView } from '../sync/engine/view';

export interface Row extends DayRow {
  /** The `pendingKey` of this child, date and slot. */
  key: string;
  saving: 'pending' | 'notSaved' | null;
  /** Somebody else on the list has the same name. */
  namesake: boolean;
  /** Another class handed the child to this one. */
  isGuest: boolean;
  /** The class that this one has handed the child to. */
  awayWith: string | null;
}

/** The day on screen, as plain data. */
export interface Sheet {
  date: LocalDate;
  today: LocalDate;
  slotId: string | null;
  loaded: boolean;
  slots: RegisterSlot[];
  formerSlotIds: string[];
  formerSlots: Register['formerSlots'];
  /** The whole day of today, on which children come and go. */
  isLive: boolean;
  /** Null on an open day. A weekday that is never open has no name. */
  closed: { name: string | undefined } | null;
  children: RegisterChild[];
  rows: Record<string, Row>;
  /** What the request cards show: the requests, and the ids of those whose decision is unsent. */
  requests: { all: Register['requests']; pending: string[] };
}

/**
 * The day's lessons, and those taken off the timetable that have marks on it or are on screen. Falling back to the
 * whole day from one of those would turn the teacher's next tap into a day mark. With the Timetable module off, only a lesson
 * that is already on screen stays.
 */
function lessonsOn(register: Register | undefined, date: LocalDate, chosenSlotId: string | null, timetable: boolean) {
  if (!register) return { slots: [], formerSlotIds: [] };
  const isOffered = (id: string) => timetable || id === chosenSlotId;
  const slots = register.slots
    .filter((slot) => slot.weekday === weekdayOf(date) && isOffered(slot.id))
    .sort((a, b) => a.startTime.localeCompare(b.startTime));
  const marked = register.marks.flatMap((mark) => (mark.date === date && mark.status && mark.slotId) || []);
  const former = unique([...marked.filter(isOffered), ...(chosenSlotId ? [chosenSlotId] : [])]).sort();
  return { slots, formerSlotIds: former.filter((id) => !register.slots.some((slot) => slot.id === id)) };
}

/** What a sheet is made from, besides the register. */
export interface SheetSetting {
  date: LocalDate;
  today: LocalDate;
  chosenSlotId: string | null;
  timetable: boolean;
  /** The register's children in the reader's order, and those among them who share a name. */
  sorted: RegisterChild[];
  namesakes: ReadonlySet<string>;
  notSaved: NotSaved[];
}

/** The day on screen. Whatever equals a part of `previous` is that same object, so that React skips it. */
export function sheetOf(register: RegisterView | undefined, setting: SheetSetting, previous?: Sheet): Sheet {
  const { date, today, chosenSlotId, timetable, sorted, namesakes } = setting;
  const { slots, formerSlotIds } = lessonsOn(register, date, chosenSlotId, timetable);
  const slotId = [...slots.map((slot) => slot.id), ...formerSlotIds].find((id) => id === chosenSlotId) ?? null;
  const list = register ? dayList({ ...register, children: sorted }, date, slotId) : [];
  const notSaved = new Set(setting.notSaved.flatMap((row) => (row.entry ? keysOf(row.entry, row.childId) : [])));
  const isLive = date === today && slotId === null;
  const guests = register && isLive ? guestList(register, date) : [];
  const rows = [...list, ...guests].map((row): Row => {
    const key = pendingKey(row.child.id, date, slotId);
    const saving = register?.pending.has(key) ? 'pending' : notSaved.has(key) ? 'notSaved' : null;
    const isGuest = guests.includes(row);
    const handedTo = row.mark?.handedTo ?? null;
    const awayWith = isLive && !isGuest && handedTo !== register?.classId ? handedTo : null;
    return { ...row, key, saving, isGuest, awayWith, namesake: namesakes.has(row.child.id) };
  });
  const requests = register?.requests ?? [];
  const closure = register?.closures.find((each) => isWithin(date, each));
  return replaceEqualDeep(previous, {
    date,
    today,
    slotId,
    slots,
    formerSlotIds,
    formerSlots: register?.formerSlots ?? [],
    isLive,
    rows: Object.fromEntries(rows.map((row) => [row.child.id, row])),
    loaded: register !== undefined,
    closed: register && !isOpen(register, date) ? { name: closure?.name } : null,
    children: rows.map((row) => row.child),
    requests: { all: requests, pending: requests.map(({ id }) => id).filter((id) => register?.pending.has(id)) },
  });
}
