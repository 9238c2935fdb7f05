import { invoicesApi, plansApi } from '@rollbook/core/billing/api';

export const FEES = [
  { description: 'Tuition', qty: '2', unitPrice: '150.00' },
  { description: 'Meals', qty: '1', unitPrice: '35.50' },
];

/** A daycare with its manager's billing calls. They are about its first child unless they name another. */
export function withBilling(oaks) {
  const { call, attempt } = oaks.manager;
  const charges = { childId: oaks.children[0].id, lines: FEES };
  const draft = (body = {}) => call(invoicesApi.create, { body: { ...charges, dueDate: '2027-03-15', ...body } });
  const step = (name, { id }, body?) => attempt(invoicesApi[name], { params: { id }, body });
  return {
    ...oaks,
    draft,
    step,
    sent: async (body?) => call(invoicesApi.send, { params: { id: (await draft(body)).id } }),
    detail: ({ id }) => call(invoicesApi.get, { params: { id } }),
    invoices: async (query?) => (await call(invoicesApi.list, { query })).items,
    plan: (body) => call(plansApi.create, { body: { ...charges, ...body } }),
    replan: (plan, body) => call(plansApi.update, { params: { id: plan.id }, body: { ...plan, ...body } }),
  };
}
