import { accountFaults } from '@rollbook/core/accounts/schema';
import { institutionFaults } from '@rollbook/core/institution/schema';
import { WriteScope, type Transaction } from '#platform/database/scope';
import type { Account } from '#platform/http/callers';
import { dropMail } from '#platform/outbox/mail-state';
import { acceptSignUpLink } from './founders';
import { INVITE_MAIL, readLink, spendLink } from './links';

declare module '#platform/database/changes' {
  interface Changes {
    /** An account with this address is about to take up an invitation. */
    memberJoining: { memberId: string; email: string };
  }
}

/** The link is the proof, so the account's address may differ from the invited one. The staff list then shows it. */
export async function acceptInvitation(
  transaction: Transaction,
  token: string,
  { userId, email }: Pick<Account, 'userId' | 'email'>,
  now: Date,
) {
  const { institutionId } = await readLink(transaction, token, now);
  if (!institutionId) throw accountFaults.linkDead();
  const db = new WriteScope(transaction, institutionId);
  await db.lock('institutions', institutionId);
  // Writing the account's row makes two joins of one account take turns.
  await db.unscoped.updateTable('users').set({ email }).where('id', '=', userId).execute();
  const { memberId } = await spendLink(db, token, 'invite', now);
  if (!memberId) throw accountFaults.linkDead();

  const active = db.unscoped.selectFrom('members').select('id').where('status', '=', 'active');
  if (await active.where('userId', '=', userId).executeTakeFirst()) throw institutionFaults.alreadyMember();
  await db.announce('memberJoining', { memberId, email });
  await db.update('members').set({ userId, email, status: 'active' }).where('id', '=', memberId).execute();
  await dropMail(db, INVITE_MAIL, memberId);
  db.publish({ type: 'workspace.changed' });
}

/** Uses up an invitation or a sign-up link. */
export async function acceptLink(
  db: Transaction,
  token: string,
  account: Pick<Account, 'userId' | 'email'>,
  now: Date,
) {
  if ((await readLink(db, token, now)).purpose === 'invite') await acceptInvitation(db, token, account, now);
  else await acceptSignUpLink(db, token, account.userId, now);
}
