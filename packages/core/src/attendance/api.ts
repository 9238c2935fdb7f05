import * as z from 'zod';
import { endpoint } from '../shared/endpoint';
import { id, listOf, localDate, rangeOfAtMost } from '../shared/fields';
import { editReplySchema, editSchema } from './edit-schema';
import { attendanceRecordSchema, registerSchema } from './schema';

export const MAX_REGISTER_DAYS = 62;
export const MAX_RECORD_DAYS = 400;

const period = z.object({ from: localDate, to: localDate });

export const attendanceApi = {
  register: endpoint({
    method: 'GET',
    path: '/registers/:classId',
    summary: 'A class with its children, marks, requests, closures and timetable, for offline use',
    access: 'staff',
    params: z.object({ classId: id }),
    query: period.superRefine(rangeOfAtMost(MAX_REGISTER_DAYS)),
    response: registerSchema,
  }),
  records: endpoint({
    method: 'GET',
    path: '/attendance',
    summary: "A class's attendance records",
    access: 'staff',
    module: 'attendance',
    query: period.extend({ classId: id }).superRefine(rangeOfAtMost(MAX_RECORD_DAYS)),
    response: listOf(attendanceRecordSchema),
  }),
  edit: endpoint({
    method: 'POST',
    path: '/attendance/edits',
    summary: 'Apply one edit, once. A repeat answers with the first outcome and the current records',
    access: 'staff',
    body: editSchema,
    response: editReplySchema,
  }),
};
