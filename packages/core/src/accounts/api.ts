import * as z from 'zod';
import { endpoint } from '../shared/endpoint';
import { language } from '../shared/fields';
import { oidcAttemptSchema, oidcCredentialSchema, oidcStartSchema } from './oidc';
import {
  accountChangeSchema,
  credentialSchema,
  forgottenPasswordSchema,
  identitySchema,
  linkSchema,
  linkTokenSchema,
  passwordChangeSchema,
  passwordResetSchema,
  profileSchema,
  secret,
  signInOptionsSchema,
  signUpSchema,
  standingSchema,
  tokensSchema,
} from './schema';

const sessionBody = z.object({ refreshToken: secret.optional() });
/** `deviceTime` is the device's own clock in Unix milliseconds. After a long stop it confirms the server's. */
const refreshBody = sessionBody.extend({ deviceTime: z.number().optional() }).nullish();

export const accountsApi = {
  options: endpoint({
    method: 'GET',
    path: '/auth/options',
    summary: 'The ways in that this server offers the caller',
    access: 'public',
    response: signInOptionsSchema,
  }),
  signUp: endpoint({
    method: 'POST',
    path: '/auth/accounts',
    summary: 'Create an account',
    access: 'public',
    body: signUpSchema,
    response: tokensSchema,
  }),
  signIn: endpoint({
    method: 'POST',
    path: '/auth/session',
    summary: "Exchange a provider's credential for tokens",
    access: 'public',
    body: credentialSchema,
    response: tokensSchema,
  }),
  startOidc: endpoint({
    method: 'POST',
    path: '/auth/oidc',
    summary: "Begin a sign-in with the OpenID provider: its page's address, and a secret for the device to keep",
    access: 'public',
    body: oidcStartSchema,
    response: oidcAttemptSchema,
  }),
  oidcCallback: endpoint({
    method: 'GET',
    path: '/auth/oidc/callback',
    summary: "The OpenID provider's redirect URI. Redirects to the app with the answer",
    access: 'public',
  }),
  identity: endpoint({
    method: 'GET',
    path: '/me/identity',
    summary: "Whether the OpenID provider is connected to the caller's account",
    access: 'account',
    response: identitySchema,
  }),
  connectIdentity: endpoint({
    method: 'PUT',
    path: '/me/identity',
    summary: "Connect an identity at the OpenID provider to the caller's account",
    access: 'account',
    body: oidcCredentialSchema,
  }),
  refresh: endpoint({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Get a new access token with the refresh token or its cookie',
    access: 'public',
    body: refreshBody,
    response: tokensSchema,
  }),
  signOut: endpoint({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End the session of a refresh token or its cookie',
    access: 'public',
    body: sessionBody.nullish(),
  }),
  describeLink: endpoint({
    method: 'POST',
    path: '/auth/link',
    summary: 'What a one-use link is for, without using it',
    access: 'public',
    body: linkTokenSchema,
    response: linkSchema,
  }),
  forgotPassword: endpoint({
    method: 'POST',
    path: '/auth/forgotten-password',
    summary: 'Mail a reset link. The answer is the same for an address without an account',
    access: 'public',
    body: forgottenPasswordSchema,
  }),
  resetPassword: endpoint({
    method: 'POST',
    path: '/auth/password',
    summary: 'Set a new password with a reset link, and end every other session',
    access: 'public',
    body: passwordResetSchema,
    response: tokensSchema,
  }),
  join: endpoint({
    method: 'POST',
    path: '/me/membership',
    summary: "Accept an invitation, or a sign-up link's right to create an institution, with the caller's account",
    access: 'account',
    body: linkTokenSchema,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/me',
    summary: "Set the caller's name or language",
    access: 'account',
    body: accountChangeSchema,
  }),
  language: endpoint({
    method: 'GET',
    path: '/me/language',
    summary: "The language of the caller's mail, which a device takes on at sign-in",
    access: 'account',
    response: z.object({ language }),
  }),
  changePassword: endpoint({
    method: 'PUT',
    path: '/me/password',
    summary: "Change the caller's password, and end every other session",
    access: 'account',
    body: passwordChangeSchema,
  }),
  standing: endpoint({
    method: 'GET',
    path: '/me/standing',
    summary: 'Whether the caller may create an institution, or was removed from one',
    access: 'account',
    response: standingSchema,
  }),
  profile: endpoint({
    method: 'GET',
    path: '/me',
    summary: "The caller's account, membership, locations and classes",
    access: 'account',
    response: profileSchema,
  }),
};
