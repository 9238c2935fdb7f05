import * as z from 'zod';
import { endpoint } from '../shared/endpoint';
import { id, localDate, rangeOfAtMost } from '../shared/fields';

export const MAX_REPORT_DAYS = 3660;

/** `absent` leaves out the `excluded`, which are approved holidays. `rate` is null without records. */
const figures = z.object({ present: z.int(), absent: z.int(), excluded: z.int(), rate: z.number().nullable() });

/** Day records give the figures; `lessons` has those of the records in timetable slots. */
const withLessons = figures.extend({ lessons: figures });

const attendanceReportSchema = z.object({
  items: z.array(withLessons.extend({ classId: id, className: z.string(), locationId: id, archived: z.boolean() })),
  total: withLessons,
});
export type AttendanceReport = z.output<typeof attendanceReportSchema>;

export const reportsApi = {
  attendance: endpoint({
    method: 'GET',
    path: '/reports/attendance',
    summary: "Each class's attendance rate. The period ends today and starts with that month, unless given",
    access: 'manager',
    query: z
      .object({ from: localDate.optional(), to: localDate.optional(), locationId: id.optional() })
      .superRefine(rangeOfAtMost(MAX_REPORT_DAYS)),
    response: attendanceReportSchema,
  }),
};
