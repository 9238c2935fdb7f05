import { accountsApi } from '@rollbook/core/accounts/api';
import { oidcFaults, RETURN_ADDRESS, type OidcCredential } from '@rollbook/core/accounts/oidc';
import { faults } from '@rollbook/core/shared/faults';
import type { ClientAuth, IDToken } from 'openid-client';
import type { App } from '#platform/app';
import { isLoopback, type Config } from '#platform/config';
import { hashOf, newSecret } from '#platform/secrets';
import { after, MINUTE } from '#platform/time';
import { identityFaults } from './faults';

const ATTEMPT_LIFETIME = 15 * MINUTE;
/** For each call to the provider. A sign-in makes up to three, and the app waits 20 seconds. */
const TIMEOUT_SECONDS = 6;
/** Allows for a provider whose machines' clocks differ a little. */
const SLACK_SECONDS = 10;

/** What the button calls the provider, or null without one. */
export const providerName = ({ OIDC_ISSUER, OIDC_NAME }: Config) =>
  OIDC_ISSUER ? (OIDC_NAME ?? new URL(OIDC_ISSUER).hostname) : null;

const callbackUrl = (app: App) => `${app.publicUrl()}/api${accountsApi.oidcCallback.path}`;

interface Failure extends Error {
  code?: string;
  /** OAuth's error code. */
  error?: string;
  cause?: { code?: string; status?: number };
}

/** The library's errors carry the provider's whole answer, tokens included, so only their codes are logged. */
function faultOfProvider(app: App, { name, message, code, error, cause }: Failure) {
  if (error === 'access_denied') return oidcFaults.signInCancelled();
  app.log.warn(
    { reason: message, kind: code ?? cause?.code, oauth: error?.slice(0, 40), status: cause?.status },
    'The OpenID provider failed',
  );
  const down =
    name === 'TypeError' ||
    code === 'OAUTH_TIMEOUT' ||
    error === 'temporarily_unavailable' ||
    error === 'server_error' ||
    (cause?.status ?? 0) >= 500;
  return down ? oidcFaults.providerDown() : oidcFaults.providerRefused();
}

async function askProvider({
  OIDC_ISSUER = '',
  OIDC_CLIENT_ID = '',
  OIDC_CLIENT_SECRET: secret,
  OIDC_CLIENT_AUTH,
}: Config) {
  const oidc = await import('openid-client');
  const issuer = new URL(OIDC_ISSUER);
  const authenticate: ClientAuth = (server, ...request) => {
    // Basic is the standard's default, for a provider that lists no method and for a client that registered none.
    const offersBasic = server.token_endpoint_auth_methods_supported?.includes('client_secret_basic') ?? true;
    const isBasic = OIDC_CLIENT_AUTH ? OIDC_CLIENT_AUTH === 'basic' : offersBasic;
    const method = !secret ? oidc.None() : isBasic ? oidc.ClientSecretBasic(secret) : oidc.ClientSecretPost(secret);
    method(server, ...request);
  };
  const execute = isLoopback(issuer.hostname) ? [oidc.allowInsecureRequests] : [];
  const options = { timeout: TIMEOUT_SECONDS, execute };
  return { oidc, provider: await oidc.discovery(issuer, OIDC_CLIENT_ID, undefined, authenticate, options) };
}

/** For the operator's check. */
export async function checkProvider(config: Config) {
  await askProvider(config).catch(({ message, cause }: Failure) => {
    throw new Error(`${[message, cause?.code ?? cause?.status].filter(Boolean).join(': ')}. Check OIDC_ISSUER`);
  });
}

/** Asks each time, so that a provider which is down is reported before anybody is sent to it. */
async function discover(app: App) {
  if (!app.config.OIDC_ISSUER) throw faults.notFound();
  const fail = (error: Failure): never => {
    throw faultOfProvider(app, error);
  };
  return { ...(await askProvider(app.config).catch(fail)), fail };
}

