import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { nextReminderOn } from '@rollbook/core/billing/rules';
import { groupBy } from '@rollbook/core/shared/collections';
import { dateIn, type LocalDate } from '@rollbook/core/shared/dates';
import { toInstitution } from '#features/institution/queries';
import type { App } from '#platform/app';
import type { Scope, WriteScope } from '#platform/database/scope';
import type { Job } from '#platform/jobs';
import { notYetOverdue, prematureDrafts, reopenInvoices, withdrawDrafts } from './clock-repair';
import { announce } from './mail';
import { duePlanIds, latestToday, runPlans } from './plan-runs';
import { loadSettings } from './settings';
import { inBatches } from './store';

const isBillingOn = async (db: Scope) => toInstitution(await db.institution()).enabledModules.includes('billing');

const idsOf = async (query: { execute: () => Promise<{ id: string }[]> }) =>
  (await query.execute()).map(({ id }) => id);

async function sendReminders(db: WriteScope, app: App, ids: string[], today: LocalDate, now: Date) {
  if (!(await isBillingOn(db))) return;
  const rows = await db
    .from('invoices')
    .selectAll()
    .where('id', 'in', ids)
    .where('nextReminderOn', '<=', today)
    .execute();
  const byNext = groupBy(rows, (row) =>
    nextReminderOn({ ...row, remindersSent: row.remindersSent + 1, remindedOn: today }),
  );
  for (const [next, group] of byNext) {
    await db
      .update('invoices')
      .set((eb) => ({
        remindersSent: eb('remindersSent', '+', 1),
        remindedOn: today,
        nextReminderOn: next,
        lastReminderAt: now.toISOString(),
      }))
      .where(
        'id',
        'in',
        group.map((row) => row.id),
      )
      .execute();
  }
  await announce(db, app, rows, { kind: 'automatic', now, userId: null });
}

/**
 * Turns sent invoices overdue and, while Billing is on, sends the reminders that are due.
 * It opens transactions of its own, and none when there is nothing to do.
 */
export async function bringInvoicesUpToDate(app: App, institutionId: string) {
  if (!app.clockWatch.isTrusted()) return;
  const now = app.clock();
  const reader = app.database.read(institutionId);
  // A restored backup does not know of the latest payments, so reminders wait with the sending.
  const reminding = (await isBillingOn(reader)) && !(await loadSettings(reader)).held;
  for (const location of await reader.from('locations').select(['id', 'timeZone']).execute()) {
    const today = dateIn(location.timeZone, now);
    const here = reader.from('invoices').select('id').where('locationId', '=', location.id);
    const early = await idsOf(notYetOverdue(reader, today).select('id').where('locationId', '=', location.id));
    await inBatches(app.database, institutionId, early, (db, ids) => reopenInvoices(db, ids, today));
    const late = await idsOf(here.where('status', '=', 'sent').where('dueDate', '<', today));
    await inBatches(app.database, institutionId, late, (db, ids) =>
      db
        .update('invoices')
        .set({ status: 'overdue' })
        .where('id', 'in', ids)
        .where('status', '=', 'sent')
        .where('dueDate', '<', today)
        .execute(),
    );
    const due = reminding ? await idsOf(here.where('nextReminderOn', '<=', today)) : [];
    await inBatches(app.database, institutionId, due, (db, ids) => sendReminders(db, app, ids, today, now));
  }
}

async function keepUp(app: App, institutionId: string) {
  const now = app.clock();
  const reader = app.database.read(institutionId);
  if (!(await isBillingOn(reader))) return;
  const today = await latestToday(reader, now);
  const premature = await idsOf(
    prematureDrafts(reader, today).select('id').orderBy('planId').orderBy('missedDay', 'desc'),
  );
  await inBatches(app.database, institutionId, premature, (db, ids) => withdrawDrafts(db, ids, today));
  await inBatches(app.database, institutionId, await duePlanIds(reader, now), async (db, ids) => {
    if (await isBillingOn(db)) await runPlans(db, app, ids, now);
  });
  await bringInvoicesUpToDate(app, institutionId);
}

export const billingJob: Job = {
  name: 'billing',
  schedule: '* * * * *',
  async run(app) {
    if (!app.clockWatch.isTrusted()) return;
    const failures: unknown[] = [];
    for (const id of await app.database.institutionIds()) {
      await keepUp(app, id).catch((error: unknown) => failures.push(error));
      await yieldToRequests();
    }
    if (failures.length > 0) throw new AggregateError(failures, 'Billing failed for some institutions');
  },
};
