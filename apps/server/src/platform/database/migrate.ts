import { sql, type Kysely } from 'kysely';
import { OperatorError } from '../config';
import type { Migration } from './migrations';
import type { Connection } from './scope';

export type Migrations = Record<string, Migration>;

/** Any number will do, as long as every process uses the same one. */
const MIGRATION_LOCK = 4400;

declare module './tables' {
  interface Tables {
    migrations: { name: string };
  }
}

/** Holds off other processes' migrations until the transaction ends, and names the migrations that have run. */
export async function lockSchema({ engine, unscoped }: Connection): Promise<string[]> {
  if (engine === 'postgres') await sql`select pg_advisory_xact_lock(${sql.lit(MIGRATION_LOCK)})`.execute(unscoped);
  await unscoped.schema
    .createTable('migrations')
    .ifNotExists()
    .addColumn('name', 'text', (column) => column.primaryKey())
    .execute();
  return (await unscoped.selectFrom('migrations').select('name').execute()).map((row) => row.name);
}

/** The migrations still to run, in order. Data that has seen one which this release lacks is refused. */
export function missingMigrations(known: Migrations, applied: string[]): string[] {
  if (applied.some((name) => !(name in known))) {
    throw new OperatorError(
      'This data was written by a newer release of Rollbook. Install that release or a later one.',
    );
  }
  return Object.keys(known).filter((name) => !applied.includes(name));
}

/**
 * Runs the missing migrations inside the caller's transaction. Kysely's migrator insists on a transaction of its own,
 * and a restore has to migrate and load in one.
 */
export async function migrate(transaction: Connection, known: Migrations): Promise<void> {
  for (const name of missingMigrations(known, await lockSchema(transaction))) {
    await known[name]?.(transaction.unscoped as Kysely<unknown>);
    await transaction.unscoped.insertInto('migrations').values({ name }).execute();
  }
}
