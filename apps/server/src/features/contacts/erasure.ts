import { deleteReferring, NO_NAME, type Erasure } from '#platform/erasure';
import { forgetMessages } from '#platform/outbox/forget';

const NO_LINK = { linkHash: null, linkMakerId: null };

export const contactErasure: Erasure = {
  hide: {
    /** Takes a parent off the children's contacts, and ends the link and all mail to that parent. */
    async parent(db, id) {
      await db.delete('childParents').where('parentId', '=', id).execute();
      await db
        .update('parents')
        .set({ name: NO_NAME, email: null, phone: null, ...NO_LINK })
        .where('id', '=', id)
        .execute();
      await forgetMessages(db, [id]);
    },
    child: (db, id) => db.delete('childParents').where('childId', '=', id).execute(),
    institution: (db) => db.update('parents').set(NO_LINK).execute(),
  },
  erase: {
    parent: (app, { id }) => deleteReferring(app, ['parents', 'id'], id),
    institution: (app, { id }) => deleteReferring(app, ['parents', 'institutionId'], id),
  },
};
