import * as z from 'zod';
import { endpoint } from '../shared/endpoint';
import { byId, id, language, listOf } from '../shared/fields';
import { seen } from '../shared/merge-edit';
import {
  institutionChangeSchema,
  institutionSchema,
  locationInputSchema,
  locationSchema,
  MONDAY_TO_FRIDAY,
  setupSchema,
} from './schema';

export const institutionApi = {
  create: endpoint({
    method: 'POST',
    path: '/institutions',
    summary: 'Create an institution with its first location, and become its manager',
    access: 'account',
    body: setupSchema,
    response: institutionSchema,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/institution',
    summary: 'Rename the institution, or change its currency until the first invoice is sent',
    access: 'manager',
    body: institutionChangeSchema,
    response: institutionSchema,
  }),
  places: endpoint({
    method: 'GET',
    path: '/places',
    summary: 'The time zones and countries that a location can have and the currencies, named in a language',
    access: 'account',
    query: z.object({ language: language.default('en') }),
    response: z.object({
      timeZones: z.array(z.object({ name: z.string(), country: z.string().nullable() })),
      countries: z.array(z.object({ code: z.string(), name: z.string() })),
      currencies: z.array(z.object({ code: z.string(), name: z.string() })),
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
      /** Made by the client, so that saving again after a lost reply adds no second location. */
      id: id.optional(),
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
    body: locationInputSchema.extend({ seen }),
    response: locationSchema,
  }),
};
