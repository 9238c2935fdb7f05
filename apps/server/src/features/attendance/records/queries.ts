import type { Counts } from '@rollbook/core/attendance/records';
import type { AttendanceRecord } from '@rollbook/core/attendance/schema';
import { unique } from '@rollbook/core/shared/collections';
import type { DateRange, LocalDate } from '@rollbook/core/shared/dates';
import { sql } from 'kysely';
import { enrolmentsIn, isEnrolledOn } from '#features/enrolments/queries';
import { isAmong, textsOf } from '#platform/database/batches';
import { prepared } from '#platform/database/prepared';
import { Scope } from '#platform/database/scope';
import type { Flag } from '#platform/database/tables';
import { RECORD_COLUMNS, recordsOf, SHOWN_COLUMNS, type RecordRow, type ShownRow } from './rows';

const COUNTED = ['present', 'absent', 'excluded'] as const;

const rowsIn = (db: Scope, { from, to }: DateRange) =>
  db.from('attendanceRecords').where('date', '>=', from).where('date', '<=', to);

/** Naming every value of the index's middle columns lets it go straight to the dates. */
const rowsOfClass = (db: Scope, args: DateRange & { classId: string }, inLesson: Flag[] = [0, 1]) =>
  rowsIn(db, args)
    .where('classId', '=', args.classId)
    .where('inLesson', 'in', inLesson)
    .where('counted', 'in', [...COUNTED, 'none']);

const ofClass = prepared((db, args: DateRange & { classId: string }) => rowsOfClass(db, args).select(RECORD_COLUMNS));

const writtenSince = prepared((db, args: DateRange & { classId: string; version: number }) =>
  rowsOfClass(db, args).select(RECORD_COLUMNS).where('version', '>', args.version),
);

const ofChildren = prepared((db, args: DateRange & { childIds: string }) =>
  rowsIn(db, args)
    .select(RECORD_COLUMNS)
    .where(isAmong(db, 'childId', args.childIds)),
);

const heldElsewhere = prepared((db, args: DateRange & { classId: string }) =>
  enrolmentsIn(db, args)
    .crossJoin('attendanceRecords as held')
    .select(RECORD_COLUMNS.map((name) => `held.${name}` as const))
    .where('enrolments.classId', '=', args.classId)
    .whereRef('held.childId', '=', 'enrolments.childId')
    .where('held.date', '>=', args.from)
    .where('held.date', '<=', args.to)
    .where('held.classId', '<>', args.classId)
    .where(isEnrolledOn('held.date')),
);

/** The rows that a class holds, tombstones included. */
export const loadClassRows = (db: Scope, classId: string, { from, to }: DateRange): Promise<RecordRow[]> =>
  ofClass(db, { classId, from, to });

/** The rows of a class whose marks were written after a version. */
export const loadRowsSince = (
  db: Scope,
  classId: string,
  { from, to }: DateRange,
  version: number,
): Promise<RecordRow[]> => writtenSince(db, { classId, from, to, version });

/** These children's rows, whichever class holds them. */
export const loadChildRows = (db: Scope, childIds: string[], { from, to }: DateRange): Promise<RecordRow[]> =>
  ofChildren(db, { childIds: JSON.stringify(childIds), from, to });

/** Rows that another class holds for days enrolled in this one, as a back-dated move leaves them. */
export const loadRowsHeldElsewhere = (db: Scope, classId: string, { from, to }: DateRange): Promise<RecordRow[]> =>
  heldElsewhere(db, { classId, from, to });

const handedTo = prepared((db, args: { classId: string; date: LocalDate }) =>
  db
    .from('attendanceRecords')
    .select(RECORD_COLUMNS)
    .where('handedTo', '=', args.classId)
    .where('date', '=', args.date)
    .where('classId', '<>', args.classId),
);

/** The rows of the children whom other classes handed to this one on a date. */
export const loadGuestRows = (db: Scope, classId: string, date: LocalDate): Promise<RecordRow[]> =>
  handedTo(db, { classId, date });

/** The classes to which these have handed children since a date. */
export async function loadReceivers(db: Scope, classIds: string[], since: LocalDate): Promise<string[]> {
  const rows = await db
    .from('classes')
    .crossJoin('attendanceRecords as handed')
    .select('classes.id')
    .distinct()
    .whereRef('handed.handedTo', '=', 'classes.id')
    .where('handed.date', '>=', since)
    // The concatenation keeps SQLite on the small index of hand-overs.
    .where(sql`"handed"."classId" || ''`, 'in', textsOf(db, JSON.stringify(classIds)))
    .execute();
  return rows.map(({ id }) => id);
}

/** The children who have a row of a whole day in a class. */
export const loadChildrenWithRecords = async (db: Scope, classId: string, { from, to }: DateRange) =>
  (await rowsOfClass(db, { classId, from, to }, [0]).select('childId').distinct().execute()).map((row) => row.childId);

/** The lessons of a class in which anybody is marked. */
export const loadLessonsTaken = (db: Scope, classId: string, { from, to }: DateRange) =>
  rowsOfClass(db, { classId, from, to }, [1])
    .select(['classId', 'date', 'slotId'])
    .distinct()
    .where('markStatus', 'is not', null)
    .execute();

export const hasRecordsBefore = async (db: Scope, classId: string, date: LocalDate) =>
  (await db
    .from('attendanceRecords')
    .select('date')
    .where('classId', '=', classId)
    .where('counted', '<>', 'none')
    .where('date', '<', date)
    .limit(1)
    .executeTakeFirst()) !== undefined;

const notesOf = prepared((db, args: { ids: string }) =>
  db
    .from('absenceRequests')
    .select(['id', 'note'])
    .where(isAmong(db, 'id', args.ids)),
);

/** The records of these rows, with the notes that their requests give them. */
export async function withRequestNotes(db: Scope, rows: ShownRow[]): Promise<AttendanceRecord[]> {
  const ids = unique(rows.flatMap((row) => (!row.markStatus && row.requestId) || []));
  return recordsOf(rows, ids.length > 0 ? await notesOf(db, { ids: JSON.stringify(ids) }) : []);
}

const shownOfClass = prepared((db, args: DateRange & { classId: string }) =>
  rowsOfClass(db, args).select(SHOWN_COLUMNS),
);

export const loadClassRecords = async (db: Scope, classId: string, { from, to }: DateRange) =>
  withRequestNotes(db, await shownOfClass(db, { classId, from, to }));

const countsOfClasses = prepared((db, { from, to, classIds }: DateRange & { classIds: string }) => {
  // Each count reads one range of the index, and nothing else.
  const count = (inLesson: Flag, counted: keyof Counts) =>
    sql<number>`(select count(*) from "attendanceRecords" where "classId" = classes.id
      and "inLesson" = ${sql.lit(inLesson)} and counted = ${sql.lit(counted)} and date between ${from} and ${to})`;
  return db
    .from('classes')
    .select('id')
    .select(COUNTED.map((counted) => count(0, counted).as(counted)))
    .select(COUNTED.map((counted) => count(1, counted).as(`${counted}InLessons`)))
    .where(isAmong(db, 'id', classIds));
});

/** How many records of whole days and of lessons each class holds in a period. */
export async function countRecords(db: Scope, classIds: string[], { from, to }: DateRange) {
  const rows = await countsOfClasses(db, { from, to, classIds: JSON.stringify(classIds) });
  return rows.map((row) => ({
    classId: row.id,
    days: { present: row.present, absent: row.absent, excluded: row.excluded },
    lessons: { present: row.presentInLessons, absent: row.absentInLessons, excluded: row.excludedInLessons },
  }));
}
