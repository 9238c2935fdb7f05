import { CompiledQuery, PostgresDialect, sql, type Dialect, type Kysely } from 'kysely';
import pg from 'pg';
import type { Signal } from './scope';
import type { Tables } from './tables';

const NOTIFY_CHANNEL = 'rollbook';
const RECONNECT_MS = 1000;

// Counts and stamps are 64-bit in PostgreSQL, and all of ours fit a JavaScript number.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

// A lost connection also fails the query that was using it, which is where it gets reported.
const ignore = () => undefined;

export function postgresDialect(connectionString: string): Dialect {
  const pool = new pg.Pool({ connectionString, max: 10, connectionTimeoutMillis: 10_000 });
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  // Every frequent query is short and has an index, so compiling one to machine code would only slow it down.
  const settings = CompiledQuery.raw('set random_page_cost = 1.1; set jit = off');
  return new PostgresDialect({
    pool,
    onCreateConnection: async (connection) => void (await connection.executeQuery(settings)),
  });
}

const isClassHint = (signal: Signal) => 'event' in signal && 'classId' in signal.event;

async function notify(db: Kysely<Tables>, signals: Signal[]) {
  if (signals.length === 0) return;
  const payloads = signals.map((signal) => JSON.stringify(signal));
  await sql`select pg_notify(${NOTIFY_CHANNEL}, payload) from unnest(${payloads}::text[]) payload`.execute(db);
}

/**
 * PostgreSQL lets transactions that notify commit only one at a time. So the frequent hints about a class follow their
 * commits, in batches. A change of access, which must not get lost, travels inside its transaction.
 */
export function announcer(db: Kysely<Tables>) {
  const waiting: Signal[] = [];
  let sending = false;
  async function send() {
    sending = true;
    while (waiting.length > 0) await notify(db, waiting.splice(0)).catch(ignore);
    sending = false;
  }
  return {
    beforeCommit: (transaction: Kysely<Tables>, signals: Signal[]) =>
      notify(
        transaction,
        signals.filter((signal) => !isClassHint(signal)),
      ),
    afterCommit(signals: Signal[]) {
      waiting.push(...signals.filter(isClassHint));
      if (!sending) void send();
    },
  };
}

/** Hears the signals of every server process, and reconnects when the database comes back. */
export async function listen(connectionString: string, onSignal: (payload: string) => void, onResume: () => void) {
  let client: pg.Client;
  let stopped = false;

  async function connect() {
    client = new pg.Client({ connectionString, keepAlive: true });
    client.on('error', ignore).on('notification', ({ payload }) => payload && onSignal(payload));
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
