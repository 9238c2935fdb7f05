import * as z from 'zod';
import { absenceRequestSchema, requestApproval } from '../schema';
import { endpoint } from '../../shared/endpoint';
import { byId, id, listOf, localDate } from '../../shared/fields';
import { newRequestSchema, ownChildSchema, phonedRequestSchema } from './schema';

/** `next` repeats what the previous page answered. */
const page = z.object({ next: z.coerce.number().int().min(0).max(1e9).optional() });

export const requestsApi = {
  list: endpoint({
    method: 'GET',
    path: '/absence-requests',
    summary: "The requests of a class, or of all the caller's classes: the waiting soonest first, then the latest",
    access: 'staff',
    module: 'attendance',
    query: page.extend({
      classId: id.optional(),
      childId: id.optional(),
      approval: requestApproval.optional(),
      /** Leaves out those that end earlier. */
      from: localDate.optional(),
    }),
    response: listOf(absenceRequestSchema),
  }),
  create: endpoint({
    method: 'POST',
    path: '/absence-requests',
    summary: "Record a phoned request in a parent's name. An overlap is 409, with that `request`",
    access: 'staff',
    module: 'attendance',
    body: phonedRequestSchema,
    response: absenceRequestSchema,
  }),
  lastDay: endpoint({
    method: 'POST',
    path: '/absence-requests/:id/last-day',
    summary: "Change a request's last day. Days added to an approved one wait in a request that continues it",
    access: 'staff',
    module: 'attendance',
    params: byId,
    body: z.object({ to: localDate, approveNow: z.boolean().default(false) }),
    response: absenceRequestSchema,
  }),
  parentLastDay: endpoint({
    method: 'POST',
    path: '/parent/absence-requests/:id/last-day',
    summary: "Change a request's last day. Days before today cannot be given up",
    access: 'parent',
    module: 'attendance',
    params: byId,
    body: z.object({ to: localDate }),
    response: absenceRequestSchema,
  }),
  parentChildren: endpoint({
    method: 'GET',
    path: '/parent/children',
    summary: "The parent's children",
    access: 'parent',
    response: listOf(ownChildSchema),
  }),
  parentList: endpoint({
    method: 'GET',
    path: '/parent/absence-requests',
    summary: "The requests for the parent's children: the waiting soonest first, then the latest",
    access: 'parent',
    module: 'attendance',
    query: page,
    response: listOf(absenceRequestSchema),
  }),
  parentCreate: endpoint({
    method: 'POST',
    path: '/parent/absence-requests',
    summary: 'Ask for an absence. An overlap is 409, with that `request`',
    access: 'parent',
    module: 'attendance',
    body: newRequestSchema,
    response: absenceRequestSchema,
  }),
  parentWithdraw: endpoint({
    method: 'POST',
    path: '/parent/absence-requests/:id/withdraw',
    summary: 'Give up the days of a request from today on',
    access: 'parent',
    module: 'attendance',
    params: byId,
    response: absenceRequestSchema,
  }),
};
