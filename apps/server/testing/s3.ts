import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { AwsClient } from 'aws4fetch';

const keys = { S3_ACCESS_KEY: 'test', S3_SECRET_KEY: 'test-secret' };

/** Settings for a new, empty bucket on the server that `scripts/with-s3.sh` starts. Without that server, none. */
export async function freshBucket(): Promise<Record<string, string>> {
  if (!process.env.TEST_S3_URL) return {};
  const S3_URL = `${process.env.TEST_S3_URL}/test-${randomUUID()}`;
  const client = new AwsClient({ accessKeyId: keys.S3_ACCESS_KEY, secretAccessKey: keys.S3_SECRET_KEY, service: 's3' });
  assert.equal((await client.fetch(S3_URL, { method: 'PUT' })).status, 200);
  return { S3_URL, ...keys };
}
