import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, it, onTestFinished } from 'vitest';
import { rollbook } from '#testing/command';
import { freshInstallation } from '#testing/harness';
import { startProvider } from '#testing/oidc';
import { freshBucket } from '#testing/s3';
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
