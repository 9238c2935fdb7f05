import type { DayEdit } from '@rollbook/core/attendance/edit-schema';
import {
  applyDayEdit,
  childrenNamedBy,
  CLEARED,
  valueOf,
  type Day,
  type DayOutcome,
} from '@rollbook/core/attendance/edits';
import { liveRequestsOn } from '@rollbook/core/attendance/records';
import { attendanceFaults } from '@rollbook/core/attendance/schema';
import { unique } from '@rollbook/core/shared/collections';
import { weekdayOf, type LocalDate } from '@rollbook/core/shared/dates';
import { requireClass } from '#features/classes/access';
import { loadLiveRequests } from '#features/requests/queries';
import type { Scope, WriteScope } from '#platform/database/scope';
import type { Staff } from '#platform/http/callers';
import { loadChildEnrolments } from './enrolments';
import { logChanges, type Change } from './history';
import { readLocked } from './locks';
import { loadClassMarks, loadSlotMarks, storeMarks } from './marks';
import { findOutcome, storeOutcome, type Applied, type Outcome } from './outcomes';
import { recordOf } from './records';

const dayOf = ({ date }: DayEdit) => ({ from: date, to: date });

const marksOfRegister = async (db: Scope, edit: DayEdit) =>
  (await loadClassMarks(db, edit.classId, dayOf(edit))).filter((mark) => mark.slotId === edit.slotId);

const childrenOf = async (db: Scope, edit: DayEdit) =>
  edit.kind === 'undoFill' ? (await marksOfRegister(db, edit)).map((mark) => mark.childId) : childrenNamedBy(edit);

/** Reads only about children whom the class has that day, so that naming another child's id reveals nothing. */
async function readDay(db: Scope, edit: DayEdit) {
  const named = await childrenOf(db, edit);
  const enrolments = await loadChildEnrolments(db, named, dayOf(edit));
  const enrolled = new Set(enrolments.filter((each) => each.classId === edit.classId).map((each) => each.childId));
  const marks = (await loadSlotMarks(db, named, edit.date, edit.slotId)).filter(
    (mark) => enrolled.has(mark.childId) || mark.classId === edit.classId,
  );
  const childIds = new Set([...enrolled, ...marks.map((mark) => mark.childId)]);
  const requests = await loadLiveRequests(db, [...childIds], dayOf(edit));
  const concerned = [...marks, ...enrolments.filter((each) => childIds.has(each.childId))];
  return {
    classIds: unique([edit.classId, ...concerned.map((each) => each.classId)]),
    childIds,
    day: {
      enrolled,
      marks: new Map(marks.map((mark) => [mark.childId, mark])),
      liveRequests: liveRequestsOn(requests, edit.date),
    },
  };
}

async function checkDay(db: Scope, edit: DayEdit, today: LocalDate) {
  if (edit.date > today) throw attendanceFaults.futureDate({ field: 'date' });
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

function changesOf({ date, slotId, kind }: DayEdit, { writes, conflicts }: DayOutcome): Change[] {
  const changes: Change[] = [];
  for (const { before, after, confirmed } of writes) {
    if (confirmed) continue;
    const { childId, wentHome } = after;
    changes.push(
      kind === 'wentHome'
        ? { kind, childId, date, slotId, lost: false, before: !wentHome, after: wentHome }
        : {
            kind: 'mark',
            childId,
            date,
            slotId,
            lost: false,
            before: valueOf(before ?? CLEARED),
            after: valueOf(after),
          },
    );
  }
  for (const conflict of conflicts) {
    if (conflict.kind !== 'lost') continue;
    const { childId, theirs, mine } = conflict;
    changes.push({ kind: 'mark', childId, date, slotId, lost: true, before: theirs, after: mine });
  }
  return changes;
}

const outcomeOf = (day: Day, { conflicts, refused }: DayOutcome): Outcome => ({
  refused,
  conflicts: conflicts.map((conflict) => ({
    conflict,
    byUserId: 'at' in conflict && conflict.at ? (day.marks.get(conflict.childId)?.userId ?? null) : null,
  })),
});

export async function editDay(db: WriteScope, caller: Staff, edit: DayEdit, now: Date): Promise<Applied> {
  const { userId } = caller;
  const { today } = await requireClass(db, caller, edit.classId, now);
  const { day, childIds, versions } = await readLocked(db, () => readDay(db, edit));

  let outcome = await findOutcome(db, userId, edit.id);
  if (!outcome) {
    await checkDay(db, edit, today);
    const nextStamp = (previous = -1) => Math.max(now.getTime(), previous + 1);
    const result = applyDayEdit(day, edit, { userId, nextStamp });
    outcome = outcomeOf(day, result);
    const written = result.writes.map((write) => write.after);
    await storeMarks(db, written);
    await logChanges(db, { by: { userId }, now, versions, classId: edit.classId }, changesOf(edit, result));
    await storeOutcome(db, userId, edit.id, outcome, now);
    for (const mark of written) day.marks.set(mark.childId, mark);
  }

  const { classId, date, slotId } = edit;
  const records = [...childIds].flatMap((childId) => {
    const mark = day.marks.get(childId);
    if (!mark?.status && !day.enrolled.has(childId)) return [];
    return recordOf({ childId, classId, date, slotId }, mark, day.liveRequests.get(childId)) ?? [];
  });
  return { outcome, records, marks: [...day.marks.values()], requests: [...day.liveRequests.values()], versions };
}
