import * as z from 'zod';
import { endpoint } from '../shared/endpoint';
import { passwordSignInSchema, profileSchema, secret, signUpSchema, tokensSchema } from './schema';

const refreshBody = z.object({ refreshToken: secret.optional() }).nullish();

export const accountsApi = {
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
    body: passwordSignInSchema,
    response: tokensSchema,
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
    body: refreshBody,
  }),
  profile: endpoint({
    method: 'GET',
    path: '/me',
    summary: "The caller's account, membership, locations and classes",
    access: 'account',
    response: profileSchema,
  }),
};
