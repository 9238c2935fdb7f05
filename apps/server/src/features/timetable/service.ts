import { randomUUID } from 'node:crypto';
import { addDays, type LocalDate } from '@rollbook/core/shared/dates';
import { faults } from '@rollbook/core/shared/faults';
import { mergeEdit } from '@rollbook/core/shared/merge-edit';
import { findOverlap } from '@rollbook/core/timetable/overlap';
import {
  MAX_SLOTS_PER_CLASS,
  timetableFaults,
  type NewSlot,
  type Slot,
  type SlotChange,
  type SlotInput,
} from '@rollbook/core/timetable/schema';
import { timesText } from '@rollbook/core/timetable/times';
import { requireActiveClass, visibleClasses, type ClassAccess } from '#features/classes/access';
import { touchClasses } from '#features/classes/versions';
import type { WriteScope } from '#platform/database/scope';
import type { Owned } from '#platform/database/tables';
import type { Staff } from '#platform/http/callers';
import { found } from '#platform/http/route';
import { findSlot, hasAttendance, liveSlots, loadLessonsOf, staffOfClass } from './queries';

declare module '#platform/database/tables' {
  interface Tables {
    /** The slot that now stands for one that an edit retired, so that an open form or a repeated call still finds it. */
    replacedSlots: Owned & { slotId: string; successorId: string };
  }
}

/** A teacher's slots span classes, so an institution's changes to them take turns. */
const lockTimetables = (db: WriteScope) => db.lock('institutions', db.institutionId);

async function checkTeacher(
  db: WriteScope,
  caller: Staff,
  group: ClassAccess,
  slot: SlotInput & { id: string },
  now: Date,
) {
  const onStaff = db.from('members').select('id').where('id', '=', slot.teacherId).where('status', '<>', 'removed');
  if (!(await onStaff.executeTakeFirst())) throw timetableFaults.unknownTeacher({ field: 'teacherId' });
  if (
    !(await staffOfClass(db, group.id).select('members.id').where('members.id', '=', slot.teacherId).executeTakeFirst())
  )
    throw timetableFaults.teacherNotInClass({ field: 'teacherId' });

  const others = (await loadLessonsOf(db, slot.teacherId)).filter((other) => other.id !== slot.id);
  const clash = findOverlap({ ...slot, timeZone: group.timeZone }, others, now);
  if (!clash) return;

  const { classId, className, subject, timeZone } = clash;
  const visible = await visibleClasses(db, caller).select('id').where('id', '=', classId).executeTakeFirst();
  if (!visible) throw timetableFaults.slotOverlapsElsewhere();
  const time = timeZone === group.timeZone ? timesText(clash) : `${timesText(clash)} (${timeZone})`;
  throw timetableFaults.slotOverlaps({ values: { subject, className, time } });
}

/** Refuses a change to these classes, or to their clocks, if one of their teachers would then have two lessons at once. */
export async function checkTimetablesOf(db: WriteScope, classIds: string[], now: Date) {
  if (classIds.length === 0) return;
  const changed = new Set(classIds);
  const teachers = await liveSlots(db)
    .innerJoin('members', 'members.id', 'slots.teacherId')
    .select('members.id')
    .distinct()
    .where('classId', 'in', classIds)
    .where('status', '<>', 'removed')
    .execute();
  for (const teacher of teachers) {
    const lessons = await loadLessonsOf(db, teacher.id);
    const others = lessons.filter((lesson) => !changed.has(lesson.classId));
    for (const own of lessons.filter((lesson) => changed.has(lesson.classId))) {
      const clash = findOverlap(own, others, now);
      if (!clash) continue;
      const { subject, className } = clash;
      throw timetableFaults.lessonsWouldOverlap({
        values: { own: own.subject, subject, className, time: timesText(clash) },
      });
    }
  }
}

async function insertSlot(db: WriteScope, slot: Required<NewSlot> & { since: LocalDate }) {
  const inserting = db.insertInto('slots', [{ ...slot, removed: 0 }]).onConflict((conflict) => conflict.doNothing());
  if (!(await inserting.returning('id').executeTakeFirst())) throw faults.invalid({ fields: { id: 'badValue' } });
}

