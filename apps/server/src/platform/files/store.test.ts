import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { buffer, text } from 'node:stream/consumers';
import pLimit from 'p-limit';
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

/** A bucket that gives these answers in turn, for the faults that a real one cannot be made to show. */
async function scriptedBucket(answers) {
  const requests = [];
  const script = [[200, '<ListBucketResult/>'], ...answers];
  const server = createServer(async (request, response) => {
    requests.push({ url: request.url, body: await text(request) });
    const [status, body] = script.shift();
    if (status === 'cut') response.writeHead(200, { 'content-length': 99 }).write(body, () => response.destroy());
    else response.writeHead(status).end(body);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const S3_URL = `http://127.0.0.1:${(server.address() as { port: number }).port}/bucket`;
  const config = await settings({ S3_URL, S3_ACCESS_KEY: 'a', S3_SECRET_KEY: 'b' });
  return { config, requests, store: await openFileStore(config) };
}

it('tries again when the bucket is busy or cuts a download off, but not when it refuses', async () => {
  const refusal = '<Error><Code>AccessDenied</Code></Error>';
  const { config, requests, store } = await scriptedBucket([
    [503],
    [200],
    ['cut', 'a pi'],
    [200, 'a picture'],
    [403, refusal],
  ]);
  await withScratch(config, (path) => writeFile(path, 'a picture').then(() => store.put('one', path)));
  expect(requests.slice(1).map(({ body }) => body)).toEqual(['a picture', 'a picture']);
  const copy = join(config.DATA_DIR, 'copy');
  expect([await store.copyTo('one', copy), readFileSync(copy, 'utf8')]).toEqual([true, 'a picture']);
  await expect(store.remove('one')).rejects.toThrow('403 AccessDenied');
  expect(requests).toHaveLength(6);
});

it('lists past an empty page that is not the last', async () => {
  const page = (inside) => [200, `<ListBucketResult>${inside}</ListBucketResult>`];
  const { requests, store } = await scriptedBucket([
    page('<IsTruncated>true</IsTruncated><NextContinuationToken>a+b&amp;c=</NextContinuationToken>'),
    page('<IsTruncated>false</IsTruncated><Contents><Key>one</Key></Contents>'),
  ]);
  const keys = [];
  for await (const key of store.keys()) keys.push(key);
  expect(keys).toEqual(['one']);
  expect(new URLSearchParams(requests[2].url).get('continuation-token')).toBe('a+b&c=');
});

it.runIf(process.env.TEST_S3_URL)('lists more files than a page holds', async () => {
  const config = await settings();
  const store = await openFileStore(config);
  const path = join(config.DATA_DIR, 'one');
  await writeFile(path, 'x');
  const stored = Array.from({ length: 1001 }, (_, n) => `key${n}`);
  await pLimit(16).map(stored, (key) => store.put(key, path));
  const keys = [];
  for await (const key of store.keys()) keys.push(key);
  expect(keys.sort()).toEqual(stored.sort());
});
