import { isDayEdit, requestIdOf, type DayEdit, type RequestEdit } from '@rollbook/core/attendance/edit-schema';
import { applyDayEdit, type Author } from '@rollbook/core/attendance/edits';
import { dayOf } from '@rollbook/core/attendance/register/day-list';
import { applyDecision, findOverlap } from '@rollbook/core/attendance/requests/decisions';
import { coveredDays, withLastDay } from '@rollbook/core/attendance/requests/rules';
import type { AbsenceRequest, Mark, Register } from '@rollbook/core/attendance/schema';
import { isWithin } from '@rollbook/core/shared/dates';
import { Fault } from '@rollbook/core/shared/faults';
import { keysOf, pendingKey } from './entry';
import type { Entry } from './stored';

export type RegisterView = Register & { pending: ReadonlySet<string> };

export const markKey = (mark: Mark) => pendingKey(mark.childId, mark.date, mark.slotId);
export const idOf = (item: { id: string }) => item.id;

/** `items` with each of `newer` in its namesake's place, or at the end. */
export const upsert = <Item>(items: Item[], newer: Item[], keyOf: (item: Item) => string): Item[] =>
  newer.length === 0 ? items : [...new Map([...items, ...newer].map((item) => [keyOf(item), item])).values()];

/** `upsert` for marks. It builds keys only for the days touched, as a class holds thousands. */
export function upsertMarks(marks: Mark[], newer: Mark[]): Mark[] {
  const dates = new Set(newer.map((mark) => mark.date));
  const touched = upsert(
    marks.filter((mark) => dates.has(mark.date)),
    newer,
    markKey,
  );
  let next = 0;
  return marks.map((mark) => (dates.has(mark.date) ? (touched[next++] ?? mark) : mark)).concat(touched.slice(next));
}

/** `next`, made of the objects of `previous` wherever they are equal, so that React skips their rows. */
function share<Item>(previous: Item[] | undefined, next: Item[], keyOf: (item: Item) => string): Item[] {
  if (!previous || previous === next) return next;
  let known: Map<string, Item> | undefined;
  const shared = next.map((item, index) => {
    if (previous[index] === item) return item;
    // A tap leaves all but one of thousands of marks in their places, and those need no key.
    known ??= new Map(previous.filter((each, place) => each !== next[place]).map((each) => [keyOf(each), each]));
    const old = known.get(keyOf(item));
    return old && (old === item || JSON.stringify(old) === JSON.stringify(item)) ? old : item;
  });
  return shared.length === previous.length && shared.every((item, index) => item === previous[index])
    ? previous
    : shared;
}

/** `next` with the identity of every part that equals the one in `previous`. */
export const shareParts = <Next extends Register>(previous: Register | undefined, next: Next): Next => ({
  ...next,
  children: share(previous?.children, next.children, idOf),
  marks: share(previous?.marks, next.marks, markKey),
  requests: share(previous?.requests, next.requests, idOf),
  closures: share(previous?.closures, next.closures, idOf),
  slots: share(previous?.slots, next.slots, idOf),
  formerSlots: share(previous?.formerSlots, next.formerSlots, idOf),
  openWeekdays: share(previous?.openWeekdays, next.openWeekdays, String),
});

/** The requests that an edit changes or adds. One that the server would refuse changes nothing. */
export function changedRequests(register: Register, edit: RequestEdit, at: string): AbsenceRequest[] {
  const { requests } = register;
  const held = requests.find((each) => each.id === requestIdOf(edit));
  const child = register.children.find(({ id }) => id === (edit.kind === 'ask' ? edit.childId : held?.childId));
  const calendars = child?.spans.map((span) => ({ ...register, ...span, bookings: child.bookings })) ?? [];
  const verdict = { decidedByName: null, decidedAt: at, decisionNote: null };
  if (edit.kind === 'ask') {
    const { id, childId, parentId, from, to, reason, note, approveNow } = edit;
    const parentName = child?.contacts.find((contact) => contact.id === parentId)?.name ?? null;
    const state = approveNow
      ? ({ ...verdict, approval: 'approved' } as const)
      : ({ ...verdict, decidedAt: null, approval: 'requested' } as const);
    const request = {
      ...state,
      id,
      childId,
      parentId,
      parentName,
      from,
      to,
      reason,
      note,
      continuesId: null,
      createdAt: at,
      days: coveredDays(edit, calendars),
    };
    return held || request.days.length === 0 || findOverlap(request, requests) ? [] : [request];
  }
  if (!held) return [];
  if (edit.kind === 'decide') {
    const isChanged = applyDecision(held, requests, edit).result === 'changed';
    return isChanged ? [{ ...held, ...verdict, approval: edit.approval, decisionNote: edit.note }] : [];
  }
  try {
    return withLastDay(held, requests, calendars, { ...edit, newId: edit.id, at });
  } catch (error) {
    if (error instanceof Fault) return [];
    throw error;
  }
}

/** The register with more queued edits replayed on it by the server's own rules. */
export function replay(
  register: RegisterView,
  entries: readonly Entry[],
  who: Omit<Author, 'nextStamp'>,
): RegisterView {
  const author = { ...who, nextStamp: (previous = 0) => previous };
  const { marks } = register;
  const days = new Map<string, ReturnType<typeof dayOf>>();
  const written: Mark[] = [];
  const pending = new Set(register.pending);
  let { requests } = register;

  function apply(edit: DayEdit) {
    const key = `${edit.date}/${edit.slotId}`;
    const day =
      days.get(key) ?? dayOf({ ...register, marks: [...marks, ...written], requests }, edit.date, edit.slotId);
    days.set(key, day);
    for (const { after } of applyDayEdit(day, edit, author).writes) {
      day.marks.set(after.childId, after);
      written.push(after);
    }
    // A lesson's fill looks at the whole day's marks.
    if (!edit.slotId) for (const other of days.keys()) if (other !== key) days.delete(other);
  }

  for (const entry of entries) {
    const { edit } = entry;
    if (!isDayEdit(edit)) {
      const changed = changedRequests({ ...register, requests }, edit, entry.at);
      if (changed.length === 0 && !requests.some((each) => each.id === requestIdOf(edit))) continue;
      requests = upsert(requests, changed, idOf);
      for (const { id } of changed) pending.add(id);
      days.clear();
    } else if (edit.classId === register.classId && isWithin(edit.date, register)) apply(edit);
    else continue;
    for (const key of keysOf(entry)) pending.add(key);
  }
  return { ...register, marks: upsertMarks(marks, written), requests, pending };
}
