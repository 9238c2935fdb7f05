import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { tablesInOrder } from '#platform/backup/tables';

/** Every table that the database has, so that a new one is searched without being named here. */
export async function allRows({ database }) {
  const tables: Record<string, any[]> = {};
  for (const table of await tablesInOrder(database))
    tables[table] = await database.unscoped.selectFrom(table).selectAll().execute();
  return tables;
}

/** Where any of these words is still stored: in a table, in the raw bytes of SQLite's files, or in the file store. */
export async function tracesOf(app, words: string[]) {
  const places = Object.entries(await allRows(app)).map(([table, rows]) => [table, Buffer.from(JSON.stringify(rows))]);
  const { DATA_DIR } = app.config;
  for (const name of readdirSync(DATA_DIR).filter((each) => each.startsWith('rollbook.sqlite')))
    places.push([name, readFileSync(join(DATA_DIR, name))]);
  for await (const key of app.files.keys()) places.push(['file store', await buffer(await app.files.open(key))]);
  return places.flatMap(([place, bytes]) =>
    words.filter((word) => bytes.includes(word)).map((word) => `${word} in ${place}`),
  );
}
