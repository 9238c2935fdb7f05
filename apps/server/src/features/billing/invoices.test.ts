import { randomUUID } from 'node:crypto';
import { billingSettingsApi, invoicesApi } from '@rollbook/core/billing/api';
import { childrenApi } from '@rollbook/core/children/api';
import { institutionApi } from '@rollbook/core/institution/api';
import { afterAll, expect, it } from 'vitest';
import { FEES, withBilling } from '#testing/billing';
import { newEmail } from '#testing/daycare';
import { useTestServer } from '#testing/harness';
import { startSmtp } from '#testing/smtp';

const smtp = await startSmtp();
const server = useTestServer({ SMTP_URL: smtp.url });
afterAll(() => smtp.stop());

const open = async (options = {}) => withBilling(await server.daycare({ children: 1, ...options }));
const pageOf = async (parent) => (await fetch(`${server.url}${new URL(parent.url).pathname}/invoices`)).text();
const kinds = (detail) => detail.log.map((entry) => entry.kind);

it('numbers an invoice at Send, once, and shows the same cents in the API, the mail and the page', async () => {
  const oaks = await open();
  const [{ email, id: parentId }] = oaks.children[0].parents;
  await smtp.mailTo(email);
  const parent = await oaks.parentOf(oaks.children[0]);
  await oaks.manager.call(billingSettingsApi.update, { body: { prefix: 'INV-', seller: 'Oaks Ltd\nIBAN CZ00' } });
  const line = { description: '<b>Lunch</b>', qty: '1,5', unitPrice: 10.03 };
  const body = { id: randomUUID(), lines: [line, line], total: '1.00' };
  const draft = await oaks.draft(body);
  expect(draft).toMatchObject({ status: 'draft', number: null, total: '30.10', currency: 'EUR', parentId });
  expect(await oaks.draft(body)).toEqual(draft);
  expect((await parent.call(invoicesApi.parentList)).items).toEqual([]);

  const sent = (await oaks.step('send', draft)).body;
  expect(sent).toMatchObject({ status: 'sent', number: 'INV-0001', issueDate: '2027-03-01' });
  expect((await oaks.step('send', draft)).body).toEqual(sent);
  expect(kinds(await oaks.detail(sent))).toEqual(['sent']);

  const mail = await smtp.mailTo(email, 2);
  expect(mail.subject).toBe('Invoice INV-0001 – Little Oaks');
  const page = await pageOf(parent);
  for (const text of [mail.text, page]) {
    expect(text.match(/€15\.05/g)).toHaveLength(2);
    for (const part of ['€30.10', 'IBAN CZ00', 'Anna Adler']) expect(text).toContain(part);
  }
  expect(page).toContain('&lt;b&gt;Lunch');
  expect((await parent.call(invoicesApi.parentList)).items).toMatchObject([{ number: 'INV-0001', total: '30.10' }]);
});

it('gives fifty Sends at once fifty consecutive numbers, and pages the list', async () => {
  const oaks = await open();
  const { id: childId } = await oaks.addChild(oaks.bees.id, { parents: [] });
  const drafts = await Promise.all(Array.from({ length: 50 }, () => oaks.draft({ childId })));
  const answers = await Promise.all([...drafts, ...drafts.slice(0, 5)].map((draft) => oaks.step('send', draft)));
  const numbers = drafts.map((_, n) => `INV-${String(n + 1).padStart(4, '0')}`);
  expect([...new Set(answers.map(({ body }) => body.number))].sort()).toEqual(numbers);

  await oaks.step('void', drafts[0]);
  await oaks.sent();
  const first = await oaks.manager.call(invoicesApi.list);
  const listed = [...first.items, ...(await oaks.invoices({ cursor: first.next }))];
  expect(listed.map(({ number }) => number).reverse()).toEqual([...numbers, 'INV-0051']);
  expect(await oaks.invoices({ status: 'void' })).toMatchObject([{ id: drafts[0].id }]);
});

