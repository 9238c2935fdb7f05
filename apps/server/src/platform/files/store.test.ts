import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { expect, it, onTestFinished } from 'vitest';
import { freshInstallation } from '#testing/harness';
import { freshBucket } from '#testing/s3';
import { readConfig } from '../config';
import { openFileStore, withScratch } from './store';

async function settings(overrides = {}) {
  const { env, remove } = await freshInstallation();
  onTestFinished(remove);
  return readConfig({ ...env, ...(await freshBucket()), ...overrides });
}

it('stores, reads in ranges, lists, copies and removes a file', async () => {
  const config = await settings();
  const store = await openFileStore(config);
  const bytes = randomBytes(3 * 2 ** 20);
  for (const key of ['one', 'two'])
    await withScratch(config, (path) => writeFile(path, bytes).then(() => store.put(key, path)));

  expect((await buffer(await store.open('one'))).equals(bytes)).toBe(true);
  expect(await buffer(await store.open('one', { start: 10, end: 19 }))).toEqual(bytes.subarray(10, 20));
  const copy = join(config.DATA_DIR, 'copy');
  expect([await store.copyTo('two', copy), readFileSync(copy).equals(bytes)]).toEqual([true, true]);

  await store.remove('one');
  await store.remove('one');
  expect([await store.open('one'), await store.copyTo('one', `${copy}2`)]).toEqual([undefined, false]);
  const keys = [];
  for await (const key of store.keys()) keys.push(key);
  expect(keys).toEqual(['two']);
  expect(readdirSync(join(config.DATA_DIR, 'scratch'))).toEqual([]);
});

it.runIf(process.env.TEST_S3_URL)('names the settings when the bucket refuses the keys', async () => {
  await expect(openFileStore(await settings({ S3_SECRET_KEY: 'wrong' }))).rejects.toThrow('S3_SECRET_KEY');
});
