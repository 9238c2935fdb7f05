import { unique } from '@rollbook/core/shared/collections';
import { sql } from 'kysely';
import type { App } from '#platform/app';
import type { Scope, WriteScope } from '#platform/database/scope';
import { found } from '#platform/http/route';
import { dropMail } from '#platform/outbox/mail-state';
import { tellParents } from '#platform/realtime-access';
import { newSecret } from '#platform/secrets';

export const INVITE_TOPIC = 'parentInvite';
export const PARENTS_PER_QUERY = 200;

interface Link<Hash = string> {
  /** The parent's id. */
  id: string;
  hash: Hash;
}

export function newLink(app: App) {
  const secret = newSecret();
  return { ...secret, url: `${app.publicUrl()}/p/${secret.token}` };
}

export const requireParent = async (db: Scope, id: string) =>
  found(await db.from('parents').selectAll().where('id', '=', id).executeTakeFirst());

const idsOf = (links: Link<unknown>[]) => links.map((link) => link.id);

function setMainLinks(db: WriteScope, links: Link<string | null>[], makerId: string | null) {
  const cases = links.map(({ id, hash }) => sql`when ${id} then ${hash}`);
  const linkHash = sql<string | null>`case id ${sql.join(cases, sql` `)} end`;
  return db.update('parents').set({ linkHash, linkMakerId: makerId }).where('id', 'in', idsOf(links));
}

async function liftRevocation(db: WriteScope, parentIds: string[]) {
  if (parentIds.length === 0) return;
  await db.update('parentSettings').set({ revoked: 0 }).where('parentId', 'in', parentIds).execute();
}

/**
 * Gives parents new links, or none for a null hash, ends all their other links, and drops waiting invitations.
 * `makerId` is the manager who gets to see the links, or null when they are only mailed.
 */
export async function replaceLinks(db: WriteScope, links: Link<string | null>[], makerId: string | null) {
  if (links.length === 0) return;
  const ids = idsOf(links);
  await setMainLinks(db, links, makerId).execute();
  await db.delete('parentLinks').where('parentId', 'in', ids).execute();
  await dropMail(db, INVITE_TOPIC, ...ids);
  await liftRevocation(db, idsOf(links.filter((link) => link.hash !== null)));
  tellParents(db, ids);
}

/** Gives parents one more link that does not expire. It becomes the main link of a parent who has none. */
export async function addLinks(db: WriteScope, links: Link[], makerId: string | null) {
  if (links.length === 0) return;
  // A plain `linkHash is null` would make SQLite walk that column's index.
  const filled = await setMainLinks(db, links, makerId)
    .where(sql<boolean>`coalesce("linkHash", '') = ''`)
    .returning('id')
    .execute();
  const isMain = new Set(filled.map((parent) => parent.id));
  await db.insert(
    'parentLinks',
    links.flatMap(({ id, hash }) => (isMain.has(id) ? [] : { hash, parentId: id, makerId, expiresAt: null })),
  );
  await liftRevocation(db, idsOf(links));
}

/** Ends the links that a manager has copied or printed. */
export async function endLinksMadeBy(db: WriteScope, memberId: string) {
  const copied = await db
    .update('parents')
    .set({ linkHash: null, linkMakerId: null })
    .where('linkMakerId', '=', memberId)
    .returning('id as parentId')
    .execute();
  const printed = await db.delete('parentLinks').where('makerId', '=', memberId).returning('parentId').execute();
  tellParents(db, unique([...copied, ...printed].map((link) => link.parentId)));
}
