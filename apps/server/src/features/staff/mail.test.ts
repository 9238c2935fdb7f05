import { accountsApi } from '@rollbook/core/accounts/api';
import { staffApi } from '@rollbook/core/staff/api';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { HOUR, MINUTE } from '#platform/time';
import { newEmail } from '#testing/daycare';
import { MONDAY_MORNING, useTestServer } from '#testing/harness';
import { startSmtp } from '#testing/smtp';

const smtp = await startSmtp();
const server = useTestServer({ SMTP_URL: smtp.url, MAIL_FROM: 'Oaks <office@example.com>' });
let manager;
beforeAll(async () => void ({ manager } = await server.daycare({ children: 0 })));
afterAll(() => smtp.stop());

const invite = (email = newEmail()) => manager.call(staffApi.invite, { body: { email, role: 'teacher' } });
const stateOf = ({ id }) =>
  expect.poll(async () => (await manager.call(staffApi.list)).items.find((each) => each.id === id).invitation.mail);
const rowOf = ({ id }) =>
  server.app.database.unscoped.selectFrom('outbox').selectAll().where('subjectId', '=', id).executeTakeFirst();
const afterStart = (ms) => new Date(Date.parse(MONDAY_MORNING) + ms).toISOString();
const firstAttemptFailed = (member) => expect.poll(async () => (await rowOf(member)).dueAt).toBe(afterStart(MINUTE));

async function runMailAt(ms) {
  server.setNow(afterStart(ms));
  await Promise.all([server.runJob('mail'), server.runJob('mail')]);
}

it("mails the link in the manager's language, and keeps no copy of it", async () => {
  await manager.call(accountsApi.update, { body: { language: 'el' } });
  const member = await invite();
  expect(member.invitation.mail).toBe('queued');
  expect(await smtp.mailTo(member.email)).toMatchObject({
    from: '"Oaks" <office@example.com>',
    subject: 'Πρόσκληση στο Rollbook: Little Oaks',
    link: member.inviteUrl,
  });
  await stateOf(member).toBe('sent');
  expect(JSON.stringify(await rowOf(member))).not.toContain(member.inviteToken);
});

it('reports a refused recipient as failed, and sends the next mail', async () => {
  const email = newEmail();
  smtp.refused.add(email);
  const [refused, next] = [await invite(email), await invite()];
  await stateOf(next).toBe('sent');
  await stateOf(refused).toBe('failed');

  smtp.refused.clear();
  await manager.call(staffApi.reinvite, { params: { id: refused.id } });
  await stateOf(refused).toBe('sent');
});

it('waits while the mail server is down, then sends each live link once', async () => {
  await smtp.stop();
  const withdrawn = await invite();
  await firstAttemptFailed(withdrawn);
  const kept = await invite();
  await firstAttemptFailed(kept);
  const renewed = await manager.call(staffApi.reinvite, { params: { id: kept.id } });
  await manager.call(staffApi.remove, { params: { id: withdrawn.id } });
  await firstAttemptFailed(kept);
  await stateOf(kept).toBe('queued');

  await smtp.start();
  await runMailAt(5 * MINUTE);
  await stateOf(kept).toBe('sent');
  await runMailAt(HOUR);
  expect(smtp.mailsTo(kept.email).map((mail) => mail.link)).toEqual([renewed.inviteUrl]);
  expect(smtp.mailsTo(withdrawn.email)).toEqual([]);
});

it('gives up after three days', async () => {
  await smtp.stop();
  const member = await invite();
  await firstAttemptFailed(member);
  await runMailAt(73 * HOUR);
  await stateOf(member).toBe('failed');
  await smtp.start();
});
