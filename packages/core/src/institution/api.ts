import * as z from 'zod';
import { endpoint } from '../shared/endpoint';
import { language, listOf } from '../shared/fields';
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
  places: endpoint({
    method: 'GET',
    path: '/places',
    summary: 'The time zones and countries that a location can have, named in a language',
    access: 'account',
    query: z.object({ language: language.default('en') }),
    response: z.object({
      timeZones: z.array(z.object({ name: z.string(), country: z.string().nullable() })),
      countries: z.array(z.object({ code: z.string(), name: z.string() })),
    }),
  }),
  locations: endpoint({
    method: 'GET',
    path: '/locations',
    summary: 'The locations that the caller may see',
    access: 'staff',
    response: listOf(locationSchema),
  }),
};
