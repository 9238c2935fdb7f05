// Records what this release stores, for later releases to open: `npm run build && npx tsx formats/record.ts VERSION`.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { rollbook } from '../apps/server/testing/command';
import { freshInstallation, startTestServer } from '../apps/server/testing/harness';
import { livedIn } from '../apps/server/testing/lived-in';
import { memoryDevice, openTablet } from '../simulation/plain-tablet';
import { postLane, read } from './reading';

/** An offline device with a mark, a fill and a post waiting. */
async function recordDevice({ teacher, bees, child, sister }) {
  const disk = new Map<string, string>();
  const offline = { userId: teacher.userId, attempt: () => Promise.reject(new Error('offline')) };
  const engine = openTablet(offline, memoryDevice(disk));
  const day = { classId: bees.id, date: '2027-02-26' } as const;
  await engine.submit({
    kind: 'mark',
    ...day,
    marks: [{ childId: child.id, status: 'absent', reason: 'sick', note: 'Πυρετός' }],
  });
  await engine.submit({ kind: 'fill', ...day, childIds: [sister.id] });
  await engine.stop({ wipeCache: true });
  const post = {
    id: crypto.randomUUID(),
    classId: bees.id,
    type: 'text',
    body: 'Příští týden',
    url: null,
    wholeClass: true,
    childIds: [],
  };
  const entry = {
    format: 1,
    id: crypto.randomUUID(),
    at: new Date().toISOString(),
    post,
    publishes: true,
    files: [],
    change: null,
    deletes: false,
  };
  await postLane(disk, teacher.userId).append(entry as never);
  return Object.fromEntries(disk);
}

async function record(folder: string) {
  const server = await startTestServer({ DATABASE_URL: '', DAILY_BACKUPS: '0' });
  const oaks = await livedIn(server);
  const [classId, locationId] = [oaks.bees.id, oaks.location.id];
  const paths = [
    '/members',
    `/children?classId=${classId}`,
    `/attendance?classId=${classId}&from=2027-03-01&to=2027-03-31`,
    `/absence-requests?classId=${classId}`,
    `/children/${oaks.child.id}/history`,
    ...['posts', 'events', 'slots', 'chat/conversations', 'invoices', 'billing-plans'].map(
      (list) => `/${list}?locationId=${locationId}`,
    ),
    `/albums?classId=${classId}`,
  ];
  const answers = Object.fromEntries(
    await Promise.all(paths.map(async (path) => [path, await read(oaks.manager, path)])),
  );
  const people = { manager: oaks.manager.email, teacher: oaks.teacher.email };

  mkdirSync(folder);
  const write = (name, value) => writeFileSync(join(folder, name), `${JSON.stringify(value, null, 1)}\n`);
  write('expected.json', { ...people, classId, answers });
  write('device.json', await recordDevice(oaks));
  await rollbook(['backup', join(folder, 'backup.tar')], { DATA_DIR: server.env.DATA_DIR });
  await server.close();

  // A restored copy is the same data in a database file that nothing holds open.
  const { env, remove } = await freshInstallation();
  await rollbook(['restore', join(folder, 'backup.tar')], { DATA_DIR: env.DATA_DIR });
  writeFileSync(join(folder, 'rollbook.sqlite.gz'), gzipSync(readFileSync(join(env.DATA_DIR, 'rollbook.sqlite'))));
  await remove();
}

await record(join(import.meta.dirname, process.argv[2]));
