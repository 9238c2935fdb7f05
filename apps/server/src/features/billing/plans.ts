import { randomUUID } from 'node:crypto';
import { billingFaults } from '@rollbook/core/billing/faults';
import { totalOf } from '@rollbook/core/billing/lines';
import { hasLeftBy, monthKey, nextBillableDay, rescheduled } from '@rollbook/core/billing/rules';
import type { BillableChild, NewPlan, NewPlans, Plan, PlanChange } from '@rollbook/core/billing/schema';
import { chunks, unique } from '@rollbook/core/shared/collections';
import { dateIn } from '@rollbook/core/shared/dates';
import { faults } from '@rollbook/core/shared/faults';
import { mergeEdit } from '@rollbook/core/shared/merge-edit';
import { v5 as derivedId } from 'uuid';
import { enrolledFrom } from '#features/enrolments/queries';
import type { App } from '#platform/app';
import type { Scope, WriteScope } from '#platform/database/scope';
import { flag } from '#platform/database/tables';
import { found } from '#platform/http/route';
import { loadFamilies, requireFamily, requirePayer, type Family } from './families';
import { duePlanIds, runPlans } from './plan-runs';
import { storeSettings } from './settings';
import { BATCH_SIZE, inBatches, linesOf, lockBilling, nextPosition, PAGE_SIZE, pageOf, type PlanRow } from './store';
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
    const { id, childId, parentId, dayOfMonth, daysUntilDue, firstMonth, nextOn } = row;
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
      stopped: nextOn === null,
      firstMonth,
      nextOn: nextBillableDay(row, family.enrolments, nextOn),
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
  { locationId, childId, cursor }: { locationId?: string; childId?: string; cursor?: number },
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
  if (childId) plans = plans.where('childId', '=', childId);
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

const activePlans = (db: Scope) => db.from('billingPlans').where('nextOn', 'is not', null);

export async function listBillableChildren(db: Scope, location: { id: string; timeZone: string }, now: Date) {
  const rows = await db
    .from('classes')
    .innerJoin('children', 'children.classId', 'classes.id')
    .select(['children.id', 'classId', 'firstName', 'lastName', 'birthDate'])
    .select((eb) => eb('children.id', 'in', activePlans(db).select('childId')).as('hasPlan'))
    .where('locationId', '=', location.id)
    .where('children.id', 'in', enrolledFrom(db, dateIn(location.timeZone, now)).select('childId'))
    .execute();
  return { items: rows.map((row): BillableChild => ({ ...row, hasPlan: Boolean(row.hasPlan) })) };
}

function columnsOf(input: NewPlan, held: PlanRow | undefined, family: Family) {
  const { childId, dayOfMonth, daysUntilDue, active } = input;
  const { today } = family;
  if (held && childId !== held.childId) throw billingFaults.childIsFixed({ field: 'childId' });
  requirePayer(family, input.parentId);
  if (active && hasLeftBy(family.enrolments, today)) throw billingFaults.childHasLeft({ field: 'childId' });
  const { firstMonth = held?.firstMonth ?? null } = input;
  const chosenMonth = firstMonth === held?.firstMonth ? null : firstMonth;
  if (chosenMonth && chosenMonth < monthKey(today)) throw billingFaults.firstMonthPassed({ field: 'firstMonth' });
  const schedule = { dayOfMonth, firstMonth, billedMonth: held?.billedMonth ?? null };
  const startsNow = chosenMonth === monthKey(today) && (schedule.billedMonth ?? '') < chosenMonth;
  return {
    ...schedule,
    childId,
    daysUntilDue,
    parentId: input.parentId ?? held?.parentId ?? null,
    lines: JSON.stringify(input.lines),
    autoSend: flag(input.autoSend),
    nextOn: active ? rescheduled(schedule, startsNow ? today : (held?.nextOn ?? null), today) : null,
  };
}

export async function changePlan(db: WriteScope, app: App, id: string, edit: PlanChange, now: Date) {
  await lockBilling(db);
  // What the plan still owes is billed as it stood.
  await runPlans(db, app, [id], now);
  const input = mergeEdit(await loadPlan(db, id, now), edit);
  const columns = columnsOf(input, await requirePlanRow(db, id), await requireFamily(db, input.childId, now));
  await db.update('billingPlans').set(columns).where('id', '=', id).execute();
  await runPlans(db, app, [id], now);
  return loadPlan(db, id, now);
}

/** An id that is already stored is a repeat, and edits that plan. The caller holds the billing lock. */
async function addPlans(db: WriteScope, app: App, inputs: (NewPlan & { id: string })[], now: Date) {
  const childIds = inputs.map(({ childId }) => childId);
  const families = await loadFamilies(db, childIds, now);
  let position = await nextPosition(db, 'billingPlans');
  const rows = [];
  for (const input of inputs) {
    const family = families.get(input.childId);
    if (!family) throw faults.forbidden();
    if (await db.isStored('billingPlans', input.id)) await changePlan(db, app, input.id, input, now);
    else rows.push({ id: input.id, position: position++, ...columnsOf(input, undefined, family) });
  }
  await db.insert('billingPlans', rows);
  const ids = inputs.map(({ id }) => id);
  await runPlans(db, app, ids, now);
}

export async function addPlan(db: WriteScope, app: App, { id = randomUUID(), ...input }: NewPlan, now: Date) {
  await lockBilling(db);
  await addPlans(db, app, [{ ...input, id }], now);
  return loadPlan(db, id, now);
}

/** Each plan's id follows from the batch's, so a batch that was cut off or whose reply was lost can be sent again. */
export async function addPlanBatch(reader: Scope, app: App, batch: NewPlans, now: Date) {
  const { id: batchId = randomUUID(), childIds, allowSecond, ...terms } = batch;
  const planIdOf = (childId: string) => derivedId(`${batchId} ${childId}`, derivedId.URL);
  async function refuseSecondPlans(db: Scope, some: string[]) {
    const plans = allowSecond
      ? []
      : await activePlans(db).select(['id', 'childId']).where('childId', 'in', some).execute();
    if (plans.some(({ id, childId }) => id !== planIdOf(childId))) throw billingFaults.childHasPlan();
  }
  await refuseSecondPlans(reader, childIds);
  await inBatches(app.database, reader.institutionId, unique(childIds), async (db, some) => {
    await refuseSecondPlans(db, some);
    const inputs = some.map((childId) => ({ ...terms, childId, id: planIdOf(childId), active: true }));
    await addPlans(db, app, inputs, now);
  });
  return { ids: unique(childIds).map(planIdOf) };
}

export async function removePlan(db: WriteScope, id: string) {
  await lockBilling(db);
  if (await db.isStored('billingPlans', id)) await db.delete('billingPlans').where('id', '=', id).execute();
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
