import type { OwnChild } from '@rollbook/core/attendance/requests/schema';
import type { AbsenceRequest } from '@rollbook/core/attendance/schema';
import { dateIn, isWithin, type DateRange, type LocalDate } from '@rollbook/core/shared/dates';
import { sql, type Expression, type InferResult } from 'kysely';
import { visibleClasses } from '#features/classes/access';
import { allEnrolments } from '#features/enrolments/queries';
import { isAmong } from '#platform/database/batches';
import { prepared } from '#platform/database/prepared';
import type { Scope } from '#platform/database/scope';
import type { Staff } from '#platform/http/callers';

const PAGE_SIZE = 500;

/** Requests with their people's names. Narrow it, and pass each row to `toRequest`. */
export const selectRequests = (db: Scope) =>
  db
    .from('absenceRequests')
    .leftJoin('parents', 'parents.id', 'absenceRequests.parentId')
    .leftJoin('users', 'users.id', 'absenceRequests.decidedBy')
    .select([
      'absenceRequests.id',
      'absenceRequests.childId',
      'parentId',
      'parents.name as parentName',
      'absenceRequests.from',
      'absenceRequests.to',
      'days',
      'reason',
      'note',
      'approval',
      'users.name as decidedByName',
      'continuesId',
      'decidedAt',
      'decisionNote',
      'absenceRequests.createdAt',
    ]);

type Requests = ReturnType<typeof selectRequests>;

export const toRequest = (row: InferResult<Requests>[number]): AbsenceRequest => ({
  ...row,
  days: JSON.parse(row.days) as LocalDate[],
});

export async function findRequest(db: Scope, id: string): Promise<AbsenceRequest | undefined> {
  const row = await selectRequests(db).where('absenceRequests.id', '=', id).executeTakeFirst();
  return row && toRequest(row);
}

/** The ids of requests, each joined as `asked` to the enrolments that share a day with its range. */
const enrolledRequestIds = (db: Scope) =>
  allEnrolments(db)
    .crossJoin('absenceRequests as asked')
    .select('asked.id')
    .whereRef('asked.childId', '=', 'enrolments.childId')
    .whereRef('asked.to', '>=', 'enrolments.from')
    .where((eb) => eb.or([eb('enrolments.to', 'is', null), eb('asked.from', '<=', eb.ref('enrolments.to'))]));

/** The ids of requests by their stored records, which stay in their class after a back-dated move or leaving. */
const recordedRequestIds = (db: Scope) =>
  db
    .from('attendanceRecords')
    .select(sql<string>`"requestId"`.as('id'))

    // As a range, this makes both engines choose the small index of requested days.
    .where('requestId', '>', sql.lit(''));

/** The ids of the requests that belong to any of these classes, for all children or for one. */
export function requestIdsOfClasses(db: Scope, classIds: Expression<{ id: string }>, childId?: string) {
  const enrolled = enrolledRequestIds(db).where(sql<boolean>`enrolments."classId" in ${classIds}`);
  const recorded = recordedRequestIds(db).where(sql<boolean>`"classId" in ${classIds}`);
  return childId
    ? enrolled.where('enrolments.childId', '=', childId).union(recorded.where('childId', '=', childId))
    : enrolled.union(recorded);
}

const live = prepared((db, args: DateRange & { childIds: string }) =>
  selectRequests(db)
    .where(isAmong(db, 'absenceRequests.childId', args.childIds))
    .where('absenceRequests.to', '>=', args.from)
    .where('absenceRequests.from', '<=', args.to)
    .where('approval', 'in', ['requested', 'approved']),
);

/** These children's waiting and approved requests whose range shares a day with a period. */
export const loadLiveRequests = async (db: Scope, childIds: string[], { from, to }: DateRange) =>
  (await live(db, { childIds: JSON.stringify(childIds), from, to })).map(toRequest);

