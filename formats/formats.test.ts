import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { accountsApi } from '@rollbook/core/accounts/api';
import { describe, expect, it, onTestFinished } from 'vitest';
import { readConfig } from '../apps/server/src/platform/config';
import { createServer } from '../apps/server/src/server';
import { client } from '../apps/server/testing/client';
import { rollbook } from '../apps/server/testing/command';
import { PASSWORD } from '../apps/server/testing/daycare';
import { freshInstallation, MONDAY_MORNING } from '../apps/server/testing/harness';
import { openTablet } from '../simulation/plain-tablet';
import { classesOf, deviceOf, openLane, read, screenOf, withoutNetwork } from './reading';

// Each folder holds what one release stored. Its files never change, and every later release must open them.
describe.each(readdirSync(import.meta.dirname).filter((name) => /^\d/.test(name)))(
  'what release %s stored',
  (release) => {
    const file = (name) => join(import.meta.dirname, release, name);
    const json = (name) => JSON.parse(readFileSync(file(name), 'utf8'));
    const expected = json('expected.json');
    const storedDisk = () => new Map<string, string>(Object.entries(json('device.json')));

    async function open(prepare) {
      const { env, remove } = await freshInstallation();
      await prepare(env);
      const server = await createServer(readConfig(env), () => new Date(MONDAY_MORNING));
      await server.http.listen({ host: '127.0.0.1', port: 0 });
      onTestFinished(() => server.close().then(remove));
      const url = server.app.publicUrl();
      async function signIn(email) {
        const tokens = await client(url).call(accountsApi.signIn, {
          body: { provider: 'password', email, password: PASSWORD },
        });
        return { ...client(url, tokens), userId: tokens.userId };
      }
      const manager = await signIn(expected.manager);
      for (const [path, items] of Object.entries<object>(expected.answers))
        expect(await read(manager, path), path).toMatchObject(items);
      return { url, manager, signIn };
    }

    it('opens the database', async () => {
      await open((env) => {
        env.DATABASE_URL = '';
        writeFileSync(join(env.DATA_DIR, 'rollbook.sqlite'), gunzipSync(readFileSync(file('rollbook.sqlite.gz'))));
      });
    });

    it("restores the backup with its files, and takes a device's queue", async () => {
      const { url, manager, signIn } = await open((env) => rollbook(['restore', file('backup.tar')], env));
      const { items: albums } = (await manager.call({ method: 'GET', path: '/albums' } as never, {
        query: { classId: expected.classId },
      })) as any;
      expect((await fetch(new URL(albums[0].cover.url, url))).status).toBe(200);

      const teacher = await signIn(expected.teacher);
      const disk = storedDisk();
      const engine = openTablet(teacher, deviceOf(disk));
      onTestFinished(() => engine.stop({ wipeCache: false }));
      const day = `/attendance?classId=${expected.classId}&from=2027-02-26&to=2027-02-26`;
      await expect
        .poll(async () => (await read(manager, day)).map(({ status, note }) => [status, note]).sort())
        .toEqual([
          ['absent', 'Πυρετός'],
          ['present', null],
        ]);
      await expect.poll(() => engine.snapshot().queue).toEqual({ items: [], unreadable: [] });
      expect(engine.snapshot().notices.notSaved).toEqual([]);

      const posts = openLane('posts', disk, teacher.userId);
      await posts.load();
      expect(posts.contents()).toMatchObject({ items: [{ post: { body: 'Příští týden' } }], unreadable: [] });
    });

    // The cache of release 0.1.0 is in the sync engine's `copy.test.ts`.
    it.runIf(expected.device)("shows a device's cache, notices and queues with no network", async () => {
      const { userId, screen, lanes } = expected.device;
      const disk = storedDisk();
      const engine = openTablet(withoutNetwork({ userId }), deviceOf(disk));
      onTestFinished(() => engine.stop({ wipeCache: false }));
      await engine.setClasses(classesOf(expected.classId));
      await expect.poll(() => screenOf(engine, expected.classId)).toMatchObject(screen);
      for (const [name, item] of Object.entries(lanes)) {
        const lane = openLane(name as never, disk, userId);
        await lane.load();
        expect(lane.contents()).toMatchObject({ items: [item], unreadable: [] });
      }
    });
  },
);
