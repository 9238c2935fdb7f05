import type { Reason, RequestApproval } from '@rollbook/core/attendance/schema';
import type { LocalDate } from '@rollbook/core/shared/dates';
import { index, mentions, ownedTable, partOf, primary, required, type Migration } from '#platform/database/migrations';
import type { Owned } from '#platform/database/tables';

declare module '#platform/database/tables' {
  interface Tables {
    /** A request belongs to each class that holds one of its days, or in which the child is enrolled in its range. */
    absenceRequests: Owned & {
      id: string;
      childId: string;
      parentId: string | null;
      from: LocalDate;
      to: LocalDate;
      /** JSON: the days that it covers, or would cover if it were live. */
      days: string;
      reason: Reason;
      note: string | null;
      approval: RequestApproval;
      continuesId: string | null;
      decidedBy: string | null;
      decidedAt: string | null;
      decisionNote: string | null;
      createdAt: string;
    };
  }
}

export const requestsMigration: Migration = async (db) => {
  await ownedTable(db, 'absenceRequests')
    .addColumn('id', 'text', primary)
    .addColumn('childId', 'text', partOf('children'))
    .addColumn('parentId', 'text', mentions('parents'))
    .addColumn('from', 'text', required)
    .addColumn('to', 'text', required)
    .addColumn('days', 'text', required)
    .addColumn('reason', 'text', required)
    .addColumn('note', 'text')
    .addColumn('approval', 'text', required)
    .addColumn('decidedBy', 'text', mentions('users'))
    .addColumn('decidedAt', 'text')
    .addColumn('decisionNote', 'text')
    .addColumn('createdAt', 'text', required)
    .execute();
  await index(db, 'absenceRequests', ['childId', 'to', 'approval']).execute();
  await ownedTable(db, 'requestDays')
    .addColumn('childId', 'text', partOf('children'))
    .addColumn('date', 'text', required)
    .addColumn('requestId', 'text', partOf('absenceRequests'))
    .addColumn('approval', 'text', required)
    .addColumn('reason', 'text', required)
    .addPrimaryKeyConstraint('requestDays_key', ['childId', 'date'])
    .execute();
  await index(db, 'requestDays', ['childId', 'date', 'approval', 'reason']).execute();
  await index(db, 'requestDays', ['requestId']).execute();
};
