import { accountsApi } from '@rollbook/core/accounts/api';
import { invoicesApi } from '@rollbook/core/billing/api';
import { reportsApi } from '@rollbook/core/reports/api';
import { settingsApi } from '@rollbook/core/settings/api';
import { MODULES } from '@rollbook/core/shared/modules';
import { expect, it } from 'vitest';
import { withBilling } from '#testing/billing';
import { useTestServer } from '#testing/harness';

const server = useTestServer();

const turn = ({ manager }, name, enabled) =>
  manager.attempt(settingsApi.switchModule, { params: { name }, body: { enabled } });
const modulesOf = async ({ manager }) => (await manager.call(accountsApi.profile)).workspace.institution.enabledModules;

it('loses none of several switches made at once, and touches no other institution', async () => {
  const [oaks, elsewhere] = [await server.daycare({ children: 0 }), await server.daycare({ children: 0 })];
  await Promise.all(MODULES.map((name) => turn(oaks, name, name === 'chat')));
  expect(await modulesOf(oaks)).toEqual(['chat']);
  expect(await modulesOf(elsewhere)).toEqual(MODULES);
  expect((await turn(oaks, 'classes', false)).status).toBe(422);
});

it('keeps invoices while Billing is off, and does not bill for that time afterwards', async () => {
  const oaks = withBilling(await server.daycare({ children: 1 }));
  const kept = await oaks.draft();
  await oaks.plan({ dayOfMonth: 5 });
  await turn(oaks, 'billing', false);
  for (const endpoint of [invoicesApi.list, reportsApi.financial]) {
    expect((await oaks.manager.attempt(endpoint)).body.code).toBe('moduleOff');
  }

  server.setNow('2027-03-10T08:00:00Z');
  await turn(oaks, 'billing', true);
  await server.runJob('billing');
  expect((await oaks.invoices()).map(({ id }) => id)).toEqual([kept.id]);

  // Switching on what is on already must not pass for the end of a pause.
  server.setNow('2027-04-07T08:00:00Z');
  await turn(oaks, 'billing', true);
  await server.runJob('billing');
  expect(await oaks.invoices()).toHaveLength(2);
});
