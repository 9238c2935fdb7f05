import { createReadStream, createWriteStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { AwsV4Signer } from 'aws4fetch';
import pRetry, { AbortError } from 'p-retry';
import { OperatorError, type Config } from '../config';
import type { FileStore } from './store';

const IDLE_TIMEOUT_MS = 60_000;
/** Five tries within three to six seconds. Every request here can be repeated safely. */
const RETRIES = { retries: 4, minTimeout: 200, randomize: true };

const ENTITIES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };
const unescapeXml = (xml: string) =>
  xml.replace(/&(#?)(\w+);/g, (entity, isNumber: string, name: string) =>
    isNumber ? String.fromCodePoint(Number(`0${name}`)) : (ENTITIES[name] ?? entity),
  );

const valuesOf = (xml: string, element: string) =>
  Array.from(xml.matchAll(new RegExp(`<${element}>([^<]+)</${element}>`, 'g')), ([, value = '']) => unescapeXml(value));

/** S3 names the cause in the answer's `Code`. It reports a slow upload as a 400, which is worth another try too. */
async function failureOf(response: IncomingMessage) {
  const { statusCode = 0 } = response;
  const [cause = ''] = valuesOf(await text(response), 'Code');
  const error = new Error(`The file storage answered ${statusCode} ${cause}`.trim());
  const mayPass = statusCode >= 500 || statusCode === 429 || statusCode === 408 || cause === 'RequestTimeout';
  return mayPass ? error : new AbortError(error);
}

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
  async function send(method: string, path: string, headers: Record<string, string> = {}, body?: () => Readable) {
    const signed = await new AwsV4Signer({ ...credentials, method, url: bucket + path, headers }).sign();
    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      const options = { method, headers: Object.fromEntries(signed.headers), timeout: IDLE_TIMEOUT_MS };
      const request = (signed.url.protocol === 'https:' ? https : http).request(signed.url, options, resolve);
      request.on('error', reject).on('timeout', () => request.destroy(new Error('The file storage stopped answering')));
      if (body) pipeline(body(), request).catch(reject);
      else request.end();
    });
    const { statusCode = 0 } = response;
    if (statusCode < 300) return response;
    if (statusCode === 404 && !body) return void response.resume();
    throw await failureOf(response);
  }

  const retried = <Result>(work: () => Promise<Result>) => pRetry(work, RETRIES);

  /** A page may be empty and still not be the last. */
  const list = (most: number, token?: string) =>
    retried(async () => {
      const from = token ? `&continuation-token=${encodeURIComponent(token)}` : '';
      const response = await send('GET', `?list-type=2&max-keys=${most}${from}`);
      if (!response) throw new AbortError('The bucket does not exist');
      const page = await text(response);
      const [next] = valuesOf(page, 'NextContinuationToken');
      const isLast = valuesOf(page, 'IsTruncated')[0] !== 'true';
      if (!page.includes('<ListBucketResult') || (!isLast && !next))
        throw new AbortError("The answer is not a bucket's listing");
      return { keys: valuesOf(page, 'Key'), next: isLast ? undefined : next };
    });

  await list(1).catch((error: Error) => {
    throw new OperatorError(`Check S3_URL, S3_REGION, S3_ACCESS_KEY and S3_SECRET_KEY. ${error.message}.`);
  });

  const pathOf = (key: string) => `/${encodeURIComponent(key)}`;

  return {
    open: (key, range) =>
      retried(() => send('GET', pathOf(key), range && { range: `bytes=${range.start}-${range.end}` })),
    async put(key, scratchFile) {
      const headers = { 'content-length': String((await stat(scratchFile)).size) };
      (await retried(() => send('PUT', pathOf(key), headers, () => createReadStream(scratchFile))))?.resume();
    },
    remove: async (key) => void (await retried(() => send('DELETE', pathOf(key))))?.resume(),
    async *keys() {
      let token: string | undefined;
      do {
        const { keys, next } = await list(1000, token);
        yield* keys;
        token = next;
      } while (token);
    },
    copyTo: (key, path) =>
      retried(async () => {
        const content = await send('GET', pathOf(key));
        if (content) await pipeline(content, createWriteStream(path));
        return content !== undefined;
      }),
  };
}
