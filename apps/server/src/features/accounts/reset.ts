import { accountFaults, type passwordResetSchema } from '@rollbook/core/accounts/schema';
import { defineStrings } from '@rollbook/core/shared/strings';
import type { FastifyRequest } from 'fastify';
import type * as z from 'zod';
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

const strings = defineStrings('resetMail', {
  subject: {
    en: 'Choose a new Rollbook password',
    el: 'Ορίστε νέο κωδικό για το Rollbook',
    cs: 'Nastavte si nové heslo do Rollbooku',
    hu: 'Új Rollbook-jelszó beállítása',
  },
  text: {
    en: 'Hello,\n\nOpen this link to choose a new password. It works once, for 24 hours:\n\n{{url}}\n\nIf you did not ask for it, ignore this email. Your password stays as it is.',
    el: 'Γεια σας,\n\nΑνοίξτε τον σύνδεσμο για να ορίσετε νέο κωδικό. Λειτουργεί μία φορά, για 24 ώρες:\n\n{{url}}\n\nΑν δεν το ζητήσατε εσείς, αγνοήστε αυτό το email. Ο κωδικός σας μένει ίδιος.',
    cs: 'Dobrý den,\n\nnové heslo si nastavíte přes tento odkaz. Lze ho použít jednou a platí 24 hodin:\n\n{{url}}\n\nPokud jste o něj nežádali, e-mail ignorujte. Vaše heslo se nemění.',
    hu: 'Üdvözöljük!\n\nÚj jelszót ezen a hivatkozáson állíthat be. Egyszer használható, és 24 óráig érvényes:\n\n{{url}}\n\nHa nem Ön kérte, hagyja figyelmen kívül ezt a levelet. A jelszava nem változik.',
  },
});

/** A link that an operator or a manager hands over. It replaces the account's earlier ones. */
export async function makeResetLink(db: Transaction, app: App, userId: string, makerMemberId?: string) {
  await dropLinks(db, 'userId', userId);
  return makeLink(db, app, { purpose: 'reset', userId, makerMemberId });
}

/** Anybody may ask, so this kills no earlier link, and its answer and limits ignore whether the account exists. */
export async function mailResetLink(app: App, request: FastifyRequest, email: string) {
  if (!canMail(app)) throw accountFaults.noMail();
  await spend(app, LIMITS.resetMailsFromAddress, await addressOf(request));
  await spend(app, LIMITS.resetMailsForAccount, email);
  await app.database.transaction(async (db) => {
    const user = await findUser(db, email);
    if (!user) return;
    const { url } = await makeLink(db, app, { purpose: 'reset', userId: user.id });
    const t = strings.in(user.language);
    await queueMail(db, app, [
      { topic: RESET_MAIL, subjectId: user.id, to: email, subject: t('subject'), text: t('text', { url }) },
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
    // Whoever had the account before may have connected an identity of her own.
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
