import { unescape } from 'node:querystring';
import { finished } from 'node:stream/promises';
import type { MultipartFile } from '@fastify/multipart';
import { checkLimits, mediaFaults, type Media, type MediaKind } from '@rollbook/core/media/schema';
import { faults } from '@rollbook/core/shared/faults';
import { parseInput } from '@rollbook/core/shared/fields';
import type { FastifyRequest } from 'fastify';
import type * as z from 'zod';
import type { App } from '#platform/app';
import type { Viewer } from '#platform/http/callers';
import { spend, type Limit } from '#platform/rate-limit';
import { DAY } from '#platform/time';
import { toMedia } from './attachments';
import { ensureKeys } from './keys';
import { storeUpload } from './store';

/** Room for the other fields and the multipart framing. */
const ENVELOPE = 2 ** 16;

const BY_STAFF: Limit = { name: 'uploads', most: 5000, per: DAY };
const BY_PARENTS: Limit = { name: 'uploads', most: 100, per: DAY };
const PARENT_MEGABYTES = 200;
const PARENT_KILOBYTES: Limit = {
  name: 'uploaded kilobytes',
  most: PARENT_MEGABYTES * 1024,
  per: DAY,
  refusal: () => mediaFaults.dailyUploadsUsed({ values: { mb: PARENT_MEGABYTES } }),
};

type Fields = z.ZodType<{ kind: MediaKind }>;

async function* piecesOf(file: AsyncIterable<Buffer>) {
  try {
    yield* file;
  } catch {
    throw mediaFaults.uploadCutOff();
  }
}

/** Counts a parent's file against the day's bytes before it is stored. Once those are used, nothing more is read. */
async function* counted(app: App, parentId: string, pieces: AsyncIterable<Buffer>) {
  await spend(app, PARENT_KILOBYTES, parentId, 0);
  let bytes = 0;
  for await (const piece of pieces) {
    bytes += piece.length;
    yield piece;
  }
  await spend(app, PARENT_KILOBYTES, parentId, Math.ceil(bytes / 1024));
}

/**
 * React Native sends a file's name percent-encoded, and browsers send it as it is. A name counts as encoded only if
 * encoding gives exactly that name, so `100% cotton.pdf` and `50%25 off.pdf` stay as they are.
 */
function decodeName(name: string) {
  const decoded = unescape(name);
  return encodeURIComponent(decoded) === name ? decoded : name;
}

/** Stores one file of a multipart request. Call it inside `draining`. */
export async function storePart(
  app: App,
  owner: Viewer,
  request: FastifyRequest,
  part: MultipartFile,
  kind: MediaKind,
): Promise<Media> {
  await ('userId' in owner ? spend(app, BY_STAFF, owner.userId) : spend(app, BY_PARENTS, owner.parentId));
  checkLimits(kind, Number(request.headers['content-length'] ?? 0) - ENVELOPE);
  const pieces = piecesOf(part.file);
  const content = 'userId' in owner ? pieces : counted(app, owner.parentId, pieces);
  const row = await storeUpload(app, owner, kind, content, decodeName(part.filename));
  return toMedia(row, await ensureKeys(app), owner, app.clock());
}

/** Runs `read`, and throws away the rest of the body. Closing on a client that still sends would lose it the answer. */
export async function draining<Result>(request: FastifyRequest, read: () => Promise<Result>): Promise<Result> {
  try {
    return await read();
  } finally {
    request.raw.unpipe().resume();
    if (request.headers.connection === 'close') await finished(request.raw).catch(() => undefined);
  }
}

/** Stores the `file` of a multipart request. */
export const receiveUpload = (app: App, owner: Viewer, request: FastifyRequest, schema: Fields): Promise<Media> =>
  draining(request, async () => {
    const limits = { fileSize: Infinity, fieldSize: 1024, files: 1, fields: 8 };
    const part = await request.file({ limits }).catch(() => {
      throw faults.malformed();
    });
    if (!part) throw faults.invalid({ fields: { file: 'required' } });
    const field = part.fields.kind;
    const { kind } = parseInput(schema, { kind: field && 'value' in field ? field.value : undefined });
    return storePart(app, owner, request, part, kind);
  });
