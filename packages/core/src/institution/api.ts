import { endpoint } from '../shared/endpoint';
import { listOf } from '../shared/fields';
import { institutionSchema, locationSchema, setupSchema } from './schema';

export const institutionApi = {
  create: endpoint({
    method: 'POST',
    path: '/institutions',
    summary: 'Create an institution with its first location, and become its manager',
    access: 'account',
    body: setupSchema,
    response: institutionSchema,
  }),
  locations: endpoint({
    method: 'GET',
    path: '/locations',
    summary: 'The locations that the caller may see',
    access: 'staff',
    response: listOf(locationSchema),
  }),
};
