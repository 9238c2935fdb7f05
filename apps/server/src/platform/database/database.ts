import { EventEmitter } from 'node:events';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { Kysely } from 'kysely';
import type { Config } from '../config';
import { groupCommits } from './group-commit';
import { Scope, WriteScope, type Connection, type Notice, type Transaction } from './scope';
import type { Tables } from './tables';

export interface Database extends Connection {
  /** `notice` carries what committed transactions of any process announced. `gap` means that some may be lost. */
  notices: EventEmitter<{ notice: [Notice]; gap: [] }>;
  read: (institutionId: string) => Scope;
  write: <Result>(institutionId: string, work: (db: WriteScope) => Promise<Result>) => Promise<Result>;
  transaction: <Result>(work: (transaction: Transaction) => Promise<Result>) => Promise<Result>;
  close: () => Promise<void>;
}

/** What differs between the engines: the connection, and how notices reach the other processes. */
interface Backend extends Connection {
  transact: <Result>(work: (transaction: Kysely<Tables>) => Promise<Result>) => Promise<Result>;
  beforeCommit?: (transaction: Kysely<Tables>, notices: Notice[]) => Promise<void>;
  afterCommit?: (notices: Notice[]) => void;
  stop?: () => Promise<void>;
}

const sqliteFile = (config: Config) => join(config.DATA_DIR, 'rollbook.sqlite');

async function openSqlite(config: Config, emitter: Database['notices']): Promise<Backend> {
  const { sqliteDialect } = await import('./sqlite');
  const unscoped = new Kysely<Tables>({ dialect: sqliteDialect(sqliteFile(config)) });
  return {
    engine: 'sqlite',
    unscoped,
    transact: groupCommits(unscoped),
    afterCommit: (notices) => notices.forEach((notice) => emitter.emit('notice', notice)),
  };
}

async function openPostgres(url: string, emitter: Database['notices']): Promise<Backend> {
  const { announcer, listen, postgresDialect } = await import('./postgres');
  const onNotice = (payload: string) => emitter.emit('notice', JSON.parse(payload) as Notice);
  const unscoped = new Kysely<Tables>({ dialect: postgresDialect(url) });
  return {
    engine: 'postgres',
    stop: await listen(url, onNotice, () => emitter.emit('gap')),
    unscoped,
    transact: (work) => unscoped.transaction().execute(work),
    ...announcer(unscoped),
  };
}

export async function openDatabase(config: Config): Promise<Database> {
  mkdirSync(config.DATA_DIR, { recursive: true, mode: 0o700 });
  const notices: Database['notices'] = new EventEmitter();
  const backend = await (config.DATABASE_URL
    ? openPostgres(config.DATABASE_URL, notices)
    : openSqlite(config, notices));
  const { engine, unscoped } = backend;

  const transaction: Database['transaction'] = async (work) => {
    const raised: Notice[] = [];
    const result = await backend.transact(async (inner) => {
      const value = await work({ engine, unscoped: inner, notify: (notice) => void raised.push(notice) });
      if (raised.length > 0) await backend.beforeCommit?.(inner, raised);
      return value;
    });
    backend.afterCommit?.(raised);
    return result;
  };

  return {
    engine,
    unscoped,
    notices,
    transaction,
    read: (institutionId) => new Scope(backend, institutionId),
    write: (institutionId, work) => transaction((inner) => work(new WriteScope(inner, institutionId))),
    async close() {
      await backend.stop?.();
      await unscoped.destroy();
    },
  };
}
