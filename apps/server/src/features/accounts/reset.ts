import type * as z from 'zod';
import { accountFaults, type passwordResetSchema } from '@rollbook/core/accounts/schema';
import { translator } from '@rollbook/core/locales/translator';
import type { FastifyRequest } from 'fastify';
import type { App } from '#platform/app';
import type { Transaction } from '#platform/database/scope';
import { canMail, queueMail } from '#platform/outbox/mail';
import { addressOf, spend } from '#platform/rate-limit';
import { LIMITS } from './limits';
import { dropLinks, makeLink, readLink, RESET_MAIL, spendLink } from './links';
import { dropIdentity } from './oidc/identities';
import { hashPassword } from './passwords';
import { endSessionsOf, startSession } from './sessions';
import { findUser } from './users';

/** A link that an operator or a manager hands over. It replaces the account's earlier ones. */
export async function makeResetLink(db: Transaction, app: App, userId: string, makerMemberId?: string) {
  await dropLinks(db, 'userId', userId);
  return makeLink(db, app, { purpose: 'reset', userId, makerMemberId });
}

/** Anybody may ask, so this kills no earlier link, and its answer and limits ignore whether the account exists. */
export async function mailResetLink(app: App, request: FastifyRequest, email: string) {
  if (!canMail(app)) throw accountFaults.noMail();
  await spend(app, LIMITS.resetMailsFromAddress, addressOf(request));
  await spend(app, LIMITS.resetMailsForAccount, email);
  await app.database.transaction(async (db) => {
    const user = await findUser(db, email);
    if (!user) return;
    const { url } = await makeLink(db, app, { purpose: 'reset', userId: user.id });
    const t = translator('resetMail', user.language);
    await queueMail(db, app, [
      {
        topic: RESET_MAIL,
        urgent: true,
        subjectId: user.id,
        to: email,
        subject: t('subject'),
        text: t('text', { url }),
      },
    ]);
  });
}

export async function resetPassword(app: App, { token, password }: z.output<typeof passwordResetSchema>) {
  const now = app.clock();
  // Hashing is slow, so only the holder of a live link gets that far.
  if ((await readLink(app.database, token, now)).purpose !== 'reset') throw accountFaults.linkDead();
  const passwordHash = await hashPassword(password);
  return app.database.transaction(async (db) => {
    const { userId } = await spendLink(db, token, 'reset', now);
    if (!userId) throw accountFaults.linkDead();
    await db.unscoped.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
    await dropLinks(db, 'userId', userId);
    // Whoever had the account before may have connected another identity.
    await dropIdentity(db, userId);
    await endSessionsOf(db, userId);
    const member = await db.unscoped
      .selectFrom('members')
      .select('institutionId')
      .where('userId', '=', userId)
      .where('status', '=', 'active')
      .executeTakeFirst();
    if (member) db.notify({ ...member, event: { type: 'workspace.changed' } });
    return startSession(db, userId, now);
  });
}
