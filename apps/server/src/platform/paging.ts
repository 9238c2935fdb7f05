import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { sql, type SelectQueryBuilder } from 'kysely';

const ROWS_PER_PAGE = 500;

/** A query's rows by their ids, with requests served before each page. Its table needs an index on institution and id. */
export async function* pagesOf<Tables, Table extends keyof Tables, Row extends { id: string }>(
  query: SelectQueryBuilder<Tables, Table, Row>,
): AsyncGenerator<Row[]> {
  const id = sql.ref<string>('id');
  for (let after = ''; ;) {
    await yieldToRequests();
    const rows = (await query.where(id, '>', after).orderBy(id).limit(ROWS_PER_PAGE).execute()) as Row[];
    if (rows.length > 0) yield rows;
    const last = rows[ROWS_PER_PAGE - 1];
    if (!last) return;
    after = last.id;
  }
}