/**
 * Staff share tablets, and signing out here leaves the provider's session open for the next person. So the provider is
 * asked to have the person sign in afresh. `max_age` obliges it to say when that was, and Google needs `claims` for it.
 */
const ASK_AFRESH = {
  prompt: 'login',
  max_age: '0',
  claims: JSON.stringify({ id_token: { auth_time: { essential: true } } }),
};

/** Whether the person signed in during this attempt. Both times are the provider's, so our clock need not match it. */
function isFresh({ iat, auth_time }: IDToken, attemptExpiresAt: string, now: Date) {
  const attemptSeconds = (now.getTime() - Date.parse(attemptExpiresAt) + ATTEMPT_LIFETIME) / 1000;
  return auth_time !== undefined && iat - auth_time <= attemptSeconds + SLACK_SECONDS;
}

export async function startAttempt(app: App, device: keyof typeof RETURN_ADDRESS) {
  const { oidc, provider } = await discover(app);
  const { token, hash } = newSecret();
  // The state names the device, so that even an expired attempt returns to the app that began it.
  const state = `${device}.${oidc.randomState()}`;
  const nonce = oidc.randomNonce();
  const verifier = oidc.randomPKCECodeVerifier();
  const url = oidc.buildAuthorizationUrl(provider, {
    redirect_uri: callbackUrl(app),
    scope: 'openid email profile',
    ...(!app.config.OIDC_REUSE_SESSION && ASK_AFRESH),
    state,
    nonce,
    code_challenge: await oidc.calculatePKCECodeChallenge(verifier),
    code_challenge_method: 'S256',
  });
  await app.database.unscoped
    .insertInto('oidcAttempts')
    .values({ hash, state, nonce, verifier, expiresAt: after(app.clock(), ATTEMPT_LIFETIME) })
    .execute();
  return { url: url.href, attempt: token };
}

/** Passes the provider's answer on to the app, in a fragment, which reaches no further server. */
export function returnAddress(app: App, requestUrl: string) {
  const { search, searchParams } = new URL(requestUrl, app.publicUrl());
  const device = searchParams.get('state')?.startsWith('phone.') ? 'phone' : 'web';
  return `${RETURN_ADDRESS[device]}#${Buffer.from(search).toString('base64url')}`;
}

/** Uses the attempt up, and has the provider say who signed in. */
export async function finishAttempt(app: App, { attempt, answer }: OidcCredential) {
  const begun = await app.database.unscoped
    .deleteFrom('oidcAttempts')
    .where('hash', '=', hashOf(attempt))
    .where('expiresAt', '>', app.clock().toISOString())
    .returningAll()
    .executeTakeFirst();
  const returned = new URL(callbackUrl(app));
  returned.search = Buffer.from(answer, 'base64url').toString();
  if (!begun || returned.searchParams.get('state') !== begun.state) throw oidcFaults.signInExpired();

  const { oidc, provider, fail } = await discover(app);
  const checks = { expectedState: begun.state, expectedNonce: begun.nonce, pkceCodeVerifier: begun.verifier };
  const tokens = await oidc.authorizationCodeGrant(provider, returned, checks).catch(fail);
  const claims = tokens.claims();
  if (!claims) throw oidcFaults.providerRefused();
  if (!app.config.OIDC_REUSE_SESSION && !isFresh(claims, begun.expiresAt, app.clock())) {
    app.log.warn({ hasAuthTime: 'auth_time' in claims }, 'The OpenID provider did not have the person sign in afresh');
    throw identityFaults.signInNotFresh();
  }
  return {
    identity: { issuer: claims.iss, subject: claims.sub },
    /** Providers may leave the name and email out of the ID token. */
    readClaims: async (): Promise<Record<string, unknown>> =>
      (claims.email && claims.name) || !provider.serverMetadata().userinfo_endpoint
        ? claims
        : { ...claims, ...(await oidc.fetchUserInfo(provider, tokens.access_token, claims.sub).catch(fail)) },
  };
}
