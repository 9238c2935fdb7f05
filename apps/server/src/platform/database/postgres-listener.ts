import { sql, type Kysely } from 'kysely';
import pg from 'pg';
import type { Tables } from './tables';

export const NOTIFY_CHANNEL = 'rollbook';

/** Every process that has the database open holds this advisory lock, shared, on its listening connection. */
const PRESENCE_LOCK = 4401;
const RECONNECT_MS = 1000;
/** A firewall can drop an idle connection without a word, so the listener asks this often, and waits half as long. */
const HEARTBEAT_MS = 10_000;

const ignore = () => undefined;

export interface Listener {
  isListening: () => boolean;
  stop: () => Promise<void>;
}

/** Hears the signals of every server process, and reconnects when the connection ends or falls silent. */
export async function listen(
  connectionString: string,
  onSignal: (payload: string) => void,
  onResume: () => void,
  heartbeatMs = HEARTBEAT_MS,
): Promise<Listener> {
  let live: pg.Client | undefined;
  let stopped = false;
  const cut = (client: pg.Client) => void client.connection.stream.destroy();

  async function connect() {
    const timeouts = { connectionTimeoutMillis: HEARTBEAT_MS, query_timeout: heartbeatMs / 2 };
    const client = new pg.Client({ connectionString, ...timeouts });
    client.on('error', ignore).on('notification', ({ payload }) => payload && onSignal(payload));
    try {
      await client.connect();
      // The keep-alives let PostgreSQL notice a machine that has died, and release its lock.
      await client.query(`listen ${NOTIFY_CHANNEL}; set tcp_keepalives_idle = 30; set tcp_keepalives_interval = 5;
        select pg_advisory_lock_shared(${PRESENCE_LOCK})`);
    } catch (error) {
      cut(client);
      throw error;
    }
    if (stopped) return cut(client);
    live = client;
    const heartbeat = setInterval(() => void client.query('select 1').catch(() => cut(client)), heartbeatMs).unref();
    client.once('end', () => {
      clearInterval(heartbeat);
      live = undefined;
      retry();
    });
  }

  function retry() {
    setTimeout(() => stopped || void connect().then(onResume, retry), RECONNECT_MS).unref();
  }

  await connect();
  return {
    isListening: () => live !== undefined,
    async stop() {
      stopped = true;
      await live?.end();
    },
  };
}

/** How many Rollbook processes have this database open, the caller included. */
export async function countProcesses(db: Kysely<Tables>): Promise<number> {
  const { rows } = await sql`select pid from pg_locks
    where locktype = 'advisory' and classid = 0 and objid = ${sql.lit(PRESENCE_LOCK)}
    and database = (select oid from pg_database where datname = current_database())`.execute(db);
  return rows.length;
}
