import type { FastifyInstance } from 'fastify';
import type { App } from './app';
import type {} from './backup/hooks';
import type { Listeners } from './database/changes';
import type { Erasure } from './erasure';
import type { Route } from './http/route';
import type { Job } from './jobs';

export interface Feature {
  routes?: Route[];
  jobs?: Job[];
  /** What it does when something changes in a lower layer. */
  on?: (app: App) => Listeners;
  /** What it hides and erases when somebody's data is deleted. */
  erasure?: Erasure;
  /** For what is no API route, such as a page. Runs in a Fastify context of its own. */
  pages?: (server: FastifyInstance, app: App) => Promise<void> | void;
}
