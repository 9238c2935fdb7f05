import * as z from 'zod';
import { id, localDate } from '../shared/fields';
import { DATE_ORDERS } from '../shared/typed-date';

const MB = 2 ** 20;
export const LIMITS = { bytes: 10 * MB, unpackedBytes: 64 * MB, rows: 20_000, columns: 500, classes: 2000 };

export const CHILD_FIELDS = ['firstName', 'lastName', 'fullName', 'birthDate', 'className'] as const;
/** `otherPhone` is used only where `phone` is empty. */
export const CONTACT_FIELDS = ['name', 'firstName', 'lastName', 'email', 'phone', 'otherPhone'] as const;
export const CONTACT_NUMBERS = [1, 2, 3, 4] as const;
export type ChildField = (typeof CHILD_FIELDS)[number];
export type ContactField = (typeof CONTACT_FIELDS)[number];

/** What a column holds. Null leaves it out. */
export type Role = ChildField | `parent${number}.${ContactField}` | null;
export const contactRole = (number: number, field: ContactField) => `parent${number}.${field}` as const;
const role: z.ZodType<Role> = z
  .enum([...CHILD_FIELDS, ...CONTACT_NUMBERS.flatMap((n) => CONTACT_FIELDS.map((field) => contactRole(n, field)))])
  .nullable();

export const NAME_ORDERS = ['givenFirst', 'familyFirst'] as const;
export type NameOrder = (typeof NAME_ORDERS)[number];

/** Runs `read`, and turns its exception into a field error. */
const attempt =
  <Value>(read: (text: string) => Value) =>
  (text: string, context: z.RefinementCtx) => {
    try {
      return read(text);
    } catch {
      context.addIssue({ code: 'custom', message: 'badValue' });
      return z.NEVER;
    }
  };

export const importFieldsSchema = z.object({
  locationId: id,
  commit: z.stringbool().default(false),
  /** A label of the WHATWG Encoding Standard. A byte-order mark overrules it. */
  encoding: z
    .string()
    .transform(attempt((label) => new TextDecoder(label).encoding))
    .optional(),
  dateOrder: z.enum(DATE_ORDERS).optional(),
  nameOrder: z.enum(NAME_ORDERS).optional(),
  /** The class of the children for whom the file names none. */
  classId: id.optional(),
  startsOn: localDate.optional(),
  /** JSON that changes the roles of columns, by their ids. */
  mapping: z
    .string()
    .transform(attempt((text): unknown => JSON.parse(text)))
    .pipe(z.record(z.string(), role))
    .optional(),
});
export type ImportFields = z.output<typeof importFieldsSchema>;

const listedContactSchema = z.object({ name: z.string(), email: z.string().optional(), phone: z.string().optional() });
export type ListedContact = z.output<typeof listedContactSchema>;

const listedChildSchema = z.object({
  firstName: z.string(),
  lastName: z.string(),
  birthDate: localDate,
  /** Empty while the question `classId` is open. */
  className: z.string(),
  parents: z.array(listedContactSchema),
});
export type ListedChild = z.output<typeof listedChildSchema>;

const problemSchema = z.object({
  /** Counted from 1 in the file or sheet. */
  row: z.int(),
  sheet: z.string().optional(),
  code: z.string(),
  value: z.string(),
  /** True if the whole row is left out, false if only `value` is. */
  skipped: z.boolean(),
});
export type Problem = z.output<typeof problemSchema>;

const questionSchema = z.object({
  field: z.enum(['encoding', 'mapping', 'dateOrder', 'nameOrder', 'classId']),
  /** A cell of the file, and how each answer would read it. */
  example: z.string().optional(),
  options: z.array(z.object({ value: z.string(), reading: z.array(z.string()) })).optional(),
});
export type Question = z.output<typeof questionSchema>;

const columnSchema = z.object({
  id: z.string(),
  sheet: z.string().optional(),
  /** Counted from 1. */
  position: z.int(),
  header: z.string(),
  example: z.string(),
  role,
});
export type Column = z.output<typeof columnSchema>;

export const importResultSchema = z.object({
  children: z.array(listedChildSchema),
  problems: z.array(problemSchema),
  questions: z.array(questionSchema),
  /** The questions that the request's fields settled, so that a client can offer to change them. */
  answered: z.array(questionSchema),
  columns: z.array(columnSchema),
  /** Sheets that hold something other than a class list. */
  skippedSheets: z.array(z.string()),
  /** Positions in `children` of those whom the institution already has. They are left as they are. */
  known: z.array(z.int()),
  newClasses: z.array(z.string()),
  /** Null unless the list was stored. `parentIds` are the listed children's contacts who have had no link yet. */
  stored: z.object({ added: z.int(), parentIds: z.array(id) }).nullable(),
});
export type ImportResult = z.output<typeof importResultSchema>;
