import { isEnrolled } from '@rollbook/core/attendance/records';
import type { Register, RegisterChild, RegisterSlot } from '@rollbook/core/attendance/schema';
import type { Bookings } from '@rollbook/core/children/bookings';
import type { Weekdays } from '@rollbook/core/institution/schema';
import { groupBy, unique } from '@rollbook/core/shared/collections';
import { earliest, END_OF_TIME, isWithin, type DateRange, type LocalDate } from '@rollbook/core/shared/dates';
import { sql } from 'kysely';
import type { ClassAccess } from '#features/classes/access';
import { lastDayOfChild, loadClassEnrolments } from '#features/enrolments/queries';
import { weekdaysOf } from '#features/institution/queries';
import { isAmong } from '#platform/database/batches';
import { prepared } from '#platform/database/prepared';
import type { Scope } from '#platform/database/scope';
import { loadClassRows, loadGuestRows, loadRowsHeldElsewhere } from '../records/queries';
import { holderOf, marksOf, type RecordRow } from '../records/rows';
import { loadRegisterRequests } from '../requests/queries';

const childrenWithContacts = prepared((db, args: { childIds: string }) =>
  db
    .from('children')
    .leftJoin('childParents', 'childParents.childId', 'children.id')
    .leftJoin('parents', 'parents.id', 'childParents.parentId')
    .select(['children.id', 'firstName', 'lastName', 'birthDate', 'parentId', 'name', 'email', 'phone'])
    .select(['bookings', 'careNote', lastDayOfChild.as('lastDay')])
    .where(isAmong(db, 'children.id', args.childIds))
    .orderBy('children.id')
    .orderBy('position'),
);

const closuresSince = prepared((db, args: { locationId: string; from: LocalDate }) =>
  db
    .from('closures')
    .select(['id', 'from', 'to', 'name'])
    .where('locationId', '=', args.locationId)
    .where('to', '>=', args.from)
    .orderBy('from'),
);

// With a parameter for the status, SQLite would plan this query again at each call, to see if a partial index fits.
const isActiveMember = sql<boolean>`members.status = 'active'`;

const slotsOf = prepared((db, args: { classId: string }) =>
  db
    .from('slots')
    .leftJoin('members', (join) => join.onRef('members.id', '=', 'slots.teacherId').on(isActiveMember))
    .leftJoin('users', 'users.id', 'members.userId')
    .select([
      'slots.id',
      'weekday',
      'startTime',
      'endTime',
      'subject',
      'teacherId',
      'users.name as teacherName',
      'remoteUrl',
    ])
    .where('classId', '=', args.classId)
    .where('removed', '=', 0)
    .orderBy('weekday')
    .orderBy('startTime'),
);

/** What a class may know of each child on its register. */
interface Standpoint {
  spansOf: (childId: string) => RegisterChild['spans'];
  guests: Map<string, string>;
  /** Whether the child is in the class's care today, or will be. */
  isInCare: (childId: string) => boolean;
}

async function loadRegisterChildren(db: Scope, childIds: string[], { spansOf, guests, isInCare }: Standpoint) {
  const listed = new Map<string, RegisterChild>();
  for (const row of await childrenWithContacts(db, { childIds: JSON.stringify(childIds) })) {
    const { id, firstName, lastName, birthDate, parentId, name, email, phone } = row;
    const spans = spansOf(id);
    const child = listed.get(id) ?? {
      id,
      firstName,
      lastName,
      birthDate,
      spans,
      lastDay: spans.length > 0 ? row.lastDay : null,
      bookings: spans.length > 0 ? (JSON.parse(row.bookings) as Bookings) : [],
      contacts: [],
      careNote: isInCare(id) ? row.careNote : null,
      guestFrom: guests.get(id) ?? null,
    };
    listed.set(id, child);
    if (parentId && name && isInCare(id)) child.contacts.push({ id: parentId, name, email, phone });
  }
  return [...listed.values()];
}

/** The children handed to a class today, each with the name of the own class, and their marks without note or author. */
async function loadGuests(db: Scope, classId: string, today: LocalDate) {
  const marks = marksOf(await loadGuestRows(db, classId, today)).map((mark) => ({
    ...mark,
    note: null,
    userId: null,
    deviceId: '',
    fillId: null,
  }));
  const homes =
    marks.length > 0
      ? await db
          .from('classes')
          .select(['id', 'name'])
          .where('id', 'in', unique(marks.map((mark) => mark.classId)))
          .execute()
      : [];
  return {
    marks,
    homes: new Map(marks.map((mark) => [mark.childId, homes.find(({ id }) => id === mark.classId)?.name ?? ''])),
  };
}

async function loadFormerSlots(db: Scope, classId: string, rows: RecordRow[], slots: RegisterSlot[]) {
  const ids = unique(
    rows.filter((row) => row.inLesson && !slots.some(({ id }) => id === row.slotId)).map((row) => row.slotId),
  );
  if (ids.length === 0) return [];
  return db
    .from('slots')
    .select(['id', 'startTime', 'subject'])
    .where('classId', '=', classId)
    .where('id', 'in', ids)
    .execute();
}

/** The version was read before the rest, so a copy never claims to be newer than it is. */
export async function loadRegister(
  db: Scope,
  group: Pick<ClassAccess, 'id' | 'version' | 'locationId' | 'today' | keyof Weekdays>,
  { from, to }: DateRange,
): Promise<Register> {
  const { id: classId, today } = group;
  const requests = await loadRegisterRequests(db, classId, from);
  const rows = await loadClassRows(db, classId, { from, to });
  rows.push(...(await loadRowsHeldElsewhere(db, classId, { from, to })));
  const guests = isWithin(today, { from, to })
    ? await loadGuests(db, classId, today)
    : { marks: [], homes: new Map<string, string>() };
  const since = earliest([from, ...requests.map((request) => request.from)]);
  const enrolments = await loadClassEnrolments(db, classId, { from: since, to: END_OF_TIME });
  const reaching = (date: LocalDate) => enrolments.filter((each) => each.to === null || each.to >= date);
  const byChild = groupBy(enrolments, (each) => each.childId);
  const spansOf = (childId: string) => (byChild.get(childId) ?? []).map((span) => ({ from: span.from, to: span.to }));
  const heldToday = rows.filter((row) => row.date === today && !row.inLesson && holderOf(row) === classId);
  const inCare = new Set([...reaching(today), ...heldToday, ...guests.marks].map((each) => each.childId));
  const childIds = unique([...reaching(from), ...rows, ...requests, ...guests.marks].map((each) => each.childId));
  const isKept = (row: RecordRow) =>
    row.stamp === null &&
    !row.inLesson &&
    (row.classId !== classId || !isEnrolled({ spans: spansOf(row.childId) }, row.date));
  const slots = await slotsOf(db, { classId });
  return {
    classId,
    version: group.version,
    from,
    to,
    children: await loadRegisterChildren(db, childIds, {
      spansOf,
      guests: guests.homes,
      isInCare: (id) => inCare.has(id),
    }),
    marks: [...marksOf(rows), ...guests.marks],
    keptDays: rows.filter(isKept).map(({ childId, date, classId }) => ({ childId, date, classId })),
    requests,
    ...weekdaysOf(group),
    closures: await closuresSince(db, { locationId: group.locationId, from }),
    slots,
    formerSlots: await loadFormerSlots(db, classId, rows, slots),
  };
}
