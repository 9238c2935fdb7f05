import * as z from 'zod';
import { endpoint } from '../shared/endpoint';
import { id, listOf, localDate } from '../shared/fields';

const entrySchema = z.object({
  id,
  firstName: z.string(),
  lastName: z.string(),
  birthDate: localDate,
  /** The class that the child is in or will join. Null once the child has left the caller's classes. */
  classId: id.nullable(),
});
export type DirectoryEntry = z.output<typeof entrySchema>;

export const directoryApi = {
  list: endpoint({
    method: 'GET',
    path: '/children/directory',
    summary: "The names of the children who are, were or will be in the caller's classes",
    access: 'staff',
    response: listOf(entrySchema),
  }),
};
