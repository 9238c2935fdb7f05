import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { stat, writeFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { checkLimits, type MediaKind } from '@rollbook/core/media/schema';
import { tidy } from '@rollbook/core/shared/text';
import type { App } from '#platform/app';
import type { NewRow } from '#platform/database/scope';
import { withScratch } from '#platform/files/store';
import type { Owner } from './attachments';
import { inspect } from './inspect';
import { ensureKeys, keyOfPart, storageKeyOf } from './keys';
import { removeMedia } from './sweep';

const MAX_NAME_LENGTH = 120;

/** The name ends as the content demands, so that a saved file never opens as something else. */
function nameFor(given: string, kind: MediaKind, extension: string) {
  const stem = tidy(given.replace(/[\p{Cc}\p{Cf}\p{Cs}/\\]/gu, ' ')).replace(/\.[a-z][a-z\d]{1,4}$/i, '');
  return `${[...stem].slice(0, MAX_NAME_LENGTH).join('') || kind}.${extension}`;
}

async function* withinLimit(content: Buffer | AsyncIterable<Buffer>, kind: MediaKind) {
  let size = 0;
  for await (const piece of Buffer.isBuffer(content) ? [content] : content) {
    checkLimits(kind, (size += piece.length));
    yield piece;
  }
}

/** Checks and stores a file, whole or not at all. Call it outside any transaction, and then attach it with `claimMedia`. */
export function storeUpload(
  app: App,
  owner: Owner,
  kind: MediaKind,
  content: Buffer | AsyncIterable<Buffer>,
  name = '',
): Promise<NewRow<'media'>> {
  return withScratch(app.config, async (path) => {
    await pipeline(withinLimit(content, kind), createWriteStream(path, { mode: 0o600, highWaterMark: 2 ** 20 }));
    const { mime, extension, durationSec = null, thumbnail } = await inspect(path, kind);
    checkLimits(kind, 0, durationSec);

    const keys = await ensureKeys(app);
    const id = randomUUID();
    const row: NewRow<'media'> = {
      id,
      userId: 'userId' in owner ? owner.userId : null,
      parentId: 'userId' in owner ? null : owner.parentId,
      kind,
      mime,
      name: nameFor(name, kind, extension),
      sizeBytes: (await stat(path)).size,
      durationSec,
      storageKey: storageKeyOf(keys, id),
      thumbnailBytes: thumbnail?.length ?? null,
      state: 'uploaded',
      createdAt: app.clock().toISOString(),
    };
    await app.database.write(owner.institutionId, (db) => db.insert('media', [row]));
    try {
      await app.files.put(row.storageKey, path);
      if (thumbnail) {
        await withScratch(app.config, async (small) => {
          await writeFile(small, thumbnail, { mode: 0o600 });
          await app.files.put(keyOfPart(row.storageKey, 'thumbnail'), small);
        });
      }
    } catch (error) {
      // If this fails too, the row is swept as an upload that was never attached.
      await removeMedia(app, row).catch(() => undefined);
      throw error;
    }
    return row;
  });
}
