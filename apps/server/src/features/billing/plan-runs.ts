import { randomUUID } from 'node:crypto';
import { billingDayFrom, hasLeftBy, isBillable, monthKey } from '@rollbook/core/billing/rules';
import { groupBy } from '@rollbook/core/shared/collections';
import { addDays, dateIn, type LocalDate } from '@rollbook/core/shared/dates';
import type { App } from '#platform/app';
import type { Scope, WriteScope } from '#platform/database/scope';
import { draftsOf, issue } from './drafts';
import { loadFamilies, type Family } from './families';
import { announce } from './mail';
import { loadSettings } from './settings';
import { linesOf, type PlanRow } from './store';

/** The days that a plan owes an invoice for, and its schedule after them. Days before `since` are passed over. */
function catchUp(plan: PlanRow, { enrolments, today }: Family, since: LocalDate | undefined) {
  const days: LocalDate[] = [];
  let { nextOn, billedMonth } = plan;
  while (nextOn && nextOn <= today) {
    if (isBillable(enrolments, nextOn) && nextOn >= (since ?? nextOn)) {
      days.push(nextOn);
      billedMonth = monthKey(nextOn);
    }
    nextOn = hasLeftBy(enrolments, nextOn) ? null : billingDayFrom({ ...plan, billedMonth }, addDays(nextOn, 1));
  }
  return { days, schedule: { nextOn, billedMonth } };
}

/** Today at the location that is furthest ahead. */
export async function latestToday(db: Scope, now: Date) {
  const locations = await db.from('locations').select('timeZone').execute();
  const todays = locations.map(({ timeZone }) => dateIn(timeZone, now));
  return todays.sort().at(-1) ?? dateIn('UTC', now);
}

/** The plans whose day has come at any of the institution's locations. */
export async function duePlanIds(db: Scope, now: Date) {
  const due = await db
    .from('billingPlans')
    .select(['id', 'position'])
    .where('nextOn', '<=', await latestToday(db, now))
    .execute();
  return due.sort((a, b) => a.position - b.position).map(({ id }) => id);
}

/** Makes the invoices that these plans owe. The caller holds the billing lock, so each plan is read as it now is. */
export async function runPlans(db: WriteScope, app: App, ids: string[], now: Date) {
  const plans = await db.from('billingPlans').selectAll().where('id', 'in', ids).orderBy('position').execute();
  const families = await loadFamilies(
    db,
    plans.map((plan) => plan.childId),
    now,
  );
  const { resumedAt, restoredAt, held } = await loadSettings(db);
  const runs = plans.flatMap((plan) => {
    const family = families.get(plan.childId);
    if (!family) return [];
    const since = resumedAt ? dateIn(family.timeZone, new Date(resumedAt)) : undefined;
    const run = catchUp(plan, family, since);
    if (run.schedule.nextOn === plan.nextOn) return [];
    const [first = family.today] = run.days;
    // A clock that is wrong looks just like a long outage, so a manager has to look at what it brings.
    const isLongMissed = billingDayFrom({ ...plan, billedMonth: monthKey(first) }, first) <= family.today;
    // The family may already have an invoice for that day, which the restored backup does not know of.
    const isBeforeRestore = restoredAt !== null && first <= dateIn(family.timeZone, new Date(restoredAt));
    const sends = plan.autoSend === 1 && !held && !isLongMissed && !isBeforeRestore;
    return { plan, family, isLongMissed, sends, ...run };
  });
  if (runs.length === 0) return;

  for (const group of groupBy(runs, ({ schedule }) => JSON.stringify(schedule)).values()) {
    const alike = group.map(({ plan }) => plan.id);
    await db
      .update('billingPlans')
      .set(group[0]?.schedule ?? {})
      .where('id', 'in', alike)
      .execute();
  }
  const drafts = await draftsOf(
    db,
    runs.flatMap(({ plan, family, days, isLongMissed }) =>
      days.map((day) => ({
        id: randomUUID(),
        family,
        childId: plan.childId,
        parentId: plan.parentId,
        lines: linesOf(plan),
        dueDate: addDays(family.today, plan.daysUntilDue),
        daysUntilDue: plan.daysUntilDue,
        missedDay: isLongMissed ? day : null,
        planId: plan.id,
        planMonth: monthKey(day),
      })),
    ),
  );
  const sending = new Set<string | null>(runs.filter(({ sends }) => sends).map(({ plan }) => plan.id));
  const sent = await issue(
    db,
    drafts.filter(({ row }) => sending.has(row.planId)),
  );
  await db.insert('invoices', [...sent, ...drafts.map(({ row }) => row).filter((row) => !sending.has(row.planId))]);
  await announce(db, app, sent, { kind: 'sent', now, userId: null });
}
