import type { DayEdit, Decision } from '@rollbook/core/attendance/edit-schema';
import { applyDayEdit, applyDecision } from '@rollbook/core/attendance/edits';
import { dayOf } from '@rollbook/core/attendance/register/day-list';
import type { AbsenceRequest, Mark, Register } from '@rollbook/core/attendance/schema';
import { isWithin } from '@rollbook/core/shared/dates';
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
    known ??= new Map(previous.map((each) => [keyOf(each), each]));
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
  openWeekdays: share(previous?.openWeekdays, next.openWeekdays, String),
});

function decide(requests: AbsenceRequest[], edit: Decision, at: string): AbsenceRequest[] {
  const request = requests.find((each) => each.id === edit.requestId);
  if (!request || applyDecision(request, requests, edit).result !== 'changed') return requests;
  const decided = { ...request, approval: edit.approval, decisionNote: edit.note, decidedAt: at, decidedByName: null };
  return upsert(requests, [decided], idOf);
}

/** The register with more queued edits replayed on it by the server's own rules. */
export function replay(register: RegisterView, entries: readonly Entry[], userId: string): RegisterView {
  const author = { userId, nextStamp: (previous = 0) => previous };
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
  }

  for (const entry of entries) {
    const { edit } = entry;
    if (edit.kind === 'decide') {
      if (!requests.some((each) => each.id === edit.requestId)) continue;
      requests = decide(requests, edit, entry.at);
      days.clear();
    } else if (edit.classId === register.classId && isWithin(edit.date, register)) apply(edit);
    else continue;
    for (const key of keysOf(entry)) pending.add(key);
  }
  return { ...register, marks: upsertMarks(marks, written), requests, pending };
}
