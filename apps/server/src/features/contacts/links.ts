import type { LinkState } from '@rollbook/core/contacts/schema';
import { unique } from '@rollbook/core/shared/collections';
import { sql } from 'kysely';
import type { App } from '#platform/app';
import type { Scope, WriteScope } from '#platform/database/scope';
import { found } from '#platform/http/route';
import { canMail } from '#platform/outbox/mail';
import { dropMail, mailStates } from '#platform/outbox/mail-state';
import { newSecret } from '#platform/secrets';

declare module '#platform/database/changes' {
  interface Changes {
    /** Some or all of these parents' links have stopped working. */
    parentLinksEnded: { parentIds: string[] };
  }
}

export const INVITE_TOPIC = 'parentInvite';
export const PARENTS_PER_QUERY = 200;

export function newLink(app: App) {
  const secret = newSecret();
  return { ...secret, url: `${app.publicUrl()}/p/${secret.token}` };
}

/**
 * Gives parents new links, or none for a null hash, ends all their other links, and drops waiting invitations.
 * `makerId` is the manager who gets to see the links, or null when they are only mailed.
 */
export async function replaceLinks(
  db: WriteScope,
  links: { id: string; hash: string | null }[],
  makerId: string | null,
) {
  if (links.length === 0) return;
  const ids = links.map((link) => link.id);
  const cases = links.map(({ id, hash }) => sql`when ${id} then ${hash}`);
  const linkHash = sql<string | null>`case id ${sql.join(cases, sql` `)} end`;
  await db.update('parents').set({ linkHash, linkMakerId: makerId }).where('id', 'in', ids).execute();
  await db.delete('parentLinks').where('parentId', 'in', ids).execute();
  await dropMail(db, INVITE_TOPIC, ...ids);
  await liftRevocation(
    db,
    links.flatMap(({ id, hash }) => (hash ? id : [])),
  );
  await db.announce('parentLinksEnded', { parentIds: ids });
}

async function liftRevocation(db: WriteScope, parentIds: string[]) {
  if (parentIds.length === 0) return;
  await db.update('parentSettings').set({ revoked: 0 }).where('parentId', 'in', parentIds).execute();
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
  const parentIds = unique([...copied, ...printed].map((link) => link.parentId));
  if (parentIds.length > 0) await db.announce('parentLinksEnded', { parentIds });
}

export const requireParent = async (db: Scope, id: string) =>
  found(await db.from('parents').selectAll().where('id', '=', id).executeTakeFirst());

export async function linkStateOf(db: Scope, app: App, parentId: string): Promise<LinkState> {
  const { linkHash, inviteStatus, email } = await requireParent(db, parentId);
  const active = linkHash !== null;
  const status = (await mailStates(db, INVITE_TOPIC, [parentId])).get(parentId);
  const cannotMail = !canMail(app) ? 'noMailServer' : email === null ? 'noAddress' : null;
  return { active, inviteStatus, cannotMail, mail: active && status ? { status } : null };
}
