import { gunzipSync } from 'node:zlib';
import { allowedPartOf, type Crash } from '@rollbook/core/crashes/allow-list';
import { RELAY } from '@rollbook/core/crashes/api';
import { faults } from '@rollbook/core/shared/faults';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { App } from '#platform/app';
import { OperatorError } from '#platform/config';
import { faultFor } from '#platform/http/route';
import { addressOf, spend } from '#platform/rate-limit';
import { HOUR } from '#platform/time';

const MOST_BYTES = 2 ** 20;
const TIMEOUT_MS = 5000;
const PER_ADDRESS = { name: 'crashes', most: 100, per: HOUR };
const IN_ALL = { name: 'all crashes', most: 1000, per: HOUR };

/** `https://KEY@HOST/PREFIX/PROJECT` takes envelopes at `https://HOST/PREFIX/api/PROJECT/envelope/`. */
function inboxOf(dsn: string): string {
  const { origin, username, pathname } = new URL(dsn);
  const [, prefix, project] = /^(.*)\/(\d+)\/?$/.exec(pathname) ?? [];
  if (!username || !project) throw new OperatorError('SENTRY_DSN must look like https://key@sentry.example.com/1');
  return `${origin}${prefix}/api/${project}/envelope/?sentry_version=7&sentry_key=${username}`;
}

/** An envelope is lines of JSON, in which each item follows its header. The phones' native SDKs compress it. */
function eventIn(body: Buffer, encoding: string | undefined): unknown {
  try {
    const bytes = encoding === 'gzip' ? gunzipSync(body, { maxOutputLength: MOST_BYTES }) : body;
    const lines = bytes.toString().split('\n');
    const header = lines.findIndex((line) => /"type"\s*:\s*"event"/.test(line));
    return header < 0 ? undefined : JSON.parse(lines[header + 1] ?? '');
  } catch (error) {
    throw error instanceof RangeError ? faults.tooLarge() : faults.malformed();
  }
}

/** The headers by which Sentry tells its SDKs how long to hold their reports back. */
const BACK_OFF = ['retry-after', 'x-sentry-rate-limits'];

async function forward(inbox: string, crash: Crash, reply: FastifyReply) {
  const response = await fetch(inbox, {
    method: 'POST',
    headers: { 'content-type': 'application/x-sentry-envelope' },
    body: [{ event_id: crash.event_id }, { type: 'event' }, crash].map((line) => JSON.stringify(line)).join('\n'),
    redirect: 'error',
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  await response.body?.cancel();
  for (const name of BACK_OFF) if (response.headers.has(name)) reply.header(name, response.headers.get(name));
  if (response.status === 429) throw faults.tooManyRequests();
  if (!response.ok) throw new Error(`Sentry answered ${response.status}`);
}

/** Passes the allowed part of each report to `SENTRY_DSN`. A native crash meets the allow-list only here. */
export function serveRelay(server: FastifyInstance, app: App) {
  if (!app.config.SENTRY_DSN) return;
  const inbox = inboxOf(app.config.SENTRY_DSN);

  server.removeAllContentTypeParsers();
  server.addContentTypeParser('*', { parseAs: 'buffer' }, (_, body, done) => done(null, body));
  server.setErrorHandler((error, _, reply) => {
    const fault = faultFor(error);
    if (fault.status >= 500) app.log.warn({ err: error }, 'A crash report did not reach Sentry');
    return reply.code(fault.status).send(fault.body());
  });

  server.post<{ Body: Buffer }>(RELAY.envelope, { bodyLimit: MOST_BYTES }, async (request, reply) => {
    await spend(app, PER_ADDRESS, addressOf(request));
    const crash = allowedPartOf(eventIn(request.body, request.headers['content-encoding']));
    if (crash) {
      await spend(app, IN_ALL, '');
      await forward(inbox, crash, reply);
    }
    return {};
  });
}
