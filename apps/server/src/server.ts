import type { AddressInfo } from 'node:net';
import Fastify from 'fastify';
import type { Kysely } from 'kysely';
import { features } from '#features/index';
import type { App } from '#platform/app';
import { isLoopback, OperatorError, type Config } from '#platform/config';
import { baseMigration } from '#platform/database/base-migration';
import { openDatabase } from '#platform/database/database';
import { migrate, type Migration } from '#platform/database/migrations';
import { healthRoute, serveApi } from '#platform/http/api';
import { serveWebApp } from '#platform/http/web-app';
import { startJobs } from '#platform/jobs';
import { mailJob } from '#platform/outbox/mail';
import { serveRealtime } from '#platform/realtime';

export const routes = [healthRoute, ...features.flatMap((feature) => feature.routes ?? [])];
export const jobs = [mailJob, ...features.flatMap((feature) => feature.jobs ?? [])];
export const migrations = features.reduce<Record<string, Migration>>(
  (all, feature) => ({ ...all, ...feature.migrations }),
  {
    '0001-base': baseMigration,
  },
);

export type Server = Awaited<ReturnType<typeof createServer>>;

/** Opens and migrates the database, and builds the HTTP server. Nothing listens or runs until `start`. */
export async function createServer(config: Config, clock = () => new Date()) {
  const database = await openDatabase(config);
  await migrate(database.unscoped as Kysely<unknown>, migrations);

  // Addresses hold tokens and error details hold names, so the log gets neither.
  const err = (error: Error) => ({ type: error.name, message: error.message, stack: error.stack ?? '' });
  const http = Fastify({
    logger: { level: 'warn', serializers: { err, req: ({ method }) => ({ method }) } },
    forceCloseConnections: 'idle',
  });

  const localUrl = () => {
    const port = (http.server.address() as AddressInfo | null)?.port ?? config.PORT;
    return `http://${config.HOST.includes(':') ? `[${config.HOST}]` : config.HOST}:${port}`;
  };
  const app: App = {
    config,
    database,
    clock,
    log: http.log,
    publicUrl: () => config.PUBLIC_URL?.replace(/\/$/, '') ?? localUrl(),
  };

  await http.register((api) => serveApi(api, app, routes), { prefix: '/api' });
  await http.register((api) => serveRealtime(api, app), { prefix: '/api' });
  for (const { pages } of features) if (pages) await http.register(async (context) => pages(context, app));
  await http.register(serveWebApp);

  let stopJobs: (() => Promise<void>) | undefined;
  return {
    app,
    http,
    async start() {
      if (!isLoopback(config.HOST))
        throw new OperatorError('Rollbook serves plain HTTP on loopback only. Set TLS_CERT and TLS_KEY.');
      await http.listen({ host: config.HOST, port: config.PORT });
      stopJobs = startJobs(app, jobs);
    },
    async close() {
      await Promise.all([http.close(), stopJobs?.()]);
      await database.close();
    },
  };
}
