import { randomUUID } from 'node:crypto';
import { plansApi } from '@rollbook/core/billing/api';
import { childrenApi } from '@rollbook/core/children/api';
import { institutionApi } from '@rollbook/core/institution/api';
import { MODULES } from '@rollbook/core/shared/modules';
import { afterAll, expect, it } from 'vitest';
import { readConfig } from '#platform/config';
import { FEES, withBilling } from '#testing/billing';
import { useTestServer } from '#testing/harness';
import { startSmtp } from '#testing/smtp';
import { createServer } from '../../server';
import { billingSwitched } from './plans';
import { billingJob } from './upkeep';

const smtp = await startSmtp();
const server = useTestServer({ SMTP_URL: smtp.url });
afterAll(() => smtp.stop());

const open = async (options = {}) => withBilling(await server.daycare({ children: 1, ...options }));

async function runAt(now) {
  server.setNow(now);
  await server.runJob('billing');
}

/** Read from the database, since a sign-in does not outlast the months that these tests skip. */
const billed = async (oaks) =>
  (await server.app.database.read(oaks.institution.id).from('invoices').selectAll().orderBy('position').execute()).map(
    ({ planMonth, issueDate, status }) => `${planMonth} ${issueDate ?? status}`,
  );

it('bills once when two jobs run at once, and not again when the day moves later', async () => {
  const oaks = await open();
  const plan = await oaks.plan({ dayOfMonth: 5, autoSend: true });
  expect(plan).toMatchObject({ nextOn: '2027-03-05', daysUntilDue: 14, total: '335.50', active: true });
  server.setNow('2027-03-05T06:00:00Z');
  // Two SQLite connections in one process would block each other's thread, which two processes do not.
  const second =
    server.env.DATABASE_URL &&
    (await createServer(readConfig({ ...server.env, SMTP_URL: smtp.url }), server.app.clock));
  await Promise.all([billingJob.run(server.app), billingJob.run((second || server).app)]);
  if (second) await second.close();
  const [invoice, ...others] = await oaks.invoices();
  expect([invoice, others]).toMatchObject([{ number: 'INV-0001', status: 'sent', dueDate: '2027-03-19' }, []]);
  expect((await smtp.mailTo(oaks.children[0].parents[0].email, 2)).text).toContain('Month: March 2027');

  server.setNow('2027-03-06T08:00:00Z');
  expect((await oaks.replan(plan, { dayOfMonth: 20 })).nextOn).toBe('2027-04-20');
  expect((await oaks.detail(invoice)).log).toHaveLength(1);
  for (const now of ['2027-03-20T08:00:00Z', '2027-04-19T08:00:00Z', '2027-04-20T08:00:00Z']) await runAt(now);
  expect(await billed(oaks)).toEqual(['2027-03 2027-03-05', '2027-04 2027-04-20']);
});

it('catches up after an outage without moving the billing day', async () => {
  server.setNow('2027-04-20T08:00:00Z');
  const oaks = await open({ timeZone: 'Europe/Athens' });
  await oaks.plan({ dayOfMonth: 1, autoSend: true });
  for (const now of ['2027-05-03T08:00:00Z', '2027-05-31T20:59:00Z']) await runAt(now);
  expect(await billed(oaks)).toEqual(['2027-05 2027-05-03']);
  await runAt('2027-05-31T21:00:00Z');
  await runAt('2027-08-02T08:00:00Z');
  expect((await billed(oaks)).slice(1)).toEqual(['2027-06 2027-06-01', '2027-07 draft', '2027-08 draft']);
});

it('makes drafts by default, and loses no month when the day moves earlier', async () => {
  const oaks = await open();
  await oaks.plan({ dayOfMonth: 1 });
  expect(await oaks.invoices()).toMatchObject([{ status: 'draft', number: null, payerName: 'Pat Adler' }]);
  const plan = await oaks.plan({ dayOfMonth: 20, autoSend: true });
  server.setNow('2027-03-06T08:00:00Z');
  expect((await oaks.replan(plan, { dayOfMonth: 5 })).nextOn).toBe('2027-04-05');
  expect(await billed(oaks)).toEqual(['2027-03 draft', '2027-03 2027-03-06']);
});

it('bills nothing for the days while a plan was paused', async () => {
  const oaks = await open();
  const plan = await oaks.plan({ dayOfMonth: 5, active: false });
  await runAt('2027-03-10T08:00:00Z');
  expect((await oaks.replan(plan, { active: true })).nextOn).toBe('2027-04-05');
  expect(await billed(oaks)).toEqual([]);
});

it('pauses plans and reminders while Billing is off, and never catches up for those days', async () => {
  const oaks = await open();
  const invoice = await oaks.sent({ dueDate: '2027-03-10' });
  await oaks.plan({ dayOfMonth: 2 });
  const switchTo = (on) =>
    server.app.database.write(oaks.institution.id, async (db) => {
      const enabledModules = JSON.stringify(MODULES.filter((name) => on || name !== 'billing'));
      await db.unscoped
        .updateTable('institutions')
        .set({ enabledModules })
        .where('id', '=', db.institutionId)
        .execute();
      await billingSwitched(db, server.app, on);
    });
  const reminders = async () =>
    (await server.app.database.unscoped.selectFrom('invoices').selectAll().where('id', '=', invoice.id).execute())[0]
      .remindersSent;

  server.setNow('2027-03-03T08:00:00Z');
  await switchTo(false);
  await runAt('2027-04-03T08:00:00Z');
  expect(await reminders()).toBe(0);
  await switchTo(true);
  await runAt('2027-04-03T08:00:00Z');
  await runAt('2027-05-02T08:00:00Z');
  expect((await billed(oaks)).slice(1)).toEqual(['2027-03 draft', '2027-05 draft']);
  expect(await reminders()).toBe(1);
});

