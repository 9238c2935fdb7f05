import * as z from 'zod';
import { defineFaults } from '../shared/faults';
import { id, line } from '../shared/fields';
import { seen } from '../shared/merge-edit';

export const classFaults = defineFaults({
  classNotEmpty: 409,
  classHasPast: 409,
  classArchived: 409,
});

export const classSchema = z.object({
  id,
  locationId: id,
  name: z.string(),
  /** Member ids. */
  teacherIds: z.array(id),
  archived: z.boolean(),
  /** Children enrolled today. */
  childCount: z.int(),
});
export type Class = z.output<typeof classSchema>;

export const classInputSchema = z.object({ name: line(), locationId: id });

/** An `id` made by the client makes it harmless to save again after a lost reply. */
export const newClassSchema = classInputSchema.extend({ id: id.optional() });

export const classChangeSchema = classInputSchema.extend({ archived: z.boolean(), seen }).partial();
export type ClassChange = z.output<typeof classChangeSchema>;
