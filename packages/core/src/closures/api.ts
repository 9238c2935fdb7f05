import * as z from 'zod';
import { endpoint } from '../shared/endpoint';
import { byId, id, listOf, localDate, rangeOfAtMost } from '../shared/fields';
import { closureChangeSchema, closureSchema, newClosureSchema } from './schema';

export const closuresApi = {
  list: endpoint({
    method: 'GET',
    path: '/closures',
    summary: "A location's closures that touch a period, earliest first",
    access: 'staff',
    query: z
      .object({ locationId: id, from: localDate.optional(), to: localDate.optional() })
      .superRefine(rangeOfAtMost(Infinity)),
    response: listOf(closureSchema),
  }),
  create: endpoint({
    method: 'POST',
    path: '/closures',
    summary: 'Close a location for some days',
    access: 'manager',
    body: newClosureSchema,
    response: closureSchema,
  }),
  update: endpoint({
    method: 'PUT',
    path: '/closures/:id',
    summary: 'Edit a closure',
    access: 'manager',
    params: byId,
    body: closureChangeSchema,
    response: closureSchema,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/closures/:id',
    summary: 'Delete a closure',
    access: 'manager',
    params: byId,
  }),
};
