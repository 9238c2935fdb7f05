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
  { endpoint: invoicesApi.list, input: here },
  { endpoint: invoicesApi.get, input: sent },
  { endpoint: invoicesApi.create, input: invoice },
  { endpoint: invoicesApi.update, input: async (world) => ({ ...(await draft(world)), ...invoice(world) }) },
  { endpoint: invoicesApi.send, input: draft },
  { endpoint: invoicesApi.remind, input: sent },
  { endpoint: invoicesApi.pay, input: sent },
  { endpoint: invoicesApi.void, input: sent },
  {
    endpoint: invoicesApi.confirmPayment,
    input: async (world) => ({ body: { number: (await issued(world)).number, amount: '100', paymentRef: 'bank-1' } }),
  },
  { endpoint: invoicesApi.parentList, own: true, input: async (world) => void (await issued(world)) },
  { endpoint: plansApi.list, input: here },
  { endpoint: plansApi.get, input: planned },
  { endpoint: plansApi.create, input: plan },
  { endpoint: plansApi.update, input: async (world) => ({ ...(await planned(world)), ...plan(world) }) },
  { endpoint: billingSettingsApi.get, own: true },
  { endpoint: billingSettingsApi.update, own: true, input: () => ({ body: { prefix: 'INV-', seller: '' } }) },
];
