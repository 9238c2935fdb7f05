import * as z from 'zod';
import { endpoint } from '../shared/endpoint';
import { byId, id, listOf } from '../shared/fields';
import {
  confirmationSchema,
  billableChildSchema,
  draftsToSendSchema,
  invoiceFilterSchema,
  newPlansSchema,
  nextNumberSchema,
  summarySchema,
  invoiceChangeSchema,
  invoiceDetailSchema,
  invoiceSchema,
  newInvoiceSchema,
  newPlanSchema,
  ownInvoiceSchema,
  paymentSchema,
  planChangeSchema,
  planSchema,
  settingsInputSchema,
  settingsSchema,
} from './schema';

/** `cursor` repeats the `next` of the previous page. */
export const pageSchema = z.object({ cursor: z.coerce.number().int().min(0).max(2e9).optional() });
const placed = z.object({ locationId: id.optional() });

export const LARGEST_PAGE = 500;

const office = { access: 'manager', module: 'billing' } as const;
const step = { ...office, method: 'POST', params: byId, response: invoiceSchema } as const;

export const invoicesApi = {
  list: endpoint({
    ...office,
    method: 'GET',
    path: '/invoices',
    summary: 'Invoices, latest first, after bringing their status and reminders up to date',
    query: invoiceFilterSchema.extend({
      ...pageSchema.shape,
      limit: z.coerce.number().int().min(1).max(LARGEST_PAGE).optional(),
    }),
    response: listOf(invoiceSchema),
  }),
  summary: endpoint({
    ...office,
    method: 'GET',
    path: '/invoice-summary',
    summary: 'The count and totals of all the invoices that the same filter lists',
    query: invoiceFilterSchema,
    response: summarySchema,
  }),
  sendDrafts: endpoint({
    ...office,
    method: 'POST',
    path: '/invoice-mailings',
    summary: 'Send the listed drafts, oldest first. A repeat sends only those that are left',
    body: draftsToSendSchema,
    response: z.object({ sent: z.int() }),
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
    summary: 'The issued invoices that the parent is or was the payer of, latest first',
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
    query: placed.extend({ ...pageSchema.shape, childId: id.optional() }),
    response: listOf(planSchema),
  }),
  children: endpoint({
    ...office,
    method: 'GET',
    path: '/billable-children',
    summary: "A location's children who have not left, and whether each has an active plan",
    query: placed.required(),
    response: listOf(billableChildSchema),
  }),
  createMany: endpoint({
    ...office,
    method: 'POST',
    path: '/billing-plan-batches',
    summary: 'Add the same plan for many children. A repeat with the same id adds nothing twice',
    body: newPlansSchema,
    response: z.object({ ids: z.array(id) }),
  }),
  remove: endpoint({
    ...office,
    method: 'DELETE',
    path: '/billing-plans/:id',
    summary: 'Delete a plan. The invoices that it made stay',
    params: byId,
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
    body: planChangeSchema,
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
  confirmNumber: endpoint({
    ...office,
    method: 'POST',
    path: '/billing-settings/next-number',
    summary: 'Say which number comes next, which ends the hold on sending after a restore',
    body: nextNumberSchema,
    response: settingsSchema,
  }),
};
