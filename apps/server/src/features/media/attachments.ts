import { mediaFaults, MEDIA_KINDS, type Media, type MediaKind } from '@rollbook/core/media/schema';
import { unique } from '@rollbook/core/shared/collections';
import type { App } from '#platform/app';
import { textsOf } from '#platform/database/batches';
import { prepared } from '#platform/database/prepared';
import type { NewRow, Scope, WriteScope } from '#platform/database/scope';
import type { Viewer } from '#platform/http/callers';
import { signedPath } from './addresses';
import { readKeys, type Keys } from './keys';
import { releasedJob } from './sweep';

/** A staff or parent caller will do. */
export type Owner = { institutionId: string } & ({ userId: string } | { parentId: string });

export function toMedia(row: NewRow<'media'>, keys: Keys, viewer: Viewer, now: Date): Media {
  const { id, kind, mime, name, sizeBytes, storageKey } = row;
  return {
    id,
    ownerId: row.userId ?? row.parentId ?? '',
    kind,
    mime,
    name,
    sizeBytes,
    storageKey,
    durationSec: row.durationSec ?? null,
    url: signedPath(keys, id, 'file', viewer, now),
    thumbnailUrl: row.thumbnailBytes ? signedPath(keys, id, 'thumbnail', viewer, now) : null,
  };
}

/**
 * Marks uploads as attached, or throws a 422. Only its uploader can attach a file, and only once, so an edit or a
 * repeated create passes just the ids that are new.
 */
export async function claimMedia(
  db: WriteScope,
  owner: Owner,
  ids: readonly string[],
  kinds: readonly MediaKind[] = MEDIA_KINDS,
) {
  if (ids.length === 0) return [];
  const claimed = await db
    .update('media')
    .set({ state: 'attached' })
    .where('id', 'in', textsOf(db, JSON.stringify(ids)))
    .where('state', '=', 'uploaded')
    .where((eb) => ('userId' in owner ? eb('userId', '=', owner.userId) : eb('parentId', '=', owner.parentId)))
    .returning(['id', 'kind'])
    .execute();
  if (claimed.length < unique(ids).length) throw mediaFaults.fileGone();
  if (claimed.some(({ kind }) => !kinds.includes(kind))) throw mediaFaults.wrongKindOfFile();
  return claimed;
}

const byIds = prepared((db, args: { ids: string }) =>
  db.from('media').selectAll().where('id', 'in', textsOf(db, args.ids)),
);

/** The addresses work only for as long as the viewer may see the file. Files that are gone are left out. */
export async function loadMedia(
  db: Scope,
  app: App,
  viewer: Viewer,
  ids: readonly string[],
): Promise<Map<string, Media>> {
  const keys = ids.length > 0 && (await readKeys(db, app));
  if (!keys) return new Map();
  const rows = await byIds(db, { ids: JSON.stringify(ids) });
  const now = app.clock();
  return new Map(
    rows.filter((row) => row.state !== 'released').map((row) => [row.id, toMedia(row, keys, viewer, now)]),
  );
}

/** The files stop being served at the commit, and their bytes go straight after it. */
export async function releaseMedia(db: WriteScope, ids: readonly string[]) {
  if (ids.length === 0) return;
  await db
    .update('media')
    .set({ state: 'released' })
    .where('id', 'in', textsOf(db, JSON.stringify(ids)))
    .execute();
  db.notify({ wake: releasedJob.name });
}