/** A change holds from today, and earlier days keep the lesson as it was. */
const endedBefore = (today: LocalDate) => ({ removed: 1, remoteUrl: null, until: addDays(today, -1) }) as const;

const retireSlot = (db: WriteScope, id: string, today: LocalDate) =>
  db.update('slots').set(endedBefore(today)).where('id', '=', id).execute();

/** Edits a slot under its own id. What it said until now stays in a copy, for the calendar's past. */
async function reviseSlot(db: WriteScope, slot: Slot, input: SlotInput, today: LocalDate) {
  const { id, teacherName: _, ...earlier } = slot;
  if (slot.since === null || slot.since < today)
    await db.insert('slots', [{ ...earlier, ...endedBefore(today), id: randomUUID(), copyOf: id }]);
  await db
    .update('slots')
    .set({ ...input, since: today })
    .where('id', '=', id)
    .execute();
}

export async function requireSlot(db: WriteScope, caller: Staff, id: string, now: Date) {
  await lockTimetables(db);
  const replaced = await db.from('replacedSlots').select('successorId').where('slotId', '=', id).executeTakeFirst();
  const slot = found(await findSlot(db, replaced?.successorId ?? id));
  return { slot, group: await requireActiveClass(db, caller, slot.classId, now) };
}

export async function changeSlot(db: WriteScope, caller: Staff, slotId: string, change: SlotChange, now: Date) {
  const { slot, group } = await requireSlot(db, caller, slotId, now);
  const { id } = slot;
  const input = mergeEdit(slot, change);
  if (input.startTime >= input.endTime) throw timetableFaults.endNotAfterStart({ field: 'endTime' });
  await checkTeacher(db, caller, group, { ...input, id }, now);
  // A slot keeps its weekday for good, so that marks still waiting on a device fit the day they were made for.
  // It also keeps the subject under which attendance was taken.
  const isAnother =
    input.weekday !== slot.weekday || (input.subject !== slot.subject && (await hasAttendance(db, slot)));
  const nextId = isAnother ? randomUUID() : id;
  if (nextId === id) await reviseSlot(db, slot, input, group.today);
  else {
    await retireSlot(db, id, group.today);
    await insertSlot(db, { ...input, id: nextId, classId: group.id, since: group.today });
    await db.update('replacedSlots').set({ successorId: nextId }).where('successorId', '=', id).execute();
    await db.insert('replacedSlots', [{ slotId: id, successorId: nextId }]);
  }
  await touchClasses(db, [group.id]);
  return found(await findSlot(db, nextId));
}

export async function addSlot(
  db: WriteScope,
  caller: Staff,
  { id = randomUUID(), classId, ...input }: NewSlot,
  now: Date,
) {
  await lockTimetables(db);
  const group = await requireActiveClass(db, caller, classId, now);
  const held = await liveSlots(db).select('id').where('classId', '=', classId).execute();
  // Sent again after a lost answer, perhaps with a correction.
  if (held.some((slot) => slot.id === id)) return changeSlot(db, caller, id, input, now);
  if (held.length >= MAX_SLOTS_PER_CLASS) throw timetableFaults.tooManySlots({ values: { most: MAX_SLOTS_PER_CLASS } });
  await checkTeacher(db, caller, group, { ...input, id }, now);
  await insertSlot(db, { ...input, id, classId, since: group.today });
  await touchClasses(db, [classId]);
  return found(await findSlot(db, id));
}

export async function removeSlot(db: WriteScope, caller: Staff, id: string, now: Date) {
  const { slot, group } = await requireSlot(db, caller, id, now);
  await retireSlot(db, slot.id, group.today);
  await touchClasses(db, [group.id]);
}

/** The lessons stay on the timetable, and wait for another teacher. */
export async function releaseTeacher(db: WriteScope, memberId: string, classIds: string[]) {
  const released = await db
    .update('slots')
    .set({ teacherId: null })
    .where((eb) => eb.and({ teacherId: memberId, removed: 0 as const }))
    .where('classId', 'in', classIds)
    .returning('classId')
    .execute();
  await touchClasses(
    db,
    released.map(({ classId }) => classId),
  );
}
