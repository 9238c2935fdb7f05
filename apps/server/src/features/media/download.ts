import { Readable } from 'node:stream';
import { mediaApi } from '@rollbook/core/media/api';
import { mediaFaults } from '@rollbook/core/media/schema';
import { faults } from '@rollbook/core/shared/faults';
import { prepared } from '#platform/database/prepared';
import type { Connection } from '#platform/database/scope';
import { found, route } from '#platform/http/route';
import { isSigned, keyOfPart, readKeys } from './keys';
import { allMedia } from './unscoped';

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

const byId = prepared((db: Connection, args: { id: string }) => allMedia(db).selectAll().where('id', '=', args.id));

export const downloadRoute = route(mediaApi.download, async ({ app, now, params, query, request, reply }) => {
  const { id, part } = params;
  const keys = await readKeys(app.database, app);
  if (!keys || !isSigned(keys, id, part, query)) throw faults.forbidden();
  const secondsLeft = Math.floor(Number(query.expires) - now.getTime() / 1000);
  if (secondsLeft <= 0) throw mediaFaults.addressExpired();

  const row = found((await byId(app.database, { id })).find(({ state }) => state !== 'released'));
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
      'cache-control': `private, max-age=${secondsLeft}, immutable`,
      'x-robots-tag': 'noindex',
    })
    .send(content);
});
