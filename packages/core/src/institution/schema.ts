import * as z from 'zod';
import { defineFaults } from '../shared/faults';
import { blankable, id, instant, line, localDate, weekday, weekdays } from '../shared/fields';
import { seen } from '../shared/merge-edit';
import { MODULES } from '../shared/modules';

export const institutionFaults = defineFaults({
  alreadyMember: 409,
  badCurrency: 422,
  currencyInUse: 409,
  badTimeZone: 422,
  foundingClosed: 403,
});

const timeZone = line(64).refine((zone) => {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone: zone }));
  } catch {
    return false;
  }
}, 'badTimeZone');

export const institutionSchema = z.object({
  id,
  name: z.string(),
  currency: z.string(),
  enabledModules: z.array(z.enum(MODULES)),
  createdAt: instant,
});
export type Institution = z.output<typeof institutionSchema>;

export const institutionInputSchema = z.object({
  name: line(),
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'badCurrency'),
});

export const institutionChangeSchema = institutionInputSchema.partial().extend({ seen });
export type InstitutionChange = z.output<typeof institutionChangeSchema>;

export const setupSchema = institutionInputSchema.extend({ locationName: line(), timeZone });

export const weekdaysSchema = z.object({
  openWeekdays: z.array(weekday),
  /** The patterns that held before, oldest first, each with its last day. */
  earlierWeekdays: z.array(z.object({ to: localDate, openWeekdays: z.array(weekday) })),
});
export type Weekdays = z.output<typeof weekdaysSchema>;

export const locationSchema = weekdaysSchema.extend({
  id,
  institutionId: id,
  name: z.string(),
  timeZone: z.string(),
  /** ISO 3166 code that completes local phone numbers. Null for a zone of no country, such as UTC. */
  country: z.string().nullable(),
});
export type Location = z.output<typeof locationSchema>;

export const WEEK = [1, 2, 3, 4, 5, 6, 7];
export const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

export const locationInputSchema = z.object({
  name: line(),
  timeZone,
  /** Left blank, it is the time zone's country. */
  country: blankable(z.string().toUpperCase().length(2)),
  openWeekdays: weekdays,
});
export type LocationInput = z.output<typeof locationInputSchema>;
