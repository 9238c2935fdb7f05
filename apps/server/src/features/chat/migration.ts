import { sql } from 'kysely';
import { index, ownedTable, partOf, primary, required, type Migration } from '#platform/database/migrations';
import type { Flag, Owned } from '#platform/database/tables';

declare module '#platform/database/tables' {
  interface Tables {
    /** The last message id that an institution has given out. */
    messageCounters: Owned & { last: number };
    /** `lastMessageId` is 0 until the first message. A child has one ordinary thread, and one for each emergency. */
    conversations: Owned & { id: string; childId: string; urgent: Flag; lastMessageId: number };
    /** Either `userId` or `parentId` is the author, and the message is erased with its author. */
    messages: Owned & {
      conversationId: string;
      id: number;
      clientId: string;
      userId: string | null;
      parentId: string | null;
      body: string;
      mediaId: string | null;
      createdAt: string;
    };
  }
}

export const chatMigration: Migration = async (db) => {
  await ownedTable(db, 'messageCounters')
    .addColumn('last', 'bigint', required)
    .addPrimaryKeyConstraint('messageCounters_key', ['institutionId'])
    .execute();

  await ownedTable(db, 'conversations')
    .addColumn('id', 'text', primary)
    .addColumn('childId', 'text', partOf('children'))
    .addColumn('urgent', 'integer', required)
    .addColumn('lastMessageId', 'bigint', required)
    .execute();
  await index(db, 'conversations', ['childId']).unique().where(sql.ref('urgent'), '=', 0).execute();
  await index(db, 'conversations', ['childId', 'urgent']).execute();
  await index(db, 'conversations', ['institutionId', 'lastMessageId']).execute();

  await ownedTable(db, 'messages')
    .addColumn('conversationId', 'text', partOf('conversations'))
    .addColumn('id', 'bigint', required)
    .addColumn('clientId', 'text', required)
    .addColumn('userId', 'text', (column) => column.references('users.id').onDelete('cascade'))
    .addColumn('parentId', 'text', (column) => column.references('parents.id').onDelete('cascade'))
    .addColumn('body', 'text', required)
    .addColumn('mediaId', 'text', (column) => column.references('media.id').onDelete('cascade'))
    .addColumn('createdAt', 'text', required)
    .addPrimaryKeyConstraint('messages_key', ['conversationId', 'id'])
    .execute();
  await index(db, 'messages', ['conversationId', 'clientId']).unique().execute();
  await index(db, 'messages', ['userId']).execute();
  await index(db, 'messages', ['parentId', 'createdAt']).execute();
  await index(db, 'messages', ['mediaId']).execute();

  await ownedTable(db, 'conversationReads')
    .addColumn('conversationId', 'text', partOf('conversations'))
    .addColumn('userId', 'text', partOf('users'))
    .addColumn('messageId', 'bigint', required)
    .addPrimaryKeyConstraint('conversationReads_key', ['conversationId', 'userId'])
    .execute();
  await index(db, 'conversationReads', ['userId']).execute();

  await ownedTable(db, 'emergencySms')
    .addColumn('conversationId', 'text', partOf('conversations'))
    .addColumn('parentId', 'text', partOf('parents'))
    .addColumn('phone', 'text', required)
    .addColumn('date', 'text', required)
    .addColumn('status', 'text', required)
    .addPrimaryKeyConstraint('emergencySms_key', ['conversationId', 'parentId'])
    .execute();
  await index(db, 'emergencySms', ['phone', 'date']).execute();
  await index(db, 'emergencySms', ['parentId']).execute();
};
