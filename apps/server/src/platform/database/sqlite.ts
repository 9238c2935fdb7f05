import { compileFunction } from 'node:vm';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type SqliteDatabase,
} from 'kysely';

const CACHED_STATEMENTS = 500;

/** A deferred transaction that later writes fails at once when another process holds the lock; this one waits. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

type Statement = ReturnType<SqliteDatabase['prepare']>;

/**
 * The library builds each row as a hash table, which is slow to make and to read. An object literal, compiled once for
 * each statement from the names of its columns, halves the cost of a wide query.
 */
function withUniformRows(statement: Sqlite.Statement): Statement {
  if (!statement.reader) return statement;
  const members = statement.columns().map(({ name }, position) => `${JSON.stringify(name)}: values[${position}]`);
  const toRow = compileFunction(`return { ${members.join()} }`, ['values']) as (values: unknown) => object;
  return {
    reader: true,
    all: (parameters) => statement.raw(true).all(parameters).map(toRow),
    run: (parameters) => statement.run(parameters),
    iterate: (parameters) => statement.raw(false).iterate(parameters),
  };
}

function open(file: string) {
  const connection = new Sqlite(file);
  connection.pragma('journal_mode = WAL');
  // FULL is what makes an acknowledged write survive a power cut, and it has to be set on every open.
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  connection.pragma('secure_delete = ON');
  // Savepoints keep their undo pages here.
  connection.pragma('temp_store = MEMORY');
  const statements = new Map<string, Statement>();
  return {
    close: () => void connection.close(),
    get inTransaction() {
      return connection.inTransaction;
    },
    prepare(sql: string) {
      let statement = statements.get(sql);
      if (!statement) {
        // A cached statement remembers its columns, which a migration may change.
        if (statements.size >= CACHED_STATEMENTS || /^(alter|drop) /.test(sql)) statements.clear();
        statements.set(sql, (statement = withUniformRows(connection.prepare(sql))));
      }
      return statement;
    },
  };
}

export function sqliteDialect(file: string): Dialect {
  const config = { database: open(file) };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new ImmediateDriver(config),
  });
}
