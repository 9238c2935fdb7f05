import type { Mark } from '@rollbook/core/attendance/schema';
import type { DateRange, LocalDate } from '@rollbook/core/shared/dates';
import { sql, type ExpressionBuilder } from 'kysely';
import { cell, rowsOf, isAmong } from '#platform/database/batches';
import { prepared } from '#platform/database/prepared';
import type { Scope, WriteScope } from '#platform/database/scope';
import { flag, type Tables } from '#platform/database/tables';
import { enrolmentsIn, isEnrolledOn } from './enrolments';
import { WHOLE_DAY } from './migration';

const KEY = ['childId', 'date', 'slotId'] as const;
const VALUES = ['classId', 'status', 'reason', 'note', 'wentHome', 'stamp', 'userId', 'deviceId', 'fillId'] as const;
const COLUMNS = [...KEY, ...VALUES];

type MarkRow = Omit<Tables['marks'], 'institutionId'>;

const toMark = (row: MarkRow): Mark => ({ ...row, slotId: row.slotId || null, wentHome: row.wentHome === 1 });

const marksIn = (db: Scope, { from, to }: DateRange) =>
  db.from('marks').select(COLUMNS).where('date', '>=', from).where('date', '<=', to);

const ofClass = prepared((db, args: DateRange & { classId: string }) => {
  // Naming every slot that the class ever had, and every status, lets the index go straight to the dates.
  const slotIds = sql<string>`(select ${sql.lit(WHOLE_DAY)} union all select id from slots where "classId" = ${args.classId})`;
  const held = marksIn(db, args).where('classId', '=', args.classId).where('slotId', 'in', slotIds);
  return held.where('status', 'in', ['present', 'absent']).unionAll(held.where('status', 'is', null));
});

const ofChildren = prepared((db, args: DateRange & { childIds: string }) =>
  marksIn(db, args).where(isAmong(db, 'childId', args.childIds)),
);

const ofChildrenInSlot = prepared((db, args: { childIds: string; date: LocalDate; slotId: string }) =>
  db
    .from('marks')
    .select(COLUMNS)
    .where(isAmong(db, 'childId', args.childIds))
    .where('date', '=', args.date)
    .where('slotId', '=', args.slotId),
);

const heldElsewhere = prepared((db, args: DateRange & { classId: string }) =>
  enrolmentsIn(db, args)
    .crossJoin('marks')
    .select(COLUMNS.map((name) => `marks.${name}` as const))
    .where('enrolments.classId', '=', args.classId)
    .whereRef('marks.childId', '=', 'enrolments.childId')
    .where('marks.date', '>=', args.from)
    .where('marks.date', '<=', args.to)
    .where('marks.classId', '<>', args.classId)
    .where(isEnrolledOn('marks.date')),
);

/** Marks that another class holds for days enrolled in this one, as a backdated move leaves them. */
export const loadMarksHeldElsewhere = async (db: Scope, classId: string, { from, to }: DateRange) =>
  (await heldElsewhere(db, { classId, from, to })).map(toMark);

/** The marks that a class holds, tombstones included. */
export const loadClassMarks = async (db: Scope, classId: string, { from, to }: DateRange) =>
  (await ofClass(db, { classId, from, to })).map(toMark);

/** These children's marks, whichever class holds them. */
export const loadChildMarks = async (db: Scope, childIds: string[], { from, to }: DateRange) =>
  (await ofChildren(db, { childIds: JSON.stringify(childIds), from, to })).map(toMark);

export const loadSlotMarks = async (db: Scope, childIds: string[], date: LocalDate, slotId: string | null) =>
  (await ofChildrenInSlot(db, { childIds: JSON.stringify(childIds), date, slotId: slotId ?? WHOLE_DAY })).map(toMark);

const upsert = prepared((db, args: { rows: string }) => {
  const cells = COLUMNS.map((name, at) => cell(at, name === 'wentHome' || name === 'stamp' ? 'bigint' : 'text'));
  const excluded = (eb: ExpressionBuilder<{ excluded: MarkRow }, 'excluded'>) =>
    Object.fromEntries(VALUES.map((name) => [name, eb.ref(`excluded.${name}`)]));
  return db.unscoped
    .insertInto('marks')
    .columns(['institutionId', ...COLUMNS])
    .expression(rowsOf(db, args.rows, [sql.val(db.institutionId), ...cells]))
    .onConflict((conflict) => conflict.columns(KEY).doUpdateSet(excluded as never));
});

export async function storeMarks(db: WriteScope, marks: Mark[]) {
  if (marks.length === 0) return;
  const rows = marks.map((mark) => {
    const row: MarkRow = { ...mark, slotId: mark.slotId ?? WHOLE_DAY, wentHome: flag(mark.wentHome) };
    return COLUMNS.map((name) => row[name]);
  });
  await upsert(db, { rows: JSON.stringify(rows) });
}
