import { gzipSync } from 'node:zlib';
import { crashesApi, RELAY } from '@rollbook/core/crashes/api';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { useTestServer } from '#testing/harness';
import { startSentryReceiver } from '#testing/sentry';

const sentry = await startSentryReceiver();
const server = useTestServer({ SENTRY_DSN: sentry.dsn });
const without = useTestServer();
afterAll(sentry.close);
beforeEach(() => void Object.assign(sentry, { status: 200, requests: [] }));

const event_id = 'a'.repeat(32);
const bare = { event_id, exception: { values: [{ type: 'TypeError' }] } };
const envelope = (event, type = 'event') =>
  [{ event_id }, { type }, event].map((line) => JSON.stringify(line)).join('\n');
const post = async (body, headers = {}, { url } = server) =>
  (await fetch(`${url}${RELAY.envelope}`, { method: 'POST', body, headers })).status;

it('is off without a DSN', async () => {
  expect(await without.anonymous.call(crashesApi.status)).toEqual({ enabled: false });
  expect(await post(envelope(bare), {}, without)).toBe(404);
  expect(await server.anonymous.call(crashesApi.status)).toEqual({ enabled: true });
});

it("passes on only the allowed part of a phone's compressed report", async () => {
  const frames = [
    {
      filename: 'https://oaks.example/Anna/entry-1f.js?token=secret',
      function: 'save',
      lineno: 3,
      vars: { name: 'Anna' },
    },
    { filename: 'https://oaks.example/join?token=secret', function: 'Anna', lineno: 1 },
    { instruction_addr: '0x1f', package: '/Users/Anna/Rollbook.app' },
  ];
  const event = {
    event_id,
    platform: 'cocoa',
    message: 'Anna',
    user: { id: 'Anna' },
    request: { url: 'https://oaks.example/p/secret' },
    contexts: { device: { name: "Anna's iPhone" } },
    breadcrumbs: [{ message: 'Anna' }],
    exception: { values: [{ type: 'SIGABRT', value: 'Anna has a fever', stacktrace: { frames } }, { type: 'Anna' }] },
  };
  const headers = { 'content-type': 'application/x-sentry-envelope', 'content-encoding': 'gzip', cookie: 'secret' };
  expect(await post(gzipSync(envelope(event)), headers)).toBe(200);

  const kept = [{ filename: 'entry-1f.js', function: 'save', lineno: 3 }, { instruction_addr: '0x1f' }];
  expect(sentry.events()).toEqual([
    {
      event_id,
      platform: 'cocoa',
      exception: { values: [{ type: 'SIGABRT', stacktrace: { frames: kept } }, { type: 'Error' }] },
    },
  ]);
  expect(sentry.requests[0].url).toBe('/sentry/api/42/envelope/?sentry_version=7&sentry_key=public-key');
  expect(JSON.stringify(sentry.requests)).not.toMatch(/Anna|secret/);
});

it('passes on nothing that is no error, too large or unreadable', async () => {
  expect(await post(envelope(bare, 'session'))).toBe(200);
  expect(await post(envelope({ event_id, message: 'Anna' }))).toBe(200);
  expect(await post(gzipSync(' '.repeat(2 ** 20 + 1)), { 'content-encoding': 'gzip' })).toBe(413);
  expect(await post(envelope(bare).slice(0, -1))).toBe(422);
  expect(sentry.requests).toEqual([]);
});

it('says so when Sentry refuses, and takes 100 reports an hour from one address', async () => {
  server.setNow('2027-03-02T08:00:00Z');
  sentry.status = 503;
  expect(await post(envelope(bare))).toBe(500);
  sentry.status = 200;
  const statuses = await Promise.all(Array.from({ length: 100 }, () => post(envelope(bare))));
  expect(statuses.filter((status) => status !== 200)).toEqual([429]);
});

it("passes Sentry's own limit on to the app, which then holds its reports back", async () => {
  server.setNow('2027-03-03T08:00:00Z');
  const headers = { 'retry-after': '60', 'x-sentry-rate-limits': '60:error:organization' };
  Object.assign(sentry, { status: 429, headers });
  const response = await fetch(server.url + RELAY.envelope, { method: 'POST', body: envelope(bare) });
  Object.assign(sentry, { status: 200, headers: {} });
  expect(response.status).toBe(429);
  expect(Object.fromEntries(response.headers)).toMatchObject(headers);
});
