import * as z from 'zod';
import { LANGUAGES } from '../locales/languages';
import { unique } from './collections';
import { daysBetween, type DateRange, type LocalDate } from './dates';
import { faults, type Fault } from './faults';
import './issue-codes';
import { tidy } from './text';

/** Control characters and half surrogate pairs: neither database stores them faithfully. */
const UNSTORABLE = /[^\P{Cc}\t\n\r]|\p{Cs}/u;
const storable = (value: string) => !UNSTORABLE.test(value);

export const id = z.guid().toLowerCase();

/** One line that must not be empty. */
export const line = (max = 100) => z.string().overwrite(tidy).min(1).max(max).refine(storable);

/** Free text over several lines, which may be empty. */
export const text = (max: number) => z.string().trim().max(max).refine(storable);

/** A field that may be left out, null or blank. All three arrive as null. */
export const blankable = <Schema extends z.ZodType<unknown, string>>(schema: Schema) =>
  z
    .string()
    .nullish()
    .transform((value) => value?.trim() || null)
    .pipe(schema.nullable() as z.ZodType<z.output<Schema> | null, string | null>);

export const email = z.string().overwrite(tidy).toLowerCase().max(254).check(z.email());

export const localDate = z.iso.date().refine((date) => date >= '1900' && date < '2200', 'badDate') as z.ZodType<
  LocalDate,
  string
>;

/** A moment in time, as ISO 8601 text in UTC. */
export const instant = z.iso.datetime();

/** A time on the wall clock, `HH:mm`. */
export const localTime = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, { error: ({ input }) => (input ? 'badTime' : 'required') });

export const weekday = z.int().min(1).max(7);
/** Some weekdays, each once and in order. */
export const weekdays = z
  .array(weekday)
  .min(1)
  .overwrite((days) => unique(days).sort());
export const language = z.enum(LANGUAGES);
export const byId = z.object({ id });

export const listOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), next: z.string().optional() });

/** For `superRefine`: the range runs forwards and holds at most `maxDays` days. */
export const rangeOfAtMost = (maxDays: number) => (range: Partial<DateRange>, context: z.RefinementCtx) => {
  if (!range.from || !range.to) return;
  const days = daysBetween(range.from, range.to) + 1;
  if (days < 1) context.addIssue({ code: 'custom', path: ['to'], message: 'endBeforeStart' });
  if (days > maxDays) context.addIssue({ code: 'custom', path: ['to'], message: 'rangeTooLong' });
};

const MOST_FIELDS_REPORTED = 20;

/** The 422 for a failed parse, with the first cause for each field. */
export function faultOf(error: z.ZodError): Fault {
  const fields: Record<string, string> = {};
  for (const issue of error.issues.slice(0, MOST_FIELDS_REPORTED))
    fields[issue.path.join('.') || 'body'] ??= issue.message;
  return faults.invalid({ fields });
}

/** Parses input or throws its 422. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw faultOf(result.error);
  return result.data;
}
