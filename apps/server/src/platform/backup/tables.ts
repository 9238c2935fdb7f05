import { sql } from 'kysely';
import type { Connection } from '../database/scope';

const REFERENCES = {
  sqlite: sql<{ name: string; parent: string | null }>`
    select t.name, f."table" as parent from sqlite_schema t left join pragma_foreign_key_list(t.name) f
    where t.type = 'table' and t.name not like 'sqlite_%'`,
  postgres: sql<{ name: string; parent: string | null }>`
    select t.relname as name, p.relname as parent from pg_class t
    left join pg_constraint f on f.conrelid = t.oid and f.contype = 'f' left join pg_class p on p.oid = f.confrelid
    where t.relkind = 'r' and t.relnamespace = current_schema()::regnamespace`,
};

/** Every table of data, each after the tables that it refers to. */
export async function tablesInOrder({ engine, unscoped }: Connection): Promise<string[]> {
  const { rows } = await REFERENCES[engine].execute(unscoped);
  const seen = new Set(['migrations']);
  const ordered: string[] = [];
  function visit(table: string) {
    if (seen.has(table)) return;
    seen.add(table);
    for (const { name, parent } of rows) if (name === table && parent) visit(parent);
    ordered.push(table);
  }
  for (const { name } of rows) visit(name);
  return ordered;
}
