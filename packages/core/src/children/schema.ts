import * as z from 'zod';
import { defineFaults } from '../shared/faults';
import { blankable, email, id, language, line, localDate } from '../shared/fields';

export const MAX_CONTACTS = 4;

export const childFaults = defineFaults({
  emailOrPhone: {
    status: 422,
    en: 'Give an email or a phone number',
    el: 'Δώστε email ή τηλέφωνο',
    cs: 'Zadejte e-mail nebo telefon',
    hu: 'Adjon meg e-mail-címet vagy telefonszámot',
  },
  badPhone: {
    status: 422,
    en: 'This is not a phone number. Start a foreign one with +',
    el: 'Δεν είναι αριθμός τηλεφώνου. Για το εξωτερικό ξεκινήστε με +',
    cs: 'Toto není telefonní číslo. Zahraniční začněte znakem +',
    hu: 'Ez nem telefonszám. A külföldit + jellel kezdje',
  },
  bornInFuture: {
    status: 422,
    en: 'The date of birth is in the future',
    el: 'Η ημερομηνία γέννησης είναι στο μέλλον',
    cs: 'Datum narození je v budoucnosti',
    hu: 'A születési dátum a jövőben van',
  },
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
});
export type Child = z.output<typeof childSchema>;

export const contactInputSchema = z
  .object({ name: line(), email: blankable(email), phone: blankable(line(40)), language: language.optional() })
  .refine((contact) => contact.email !== null || contact.phone !== null, { path: ['email'], message: 'emailOrPhone' });
export type ContactInput = z.output<typeof contactInputSchema>;

export const newChildSchema = z.object({
  classId: id,
  firstName: line(),
  lastName: line(),
  birthDate: localDate,
  startsOn: localDate.optional(),
  parents: z.array(contactInputSchema).max(MAX_CONTACTS).default([]),
});
export type NewChild = z.output<typeof newChildSchema>;