it('stops from the day that the child leaves, and lists plans by location', async () => {
  const oaks = await open();
  const { call, attempt } = oaks.manager;
  const [before, after] = [await oaks.plan({ dayOfMonth: 9 }), await oaks.plan({ dayOfMonth: 10 })];
  await call(childrenApi.move, { body: { childIds: [before.childId], classId: null, from: '2027-03-10' } });
  const plansAt = async ({ id }) => (await call(plansApi.list, { query: { locationId: id } })).items;
  expect((await plansAt(oaks.location)).map(({ nextOn }) => nextOn)).toEqual([null, '2027-03-09']);
  const body = { name: 'West', timeZone: 'UTC', openWeekdays: [1] };
  expect(await plansAt(await call(institutionApi.addLocation, { body }))).toEqual([]);

  await runAt('2027-03-12T08:00:00Z');
  expect(await call(plansApi.get, { params: { id: before.id } })).toMatchObject({ active: false, childLeft: true });
  expect((await attempt(plansApi.update, { params: { id: after.id }, body: after })).body.code).toBe('childHasLeft');
  expect(await oaks.invoices()).toMatchObject([{ planId: before.id }]);
  expect((await call(plansApi.get, { params: { id: after.id } })).stopped).toBe(true);
  await runAt('2027-05-12T08:00:00Z');
  expect(await billed(oaks)).toHaveLength(1);
});

it('sends nothing for a clock that is a year ahead, and bills as before once it is right', async () => {
  const oaks = await open();
  const invoice = await oaks.sent();
  await oaks.plan({ dayOfMonth: 5, autoSend: true });
  await runAt('2028-03-01T08:00:00Z');
  expect((await billed(oaks)).filter((each) => each.endsWith('draft'))).toHaveLength(12);
  await runAt('2027-03-02T08:00:00Z');
  expect(await oaks.invoices()).toMatchObject([{ id: invoice.id, status: 'sent' }]);
  for (const now of ['2027-03-05T08:00:00Z', '2027-04-05T08:00:00Z']) await runAt(now);
  expect((await billed(oaks)).slice(1)).toEqual(['2027-03 2027-03-05', '2027-04 2027-04-05']);
});

it("bills nothing before the child's first day or the plan's first month", async () => {
  const oaks = await open();
  const { id: childId } = await oaks.addChild(oaks.bees.id, { startsOn: '2027-05-01' });
  expect((await oaks.plan({ childId, dayOfMonth: 1 })).nextOn).toBe('2027-05-01');
  const plan = await oaks.plan({ dayOfMonth: 5, firstMonth: '2027-06' });
  expect((await oaks.replan(plan, { dayOfMonth: 1, firstMonth: undefined })).nextOn).toBe('2027-06-01');
  for (const month of ['04', '05', '06']) await runAt(`2027-${month}-01T08:00:00Z`);
  expect(await billed(oaks)).toEqual(['2027-05 draft', '2027-06 draft', '2027-06 draft']);
});

it("counts a draft's days until due from Send, unless the manager typed a date", async () => {
  const oaks = await open();
  for (let n = 0; n < 2; n++) await oaks.plan({ dayOfMonth: 1, daysUntilDue: 5 });
  const [typed, untouched] = await oaks.invoices();
  await oaks.step('update', typed, { lines: typed.lines, dueDate: '2027-03-10' });
  await oaks.step('update', untouched, { lines: [untouched.lines[0]], dueDate: untouched.dueDate });
  server.setNow('2027-03-20T08:00:00Z');
  for (const draft of [untouched, typed]) await oaks.step('send', draft);
  expect(await oaks.invoices()).toMatchObject([
    { dueDate: '2027-03-10', status: 'overdue' },
    { dueDate: '2027-03-25', status: 'sent', remindersSent: 0 },
  ]);
});

it('adds plans for many children once, warns of a second plan, and deletes one', async () => {
  server.setNow('2027-03-10T08:00:00Z');
  const oaks = await open({ children: 3 });
  const { call, attempt } = oaks.manager;
  const childIds = oaks.children.slice(0, 2).map(({ id }) => id);
  const body = { id: randomUUID(), childIds, lines: FEES, dayOfMonth: 5, firstMonth: '2027-03' };
  const { ids } = await call(plansApi.createMany, { body });
  expect(await call(plansApi.createMany, { body })).toEqual({ ids });
  expect(await billed(oaks)).toEqual(['2027-03 draft', '2027-03 draft']);
  const another = async (change) =>
    (await attempt(plansApi.createMany, { body: { ...body, id: undefined, ...change } })).body;
  expect((await another({})).code).toBe('childHasPlan');
  expect((await another({ allowSecond: true, firstMonth: '2027-02' })).code).toBe('firstMonthPassed');

  await call(plansApi.remove, { params: { id: ids[0] } });
  const { items } = await call(plansApi.children, { query: { locationId: oaks.location.id } });
  expect([items.length, items.filter(({ hasPlan }) => hasPlan)]).toMatchObject([3, [{ id: childIds[1] }]]);
  await runAt('2027-04-05T08:00:00Z');
  expect(await billed(oaks)).toEqual(['2027-03 draft', '2027-03 draft', '2027-04 draft']);
});

it('does not resume a plan that a colleague paused while its form was open', async () => {
  const oaks = await open();
  const plan = await oaks.plan({ dayOfMonth: 5 });
  await oaks.replan(plan, { active: false });
  expect(await oaks.replan(plan, { dayOfMonth: 9, seen: plan })).toMatchObject({ dayOfMonth: 9, active: false });
});
