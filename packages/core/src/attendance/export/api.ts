import * as z from 'zod';
import { endpoint } from '../../shared/endpoint';
import { defineFaults } from '../../shared/faults';
import { id, language, localDate, rangeOfAtMost } from '../../shared/fields';
import { MAX_RECORD_DAYS } from '../api';

export const exportFaults = defineFaults({ exportOneSubject: 422 });

const period = z.object({ from: localDate, to: localDate });
export const exportPeriodSchema = period.superRefine(rangeOfAtMost(MAX_RECORD_DAYS));

const querySchema = period
  .extend({
    childId: id.optional(),
    classId: id.optional(),
    locationId: id.optional(),
    format: z.enum(['csv', 'html']).default('csv'),
    language: language.default('en'),
  })
  .superRefine(rangeOfAtMost(MAX_RECORD_DAYS));
export type ExportQuery = z.output<typeof querySchema>;

export const exportApi = {
  file: endpoint({
    method: 'GET',
    path: '/attendance/export',
    summary: 'The days of one child, one class or (for a manager) one location, as a CSV file or a page to print',
    access: 'staff',
    module: 'attendance',
    query: querySchema,
  }),
};
