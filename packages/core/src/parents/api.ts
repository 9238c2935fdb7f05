import * as z from 'zod';
import { endpoint } from '../shared/endpoint';
import { byId } from '../shared/fields';

export const parentsApi = {
  link: endpoint({
    method: 'POST',
    path: '/parents/:id/link',
    summary: "Make a parent's private link. Earlier links stop working",
    access: 'manager',
    params: byId,
    response: z.object({ url: z.string(), token: z.string() }),
  }),
};
