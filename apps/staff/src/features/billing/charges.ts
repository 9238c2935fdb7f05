import type { chargesSchema } from '@rollbook/core/billing/schema';
import type * as z from 'zod';
import type { Form } from '@/components/forms/useForm';

/** The fields that an invoice's form and a plan's form share. */
export type Charges = z.input<typeof chargesSchema>;
export type ChargesForm = Form<Charges>;

/** react-hook-form's types cannot see that a form with more fields has these too. */
export const chargesOf = <Values extends Charges>(form: Form<Values>) => form as unknown as ChargesForm;

export const BLANK_LINE = { description: '', qty: '1', unitPrice: '' };
