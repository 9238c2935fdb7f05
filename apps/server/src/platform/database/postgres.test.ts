import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { rollbook } from '#testing/command';
import { useTestServer } from '#testing/harness';
import { listen } from './postgres-listener';

describe.runIf(process.env.TEST_DATABASE_URL)('PostgreSQL', () => {
  const server = useTestServer();
  const run = (query) => query.execute(server.app.database.unscoped);
  const urlWith = (parts) => Object.assign(new URL(server.env.DATABASE_URL), parts).href;

  it('notices a listening connection that fell silent, and hears again', async () => {
    const pairs = [];
    const relay = createServer((near) => {
      const far = connect(Number(new URL(server.env.DATABASE_URL).port), '127.0.0.1');
      pairs.push([near, far].map((socket) => socket.on('error', () => undefined)));
      near.pipe(far).pipe(near);
    }).listen(0, '127.0.0.1');
    await once(relay, 'listening');
    const [onSignal, onResume] = [vi.fn(), vi.fn()];
    const listener = await listen(
      urlWith({ port: (relay.address() as { port: number }).port }),
      onSignal,
      onResume,
      1000,
    );
    onTestFinished(async () => {
      await listener.stop();
      for (const socket of pairs.flat()) socket.destroy();
      relay.close();
    });

    for (const socket of pairs[0]) socket.unpipe().pause();
    await expect.poll(() => onResume.mock.calls.length, { timeout: 20_000 }).toBeGreaterThan(0);
    await server.app.database.transaction(async (db) => db.notify({ wake: 'nothing' }));
    await expect.poll(() => onSignal.mock.calls).toContainEqual(['{"wake":"nothing"}']);
  });

  it('fails its health check while it does not listen', async () => {
    const health = expect.poll(async () => (await fetch(`${server.url}/api/health`)).status, { timeout: 20_000 });
    await run(sql`select pg_terminate_backend(pid) from pg_locks where locktype = 'advisory' and objid = 4401
      and database = (select oid from pg_database where datname = current_database())`);
    await health.toBe(500);
    await health.toBe(200);
  });

  it('refuses to start on a database that cannot hold a Greek name', async () => {
    const name = `latin_${process.pid}`;
    await run(sql`create database ${sql.id(name)} encoding 'LATIN1' locale 'C' template template0`);
    onTestFinished(async () => void (await run(sql`drop database ${sql.id(name)} with (force)`)));
    const answer = await rollbook(['serve'], { ...server.env, DATABASE_URL: urlWith({ pathname: name }) });
    expect(answer).toMatchObject({ code: 1, output: expect.stringMatching(/LATIN1.*--encoding=UTF8/) });
  });

  it.runIf(process.env.TEST_DATABASE_ROOT)('says how to give a root certificate, which then works', async () => {
    const check = (search) =>
      rollbook(['check'], { ...server.env, DATABASE_URL: urlWith({ hostname: 'localhost', search }) });
    expect(await check('sslmode=require')).toMatchObject({ code: 1, output: expect.stringContaining('&sslrootcert=') });
    expect((await check(`sslmode=verify-full&sslrootcert=${process.env.TEST_DATABASE_ROOT}`)).code).toBe(0);
  });
});
