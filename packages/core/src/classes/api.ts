import { endpoint } from '../shared/endpoint';
import { byId, listOf } from '../shared/fields';
import { classChangeSchema, classSchema, newClassSchema } from './schema';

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
  update: endpoint({
    method: 'PATCH',
    path: '/classes/:id',
    summary: 'Rename a class, give it another location, archive it once it is empty, or restore it',
    access: 'manager',
    params: byId,
    body: classChangeSchema,
    response: classSchema,
  }),
};
