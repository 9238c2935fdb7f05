import { randomUUID } from 'node:crypto';
import { contactsApi } from '@rollbook/core/contacts/api';
import { places } from '@rollbook/core/contacts/places';
import { MAX_INVITES } from '@rollbook/core/contacts/schema';
import { staffApi } from '@rollbook/core/staff/api';
import { afterAll, describe, expect, it } from 'vitest';
import { hashOf } from '#platform/secrets';
import { newEmail } from '#testing/daycare';
import { useTestServer } from '#testing/harness';
import { startSmtp } from '#testing/smtp';
import { mailParents } from './mail';

const statusOf = async (url) => (await fetch(url)).status;
const stateOf = (manager, id) => manager.call(contactsApi.linkState, { params: { id } });
const invite = (manager, parentIds) => manager.call(contactsApi.invite, { body: { parentIds } });

describe('without a mail server', () => {
  const server = useTestServer();

  it('makes, replaces and revokes a link, whose first use accepts the invite', async () => {
    const { manager, children, parentOf } = await server.daycare({ children: 1 });
    const [id] = children[0].parentIds;
    expect(await stateOf(manager, id)).toEqual({
      active: false,
      inviteStatus: 'pending',
      cannotMail: 'noMailServer',
      mail: null,
    });

    const [first, second] = [await parentOf(children[0]), await parentOf(children[0])];
    expect(await statusOf(first.url)).toBe(404);
    expect(await stateOf(manager, id)).toMatchObject({ active: true, inviteStatus: 'pending' });
    expect(await statusOf(second.url)).toBe(200);
    expect(await stateOf(manager, id)).toMatchObject({ inviteStatus: 'accepted' });

    await manager.call(contactsApi.revokeLink, { params: { id } });
    expect(await statusOf(second.url)).toBe(404);
    expect(await stateOf(manager, id)).toMatchObject({ active: false });
  });

  it('says that nobody was emailed, and leaves their links alone', async () => {
    const { manager, children, parentOf } = await server.daycare({ children: 1 });
    const { parentId, url } = await parentOf(children[0]);
    expect(await invite(manager, [parentId, parentId])).toEqual({ emailed: 0, notEmailed: 1 });
    expect(await statusOf(url)).toBe(200);
  });

  it('lists contacts with their links, and prints slips that end no other link but do end with their maker', async () => {
    const { manager, addManager, addChild, bees, location, children, parentOf } = await server.daycare({ children: 4 });
    const ids = children.map((child) => child.parentIds[0]);
    const [opened, unopened] = [await parentOf(children[0]), await parentOf(children[1])];
    await statusOf(opened.url);
    await manager.call(contactsApi.revokeLink, { params: { id: ids[3] } });
    const list = async () => {
      const { items } = await manager.call(contactsApi.list, { query: { locationId: location.id } });
      return ids.map((id) => items.find((item) => item.id === id));
    };
    const { name, email } = (await list())[0];
    await addChild(bees.id, { parents: [{ name, email }] });
    expect((await list()).map(({ link, children }) => [link, children.length])).toEqual([
      ['opened', 2],
      ['notOpened', 1],
      ['none', 1],
      ['revoked', 1],
    ]);

    const milan = await addManager();
    const { items } = await milan.call(contactsApi.addLinks, { body: { parentIds: [ids[1], ids[2]] } });
    const statuses = () => Promise.all([unopened, ...items].map(({ url }) => statusOf(url)));
    expect(await statuses()).toEqual([200, 200, 200]);
    await manager.call(staffApi.remove, { params: { id: milan.memberId } });
    expect(await statuses()).toEqual([200, 404, 404]);
    expect((await list()).map(({ link }) => link)).toEqual(['opened', 'opened', 'none', 'revoked']);
  });

  it('takes a list as long as the limit, and no longer', async () => {
    const { manager, children } = await server.daycare({ children: 1 });
    const parentIds = Array(MAX_INVITES).fill(children[0].parentIds[0]);
    await invite(manager, parentIds);
    const refused = await manager.attempt(contactsApi.invite, { body: { parentIds: [...parentIds, randomUUID()] } });
    expect(refused.body.fields).toEqual({ parentIds: 'tooMany' });
  });
});

