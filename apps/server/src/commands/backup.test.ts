import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { attendanceApi } from '@rollbook/core/attendance/api';
import { childrenApi } from '@rollbook/core/children/api';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { readConfig } from '#platform/config';
import { withScratch } from '#platform/files/store';
import { client } from '#testing/client';
import { rollbook } from '#testing/command';
import { freshInstallation, MONDAY_MORNING, startTestServer, useTestServer } from '#testing/harness';
import { createServer } from '../server';

// The source is always SQLite, so that the run on PostgreSQL proves the move from one to the other.
const source = useTestServer({ DATABASE_URL: '' });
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
    const { version, ...register } = await client(restored.app.publicUrl(), { ...oaks.manager.tokens }).call(
      attendanceApi.register,
      week(),
    );
    const { version: before, ...original } = await oaks.manager.call(attendanceApi.register, week());
    const byId = (each) => ({ ...each, children: each.children.toSorted((a, b) => a.id.localeCompare(b.id)) });
    expect(byId(register)).toEqual(byId(original));
    expect(version).toBeGreaterThan(before);
    expect(await text(await restored.app.files.open('photo'))).toBe('a picture');
  } finally {
    await restored.close();
  }
}

it('restores records, files and sign-ins from a backup of a running server, and from a backup of that', async () => {
  const [first, second] = [await emptyInstallation(), await emptyInstallation()];
  expect(await rollbook(['restore', file], first)).toMatchObject({ code: 0 });
  await rollbook(['backup', join(folder, 'again.tar')], first);
  await rollbook(['restore', join(folder, 'again.tar')], second);
  await expectWhole(second);
});

it('overwrites data only when asked, keeps a backup of it, and changes nothing for a damaged backup', async () => {
  const target = await startTestServer();
  onTestFinished(() => target.close());
  const other = await target.daycare();
  const listed = () => other.manager.attempt(childrenApi.list, { query: { classId: other.bees.id } });

  expect(await rollbook(['restore', file], target.env)).toMatchObject({
    code: 1,
    output: expect.stringContaining('--replace'),
  });
  const whole = readFileSync(file);
  const flipped = Buffer.from(whole);
  flipped[whole.indexOf('tables/children.jsonl.gz') + 512 + 40] ^= 0xff;
  for (const bytes of [whole.subarray(0, whole.length / 2), flipped, 'a letter']) {
    writeFileSync(join(folder, 'bad.tar'), bytes);
    const answer = await rollbook(['restore', '--replace', join(folder, 'bad.tar')], target.env);
    expect(answer).toMatchObject({ code: 1, output: expect.stringContaining('not a whole Rollbook backup') });
  }
  expect((await listed()).body.items).toHaveLength(3);

  const { output } = await rollbook(['restore', '--replace', file], target.env);
  expect((await listed()).status).toBe(401);
  await rollbook(['restore', '--replace', /kept in (.+)/.exec(output)[1]], target.env);
  expect((await listed()).body.items).toHaveLength(3);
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
  source.setNow('2027-03-29T10:00:00Z');
  await source.runJob('backup');
  expect(days()).toEqual(['2027-03-09', '2027-03-29']);

  source.setNow(MONDAY_MORNING);
  const env = await emptyInstallation();
  await rollbook(['restore', join(backups, readdirSync(backups)[1])], env);
  await expectWhole(env);
});
