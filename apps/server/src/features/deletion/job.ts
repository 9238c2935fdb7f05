import type { App } from '#platform/app';
import { emptyWriteAheadLog } from '#platform/database/sqlite-upkeep';
import type { Erasure } from '#platform/erasure';
import type { Job } from '#platform/jobs';
import { after, MINUTE } from '#platform/time';
import { eraseSubject } from './erase';
import { hiddenOf, type RequestRow } from './store';
import { allRequests, updateRequests } from './unscoped';

export const ERASURE_JOB = 'erasure';

/** How long a killed process keeps a request from the others. */
const LEASE = 30 * MINUTE;

async function erase(app: App, erasures: Erasure[], request: RequestRow) {
  const { database, clock } = app;
  const row = updateRequests(database).where('id', '=', request.id);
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
    await eraseSubject(app, erasures, claimed, hidden);
    await row.set({ status: 'done', hidden: null }).execute();
  } catch (error) {
    app.log.error({ err: error, request: request.id }, 'An erasure failed and will be tried again');
    await row.set({ claimedUntil: request.requestedAt }).execute();
  }
}

/** Erases whoever is due, however late that is. */
export const erasureJob = (erasures: Erasure[]): Job => ({
  name: ERASURE_JOB,
  schedule: '*/10 * * * *',
  async run(app) {
    const due = await allRequests(app.database)
      .where('status', '=', 'open')
      .where('eraseAt', '<=', app.clock().toISOString())
      .orderBy((eb) => eb('kind', '=', 'institution'))
      .orderBy('eraseAt')
      .execute();
    for (const request of due) await erase(app, erasures, request);
    await emptyWriteAheadLog(app.database);
  },
});
