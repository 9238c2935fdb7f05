import { sql } from 'kysely';
import { isAmong } from '#platform/database/batches';
import type { Database } from '#platform/database/database';
import { Scope, type Connection } from '#platform/database/scope';
import type { Tables } from '#platform/database/tables';

// A deletion request outlives its institution, and an account may have none.

export const allRequests = (db: Connection) => db.unscoped.selectFrom('deletionRequests').selectAll();
export const updateRequests = (db: Connection) => db.unscoped.updateTable('deletionRequests');
export const insertRequest = (db: Connection, row: Tables['deletionRequests']) =>
  db.unscoped.insertInto('deletionRequests').values(row).execute();

export const queuedMessagesOf = (db: Scope) =>
  db.unscoped
    .selectFrom('outbox')
    .select('id')
    .where('status', '=', 'queued')
    .where('institutionId', '=', db.institutionId)
    .execute();

/** A column of text, reached through the ids of owners that were read within an institution. */
export interface TextColumn {
  table: string;
  by: string;
  column: string;
  /** For JSON, the pattern of the rows that hold typed text. */
  like?: string;
}

/** The conditions are written as in the partial indexes that hold only the rows with typed text. */
export async function readTexts(
  db: Connection,
  { table, by, column, like }: TextColumn,
  ownerIds: string[],
  most?: number,
) {
  const [owner, cell] = [sql.ref(by), sql.ref(column)];
  const isTyped = like ? sql`and replace(${cell}, ': ', ':') like ${sql.lit(like)}` : sql``;
  const query = sql<{ id: string; value: string }>`
    select ${owner} as id, ${cell} as value from ${sql.table(table)}
    where ${isAmong(db, by, JSON.stringify(ownerIds))} and ${cell} is not null ${isTyped}
    ${most ? sql`limit ${most}` : sql``}`;
  return (await query.execute(db.unscoped)).rows;
}

export const replaceTexts = (
  database: Database,
  { table, by, column }: TextColumn,
  changes: { id: string; value: string; redacted: string }[],
) =>
  database.transaction(async ({ unscoped }) => {
    const cell = sql.ref(column);
    for (const { id, value, redacted } of changes)
      await sql`update ${sql.table(table)} set ${cell} = ${redacted} where ${sql.ref(by)} = ${id} and ${cell} = ${value}`.execute(
        unscoped,
      );
  });

/** For PostgreSQL. Without shortening the files, it takes no lock that a request would wait for. */
export const vacuum = (db: Connection) => sql`vacuum (truncate false, index_cleanup on)`.execute(db.unscoped);
