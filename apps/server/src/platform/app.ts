import type { FastifyBaseLogger } from 'fastify';
import type { ClockWatch } from './clock-watch';
import type { Config } from './config';
import type { Database } from './database/database';
import type { FileStore, NamedFiles } from './files/store';

/** What a running server offers its features. */
export interface App {
  config: Config;
  database: Database;
  files: FileStore;
  namedFiles: NamedFiles;
  clock: () => Date;
  clockWatch: ClockWatch;
  log: FastifyBaseLogger;
  /** The address that links in mail begin with. It never comes from a request. */
  publicUrl: () => string;
}