const ofRegister = prepared((db, args: { classId: string; from: LocalDate }) =>
  selectRequests(db)
    .where(
      'absenceRequests.id',
      'in',
      enrolledRequestIds(db)
        .where('enrolments.classId', '=', args.classId)
        .where((eb) => eb.or([eb('asked.to', '>=', args.from), eb('asked.approval', '=', 'requested')]))
        .union(
          recordedRequestIds(db)
            .where('classId', '=', args.classId)
            .where((eb) => eb('date', '>=', args.from).or('attendanceRecords.approval', '=', 'requested')),
        ),
    )
    .orderBy('absenceRequests.from')
    .orderBy('absenceRequests.createdAt'),
);

/** A class's waiting requests, and the others that end on or after a date. */
export const loadRegisterRequests = async (db: Scope, classId: string, from: LocalDate) =>
  (await ofRegister(db, { classId, from })).map(toRequest);

/** The waiting come first, soonest on top; then the rest, latest on top. */
async function pageOf(requests: Requests, offset = 0): Promise<{ items: AbsenceRequest[]; next?: string }> {
  const rows = await requests
    .orderBy(sql`case when approval = 'requested' then "absenceRequests"."from" end`, (by) => by.asc().nullsLast())
    .orderBy('absenceRequests.from', 'desc')
    .orderBy('absenceRequests.createdAt', 'desc')
    .orderBy('absenceRequests.id')
    .limit(PAGE_SIZE + 1)
    .offset(offset)
    .execute();
  const items = rows.slice(0, PAGE_SIZE).map(toRequest);
  return rows.length > PAGE_SIZE ? { items, next: String(offset + PAGE_SIZE) } : { items };
}

type Filter = Partial<Pick<AbsenceRequest, 'childId' | 'approval' | 'from'> & { classId: string; next: number }>;

/** The requests of the classes that a member may see. */
export function listRequests(db: Scope, caller: Staff, { classId, childId, approval, from, next }: Filter) {
  let classIds = visibleClasses(db, caller).select('classes.id');
  if (classId) classIds = classIds.where('classes.id', '=', classId);
  let requests = selectRequests(db).where('absenceRequests.id', 'in', requestIdsOfClasses(db, classIds, childId));
  if (approval) requests = requests.where('approval', '=', approval);
  if (from) requests = requests.where('absenceRequests.to', '>=', from);
  return pageOf(requests, next);
}

const childIdsOf = (db: Scope, parentId: string) =>
  db.from('childParents').select('childParents.childId').where('childParents.parentId', '=', parentId);

/** A request that staff recorded in nobody's name carries a staff note, which is not for the family. */
export const forFamily = (request: AbsenceRequest): AbsenceRequest =>
  request.parentId ? request : { ...request, note: null };

/** The requests for a parent's children, whoever made them. */
export async function listFamilyRequests(db: Scope, parentId: string, next?: number) {
  const page = await pageOf(selectRequests(db).where('absenceRequests.childId', 'in', childIdsOf(db, parentId)), next);
  return { ...page, items: page.items.map(forFamily) };
}

export const isContactOf = async (db: Scope, parentId: string, childId: string) =>
  (await childIdsOf(db, parentId).where('childId', '=', childId).execute()).length > 0;

/** A parent's children, each with the class of today, or else of the latest enrolment. */
export async function listOwnChildren(db: Scope, parentId: string, now: Date): Promise<OwnChild[]> {
  const rows = await allEnrolments(db)
    .innerJoin('children', 'children.id', 'enrolments.childId')
    .innerJoin('classes', 'classes.id', 'enrolments.classId')
    .innerJoin('locations', 'locations.id', 'classes.locationId')
    .select(['children.id', 'firstName', 'lastName', 'enrolments.classId', 'classes.name as className'])
    .select(['timeZone', 'from', 'to'])
    .where('enrolments.childId', 'in', childIdsOf(db, parentId))
    .orderBy('birthDate')
    .orderBy('firstName')
    .orderBy('from')
    .execute();
  const children = new Map<string, OwnChild>();
  const settled = new Set<string>();
  for (const { timeZone, from, to, ...child } of rows) {
    const today = dateIn(timeZone, now);
    if (!settled.has(child.id)) children.set(child.id, { ...child, today, enrolled: to === null || to >= today });
    if (isWithin(today, { from, to })) settled.add(child.id);
  }
  return [...children.values()];
}
