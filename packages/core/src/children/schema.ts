import * as z from 'zod';
import { defineFaults } from '../shared/faults';
import { blankable, email, id, language, line, localDate, text, weekday, weekdays } from '../shared/fields';
import { seen } from '../shared/merge-edit';
import { bookingsSchema } from './bookings';

export const MAX_CONTACTS = 4;
export const MAX_CARE_NOTE = 500;
const MAX_CHOSEN = 2000;

export const childFaults = defineFaults({
  emailOrPhone: 422,
  badPhone: 422,
  knownByOtherEmail: 422,
  knownByOtherPhone: 422,
  bornInFuture: 422,
  startsAfterEnd: 422,
  classChangesByMove: 422,
  tooManyContacts: 422,
  payerNeeded: 409,
  maybeSameChild: 409,
});

export const contactSchema = z.object({
  id,
  name: z.string(),
  email: z.string().nullable(),
  /** E.164. */
  phone: z.string().nullable(),
});
export type Contact = z.output<typeof contactSchema>;

export const parentSchema = contactSchema.extend({ language, inviteStatus: z.enum(['pending', 'accepted']) });
export type Parent = z.output<typeof parentSchema>;

export const childSchema = z.object({
  id,
  classId: id,
  firstName: z.string(),
  lastName: z.string(),
  birthDate: localDate,
  parentIds: z.array(id),
  parents: z.array(parentSchema),
  /** The last pattern of `bookings`, which may begin after today. Null is every open day. */
  bookedDays: z.array(weekday).nullable(),
  bookings: bookingsSchema,
  careNote: z.string().nullable(),
});
export type Child = z.output<typeof childSchema>;

/** A period in a class. A null end is open. */
const enrolmentSchema = z.object({ classId: id, from: localDate, to: localDate.nullable() });
export type Enrolment = z.output<typeof enrolmentSchema>;

export const childDetailSchema = childSchema.extend({
  /** In order of time. */
  enrolments: z.array(enrolmentSchema),
  /** `siblings` are the full names of the contact's other children. Only managers get them. */
  parents: z.array(parentSchema.extend({ siblings: z.array(z.string()) })),
});
export type ChildDetail = z.output<typeof childDetailSchema>;

/** `lastDay` is null for a child who never started. */
export const leaverSchema = childSchema
  .pick({ id: true, firstName: true, lastName: true, birthDate: true })
  .extend({ lastDay: localDate.nullable() });
export type Leaver = z.output<typeof leaverSchema>;

export const contactInputSchema = z
  .object({
    /** Names one of the child's contacts, to edit that contact. */
    id: id.optional(),
    name: line(),
    email: blankable(email),
    phone: blankable(line(40)),
    language: language.optional(),
  })
  .refine((contact) => contact.email !== null || contact.phone !== null, { path: ['email'], message: 'emailOrPhone' });
export type ContactInput = z.output<typeof contactInputSchema>;

const contacts = z.array(contactInputSchema).max(MAX_CONTACTS);

/** 1 is Monday, and null is every open day. */
const bookedDays = weekdays.nullable();

export const childInputSchema = z.object({
  classId: id,
  firstName: line(),
  lastName: line(),
  birthDate: localDate,
  startsOn: localDate.optional(),
  bookedDays: bookedDays.optional(),
  careNote: text(MAX_CARE_NOTE)
    .transform((note) => note || null)
    .nullable()
    .optional(),
  parents: contacts.default([]),
});

export const newChildSchema = childInputSchema.extend({
  /** Made by the client, so that saving again after a lost reply adds nobody twice. */
  id: id.optional(),
  /** Refuses with `maybeSameChild` where a stored child has this date of birth, and this name or one of the contacts. */
  warnOfDouble: z.boolean().optional(),
});
export type NewChild = z.output<typeof newChildSchema>;

export const childChangeSchema = childInputSchema.extend({
  classId: id.optional(),
  parents: contacts,
  seen,
  /**
   * Who takes over the open invoices of a contact who is taken off: a position in `parents`, or null for nobody.
   * With `ask`, an edit that needs this answer is refused with `payerNeeded`.
   */
  invoicesTo: z.union([z.literal('ask'), z.int().min(0)]).nullish(),
});
export type ChildChange = z.output<typeof childChangeSchema>;

const childIds = z.array(id).min(1).max(MAX_CHOSEN);

export const bookingSchema = z.object({ childIds, bookedDays, from: localDate });
export type Booking = z.output<typeof bookingSchema>;

export const moveSchema = z.object({
  childIds,
  /** Null for leaving. */
  classId: id.nullable(),
  /** The first day of the change. */
  from: localDate,
  /** Ends a planned leaving, which a move otherwise keeps. */
  bringBack: z.boolean().optional(),
});
export type Move = z.output<typeof moveSchema>;
