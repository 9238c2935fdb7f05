import * as z from 'zod';
import { endpoint } from '../shared/endpoint';
import { invitationSchema, memberSchema } from './schema';

export const staffApi = {
  invite: endpoint({
    method: 'POST',
    path: '/members',
    summary: 'Invite a member',
    access: 'manager',
    body: invitationSchema,
    response: memberSchema.extend({ inviteToken: z.string(), inviteUrl: z.string() }),
  }),
};
