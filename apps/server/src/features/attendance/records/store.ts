import { resolveDay, standingOf } from '@rollbook/core/attendance/records';
import type { AbsenceRequest, Mark } from '@rollbook/core/attendance/schema';
import { groupBy, unique } from '@rollbook/core/shared/collections';
import { isWithin, type DateRange, type LocalDate } from '@rollbook/core/shared/dates';
import { sql } from 'kysely';
import { loadTodays } from '#features/classes/queries';
import { loadChildEnrolments } from '#features/enrolments/queries';
import { cell } from '#platform/database/batches';
import { prepared } from '#platform/database/prepared';
import { WriteScope } from '#platform/database/scope';
import { loadLiveRequests } from '../requests/queries';
import { loadChildRows, loadLessonsTaken } from './queries';
import {
  holderOf,
  KEY_COLUMNS,
  keyOf,
  markOf,
  RECORD_COLUMNS,
  rowOf,
  VALUE_COLUMNS,
  WHOLE_DAY,
  type RecordKey,
  type RecordRow,
} from './rows';

const NUMBERS: string[] = ['inLesson', 'wentHome', 'stamp'];

const upsert = prepared((db, args: { rows: string; version: number | null }) => {
  const cells = RECORD_COLUMNS.map((name, at) => cell(at, NUMBERS.includes(name) ? 'bigint' : 'text'));
  const values = Object.fromEntries(VALUE_COLUMNS.map((name) => [name, sql.ref(`excluded.${name}`)]));
  const version = sql<number>`coalesce(excluded.version, "attendanceRecords".version)`;
  return db
    .insertJsonRows('attendanceRecords', [...RECORD_COLUMNS, 'version'], args.rows, [
      ...cells,
      sql`cast(${args.version} as integer)`,
    ])
    .onConflict((conflict) => conflict.columns(KEY_COLUMNS).doUpdateSet({ ...values, version }));
});

/** Stores rows. One with neither a record nor a mark's tombstone is deleted. Give the class's version with new marks. */
export async function storeRows(db: WriteScope, rows: RecordRow[], version: number | null = null) {
  const isEmpty = (row: RecordRow) => row.status === null && row.stamp === null;
  const kept = rows.filter((row) => !isEmpty(row)).map((row) => RECORD_COLUMNS.map((name) => row[name]));
  if (kept.length > 0) await upsert(db, { rows: JSON.stringify(kept), version });
  for (const { childId, date, slotId } of rows.filter(isEmpty))
    await db
      .delete('attendanceRecords')
      .where((eb) => eb.and({ childId, date, slotId }))
      .execute();
}

interface DaySources {
  stored: RecordRow | undefined;
  enrolledIn: string | undefined;
  mark: Mark | undefined;
  request: AbsenceRequest | undefined;
}

/** The row of a child's whole day, by the rule in core. Undefined for a day that no class has ever held. */
export function dayRow(key: RecordKey, { stored, enrolledIn, mark, request }: DaySources, today: LocalDate) {
  const day = resolveDay({ enrolledIn, heldBy: holderOf(stored), followsEnrolment: key.date >= today, mark, request });
  const classId = day.classId ?? stored?.classId;
  return classId ? rowOf(key, { classId, standing: day.standing, mark, request }) : undefined;
}

/**
 * Brings these children's stored records in line with their marks, requests and enrolments. Call it with their classes
 * locked, after any change to those. A request also counts in each lesson that its day's class has taken.
 */
export async function settleRecords(db: WriteScope, childIds: string[], period: DateRange, now: Date) {
  const rows = await loadChildRows(db, childIds, period);
  const stored = new Map(rows.map((row) => [keyOf(row), row]));
  const requested = new Map<string, { key: RecordKey; request: AbsenceRequest }>();
  for (const request of await loadLiveRequests(db, childIds, period)) {
    for (const date of request.days.filter((day) => isWithin(day, period))) {
      const key = { childId: request.childId, date, slotId: WHOLE_DAY };
      requested.set(keyOf(key), { key, request });
    }
  }
  const requestOn = (key: RecordKey) => requested.get(keyOf({ ...key, slotId: WHOLE_DAY }))?.request;
  const enrolments = await loadChildEnrolments(db, childIds, period);
  const enrolmentsByChild = groupBy(enrolments, (each) => each.childId);
  const todayIn = await loadTodays(db, unique([...rows, ...enrolments].map((each) => each.classId)), now);

  const settled = new Map<string, RecordRow>();
  const dayKeys = [...rows.filter((row) => !row.inLesson), ...[...requested.values()].map(({ key }) => key)];
  for (const key of dayKeys) {
    const before = stored.get(keyOf(key));
    const enrolledIn = enrolmentsByChild.get(key.childId)?.find((each) => isWithin(key.date, each))?.classId;
    const today = todayIn(before?.classId ?? enrolledIn);
    const row = dayRow(key, { stored: before, enrolledIn, mark: markOf(before), request: requestOn(key) }, today);
    if (row) settled.set(keyOf(key), row);
  }

  const requestedDays = [...settled.values()].filter((row) => row.requestId);
  const lessonRows = new Map<string, RecordKey & { classId: string }>(
    rows.filter((row) => row.inLesson).map((row) => [keyOf(row), row]),
  );
  const taken = new Set<string>();
  for (const classId of unique([...requestedDays, ...lessonRows.values()].map((row) => row.classId))) {
    const days = groupBy(
      requestedDays.filter((row) => row.classId === classId),
      (row) => row.date,
    );
    for (const { date, slotId } of await loadLessonsTaken(db, classId, period)) {
      taken.add(`${date} ${slotId}`);
      for (const { childId } of days.get(date) ?? [])
        lessonRows.set(keyOf({ childId, date, slotId }), { childId, date, slotId, classId });
    }
  }
  for (const [id, { classId, ...key }] of lessonRows) {
    const before = stored.get(id);
    const mark = markOf(before);
    const holdsDay = holderOf(settled.get(keyOf({ ...key, slotId: WHOLE_DAY }))) === classId;
    const stays = holderOf(before) !== undefined && key.date < todayIn(classId);
    const counts = mark?.status || (taken.has(`${key.date} ${key.slotId}`) && (holdsDay || stays));
    const request = counts ? requestOn(key) : undefined;
    settled.set(id, rowOf(key, { classId, standing: standingOf(mark, request), mark, request }));
  }

  const isChanged = (row: RecordRow) => VALUE_COLUMNS.some((name) => row[name] !== stored.get(keyOf(row))?.[name]);
  await storeRows(db, [...settled.values()].filter(isChanged));
}
