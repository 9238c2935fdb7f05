import { accountFaults, type Link } from '@rollbook/core/accounts/schema';
import type { App } from '#platform/app';
import type { Connection, Transaction } from '#platform/database/scope';
import type { Tables } from '#platform/database/tables';
import { dropMail } from '#platform/outbox/mail-state';
import { hashOf, newSecret } from '#platform/secrets';
import { after, DAY } from '#platform/time';

type Row = Tables['links'];

export const LINK_KINDS: Record<Row['purpose'], { screen: string; lifetime: number }> = {
  invite: { screen: 'join', lifetime: 14 * DAY },
  signUp: { screen: 'join', lifetime: 2 * DAY },
  reset: { screen: 'reset', lifetime: DAY },
};

/** The outbox topics of the mails that carry links. */
export const INVITE_MAIL = 'staffInvite';
export const RESET_MAIL = 'passwordReset';

/** Makes a one-use link. Its token sits in the fragment, which browsers send to no server. */
export async function makeLink(
  db: Transaction,
  app: App,
  link: Pick<Row, 'purpose'> & Partial<Pick<Row, 'memberId' | 'userId' | 'makerMemberId'>>,
) {
  const { token, hash } = newSecret();
  const { screen, lifetime } = LINK_KINDS[link.purpose];
  await db.unscoped
    .insertInto('links')
    .values({ ...link, hash, expiresAt: after(app.clock(), lifetime) })
    .execute();
  return { token, url: `${app.publicUrl()}/${screen}#${token}` };
}

function live<Found>(found: Found | null | undefined): Found {
  if (!found) throw accountFaults.linkDead();
  return found;
}

/** Looks at a link without using it up. */
export const readLink = async (db: Connection, token: string, now: Date) =>
  live(
    await db.unscoped
      .selectFrom('links')
      .leftJoin('members', 'members.id', 'links.memberId')
      .leftJoin('institutions', 'institutions.id', 'members.institutionId')
      .leftJoin('users', 'users.id', 'links.userId')
      .select(['purpose', 'role', 'institutionId', 'institutions.name as institutionName'])
      .select(['members.email as invitedEmail', 'users.email as accountEmail'])
      .where('hash', '=', hashOf(token))
      .where('expiresAt', '>', now.toISOString())
      .executeTakeFirst(),
  );

export async function describeLink(db: Connection, token: string, now: Date): Promise<Link> {
  const { purpose, role, institutionName, invitedEmail, accountEmail } = await readLink(db, token, now);
  if (purpose === 'signUp') return { purpose };
  if (purpose === 'reset') return { purpose, email: live(accountEmail) };
  return { purpose, institutionName: live(institutionName), email: live(invitedEmail), role: live(role) };
}

export const spendLink = async (db: Transaction, token: string, purpose: Row['purpose'], now: Date) =>
  live(
    await db.unscoped
      .deleteFrom('links')
      .where('hash', '=', hashOf(token))
      .where('purpose', '=', purpose)
      .where('expiresAt', '>', now.toISOString())
      .returningAll()
      .executeTakeFirst(),
  );

/** Kills the links that are for a membership, for an account, or made by a manager. */
export async function dropLinks(db: Transaction, column: 'memberId' | 'userId' | 'makerMemberId', id: string) {
  const dropped = await db.unscoped.deleteFrom('links').where(column, '=', id).returningAll().execute();
  for (const { purpose, memberId, userId, makerMemberId } of dropped) {
    if (purpose === 'invite' && memberId) await dropMail(db, INVITE_MAIL, memberId);
    if (purpose === 'reset' && userId && !makerMemberId) await dropMail(db, RESET_MAIL, userId);
  }
}
