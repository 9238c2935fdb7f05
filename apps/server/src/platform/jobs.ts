import { Cron } from 'croner';
import pLimit from 'p-limit';
import type { App } from './app';

/** Background work. Every process runs every job, so a job claims its rows in the database and catches up by itself. */
export interface Job {
  /** A transaction can start it early with `notify({ wake: name })`. */
  name: string;
  /** A cron pattern. The job also runs at start. */
  schedule: string;
  run: (app: App) => Promise<void>;
}

/** Returns a function that stops the jobs and waits for those under way. */
export function startJobs(app: App, jobs: Job[]): () => Promise<void> {
  let stopped = false;
  const runners = jobs.map((job) => {
    const inTurn = pLimit(1);
    const run = async () => (stopped ? undefined : job.run(app));
    function trigger() {
      if (inTurn.pendingCount > 0) return;
      inTurn(run).catch((error: unknown) => app.log.error({ err: error, job: job.name }, 'A job failed'));
    }
    trigger();
    return { name: job.name, trigger, cron: new Cron(job.schedule, { unref: true }, trigger), idle: () => inTurn(run) };
  });
  app.database.signals.on(
    'signal',
    (signal) => 'wake' in signal && runners.find(({ name }) => name === signal.wake)?.trigger(),
  );
  return async () => {
    stopped = true;
    for (const { cron } of runners) cron.stop();
    await Promise.all(runners.map(({ idle }) => idle()));
  };
}
