import * as z from 'zod';
import { endpoint } from '../shared/endpoint';

/**
 * The app's Sentry SDK reports to our server as if it were Sentry, so the page needs no other origin and Sentry sees
 * no device's address. The SDK derives `envelope` from a DSN that ends in `dsnPath`.
 */
export const RELAY = { dsnPath: '/api/crashes/1', envelope: '/api/crashes/api/1/envelope/' };

export const crashesApi = {
  status: endpoint({
    method: 'GET',
    path: '/crashes',
    summary: 'Whether this server passes crash reports on to Sentry',
    access: 'public',
    response: z.object({ enabled: z.boolean() }),
  }),
};
