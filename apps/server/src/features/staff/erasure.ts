import { dropLinks } from '#features/accounts/links';
import { endSessionsOf } from '#features/accounts/sessions';
import type { Erasure } from '#platform/erasure';

export const staffErasure: Erasure = {
  hide: {
    async institution(db) {
      for (const { id, userId, status } of await db.from('members').select(['id', 'userId', 'status']).execute()) {
        if (userId && status === 'active') await endSessionsOf(db, userId);
        await dropLinks(db, 'memberId', id);
        await dropLinks(db, 'makerMemberId', id);
      }
      await db.update('members').set({ status: 'removed' }).execute();
    },
  },
  erase: {
    account: ({ database }, { id, institutionId }) =>
      database.write(institutionId, (db) => db.delete('members').where('userId', '=', id).execute()),
  },
};
