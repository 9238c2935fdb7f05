import { endpoint } from '../shared/endpoint';
import { listOf } from '../shared/fields';
import { classSchema, newClassSchema } from './schema';

export const classesApi = {
  list: endpoint({
    method: 'GET',
    path: '/classes',
    summary: 'The classes that the caller may see, archived ones included',
    access: 'staff',
    response: listOf(classSchema),
  }),
  create: endpoint({
    method: 'POST',
    path: '/classes',
    summary: 'Add a class',
    access: 'manager',
    body: newClassSchema,
    response: classSchema,
  }),
};
