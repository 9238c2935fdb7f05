import { sql } from 'kysely';
import type { App } from '#platform/app';
import type { Database } from '#platform/database/database';
import type { Job } from '#platform/jobs';
import { after, MINUTE } from '#platform/time';
import { ERASERS } from './erase';
import { allRequests, hiddenOf, type RequestRow } from './store';

/** How long a killed process keeps a request from the others. */
const LEASE = 30 * MINUTE;

/** Old versions of pages stay in SQLite's log until it is emptied. While a backup reads, that waits for the next run. */
async function emptyWriteAheadLog({ engine, unscoped }: Database) {
  if (engine !== 'sqlite') return;
  await unscoped.connection().execute(async (db) => {
    const { rows } = await sql<{ timeout: number }>`pragma busy_timeout`.execute(db);
    const waitFor = (ms = 0) => sql`pragma busy_timeout = ${sql.lit(ms)}`.execute(db);
    await waitFor(0);
    await sql`pragma wal_checkpoint(truncate)`.execute(db).finally(() => waitFor(rows[0]?.timeout));
  });
}

async function erase(app: App, request: RequestRow) {
  const { database, clock } = app;
  const row = database.unscoped.updateTable('deletionRequests').where('id', '=', request.id);
  if (request.kind === 'institution') {
    // Its invoices may name the people who are hidden, and only their own requests know those names.
    const open = allRequests(database).where('institutionId', '=', request.subjectId).where('status', '=', 'open');
    if (await open.where('id', '<>', request.id).executeTakeFirst()) return;
  }
  const claimed = await row
    .set({ claimedUntil: after(clock(), LEASE) })
    .where('status', '=', 'open')
    .where('claimedUntil', '<=', clock().toISOString())
    .returningAll()
    .executeTakeFirst();
  const hidden = claimed && hiddenOf(claimed);
  if (!hidden) return;
  try {
    await ERASERS[claimed.kind](app, claimed, hidden);
    await row.set({ status: 'done', hidden: null }).execute();
  } catch (error) {
    app.log.error({ err: error, request: request.id }, 'An erasure failed and will be tried again');
    await row.set({ claimedUntil: request.requestedAt }).execute();
  }
}

/** Erases whoever is due, however late that is. */
export const erasureJob: Job = {
  name: 'erasure',
  schedule: '*/10 * * * *',
  async run(app) {
    const due = await allRequests(app.database)
      .where('status', '=', 'open')
      .where('eraseAt', '<=', app.clock().toISOString())
      .orderBy((eb) => eb('kind', '=', 'institution'))
      .orderBy('eraseAt')
      .execute();
    for (const request of due) await erase(app, request);
    await emptyWriteAheadLog(app.database);
  },
};
