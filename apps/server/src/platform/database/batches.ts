import { sql, type Expression } from 'kysely';
import type { Connection } from './scope';

/*
 * A list travels as one JSON parameter, so that a `prepared` statement serves any number of ids or rows in one trip.
 */

const arrayOf = (json: string) => sql`translate(${json}, '[]', '{}')::text[]`;

/**
 * For `where(column, 'in', …)`: a JSON array of ids or dates. PostgreSQL gets it as an array, whose length its planner
 * can see. It takes any JSON array for a hundred rows, and then reads whole tables to find one.
 */
export const textsOf = (db: Connection, json: string) =>
  db.engine === 'sqlite'
    ? sql<string>`(select value from json_each(${json}))`
    : sql<string>`(select value from unnest(${arrayOf(json)}) value)`;

/** For the register's queries. PostgreSQL uses the column's index with this even if it planned while the table was empty. */
export const isAmong = (db: Connection, column: string, json: string) =>
  db.engine === 'sqlite'
    ? sql<boolean>`${sql.ref(column)} in ${textsOf(db, json)}`
    : sql<boolean>`${sql.ref(column)} = any(${arrayOf(json)})`;

/** For `insert … select`: a row for each inner array of a JSON array. `cell` reads its columns. */
export const rowsOf = (db: Connection, json: string, columns: Expression<unknown>[]) => {
  const rows = db.engine === 'sqlite' ? sql`jsonb_each(${json})` : sql`jsonb_array_elements(${json}::jsonb)`;
  // Without a `where`, SQLite would read a following `on conflict` as a join.
  return sql<never>`select ${sql.join(columns)} from ${rows} where true`;
};

export const cell = (position: number, type: 'text' | 'bigint' = 'text') =>
  sql`cast(value ->> ${sql.lit(position)} as ${sql.raw(type)})`;