it('names the field of a bad line, and refuses a payer from outside the family', async () => {
  const oaks = await open({ children: 2 });
  const refusal = async (body) =>
    (
      await oaks.manager.attempt(invoicesApi.create, {
        body: { childId: oaks.children[0].id, dueDate: '2027-03-15', lines: FEES, ...body },
      })
    ).body.fields;
  const lines = (change) => ({ lines: [{ ...FEES[0], ...change }] });
  expect(await refusal({ lines: [] })).toEqual({ lines: 'needsLine' });
  for (const qty of ['0', '0,000', '-1', '1.2345', 'two', ''])
    expect(await refusal(lines({ qty }))).toEqual({ 'lines.0.qty': 'badQuantity' });
  expect(await refusal(lines({ unitPrice: -1 }))).toEqual({ 'lines.0.unitPrice': 'badPrice' });
  expect(await refusal(lines({ unitPrice: '999999999999' }))).toEqual({ lines: 'amountTooLarge' });
  expect(await refusal({ parentId: oaks.children[1].parentIds[0] })).toEqual({ parentId: 'notAContact' });
  expect((await oaks.draft(lines({ qty: 1, unitPrice: '999 999 999 999,99' }))).total).toBe('999999999999.99');
  expect((await oaks.draft(lines({ unitPrice: 0 }))).total).toBe('0.00');
});

it('refuses a prefix that would lead back to an earlier number', async () => {
  const oaks = await open();
  const setPrefix = (prefix) => oaks.manager.attempt(billingSettingsApi.update, { body: { prefix, seller: '' } });
  await setPrefix('A1');
  expect((await oaks.sent()).number).toBe('A10001');
  expect((await setPrefix('A')).body.fields).toEqual({ prefix: 'prefixRepeats' });
  expect((await setPrefix('A-')).body.nextNumber).toBe('A-0002');
});

it('turns overdue at midnight where it was sent, and reminds on days 0, 3 and 7', async () => {
  const oaks = await open({ timeZone: 'Europe/Athens' });
  const invoice = await oaks.sent();
  const west = await oaks.manager.call(institutionApi.addLocation, {
    body: { name: 'West', timeZone: 'America/New_York', openWeekdays: [1] },
  });
  const move = { childIds: [invoice.childId], classId: (await oaks.addClass('Owls', west.id)).id, from: '2027-03-02' };
  await oaks.manager.call(childrenApi.move, { body: move });
  expect((await oaks.sent()).locationId).toBe(oaks.location.id);
  for (const [now, status, remindersSent] of [
    ['2027-03-14T21:59:00Z', 'sent', 0],
    ['2027-03-14T22:00:00Z', 'sent', 1],
    ['2027-03-15T21:59:00Z', 'sent', 1],
    ['2027-03-15T22:00:00Z', 'overdue', 1],
    ['2027-03-17T22:00:00Z', 'overdue', 2],
    ['2027-03-21T21:59:00Z', 'overdue', 2],
    ['2027-03-21T22:00:00Z', 'overdue', 3],
    ['2027-03-29T08:00:00Z', 'overdue', 3],
  ]) {
    server.setNow(now);
    await Promise.all([server.runJob('billing'), server.runJob('billing')]);
    expect(await oaks.detail(invoice), String(now)).toMatchObject({ status, remindersSent });
  }
  const later = await oaks.sent();
  expect(await oaks.invoices({ locationId: west.id })).toMatchObject([
    { id: later.id, status: 'overdue', remindersSent: 1 },
  ]);
});

it('allows Remind once in 24 hours, apart from the automatic reminders', async () => {
  const oaks = await open();
  const invoice = await oaks.sent({ dueDate: '2027-02-28' });
  expect(await oaks.invoices()).toMatchObject([{ status: 'overdue', remindersSent: 1 }]);
  const both = await Promise.all([oaks.step('remind', invoice), oaks.step('remind', invoice)]);
  expect(both.map(({ status }) => status).sort()).toEqual([200, 429]);
  server.setNow('2027-03-02T07:59:59Z');
  expect((await oaks.step('remind', invoice)).status).toBe(429);
  server.setNow('2027-03-02T08:00:00Z');
  expect((await oaks.step('remind', invoice)).body.remindersSent).toBe(1);
  expect(kinds(await oaks.detail(invoice))).toEqual(['manual', 'manual', 'automatic', 'sent']);
  expect(await pageOf(await oaks.parentOf(oaks.children[0]))).toContain('Reminder:');
});

