import { groupBy } from '@rollbook/core/shared/collections';
import type { DateRange } from '@rollbook/core/shared/dates';
import type { Slot } from '@rollbook/core/timetable/schema';
import { visibleClasses } from '#features/classes/access';
import type { Scope } from '#platform/database/scope';
import type { Staff } from '#platform/http/callers';

/** The slots on a timetable. A removed one is kept for its attendance records and the calendar's past. */
export const liveSlots = (db: Scope) => db.from('slots').where('slots.removed', '=', 0);

const named = (db: Scope) =>
  db
    .from('slots')
    .leftJoin('members', (join) => join.onRef('members.id', '=', 'slots.teacherId').on('members.status', '=', 'active'))
    .leftJoin('users', 'users.id', 'members.userId')
    .select((eb) => eb.fn.coalesce('copyOf', 'slots.id').as('id'))
    .select(['classId', 'weekday', 'startTime', 'endTime', 'subject', 'teacherId', 'remoteUrl', 'since', 'until'])
    .select('users.name as teacherName');

export const findSlot = (db: Scope, id: string): Promise<Slot | undefined> =>
  named(db).where('slots.id', '=', id).where('removed', '=', 0).executeTakeFirst();

/** By weekday and time. A location has few different times, so the slots are dealt out by those and not sorted. */
export async function listSlots(
  db: Scope,
  caller: Staff,
  { locationId, classId, from, to }: { locationId?: string; classId?: string } & Partial<DateRange>,
): Promise<Slot[]> {
  let classes = visibleClasses(db, caller).select('classes.id').where('archived', '=', 0);
  if (locationId) classes = classes.where('locationId', '=', locationId);
  if (classId) classes = classes.where('classes.id', '=', classId);
  let slots = named(db)
    .where('classId', 'in', classes)
    .where((eb) => (from ? eb('removed', '=', 0).or('until', '>=', from) : eb('removed', '=', 0)));
  if (to) slots = slots.where((eb) => eb('since', 'is', null).or('since', '<=', to));
  const byStart = groupBy(await slots.orderBy('classId').execute(), (slot) => `${slot.weekday} ${slot.startTime}`);
  return [...byStart.keys()].sort().flatMap((start) => byStart.get(start) ?? []);
}

/** The members who can see a class: its teachers, and the managers. */
export const staffOfClass = (db: Scope, classId: string) =>
  db
    .from('members')
    .where((eb) =>
      eb.or([
        eb('role', '=', 'manager'),
        eb('members.id', 'in', db.from('classTeachers').select('memberId').where('classId', '=', classId)),
      ]),
    );

/** Names only. An invited member has no name yet, and the address is for managers. */
export async function listTeachers(db: Scope, caller: Staff, classId: string | undefined) {
  const rows = await (classId ? staffOfClass(db, classId) : db.from('members'))
    .leftJoin('users', 'users.id', 'members.userId')
    .select(['members.id', 'members.email', 'users.name'])
    .where('status', 'in', caller.role === 'manager' ? ['active', 'invited'] : ['active'])
    .orderBy('members.id')
    .execute();
  return rows.map(({ id, name, email }) => ({ id, name: name ?? email }));
}

/** A teacher's slots in the classes that are not archived, with each class's name and zone. */
export const loadLessonsOf = (db: Scope, teacherId: string) =>
  liveSlots(db)
    .innerJoin('classes', 'classes.id', 'slots.classId')
    .innerJoin('locations', 'locations.id', 'classes.locationId')
    .select([
      'slots.id',
      'classId',
      'weekday',
      'startTime',
      'endTime',
      'subject',
      'classes.name as className',
      'timeZone',
    ])
    .where('teacherId', '=', teacherId)
    .where('archived', '=', 0)
    .orderBy('startTime')
    .execute();

export async function hasAttendance(db: Scope, { id, classId }: Pick<Slot, 'id' | 'classId'>) {
  const record = await db
    .from('attendanceRecords')
    .select('date')
    .where('classId', '=', classId)
    .where('inLesson', '=', 1)
    .where('slotId', '=', id)
    .where('status', 'is not', null)
    .limit(1)
    .executeTakeFirst();
  return record !== undefined;
}
