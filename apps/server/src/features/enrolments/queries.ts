import { dateIn, type DateRange, type LocalDate } from '@rollbook/core/shared/dates';
import { sql } from 'kysely';
import { isAmong } from '#platform/database/batches';
import { prepared } from '#platform/database/prepared';
import type { Scope } from '#platform/database/scope';
import type { Tables } from '#platform/database/tables';

// Other features build their queries about enrolments from these.

export type ChildEnrolment = Omit<Tables['enrolments'], 'institutionId'>;

export const allEnrolments = (db: Scope) => db.from('enrolments');

/** The enrolments that hold on a day or begin after it. */
export const enrolledFrom = (db: Scope, date: LocalDate) =>
  allEnrolments(db).where((eb) => eb.or([eb('enrolments.to', 'is', null), eb('enrolments.to', '>=', date)]));

/** The enrolments that hold on a day. */
export const enrolledOn = (db: Scope, date: LocalDate) => enrolledFrom(db, date).where('enrolments.from', '<=', date);

/** The enrolments that share a day with a period. */
export const enrolmentsIn = (db: Scope, { from, to }: DateRange) =>
  enrolledFrom(db, from).where('enrolments.from', '<=', to);

/** The enrolments of a class, past and future. */
export const enrolmentsOfClass = (db: Scope, classId: string) =>
  allEnrolments(db).where('enrolments.classId', '=', classId);

/** The enrolments of a parent's children. */
export const familyEnrolments = (db: Scope, parentId: string) =>
  db
    .from('childParents')
    .innerJoin('enrolments', 'enrolments.childId', 'childParents.childId')
    .where('childParents.parentId', '=', parentId);

/** For a query on `children`: the day on which the child's last enrolment ends, or null. */
export const lastDayOfChild = sql<LocalDate | null>`(
  select e."to" from enrolments e where e."childId" = children.id order by e."from" desc limit 1)`;

/** Whether the joined enrolment holds on the date in that column. */
export const isEnrolledOn = (column: string) =>
  sql<boolean>`(enrolments."from" <= ${sql.ref(column)} and (enrolments."to" is null or enrolments."to" >= ${sql.ref(column)}))`;

const COLUMNS = ['childId', 'classId', 'from', 'to'] as const;

const ofClass = prepared((db, args: DateRange & { classId: string }) =>
  enrolmentsIn(db, args).select(COLUMNS).where('classId', '=', args.classId),
);

const ofChildren = prepared((db, args: DateRange & { childIds: string }) =>
  enrolmentsIn(db, args)
    .select(COLUMNS)
    .where(isAmong(db, 'childId', args.childIds)),
);

export const loadClassEnrolments = (db: Scope, classId: string, { from, to }: DateRange): Promise<ChildEnrolment[]> =>
  ofClass(db, { classId, from, to });

export const loadChildEnrolments = (
  db: Scope,
  childIds: string[],
  { from, to }: DateRange,
): Promise<ChildEnrolment[]> => ofChildren(db, { childIds: JSON.stringify(childIds), from, to });

/** These children's enrolments, in order of time. */
export const enrolmentsOf = (db: Scope, childIds: string[]) =>
  allEnrolments(db)
    .select(['childId', 'classId', 'from', 'to'])
    .where('childId', 'in', childIds)
    .orderBy('from')
    .execute();

/** For a query on `children`: the child's class today, else the one that the child will join. Null after a leaving. */
export async function presentClass(db: Scope, now: Date) {
  const locations = await db.from('locations').select(['id', 'timeZone']).execute();
  const days = locations.map(({ id, timeZone }) => sql`when ${id} then ${dateIn(timeZone, now)}`);
  return sql<string | null>`(
    select e."classId" from enrolments e join classes c on c.id = e."classId"
    where e."childId" = children.id and (e."to" is null or e."to" >= case c."locationId" ${sql.join(days, sql` `)} end)
    order by e."from" limit 1)`;
}
