import * as z from 'zod';
import { blankable, id, instant, line, localDate, text } from '../shared/fields';
import { seen } from '../shared/merge-edit';
import { tidy } from '../shared/text';
import { lineSchema, linesSchema, sentAmount } from './lines';

export const INVOICE_STATUSES = ['draft', 'sent', 'overdue', 'paid', 'void'] as const;
export type InvoiceStatus = (typeof INVOICE_STATUSES)[number];

export const DEFAULT_DAYS_UNTIL_DUE = 14;

/** What the manager and the payer both see. The child and the payer are null once their deletion is requested. */
const sheetSchema = z.object({
  id,
  institutionId: id,
  /** Given at Send, with `issueDate` and `seller`. */
  number: z.string().nullable(),
  status: z.enum(INVOICE_STATUSES),
  childId: id.nullable(),
  childName: z.string().nullable(),
  parentId: id.nullable(),
  payerName: z.string().nullable(),
  lines: z.array(lineSchema),
  total: z.string(),
  currency: z.string(),
  issueDate: localDate.nullable(),
  dueDate: localDate,
  /** `YYYY-MM`, for an invoice that a plan made. */
  planMonth: z.string().nullable(),
  seller: z.string().nullable(),
  paidOn: localDate.nullable(),
  /** The automatic ones. */
  remindersSent: z.int(),
  /** Automatic or manual. */
  lastReminderAt: instant.nullable(),
});
export type InvoiceSheet = z.output<typeof sheetSchema>;

export const ownInvoiceSchema = sheetSchema.extend({
  /** Somebody else pays it now. The former payer keeps it as it stood, with the status `void`. */
  transferred: z.boolean(),
});
export type OwnInvoice = z.output<typeof ownInvoiceSchema>;

export const invoiceSchema = sheetSchema.extend({
  /** Set on a plan's draft, whose due date counts from Send until somebody types another. */
  daysUntilDue: z.int().nullable(),
  locationId: id.nullable(),
  planId: id.nullable(),
  paymentRef: z.string().nullable(),
  lastManualAt: instant.nullable(),
});
export type Invoice = z.output<typeof invoiceSchema>;

const wordingSchema = sheetSchema.pick({
  lines: true,
  total: true,
  dueDate: true,
  parentId: true,
  payerName: true,
});
/** What a correction can change. */
export type Wording = z.output<typeof wordingSchema>;

const logEntrySchema = z.object({
  id,
  kind: z.enum(['sent', 'automatic', 'manual', 'corrected']),
  at: instant,
  byName: z.string().nullable(),
  /** What the invoice said until this correction. */
  before: wordingSchema.nullable(),
  /** Null when nothing was mailed. */
  mail: z.enum(['queued', 'sent', 'failed']).nullable(),
});
export type LogEntry = z.output<typeof logEntrySchema>;

export const invoiceDetailSchema = invoiceSchema.extend({
  /** Latest first. */
  log: z.array(logEntrySchema),
  cannotMail: z.enum(['noMailServer', 'noAddress']).nullable(),
  /** The payer is no longer one of the child's contacts, and so hears nothing more about this invoice. */
  payerRemoved: z.boolean(),
});
export type InvoiceDetail = z.output<typeof invoiceDetailSchema>;

export const MAX_SEARCH_LENGTH = 100;

export const invoiceFilterSchema = z.object({
  locationId: id.optional(),
  status: z.enum(INVOICE_STATUSES).optional(),
  /** A part of the child's name, the payer's name or the number. */
  search: text(MAX_SEARCH_LENGTH).optional(),
  /** Issue dates, which leave drafts out. */
  from: localDate.optional(),
  to: localDate.optional(),
});
export type InvoiceFilter = z.output<typeof invoiceFilterSchema>;

export const summarySchema = z.object({
  count: z.int(),
  /** Void invoices count for nothing. */
  total: z.string(),
  unpaid: z.string(),
  /** Pass `through` on to send these drafts and none that were made since. */
  drafts: z.object({ count: z.int(), total: z.string(), through: z.int() }),
});
export type InvoiceSummary = z.output<typeof summarySchema>;

export const draftsToSendSchema = invoiceFilterSchema
  .pick({ locationId: true, search: true })
  .extend({ through: z.int().min(0).max(2e9) });
export type DraftsToSend = z.output<typeof draftsToSendSchema>;

