import type { ColumnDefinitionBuilder, CreateTableBuilder, Kysely } from 'kysely';

/** A released migration never changes, so it sees the database untyped. */
export type Migration = (db: Kysely<unknown>) => Promise<void>;

export const required = (column: ColumnDefinitionBuilder) => column.notNull();
export const primary = (column: ColumnDefinitionBuilder) => column.notNull().primaryKey();
/** The row goes when the row that it names goes. */
export const partOf = (table: string) => (column: ColumnDefinitionBuilder) =>
  column.notNull().references(`${table}.id`).onDelete('cascade');
/** The reference is emptied when the row that it names goes. */
export const mentions = (table: string) => (column: ColumnDefinitionBuilder) =>
  column.references(`${table}.id`).onDelete('set null');

export const ownedTable = (db: Kysely<unknown>, name: string): CreateTableBuilder<string, string> =>
  db.schema.createTable(name).addColumn('institutionId', 'text', partOf('institutions'));

export const index = (db: Kysely<unknown>, table: string, columns: string[]) =>
  db.schema
    .createIndex([table, ...columns].join('_'))
    .on(table)
    .columns(columns);
