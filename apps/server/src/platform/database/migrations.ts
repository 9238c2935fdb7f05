import { Migrator, type ColumnDefinitionBuilder, type CreateTableBuilder, type Kysely } from 'kysely';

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

/** Runs the missing migrations in the order of their names, in one transaction. */
export async function migrate(db: Kysely<unknown>, migrations: Record<string, Migration>): Promise<void> {
  const entries = Object.entries(migrations).map(([name, up]) => [name, { up }] as const);
  const provider = { getMigrations: () => Promise.resolve(Object.fromEntries(entries)) };
  const { error } = await new Migrator({ db, provider, allowUnorderedMigrations: true }).migrateToLatest();
  if (error) throw error instanceof Error ? error : new Error('A migration failed', { cause: error });
}
