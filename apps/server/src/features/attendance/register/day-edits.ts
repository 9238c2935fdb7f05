import type { DayEdit } from '@rollbook/core/attendance/edit-schema';
import { applyDayEdit, childrenNamedBy, type Day, type DayOutcome } from '@rollbook/core/attendance/edits';
import { liveRequestsOn, standingOf } from '@rollbook/core/attendance/records';
import { attendanceFaults, type Mark } from '@rollbook/core/attendance/schema';
import { isBooked } from '@rollbook/core/children/bookings';
import { unique } from '@rollbook/core/shared/collections';
import { weekdayOf, type LocalDate } from '@rollbook/core/shared/dates';
import { faults } from '@rollbook/core/shared/faults';
import { requireClass, type ClassAccess } from '#features/classes/access';
import { loadChildEnrolments } from '#features/enrolments/queries';
import type { Scope, WriteScope } from '#platform/database/scope';
import type { Staff } from '#platform/http/callers';
import { changesOf } from '../history/changes';
import { logChanges } from '../history/log';
import { readLocked } from '../locks';
import { loadChildRows, loadClassRows } from '../records/queries';
import { holderOf, marksOf, recordsOf, rowOf, WHOLE_DAY, type RecordRow } from '../records/rows';
import { dayRow, settleRecords, storeRows } from '../records/store';
import { loadLiveRequests } from '../requests/queries';
import { claimEdit, storeOutcome, type Applied, type Outcome } from '../sync/outcomes';
import { loadBookings } from './bookings';

const periodOf = ({ date }: DayEdit) => ({ from: date, to: date });
const slotOf = ({ slotId }: DayEdit) => slotId ?? WHOLE_DAY;

const marksOfRegister = async (db: Scope, edit: DayEdit) =>
  marksOf(await loadClassRows(db, edit.classId, periodOf(edit))).filter((mark) => mark.slotId === edit.slotId);

const childrenOf = async (db: Scope, edit: DayEdit) =>
  edit.kind === 'undoFill' ? (await marksOfRegister(db, edit)).map((mark) => mark.childId) : childrenNamedBy(edit);

const byChild = (rows: RecordRow[], slotId: string) =>
  new Map(rows.filter((row) => row.slotId === slotId).map((row) => [row.childId, row]));

async function loadUnbooked(db: Scope, childIds: string[], date: LocalDate) {
  const bookings = await loadBookings(db, childIds);
  return new Set(childIds.filter((id) => !isBooked(bookings.get(id) ?? [], date)));
}

/** Reads only about children whom the class has that day, so that naming another child's id reveals nothing. */
async function readDay(db: Scope, edit: DayEdit) {
  const named = await childrenOf(db, edit);
  const enrolments = await loadChildEnrolments(db, named, periodOf(edit));
  const enrolled = new Set(enrolments.filter((each) => each.classId === edit.classId).map((each) => each.childId));
  const allRows = await loadChildRows(db, named, periodOf(edit));
  const rows = allRows.filter(
    (row) => enrolled.has(row.childId) || row.classId === edit.classId || row.handedTo === edit.classId,
  );
  const childIds = new Set([
    ...enrolled,
    ...rows.filter((row) => row.classId === edit.classId).map((row) => row.childId),
  ]);
  // A live request has a stored record on each of its days, so most edits need not look for one.
  const known = new Set([...childIds, ...rows.map((row) => row.childId)]);
  const requested = unique(allRows.filter((row) => row.requestId && known.has(row.childId)).map((row) => row.childId));
  const requests = requested.length > 0 ? await loadLiveRequests(db, requested, periodOf(edit)) : [];
  const liveRequests = liveRequestsOn(requests, edit.date);
  const [stored, wholeDays] = [byChild(rows, slotOf(edit)), byChild(rows, WHOLE_DAY)];
  const concerned = [...stored.values(), ...enrolments.filter((each) => childIds.has(each.childId))];
  const receivers = [...rows.map((row) => row.handedTo), edit.kind === 'handOver' ? edit.toClassId : null].flatMap(
    (id) => id ?? [],
  );
  const marksIn = (some: typeof stored) => new Map(marksOf([...some.values()]).map((mark) => [mark.childId, mark]));
  const marks = marksIn(stored);
  return {
    classIds: unique([edit.classId, ...concerned.map((each) => each.classId), ...receivers]),
    childIds,
    stored,
    enrolledIn: new Map(enrolments.map((each) => [each.childId, each.classId])),
    day: {
      enrolled,
      heldBy: (childId: string) => holderOf(wholeDays.get(childId)),
      unbooked: edit.kind === 'fill' ? await loadUnbooked(db, [...enrolled], edit.date) : new Set<string>(),
      marks,
      dayMarks: edit.slotId ? marksIn(wholeDays) : marks,
      liveRequests,
    },
  };
}

