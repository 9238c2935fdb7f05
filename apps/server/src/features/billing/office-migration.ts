import { addDays, type LocalDate } from '@rollbook/core/shared/dates';
import { sql, type Kysely } from 'kysely';
import { index, mentions, type Migration } from '#platform/database/migrations';

interface PlanDraft {
  id: string;
  planMonth: string;
  dueDate: string;
  dayOfMonth: number;
  daysUntilDue: number;
}

/** A draft whose due date is still the one that its plan gave it counts its days from Send. */
async function countDueDatesFromSend(db: Kysely<unknown>) {
  const { rows } = await sql<PlanDraft>`
    select i.id, i."planMonth", i."dueDate", p."dayOfMonth", p."daysUntilDue"
    from invoices i join "billingPlans" p on p.id = i."planId" where i.status = 'draft'`.execute(db);
  for (const { id, planMonth, dueDate, dayOfMonth, daysUntilDue } of rows)
    if (dueDate === addDays(`${planMonth}-01` as LocalDate, dayOfMonth - 1 + daysUntilDue))
      await sql`update invoices set "daysUntilDue" = ${daysUntilDue} where id = ${id}`.execute(db);
}

export const officeMigration: Migration = async (db) => {
  const alter = (table: string) => db.schema.alterTable(table);
  await alter('billingSettings')
    .addColumn('held', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
  await alter('billingSettings').addColumn('restoredAt', 'text').execute();
  await alter('billingPlans').addColumn('firstMonth', 'text').execute();
  await alter('invoices').addColumn('daysUntilDue', 'integer').execute();
  await alter('invoices').addColumn('missedDay', 'text').execute();
  await alter('invoiceLog').addColumn('formerPayerId', 'text', mentions('parents')).execute();

  await countDueDatesFromSend(db);
  await sql`
    update invoices set status = 'paid', "paidOn" = "issueDate", "nextReminderOn" = null
    where total = 0 and status in ('sent', 'overdue')`.execute(db);

  await index(db, 'invoices', ['locationId', 'status', 'total', 'institutionId']).execute();
  for (const [table, columns, filled] of [
    ['invoices', ['institutionId', 'missedDay'], 'missedDay'],
    ['invoiceLog', ['formerPayerId'], 'formerPayerId'],
    // With these, an erasure reads the few rows in which somebody typed text, and none of the many others.
    ['invoiceLog', ['institutionId', 'id'], 'before'],
    ['attendanceRecords', ['childId'], 'markNote'],
    ['absenceRequests', ['childId'], 'note'],
    ['absenceRequests', ['childId'], 'decisionNote'],
    ['grades', ['childId'], 'comment'],
    ['attendanceEdits', ['userId'], 'outcome'],
  ] as const)
    await db.schema
      .createIndex(`${table}_with_${filled}`)
      .on(table)
      .columns([...columns])
      .where(sql.ref(filled), 'is not', null)
      .execute();
  await sql`
    create index "attendanceHistory_noted" on "attendanceHistory" ("childId")
    where replace("change", ': ', ':') like '%"note":"%'`.execute(db);
};
