import { randomUUID } from 'node:crypto';
import { billingFaults } from '@rollbook/core/billing/faults';
import { totalOf } from '@rollbook/core/billing/lines';
import { hasLeftBy, rescheduled } from '@rollbook/core/billing/rules';
import type { NewPlan, Plan } from '@rollbook/core/billing/schema';
import { chunks } from '@rollbook/core/shared/collections';
import type { App } from '#platform/app';
import type { Scope, WriteScope } from '#platform/database/scope';
import { flag } from '#platform/database/tables';
import { found } from '#platform/http/route';
import { loadFamilies, requireFamily, requirePayer } from './families';
import { duePlanIds, runPlans } from './plan-runs';
import { storeSettings } from './settings';
import { BATCH_SIZE, linesOf, lockBilling, nextPosition, PAGE_SIZE, pageOf, type PlanRow } from './store';
import { billingJob } from './upkeep';

async function toPlans(db: Scope, rows: PlanRow[], now: Date): Promise<Plan[]> {
  const families = await loadFamilies(
    db,
    rows.map((row) => row.childId),
    now,
  );
  return rows.flatMap((row) => {
    const family = families.get(row.childId);
    if (!family) return [];
    const { id, childId, parentId, dayOfMonth, daysUntilDue, nextOn } = row;
    const lines = linesOf(row);
    const childLeft = hasLeftBy(family.enrolments, family.today);
    return {
      id,
      childId,
      childName: family.childName,
      parentId: family.parents.some((parent) => parent.id === parentId) ? parentId : null,
      lines,
      total: totalOf(lines),
      dayOfMonth,
      daysUntilDue,
      autoSend: row.autoSend === 1,
      active: nextOn !== null && !childLeft,
      childLeft,
      nextOn: nextOn && !hasLeftBy(family.enrolments, nextOn) ? nextOn : null,
    };
  });
}

const requirePlanRow = async (db: Scope, id: string) =>
  found(await db.from('billingPlans').selectAll().where('id', '=', id).executeTakeFirst());

export const loadPlan = async (db: Scope, id: string, now: Date) =>
  found((await toPlans(db, [await requirePlanRow(db, id)], now))[0]);

/** A plan is listed at the location of its child's latest class. */
export async function listPlans(
  db: Scope,
  { locationId, cursor }: { locationId?: string; cursor?: number },
  now: Date,
) {
  let plans = db
    .from('billingPlans')
    .selectAll()
    // Repeating the scope lets SQLite use the index on institution and position.
    .where('institutionId', '=', db.institutionId)
    .orderBy('position', 'desc')
    .limit(PAGE_SIZE + 1);
  if (cursor !== undefined) plans = plans.where('position', '<', cursor);
  if (locationId) {
    plans = plans.where((eb) =>
      eb(
        eb
          .selectFrom('children')
          .innerJoin('classes', 'classes.id', 'children.classId')
          .select('locationId')
          .whereRef('children.id', '=', 'billingPlans.childId'),
        '=',
        locationId,
      ),
    );
  }
  const { rows, next } = pageOf(await plans.execute());
  return { items: await toPlans(db, rows, now), next };
}

async function columnsOf(db: WriteScope, input: NewPlan, held: PlanRow | undefined, now: Date) {
  const { childId, dayOfMonth, daysUntilDue, active } = input;
  if (held && childId !== held.childId) throw billingFaults.childIsFixed({ field: 'childId' });
  const family = await requireFamily(db, childId, now);
  requirePayer(family, input.parentId);
  if (active && hasLeftBy(family.enrolments, family.today)) throw billingFaults.childHasLeft({ field: 'childId' });
  const billedMonth = held?.billedMonth ?? null;
  return {
    childId,
    dayOfMonth,
    daysUntilDue,
    billedMonth,
    parentId: input.parentId ?? held?.parentId ?? null,
    lines: JSON.stringify(input.lines),
    autoSend: flag(input.autoSend),
    nextOn: active ? rescheduled({ dayOfMonth, billedMonth }, held?.nextOn ?? null, family.today) : null,
  };
}

export async function changePlan(db: WriteScope, app: App, id: string, input: NewPlan, now: Date) {
  await lockBilling(db);
  // What the plan still owes is billed as it stood.
  await runPlans(db, app, [id], now);
  const columns = await columnsOf(db, input, await requirePlanRow(db, id), now);
  await db.update('billingPlans').set(columns).where('id', '=', id).execute();
  await runPlans(db, app, [id], now);
  return loadPlan(db, id, now);
}

/** An id that is already stored is a repeat, and edits that plan. */
export async function addPlan(db: WriteScope, app: App, { id = randomUUID(), ...input }: NewPlan, now: Date) {
  await lockBilling(db);
  if (await db.isStored('billingPlans', id)) return changePlan(db, app, id, input, now);
  const position = await nextPosition(db, 'billingPlans');
  await db.insert('billingPlans', [{ id, position, ...(await columnsOf(db, input, undefined, now)) }]);
  await runPlans(db, app, [id], now);
  return loadPlan(db, id, now);
}

/** For the transaction that switches Billing. Plans bill what they owe until it goes off, and nothing for the days while it is. */
export async function billingSwitched(db: WriteScope, app: App, on: boolean) {
  await lockBilling(db);
  const now = app.clock();
  if (on) {
    await storeSettings(db, { resumedAt: now.toISOString() });
    db.notify({ wake: billingJob.name });
  } else {
    for (const ids of chunks(await duePlanIds(db, now), BATCH_SIZE)) await runPlans(db, app, ids, now);
  }
}
