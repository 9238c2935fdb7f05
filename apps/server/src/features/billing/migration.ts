import type { InvoiceStatus, LogEntry } from '@rollbook/core/billing/schema';
import type { LocalDate } from '@rollbook/core/shared/dates';
import { index, mentions, ownedTable, partOf, primary, required, type Migration } from '#platform/database/migrations';
import type { Flag, Owned } from '#platform/database/tables';

declare module '#platform/database/tables' {
  interface Tables {
    billingSettings: Owned & {
      /** The institution's. */
      id: string;
      prefix: string;
      seller: string;
      sequence: number;
      /** When Billing was last switched on, and when a backup was last restored. */
      resumedAt: string | null;
      restoredAt: string | null;
      /** Nothing is sent until a manager confirms the next number. */
      held: Flag;
    };
    billingPlans: Owned & {
      id: string;
      position: number;
      childId: string;
      /** Null stands for the child's first contact. */
      parentId: string | null;
      lines: string;
      dayOfMonth: number;
      daysUntilDue: number;
      autoSend: Flag;
      /** The next day to bill on. Null while the plan is not active. */
      nextOn: LocalDate | null;
      /** `YYYY-MM` of its latest invoice. */
      billedMonth: string | null;
      /** `YYYY-MM`, before which it bills nothing. */
      firstMonth: string | null;
    };
    /** An invoice outlives its child, its payer and its institution, so `institutionId` is no foreign key here. */
    invoices: Owned & {
      id: string;
      /** Rises with each invoice made or sent. Lists are ordered and paged by it. */
      position: number;
      locationId: string | null;
      childId: string | null;
      parentId: string | null;
      planId: string | null;
      planMonth: string | null;
      status: InvoiceStatus;
      lines: string;
      /** In hundredths. */
      total: number;
      currency: string;
      dueDate: LocalDate;
      /** On a plan's draft, whose due date counts from Send. */
      daysUntilDue: number | null;
      /** On a draft that a plan made long after its day: that day. Editing or sending the draft empties it. */
      missedDay: LocalDate | null;
      /** From here to `seller`: set at Send, and null before. Erasure empties the names. */
      number: string | null;
      issueDate: LocalDate | null;
      childName: string | null;
      payerName: string | null;
      seller: string | null;
      /** The date of the payment at the invoice's location. */
      paidOn: LocalDate | null;
      paymentRef: string | null;
      remindersSent: number;
      /** The day of the latest automatic reminder, and that of the next. */
      remindedOn: LocalDate | null;
      nextReminderOn: LocalDate | null;
      lastReminderAt: string | null;
      lastManualAt: string | null;
    };
    /** What was done to an issued invoice. The mail about an entry has the entry's id as its subject. */
    invoiceLog: Owned & {
      id: string;
      invoiceId: string;
      kind: LogEntry['kind'];
      at: string;
      userId: string | null;
      /** JSON, for a correction: what the invoice said until then. */
      before: string | null;
      /** The payer who did not hear of this correction or any later one, and so still sees `before`. */
      formerPayerId: string | null;
    };
  }
}

export const billingMigration: Migration = async (db) => {
  const keptTable = (name: string) => db.schema.createTable(name).addColumn('institutionId', 'text', required);

  await ownedTable(db, 'billingSettings')
    .addColumn('id', 'text', primary)
    .addColumn('prefix', 'text', required)
    .addColumn('seller', 'text', required)
    .addColumn('sequence', 'integer', required)
    .addColumn('resumedAt', 'text')
    .execute();

  await ownedTable(db, 'billingPlans')
    .addColumn('id', 'text', primary)
    .addColumn('position', 'integer', required)
    .addColumn('childId', 'text', partOf('children'))
    .addColumn('parentId', 'text', mentions('parents'))
    .addColumn('lines', 'text', required)
    .addColumn('dayOfMonth', 'integer', required)
    .addColumn('daysUntilDue', 'integer', required)
    .addColumn('autoSend', 'integer', required)
    .addColumn('nextOn', 'text')
    .addColumn('billedMonth', 'text')
    .execute();
  for (const columns of [['institutionId', 'position'], ['nextOn', 'institutionId'], ['childId'], ['parentId']])
    await index(db, 'billingPlans', columns).execute();

  await keptTable('invoices')
    .addColumn('id', 'text', primary)
    .addColumn('position', 'integer', required)
    .addColumn('locationId', 'text', mentions('locations'))
    .addColumn('childId', 'text', mentions('children'))
    .addColumn('parentId', 'text', mentions('parents'))
    .addColumn('planId', 'text', mentions('billingPlans'))
    .addColumn('planMonth', 'text')
    .addColumn('status', 'text', required)
    .addColumn('lines', 'text', required)
    .addColumn('total', 'bigint', required)
    .addColumn('currency', 'text', required)
    .addColumn('dueDate', 'text', required)
    .addColumn('number', 'text')
    .addColumn('issueDate', 'text')
    .addColumn('childName', 'text')
    .addColumn('payerName', 'text')
    .addColumn('seller', 'text')
    .addColumn('paidOn', 'text')
    .addColumn('paymentRef', 'text')
    .addColumn('remindersSent', 'integer', required)
    .addColumn('remindedOn', 'text')
    .addColumn('nextReminderOn', 'text')
    .addColumn('lastReminderAt', 'text')
    .addColumn('lastManualAt', 'text')
    .execute();
  await index(db, 'invoices', ['number', 'institutionId']).unique().execute();
  await index(db, 'invoices', ['planId', 'planMonth']).unique().execute();
  for (const columns of [
    ['institutionId', 'position'],
    ['locationId', 'position'],
    ['locationId', 'status', 'position'],
    ['locationId', 'status', 'dueDate'],
    ['locationId', 'nextReminderOn'],
    ['locationId', 'issueDate'],
    ['locationId', 'paidOn'],
    ['parentId', 'position'],
    ['childId'],
  ])
    await index(db, 'invoices', columns).execute();

  await keptTable('invoiceLog')
    .addColumn('id', 'text', primary)
    .addColumn('invoiceId', 'text', partOf('invoices'))
    .addColumn('kind', 'text', required)
    .addColumn('at', 'text', required)
    .addColumn('userId', 'text', mentions('users'))
    .addColumn('before', 'text')
    .execute();
  await index(db, 'invoiceLog', ['invoiceId']).execute();
  await index(db, 'invoiceLog', ['userId']).execute();
};
