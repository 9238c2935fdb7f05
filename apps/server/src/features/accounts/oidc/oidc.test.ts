import { randomUUID } from 'node:crypto';
import { accountsApi } from '@rollbook/core/accounts/api';
import { staffApi } from '@rollbook/core/staff/api';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { readConfig } from '#platform/config';
import { MINUTE } from '#platform/time';
import { client } from '#testing/client';
import { newEmail, PASSWORD, signUp } from '#testing/daycare';
import { MONDAY_MORNING, useTestServer } from '#testing/harness';
import { startProvider } from '#testing/oidc';
import { createServer } from '../../../server';
import { makeLink } from '../links';

const provider = await startProvider();
const server = useTestServer(provider.settings);
beforeAll(() => provider.register(server.url));
afterAll(() => provider.close());

/** A request that a proxy passed on, for which sign-up is closed. */
const CLOSED = { 'x-forwarded-for': '198.51.100.7' };

function person(claims: object = { name: 'Nina Nová', email: newEmail() }) {
  const login = randomUUID();
  provider.people.set(login, claims);
  return { login };
}

const start = (device = 'web') => server.anonymous.attempt(accountsApi.startOidc, { body: { device } });

async function visit(form, { device = 'web', at = provider } = {}) {
  const { url, attempt } = (await start(device)).body;
  const callback = await at.visit(url, form);
  const returned = (await fetch(callback, { redirect: 'manual' })).headers.get('location');
  return { attempt, answer: returned.split('#')[1], returned, code: new URL(callback).searchParams.get('code') };
}

const handIn = (body, headers = {}, to = server.anonymous) =>
  to.attempt(accountsApi.signIn, { body: { provider: 'oidc', ...body }, headers });
const signIn = async (form, more = {}, headers = {}) => handIn({ ...(await visit(form)), ...more }, headers);
const profileOf = ({ body }) => client(server.url, body).call(accountsApi.profile);
const connect = async (account, form) => account.attempt(accountsApi.connectIdentity, { body: await visit(form) });
const linkFor = (link) => server.app.database.transaction((db) => makeLink(db, server.app, link));

function configure(settings) {
  const before = { ...server.app.config };
  Object.assign(server.app.config, settings);
  onTestFinished(() => void Object.assign(server.app.config, before));
}

async function invitation() {
  const { manager, location } = await server.daycare({ children: 0 });
  const body = { email: newEmail(), role: 'teacher', locationIds: [location.id], classIds: [] };
  return { email: body.email, inviteToken: (await manager.call(staffApi.invite, { body })).inviteToken };
}

