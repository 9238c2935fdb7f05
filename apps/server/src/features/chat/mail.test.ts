import { randomUUID } from 'node:crypto';
import { accountsApi } from '@rollbook/core/accounts/api';
import { chatApi } from '@rollbook/core/chat/api';
import { settingsApi } from '@rollbook/core/settings/api';
import { afterAll, expect, it } from 'vitest';
import { newEmail } from '#testing/daycare';
import { useTestServer } from '#testing/harness';
import { startSmtp } from '#testing/smtp';

const smtp = await startSmtp();
const server = useTestServer({ SMTP_URL: smtp.url });
afterAll(() => smtp.stop());

const say = (who, id, body = 'A private matter') =>
  who.call(who.parentId ? chatApi.parentSend : chatApi.send, {
    params: { id },
    body: { clientId: randomUUID(), body },
  });

const read = (who, { conversationId, id }) =>
  who.call(who.parentId ? chatApi.parentMarkRead : chatApi.markRead, {
    params: { id: conversationId },
    body: { messageId: id },
  });

const chatMailsTo = ({ email }) => smtp.mailsTo(email).filter(({ link = '' }) => /thread=|\/chat\//.test(link));

/** Moves the clock, makes the due checks as two processes would, and gives each person's number of mails about chat. */
async function mailsAt(time, people) {
  server.setNow(`2027-03-01T${time}:00Z`);
  await Promise.all([1, 2].map(() => server.runJob('unreadMail')));
  const waiting = server.app.database.unscoped.selectFrom('outbox').select('id').where('status', '=', 'queued');
  await expect.poll(() => waiting.execute()).toEqual([]);
  return people.map((person) => chatMailsTo(person).length);
}

async function talk() {
  const oaks = await server.daycare({ children: 0 });
  const parents = [
    { name: 'Eva Adler', email: newEmail('eva'), language: 'cs' },
    { name: 'Jan Adler', email: newEmail('jan'), language: 'en' },
  ];
  const child = await oaks.addChild(oaks.bees.id, { parents });
  const [eva, jan] = [
    { ...parents[0], ...(await oaks.parentOf(child, 0)) },
    { ...parents[1], ...(await oaks.parentOf(child, 1)) },
  ];
  const { id } = await oaks.manager.call(chatApi.start, { body: { childId: child.id } });
  return { ...oaks, child, eva, jan, id };
}

it('mails an emergency at once to contacts who have no phone, with a link to it and none of its words', async () => {
  const { manager, child, eva, jan } = await talk();
  const body = { id: randomUUID(), childId: child.id, body: 'A private matter' };
  for (let attempt = 0; attempt < 2; attempt++) await manager.call(chatApi.emergency, { body });
  expect(await mailsAt('08:00', [eva, jan])).toEqual([1, 1]);
  const [[czech], [english]] = [eva, jan].map(chatMailsTo);
  expect(czech.subject).toBe('Naléhavé: zpráva o vašem dítěti (Anna Adler)');
  expect(english.subject).toBe('Urgent: a message about Anna Adler');
  expect(english.text).not.toContain('private matter');
  expect(await (await fetch(english.link)).text()).toContain('A private matter');
  const { parents } = await manager.call(chatApi.get, { params: { id: body.id } });
  expect(parents.map(({ mail }) => mail)).toEqual(['sent', 'sent']);
});

it('mails a parent after ten minutes, and not again until that message is read', async () => {
  const { manager, eva, jan, id } = await talk();
  await say(manager, id);
  await read(jan, await say(manager, id));
  expect(await mailsAt('08:09', [eva, jan])).toEqual([0, 0]);
  expect(await mailsAt('08:10', [eva, jan, manager])).toEqual([1, 0, 0]);
  expect(chatMailsTo(eva)[0].text).not.toContain('private matter');

  const third = await say(manager, id);
  expect(await mailsAt('08:20', [eva, jan])).toEqual([1, 1]);
  await read(eva, third);
  await say(manager, id);
  expect(await mailsAt('08:30', [eva, jan])).toEqual([2, 1]);
});

it("mails a parent's message to the class's teachers who have not read it, or else to the managers", async () => {
  const { manager, eva, jan, id, addTeacher } = await talk();
  await say(eva, id);
  expect(await mailsAt('08:10', [manager, eva, jan])).toEqual([1, 0, 0]);

  const [busy, watchful, elsewhere] = [await addTeacher(), await addTeacher(), await addTeacher([])];
  const message = await say(eva, id);
  await Promise.all([read(watchful, message), read(manager, message)]);
  await say(eva, id).then((next) => read(watchful, next));
  expect(await mailsAt('08:20', [busy, watchful, elsewhere, manager])).toEqual([1, 0, 0, 1]);
  expect(chatMailsTo(busy)).toMatchObject([
    { subject: 'A message from the family of Anna Adler', link: expect.stringMatching(`/chat/${id}$`) },
  ]);
  expect(chatMailsTo(busy)[0].text).not.toContain('private matter');
});

it('mails nobody once Chat is switched off', async () => {
  const { manager, eva, id } = await talk();
  await say(manager, id);
  await manager.call(settingsApi.switchModule, { params: { name: 'chat' }, body: { enabled: false } });
  expect(await mailsAt('08:10', [eva])).toEqual([0]);
});

it('mails an emergency and a password reset ahead of the mail that waits', async () => {
  const { manager, child, eva, bees, addChild } = await talk();
  await mailsAt('08:00', []);
  await smtp.stop();
  for (let n = 0; n < 2; n++) await addChild(bees.id);
  // The invitations fall due for another try first.
  server.setNow('2027-03-01T08:00:45Z');
  const { email } = manager;
  await manager.call(chatApi.emergency, { body: { childId: child.id, body: 'Please call' } });
  await server.anonymous.call(accountsApi.forgotPassword, { body: { email } });
  const waiting = server.app.database.unscoped.selectFrom('outbox').select('id').where('status', '=', 'queued');
  // Two invitations, two emergency mails and the reset, each of which has been tried.
  await expect
    .poll(() =>
      server.runJob('mail').then(() => waiting.where('outcome', 'is', null).where('attempts', '>', 0).execute()),
    )
    .toHaveLength(5);
  const earlier = smtp.mails.length;
  await smtp.start();
  server.setNow('2027-03-01T08:05:00Z');
  await server.runJob('mail');
  const first = [await smtp.mailTo(email), await smtp.mailTo(eva.email)];
  expect(first.map((mail) => smtp.mails.indexOf(mail) - earlier < 3)).toEqual([true, true]);
  expect(first[1].link).toContain('thread=');
});
