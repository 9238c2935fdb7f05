import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { readConfig } from '#platform/config';
import { createServer, jobs } from '../src/server';
import { client } from './client';
import { daycare } from './daycare';

/** Monday 1 March 2027, 09:00 in Prague. */
export const MONDAY_MORNING = '2027-03-01T08:00:00Z';

async function administer(statement) {
  const admin = new pg.Client(process.env.TEST_DATABASE_URL);
  await admin.connect();
  await admin.query(statement).finally(() => admin.end());
}

/** Settings for an empty installation: on PostgreSQL when `TEST_DATABASE_URL` names a server, else on SQLite. */
export async function freshInstallation() {
  const env: Record<string, string> = { PORT: '0', DATA_DIR: mkdtempSync(join(tmpdir(), 'rollbook-test-')) };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (process.env.TEST_DATABASE_URL) {
    await administer(`create database ${name}`);
    env.DATABASE_URL = Object.assign(new URL(process.env.TEST_DATABASE_URL), { pathname: name }).href;
  }
  async function remove() {
    rmSync(env.DATA_DIR, { recursive: true, force: true });
    if (env.DATABASE_URL) await administer(`drop database ${name} with (force)`);
  }
  return { env, remove };
}

/** The real server on a fresh database and a free port, with a clock that the test sets. */
export async function startTestServer(env = {}, { isClockWatched = false } = {}) {
  const installation = await freshInstallation();
  let now = new Date(MONDAY_MORNING);
  const server = await createServer(readConfig({ ...installation.env, ...env }), () => now, isClockWatched);
  await server.start();
  const url = `http://127.0.0.1:${server.http.addresses()[0].port}`;
  return {
    ...server,
    url,
    env: installation.env,
    anonymous: client(url),
    daycare: (options?) => daycare(url, options),
    setNow: (instant) => void (now = new Date(instant)),
    runJob: (name) => jobs.find((job) => job.name === name).run(server.app),
    async close() {
      await server.close();
      await installation.remove();
    },
  };
}

/** One server for a test file. Tests keep apart by making a daycare each; the clock starts each at `MONDAY_MORNING`. */
export function useTestServer(env = {}, options?) {
  const server = {} as Awaited<ReturnType<typeof startTestServer>>;
  beforeAll(async () => void Object.assign(server, await startTestServer(env, options)));
  beforeEach(() => server.setNow(MONDAY_MORNING));
  afterAll(() => server.close());
  return server;
}
