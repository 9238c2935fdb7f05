import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { accountsApi } from '@rollbook/core/accounts/api';
import { invoicesApi } from '@rollbook/core/billing/api';
import { childrenApi } from '@rollbook/core/children/api';
import { contactsApi } from '@rollbook/core/contacts/api';
import { eventsApi } from '@rollbook/core/events/api';
import Sqlite from 'better-sqlite3';
import { expect, it, onTestFinished } from 'vitest';
import { hashOf } from '#platform/secrets';
import { client } from '#testing/client';
import { PASSWORD } from '#testing/daycare';
import { freshInstallation, startTestServer } from '#testing/harness';
import { MOTHER } from '#testing/lived-in';

const stored = (name) => readFileSync(join(import.meta.dirname, '../../../../../formats/0.1.0', name));
const OLD_LINK = 'the-link-from-before-the-upgrade';

/** Upgrades release 0.1.0's database, in which the contact of Zebedee Vanterpool and Philippa Marchbanks has no name. */
async function upgraded(change = '') {
  const { env, remove } = await freshInstallation();
  const file = join(env.DATA_DIR, 'rollbook.sqlite');
  writeFileSync(file, gunzipSync(stored('rollbook.sqlite.gz')));
  const old = new Sqlite(file);
  const { id: joinedId }: any = old
    .prepare('update parents set name = email, linkHash = ? where email = ? returning id')
    .get(hashOf(OLD_LINK), MOTHER.email);
  const childIds = old.prepare('select childId from childParents where parentId = ?').pluck().all(joinedId);
  old.exec(change).close();

  const server = await startTestServer({ DATA_DIR: env.DATA_DIR, DATABASE_URL: '', DAILY_BACKUPS: '0' });
  onTestFinished(() => server.close().then(remove));
  const body = { provider: 'password', email: JSON.parse(String(stored('expected.json'))).manager, password: PASSWORD };
  const { call } = client(server.url, await server.anonymous.call(accountsApi.signIn, { body }));
  const holderOf = (accessToken) => client(server.url, { accessToken });
  return {
    call,
    joinedId,
    holderOf,
    db: server.app.database.unscoped,
    children: () => Promise.all(childIds.map((id) => call(childrenApi.get, { params: { id } }))),
    oldLinkAnswers: async () => (await holderOf(OLD_LINK).attempt(invoicesApi.parentList)).status,
    parted: async () => (await call(contactsApi.parted)).items,
  };
}

it('gives strangers a contact each with their own invoices, messages and answers, and tells the manager', async () => {
  const { call, db, joinedId, holderOf, children, oldLinkAnswers, parted } = await upgraded();
  expect(await oldLinkAnswers()).toBe(401);
  for (const child of await children()) {
    expect(child.parents[0]).toMatchObject({ email: MOTHER.email, phone: null, inviteStatus: 'pending' });
    const own = holderOf((await call(contactsApi.link, { params: child.parents[0] })).token);
    expect((await own.call(invoicesApi.parentList)).items).toMatchObject([{ childId: child.id }]);
    expect((await own.call(eventsApi.parentList)).items).toMatchObject([{ answer: 'yes' }]);
  }
  for (const table of ['childParents', 'absenceRequests', 'billingPlans', 'invoices', 'messages', 'media'] as const)
    expect(await db.selectFrom(table).select('parentId').where('parentId', '=', joinedId).execute(), table).toEqual([]);

  const childNames = ['Philippa Marchbanks', 'Zebedee Vanterpool'];
  expect(await parted()).toEqual([{ id: joinedId, email: MOTHER.email, phone: MOTHER.phone, childNames }]);
  await call(contactsApi.acknowledgeParted);
  expect(await parted()).toEqual([]);
});

it.each([
  ['one family name', `update children set lastName = 'Vanterpoolová' where firstName = 'Philippa'`],
  [
    'a named contact',
    `insert into childParents select p.institutionId, c.id, p.id, 1 from parents p, children c
      where p.name = 'Barnaby Oxenbridge' and c.firstName = 'Philippa'`,
  ],
])('leaves the link of siblings who have %s', async (_, change) => {
  const { joinedId, children, oldLinkAnswers, parted } = await upgraded(change);
  expect((await children()).map((child) => child.parentIds[0])).toEqual([joinedId, joinedId]);
  expect(await oldLinkAnswers()).toBe(200);
  expect(await parted()).toEqual([]);
});

it('keeps a revocation, and joins parted siblings again once their contact has a name', async () => {
  const { call, children } = await upgraded(`update parents set linkHash = null, inviteStatus = 'accepted'`);
  const [{ locationId }] = (await call(accountsApi.profile)).workspace.classes;
  const contacts = async () =>
    (await call(contactsApi.list, { query: { locationId } })).items.filter(({ email }) => email === MOTHER.email);
  expect(await contacts()).toMatchObject([{ link: 'revoked' }, { link: 'revoked' }]);
  for (const child of await children()) {
    child.parents[0].name = MOTHER.name;
    await call(childrenApi.update, { params: child, body: child });
  }
  expect(await contacts()).toMatchObject([{ name: MOTHER.name, children: [{}, {}] }]);
});
