import type { HistoryEntry } from '@rollbook/core/attendance/history';
import type { Reason, Status } from '@rollbook/core/attendance/schema';
import type { LocalDate } from '@rollbook/core/shared/dates';
import { index, mentions, ownedTable, partOf, required, type Migration } from '#platform/database/migrations';
import type { Flag, Owned } from '#platform/database/tables';

/** The stored `slotId` of a whole-day mark. A unique index would let nulls repeat. */
export const WHOLE_DAY = '';

declare module '#platform/database/tables' {
  interface Tables {
    /** A null status is the tombstone of a cleared mark. */
    marks: Owned & {
      childId: string;
      classId: string;
      date: LocalDate;
      slotId: string;
      status: Status | null;
      reason: Reason | null;
      note: string | null;
      wentHome: Flag;
      stamp: number;
      userId: string | null;
      deviceId: string;
      fillId: string | null;
    };
    /** Every edit that was applied. `outcome` is JSON that names people by id, or null when all of it went through. */
    attendanceEdits: Owned & { userId: string; id: string; outcome: string | null; at: string };
    attendanceHistory: Owned & {
      childId: string;
      /** One of the two is set: a request may span classes. */
      classId: string | null;
      requestId: string | null;
      date: LocalDate;
      kind: HistoryEntry['kind'];
      lost: Flag;
      /** JSON: the rest of the `HistoryEntry`. */
      change: string;
      userId: string | null;
      parentId: string | null;
      at: string;
      /** The class's version, which orders changes made within one millisecond. */
      version: number;
    };
  }
}

export const attendanceMigration: Migration = async (db) => {
  await ownedTable(db, 'marks')
    .addColumn('childId', 'text', partOf('children'))
    .addColumn('classId', 'text', partOf('classes'))
    .addColumn('date', 'text', required)
    .addColumn('slotId', 'text', required)
    .addColumn('status', 'text')
    .addColumn('reason', 'text')
    .addColumn('note', 'text')
    .addColumn('wentHome', 'integer', required)
    .addColumn('stamp', 'bigint', required)
    .addColumn('userId', 'text', mentions('users'))
    .addColumn('deviceId', 'text', required)
    .addColumn('fillId', 'text')
    .addPrimaryKeyConstraint('marks_key', ['childId', 'date', 'slotId'])
    .execute();
  await index(db, 'marks', ['classId', 'slotId', 'status', 'date']).execute();
  await ownedTable(db, 'attendanceEdits')
    .addColumn('userId', 'text', partOf('users'))
    .addColumn('id', 'text', required)
    .addColumn('outcome', 'text')
    .addColumn('at', 'text', required)
    .addPrimaryKeyConstraint('attendanceEdits_key', ['userId', 'id'])
    .execute();
  await ownedTable(db, 'attendanceHistory')
    .addColumn('childId', 'text', partOf('children'))
    .addColumn('classId', 'text')
    .addColumn('requestId', 'text')
    .addColumn('date', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('lost', 'integer', required)
    .addColumn('change', 'text', required)
    .addColumn('userId', 'text', mentions('users'))
    .addColumn('parentId', 'text', mentions('parents'))
    .addColumn('at', 'text', required)
    .addColumn('version', 'integer', required)
    .execute();
  await index(db, 'attendanceHistory', ['childId', 'date']).execute();
};
