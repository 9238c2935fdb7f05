import * as z from 'zod';
import { line } from '../shared/fields';
import { multiplyMoney, readDecimal, sumMoney } from '../shared/money';
import './faults';

export const MAX_LINES = 100;
/** With these, every amount has at most 15 digits, which JSON, both databases and `Intl` keep exactly. */
const MAX_WHOLE_DIGITS = 12;

const fits = (decimal: string) => decimal.replace(/\..*/, '').length <= MAX_WHOLE_DIGITS;

const decimal = (fault: string, decimals: number) =>
  z
    .union([z.string().max(40), z.number()])
    .transform((typed) => readDecimal(String(typed), decimals))
    .pipe(z.string(fault).refine(fits, 'amountTooLarge'));

export const typedAmount = decimal('badPrice', 2);

const figuresSchema = z.object({
  qty: decimal('badQuantity', 0).refine((qty) => qty !== '0', 'badQuantity'),
  unitPrice: typedAmount,
});
type Figures = z.output<typeof figuresSchema>;

export const amountOf = ({ qty, unitPrice }: Figures) => multiplyMoney(qty, unitPrice);

export const totalOf = (lines: readonly Figures[]) => sumMoney(lines.map(amountOf));

/** The amount of a line that is still being typed. Null until its figures are valid. */
export function typedAmountOf(typed: unknown): string | null {
  const { data } = figuresSchema.safeParse(typed);
  return data && fits(amountOf(data)) ? amountOf(data) : null;
}

export const linesSchema = z
  .array(figuresSchema.extend({ description: line(200) }))
  .min(1, 'needsLine')
  .max(MAX_LINES)
  .refine((lines) => fits(totalOf(lines)), { message: 'amountTooLarge', when: ({ issues }) => issues.length === 0 });

export const lineSchema = z.object({ description: z.string(), qty: z.string(), unitPrice: z.string() });
export type Line = z.output<typeof lineSchema>;
