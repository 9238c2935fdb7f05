import { childrenApi } from '@rollbook/core/children/api';
import { closuresApi } from '@rollbook/core/closures/api';
import { contactsApi } from '@rollbook/core/contacts/api';
import { galleryApi } from '@rollbook/core/gallery/api';
import { postsApi } from '@rollbook/core/newsfeed/api';
import { afterAll, expect, it } from 'vitest';
import { newEmail } from '#testing/daycare';
import { useTestServer } from '#testing/harness';
import { upload } from '#testing/media';
import { open, post } from '#testing/parent-page';
import { startSmtp } from '#testing/smtp';

const smtp = await startSmtp();
const server = useTestServer({ SMTP_URL: smtp.url });
afterAll(() => smtp.stop());

async function family(language = 'en') {
  const oaks = await server.daycare({ children: 0 });
  const { manager, bees, location } = oaks;
  const email = newEmail();
  const parents = [{ name: 'Pat Adler', email, language }];
  const children = [await oaks.addChild(bees.id, { parents }), await oaks.addChild(bees.id, { parents })];
  const [parentId] = children[0].parentIds;
  const { link: url } = await smtp.mailTo(email);
  const outbox = server.app.database.unscoped.selectFrom('outbox').select('id').where('subjectId', '=', parentId);
  return {
    ...oaks,
    children,
    email,
    parentId,
    url,
    queued: async (topic = 'dailyNews') => (await outbox.where('topic', '=', topic).execute()).length,
    publish: (classId = bees.id) => manager.call(postsApi.create, { body: { classId, type: 'text', body: 'Lice' } }),
    close: (from, to = from) =>
      manager.call(closuresApi.create, { body: { locationId: location.id, from, to, name: 'Repairs' } }),
  };
}

/** Runs the job three times at once, as three servers would. Prague is an hour ahead. */
async function runAt(instant) {
  server.setNow(instant);
  await Promise.all([1, 2, 3].map(() => server.runJob('dailyMail')));
}

it("sends one mail a day, from 17:00, that counts the family's news and leaves its content behind the link", async () => {
  const { manager, bees, addClass, email, queued, publish, close } = await family();
  await publish();
  await publish();
  await publish((await addClass('Owls')).id);
  await manager.call(galleryApi.create, {
    body: { classId: bees.id, title: 'Lice', mediaIds: [(await upload(manager)).id] },
  });
  await close('2027-03-04');
  await runAt('2027-03-01T15:59:00Z');
  expect([await queued(), await queued('closure')]).toEqual([0, 0]);

  await runAt('2027-03-01T16:00:00Z');
  const { subject, text, link } = await smtp.mailTo(email, 2);
  expect(subject).toBe('News from Little Oaks');
  expect(text).toMatch(
    /^New posts: 2\nAlbums with something new: 1\nClosed on Thursday,? 4 March \(Repairs, Vinohrady\)/,
  );
  expect(text).not.toContain('Lice');
  expect((await open(link)).text).toContain('Lice');

  server.setNow('2027-03-01T18:00:00Z');
  await publish();
  await runAt('2027-03-01T19:00:00Z');
  await runAt('2027-03-01T23:05:00Z');
  expect(await queued()).toBe(1);
  await runAt('2027-03-02T16:00:00Z');
  expect((await smtp.mailTo(email, 3)).text).toMatch(/^New posts: 1\n\n/);
  await runAt('2027-03-03T16:00:00Z');
  expect(await queued()).toBe(2);
});

it('can be switched off and on, and goes to nobody who is revoked', async () => {
  const { manager, parentId, url, queued, publish } = await family();
  async function publishAndRun(day) {
    server.setNow(`2027-03-0${day}T10:00:00Z`);
    await publish();
    await runAt(`2027-03-0${day}T16:00:00Z`);
    return queued();
  }
  expect((await post(`${url}/more`, { action: 'dailyMail', wanted: 'no' })).text).toContain('is switched off');
  expect(await publishAndRun(1)).toBe(0);
  await post(`${url}/more`, { action: 'dailyMail', wanted: 'yes' });
  expect(await publishAndRun(2)).toBe(1);
  await manager.call(contactsApi.revokeLink, { params: { id: parentId } });
  expect(await publishAndRun(3)).toBe(1);
});

it("mails a closure at short notice at once, in the parent's language, and again only for new dates", async () => {
  const { manager, children, email, url, queued, close } = await family('cs');
  await post(url, { action: 'dailyMail', wanted: 'no' });
  const closure = await close('2027-03-03');
  const { subject, link } = await smtp.mailTo(email, 2);
  expect(subject).toBe('Zavřeno: středa 3. března');
  expect((await open(link)).text).toContain('Zavřeno: středa 3. března Repairs');

  await post(url, { action: 'dailyMail', wanted: 'yes' });
  await close('2027-02-01');
  await manager.call(closuresApi.update, { params: closure, body: { ...closure, name: 'Painting' } });
  await runAt('2027-03-01T16:00:00Z');
  expect([await queued('closure'), await queued()]).toEqual([1, 0]);
  await manager.call(closuresApi.update, { params: closure, body: { ...closure, from: '2027-03-02' } });
  expect(await queued('closure')).toBe(2);

  const childIds = children.map((child) => child.id);
  await manager.call(childrenApi.move, { body: { childIds, classId: null, from: '2027-03-02' } });
  await close('2027-03-02');
  expect(await queued('closure')).toBe(2);
});