describe('identities', () => {
  it('makes an account where sign-up is open, and finds it again whatever its email has become', async () => {
    const nina = person({ given_name: 'Nina', family_name: 'Nová', email: 'Nina@Example.com' });
    const { user } = await profileOf(await signIn(nina));
    expect(user).toMatchObject({ name: 'Nina Nová', email: 'nina@example.com' });
    provider.people.set(nina.login, { email: newEmail() });
    expect((await signIn(nina, {}, CLOSED)).body.userId).toBe(user.id);
    const body = { provider: 'password', email: user.email, password: PASSWORD };
    expect((await server.anonymous.attempt(accountsApi.signIn, { body })).status).toBe(401);
  });

  it('needs a live link where sign-up is closed: the invited address is not enough', async () => {
    const { email, inviteToken } = await invitation();
    const nina = person({ email });
    expect((await signIn(nina, {}, CLOSED)).body.code).toBe('identityUnknown');
    expect((await profileOf(await signIn(nina, { inviteToken }, CLOSED))).workspace.role).toBe('teacher');
    expect((await signIn(person(), { inviteToken }, CLOSED)).body.code).toBe('linkDead');

    const { token } = await linkFor({ purpose: 'signUp' });
    expect((await profileOf(await signIn(person(), { inviteToken: token }, CLOSED))).workspace).toBeNull();
    expect((await signIn(person(), { inviteToken: token }, CLOSED)).body.code).toBe('linkDead');
    const reset = await linkFor({ purpose: 'reset', userId: (await signUp(server.url)).userId });
    expect((await signIn(person(), { inviteToken: reset.token }, CLOSED)).body.code).toBe('linkDead');
  });

  it('lets a known identity accept an invitation, but not a second one', async () => {
    const nina = person();
    const { userId } = (await signIn(nina)).body;
    const joined = await profileOf(await signIn(nina, await invitation()));
    expect(joined).toMatchObject({ user: { id: userId }, workspace: { role: 'teacher' } });
    expect((await signIn(nina, await invitation())).body.code).toBe('alreadyMember');
  });

  it('takes the invited address when the provider gives none, and otherwise says so', async () => {
    expect((await signIn(person({}))).body.code).toBe('identityWithoutEmail');
    const { email, inviteToken } = await invitation();
    const { user } = await profileOf(await signIn(person({}), { inviteToken }));
    expect(user).toMatchObject({ email, name: email.split('@')[0] });
  });

  it("opens no account by its email, until the account's owner connects the identity", async () => {
    const [marta, other] = [await signUp(server.url), await signUp(server.url)];
    const identity = person({ email: marta.email });
    expect((await signIn(identity)).body.code).toBe('identityEmailTaken');
    expect(await marta.call(accountsApi.identity)).toEqual({ providerName: 'School ID', connected: false });
    expect((await connect(marta, identity)).status).toBe(204);
    expect((await marta.call(accountsApi.identity)).connected).toBe(true);
    expect((await connect(other, identity)).body.code).toBe('identityTaken');
    expect((await signIn(identity)).body.userId).toBe(marta.userId);
  });

  it('does not take the same subject at another issuer for the same person', async () => {
    const nina = person();
    const account = client(server.url, (await signIn(nina)).body);
    const second = await startProvider();
    onTestFinished(() => second.close());
    second.register(server.url);
    configure(second.settings);
    expect((await handIn(await visit(nina, { at: second }), CLOSED)).body.code).toBe('identityUnknown');
    expect((await account.call(accountsApi.identity)).connected).toBe(false);
  });

  it('goes with a password reset, and with its user', async () => {
    const [nina, olga] = [person(), person()];
    const { token } = await linkFor({ purpose: 'reset', userId: (await signIn(nina)).body.userId });
    await server.anonymous.call(accountsApi.resetPassword, { body: { token, password: PASSWORD } });
    const { userId } = (await signIn(olga)).body;
    await server.app.database.unscoped.deleteFrom('users').where('id', '=', userId).execute();
    for (const each of [nina, olga]) expect((await signIn(each, {}, CLOSED)).body.code).toBe('identityUnknown');
  });
});

