import { Readable } from 'node:stream';
import { mediaApi } from '@rollbook/core/media/api';
import { mediaFaults } from '@rollbook/core/media/schema';
import { faults } from '@rollbook/core/shared/faults';
import { isSigned, viewerOf } from '#features/media/addresses';
import { keyOfPart, readKeys } from '#features/media/keys';
import { prepared } from '#platform/database/prepared';
import type { Scope } from '#platform/database/scope';
import type { Viewer } from '#platform/http/callers';
import { found, route } from '#platform/http/route';
import { isShownTo } from './access';

/** The one range asked for. Undefined means the whole file, and null a range that lies outside it. */
export function rangeOf(header: string | undefined, size: number) {
  const [, first, last] = /^bytes=(\d*)-(\d*)$/.exec(header ?? '') ?? [];
  if ((!first && !last) || (first && last && Number(last) < Number(first))) return undefined;
  const start = first ? Number(first) : Math.max(0, size - Number(last));
  const end = first && last ? Math.min(Number(last), size - 1) : size - 1;
  return start < size ? { start, end } : null;
}

function disposition(how: 'inline' | 'attachment', name: string) {
  const encoded = encodeURIComponent(name).replace(/['()*]/g, (mark) => `%${mark.charCodeAt(0).toString(16)}`);
  return `${how}; filename="${name.replace(/[^\w .-]/g, '_')}"; filename*=UTF-8''${encoded}`;
}

const byId = prepared((db, args: { id: string }) => db.from('media').selectAll().where('id', '=', args.id));

/** A file that is not attached yet is for its uploader alone. */
async function requireFile(db: Scope, viewer: Viewer, id: string, now: Date) {
  const row = found((await byId(db, { id })).find(({ state }) => state !== 'released'));
  const isOwn = 'parentId' in viewer ? row.parentId === viewer.parentId : row.userId === viewer.userId;
  if (!(row.state === 'uploaded' ? isOwn : await isShownTo(db, viewer, id, now))) throw faults.forbidden();
  return row;
}

export const downloadRoute = route(mediaApi.download, async ({ app, now, params, query, request, reply }) => {
  const { id, part } = params;
  const keys = await readKeys(app.database, app);
  if (!keys || !isSigned(keys, id, part, query)) throw faults.forbidden();
  if (Number(query.expires) * 1000 <= now.getTime()) throw mediaFaults.addressExpired();
  const viewer = await viewerOf(app.database, query, now);
  if (!viewer) throw faults.forbidden();
  const row = await requireFile(app.database.read(viewer.institutionId), viewer, id, now);

  // A browser keeps the bytes, which never change, and asks each time whether it may still show them.
  const caching = { etag: `"${id}-${part}"`, 'cache-control': 'private, no-cache' };
  if (request.headers['if-none-match']?.includes(caching.etag)) return reply.code(304).headers(caching).send();

  const size = found(part === 'file' ? row.sizeBytes : row.thumbnailBytes);
  const range = rangeOf(request.headers.range, size);
  if (range === null) return reply.code(416).header('content-range', `bytes */${size}`).send();

  // For HEAD, Fastify would read the whole file and throw it away.
  const content =
    request.method === 'HEAD' ? Readable.from([]) : found(await app.files.open(keyOfPart(row.storageKey, part), range));
  if (range) reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${size}`);
  return reply
    .headers({
      'content-type': part === 'file' ? row.mime : 'image/jpeg',
      'content-length': range ? range.end - range.start + 1 : size,
      'content-disposition': disposition(row.kind === 'document' ? 'attachment' : 'inline', row.name),
      // Whatever a file holds, it runs nothing and loads nothing as this origin.
      'content-security-policy': "default-src 'none'; style-src 'unsafe-inline'; sandbox",
      'accept-ranges': 'bytes',
      ...caching,
      'x-robots-tag': 'noindex',
    })
    .send(content);
});
