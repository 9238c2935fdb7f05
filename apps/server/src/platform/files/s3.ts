import { createReadStream, createWriteStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { AwsV4Signer } from 'aws4fetch';
import { OperatorError, type Config } from '../config';
import type { FileStore } from './store';

const IDLE_TIMEOUT_MS = 60_000;

/** Files in an S3-compatible bucket that holds nothing else. It signs with aws4fetch, and streams with Node's own client. */
export async function s3Store(bucketUrl: string, config: Config): Promise<FileStore> {
  const bucket = bucketUrl.replace(/\/$/, '');
  const credentials = {
    accessKeyId: config.S3_ACCESS_KEY ?? '',
    secretAccessKey: config.S3_SECRET_KEY ?? '',
    service: 's3',
    region: config.S3_REGION,
    cache: new Map(),
  };

  /** Undefined for a 404. */
  async function send(method: string, path: string, headers: Record<string, string> = {}, body?: Readable) {
    const signed = await new AwsV4Signer({ ...credentials, method, url: bucket + path, headers }).sign();
    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      const options = { method, headers: Object.fromEntries(signed.headers), timeout: IDLE_TIMEOUT_MS };
      const request = (signed.url.protocol === 'https:' ? https : http).request(signed.url, options, resolve);
      request.on('error', reject).on('timeout', () => request.destroy(new Error('The file storage stopped answering')));
      if (body) pipeline(body, request).catch(reject);
      else request.end();
    });
    const { statusCode = 0 } = response;
    if (statusCode < 300) return response;
    response.resume();
    if (statusCode === 404 && !body) return undefined;
    throw new Error(`The file storage answered ${statusCode}`);
  }

  async function list(after: string, most: number) {
    const page = await send('GET', `?list-type=2&max-keys=${most}&start-after=${encodeURIComponent(after)}`);
    if (!page) throw new Error('The bucket does not exist');
    return Array.from((await text(page)).matchAll(/<Key>([^<]+)<\/Key>/g), ([, key = '']) => key);
  }

  await list('', 1).catch((error: Error) => {
    throw new OperatorError(`Check S3_URL, S3_ACCESS_KEY and S3_SECRET_KEY. ${error.message}.`);
  });

  const pathOf = (key: string) => `/${encodeURIComponent(key)}`;
  const open: FileStore['open'] = (key, range) =>
    send('GET', pathOf(key), range && { range: `bytes=${range.start}-${range.end}` });

  return {
    open,
    async put(key, scratchFile) {
      const headers = { 'content-length': String((await stat(scratchFile)).size) };
      (await send('PUT', pathOf(key), headers, createReadStream(scratchFile)))?.resume();
    },
    remove: async (key) => void (await send('DELETE', pathOf(key)))?.resume(),
    async *keys() {
      for (let page = await list('', 1000); page.length > 0; page = await list(page.at(-1) ?? '', 1000)) yield* page;
    },
    async copyTo(key, path) {
      const content = await open(key);
      if (content) await pipeline(content, createWriteStream(path));
      return content !== undefined;
    },
  };
}
