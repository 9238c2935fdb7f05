import * as z from 'zod';
import { blankable, id, instant, line, localDate, text } from '../shared/fields';
import { tidy } from '../shared/text';
import { lineSchema, linesSchema, typedAmount } from './lines';

export const INVOICE_STATUSES = ['draft', 'sent', 'overdue', 'paid', 'void'] as const;
export type InvoiceStatus = (typeof INVOICE_STATUSES)[number];

export const DEFAULT_DAYS_UNTIL_DUE = 14;

/** What the payer sees too. The child and the payer are null once they are erased. */
export const ownInvoiceSchema = z.object({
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
export type OwnInvoice = z.output<typeof ownInvoiceSchema>;

export const invoiceSchema = ownInvoiceSchema.extend({
  locationId: id.nullable(),
  planId: id.nullable(),
  paymentRef: z.string().nullable(),
  lastManualAt: instant.nullable(),
});
export type Invoice = z.output<typeof invoiceSchema>;

const wordingSchema = ownInvoiceSchema.pick({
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
});
export type InvoiceDetail = z.output<typeof invoiceDetailSchema>;

export const chargesSchema = z.object({
  /** Made by the client, so that saving again after a lost reply adds nothing twice. */
  id: id.optional(),
  childId: id,
  /** The payer. Left out, it is the child's first contact, or stays who it was. */
  parentId: id.nullish(),
  lines: linesSchema,
});

export const newInvoiceSchema = chargesSchema.extend({ dueDate: localDate });
export type NewInvoice = z.output<typeof newInvoiceSchema>;

export const invoiceChangeSchema = newInvoiceSchema.omit({ id: true }).partial({ childId: true });
export type InvoiceChange = z.output<typeof invoiceChangeSchema>;

export const paymentSchema = z.object({
  paymentRef: blankable(line()),
  /** Today at the invoice's location, by default. */
  paidOn: localDate.optional(),
});
export type Payment = z.output<typeof paymentSchema>;

export const confirmationSchema = paymentSchema.extend({ number: line(), paymentRef: line(), amount: typedAmount });
export type Confirmation = z.output<typeof confirmationSchema>;

/** A whole number, or one as a form holds it. */
const whole = (min: number, max: number, fault: string) =>
  z
    .union([z.number(), z.string()], fault)
    .transform((typed) => (/^\d+\.?$/.test(String(typed).trim()) ? Number(typed) : null))
    .pipe(z.int(fault).min(min, fault).max(max, fault));

export const newPlanSchema = chargesSchema.extend({
  dayOfMonth: whole(1, 28, 'badBillingDay'),
  daysUntilDue: whole(0, 365, 'badDaysUntilDue').default(DEFAULT_DAYS_UNTIL_DUE),
  autoSend: z.boolean().default(false),
  active: z.boolean().default(true),
});
export type NewPlan = z.output<typeof newPlanSchema>;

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
  /** The day of its next invoice. Null when there will be none. */
  nextOn: localDate.nullable(),
});
export type Plan = z.output<typeof planSchema>;

export const settingsInputSchema = z.object({ prefix: text(20).overwrite(tidy), seller: text(2000) });
export type SettingsInput = z.output<typeof settingsInputSchema>;

export const settingsSchema = z.object({ prefix: z.string(), seller: z.string(), nextNumber: z.string() });
export type BillingSettings = z.output<typeof settingsSchema>;
