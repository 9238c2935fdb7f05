import * as z from 'zod';
import { endpoint } from '../shared/endpoint';
import { byId, language, listOf } from '../shared/fields';
import { institutionSchema, locationInputSchema, locationSchema, MONDAY_TO_FRIDAY, setupSchema } from './schema';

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
  addLocation: endpoint({
    method: 'POST',
    path: '/locations',
    summary: 'Add a location',
    access: 'manager',
    body: locationInputSchema.extend({
      openWeekdays: locationInputSchema.shape.openWeekdays.default(MONDAY_TO_FRIDAY),
    }),
    response: locationSchema,
  }),
  updateLocation: endpoint({
    method: 'PUT',
    path: '/locations/:id',
    summary: 'Edit a location. New open weekdays hold from today',
    access: 'manager',
    params: byId,
    body: locationInputSchema,
    response: locationSchema,
  }),
};
