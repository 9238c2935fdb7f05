import * as z from 'zod';
import { defineFaults } from '../shared/faults';
import { blankable, email, id, language, line, localDate } from '../shared/fields';

export const MAX_CONTACTS = 4;
const MAX_MOVED = 2000;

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
  knownByOtherEmail: {
    status: 422,
    en: 'This person is already a contact, with another email. Leave this empty for now: you can change it once the child is saved',
    el: 'Το άτομο είναι ήδη επαφή, με άλλο email. Αφήστε το κενό προς το παρόν: θα μπορείτε να το αλλάξετε μετά την αποθήκευση',
    cs: 'Tato osoba už je mezi kontakty, s jiným e-mailem. Nechte pole zatím prázdné: po uložení dítěte půjde e-mail změnit',
    hu: 'Ez a személy már kapcsolattartó, másik e-mail-címmel. Egyelőre hagyja üresen: a gyermek mentése után módosíthatja',
  },
  knownByOtherPhone: {
    status: 422,
    en: 'This person is already a contact, with another number. Leave this empty for now: you can change it once the child is saved',
    el: 'Το άτομο είναι ήδη επαφή, με άλλο τηλέφωνο. Αφήστε το κενό προς το παρόν: θα μπορείτε να το αλλάξετε μετά την αποθήκευση',
    cs: 'Tato osoba už je mezi kontakty, s jiným číslem. Nechte pole zatím prázdné: po uložení dítěte půjde číslo změnit',
    hu: 'Ez a személy már kapcsolattartó, másik telefonszámmal. Egyelőre hagyja üresen: a gyermek mentése után módosíthatja',
  },
  bornInFuture: {
    status: 422,
    en: 'The date of birth is in the future',
    el: 'Η ημερομηνία γέννησης είναι στο μέλλον',
    cs: 'Datum narození je v budoucnosti',
    hu: 'A születési dátum a jövőben van',
  },
  startsAfterEnd: {
    status: 422,
    en: 'This is after the child’s last day in the first class',
    el: 'Είναι μετά την τελευταία ημέρα του παιδιού στην πρώτη του τάξη',
    cs: 'To je až po posledním dni dítěte v jeho první třídě',
    hu: 'Ez későbbi, mint a gyermek utolsó napja az első csoportjában',
  },
  classChangesByMove: {
    status: 422,
    en: 'The child is in another class. Change a class with a dated move',
    el: 'Το παιδί είναι σε άλλη τάξη. Η τάξη αλλάζει με μεταφορά από συγκεκριμένη ημερομηνία',
    cs: 'Dítě je v jiné třídě. Třídu změníte přesunem k určitému dni',
    hu: 'A gyermek másik csoportban van. Csoportot dátumhoz kötött áthelyezéssel válthat',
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

/** A stay in a class. A null end is open. */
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
    /** Names one of the child's contacts, to edit her. */
    id: id.optional(),
    name: line(),
    email: blankable(email),
    phone: blankable(line(40)),
    language: language.optional(),
  })
  .refine((contact) => contact.email !== null || contact.phone !== null, { path: ['email'], message: 'emailOrPhone' });
export type ContactInput = z.output<typeof contactInputSchema>;

const contacts = z.array(contactInputSchema).max(MAX_CONTACTS);

export const newChildSchema = z.object({
  /** Made by the client, so that saving again after a lost reply adds nobody twice. */
  id: id.optional(),
  classId: id,
  firstName: line(),
  lastName: line(),
  birthDate: localDate,
  startsOn: localDate.optional(),
  parents: contacts.default([]),
});
export type NewChild = z.output<typeof newChildSchema>;

export const childChangeSchema = newChildSchema
  .omit({ id: true })
  .extend({ classId: id.optional(), parents: contacts });
export type ChildChange = z.output<typeof childChangeSchema>;

export const moveSchema = z.object({
  childIds: z.array(id).min(1).max(MAX_MOVED),
  /** Null for leaving. */
  classId: id.nullable(),
  /** The first day of the change. */
  from: localDate,
});
export type Move = z.output<typeof moveSchema>;
