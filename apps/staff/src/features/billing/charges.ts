import type { Line } from '@rollbook/core/billing/lines';
import type { chargesSchema } from '@rollbook/core/billing/schema';
import { asDecimal } from '@rollbook/core/shared/money';
import type * as z from 'zod';
import type { Form } from '@/components/forms/useForm';

/** The fields that an invoice's form and a plan's form share. */
type Charges = Omit<z.input<typeof chargesSchema>, 'childId'>;
export type ChargesForm = Form<Charges>;

/** react-hook-form's types cannot see that a form with more fields has these too. */
export const chargesOf = <Values extends Charges>(form: Form<Values>) => form as unknown as ChargesForm;

export const BLANK_LINE = { description: '', qty: '1', unitPrice: '' };

/** Stored lines as a form holds them, written so that nobody is asked what a stored figure means. */
export const typedLines = (lines: Line[] = [BLANK_LINE]) =>
  lines.map((line) => ({ ...line, qty: asDecimal(line.qty), unitPrice: asDecimal(line.unitPrice) }));
