import type { Pupil, Register } from '@rollbook/core/attendance/schema';
import { groupBy, unique } from '@rollbook/core/shared/collections';
import type { DateRange, LocalDate } from '@rollbook/core/shared/dates';
import type { ClassAccess } from '#features/classes/access';
import { weekdaysOf } from '#features/institution/workspace';
import { loadRegisterRequests } from '#features/requests/queries';
import { isAmong } from '#platform/database/batches';
import { prepared } from '#platform/database/prepared';
import type { Scope } from '#platform/database/scope';
import { loadClassEnrolments } from './enrolments';
import { loadClassMarks, loadMarksHeldElsewhere } from './marks';

const END_OF_TIME = '9999-12-31';

const childrenWithContacts = prepared((db, args: { childIds: string }) =>
  db
    .from('children')
    .leftJoin('childParents', 'childParents.childId', 'children.id')
    .leftJoin('parents', 'parents.id', 'childParents.parentId')
    .select(['children.id', 'firstName', 'lastName', 'birthDate', 'parentId', 'name', 'email', 'phone'])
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

const lessonsOf = prepared((db, args: { classId: string }) =>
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

async function loadPupils(db: Scope, childIds: string[], spansOf: (childId: string) => Pupil['spans']) {
  const pupils = new Map<string, Pupil>();
  for (const row of await childrenWithContacts(db, { childIds: JSON.stringify(childIds) })) {
    const { id, firstName, lastName, birthDate, parentId, name, email, phone } = row;
    const pupil = pupils.get(id) ?? { id, firstName, lastName, birthDate, spans: spansOf(id), contacts: [] };
    pupils.set(id, pupil);
    if (parentId && name) pupil.contacts.push({ id: parentId, name, email, phone });
  }
  return [...pupils.values()];
}

/** The version was read before the rest, so a copy never claims to be newer than it is. */
export async function loadRegister(db: Scope, place: ClassAccess, { from, to }: DateRange): Promise<Register> {
  const classId = place.id;
  const requests = await loadRegisterRequests(db, classId, from);
  const marks = await loadClassMarks(db, classId, { from, to });
  marks.push(...(await loadMarksHeldElsewhere(db, classId, { from, to })));
  const since = requests.reduce((earliest, request) => (request.from < earliest ? request.from : earliest), from);
  const enrolments = await loadClassEnrolments(db, classId, { from: since, to: END_OF_TIME });
  const current = enrolments.filter((each) => each.to === null || each.to >= from);
  const byChild = groupBy(enrolments, (each) => each.childId);
  const childIds = unique([...current, ...marks, ...requests].map((each) => each.childId));
  const spansOf = (childId: string) => (byChild.get(childId) ?? []).map((span) => ({ from: span.from, to: span.to }));
  return {
    classId,
    version: place.version,
    from,
    to,
    children: await loadPupils(db, childIds, spansOf),
    marks,
    requests,
    ...weekdaysOf(place),
    closures: await closuresSince(db, { locationId: place.locationId, from }),
    slots: await lessonsOf(db, { classId }),
  };
}
