import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, it, onTestFinished } from 'vitest';
import { rollbook } from '#testing/command';
import { freshInstallation } from '#testing/harness';
import { startProvider } from '#testing/oidc';
import { freshBucket } from '#testing/s3';
import { startSmsGateway } from '#testing/sms';
import { startSmtp } from '#testing/smtp';

const verdictsOf = ({ output }) =>
  Object.fromEntries([...output.matchAll(/^(\S+) +(ok|off|FAILED) /gm)].map(([, name, verdict]) => [name, verdict]));

it('passes settings that work, and sends nothing', async () => {
  const [{ env, remove }, smtp, provider] = await Promise.all([freshInstallation(), startSmtp(), startProvider()]);
  onTestFinished(async () => void (await Promise.all([remove(), smtp.stop(), provider.close()])));
  provider.register('http://127.0.0.1');
  const answer = await rollbook(['check'], {
    ...env,
    ...(await freshBucket()),
    ...provider.settings,
    SMTP_URL: smtp.url,
  });
  expect(verdictsOf(answer)).toEqual({
    Address: 'ok',
    Database: 'ok',
    Files: 'ok',
    Mail: 'ok',
    SMS: 'off',
    'Sign-in': 'ok',
  });
  expect([answer.code, smtp.mails]).toEqual([0, []]);
});

it('sends a test SMS when asked, and fails if the gateway only holds it', async () => {
  const [{ env, remove }, gateway] = await Promise.all([freshInstallation(), startSmsGateway()]);
  onTestFinished(() => remove().then(gateway.close));
  const [reachable, held] = ['+420602000001', '+420602000002'];
  gateway.answers.set(held, 'hold');
  const check = async (to) =>
    verdictsOf(await rollbook(['check', '--sms-to', to], { ...env, SMS_URL: gateway.url })).SMS;
  expect([await check(reachable), await check(held)]).toEqual(['ok', 'FAILED']);
  expect(gateway.takenFor(reachable)).toHaveLength(1);
});

it('tries every service although each fails, and prints no password', async () => {
  const { env, remove } = await freshInstallation();
  const rude = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  onTestFinished(() => remove().then(() => void rude.close()));
  await once(rude, 'listening');
  const host = `127.0.0.1:${(rude.address() as { port: number }).port}`;
  const answer = await rollbook(['check'], {
    ...env,
    TRUST_PROXY: 'true',
    DATABASE_URL: `postgres://oaks:hush@${host}/oaks`,
    S3_URL: `http://${host}/bucket`,
    S3_ACCESS_KEY: 'oaks',
    S3_SECRET_KEY: 'hush',
    SMTP_URL: `smtp://oaks:hush@${host}`,
    SMS_URL: `http://${host}/cgi-bin/sendsms?username=oaks&password=hush`,
    OIDC_ISSUER: `http://${host}`,
    OIDC_CLIENT_ID: 'oaks',
  });
  expect(Object.values(verdictsOf(answer))).toEqual(Array(6).fill('FAILED'));
  for (const setting of ['PUBLIC_URL', 'DATABASE_URL', 'S3_URL', 'SMTP_URL', 'SMS_URL', 'OIDC_ISSUER'])
    expect(answer.output).toContain(setting);
  expect([answer.code, answer.output.includes('hush')]).toEqual([1, false]);
});
