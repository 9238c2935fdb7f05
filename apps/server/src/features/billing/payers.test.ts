import { invoicesApi, plansApi } from '@rollbook/core/billing/api';
import { childrenApi } from '@rollbook/core/children/api';
import { afterAll, expect, it } from 'vitest';
import { FEES, withBilling } from '#testing/billing';
import { newEmail } from '#testing/daycare';
import { useTestServer } from '#testing/harness';
import { startSmtp } from '#testing/smtp';

const smtp = await startSmtp();
const server = useTestServer({ SMTP_URL: smtp.url });
afterAll(() => smtp.stop());

/** Radek pays an open invoice for Vilma. He has another child too, so that his link outlives his removal. */
async function vilmasInvoice() {
  const oaks = withBilling(await server.daycare({ children: 1 }));
  const [radek, iva] = ['Radek Vrba', 'Iva Malá'].map((name) => ({ name, email: newEmail() }));
  const vilma = await oaks.addChild(oaks.bees.id, { firstName: 'Vilma', parents: [radek, iva] });
  await oaks.addChild(oaks.bees.id, { firstName: 'Ota', parents: [radek] });
  const invoice = await oaks.sent({ childId: vilma.id });
  const link = await oaks.parentOf(vilma);
  const invoiceMail = ({ email }) => smtp.mailsTo(email).flatMap(({ subject }) => (/INV/.test(subject) ? subject : []));
  await expect.poll(() => invoiceMail(radek)).toHaveLength(1);
  return {
    ...oaks,
    vilma,
    invoice,
    radeksMail: () => invoiceMail(radek),
    ivasMail: () => invoiceMail(iva),
    radeksInvoices: async () => (await link.call(invoicesApi.parentList)).items,
    correct: (change?) => oaks.step('update', invoice, { lines: [FEES[0]], dueDate: '2027-03-15', ...change }),
    removeRadek: (invoicesTo?) =>
      oaks.manager.attempt(childrenApi.update, {
        params: { id: vilma.id },
        body: { ...vilma, parents: [vilma.parents[1]], invoicesTo },
      }),
  };
}

it('asks who takes over an open invoice, and hands it and the plan to that contact', async () => {
  const oaks = await vilmasInvoice();
  const [radekId, ivaId] = oaks.vilma.parentIds;
  const plan = await oaks.plan({ childId: oaks.vilma.id, parentId: radekId, dayOfMonth: 5 });
  expect((await oaks.removeRadek('ask')).body).toMatchObject({ code: 'payerNeeded', values: { numbers: 'INV-0001' } });
  expect((await oaks.removeRadek(0)).status).toBe(200);
  await oaks.correct();
  await expect.poll(async () => (await oaks.detail(oaks.invoice)).log[0].mail).toBe('sent');
  expect(oaks.ivasMail().at(-1)).toContain('Corrected invoice');
  expect(oaks.radeksMail()).toHaveLength(1);
  expect(await oaks.radeksInvoices()).toMatchObject([{ transferred: true, status: 'void', total: '335.50' }]);
  expect((await oaks.manager.call(plansApi.get, { params: { id: plan.id } })).parentId).toBe(ivaId);
});

it('tells a removed payer nothing new while nobody has taken over', async () => {
  const oaks = await vilmasInvoice();
  await oaks.removeRadek();
  await oaks.correct();
  await oaks.correct({ lines: [FEES[1]] });
  server.setNow('2027-03-20T08:00:00Z');
  const { log, payerRemoved } = await oaks.detail(oaks.invoice);
  expect([payerRemoved, log.map(({ mail }) => mail).slice(0, -1)]).toEqual([true, [null, null, null]]);
  expect(await oaks.radeksInvoices()).toMatchObject([{ transferred: false, total: '335.50', lastReminderAt: null }]);

  await oaks.correct({ parentId: oaks.vilma.parentIds[1] });
  await expect.poll(oaks.ivasMail).not.toEqual([]);
  expect(oaks.radeksMail()).toHaveLength(1);
  expect(await oaks.radeksInvoices()).toMatchObject([{ transferred: true, total: '335.50' }]);
});