export const chargesSchema = z.object({
  /** Made by the client, so that saving again after a lost reply adds nothing twice. */
  id: id.optional(),
  childId: id,
  /** The payer. Left out, it is the child's first contact, or stays who it was. */
  parentId: id.nullish(),
  lines: linesSchema,
});

/** A whole number, or one as a form holds it. */
const whole = (min: number, max: number, fault: string) =>
  z
    .union([z.number(), z.string()], fault)
    .transform((typed) => (/^\d+\.?$/.test(String(typed).trim()) ? Number(typed) : null))
    .pipe(z.int(fault).min(min, fault).max(max, fault));

export const newInvoiceSchema = chargesSchema.extend({
  dueDate: localDate,
  /** Counts the due date from Send instead, until an edit gives another date. */
  daysUntilDue: whole(0, 365, 'badDaysUntilDue').optional(),
});
export type NewInvoice = z.output<typeof newInvoiceSchema>;

export const invoiceChangeSchema = newInvoiceSchema
  .omit({ id: true, daysUntilDue: true })
  .partial({ childId: true })
  .extend({
    /** The change is meant for a draft, and is refused if the invoice has been sent meanwhile. */
    asDraft: z.boolean().optional(),
    seen,
  });
export type InvoiceChange = z.output<typeof invoiceChangeSchema>;

export const paymentSchema = z.object({
  paymentRef: blankable(line()),
  /** Today at the invoice's location, by default. */
  paidOn: localDate.optional(),
});
export type Payment = z.output<typeof paymentSchema>;

export const confirmationSchema = paymentSchema.extend({ number: line(), paymentRef: line(), amount: sentAmount });
export type Confirmation = z.output<typeof confirmationSchema>;

export const newPlanSchema = chargesSchema.extend({
  dayOfMonth: whole(1, 28, 'badBillingDay'),
  daysUntilDue: whole(0, 365, 'badDaysUntilDue').default(DEFAULT_DAYS_UNTIL_DUE),
  autoSend: z.boolean().default(false),
  active: z.boolean().default(true),
  /** `YYYY-MM`. Left out, the plan starts on its next day. The current month is billed even if that day has passed. */
  firstMonth: z
    .string()
    .regex(/^2[01]\d\d-(0[1-9]|1[0-2])$/)
    .nullish(),
});
export type NewPlan = z.output<typeof newPlanSchema>;

export const planChangeSchema = newPlanSchema.omit({ id: true }).extend({ seen });
export type PlanChange = z.output<typeof planChangeSchema>;

const MAX_PLANS_AT_ONCE = 2000;

export const newPlansSchema = newPlanSchema.omit({ childId: true, active: true }).extend({
  childIds: z.array(id).min(1).max(MAX_PLANS_AT_ONCE),
  /** Without it, a child who has an active plan makes the call fail. */
  allowSecond: z.boolean().default(false),
});
export type NewPlans = z.output<typeof newPlansSchema>;

export const billableChildSchema = z.object({
  id,
  classId: id,
  firstName: z.string(),
  lastName: z.string(),
  birthDate: localDate,
  hasPlan: z.boolean(),
});
export type BillableChild = z.output<typeof billableChildSchema>;

export const planSchema = z.object({
  id,
  childId: id,
  childName: z.string(),
  /** Null stands for the child's first contact. */
  parentId: id.nullable(),
  lines: z.array(lineSchema),
  total: z.string(),
  dayOfMonth: z.int(),
  daysUntilDue: z.int(),
  autoSend: z.boolean(),
  active: z.boolean(),
  childLeft: z.boolean(),
  /** It was paused, or its day came after the child had left. It bills again only when it is made active. */
  stopped: z.boolean(),
  firstMonth: z.string().nullable(),
  /** The day of its next invoice. Null when there will be none. */
  nextOn: localDate.nullable(),
});
export type Plan = z.output<typeof planSchema>;

export const settingsInputSchema = z.object({ prefix: text(20).overwrite(tidy), seller: text(2000), seen });
export type SettingsInput = z.output<typeof settingsInputSchema>;

export const nextNumberSchema = z.object({ sequence: whole(1, 1e9, 'badNextNumber') });

export const settingsSchema = z.object({
  prefix: z.string(),
  seller: z.string(),
  nextNumber: z.string(),
  /** After a restore nothing is sent until a manager confirms the next number. */
  held: z.boolean(),
});
export type BillingSettings = z.output<typeof settingsSchema>;
