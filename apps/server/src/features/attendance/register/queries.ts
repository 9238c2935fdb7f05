import { isEnrolled } from '@rollbook/core/attendance/records';
import type { Register, RegisterChild } from '@rollbook/core/attendance/schema';
import type { Weekdays } from '@rollbook/core/institution/schema';
import { groupBy, unique } from '@rollbook/core/shared/collections';
import { earliest, END_OF_TIME, type DateRange, type LocalDate } from '@rollbook/core/shared/dates';
import type { ClassAccess } from '#features/classes/access';
import { lastDayOfChild, loadClassEnrolments } from '#features/enrolments/queries';
import { weekdaysOf } from '#features/institution/queries';
import { isAmong } from '#platform/database/batches';
import { prepared } from '#platform/database/prepared';
import type { Scope } from '#platform/database/scope';
import { loadClassRows, loadRowsHeldElsewhere } from '../records/queries';
import { marksOf, type RecordRow } from '../records/rows';
import { loadRegisterRequests } from '../requests/queries';

const childrenWithContacts = prepared((db, args: { childIds: string }) =>
  db
    .from('children')
    .leftJoin('childParents', 'childParents.childId', 'children.id')
    .leftJoin('parents', 'parents.id', 'childParents.parentId')
    .select(['children.id', 'firstName', 'lastName', 'birthDate', 'parentId', 'name', 'email', 'phone'])
    .select(lastDayOfChild.as('lastDay'))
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

const slotsOf = prepared((db, args: { classId: string }) =>
  db
    .from('slots')
    .leftJoin('members', (join) => join.onRef('members.id', '=', 'slots.teacherId').on('members.status', '=', 'active'))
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

async function loadRegisterChildren(
  db: Scope,
  childIds: string[],
  spansOf: (childId: string) => RegisterChild['spans'],
) {
  const listed = new Map<string, RegisterChild>();
  for (const row of await childrenWithContacts(db, { childIds: JSON.stringify(childIds) })) {
    const { id, firstName, lastName, birthDate, lastDay, parentId, name, email, phone } = row;
    const entry = listed.get(id) ?? { id, firstName, lastName, birthDate, spans: spansOf(id), lastDay, contacts: [] };
    listed.set(id, entry);
    if (parentId && name) entry.contacts.push({ id: parentId, name, email, phone });
  }
  return [...listed.values()];
}

/** The version was read before the rest, so a copy never claims to be newer than it is. */
export async function loadRegister(
  db: Scope,
  group: Pick<ClassAccess, 'id' | 'version' | 'locationId' | keyof Weekdays>,
  { from, to }: DateRange,
): Promise<Register> {
  const classId = group.id;
  const requests = await loadRegisterRequests(db, classId, from);
  const rows = await loadClassRows(db, classId, { from, to });
  rows.push(...(await loadRowsHeldElsewhere(db, classId, { from, to })));
  const since = earliest([from, ...requests.map((request) => request.from)]);
  const enrolments = await loadClassEnrolments(db, classId, { from: since, to: END_OF_TIME });
  const current = enrolments.filter((each) => each.to === null || each.to >= from);
  const byChild = groupBy(enrolments, (each) => each.childId);
  const childIds = unique([...current, ...rows, ...requests].map((each) => each.childId));
  const spansOf = (childId: string) => (byChild.get(childId) ?? []).map((span) => ({ from: span.from, to: span.to }));
  const isKept = (row: RecordRow) =>
    row.stamp === null &&
    !row.inLesson &&
    (row.classId !== classId || !isEnrolled({ spans: spansOf(row.childId) }, row.date));
  return {
    classId,
    version: group.version,
    from,
    to,
    children: await loadRegisterChildren(db, childIds, spansOf),
    marks: marksOf(rows),
    keptDays: rows.filter(isKept).map(({ childId, date, classId }) => ({ childId, date, classId })),
    requests,
    ...weekdaysOf(group),
    closures: await closuresSince(db, { locationId: group.locationId, from }),
    slots: await slotsOf(db, { classId }),
  };
}
