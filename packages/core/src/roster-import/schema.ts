import * as z from 'zod';
import { WEEK } from '../institution/schema';
import { id, localDate, weekday } from '../shared/fields';
import { DATE_ORDERS } from '../shared/typed-date';

const MB = 2 ** 20;
export const LIMITS = { bytes: 10 * MB, unpackedBytes: 64 * MB, rows: 20_000, columns: 500, classes: 2000 };

export const CHILD_FIELDS = [
  'firstName',
  'lastName',
  'fullName',
  'birthDate',
  'className',
  'site',
  'bookedDays',
  'careNote',
] as const;
/** `otherPhone` is used only where `phone` is empty. `secondPhone` is the second name's, where the name cell holds two. */
export const CONTACT_FIELDS = ['name', 'firstName', 'lastName', 'email', 'phone', 'otherPhone', 'secondPhone'] as const;
/** An email or phone whose header does not say which of several named adults it belongs to. */
export const FAMILY_FIELDS = ['email', 'phone'] as const;
export const CONTACT_NUMBERS = [1, 2, 3, 4] as const;
export type ChildField = (typeof CHILD_FIELDS)[number];
export type ContactField = (typeof CONTACT_FIELDS)[number];
export type Way = (typeof FAMILY_FIELDS)[number];

/** What a column holds. Null leaves it out. */
export type Role = ChildField | `parent${number}.${ContactField}` | `family.${Way}` | `day${number}` | null;
export const familyRole = (way: Way) => `family.${way}` as const;
/** A column that is ticked for the children who come on one weekday. */
export const dayRole = (weekday: number) => `day${weekday}` as const;
export const contactRole = (number: number, field: ContactField) => `parent${number}.${field}` as const;
const role: z.ZodType<Role> = z
  .enum([
    ...CHILD_FIELDS,
    ...CONTACT_NUMBERS.flatMap((n) => CONTACT_FIELDS.map((field) => contactRole(n, field))),
    ...FAMILY_FIELDS.map(familyRole),
    ...WEEK.map(dayRole),
  ])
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

const json = <Schema extends z.ZodType>(schema: Schema) =>
  z
    .string()
    .transform(attempt((text): unknown => JSON.parse(text)))
    .pipe(schema);

/** The answer to `site` that takes every row into the one location. */
export const ALL_SITES = '*';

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
  mapping: json(z.record(z.string(), role)).optional(),
  /** Which value of the site column is this location. The rows of other sites are left out. */
  site: z.string().optional(),
  /** Whose the family's email and phone are: a contact's number, or `all`. */
  contactOwner: z.enum(['all', ...CONTACT_NUMBERS.map(String)]).optional(),
  /** Who comes first where one cell names two parents, and their numbers are labelled Mum and Dad. */
  firstNamed: z.enum(['mother', 'father']).optional(),
  /** What becomes of an email or phone that stands with many families. */
  sharedAddress: z.enum(['drop', 'keep']).optional(),
  /** JSON that says, by the ids in `lookalikes`, whether the listed child is that stored one. */
  sameChild: json(z.record(z.string(), z.boolean())).optional(),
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
  /** Missing for every open day. */
  bookedDays: z.array(weekday).optional(),
  careNote: z.string().optional(),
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
  field: z.enum([
    'encoding',
    'mapping',
    'dateOrder',
    'nameOrder',
    'classId',
    'site',
    'contactOwner',
    'firstNamed',
    'sharedAddress',
    'sameChild',
  ]),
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

/** A stored child who may be the listed one at `index`, under another spelling or date of birth. */
const lookalikeSchema = listedChildSchema
  .pick({ firstName: true, lastName: true, birthDate: true })
  .extend({ id, index: z.int() });
export type Lookalike = z.output<typeof lookalikeSchema>;

export const importResultSchema = z.object({
  children: z.array(listedChildSchema),
  problems: z.array(problemSchema),
  questions: z.array(questionSchema),
  /** The questions that the request's fields settled, so that a client can offer to change them. */
  answered: z.array(questionSchema),
  columns: z.array(columnSchema),
  /** Sheets that hold something other than a class list. */
  skippedSheets: z.array(z.string()),
  /** A workbook's hidden sheets are not read. Its hidden rows are among the `problems`, and its hidden columns get no role. */
  hiddenSheets: z.array(z.string()),
  /** Positions in `children` of those whom the institution already has. They are left as they are. */
  known: z.array(z.int()),
  /** The question `sameChild` stays open until each of these is answered. */
  lookalikes: z.array(lookalikeSchema),
  newClasses: z.array(z.string()),
  /** Null unless the list was stored. `parentIds` are the listed children's contacts who have had no link yet. */
  stored: z.object({ added: z.int(), parentIds: z.array(id) }).nullable(),
});
export type ImportResult = z.output<typeof importResultSchema>;
