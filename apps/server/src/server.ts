import { features } from '#features/index';
import { backupJob, lastBackupTime } from '#platform/backup/automatic';
import { clockJob, watchClock } from '#platform/clock-watch';
import type { Config } from '#platform/config';
import { scratchJob } from '#platform/files/store';
import { healthRoute, serveApi } from '#platform/http/api';
import { createHttp } from '#platform/http/transport';
import { serveWebApp } from '#platform/http/web-app';
import { startJobs } from '#platform/jobs';
import { mailJob } from '#platform/outbox/mail';
import { serveRealtime } from '#platform/realtime';
import { appOf, openUpgraded } from './installation';

export const routes = [healthRoute, ...features.flatMap((feature) => feature.routes ?? [])];
export const jobs = [clockJob, mailJob, backupJob, scratchJob, ...features.flatMap((feature) => feature.jobs ?? [])];

/** How long a shutdown waits for requests under way before it cuts them off. */
const GRACE_MS = 5000;

const machineClock = () => new Date();

export type Server = Awaited<ReturnType<typeof createServer>>;

/**
 * Opens and migrates the database, and builds the HTTP server. Nothing listens or runs until `start`. Only the machine's
 * clock can be wrong by accident, so one that the caller gives is believed unless `isClockWatched`.
 */
export async function createServer(config: Config, clock = machineClock, isClockWatched = clock === machineClock) {
  const transport = createHttp(config);
  const { http } = transport;
  const app = appOf(await openUpgraded(config, clock()), transport, clock);
  if (isClockWatched) app.clockWatch = await watchClock(app, await lastBackupTime(config, clock()));

  await http.register((api) => serveApi(api, app, routes), { prefix: '/api' });
  await http.register((api) => serveRealtime(api, app), { prefix: '/api' });
  for (const { pages } of features) if (pages) await http.register(async (context) => pages(context, app));
  await http.register(serveWebApp);

  let stopJobs: (() => Promise<void>) | undefined;
  return {
    app,
    http,
    async start() {
      await http.listen({ host: config.HOST, port: config.PORT });
      stopJobs = startJobs(app, jobs);
    },
    async close() {
      const cutOff = setTimeout(() => http.server.closeAllConnections(), GRACE_MS);
      await Promise.all([http.close(), stopJobs?.()]);
      clearTimeout(cutOff);
      await app.database.close();
    },
  };
}
