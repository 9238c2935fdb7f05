import { randomUUID } from 'node:crypto';
import { faults } from '@rollbook/core/shared/faults';
import { findOverlap } from '@rollbook/core/timetable/overlap';
import { MAX_SLOTS_PER_CLASS, timetableFaults, type NewSlot, type SlotInput } from '@rollbook/core/timetable/schema';
import { timesText } from '@rollbook/core/timetable/times';
import { requireActiveClass, visibleClasses, type ClassAccess } from '#features/classes/access';
import { touchClasses } from '#features/classes/versions';
import type { WriteScope } from '#platform/database/scope';
import type { Staff } from '#platform/http/callers';
import { found } from '#platform/http/route';
import { findSlot, liveSlots } from './queries';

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

  const others = await liveSlots(db)
    .innerJoin('classes', 'classes.id', 'slots.classId')
    .innerJoin('locations', 'locations.id', 'classes.locationId')
    .select(['classId', 'weekday', 'startTime', 'endTime', 'subject', 'classes.name as className', 'timeZone'])
    .where('teacherId', '=', slot.teacherId)
    .where('slots.id', '<>', slot.id)
    .where('archived', '=', 0)
    .orderBy('startTime')
    .execute();
  const clash = findOverlap({ ...slot, timeZone: group.timeZone }, others, now);
  if (!clash) return;

  const { classId, className, subject, timeZone } = clash;
  const visible = await visibleClasses(db, caller).select('id').where('id', '=', classId).executeTakeFirst();
  if (!visible) throw timetableFaults.slotOverlapsElsewhere();
  const time = timeZone === group.timeZone ? timesText(clash) : `${timesText(clash)} (${timeZone})`;
  throw timetableFaults.slotOverlaps({ values: { subject, className, time } });
}

async function insertSlot(db: WriteScope, slot: Required<NewSlot>) {
  const inserting = db.insertInto('slots', [{ ...slot, removed: 0 }]).onConflict((conflict) => conflict.doNothing());
  if (!(await inserting.returning('id').executeTakeFirst())) throw faults.invalid({ fields: { id: 'badValue' } });
}

const retireSlot = (db: WriteScope, id: string) =>
  db.update('slots').set({ removed: 1, remoteUrl: null }).where('id', '=', id).execute();

export async function requireSlot(db: WriteScope, caller: Staff, id: string, now: Date) {
  await lockTimetables(db);
  const slot = found(await findSlot(db, id));
  return { slot, group: await requireActiveClass(db, caller, slot.classId, now) };
}

export async function changeSlot(db: WriteScope, caller: Staff, id: string, input: SlotInput, now: Date) {
  const { slot, group } = await requireSlot(db, caller, id, now);
  await checkTeacher(db, caller, group, { ...input, id }, now);
  // A slot keeps its weekday for good, so that marks still waiting on a device fit the day they were made for.
  const nextId = input.weekday === slot.weekday ? id : randomUUID();
  if (nextId === id) await db.update('slots').set(input).where('id', '=', id).execute();
  else {
    await retireSlot(db, id);
    await insertSlot(db, { ...input, id: nextId, classId: group.id });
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
  await insertSlot(db, { ...input, id, classId });
  await touchClasses(db, [classId]);
  return found(await findSlot(db, id));
}

export async function removeSlot(db: WriteScope, caller: Staff, id: string, now: Date) {
  const { group } = await requireSlot(db, caller, id, now);
  await retireSlot(db, id);
  await touchClasses(db, [group.id]);
}
