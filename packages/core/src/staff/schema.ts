import * as z from 'zod';
import { defineFaults } from '../shared/faults';
import { email, id } from '../shared/fields';

export const staffFaults = defineFaults({
  alreadyOnStaff: {
    status: 409,
    en: 'This person is already on the staff list',
    el: 'Το άτομο είναι ήδη στη λίστα προσωπικού',
    cs: 'Tato osoba už je v seznamu zaměstnanců',
    hu: 'Ez a személy már szerepel a munkatársak között',
  },
});

export const role = z.enum(['manager', 'teacher']);
export type Role = z.output<typeof role>;

export const memberSchema = z.object({
  id,
  institutionId: id,
  userId: id.nullable(),
  email: z.string(),
  name: z.string().nullable(),
  role,
  locationIds: z.array(id),
  classIds: z.array(id),
  status: z.enum(['invited', 'active', 'removed']),
});
export type Member = z.output<typeof memberSchema>;

export const invitationSchema = z.object({
  email,
  role,
  locationIds: z.array(id).max(1000).default([]),
  classIds: z.array(id).max(1000).default([]),
});
