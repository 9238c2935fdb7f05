import * as z from 'zod';
import { endpoint } from '../shared/endpoint';
import { byId, id, listOf } from '../shared/fields';
import {
  confirmationSchema,
  INVOICE_STATUSES,
  invoiceChangeSchema,
  invoiceDetailSchema,
  invoiceSchema,
  newInvoiceSchema,
  newPlanSchema,
  ownInvoiceSchema,
  paymentSchema,
  planSchema,
  settingsInputSchema,
  settingsSchema,
} from './schema';

/** `cursor` repeats the `next` of the previous page. */
export const pageSchema = z.object({ cursor: z.coerce.number().int().min(0).max(2e9).optional() });
const placed = pageSchema.extend({ locationId: id.optional() });

const office = { access: 'manager', module: 'billing' } as const;
const step = { ...office, method: 'POST', params: byId, response: invoiceSchema } as const;

export const invoicesApi = {
  list: endpoint({
    ...office,
    method: 'GET',
    path: '/invoices',
    summary: 'Invoices, latest first, after bringing their status and reminders up to date',
    query: placed.extend({ status: z.enum(INVOICE_STATUSES).optional() }),
    response: listOf(invoiceSchema),
  }),
  get: endpoint({
    ...office,
    method: 'GET',
    path: '/invoices/:id',
    summary: 'An invoice with its reminders and corrections, and what became of each mail',
    params: byId,
    response: invoiceDetailSchema,
  }),
  create: endpoint({
    ...office,
    method: 'POST',
    path: '/invoices',
    summary: 'Make a draft',
    body: newInvoiceSchema,
    response: invoiceSchema,
  }),
  update: endpoint({
    ...step,
    method: 'PUT',
    path: '/invoices/:id',
    summary: 'Edit a draft, or correct a sent or overdue invoice, which is logged and mailed',
    body: invoiceChangeSchema,
  }),
  send: endpoint({
    ...step,
    path: '/invoices/:id/send',
    summary: 'Number a draft and mail it. A repeat changes nothing',
  }),
  remind: endpoint({ ...step, path: '/invoices/:id/remind', summary: 'Remind the payer, at most once in 24 hours' }),
  pay: endpoint({
    ...step,
    path: '/invoices/:id/pay',
    summary: 'Mark an invoice paid. A repeat changes nothing, and one with another reference is 409',
    body: paymentSchema.prefault({}),
  }),
  void: endpoint({ ...step, path: '/invoices/:id/void', summary: 'Void an unpaid invoice, which keeps its number' }),
  confirmPayment: endpoint({
    ...office,
    method: 'POST',
    path: '/payment-confirmations',
    summary: "Confirm the payment of an invoice's total by its number. A repeat changes nothing",
    body: confirmationSchema,
    response: invoiceSchema,
  }),
  parentList: endpoint({
    method: 'GET',
    path: '/parent/invoices',
    summary: 'The issued invoices that the parent is the payer of, latest first',
    access: 'parent',
    module: 'billing',
    query: pageSchema,
    response: listOf(ownInvoiceSchema),
  }),
};

export const plansApi = {
  list: endpoint({
    ...office,
    method: 'GET',
    path: '/billing-plans',
    summary: 'Billing plans, latest first',
    query: placed,
    response: listOf(planSchema),
  }),
  get: endpoint({
    ...office,
    method: 'GET',
    path: '/billing-plans/:id',
    summary: 'A billing plan',
    params: byId,
    response: planSchema,
  }),
  create: endpoint({
    ...office,
    method: 'POST',
    path: '/billing-plans',
    summary: 'Add a monthly plan. If its day is today, it bills at once',
    body: newPlanSchema,
    response: planSchema,
  }),
  update: endpoint({
    ...office,
    method: 'PUT',
    path: '/billing-plans/:id',
    summary: 'Edit, pause or resume a plan',
    params: byId,
    body: newPlanSchema.omit({ id: true }),
    response: planSchema,
  }),
};

export const billingSettingsApi = {
  get: endpoint({
    ...office,
    method: 'GET',
    path: '/billing-settings',
    summary: 'The prefix, the seller and bank text, and the next number',
    response: settingsSchema,
  }),
  update: endpoint({
    ...office,
    method: 'PUT',
    path: '/billing-settings',
    summary: 'Set the prefix and the seller and bank text of the invoices still to be sent',
    body: settingsInputSchema,
    response: settingsSchema,
  }),
};
