import * as z from 'zod';
import { line } from '../shared/fields';
import { multiplyMoney, readDecimal, readsTwoWays, sumMoney } from '../shared/money';
import './faults';

export const MAX_LINES = 100;
/** With these, every amount has at most 15 digits, which JSON, both databases and `Intl` keep exactly. */
const MAX_WHOLE_DIGITS = 12;

const fits = (decimal: string) => decimal.replace(/\..*/, '').length <= MAX_WHOLE_DIGITS;

/** A figure for which `isUnclear` holds is refused, since guessing could be wrong by a factor of a thousand. */
function figuresOf(isUnclear: (typed: string) => boolean) {
  const decimal = (fault: string, decimals: number) =>
    z
      .union([z.string().max(40), z.number()])
      .refine((typed) => typeof typed === 'number' || !isUnclear(typed), 'readsTwoWays')
      .transform((typed) => readDecimal(String(typed), decimals))
      .pipe(z.string(fault).refine(fits, 'amountTooLarge'));
  return z.object({
    qty: decimal('badQuantity', 0).refine((qty) => qty !== '0', 'badQuantity'),
    unitPrice: decimal('badPrice', 2),
  });
}

/** A program's point is always the decimal mark, while a person may use either mark for thousands. */
const sentFigures = figuresOf((typed) => typed.includes(',') && readsTwoWays(typed));
const typedFigures = figuresOf(readsTwoWays);
type Figures = z.output<typeof sentFigures>;

export const sentAmount = sentFigures.shape.unitPrice;

export const amountOf = ({ qty, unitPrice }: Figures) => multiplyMoney(qty, unitPrice);

export const totalOf = (lines: readonly Figures[]) => sumMoney(lines.map(amountOf));

/** The amount of a line that is still being typed. Null until its figures are valid. */
export function typedAmountOf(typed: unknown): string | null {
  const { data } = typedFigures.safeParse(typed);
  return data && fits(amountOf(data)) ? amountOf(data) : null;
}

const linesOf = (figures: typeof sentFigures) =>
  z
    .array(figures.extend({ description: line(200) }))
    .min(1, 'needsLine')
    .max(MAX_LINES)
    .refine((lines) => fits(totalOf(lines)), { message: 'amountTooLarge', when: ({ issues }) => issues.length === 0 });

export const linesSchema = linesOf(sentFigures);
export const typedLinesSchema = linesOf(typedFigures);

export const lineSchema = z.object({ description: z.string(), qty: z.string(), unitPrice: z.string() });
export type Line = z.output<typeof lineSchema>;
