import * as z from 'zod';
import { classSchema } from '../classes/schema';
import { institutionSchema, locationSchema } from '../institution/schema';
import { defineFaults } from '../shared/faults';
import { email, id, instant, language, line } from '../shared/fields';
import { role } from '../staff/schema';
import { oidcCredentialSchema } from './oidc';

export const accountFaults = defineFaults({
  wrongCredentials: 401,
  signUpClosed: 403,
  emailTaken: 409,
  shortPassword: 422,
  noMail: 409,
  linkDead: 403,
  wrongPassword: 422,
});

/** With this header the refresh token travels only in an HttpOnly cookie, out of reach of the page's scripts. */
export const COOKIE_SESSION_HEADER = 'x-session-cookie';

export const secret = z.string().min(1).max(200);
const newPassword = z.string().min(8, 'shortPassword').max(200);

export const signUpSchema = z.object({
  name: line(),
  email,
  password: newPassword,
  inviteToken: secret.optional(),
  language: language.default('en'),
});

export const passwordSignInSchema = z.object({
  provider: z.literal('password'),
  email,
  password: secret,
  /** Becomes the language of the account's mail. */
  language: language.optional(),
});

export const oidcSignInSchema = oidcCredentialSchema.extend({
  provider: z.literal('oidc'),
  inviteToken: secret.optional(),
  language: language.optional(),
});

/** What any provider hands in for a session. */
export const credentialSchema = z.discriminatedUnion('provider', [passwordSignInSchema, oidcSignInSchema]);

/** Null on a server without an OpenID provider. */
const providerName = z.string().nullable();

export const signInOptionsSchema = z.object({ signUpOpen: z.boolean(), resetByMail: z.boolean(), providerName });

export const identitySchema = z.object({ providerName, connected: z.boolean() });

export const linkTokenSchema = z.object({ token: secret });

export const linkSchema = z.discriminatedUnion('purpose', [
  z.object({ purpose: z.literal('signUp') }),
  z.object({ purpose: z.literal('invite'), institutionName: z.string(), email: z.string(), role }),
  z.object({ purpose: z.literal('reset'), email: z.string() }),
]);
export type Link = z.output<typeof linkSchema>;

export const forgottenPasswordSchema = z.object({ email });
export const passwordResetSchema = linkTokenSchema.extend({ password: newPassword });

export const passwordChangeSchema = z.object({ current: secret, password: newPassword });

export const accountChangeSchema = z.object({ name: line(), language }).partial();

/** What an account without an institution can do next. */
export const standingSchema = z.object({
  mayFound: z.boolean(),
  /** The name of an institution whose staff the account was removed from. */
  removedFrom: z.string().nullable(),
});

export const tokensSchema = z.object({ userId: id, accessToken: z.string(), refreshToken: z.string().optional() });
export type Tokens = z.output<typeof tokensSchema>;

/** What a member works in. The app keeps a copy so that it opens offline. */
export const workspaceSchema = z.object({
  memberId: id,
  role,
  institution: institutionSchema,
  locations: z.array(locationSchema),
  classes: z.array(classSchema),
  /** The active classes at the member's locations that the member does not teach, by name only. */
  otherClasses: z.array(z.object({ id, name: z.string(), locationId: id })).optional(),
});
export type Workspace = z.output<typeof workspaceSchema>;

export const profileSchema = z.object({
  user: z.object({ id, name: z.string(), email: z.string() }),
  workspace: workspaceSchema.nullable(),
  serverTime: instant,
});
export type Profile = z.output<typeof profileSchema>;
