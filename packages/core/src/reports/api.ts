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

const period = { from: localDate, to: localDate };
const amounts = z.object({ issued: z.string(), paid: z.string(), overdue: z.string() });

const financialReportSchema = z.object({
  ...period,
  currency: z.string(),
  /** Every month that the period touches, as `YYYY-MM`. Only the period's own days count. */
  items: z.array(amounts.extend({ month: z.string() })),
  total: amounts,
});
export type FinancialReport = z.output<typeof financialReportSchema>;

const activityReportSchema = z.object({
  ...period,
  /** Weeks run from Monday. The first and last are cut to the period. */
  weeks: z.array(z.object({ ...period, posts: z.int() })),
  /** A parent counts once per event. `rate` is the share who answered, and null if nobody was invited. */
  rsvps: z.object({ yes: z.int(), no: z.int(), noAnswer: z.int(), rate: z.number().nullable() }),
});
export type ActivityReport = z.output<typeof activityReportSchema>;

export const reportQuery = z
  .object({ from: localDate.optional(), to: localDate.optional(), locationId: id.optional() })
  .superRefine(rangeOfAtMost(MAX_REPORT_DAYS));
export type ReportQuery = z.output<typeof reportQuery>;

export const reportsApi = {
  attendance: endpoint({
    method: 'GET',
    path: '/reports/attendance',
    summary: "Each class's attendance rate. The period ends today and starts with that month, unless given",
    access: 'manager',
    query: reportQuery,
    response: attendanceReportSchema,
  }),
  financial: endpoint({
    method: 'GET',
    path: '/reports/financial',
    summary: 'Per month: issued by issue date, paid by payment date and overdue by due date. No drafts or voids',
    access: 'manager',
    module: 'reports',
    query: reportQuery,
    response: financialReportSchema,
  }),
  activity: endpoint({
    method: 'GET',
    path: '/reports/activity',
    summary: 'Posts per week, and the answers to the events that start in the period',
    access: 'manager',
    module: 'reports',
    query: reportQuery,
    response: activityReportSchema,
  }),
};
