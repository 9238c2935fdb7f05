import * as z from 'zod';
import { institutionSchema } from '../institution/schema';
import { endpoint } from '../shared/endpoint';
import { MODULES } from '../shared/modules';

export const settingsApi = {
  switchModule: endpoint({
    method: 'PUT',
    path: '/modules/:name',
    summary: 'Switch one module on or off. Its data is kept',
    access: 'manager',
    params: z.object({ name: z.enum(MODULES) }),
    body: z.object({ enabled: z.boolean() }),
    response: institutionSchema,
  }),
};
