import * as z from 'zod';
import { endpoint } from '../shared/endpoint';
import { byId, id } from '../shared/fields';
import { linkStateSchema, MAX_INVITES } from './schema';

export const contactsApi = {
  link: endpoint({
    method: 'POST',
    path: '/parents/:id/link',
    summary: "Make a parent's private link. Earlier links stop working",
    access: 'manager',
    params: byId,
    response: z.object({ url: z.string(), token: z.string() }),
  }),
  linkState: endpoint({
    method: 'GET',
    path: '/parents/:id/link',
    summary: 'Whether a parent has a working link, and what became of its mail',
    access: 'manager',
    params: byId,
    response: linkStateSchema,
  }),
  revokeLink: endpoint({
    method: 'DELETE',
    path: '/parents/:id/link',
    summary: "Make a parent's link stop working",
    access: 'manager',
    params: byId,
  }),
  invite: endpoint({
    method: 'POST',
    path: '/parents/invites',
    summary: 'Queue a mail with a new link for each parent who can be mailed. The others keep the link that they have',
    access: 'manager',
    body: z.object({ parentIds: z.array(id).max(MAX_INVITES) }),
    response: z.object({ emailed: z.int(), notEmailed: z.int() }),
  }),
};
