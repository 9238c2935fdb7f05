import * as z from 'zod';
import { endpoint } from '../shared/endpoint';
import { id, listOf, localDate } from '../shared/fields';
import { childSchema, newChildSchema } from './schema';

export const childrenApi = {
  list: endpoint({
    method: 'GET',
    path: '/children',
    summary: 'The children enrolled in a class on a day, today by default',
    access: 'staff',
    query: z.object({ classId: id, date: localDate.optional() }),
    response: listOf(childSchema),
  }),
  create: endpoint({
    method: 'POST',
    path: '/children',
    summary: 'Add a child and invite the new contacts',
    access: 'manager',
    body: newChildSchema,
    response: childSchema,
  }),
};
