import { index, ownedTable, primary, required, type Migration } from './migrations';

export const operationsMigration: Migration = async (db) => {
  await db.schema.alterTable('outbox').addColumn('outcome', 'text').execute();
  await db.schema
    .alterTable('outbox')
    .addColumn('priority', 'integer', (column) => column.notNull().defaultTo(1))
    .execute();
  await db.schema.dropIndex('outbox_status_channel_dueAt').execute();
  await index(db, 'outbox', ['status', 'channel', 'priority', 'dueAt']).execute();

  await ownedTable(db, 'restores')
    .addColumn('id', 'text', primary)
    .addColumn('madeAt', 'text', required)
    .addColumn('restoredAt', 'text', required)
    .addColumn('carriedOver', 'integer', required)
    .addColumn('pending', 'integer', required)
    .execute();
  await index(db, 'restores', ['institutionId']).execute();
};