describe('the credential', () => {
  it('returns to the kind of device that began', async () => {
    expect((await visit(person())).returned).toMatch(/^\/provider#[\w-]+$/);
    const onPhone = await visit(person(), { device: 'phone' });
    expect(onPhone.returned).toMatch(/^rollbook:\/\/provider#[\w-]+$/);
    expect((await handIn(onPhone)).body.refreshToken).toBeTruthy();
  });

  it('works once, for 15 minutes, and only with the secret of the device that began', async () => {
    const [mine, late] = [await visit(person()), await visit(person())];
    expect((await handIn({ ...mine, attempt: (await start()).body.attempt })).body.code).toBe('signInExpired');
    expect((await handIn({ ...(await start()).body, answer: '%%%' })).body.code).toBe('signInExpired');
    const both = await Promise.all([handIn(mine), handIn(mine)]);
    expect(both.map(({ status }) => status).sort()).toEqual([200, 403]);
    server.setNow(Date.parse(MONDAY_MORNING) + 15 * MINUTE);
    expect((await handIn(late)).body.code).toBe('signInExpired');
    await server.runJob('purgeExpired');
    expect(await server.app.database.unscoped.selectFrom('oidcAttempts').selectAll().execute()).toEqual([]);
  });

  it.each(['nonce', 'verifier'])('is refused when the %s differs', async (column) => {
    const credential = await visit(person());
    await server.app.database.unscoped
      .updateTable('oidcAttempts')
      .set({ [column]: 'x'.repeat(43) })
      .execute();
    expect((await handIn(credential)).body.code).toBe('providerRefused');
  });

  it('can be handed in to another server on the same database', async () => {
    const config = readConfig({ ...server.env, ...provider.settings, PUBLIC_URL: server.url, OPEN_SIGNUP: 'true' });
    const second = await createServer(config, server.app.clock);
    onTestFinished(() => second.close());
    const url = await second.http.listen({ host: '127.0.0.1', port: 0 });
    expect((await handIn(await visit(person()), {}, client(url))).status).toBe(200);
  });
});

describe('the provider', () => {
  it.each([
    ['client_secret_basic', provider.settings.OIDC_CLIENT_SECRET],
    ['client_secret_post', provider.settings.OIDC_CLIENT_SECRET],
    ['none', undefined],
  ])('may take only the client authentication %s', async (method, secret) => {
    const strict = await startProvider({ clientAuthMethods: [method] });
    onTestFinished(() => strict.close());
    strict.register(server.url, { token_endpoint_auth_method: method, client_secret: secret });
    strict.people.set('nina', { email: newEmail() });
    configure({ ...strict.settings, OIDC_CLIENT_SECRET: secret });
    expect((await handIn(await visit({ login: 'nina' }, { at: strict }))).status).toBe(200);
  });

  it('gets the secret by Basic where it offers both ways, unless the settings say otherwise', async () => {
    const calls = vi.spyOn(globalThis, 'fetch');
    onTestFinished(() => calls.mockRestore());
    const lastAuthorization = () =>
      new Headers(calls.mock.calls.findLast(([url]) => String(url).endsWith('/token'))[1].headers).get('authorization');
    expect((await signIn(person())).status).toBe(200);
    expect(lastAuthorization()).toMatch(/^Basic /);
    configure({ OIDC_CLIENT_AUTH: 'post' });
    await signIn(person());
    expect(lastAuthorization()).toBeNull();
  });

  it('must have the person sign in afresh, unless the settings trust its session', async () => {
    /** As a provider does that pays no heed to these parameters. */
    async function signInIgnoring(names, form) {
      const { url, attempt } = (await start()).body;
      const heeded = new URL(url);
      for (const name of names) heeded.searchParams.delete(name);
      if (names.includes('max_age') && !names.includes('claims')) heeded.searchParams.set('max_age', '99999999');
      const { search } = new URL(await provider.visit(heeded.href, form));
      return handIn({ attempt, answer: Buffer.from(search).toString('base64url') });
    }
    const lastMonth = () => signInIgnoring(['prompt', 'max_age'], { ...person(), secondsAgo: 30 * 86_400 });
    expect((await lastMonth()).body.code).toBe('signInNotFresh');
    expect((await signInIgnoring(['prompt', 'max_age', 'claims'], person())).body.code).toBe('signInNotFresh');
    configure({ OIDC_REUSE_SESSION: true });
    expect((await lastMonth()).status).toBe(200);
  });

  it('is not believed about an address that it has not verified', async () => {
    const unverified = () => person({ name: 'Nina', email: newEmail(), email_verified: false });
    expect((await signIn(unverified())).body.code).toBe('identityEmailUnverified');
    const { email, inviteToken } = await invitation();
    expect((await profileOf(await signIn(unverified(), { inviteToken }))).user.email).toBe(email);
  });

  it('says that the person cancelled', async () => {
    expect((await signIn({ cancel: 'yes' })).body.code).toBe('signInCancelled');
  });

  it('says that it is down or refuses, and logs no code or secret', async () => {
    const logged = [vi.spyOn(server.app.log, 'warn'), vi.spyOn(server.app.log, 'error')];
    const [first, second] = [await visit(person()), await visit(person())];
    provider.state.failing = true;
    const whileFailing = [await start(), await handIn(first)];
    provider.state.failing = false;
    expect(whileFailing.map(({ body }) => body.code)).toEqual(['providerDown', 'providerDown']);
    configure({ OIDC_CLIENT_SECRET: 'mistyped-secret' });
    expect((await handIn(second)).body.code).toBe('providerRefused');

    const gone = await startProvider();
    gone.close();
    server.app.config.OIDC_ISSUER = gone.issuer;
    expect((await start()).body.code).toBe('providerDown');

    const log = JSON.stringify(logged.map((spy) => spy.mock.calls));
    expect(log).toContain('invalid_client');
    for (const secret of [first.code, second.code, second.attempt, second.answer, 'mistyped-secret'])
      expect(log).not.toContain(secret);
  });

  it('may use plain http on loopback only', () => {
    const settings = { ...provider.settings, OIDC_ISSUER: 'http://login.example.com' };
    expect(() => readConfig(settings)).toThrow(/OIDC_ISSUER must begin with https/);
  });

  it('is offered only when it is set', async () => {
    expect((await server.anonymous.call(accountsApi.options)).providerName).toBe('School ID');
    configure({ OIDC_ISSUER: undefined });
    expect((await server.anonymous.call(accountsApi.options)).providerName).toBeNull();
    expect((await start()).status).toBe(404);
  });
});
