import * as z from 'zod';
import { MAX_RECORD_DAYS } from '../api';
import { historyEntrySchema } from './schema';
import { attendanceRecordSchema } from '../schema';
import { endpoint } from '../../shared/endpoint';
import { byId, id, listOf, localDate, rangeOfAtMost } from '../../shared/fields';

const childDaySchema = z.object({
  date: localDate,
  classId: id,
  closed: z.boolean(),
  booked: z.boolean(),
  /** After today at the class's location. */
  future: z.boolean(),
  /** The whole day's record. */
  record: attendanceRecordSchema.nullable(),
});
export type ChildDay = z.output<typeof childDaySchema>;

export const historyApi = {
  childDays: endpoint({
    method: 'GET',
    path: '/children/:id/attendance',
    summary: "A child's days in the caller's classes, and the counts for the twelve months up to today",
    access: 'staff',
    module: 'attendance',
    params: byId,
    query: z.object({ from: localDate, to: localDate }).superRefine(rangeOfAtMost(MAX_RECORD_DAYS)),
    response: z.object({
      days: z.array(childDaySchema),
      lastYear: z.object({ present: z.int(), absent: z.int(), excluded: z.int() }),
    }),
  }),
  childHistory: endpoint({
    method: 'GET',
    path: '/children/:id/history',
    summary: "Who changed what in a child's attendance in the caller's classes, newest first",
    access: 'staff',
    module: 'attendance',
    params: byId,
    query: z.object({ cursor: z.coerce.number().int().min(0).max(1e9).optional() }),
    response: listOf(historyEntrySchema),
  }),
};
