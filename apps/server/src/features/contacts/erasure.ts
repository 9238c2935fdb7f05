import { deleteReferring, NO_NAME, type Erasure } from '#platform/erasure';
import { forgetMessages } from '#platform/outbox/forget';
import { tellParents } from '#platform/realtime-access';
import { replaceLinks } from './links';

export const contactErasure: Erasure = {
  hide: {
    /** Takes a parent off the children's contacts, and ends the link and all mail to that parent. */
    async parent(db, id) {
      await db.delete('childParents').where('parentId', '=', id).execute();
      await db.update('parents').set({ name: NO_NAME, email: null, phone: null }).where('id', '=', id).execute();
      await replaceLinks(db, [{ id, hash: null }], null);
      await forgetMessages(db, [id]);
    },
    child: (db, id) => db.delete('childParents').where('childId', '=', id).execute(),
    async institution(db) {
      await db.delete('parentLinks').execute();
      const parents = await db.update('parents').set({ linkHash: null, linkMakerId: null }).returning('id').execute();
      tellParents(
        db,
        parents.map((parent) => parent.id),
      );
    },
  },
  erase: {
    parent: (app, { id }) => deleteReferring(app, ['parents', 'id'], id),
    institution: (app, { id }) => deleteReferring(app, ['parents', 'institutionId'], id),
  },
};
