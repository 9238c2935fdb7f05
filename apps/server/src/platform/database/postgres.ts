import { PostgresDialect, type Dialect } from 'kysely';
import pg from 'pg';

export const NOTIFY_CHANNEL = 'rollbook';
const RECONNECT_MS = 1000;

// Counts and stamps are 64-bit in PostgreSQL, and all of ours fit a JavaScript number.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

// A lost connection also fails the query that was using it, which is where it gets reported.
const ignore = () => undefined;

export function postgresDialect(connectionString: string): Dialect {
  const pool = new pg.Pool({ connectionString, max: 10, connectionTimeoutMillis: 10_000 });
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool });
}

/** Hears the notices of every server process, and reconnects when the database comes back. */
export async function listen(connectionString: string, onNotice: (payload: string) => void, onResume: () => void) {
  let client: pg.Client;
  let stopped = false;

  async function connect() {
    client = new pg.Client({ connectionString, keepAlive: true });
    client.on('error', ignore).on('notification', ({ payload }) => payload && onNotice(payload));
    await client.connect();
    await client.query(`listen ${NOTIFY_CHANNEL}`);
    client.once('end', retry);
  }

  function retry() {
    setTimeout(() => stopped || void connect().then(onResume, retry), RECONNECT_MS).unref();
  }

  await connect();
  return async () => {
    stopped = true;
    await client.end();
  };
}
