import * as z from 'zod';
import { endpoint } from '../shared/endpoint';
import { byId, listOf } from '../shared/fields';
import { seen } from '../shared/merge-edit';
import { assignmentSchema, invitationSchema, invitedMemberSchema, memberSchema } from './schema';

export const staffApi = {
  list: endpoint({
    method: 'GET',
    path: '/members',
    summary: 'The invited and active members',
    access: 'manager',
    response: listOf(memberSchema),
  }),
  invite: endpoint({
    method: 'POST',
    path: '/members',
    summary: 'Invite a member',
    access: 'manager',
    body: invitationSchema,
    response: invitedMemberSchema,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/members/:id',
    summary: "Change a member's role, locations or classes",
    access: 'manager',
    params: byId,
    body: assignmentSchema.partial().extend({ seen }),
    response: memberSchema,
  }),
  reinvite: endpoint({
    method: 'POST',
    path: '/members/:id/invite',
    summary: 'Make and mail a new invitation link. The earlier one stops working',
    access: 'manager',
    params: byId,
    response: invitedMemberSchema,
  }),
  resetLink: endpoint({
    method: 'POST',
    path: '/members/:id/reset-link',
    summary: 'Make a password reset link for an active member. Earlier ones stop working',
    access: 'manager',
    params: byId,
    response: z.object({ token: z.string(), url: z.string() }),
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/members/:id',
    summary: 'Remove a member or withdraw an invitation',
    access: 'manager',
    params: byId,
  }),
};
