import type { HistoryEntry } from '@rollbook/core/attendance/history/schema';
import type { LocalDate } from '@rollbook/core/shared/dates';
import { index, mentions, ownedTable, partOf, required, type Migration } from '#platform/database/migrations';
import type { Flag, Owned } from '#platform/database/tables';

declare module '#platform/database/tables' {
  interface Tables {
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
      tappedAt: string | null;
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
