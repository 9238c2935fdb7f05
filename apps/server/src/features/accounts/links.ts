import { accountFaults } from '@rollbook/core/accounts/schema';
import type { App } from '#platform/app';
import type { Transaction } from '#platform/database/scope';
import type { Tables } from '#platform/database/tables';
import { hashOf, newSecret } from '#platform/secrets';
import { after, DAY } from '#platform/time';

type Link = Tables['links'];

const KINDS: Record<Link['purpose'], { screen: string; lifetime: number }> = {
  invite: { screen: 'join', lifetime: 14 * DAY },
  signUp: { screen: 'join', lifetime: 2 * DAY },
  reset: { screen: 'reset', lifetime: DAY },
};

/** Makes a one-use link. Its token sits in the fragment, which browsers send to no server. */
export async function makeLink(
  db: Transaction,
  app: App,
  link: Pick<Link, 'purpose'> & Partial<Pick<Link, 'memberId' | 'userId' | 'makerMemberId'>>,
) {
  const { token, hash } = newSecret();
  const { screen, lifetime } = KINDS[link.purpose];
  await db.unscoped
    .insertInto('links')
    .values({ ...link, hash, expiresAt: after(app.clock(), lifetime) })
    .execute();
  return { token, url: `${app.publicUrl()}/${screen}#${token}` };
}

export async function spendLink(db: Transaction, token: string, purposes: Link['purpose'][], now: Date): Promise<Link> {
  const link = await db.unscoped
    .deleteFrom('links')
    .where('hash', '=', hashOf(token))
    .where('purpose', 'in', purposes)
    .where('expiresAt', '>', now.toISOString())
    .returningAll()
    .executeTakeFirst();
  if (!link) throw accountFaults.linkDead();
  return link;
}
