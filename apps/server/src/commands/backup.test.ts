import { existsSync, mkdtempSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { attendanceApi } from '@rollbook/core/attendance/api';
import { childrenApi } from '@rollbook/core/children/api';
import { galleryApi } from '@rollbook/core/gallery/api';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { readConfig } from '#platform/config';
import { withScratch } from '#platform/files/store';
import { rollbook } from '#testing/command';
import { upload } from '#testing/media';
import { freshBucket } from '#testing/s3';
import { restartable, signIn } from '#testing/restore';
import { freshInstallation, MONDAY_MORNING, startTestServer, useTestServer } from '#testing/harness';
import { createServer } from '../server';

// The source is always SQLite, so that the run on PostgreSQL proves the move from one to the other.
const source = useTestServer({ DATABASE_URL: '' }, { isClockWatched: true });
const folder = mkdtempSync(join(tmpdir(), 'rollbook-backup-'));
const file = join(folder, 'oaks.tar');
let oaks;

const week = () => ({ params: { classId: oaks.bees.id }, query: { from: '2027-03-01', to: '2027-03-07' } });

beforeAll(async () => {
  oaks = await source.daycare();
  await oaks.addChild(oaks.bees.id, { firstName: 'Žofie "Ζωή"', lastName: "O'Neil\\" });
  const marks = [{ childId: oaks.children[0].id, status: 'absent', reason: 'sick', note: 'Two\nlines\u2028more 🤒' }];
  await oaks.manager.call(attendanceApi.edit, {
    body: { id: crypto.randomUUID(), deviceId: 'a', kind: 'mark', classId: oaks.bees.id, date: '2027-03-01', marks },
  });
  await withScratch(source.app.config, (path) =>
    writeFile(path, 'a picture').then(() => source.app.files.put('photo', path)),
  );
  expect(await rollbook(['backup', file], { DATA_DIR: source.env.DATA_DIR })).toMatchObject({ code: 0 });
});
afterAll(() => rmSync(folder, { recursive: true }));

async function emptyInstallation() {
  const { env, remove } = await freshInstallation();
  onTestFinished(remove);
  return env;
}

async function expectWhole(env) {
  const restored = await createServer(readConfig(env), () => new Date(MONDAY_MORNING));
  await restored.start();
  try {
    const { version, ...register } = await (
      await signIn(restored.app.publicUrl(), oaks.manager)
    ).call(attendanceApi.register, week());
    const { version: before, ...original } = await oaks.manager.call(attendanceApi.register, week());
    const byId = (each) => ({ ...each, children: each.children.toSorted((a, b) => a.id.localeCompare(b.id)) });
    expect(byId(register)).toEqual(byId(original));
    expect(version).toBeGreaterThan(before);
    expect(await text(await restored.app.files.open('photo'))).toBe('a picture');
  } finally {
    await restored.close();
  }
}

it('restores records, files and accounts from a backup of a running server, and from a backup of that', async () => {
  const [first, second] = [await emptyInstallation(), await emptyInstallation()];
  expect(await rollbook(['restore', file], first)).toMatchObject({ code: 0 });
  await rollbook(['backup', join(folder, 'again.tar')], first);
  await rollbook(['restore', join(folder, 'again.tar')], second);
  await expectWhole(second);
});

it('overwrites data only when asked, keeps a backup of it, and changes nothing for a damaged backup', async () => {
  const target = await restartable();
  const other = await target.daycare();
  const listed = () => target.as(other.manager).attempt(childrenApi.list, { query: { classId: other.bees.id } });

  expect(await target.offline(['restore', file])).toMatchObject({
    code: 1,
    output: expect.stringContaining('--replace'),
  });
  const whole = readFileSync(file);
  const flipped = Buffer.from(whole);
  flipped[whole.indexOf('tables/children.jsonl.gz') + 512 + 40] ^= 0xff;
  for (const bytes of [whole.subarray(0, whole.length / 2), flipped, 'a letter']) {
    writeFileSync(join(folder, 'bad.tar'), bytes);
    const answer = await target.offline(['restore', '--replace', join(folder, 'bad.tar')]);
    expect(answer).toMatchObject({ code: 1, output: expect.stringContaining('not a whole Rollbook backup') });
  }
  expect((await listed()).body.items).toHaveLength(3);

  const { output } = await target.offline(['restore', '--replace', file]);
  expect((await listed()).status).toBe(401);
  await target.offline(['restore', '--replace', /kept in (.+)/.exec(output)[1]]);
  other.manager.tokens = (await signIn(target.url(), other.manager)).tokens;
  expect((await listed()).body.items).toHaveLength(3);
});

it('fails when the rows name files that the store lacks, and a restore of such a backup deletes none', async () => {
  const bucket = await freshBucket();
  const target = await restartable(bucket);
  const { manager, bees } = await target.daycare({ children: 0 });
  const photo = await upload(manager);
  await manager.call(galleryApi.create, { body: { classId: bees.id, title: 'Zoo', mediaIds: [photo.id] } });
  const isServed = async () => (await fetch(target.url() + photo.url)).status === 200;

  // The store is out of sight: the bucket's setting is forgotten, or the folder is not mounted.
  const [files, away] = ['files', 'away'].map((name) => join(target.env.DATA_DIR, name));
  const blind = { ...target.env, S3_URL: '' };
  const lacking = join(folder, 'lacking.tar');
  if (!bucket.S3_URL) renameSync(files, away);
  expect(await rollbook(['backup', lacking], blind)).toMatchObject({
    code: 1,
    output: expect.stringMatching(/names 2 files.*S3_URL/),
  });
  expect(existsSync(lacking)).toBe(false);
  expect((await rollbook(['backup', '--allow-missing-files', lacking], blind)).code).toBe(0);
  if (!bucket.S3_URL) renameSync(away, files);

  expect((await target.offline(['restore', '--replace', lacking])).code).toBe(0);
  expect(await isServed()).toBe(true);
  const elsewhere = await rollbook(['restore', lacking], { ...(await emptyInstallation()), ...bucket });
  expect(elsewhere.output.includes('2 files that the data names are neither')).toBe(!bucket.S3_URL);
  expect(await isServed()).toBe(true);
});

it('keeps its backups, and goes on making them, after a start with the clock a year ahead', async () => {
  const server = await startTestServer({ DATABASE_URL: '' }, { isClockWatched: true });
  onTestFinished(() => server.close());
  await server.daycare({ children: 0 });
  async function daysAfter(...days) {
    for (const day of days) {
      server.setNow(`${day}T09:00:00Z`);
      await server.runJob('backup');
    }
    return readdirSync(join(server.env.DATA_DIR, 'backups')).map((name) => name.slice(0, 10));
  }
  expect(await daysAfter('2027-03-01', '2027-03-02', '2028-03-02')).toEqual(['2027-03-01', '2027-03-02', '2028-03-02']);
  expect(await daysAfter('2027-03-03', '2027-03-04')).toEqual([1, 2, 3, 3, 4].map((day) => `2027-03-0${day}`));
  expect(await daysAfter('2026-03-04', '2027-03-05')).toEqual([1, 2, 3, 3, 4, 5].map((day) => `2027-03-0${day}`));
});

it('keeps a week of daily backups, and none for longer than 21 days', async () => {
  const backups = join(source.env.DATA_DIR, 'backups');
  const days = () => readdirSync(backups).map((name) => name.slice(0, 10));
  for (let day = 1; day <= 9; day++) {
    for (const hour of ['09', '15']) {
      source.setNow(`2027-03-0${day}T${hour}:00:00Z`);
      await source.runJob('backup');
    }
  }
  expect(days()).toEqual([3, 4, 5, 6, 7, 8, 9].map((day) => `2027-03-0${day}`));
  // After a long stop, the clock is believed from the second day on.
  for (const day of ['27', '29']) {
    source.setNow(`2027-03-${day}T10:00:00Z`);
    await source.runJob('backup');
  }
  expect(days()).toEqual(['2027-03-09', '2027-03-27', '2027-03-29']);

  source.setNow(MONDAY_MORNING);
  const env = await emptyInstallation();
  await rollbook(['restore', join(backups, readdirSync(backups)[1])], env);
  await expectWhole(env);
});
