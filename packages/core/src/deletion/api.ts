import * as z from 'zod';
import { endpoint } from '../shared/endpoint';
import { byId, id, listOf } from '../shared/fields';
import { deletionRequestSchema, ownRequestSchema } from './schema';

const answered = { method: 'POST', response: deletionRequestSchema } as const;
const ofRecord = { ...answered, access: 'manager', params: byId } as const;

export const deletionApi = {
  list: endpoint({
    method: 'GET',
    path: '/deletion-requests',
    summary: "The institution's deletion requests, newest first",
    access: 'manager',
    query: z.object({ locationId: id.optional(), cursor: id.optional() }),
    response: listOf(deletionRequestSchema),
  }),
  requestOwn: endpoint({
    ...answered,
    path: '/deletion-requests',
    summary: "Ask for the caller's own data to be deleted. The account's access ends at once",
    access: 'account',
    body: ownRequestSchema.prefault({}),
  }),
  recordForParent: endpoint({
    ...ofRecord,
    path: '/parents/:id/deletion-request',
    summary: 'Record a deletion request for a parent',
  }),
  recordForChild: endpoint({
    ...ofRecord,
    path: '/children/:id/deletion-request',
    summary: 'Record a deletion request for a child, and for each contact who has no other child',
  }),
  eraseNow: endpoint({
    ...ofRecord,
    path: '/deletion-requests/:id/erase',
    summary: 'Begin the erasure now. The request is done when it has finished',
  }),
};
