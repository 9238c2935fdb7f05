import { chunks } from '@rollbook/core/shared/collections';
import { BY_ID, deleteReferring, NO_NAME, type Erasure } from '#platform/erasure';

const CHILDREN_PER_WRITE = 2;

export const childErasure: Erasure = {
  texts: [{ ...BY_ID, table: 'children', owners: 'children', text: ['careNote'] }],
  hide: {
    async child(db, id) {
      await db.delete('enrolments').where('childId', '=', id).execute();
      await db
        .update('children')
        .set({ firstName: NO_NAME, lastName: NO_NAME, careNote: null, hidden: 1 })
        .where('id', '=', id)
        .execute();
    },
  },
  erase: {
    child: (app, { id }) => deleteReferring(app, ['children', 'id'], id),
    async institution({ database }, { id }) {
      const children = await database.read(id).from('children').select('id').execute();
      for (const ids of chunks(
        children.map((child) => child.id),
        CHILDREN_PER_WRITE,
      ))
        await database.write(id, (db) => db.delete('children').where('id', 'in', ids).execute());
    },
  },
};
