import * as z from 'zod';
import { defineFaults } from '../shared/faults';

export const oidcFaults = defineFaults({
  providerDown: 503,
  providerRefused: 403,
  signInCancelled: 403,
  signInExpired: 403,
  identityUnknown: 403,
  identityEmailTaken: 409,
  identityWithoutEmail: 422,
  identityTaken: 409,
});

/** Where the provider's answer is passed on to, in the fragment. */
export const RETURN_ADDRESS = { web: '/provider', phone: 'rollbook://provider' };

export const oidcStartSchema = z.object({ device: z.enum(['web', 'phone']) });

export const oidcAttemptSchema = z.object({ url: z.string(), attempt: z.string() });

/** Neither half is of use alone: the device that began keeps `attempt`, and the browser that signed in gets `answer`. */
export const oidcCredentialSchema = z.object({
  attempt: z.string().min(1).max(200),
  answer: z.string().min(1).max(16_000),
});
export type OidcCredential = z.output<typeof oidcCredentialSchema>;
