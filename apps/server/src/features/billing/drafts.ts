import { billingFaults } from '@rollbook/core/billing/faults';
import { totalOf, type Line } from '@rollbook/core/billing/lines';
import { invoiceNumber, nextReminderOn } from '@rollbook/core/billing/rules';
import { addDays, type LocalDate } from '@rollbook/core/shared/dates';
import { toMinor } from '@rollbook/core/shared/money';
import type { WriteScope } from '#platform/database/scope';
import { payerOf, type Family } from './families';
import { loadSettings, storeSettings } from './settings';
import { nextPosition, type InvoiceRow } from './store';

export const chargeColumns = (lines: Line[]) => ({ lines: JSON.stringify(lines), total: toMinor(totalOf(lines)) });

export interface Draft {
  row: InvoiceRow;
  family: Family;
}

type Order = Pick<InvoiceRow, 'id' | 'childId' | 'parentId' | 'dueDate'> &
  Partial<Pick<InvoiceRow, 'planId' | 'planMonth' | 'daysUntilDue' | 'missedDay'>> & { lines: Line[]; family: Family };

/** Drafts that are not stored yet. */
export async function draftsOf(db: WriteScope, orders: Order[]): Promise<Draft[]> {
  const { currency } = await db.institution();
  const first = await nextPosition(db, 'invoices');
  return orders.map(({ family, lines, ...order }, index) => ({
    family,
    row: {
      planId: null,
      planMonth: null,
      daysUntilDue: null,
      missedDay: null,
      ...order,
      ...chargeColumns(lines),
      institutionId: db.institutionId,
      position: first + index,
      locationId: family.locationId,
      status: 'draft',
      currency,
      number: null,
      issueDate: null,
      childName: null,
      payerName: null,
      seller: null,
      paidOn: null,
      paymentRef: null,
      remindersSent: 0,
      remindedOn: null,
      nextReminderOn: null,
      lastReminderAt: null,
      lastManualAt: null,
    },
  }));
}

/** The due date that a draft would go out with today. */
export const dueDateOf = ({ dueDate, daysUntilDue }: InvoiceRow, today: LocalDate) =>
  daysUntilDue === null ? dueDate : addDays(today, daysUntilDue);

/** Nobody is chased for nothing: an invoice for 0.00 is paid as soon as it is sent. */
export const settledIfFree = ({ total }: InvoiceRow, today: LocalDate): Partial<InvoiceRow> =>
  total === 0 ? { status: 'paid', paidOn: today, nextReminderOn: null } : {};

/** Takes the next numbers, and answers these drafts as sent invoices for the caller to store in the same transaction. */
export async function issue(db: WriteScope, drafts: Draft[]): Promise<InvoiceRow[]> {
  if (drafts.length === 0) return [];
  const { prefix, seller, sequence, held } = await loadSettings(db);
  if (held) throw billingFaults.sendingHeld();
  await storeSettings(db, { sequence: sequence + drafts.length });
  return drafts.map(({ row, family }, index) => {
    const payer = payerOf(family, row.parentId);
    const dueDate = dueDateOf(row, family.today);
    // Where a plan's invoice is due at once, the invoice itself is that day's reminder.
    const remindedOn = row.daysUntilDue === 0 ? family.today : null;
    return {
      ...row,
      status: 'sent',
      number: invoiceNumber(prefix, sequence + index + 1),
      issueDate: family.today,
      dueDate,
      daysUntilDue: null,
      missedDay: null,
      locationId: family.locationId,
      childName: family.childName,
      parentId: payer?.id ?? null,
      payerName: payer?.name ?? null,
      seller,
      remindedOn,
      nextReminderOn: nextReminderOn({ ...row, dueDate, remindedOn }),
      ...settledIfFree(row, family.today),
    };
  });
}
