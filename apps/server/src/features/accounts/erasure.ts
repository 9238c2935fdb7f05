import { unique } from '@rollbook/core/shared/collections';
import type { App } from '#platform/app';
import type { Connection, Transaction } from '#platform/database/scope';
import { deleteReferring, NO_NAME } from '#platform/erasure';
import type { Account } from '#platform/http/callers';
import { forgetMessages } from '#platform/outbox/forget';
import { dropLinks } from './links';
import { dropIdentity } from './oidc/identities';
import { endSessionsOf } from './sessions';

// An account belongs to no one institution, so its own steps stand apart from those that features declare.

export const institutionsOfAccount = async ({ unscoped }: Connection, userId: string) =>
  unique(
    (await unscoped.selectFrom('members').select('institutionId').where('userId', '=', userId).execute()).map(
      (each) => each.institutionId,
    ),
  );

/** Ends an account's access and hides its profile, in every institution that it has been a member of. */
export async function hideAccount(db: Transaction, { userId, email }: Pick<Account, 'userId' | 'email'>) {
  await dropIdentity(db, userId);
  const noEmail = `${userId}@hidden.invalid`;
  await db.unscoped
    .updateTable('users')
    .set({ name: NO_NAME, email: noEmail, passwordHash: null })
    .where('id', '=', userId)
    .execute();
  await dropLinks(db, 'userId', userId);
  await endSessionsOf(db, userId);
  // Invitations that were withdrawn hold the address too.
  const memberships = await db.unscoped
    .updateTable('members')
    .set({ email: noEmail })
    .where((eb) => eb('userId', '=', userId).or(eb.and({ email, status: 'removed' as const })))
    .returning('id')
    .execute();
  await forgetMessages(db, [userId, ...memberships.map(({ id }) => id)]);
}

export const eraseAccount = (app: App, userId: string) => deleteReferring(app, ['users', 'id'], userId);