type DayState = Awaited<ReturnType<typeof readDay>> & { versions: Record<string, number> };

/** Stores marks with their records, and gives the present rows of the children concerned. */
async function storeMarks(db: WriteScope, edit: DayEdit, state: DayState, marks: Mark[], today: LocalDate, now: Date) {
  const rows = marks.flatMap((mark) => {
    const key = { childId: mark.childId, date: edit.date, slotId: slotOf(edit) };
    const request = state.day.liveRequests.get(mark.childId);
    if (edit.slotId) return rowOf(key, { classId: edit.classId, standing: standingOf(mark, request), mark, request });
    const [stored, enrolledIn] = [state.stored.get(mark.childId), state.enrolledIn.get(mark.childId)];
    return dayRow(key, { stored, enrolledIn, mark, request }, today) ?? [];
  });
  await storeRows(db, rows, state.versions[edit.classId]);
  if (!edit.slotId) return [...byChild([...state.stored.values(), ...rows], WHOLE_DAY).values()];

  // A lesson's first mark makes the class's requests count in it, and clearing its last mark ends that.
  const requested = (await loadClassRows(db, edit.classId, periodOf(edit))).filter((row) => row.requestId);
  if (requested.length > 0) await settleRecords(db, unique(requested.map((row) => row.childId)), periodOf(edit), now);
  return [...byChild(await loadChildRows(db, [...state.childIds], periodOf(edit)), edit.slotId).values()];
}

async function checkDay(db: Scope, edit: DayEdit, { today }: ClassAccess) {
  if (edit.date > today) throw attendanceFaults.futureDate({ field: 'date' });
  if (edit.slotId && (edit.kind === 'visit' || edit.kind === 'handOver')) throw faults.badValue({ field: 'slotId' });
  if (!edit.slotId) return;
  const slot = await db
    .from('slots')
    .select('weekday')
    .where('id', '=', edit.slotId)
    .where('classId', '=', edit.classId)
    .executeTakeFirst();
  // A lesson that has since moved to another weekday can still be corrected on the days when it was held.
  const wasHeld = slot && (slot.weekday === weekdayOf(edit.date) || (await marksOfRegister(db, edit)).length > 0);
  if (!wasHeld) throw attendanceFaults.unknownSlot({ field: 'slotId' });
}

async function requireNeighbour(db: Scope, { id, locationId }: ClassAccess, toClassId: string) {
  const receiver = await db
    .from('classes')
    .select('id')
    .where((eb) => eb.and({ id: toClassId, locationId, archived: 0 as const }))
    .executeTakeFirst();
  if (!receiver || toClassId === id) throw attendanceFaults.notANeighbour({ field: 'toClassId' });
}

const outcomeOf = (day: Day, { conflicts, refused }: DayOutcome): Outcome => ({
  refused,
  conflicts: conflicts.map((conflict) => ({
    conflict,
    byUserId: 'byName' in conflict && conflict.at ? (day.marks.get(conflict.childId)?.userId ?? null) : null,
  })),
});

export async function editDay(db: WriteScope, caller: Staff, edit: DayEdit, now: Date): Promise<Applied> {
  const { userId } = caller;
  const group = await requireClass(db, caller, edit.classId, now);
  const { today, timeZone } = group;
  const state = await readLocked(db, () => readDay(db, edit), 'marks', { [group.id]: group.version });
  const { day, versions } = state;
  let rows = [...state.stored.values()];

  let outcome = await claimEdit(db, userId, edit.id, now);
  if (!outcome) {
    await checkDay(db, edit, group);
    if (edit.kind === 'handOver' && edit.toClassId) await requireNeighbour(db, group, edit.toClassId);
    const nextStamp = (previous = -1) => Math.max(now.getTime(), previous + 1);
    const result = applyDayEdit(day, edit, { userId, nextStamp, timeZone, now });
    outcome = outcomeOf(day, result);
    const written = result.writes.map((write) => write.after);
    rows = await storeMarks(db, edit, state, written, today, now);
    await logChanges(
      db,
      { by: { userId }, now, versions, classId: edit.classId, tappedAt: edit.at },
      await changesOf(db, edit, result),
    );
    await storeOutcome(db, userId, edit.id, outcome);
  }

  // Of a guest, the answer says nothing.
  rows = rows.filter((row) => state.childIds.has(row.childId));
  const requests = [...day.liveRequests.values()].filter((request) => state.childIds.has(request.childId));
  return { outcome, records: recordsOf(rows, requests), marks: marksOf(rows), requests, versions };
}