it('logs a correction, shows it to the payer only, and locks what is paid or void', async () => {
  const oaks = await open();
  const parents = ['Ida', 'Otto'].map((name) => ({ name, email: newEmail() }));
  const child = await oaks.addChild(oaks.bees.id, { parents });
  const invoice = await oaks.sent({ childId: child.id, dueDate: '2027-02-20' });
  expect((await oaks.detail(invoice)).status).toBe('overdue');
  const change = { lines: [FEES[0]], dueDate: '2027-03-20', parentId: child.parentIds[1] };
  for (let n = 0; n < 2; n++) await oaks.step('update', invoice, change);
  const detail = await oaks.detail(invoice);
  expect(detail).toMatchObject({ status: 'sent', number: 'INV-0001', total: '300.00', payerName: 'Otto' });
  expect(kinds(detail)).toEqual(['corrected', 'automatic', 'sent']);
  expect(detail.log[0]).toMatchObject({ byName: 'Marta Manager', before: { total: '335.50', payerName: 'Ida' } });
  const seenBy = async (position) => (await (await oaks.parentOf(child, position)).call(invoicesApi.parentList)).items;
  expect([await seenBy(0), await seenBy(1)]).toMatchObject([
    [{ status: 'void', transferred: true, total: '335.50', payerName: 'Ida' }],
    [{ status: 'sent', transferred: false, total: '300.00' }],
  ]);
  await expect
    .poll(() => smtp.mailsTo(parents[0].email).at(-1)?.subject)
    .toContain('INV-0001 is no longer yours to pay');

  const draft = await oaks.draft();
  const statuses = async (subject, steps) => {
    const answers = [];
    for (const step of steps)
      answers.push((await oaks.step(step, subject, step === 'update' ? change : undefined)).status);
    return answers;
  };
  expect(await statuses(invoice, ['pay', 'pay', 'update', 'void', 'remind', 'send'])).toEqual([
    200, 200, 409, 409, 409, 409,
  ]);
  expect(await statuses(draft, ['pay', 'remind', 'void', 'send', 'pay', 'update'])).toEqual([
    409, 409, 200, 409, 409, 409,
  ]);
});

it('confirms a payment once, for the right amount', async () => {
  const oaks = await open();
  await oaks.sent();
  const confirm = (change?, caller = oaks.manager) =>
    caller.attempt(invoicesApi.confirmPayment, {
      body: { number: 'INV-0001', amount: '335,5', paymentRef: 'T1', ...change },
    });
  expect((await confirm({}, server.anonymous)).status).toBe(401);
  expect((await confirm({ amount: '335.499' })).body.code).toBe('wrongAmount');
  expect((await confirm({ paidOn: '2027-03-02' })).body.code).toBe('paidInFuture');
  server.setNow('2027-03-01T23:30:00Z');
  const [first, second] = await Promise.all([confirm(), confirm()]);
  expect(first.body).toMatchObject({ status: 'paid', paymentRef: 'T1', paidOn: '2027-03-02' });
  expect(second.body).toEqual(first.body);
  server.setNow('2027-03-20T08:00:00Z');
  expect((await confirm()).body).toEqual(first.body);
  expect((await confirm({ paymentRef: 'T2' })).status).toBe(409);
  expect(await oaks.invoices()).toMatchObject([{ status: 'paid', remindersSent: 0 }]);
});

it('keeps mail while the mail server is down, says so, and recalls what is no longer true', async () => {
  const oaks = await open();
  const { email } = oaks.children[0].parents[0];
  await smtp.mailTo(email);
  await smtp.stop();
  const [kept, voided] = [await oaks.sent(), await oaks.sent()];
  await server.runJob('mail');
  expect((await oaks.detail(kept)).log).toMatchObject([{ mail: 'queued' }]);
  await oaks.step('void', voided);

  await smtp.start();
  await expect
    .poll(
      async () => {
        server.setNow(server.app.clock().getTime() + 5 * 60_000);
        await server.runJob('mail');
        return (await oaks.detail(kept)).log[0].mail;
      },
      { timeout: 20_000 },
    )
    .toBe('sent');
  expect(
    smtp
      .mailsTo(email)
      .slice(1)
      .map(({ subject }) => subject),
  ).toEqual(['Invoice INV-0001 – Little Oaks']);
  expect((await oaks.detail(voided)).log).toMatchObject([{ mail: null }]);
});

it('refuses a figure that reads two ways, and a payment before the invoice', async () => {
  const oaks = await open();
  const priced = (unitPrice) => ({
    childId: oaks.children[0].id,
    dueDate: '2027-03-15',
    lines: [{ ...FEES[1], unitPrice }],
  });
  const answer = async (unitPrice) =>
    (await oaks.manager.attempt(invoicesApi.create, { body: priced(unitPrice) })).body;
  expect((await answer('1,500')).fields).toEqual({ 'lines.0.unitPrice': 'readsTwoWays' });
  const totals = await Promise.all(['1.500', '1,5', '0,500', '1,500.00', '1 500'].map(answer));
  expect(totals.map(({ total }) => total)).toEqual(['1.50', '1.50', '0.50', '1500.00', '1500.00']);
  const early = await oaks.step('pay', await oaks.sent(), { paidOn: '2027-02-28' });
  expect(early.body.fields).toEqual({ paidOn: 'paidBeforeIssue' });
});

