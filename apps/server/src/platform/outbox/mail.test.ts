import { simpleParser } from 'mailparser';
import { expect, it, onTestFinished, vi } from 'vitest';
import { makeCertificate } from '#testing/certificate';
import { rollbook } from '#testing/command';
import { freshInstallation, MONDAY_MORNING } from '#testing/harness';
import { startSmtp } from '#testing/smtp';
import { createServer } from '../../server';
import { readConfig } from '../config';
import { HOUR } from '../time';
import { mailJob, queueMail } from './mail';

/** A server whose jobs run only when the test says so. */
async function postOffice(options?) {
  const smtp = await startSmtp(options);
  const { env, remove } = await freshInstallation();
  let now = Date.parse(MONDAY_MORNING);
  const { app, close } = await createServer(readConfig({ ...env, SMTP_URL: smtp.url }), () => new Date(now));
  onTestFinished(() => close().then(remove).then(smtp.stop) as Promise<void>);
  const letter = { topic: 'test', subjectId: 'test', subject: 'Hello', text: 'Hello' };
  return {
    smtp,
    log: vi.spyOn(app.log, 'warn').mockImplementation(() => undefined),
    async queue(addresses, more = {}) {
      const mails = addresses.map((to) => ({ ...letter, to, ...more }));
      await app.database.transaction((db) => queueMail(db, app, mails));
      now += 1;
    },
    wait: (ms) => void (now += ms),
    run: () => mailJob.run(app),
    statuses: async () =>
      (await app.database.unscoped.selectFrom('outbox').select('status').execute()).map((row) => row.status),
  };
}

const addresses = (name, count) => Array.from({ length: count }, (_, n) => `${name}${n}@example.com`);

it('sends urgent mail first, and the rest over the same connection', async () => {
  const { smtp, queue, run } = await postOffice();
  await queue(addresses('news', 5));
  await queue(['reset@example.com'], { urgent: true });
  await run();
  expect([smtp.mails[0].to, smtp.mails.length, smtp.counts.connections]).toEqual(['reset@example.com', 6, 1]);
});

it('sends a good mail in the same run as the deferred ones before it', async () => {
  const { smtp, queue, run } = await postOffice();
  for (const address of addresses('full', 20)) smtp.answers.set(address, [451, '4.7.1 Greylisted']);
  await queue(addresses('full', 20));
  await queue(['good@example.com']);
  await run();
  expect(smtp.mails.map(({ to }) => to)).toEqual(['good@example.com']);
});

it.each([
  [554, '5.7.1 <ann@example.com>: Relay access denied', 'queued', 'EENVELOPE 554 5.7.1'],
  [553, '5.1.8 Sender address rejected', 'queued', 'EENVELOPE 553 5.1.8'],
  [550, 'relay not permitted', 'queued', 'EENVELOPE 550'],
  [550, '5.1.1 <ann@example.com>: User unknown', 'failed', 'EENVELOPE 550 5.1.1'],
])('after %d %s, the mail is %s and the log has the code', async (responseCode, text, status, code) => {
  const { smtp, queue, run, wait, statuses, log } = await postOffice();
  smtp.answers.set('ann@example.com', [responseCode, text]);
  await queue(['ann@example.com']);
  await run();
  expect([await statuses(), log.mock.calls[0][0]]).toEqual([[status], { channel: 'mail', code }]);
  smtp.answers.clear();
  wait(HOUR);
  await run();
  expect(smtp.mails).toHaveLength(status === 'queued' ? 1 : 0);
});

it('repeats a mail under the same Message-ID, also when the first try was under a wrong clock', async () => {
  const seen = [];
  const busy = Object.assign(new Error('Try later'), { responseCode: 451 });
  const { queue, run, wait } = await postOffice({
    onData: (stream, _, done) => simpleParser(stream).then((mail) => done(seen.push(mail.messageId) < 2 ? busy : null)),
  });
  wait(365 * 24 * HOUR);
  await queue(['ann@example.com']);
  await run();
  wait(-365 * 24 * HOUR);
  await run();
  expect(seen).toEqual([expect.stringMatching(/^<.+@.+>$/), seen[0]]);
});

/** Loopback, written so that Rollbook takes it for another machine. */
const ELSEWHERE = '[::ffff:127.0.0.1]';

async function checkWith(env) {
  const installation = await freshInstallation();
  onTestFinished(installation.remove);
  return rollbook(['check', '--mail-to', 'ann@example.com'], { ...installation.env, ...env });
}

it('sends neither password nor mail to another machine that offers no STARTTLS', async () => {
  const onAuth = vi.fn((auth, _, done) => done(null, { user: auth.username }));
  const smtp = await startSmtp({ allowInsecureAuth: true, onAuth });
  onTestFinished(async () => void (await smtp.stop()));
  const { code, output } = await checkWith({ SMTP_URL: `smtp://oaks:secret@${ELSEWHERE}:${smtp.port}` });
  expect(output).toMatch(/Mail +FAILED.*must offer STARTTLS/);
  expect([code, onAuth.mock.calls, smtp.mails]).toEqual([1, [], []]);
});

it('signs in over STARTTLS, and names a wrong password or an unknown certificate', async () => {
  const { cert, key, settings } = makeCertificate();
  const onAuth = ({ username, password }, _, done) =>
    password === 's@cret' ? done(null, { user: username }) : done(new Error('Wrong password'));
  const smtp = await startSmtp({ cert, key, disabledCommands: [], authOptional: false, onAuth });
  onTestFinished(async () => void (await smtp.stop()));
  const as = (password) => ({ SMTP_URL: `smtp://oaks:${password}@127.0.0.1:${smtp.port}` });
  const trusting = { NODE_EXTRA_CA_CERTS: settings.TLS_CERT };
  const [right, wrong, untrusted] = await Promise.all([
    checkWith({ ...as('s%40cret'), ...trusting }),
    checkWith({ ...as('guess'), ...trusting }),
    checkWith(as('s%40cret')),
  ]);
  expect(right.code).toBe(0);
  expect(smtp.mails).toMatchObject([{ to: 'ann@example.com', secure: true, user: 'oaks' }]);
  expect(wrong.output).toMatch(/Mail +FAILED.*user and password in SMTP_URL/);
  expect(untrusted.output).toMatch(/Mail +FAILED.*NODE_EXTRA_CA_CERTS/);
});
