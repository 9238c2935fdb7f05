import type { Reason, RequestApproval } from '@rollbook/core/attendance/schema';
import type { DateRange } from '@rollbook/core/shared/dates';
import { sql, type Expression, type SqlBool } from 'kysely';
import { isEnrolledOn } from '#features/attendance/enrolments';
import { WHOLE_DAY } from '#features/attendance/migration';
import { textsOf } from '#platform/database/batches';
import { prepared } from '#platform/database/prepared';
import type { Scope } from '#platform/database/scope';
import type { Flag } from '#platform/database/tables';

/**
 * How many records share these facts. SQL only counts: what the facts mean is the core rule's business.
 * Groups without an `approval` count every mark. Those with one count requested days, and so some marks again.
 */
export interface Group {
  classId: string | null;
  inLesson: Flag;
  approval: RequestApproval | null;
  askedReason: Reason | null;
  markReason: Reason | null;
  present: number;
  absent: number;
  unmarked: number;
}

/** Marks are counted by `classIds`, and requested days by the class that their child is in now, `homeIds`. */
type Args = DateRange & { classIds: string; homeIds: string };

const wholeDay = sql.lit(WHOLE_DAY);
const isMarked = sql<boolean>`marks.status is not null`;

const marksOfSlot = (classId: string, slotId: Expression<unknown>, { from, to }: DateRange, status: string) =>
  sql<number>`(select count(*) from marks where "classId" = ${sql.ref(classId)} and "slotId" = ${slotId}
    and status = ${sql.lit(status)} and date between ${from} and ${to})`;

/** Reads nothing but the marks' index. */
function everyMark(db: Scope, args: Args, inLesson: boolean) {
  const owners = inLesson ? db.from('slots') : db.from('classes');
  const [classId, slotId] = inLesson ? ['slots.classId', sql.ref('slots.id')] : ['classes.id', wholeDay];
  return (owners as ReturnType<typeof db.from<'classes'>>)
    .select([
      sql.ref(classId).as('classId'),
      sql.lit(Number(inLesson)).as('inLesson'),
      ...['approval', 'askedReason', 'markReason'].map((name) => sql`cast(null as text)`.as(name)),
      ...['present', 'absent'].map((status) => marksOfSlot(classId, slotId, args, status).as(status)),
      sql.lit(0).as('unmarked'),
    ])
    .where(sql.ref(classId), 'in', textsOf(db, args.classIds));
}

const requestedDays = (db: Scope, { from, to, homeIds }: Args) =>
  db
    .from('classes')
    .crossJoin('children')
    .crossJoin('requestDays')
    .where('classes.id', 'in', textsOf(db, homeIds))
    .whereRef('children.classId', '=', 'classes.id')
    .whereRef('requestDays.childId', '=', 'children.id')
    .where('requestDays.date', '>=', from)
    .where('requestDays.date', '<=', to);

const herMark = sql<SqlBool>`marks."childId" = "requestDays"."childId" and marks.date = "requestDays".date and ${isMarked}`;
const herClass = sql<SqlBool>`enrolments."childId" = "requestDays"."childId" and ${isEnrolledOn('requestDays.date')}`;

const factsOf = (classId: Expression<unknown>, inLesson: Flag) => [
  sql`${classId}`.as('classId'),
  sql.lit(inLesson).as('inLesson'),
  sql.ref('requestDays.approval').as('approval'),
  sql.ref('requestDays.reason').as('askedReason'),
  sql.ref('marks.reason').as('markReason'),
  ...['present', 'absent'].map((status) => sql`count(*) filter (where marks.status = ${sql.lit(status)})`.as(status)),
  sql`count(*) filter (where marks.status is null)`.as('unmarked'),
];
const FACTS = sql`1, 3, 4, 5`;

const requestedWholeDays = (db: Scope, args: Args) =>
  requestedDays(db, args)
    .leftJoin('marks', (join) => join.on(herMark).on('marks.slotId', '=', wholeDay))
    .select(factsOf(sql`coalesce(marks."classId", (select "classId" from enrolments where ${herClass}))`, 0))
    .groupBy(FACTS);

const requestedMarkedLessons = (db: Scope, args: Args) =>
  requestedDays(db, args)
    .innerJoin('marks', (join) => join.on(herMark).on('marks.slotId', '>', wholeDay))
    .select(factsOf(sql.ref('marks.classId'), 1))
    .groupBy(FACTS);

/** A request counts in each lesson whose register was taken that day. */
const requestedUnmarkedLessons = (db: Scope, args: Args) =>
  requestedDays(db, args)
    .innerJoin('enrolments', (join) => join.on(herClass))
    .innerJoin('slots', 'slots.classId', 'enrolments.classId')
    .leftJoin('marks', (join) => join.on(herMark).onRef('marks.slotId', '=', 'slots.id'))
    .where('marks.status', 'is', null)
    .where(
      sql<boolean>`exists (select 1 from marks taken where taken."classId" = slots."classId"
        and taken."slotId" = slots.id and taken.status in ('present', 'absent') and taken.date = "requestDays".date)`,
    )
    .select(factsOf(sql.ref('enrolments.classId'), 1))
    .groupBy(FACTS);

/** One statement, so that all the parts see the same moment. */
const together = (db: Scope, parts: Expression<unknown>[]) => {
  const selects = parts.map((part) => sql`select * from ${part} as part`);
  return { compile: () => sql<Group>`${sql.join(selects, sql` union all `)}`.compile(db.unscoped) };
};

const dayParts = (db: Scope, args: Args) => [everyMark(db, args, false), requestedWholeDays(db, args)];

const ofDays = prepared((db, args: Args) => together(db, dayParts(db, args)));

const ofDaysAndLessons = prepared((db, args: Args) =>
  together(db, [
    ...dayParts(db, args),
    everyMark(db, args, true),
    requestedMarkedLessons(db, args),
    requestedUnmarkedLessons(db, args),
  ]),
);

/** A requested day may belong to a class that its child has left, so the answer may name other classes too. */
export const countGroups = (
  db: Scope,
  classIds: string[],
  homeIds: string[],
  period: DateRange,
  hasLessons: boolean,
): Promise<Group[]> =>
  (hasLessons ? ofDaysAndLessons : ofDays)(db, {
    ...period,
    classIds: JSON.stringify(classIds),
    homeIds: JSON.stringify(homeIds),
  });
