import { releaseMedia } from '#features/media/attachments';
import { deleteReferring, type Erasure } from '#platform/erasure';
import { forgetMessages } from '#platform/outbox/forget';

export const chatErasure: Erasure = {
  hide: {
    async child(db, id) {
      // A thread with no last message is in nobody's list.
      const hiding = db.update('conversations').set({ lastMessageId: 0 }).where('childId', '=', id);
      for (const thread of await hiding.returning('id').execute()) {
        // A mail or SMS has its receiver as its subject, and its thread's id at the end of its topic.
        const receivers = [
          db.from('emergencyTexts').select('parentId').where('conversationId', '=', thread.id),
          db.from('parentReads').select('readerId').where('conversationId', '=', thread.id),
          db.from('conversationReads').select('readerId').where('conversationId', '=', thread.id),
        ];
        for (const some of receivers) await forgetMessages(db, some, { topicEnd: thread.id });
      }
    },
    parent: (db, id) => db.delete('emergencyTexts').where('parentId', '=', id).execute(),
  },
  erase: {
    account: (app, { id }) => deleteReferring(app, ['messages', 'userId'], id),
    child: ({ database }, { id, institutionId }) =>
      database.write(institutionId, async (db) => {
        const messages = await db
          .from('conversations')
          .innerJoin('messages', 'messages.conversationId', 'conversations.id')
          .select('mediaId')
          .where('childId', '=', id)
          .execute();
        await releaseMedia(
          db,
          messages.flatMap(({ mediaId }) => mediaId ?? []),
        );
      }),
  },
  texts: [{ table: 'messages', by: 'conversationId', owners: 'conversations', text: ['body'] }],
};
