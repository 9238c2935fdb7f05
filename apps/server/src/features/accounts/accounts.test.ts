import { accountsApi } from '@rollbook/core/accounts/api';
import { COOKIE_SESSION_HEADER } from '@rollbook/core/accounts/schema';
import { institutionApi } from '@rollbook/core/institution/api';
import { staffApi } from '@rollbook/core/staff/api';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { readConfig } from '#platform/config';
import { spend } from '#platform/rate-limit';
import { DAY, HOUR } from '#platform/time';
import { client } from '#testing/client';
import { newEmail, PASSWORD, signUp } from '#testing/daycare';
import { MONDAY_MORNING, useTestServer } from '#testing/harness';
import { startSmtp } from '#testing/smtp';
import { listenAs } from '#testing/socket';
import { link } from '../../commands/link';
import { LIMITS } from './limits';

const smtp = await startSmtp();
const server = useTestServer({ SMTP_URL: smtp.url });
afterAll(() => smtp.stop());

const later = (ms) => server.setNow(Date.parse(MONDAY_MORNING) + ms);
const tokenOf = (url) => /#(\S+)/.exec(url)[1];
const post = (endpoint, body, headers = {}) => server.anonymous.attempt(endpoint, { body, headers });
const signIn = (email, password = PASSWORD) => post(accountsApi.signIn, { provider: 'password', email, password });
const reset = (token, password = 'a new password') => post(accountsApi.resetPassword, { token, password });
const newcomer = (more = {}) => ({ name: 'Nina', email: newEmail(), password: PASSWORD, ...more });
const PROXIED = { 'x-forwarded-for': '198.51.100.7' };

async function useUp(limit, who, left = 0) {
  for (let count = left; count < limit.most; count++) await spend(server.app, limit, who);
}

async function printedLink(email?) {
  // The command runs on the real clock.
  server.setNow(Date.now());
  const log = vi.spyOn(console, 'log').mockImplementation(() => undefined);
  onTestFinished(() => log.mockRestore());
  await link(readConfig({ ...server.env, PORT: '4400' }), email);
  return log.mock.lastCall[0];
}

describe('sign-up', () => {
  it('is open to a purely local request, and closed to one that a proxy passed on', async () => {
    const options = async (headers) => (await server.anonymous.call(accountsApi.options, { headers })).signUpOpen;
    expect([await options({}), await options(PROXIED)]).toEqual([true, false]);
    expect((await post(accountsApi.signUp, newcomer(), PROXIED)).body.code).toBe('signUpClosed');
    expect((await post(accountsApi.signUp, newcomer({ inviteToken: 'made up' }), PROXIED)).body.code).toBe('linkDead');
  });

  it("takes an operator's link once, and a refused attempt does not use it up", async () => {
    const { email } = await signUp(server.url);
    const printed = await printedLink();
    expect(printed).toContain('http://127.0.0.1:4400/join#');
    const inviteToken = tokenOf(printed);
    expect((await post(accountsApi.describeLink, { token: inviteToken })).body).toEqual({ purpose: 'signUp' });
    expect((await reset(inviteToken)).body.code).toBe('linkDead');

    const taken = await post(accountsApi.signUp, newcomer({ inviteToken, email: email.toUpperCase() }), PROXIED);
    expect(taken.body.fields).toEqual({ email: 'emailTaken' });
    const both = await Promise.all([1, 2].map(() => post(accountsApi.signUp, newcomer({ inviteToken }), PROXIED)));
    expect(both.map((answer) => answer.status).sort()).toEqual([200, 403]);
  });
});

describe('where sign-up is closed', () => {
  const setup = { name: 'Acorns', currency: 'EUR', locationName: 'Main', timeZone: 'UTC' };
  const found = (account, changes = {}) =>
    account.attempt(institutionApi.create, { body: { ...setup, ...changes }, headers: PROXIED });

  it("tells a removed teacher so, who can create an institution only with an operator's link", async () => {
    const { manager, addTeacher } = await server.daycare({ children: 0 });
    const { email, memberId } = await addTeacher();
    await manager.call(staffApi.remove, { params: { id: memberId } });
    const token = tokenOf(await printedLink());
    const teacher = client(server.url, (await signIn(email)).body);
    expect(await teacher.call(accountsApi.standing, { headers: PROXIED })).toEqual({
      mayFound: false,
      removedFrom: 'Little Oaks',
    });
    expect((await found(teacher)).body.code).toBe('foundingClosed');
    await teacher.call(accountsApi.join, { body: { token } });
    expect((await found(teacher)).status).toBe(200);
  });

  it("lets an account from an operator's link create its institution, in a real currency", async () => {
    const founder = await signUp(server.url, { inviteToken: tokenOf(await printedLink()) } as object);
    expect((await found(founder, { currency: 'EUO' })).body.fields).toEqual({ currency: 'badCurrency' });
    expect((await found(founder)).status).toBe(200);
  });
});

it("changes one's own name and password, which signs out the other devices only", async () => {
  const account = await signUp(server.url);
  const elsewhere = client(server.url, (await signIn(account.email)).body);
  await account.call(accountsApi.update, { body: { name: 'Marta Nová' } });
  const change = (current) =>
    account.attempt(accountsApi.changePassword, { body: { current, password: 'a new password' } });
  expect((await change('a guess')).body.fields).toEqual({ current: 'wrongPassword' });
  expect([(await change(PASSWORD)).status, (await change(PASSWORD)).status]).toEqual([204, 204]);
  expect((await account.call(accountsApi.profile)).user.name).toBe('Marta Nová');
  expect((await elsewhere.attempt(accountsApi.profile)).status).toBe(401);
  expect([(await signIn(account.email)).status, (await signIn(account.email, 'a new password')).status]).toEqual([
    401, 200,
  ]);
});

