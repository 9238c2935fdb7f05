// Records what this release stores, for later releases to open: `npm run build && npx tsx formats/record.ts VERSION`.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { rollbook } from '../apps/server/testing/command';
import { freshInstallation, startTestServer } from '../apps/server/testing/harness';
import { livedIn } from '../apps/server/testing/lived-in';
import { read } from './reading';
import { recordDevice } from './record-device';

async function record(folder: string) {
  const server = await startTestServer({ DATABASE_URL: '', DAILY_BACKUPS: '0' });
  const oaks = await livedIn(server);
  const device = await recordDevice(oaks);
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
  write('expected.json', { ...people, classId, answers, device: device.expected });
  write('device.json', device.stored);
  await rollbook(['backup', join(folder, 'backup.tar')], { DATA_DIR: server.env.DATA_DIR });
  await server.close();

  // A restored copy is the same data in a database file that nothing holds open.
  const { env, remove } = await freshInstallation();
  await rollbook(['restore', join(folder, 'backup.tar')], { DATA_DIR: env.DATA_DIR });
  writeFileSync(join(folder, 'rollbook.sqlite.gz'), gzipSync(readFileSync(join(env.DATA_DIR, 'rollbook.sqlite'))));
  await remove();
}

await record(join(import.meta.dirname, process.argv[2]));
