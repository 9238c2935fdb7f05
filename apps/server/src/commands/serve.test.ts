import { expect, it, onTestFinished } from 'vitest';
import { makeCertificate } from '#testing/certificate';
import { rollbook } from '#testing/command';
import { freshInstallation, useTestServer } from '#testing/harness';
import { spawnServer } from '#testing/process';
import { readConfig } from '#platform/config';
import { checkTransport } from '#platform/http/transport';

async function installation() {
  const { env, remove } = await freshInstallation();
  onTestFinished(remove);
  return env;
}

const proxied = useTestServer({ TRUST_PROXY: '127.0.0.1', PUBLIC_URL: 'https://rollbook.example.com' });

it.each([
  [{ HOST: '0.0.0.0' }, 'TLS_CERT'],
  [{ HOST: '0.0.0.0', TRUST_PROXY: 'false' }, 'TLS_CERT'],
  [{ PUBLIC_URL: 'http://rollbook.example.com' }, 'must begin with https'],
  [{ PUBLIC_URL: 'https://example.com/rollbook' }, 'must have no path'],
  [{ PORT: 'eighty' }, 'PORT must be a number'],
  [{ TLS_CERT: 'cert.pem' }, 'set TLS_KEY too'],
  [{ TLS_CERT: 'missing.pem', TLS_KEY: 'missing.pem' }, 'matching pair of PEM files'],
  [{ TLS_CERT: makeCertificate().settings.TLS_CERT, TLS_KEY: makeCertificate().settings.TLS_KEY }, 'matching pair'],
  [{ DATABASE_URL: 'mysql://db' }, 'DATABASE_URL must look like'],
  [{ TRUST_PROXY: 'nginx' }, "TRUST_PROXY must be your proxy's address"],
])('names the fix for bad settings (%#)', (env, message) => {
  expect(() => checkTransport(readConfig(env))).toThrow(message);
});

it('exits with the message alone, before it listens', async () => {
  const { code, output } = await rollbook(['serve'], { ...(await installation()), HOST: '0.0.0.0' });
  expect([code, output.trim().split('\n').length]).toEqual([1, 1]);
  expect(output).toContain('TLS_CERT');
});

it('says so when its port is taken, and shuts down cleanly on a signal', async () => {
  const env = await installation();
  const first = await spawnServer(env);
  const second = await rollbook(['serve'], {
    ...env,
    DATA_DIR: `${env.DATA_DIR}/second`,
    PORT: new URL(first.url).port,
  });
  expect(second).toMatchObject({ code: 1, output: expect.stringContaining('is in use') });
  expect(await first.stop()).toEqual([0, null]);
});

it('refuses data that a newer release has migrated', async () => {
  const env = await installation();
  await (await spawnServer(env)).stop();
  const { openDatabase } = await import('#platform/database/database');
  const database = await openDatabase(readConfig(env));
  await database.unscoped.insertInto('migrations').values({ name: '9999-future' }).execute();
  await database.close();
  expect(await rollbook(['serve'], env)).toMatchObject({ code: 1, output: expect.stringContaining('newer release') });
});

it('serves what reached the proxy over https, and refuses what did not', async () => {
  const get = (protocol) => fetch(`${proxied.url}/api/openapi.json`, { headers: { 'x-forwarded-proto': protocol } });
  const secure = await get('https');
  expect([secure.status, secure.headers.get('strict-transport-security')]).toEqual([200, 'max-age=31536000']);
  const plain = await get('http');
  expect([plain.status, (await plain.json()).code]).toEqual([403, 'httpsRequired']);
});

it('does not believe the forwarding headers of a peer that is not the proxy', async () => {
  const headers = { 'x-forwarded-proto': 'https' };
  const answer = await proxied.http.inject({ url: '/api/openapi.json', remoteAddress: '192.0.2.7', headers });
  expect(answer.statusCode).toBe(403);
});
