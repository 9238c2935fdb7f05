import * as z from 'zod';
import { endpoint } from './endpoint';

export const health = endpoint({
  method: 'GET',
  path: '/health',
  summary: 'Answers 200 while the server and its database work',
  access: 'public',
  response: z.object({ status: z.literal('ok') }),
});
