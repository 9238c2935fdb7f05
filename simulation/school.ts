import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CompiledQuery } from 'kysely';
import { attendance } from '../apps/server/src/features/attendance/feature';
import { readConfig } from '../apps/server/src/platform/config';
import { faultFor } from '../apps/server/src/platform/http/route';
import { createServer, routes } from '../apps/server/src/server';
import { daycare } from '../apps/server/testing/daycare';
import { repeatIds } from './repeatable-ids';

export const START = Date.parse('2027-03-03T08:00:00Z');
export const DAYS = { longAgo: '2027-02-08', yesterday: '2027-03-02', today: '2027-03-03' } as const;

export type School = Awaited<ReturnType<typeof openSchool>>;

/** The real server on SQLite, with two classes of three and three teachers. `reset` returns it to that state. */
export async function openSchool() {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'rollbook-simulation-'));
  let elapsed = () => 0;
  const { app, http, close } = await createServer(readConfig({ DATA_DIR }), () => new Date(START + elapsed()));
  const rows = async (text: string): Promise<any[]> =>
    (await app.database.unscoped.executeQuery(CompiledQuery.raw(text))).rows;
  // The server's disk is not under test here, and waiting for it would be most of a seed's time.
  const pragmas = ['synchronous = off', 'journal_mode = memory', 'locking_mode = exclusive', 'temp_store = memory'];
  for (const pragma of pragmas) await rows(`pragma ${pragma}`);

  const endRepeating = repeatIds(0);
  const site = await daycare(await http.listen({ host: '127.0.0.1', port: 0 }), { children: 0 });
  const classIds = [site.bees.id, (await site.addClass('Owls')).id].sort();
  const children = [];
  for (const classId of classIds) for (let n = 0; n < 3; n++) children.push(await site.addChild(classId));
  const teachers = [];
  for (const own of [classIds, classIds, classIds.slice(1)]) {
    teachers.push({ ...(await site.addTeacher(own)), classIds: own });
  }
  endRepeating();
  await rows(`update "accessTokens" set "expiresAt" = '2100-01-01'`);

  const tables = (await rows(`select name from sqlite_schema where type = 'table'`)).map((table) => table.name);
  async function save(label: string) {
    for (const name of tables) {
      await rows(`drop table if exists "${label}_${name}"`);
      await rows(`create temp table "${label}_${name}" as select * from "${name}"`);
    }
  }
  async function load(label: string) {
    await rows('pragma foreign_keys = off');
    await rows('begin');
    for (const name of tables) {
      await rows(`delete from "${name}"`);
      await rows(`insert into "${name}" select * from "${label}_${name}"`);
    }
    await rows('commit');
    await rows('pragma foreign_keys = on');
  }
  await save('first');

  return {
    classIds,
    children,
    teachers,
    rows,
    manager: site.manager,
    signals: app.database.signals,

    async reset(clock: () => number) {
      elapsed = clock;
      app.database.signals.removeAllListeners('signal');
      await load('first');
    },

    backUp: () => save('backup'),

    /** Puts the backup's rows back and does what `rollbook restore` does next, short of ending sessions. */
    async restore() {
      await load('backup');
      await rows('update classes set version = version + 10000');
      const restored = { madeAt: app.clock().toISOString(), now: app.clock() };
      await app.database.write(site.institution.id, (db) => attendance.on(app).restored(db, restored as never));
    },

    /** Runs a route as a user, from the token check to the commit. Only the socket is left out. */
    async call(user, endpoint, input, afterWrite?): Promise<{ status: number; body: any }> {
      const route = routes.find((each) => each.endpoint === endpoint);
      const request = { ...input, headers: { authorization: `Bearer ${user.tokens.accessToken}` } };
      const write = async (id, work): Promise<any> => {
        const result = await app.database.write(id, work);
        await afterWrite?.();
        return result;
      };
      try {
        return {
          status: 200,
          body: await route.handle({
            app: { ...app, database: { ...app.database, write } },
            now: app.clock(),
            request,
            reply: undefined,
          }),
        };
      } catch (error) {
        const fault = faultFor(error);
        if (fault.status >= 500) throw error;
        return { status: fault.status, body: { ...route.echo?.(request), ...fault.body() } };
      }
    },

    async close() {
      await close();
      rmSync(DATA_DIR, { recursive: true, force: true });
    },
  };
}
