import * as z from 'zod';
import { endpoint } from '../shared/endpoint';
import { byId, id, listOf } from '../shared/fields';
import { linkStateSchema, listedContactSchema, MAX_INVITES, partedContactSchema } from './schema';

const parentIds = z.array(id).max(MAX_INVITES);

export const contactsApi = {
  list: endpoint({
    method: 'GET',
    path: '/parents',
    summary: "The contacts of a location's present and future children, and whether each has opened a link",
    access: 'manager',
    query: z.object({ locationId: id }),
    response: z.object({ items: z.array(listedContactSchema), canMail: z.boolean() }),
  }),
  parted: endpoint({
    method: 'GET',
    path: '/parted-contacts',
    summary: 'The contacts that joined several families until the upgrade, and whose links it ended',
    access: 'manager',
    response: listOf(partedContactSchema),
  }),
  acknowledgeParted: endpoint({
    method: 'DELETE',
    path: '/parted-contacts',
    summary: 'Say that those families have been seen to, which empties the list',
    access: 'manager',
  }),
  addLinks: endpoint({
    method: 'POST',
    path: '/parents/links',
    summary: 'Make one more private link for each parent, such as for a printed slip. Earlier links keep working',
    access: 'manager',
    body: z.object({ parentIds }),
    response: z.object({ items: z.array(z.object({ parentId: id, url: z.string() })) }),
  }),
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
    summary: "End all of a parent's links. Mails carry none until a manager makes another",
    access: 'manager',
    params: byId,
  }),
  invite: endpoint({
    method: 'POST',
    path: '/parents/invites',
    summary:
      'Queue a mail with a new link for each parent who can be mailed. Their earlier links end, unless `keepLinks` is set',
    access: 'manager',
    body: z.object({ parentIds, keepLinks: z.boolean().default(false) }),
    response: z.object({ emailed: z.int(), notEmailed: z.int() }),
  }),
};
