import { billingSettingsApi, invoicesApi, plansApi } from '@rollbook/core/billing/api';

const lines = [{ description: 'Tuition', qty: '1', unitPrice: '100' }];
const invoice = ({ children }) => ({ body: { childId: children[0].id, lines, dueDate: '2027-03-15' } });
const plan = ({ children }) => ({ body: { childId: children[0].id, lines, dayOfMonth: 5 } });
const here = ({ location }) => ({ query: { locationId: location.id } });

const draft = async (world) => ({ params: { id: (await world.manager.call(invoicesApi.create, invoice(world))).id } });
const issued = async (world) => world.manager.call(invoicesApi.send, await draft(world));
const sent = async (world) => ({ params: { id: (await issued(world)).id } });
const planned = async (world) => ({ params: { id: (await world.manager.call(plansApi.create, plan(world))).id } });

export const access = [
  { endpoint: invoicesApi.list, role: 'manager', input: here },
  { endpoint: invoicesApi.get, role: 'manager', input: sent },
  { endpoint: invoicesApi.create, role: 'manager', input: invoice },
  {
    endpoint: invoicesApi.update,
    role: 'manager',
    input: async (world) => ({ ...(await draft(world)), ...invoice(world) }),
  },
  { endpoint: invoicesApi.send, role: 'manager', input: draft },
  { endpoint: invoicesApi.remind, role: 'manager', input: sent },
  { endpoint: invoicesApi.pay, role: 'manager', input: sent },
  { endpoint: invoicesApi.void, role: 'manager', input: sent },
  {
    endpoint: invoicesApi.confirmPayment,
    role: 'manager',
    input: async (world) => ({ body: { number: (await issued(world)).number, amount: '100', paymentRef: 'bank-1' } }),
  },
  { endpoint: invoicesApi.parentList, role: 'parent', own: true, input: async (world) => void (await issued(world)) },
  { endpoint: plansApi.list, role: 'manager', input: here },
  { endpoint: invoicesApi.summary, role: 'manager', input: here },
  {
    endpoint: invoicesApi.sendDrafts,
    role: 'manager',
    input: ({ location }) => ({ body: { locationId: location.id, through: 1000 } }),
  },
  { endpoint: plansApi.children, role: 'manager', input: here },
  {
    endpoint: plansApi.createMany,
    role: 'manager',
    input: ({ children }) => ({ body: { childIds: [children[0].id], lines, dayOfMonth: 5, allowSecond: true } }),
  },
  { endpoint: plansApi.remove, role: 'manager', input: planned },
  { endpoint: billingSettingsApi.confirmNumber, role: 'manager', own: true, input: () => ({ body: { sequence: 9 } }) },
  { endpoint: plansApi.get, role: 'manager', input: planned },
  { endpoint: plansApi.create, role: 'manager', input: plan },
  {
    endpoint: plansApi.update,
    role: 'manager',
    input: async (world) => ({ ...(await planned(world)), ...plan(world) }),
  },
  { endpoint: billingSettingsApi.get, role: 'manager', own: true },
  {
    endpoint: billingSettingsApi.update,
    role: 'manager',
    own: true,
    input: () => ({ body: { prefix: 'INV-', seller: '' } }),
  },
];