it('never chases an invoice for nothing', async () => {
  const oaks = await open();
  const free = { lines: [{ description: 'Funded place', qty: '1', unitPrice: '0' }], dueDate: '2027-03-02' };
  const invoice = await oaks.sent(free);
  expect(await oaks.step('send', invoice)).toMatchObject({ status: 200, body: invoice });
  await oaks.step('update', await oaks.sent(), free);
  server.setNow('2027-03-12T08:00:00Z');
  const settled = { status: 'paid', paidOn: '2027-03-01', remindersSent: 0 };
  expect(await oaks.invoices()).toMatchObject([settled, settled]);
});

it("keeps a colleague's change, and does not let Save draft correct what was sent meanwhile", async () => {
  const oaks = await open();
  const draft = await oaks.draft();
  const seen = { lines: draft.lines, dueDate: draft.dueDate };
  await oaks.step('update', draft, { ...seen, dueDate: '2027-03-20' });
  const save = (change) => oaks.step('update', draft, { ...seen, ...change, seen, asDraft: true });
  expect((await save({ lines: [FEES[0]] })).body).toMatchObject({ total: '300.00', dueDate: '2027-03-20' });
  expect((await save({ dueDate: '2027-03-25' })).body.fields).toEqual({ dueDate: 'changedMeanwhile' });
  await oaks.step('send', draft);
  expect((await save({ lines: [FEES[1]] })).body.code).toBe('invoiceWasSent');
  expect(await oaks.detail(draft)).toMatchObject({ total: '300.00', log: [{ kind: 'sent' }] });
});

it('sends the listed drafts in order and once, and none that was made since', async () => {
  const oaks = await open();
  const { call } = oaks.manager;
  const { id: childId } = await oaks.addChild(oaks.bees.id, { parents: [] });
  const drafts = [];
  while (drafts.length < 60) drafts.push(await oaks.draft({ childId }));
  const { through, count } = (await call(invoicesApi.summary)).drafts;
  const later = await oaks.draft();
  const answers = await Promise.all([0, 1].map(() => call(invoicesApi.sendDrafts, { body: { through } })));
  expect([count, answers[0].sent + answers[1].sent]).toEqual([60, 60]);
  const sent = (await oaks.invoices({ status: 'sent', limit: 100 })).reverse();
  expect(sent.map(({ id, number }) => [id, Number(number.slice(4))])).toEqual(drafts.map(({ id }, n) => [id, n + 1]));
  expect(await oaks.invoices({ status: 'draft' })).toMatchObject([{ id: later.id }]);
});

it('searches by child, payer or number, and totals what it lists', async () => {
  const oaks = await open();
  const parents = [{ name: 'Ελένη Γεωργίου', email: newEmail() }];
  const { id: childId } = await oaks.addChild(oaks.bees.id, { firstName: 'Žofie', lastName: "O'Brien", parents });
  await oaks.step('pay', await oaks.sent({ childId }));
  await oaks.sent({ childId });
  await oaks.step('void', await oaks.sent({ childId }));
  await oaks.sent();
  await oaks.plan({ childId, dayOfMonth: 1 });
  const counted = async (search) => (await oaks.invoices({ search })).length;
  expect(await Promise.all(['brien zofie', 'ΕΛΕΝΗ', 'inv-0004', '000', '%', 'nobody'].map(counted))).toEqual([
    4, 4, 1, 4, 0, 0,
  ]);
  expect(await oaks.manager.call(invoicesApi.summary, { query: { search: 'zofie' } })).toMatchObject({
    count: 4,
    total: '1006.50',
    unpaid: '335.50',
    drafts: { count: 1, total: '335.50' },
  });
  expect(await oaks.invoices({ from: '2027-03-01', to: '2027-03-01' })).toHaveLength(4);
  expect(await oaks.invoices({ from: '2027-03-02' })).toEqual([]);
});

it('lets the currency change until an invoice is sent', async () => {
  const oaks = await open();
  const draft = await oaks.draft();
  const change = (currency) =>
    server.app.database.write(oaks.institution.id, (db) => db.announce('currencyChanging', { currency }));
  await change('CZK');
  expect((await oaks.step('send', draft)).body.currency).toBe('CZK');
  await expect(change('EUR')).rejects.toMatchObject({ code: 'currencyInUse' });
});