describe('sessions', () => {
  it('gives a browser its refresh token only as an HttpOnly cookie, which sign-out ends', async () => {
    const { body, headers } = await post(accountsApi.signUp, newcomer(), { [COOKIE_SESSION_HEADER]: '1' });
    expect(body.refreshToken).toBeUndefined();
    expect(headers.get('set-cookie')).toContain('HttpOnly');
    const cookie = headers.get('set-cookie').split(';')[0];
    expect(Object.keys((await post(accountsApi.refresh, {}, { cookie })).body).sort()).toEqual([
      'accessToken',
      'userId',
    ]);
    await post(accountsApi.signOut, {}, { cookie });
    expect((await post(accountsApi.refresh, {}, { cookie })).status).toBe(401);
    expect((await client(server.url, body).attempt(accountsApi.profile)).status).toBe(401);
  });

  it('lasts 30 days from its last use, and the purge takes only what has expired', async () => {
    const [{ manager: daily }, away] = await Promise.all([server.daycare({ children: 0 }), signUp(server.url)]);
    const invite = () => daily.call(staffApi.invite, { body: { email: newEmail(), role: 'teacher' } });
    const old = await invite();
    later(29 * DAY);
    const fresh = await invite();
    later(31 * DAY);
    expect((await away.attempt(accountsApi.profile)).status).toBe(401);
    await server.runJob('purgeExpired');

    const all = (table) => server.app.database.unscoped.selectFrom(table).selectAll().execute();
    const owners = (await all('sessions')).map((row: any) => row.userId);
    const invited = (await all('links')).map((row: any) => row.memberId);
    expect([owners.includes(daily.userId), owners.includes(away.userId)]).toEqual([true, false]);
    expect([invited.includes(fresh.id), invited.includes(old.id)]).toEqual([true, false]);
    expect(await all('accessTokens')).toEqual([]);
    await daily.call(accountsApi.profile);
  });
});

describe('password reset', () => {
  it("mails a one-use link in the account's language, and ends every other session and socket", async () => {
    const { manager } = await server.daycare({ children: 0 });
    const socket = await listenAs(server.url, manager);
    await manager.call(accountsApi.update, { body: { language: 'cs' } });
    for (let asked = 0; asked < 2; asked++) await post(accountsApi.forgotPassword, { email: manager.email });
    const [first, second] = [await smtp.mailTo(manager.email), await smtp.mailTo(manager.email, 2)];
    expect(first.subject).toBe('Nastavte si nové heslo do Rollbooku');
    expect(first.link).toContain(`${server.url}/reset#`);

    const token = tokenOf(first.link);
    expect((await post(accountsApi.signUp, newcomer({ inviteToken: token }))).body.code).toBe('linkDead');
    expect((await reset(token, 'short')).body.fields).toEqual({ password: 'shortPassword' });
    const { body: tokens } = await reset(token);
    expect((await client(server.url, tokens).call(accountsApi.profile)).user.id).toBe(manager.userId);
    expect(await socket.closed).toBe(4401);
    expect((await manager.attempt(accountsApi.profile)).status).toBe(401);
    expect((await signIn(manager.email)).status).toBe(401);
    expect((await signIn(manager.email, 'a new password')).status).toBe(200);
    for (const mail of [first, second]) expect((await reset(tokenOf(mail.link))).body.code).toBe('linkDead');
  });

  it('answers alike for an address with an account and one without, also at the limit', async () => {
    const emails = [newEmail(), (await signUp(server.url)).email];
    for (const email of emails) {
      const statuses = [];
      while (statuses.length < 6) statuses.push((await post(accountsApi.forgotPassword, { email })).status);
      expect(statuses).toEqual([204, 204, 204, 204, 204, 429]);
      expect((await signIn(email, 'not the password')).body.code).toBe('wrongCredentials');
    }
    await smtp.mailTo(emails[1], 5);
    expect(smtp.mailsTo(emails[0])).toEqual([]);
  });

  it('takes a link from the operator for a day', async () => {
    const { email } = await signUp(server.url);
    await expect(printedLink(newEmail())).rejects.toThrow('No account has the address');
    const token = tokenOf(await printedLink(` ${email.toUpperCase()}`));
    server.setNow(Date.now() + DAY + 1);
    expect((await reset(token)).body.code).toBe('linkDead');
    server.setNow(Date.now() + 23 * HOUR);
    expect((await reset(token)).status).toBe(200);
  });
});

describe('limits', () => {
  it('stop parallel guessing at one account for a while, but neither right passwords nor colleagues', async () => {
    const [target, colleague] = await Promise.all([signUp(server.url), signUp(server.url)]);
    await useUp(LIMITS.wrongPasswordHere, `${target.email} 127.0.0.1`, 2);
    for (let time = 0; time < 3; time++) expect((await signIn(target.email)).status).toBe(200);
    const guesses = await Promise.all([1, 2, 3, 4].map((guess) => signIn(target.email, `guess ${guess}`)));
    expect(guesses.map((answer) => answer.status).sort()).toEqual([401, 401, 429, 429]);
    expect((await signIn(target.email)).status).toBe(429);
    expect((await signIn(colleague.email)).status).toBe(200);
    later(LIMITS.wrongPasswordHere.per);
    expect((await signIn(target.email)).status).toBe(200);
  });

  it('stop a flood of sign-ups from outside, and never a purely local one', async () => {
    const inviteToken = tokenOf(await printedLink());
    await useUp(LIMITS.signUp, '127.0.0.1');
    expect((await post(accountsApi.signUp, newcomer({ inviteToken }), PROXIED)).status).toBe(429);
    expect((await post(accountsApi.signUp, newcomer())).status).toBe(200);
  });
});
