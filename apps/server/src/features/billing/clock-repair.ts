import { billingDayFrom, nextReminderOn } from '@rollbook/core/billing/rules';
import { groupBy } from '@rollbook/core/shared/collections';
import type { LocalDate } from '@rollbook/core/shared/dates';
import { enrolmentsOf } from '#features/enrolments/queries';
import type { Scope, WriteScope } from '#platform/database/scope';
import { storeInvoice } from './store';

// A server whose clock ran ahead has acted on days that had not come. These steps undo that once the clock is right.

/** The drafts that plans made for missed days which now lie ahead, and that nobody has edited or sent. */
export const prematureDrafts = (db: Scope, today: LocalDate) => db.scan('invoices').where('missedDay', '>', today);

/** Deletes such drafts, and winds their plans back so that those months are billed when they do come. */
export async function withdrawDrafts(db: WriteScope, ids: string[], today: LocalDate) {
  const withdrawn = await db
    .delete('invoices')
    .where('id', 'in', ids)
    .where('missedDay', '>', today)
    .returning(['planId', 'missedDay'])
    .execute();
  for (const [planId, drafts] of groupBy(withdrawn, (draft) => draft.planId)) {
    const plan = await db.from('billingPlans').selectAll().where('id', '=', planId).executeTakeFirst();
    if (!plan) continue;
    const { billedMonth } = await db
      .from('invoices')
      .select((eb) => eb.fn.max('planMonth').as('billedMonth'))
      .where('planId', '=', planId)
      .executeTakeFirstOrThrow();
    const [first = today] = drafts.flatMap(({ missedDay }) => missedDay ?? []).sort();
    // A plan with no next day was either paused, which stands, or ended by a leaving that has not come yet.
    const runs = plan.nextOn !== null || Boolean((await enrolmentsOf(db, [plan.childId])).at(-1)?.to);
    const nextOn = runs ? billingDayFrom({ ...plan, billedMonth }, first) : null;
    await db.update('billingPlans').set({ billedMonth, nextOn }).where('id', '=', plan.id).execute();
  }
}

export const notYetOverdue = (db: Scope, today: LocalDate) =>
  db.from('invoices').where('status', '=', 'overdue').where('dueDate', '>=', today).where('issueDate', '<=', today);

export async function reopenInvoices(db: WriteScope, ids: string[], today: LocalDate) {
  for (const row of await notYetOverdue(db, today).selectAll().where('id', 'in', ids).execute()) {
    const remindedOn = row.remindedOn && row.remindedOn <= today ? row.remindedOn : null;
    const next = row.childId ? nextReminderOn({ ...row, remindedOn }) : null;
    await storeInvoice(db, row.id, { status: 'sent', remindedOn, nextReminderOn: next });
  }
}
