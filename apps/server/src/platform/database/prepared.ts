import type { Compilable, CompiledQuery } from 'kysely';
import { Scope, WriteScope, type Connection, type Engine } from './scope';

const PLACEHOLDER = '\0';

/** A name for the text of each prepared query, under which PostgreSQL keeps its plan. */
export const statementNames = new Map<string, string>();

/**
 * Compiles a query once per engine, for the few paths where building it would cost more than running it.
 * `build` receives placeholders for the arguments and may only pass them on as values.
 */
export function prepared<Args extends object, Row>(build: (db: WriteScope, args: Args) => Compilable<Row>) {
  const compiled: Partial<Record<Engine, { query: CompiledQuery<Row>; names: (string | undefined)[] }>> = {};

  function compile(connection: Connection) {
    const placeholders = new Proxy({} as Args, { get: (_, name) => PLACEHOLDER + String(name) });
    const scope = new WriteScope(
      { ...connection, notify: () => undefined, listeners: [] },
      `${PLACEHOLDER}institutionId`,
    );
    const query = build(scope, placeholders).compile();
    if (!statementNames.has(query.sql)) statementNames.set(query.sql, `prepared${statementNames.size}`);
    const names = query.parameters.map((value) =>
      typeof value === 'string' && value.startsWith(PLACEHOLDER) ? value.slice(1) : undefined,
    );
    return { query, names };
  }

  return async (db: Connection, args: Args): Promise<Row[]> => {
    const { query, names } = (compiled[db.engine] ??= compile(db));
    const parameters = names.map((name, position) => {
      if (name === undefined) return query.parameters[position];
      return name === 'institutionId' && db instanceof Scope ? db.institutionId : args[name as keyof Args];
    });
    const { sql, queryId } = query;
    return (await db.unscoped.executeQuery<Row>({ sql, queryId, query: query.query, parameters })).rows;
  };
}
