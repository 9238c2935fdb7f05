import type { LocalDate } from '@rollbook/core/shared/dates';
import { sql, type Generated, type Kysely } from 'kysely';
import { index, ownedTable, partOf, required, type Migration } from '#platform/database/migrations';
import type { Owned } from '#platform/database/tables';

/** The reader has read up to `messageId`, and was last mailed about `mailedId`. */
type Read = Owned & { conversationId: string; readerId: string; messageId: number; mailedId: Generated<number> };

declare module '#platform/database/tables' {
  interface Tables {
    /** Of staff, by their user ids. */
    conversationReads: Read;
    parentReads: Read;
    /** At `dueAt`, whoever has not read the message is mailed. */
    unreadChecks: Owned & { conversationId: string; messageId: number; dueAt: string };
    /**
     * An emergency's SMS. `round` rises with each one that the thread sends. `phone` is the number as it was,
     * which the daily limit counts by. The outbox knows how a `queued` one fared.
     */
    emergencyTexts: Owned & {
      conversationId: string;
      parentId: string;
      round: number;
      phone: string;
      date: LocalDate;
      status: 'queued' | 'noGateway' | 'overLimit';
    };
  }
}

async function trackReading(db: Kysely<unknown>) {
  await db.schema.alterTable('conversationReads').renameColumn('userId', 'readerId').execute();
  await db.schema
    .alterTable('conversationReads')
    .addColumn('mailedId', 'bigint', (column) => column.notNull().defaultTo(0))
    .execute();

  await ownedTable(db, 'parentReads')
    .addColumn('conversationId', 'text', partOf('conversations'))
    .addColumn('readerId', 'text', partOf('parents'))
    .addColumn('messageId', 'bigint', required)
    .addColumn('mailedId', 'bigint', (column) => column.notNull().defaultTo(0))
    .addPrimaryKeyConstraint('parentReads_key', ['conversationId', 'readerId'])
    .execute();
  await index(db, 'parentReads', ['readerId']).execute();
  // Nobody knows what parents have read so far, and old threads must not all turn up as new.
  await sql`
    insert into "parentReads" ("institutionId", "conversationId", "readerId", "messageId")
    select c."institutionId", c.id, p."parentId", c."lastMessageId"
    from conversations c join "childParents" p on p."childId" = c."childId"`.execute(db);

  await ownedTable(db, 'unreadChecks')
    .addColumn('conversationId', 'text', partOf('conversations'))
    .addColumn('messageId', 'bigint', required)
    .addColumn('dueAt', 'text', required)
    .addPrimaryKeyConstraint('unreadChecks_key', ['conversationId', 'messageId'])
    .execute();
  await index(db, 'unreadChecks', ['dueAt']).execute();
}

/** SQLite cannot change a primary key, so the rows move to a new table. */
async function numberRoundsOfSms(db: Kysely<unknown>) {
  await ownedTable(db, 'emergencyTexts')
    .addColumn('conversationId', 'text', partOf('conversations'))
    .addColumn('parentId', 'text', partOf('parents'))
    .addColumn('round', 'integer', required)
    .addColumn('phone', 'text', required)
    .addColumn('date', 'text', required)
    .addColumn('status', 'text', required)
    .addPrimaryKeyConstraint('emergencyTexts_key', ['conversationId', 'parentId', 'round'])
    .execute();
  await index(db, 'emergencyTexts', ['phone', 'date']).execute();
  await index(db, 'emergencyTexts', ['parentId']).execute();
  await sql`
    insert into "emergencyTexts" ("institutionId", "conversationId", "parentId", "round", phone, date, status)
    select "institutionId", "conversationId", "parentId", 0, phone, date, status from "emergencySms"`.execute(db);
  await db.schema.dropTable('emergencySms').execute();
}

export const unreadMigration: Migration = async (db) => {
  await trackReading(db);
  await numberRoundsOfSms(db);
};
