import { WriteScope } from '#platform/database/scope';
import { BY_CHILD, clearReferences, deleteReferring, type Erasure } from '#platform/erasure';
import { forgetMessages } from '#platform/outbox/forget';

const forgetDecisionMail = (column: 'childId' | 'parentId') => (db: WriteScope, id: string) =>
  forgetMessages(db, db.from('absenceRequests').select('id').where(column, '=', id));

const ROWS_PER_WRITE = 500;

export const attendanceErasure: Erasure = {
  hide: {
    parent: forgetDecisionMail('parentId'),
    child: forgetDecisionMail('childId'),
  },
  erase: {
    // Marks and decisions belong to the child and stay, with no author.
    async account(app, { id }) {
      await deleteReferring(app, ['attendanceEdits', 'userId'], id);
      await clearReferences(app, ['attendanceRecords', 'userId'], id);
      await clearReferences(app, ['attendanceHistory', 'userId'], id);
      await clearReferences(app, ['absenceRequests', 'decidedBy'], id);
    },
    async child(app, { id }) {
      await deleteReferring(app, ['attendanceHistory', 'childId'], id);
      await deleteReferring(app, ['attendanceRecords', 'childId'], id);
    },
    // A parent's requests are part of the child's attendance and stay, without their notes.
    parent: ({ database }, { id, institutionId }) =>
      database.write(institutionId, (db) =>
        db.update('absenceRequests').set({ note: null }).where('parentId', '=', id).execute(),
      ),
    async institution({ database }, { id }) {
      const reader = database.read(id);
      for (const { userId } of await reader.from('members').select('userId').execute()) {
        const edits = reader.from('attendanceEdits').select('id').where('userId', '=', userId).limit(ROWS_PER_WRITE);
        const step = (db: WriteScope) =>
          db.delete('attendanceEdits').where('userId', '=', userId).where('id', 'in', edits);
        while ((await database.write(id, (db) => step(db).executeTakeFirst())).numDeletedRows);
      }
    },
  },
  texts: [
    { ...BY_CHILD, table: 'attendanceRecords', text: ['markNote'] },
    { ...BY_CHILD, table: 'attendanceHistory', json: { column: 'change', like: '%"note":"%' } },
    { ...BY_CHILD, table: 'attendanceRecords', json: { column: 'visits', like: '%"collectedBy":"%' } },
    { ...BY_CHILD, table: 'attendanceHistory', json: { column: 'change', like: '%"collectedBy":"%' } },
    { ...BY_CHILD, table: 'absenceRequests', text: ['note', 'decisionNote'] },
    {
      table: 'attendanceEdits',
      by: 'userId',
      owners: 'staff',
      json: { column: 'outcome', like: '%' },
    },
  ],
};
