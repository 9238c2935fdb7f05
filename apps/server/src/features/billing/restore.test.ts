import { billingSettingsApi } from '@rollbook/core/billing/api';
import { expect, it } from 'vitest';
import { withBilling } from '#testing/billing';
import { useTestServer } from '#testing/harness';

const server = useTestServer();

async function restored(notes) {
  const oaks = withBilling(await server.daycare({ children: 1 }));
  await oaks.sent({ dueDate: '2027-03-04' });
  await oaks.plan({ dayOfMonth: 3, autoSend: true });
  const times = { madeAt: server.app.clock(), now: new Date('2027-03-05T08:00:00Z') };
  await server.app.database.write(oaks.institution.id, (db) => db.announce('restored', { ...times, notes }));
  server.setNow(times.now.getTime());
  await server.runJob('billing');
  return oaks;
}

it('holds sending after a restore until a manager confirms the next number', async () => {
  const oaks = await restored(null);
  const [draft, sent] = await oaks.invoices();
  expect([draft.status, sent.remindersSent]).toEqual(['draft', 0]);
  expect((await oaks.step('send', draft)).body.code).toBe('sendingHeld');
  const confirm = async (sequence) =>
    (await oaks.manager.attempt(billingSettingsApi.confirmNumber, { body: { sequence } })).body;
  expect((await confirm(1)).code).toBe('numberIsUsed');
  expect(await confirm('0008')).toMatchObject({ held: false, nextNumber: 'INV-0008' });
  expect((await oaks.step('send', draft)).body.number).toBe('INV-0008');
  expect((await confirm(8)).nextNumber).toBe('INV-0009');
});

it('counts on from the replaced data, and leaves a month that may have been billed as a draft', async () => {
  const oaks = await restored({ invoiceNumbers: { prefix: 'INV-', sequence: 41, held: false } });
  const [draft] = await oaks.invoices();
  expect(draft.status).toBe('draft');
  expect((await oaks.step('send', draft)).body.number).toBe('INV-0042');
});
