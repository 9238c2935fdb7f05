import { EventEmitter } from 'node:events';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { Kysely } from 'kysely';
import type { Config } from '../config';
import type { Listeners } from './changes';
import { groupCommits } from './group-commit';
import { Scope, WriteScope, type Connection, type Signal, type Transaction } from './scope';
import type { Tables } from './tables';

export interface Database extends Connection {
  /** `signal` carries what committed transactions of any process announced. `gap` means that some may be lost. */
  signals: EventEmitter<{ signal: [Signal]; gap: [] }>;
  read: (institutionId: string) => Scope;
  write: <Result>(institutionId: string, work: (db: WriteScope) => Promise<Result>) => Promise<Result>;
  transaction: <Result>(work: (transaction: Transaction) => Promise<Result>) => Promise<Result>;
  listen: (listeners: Listeners) => void;
  /** For a job that visits every institution in turn. */
  institutionIds: () => Promise<string[]>;
  /** False while the signals of other processes cannot reach this one. */
  isListening: () => boolean;
  /** Whether another process has this PostgreSQL database open. For SQLite, the data folder's lock says so. */
  isOpenElsewhere: () => Promise<boolean>;
  close: () => Promise<void>;
}

/** What differs between the engines: the connection, and how signals reach the other processes. */
interface Backend extends Connection, Pick<Database, 'isListening' | 'isOpenElsewhere'> {
  transact: <Result>(work: (transaction: Kysely<Tables>) => Promise<Result>) => Promise<Result>;
  beforeCommit?: (transaction: Kysely<Tables>, signals: Signal[]) => Promise<void>;
  afterCommit?: (signals: Signal[]) => void;
  stop?: () => Promise<void>;
}

const sqliteFile = (config: Config) => join(config.DATA_DIR, 'rollbook.sqlite');

async function openSqlite(config: Config, emitter: Database['signals']): Promise<Backend> {
  const { sqliteDialect } = await import('./sqlite');
  const unscoped = new Kysely<Tables>({ dialect: sqliteDialect(sqliteFile(config)) });
  return {
    engine: 'sqlite',
    unscoped,
    isListening: () => true,
    isOpenElsewhere: () => Promise.resolve(false),
    transact: groupCommits(unscoped),
    afterCommit: (signals) => signals.forEach((signal) => emitter.emit('signal', signal)),
  };
}

async function openPostgres(url: string, emitter: Database['signals']): Promise<Backend> {
  const { announcer, postgresDialect } = await import('./postgres');
  const { countProcesses, listen } = await import('./postgres-listener');
  const onSignal = (payload: string) => emitter.emit('signal', JSON.parse(payload) as Signal);
  const unscoped = new Kysely<Tables>({ dialect: postgresDialect(url) });
  return {
    engine: 'postgres',
    ...(await listen(url, onSignal, () => emitter.emit('gap'))),
    isOpenElsewhere: async () => (await countProcesses(unscoped)) > 1,
    unscoped,
    transact: (work) => unscoped.transaction().execute(work),
    ...announcer(unscoped),
  };
}

export async function openDatabase(config: Config): Promise<Database> {
  mkdirSync(config.DATA_DIR, { recursive: true, mode: 0o700 });
  const signals: Database['signals'] = new EventEmitter();
  const backend = await (config.DATABASE_URL
    ? openPostgres(config.DATABASE_URL, signals)
    : openSqlite(config, signals));
  const { engine, unscoped, isListening, isOpenElsewhere } = backend;
  const listeners: Listeners[] = [];

  const transaction: Database['transaction'] = async (work) => {
    const raised: Signal[] = [];
    const result = await backend.transact(async (inner) => {
      const value = await work({ engine, unscoped: inner, listeners, notify: (signal) => void raised.push(signal) });
      if (raised.length > 0) await backend.beforeCommit?.(inner, raised);
      return value;
    });
    backend.afterCommit?.(raised);
    return result;
  };

  return {
    engine,
    unscoped,
    signals,
    isListening,
    isOpenElsewhere,
    transaction,
    listen: (added) => void listeners.push(added),
    read: (institutionId) => new Scope(backend, institutionId),
    write: (institutionId, work) => transaction((inner) => work(new WriteScope(inner, institutionId))),
    institutionIds: async () => (await unscoped.selectFrom('institutions').select('id').execute()).map(({ id }) => id),
    async close() {
      await backend.stop?.();
      await unscoped.destroy();
    },
  };
}
