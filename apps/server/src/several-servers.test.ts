import { randomUUID } from 'node:crypto';
import { accountsApi } from '@rollbook/core/accounts/api';
import { attendanceApi } from '@rollbook/core/attendance/api';
import { childrenApi } from '@rollbook/core/children/api';
import { staffApi } from '@rollbook/core/staff/api';
import { dateIn } from '@rollbook/core/shared/dates';
import { invoicesApi } from '@rollbook/core/billing/api';
import { mediaApi } from '@rollbook/core/media/api';
import { postsApi } from '@rollbook/core/newsfeed/api';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { client } from '#testing/client';
import { daycare, newEmail } from '#testing/daycare';
import { freshInstallation, startTestServer } from '#testing/harness';
import { spawnServer } from '#testing/process';
import { freshBucket } from '#testing/s3';
import { startSmtp } from '#testing/smtp';
import { listenAs } from '#testing/socket';

describe.runIf(process.env.TEST_DATABASE_URL)('two processes on one PostgreSQL', () => {
  let installation, smtp, servers, oaks;
  const today = () => dateIn('Europe/Prague', new Date());
  /** The same person, calling the first server for an even `n` and the second for an odd one. */
  const via = (n, member = oaks.manager) => client(servers[n % 2].url, member.tokens);
  const atOnce = (count, work) => Promise.all(Array.from({ length: count }, (_, n) => work(n)));

  beforeAll(async () => {
    [installation, smtp] = await Promise.all([freshInstallation(), startSmtp()]);
    const shared = { ...installation.env, ...(await freshBucket()), SMTP_URL: smtp.url, OPEN_SIGNUP: 'true' };
    // They start together on an empty database, so both try to migrate it.
    servers = await atOnce(2, (n) => spawnServer({ ...shared, DATA_DIR: `${shared.DATA_DIR}/${n}` }));
    oaks = await daycare(servers[0].url);
  });

  afterAll(async () => {
    await Promise.all([...servers.map((server) => server.stop()), smtp.stop()]);
    await installation.remove();
  });

  it('applies an edit once when both get it, and tells the sockets of the other', async () => {
    const teacher = await oaks.addTeacher();
    const { events, closed } = await listenAs(servers[1].url, teacher);
    const marks = [{ childId: oaks.children[0].id, status: 'present' }];
    const edit = () => ({
      body: { id: randomUUID(), deviceId: 'a', kind: 'mark', classId: oaks.bees.id, date: today(), marks },
    });
    const repeated = edit();
    const replies = await atOnce(10, (n) => via(n).call(attendanceApi.edit, repeated));
    expect(new Set(replies.map((reply) => reply.records[0].stamp)).size).toBe(1);

    marks[0].childId = oaks.children[1].id;
    const { versions } = await via(0).call(attendanceApi.edit, edit());
    await expect
      .poll(() => events)
      .toContainEqual({ type: 'attendance.changed', classId: oaks.bees.id, version: versions[oaks.bees.id] });

    await via(0).call(staffApi.remove, { params: { id: teacher.memberId } });
    expect(await closed).toBe(4401);
  });

  it('sends each mail once, although both run the job', async () => {
    const emails = Array.from({ length: 12 }, () => newEmail());
    const child = (n) => ({ classId: oaks.bees.id, firstName: 'New', lastName: `Child ${n}`, birthDate: '2023-01-01' });
    await atOnce(12, (n) =>
      via(n).call(childrenApi.create, { body: { ...child(n), parents: [{ name: 'Pat', email: emails[n] }] } }),
    );
    await Promise.all(emails.map((email) => smtp.mailTo(email)));
    const last = newEmail();
    await via(1).call(staffApi.invite, { body: { email: last, role: 'manager' } });
    await smtp.mailTo(last);
    expect(emails.map((email) => smtp.mailsTo(email).length)).toEqual(emails.map(() => 1));
  });

  it('gives invoices consecutive numbers', async () => {
    const body = {
      childId: oaks.children[0].id,
      dueDate: today(),
      lines: [{ description: 'Fee', qty: '1', unitPrice: '10' }],
    };
    const drafts = await atOnce(20, (n) => via(n).call(invoicesApi.create, { body }));
    const sent = await atOnce(20, (n) => via(n).call(invoicesApi.send, { params: { id: drafts[n].id } }));
    expect(sent.map((invoice) => invoice.number).sort()).toEqual(
      drafts.map((_, n) => `INV-${String(n + 1).padStart(4, '0')}`),
    );
  });

  it('shares its limits', async () => {
    const body = { provider: 'password', email: newEmail(), password: 'a wrong guess' };
    const answers = await atOnce(24, (n) => via(n).attempt(accountsApi.signIn, { body }));
    expect(answers.filter(({ status }) => status === 401)).toHaveLength(20);
    expect(answers.filter(({ status }) => status === 429)).toHaveLength(4);
  });

  it.runIf(process.env.TEST_S3_URL)('serves a file that the other received', async () => {
    const body = new FormData();
    body.set('kind', 'image');
    body.set(
      'file',
      new Blob([
        await sharp({ create: { width: 40, height: 30, channels: 3, background: 'gold' } })
          .png()
          .toBuffer(),
      ]),
      'a.png',
    );
    const { url } = await via(0).call(mediaApi.upload, { body });
    const { pathname, search } = new URL(url, servers[0].url);
    const served = await fetch(servers[1].url + pathname + search);
    expect(await sharp(await served.arrayBuffer()).metadata()).toMatchObject({ width: 40, height: 30 });
  });
});

it.runIf(process.env.TEST_DATABASE_URL)("sends each parent's daily mail once from two servers", async () => {
  const smtp = await startSmtp();
  const first = await startTestServer({ SMTP_URL: smtp.url });
  const second = await startTestServer({ SMTP_URL: smtp.url, DATABASE_URL: first.env.DATABASE_URL });
  onTestFinished(() => second.close().then(first.close).then(smtp.stop));
  const onBoth = (job) => Promise.all([first, second, first, second].map((server) => server.runJob(job)));
  const { manager, bees, children } = await first.daycare({ children: 12 });
  async function deliverAll() {
    await onBoth('mail');
    const outbox = first.app.database.unscoped.selectFrom('outbox').select('status');
    await expect.poll(() => outbox.where('status', '<>', 'sent').execute()).toEqual([]);
  }
  // An invitation that is under way when the clock is set forward would lose its claim, and go twice.
  await deliverAll();

  for (const [index, day] of ['2027-03-01', '2027-03-02'].entries()) {
    first.setNow(`${day}T09:00:00Z`);
    await manager.call(postsApi.create, { body: { classId: bees.id, type: 'text', body: 'News' } });
    for (const server of [first, second]) server.setNow(`${day}T16:05:00Z`);
    await onBoth('dailyMail');
    await deliverAll();
    // Each parent's first mail is the invitation.
    expect(children.map(({ parents }) => smtp.mailsTo(parents[0].email).length)).toEqual(children.map(() => index + 2));
  }
});