describe('with a mail server', async () => {
  const smtp = await startSmtp();
  const server = useTestServer({ SMTP_URL: smtp.url });
  afterAll(() => smtp.stop());

  async function family(...parents) {
    const oaks = await server.daycare({ children: 0 });
    return { ...oaks, ids: (await oaks.addChild(oaks.bees.id, { parents })).parentIds };
  }
  const mailStatus = (manager, id) =>
    expect.poll(async () => (await stateOf(manager, id)).mail?.status, { timeout: 10_000 });

  it("mails each parent a link in the parent's language, and a second mail ends the first link", async () => {
    const [eszter, nikos] = [newEmail(), newEmail()];
    const { manager, ids } = await family(
      { name: 'Kovács Eszter', email: eszter, language: 'hu' },
      { name: 'Νίκος', email: nikos, language: 'el' },
      { name: 'Granny', phone: '+420601555123' },
    );
    const first = await smtp.mailTo(eszter);
    expect(first.subject).toBe('Az Ön személyes oldala: Little Oaks');
    await mailStatus(manager, ids[1]).toBe('sent');

    expect(await invite(manager, ids)).toEqual({ emailed: 2, notEmailed: 1 });
    expect(await (await fetch((await smtp.mailTo(eszter, 2)).link)).text()).toContain('Kovács Eszter');
    expect(await (await fetch((await smtp.mailTo(nikos, 2)).link)).text()).toContain('Νίκος');
    expect(await statusOf(first.link)).toBe(404);
    expect(await stateOf(manager, ids[2])).toMatchObject({ active: false, cannotMail: 'noAddress', mail: null });
  });

  it('ends a copied link with its maker, but not one that was only mailed', async () => {
    const email = newEmail();
    const { manager, addManager, ids } = await family({ name: 'Mailed', email }, { name: 'Copied', email: newEmail() });
    await smtp.mailTo(email);
    const milan = await addManager();
    const copied = await milan.call(contactsApi.link, { params: { id: ids[1] } });
    expect((await stateOf(manager, ids[1])).mail).toBeNull();
    await invite(milan, [ids[0]]);
    await manager.call(staffApi.remove, { params: { id: milan.memberId } });
    expect(await statusOf(copied.url)).toBe(404);
    expect(await statusOf((await smtp.mailTo(email, 2)).link)).toBe(200);
  });

  async function mailedLink({ institution }, parentId, email) {
    const count = smtp.mailsTo(email).length + 1;
    const mail = { parentId, topic: 'test', place: places.news, write: () => ({ subject: 'News', text: 'Hello' }) };
    await server.app.database.write(institution.id, (db) => mailParents(db, server.app, [mail]));
    return (await smtp.mailTo(email, count)).link;
  }

  it('gives each mail a link of its own, which lasts 90 days and is stored only as a hash', async () => {
    const email = newEmail();
    const oaks = await family({ name: 'Pat', email });
    const main = (await smtp.mailTo(email)).link;
    const first = await mailedLink(oaks, oaks.ids[0], email);
    expect(first).toMatch(/\/p\/[\w-]{43}\/news$/);
    server.setNow('2027-05-30T07:59:00Z');
    const second = await mailedLink(oaks, oaks.ids[0], email);
    expect(await statusOf(first)).toBe(200);
    server.setNow('2027-05-30T08:00:00Z');
    expect(await Promise.all([main, first, second].map(statusOf))).toEqual([200, 404, 200]);

    await server.runJob('expiredParentLinks');
    const stored = await server.app.database.read(oaks.institution.id).from('parentLinks').select('hash').execute();
    expect(stored).toEqual([{ hash: hashOf(second.split('/')[4]) }]);
  });

  it('ends mailed links with the others, and mails none after a revocation until a manager makes one', async () => {
    const email = newEmail();
    const oaks = await family({ name: 'Pat', email });
    const { manager, ids } = oaks;
    const main = (await smtp.mailTo(email)).link;
    const mailed = await mailedLink(oaks, ids[0], email);
    await manager.call(contactsApi.invite, { body: { parentIds: ids, keepLinks: true } });
    const links = [main, mailed, (await smtp.mailTo(email, 3)).link];
    expect(await Promise.all(links.map(statusOf))).toEqual([200, 200, 200]);

    await manager.call(contactsApi.revokeLink, { params: { id: ids[0] } });
    expect(await Promise.all(links.map(statusOf))).toEqual([404, 404, 404]);
    expect(await mailedLink(oaks, ids[0], email)).toBeUndefined();
    await manager.call(contactsApi.link, { params: { id: ids[0] } });
    expect(await statusOf(await mailedLink(oaks, ids[0], email))).toBe(200);
  });

  it('reports an address that the mail server refuses', async () => {
    const email = newEmail();
    smtp.refused.add(email);
    const { manager, ids } = await family({ name: 'Pat', email });
    await mailStatus(manager, ids[0]).toBe('failed');
  });

  it('keeps a mail through an outage, but never sends a link that was revoked meanwhile', async () => {
    const [revoked, kept] = [newEmail(), newEmail()];
    await smtp.stop();
    const { manager, ids } = await family({ name: 'Revoked', email: revoked }, { name: 'Kept', email: kept });
    await mailStatus(manager, ids[1]).toBe('queued');
    await manager.call(contactsApi.revokeLink, { params: { id: ids[0] } });

    await smtp.start();
    server.setNow('2027-03-01T09:00:00Z');
    await expect
      .poll(async () => (await server.runJob('mail'), smtp.mailsTo(kept).length), { timeout: 10_000 })
      .toBe(1);
    expect(smtp.mailsTo(revoked)).toEqual([]);
  });
});
