import type { FastifyInstance } from 'fastify';
import type { App } from './app';
import type { Migration } from './database/migrations';
import type { Route } from './http/route';
import type { Job } from './jobs';

export interface Feature {
  /** Keyed by a name that sorts after the migrations that it builds on, such as `0100-attendance`. */
  migrations?: Record<string, Migration>;
  routes?: Route[];
  jobs?: Job[];
  /** For what is no API route, such as a page. Runs in a Fastify context of its own. */
  pages?: (server: FastifyInstance, app: App) => Promise<void> | void;
}
