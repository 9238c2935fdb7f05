import { accountFaults } from '@rollbook/core/accounts/schema';
import { institutionFaults } from '@rollbook/core/institution/schema';
import { defineStrings } from '@rollbook/core/shared/strings';
import { staffFaults, type InvitedMember } from '@rollbook/core/staff/schema';
import { dropLinks, INVITE_MAIL, makeLink, readLink, spendLink } from '#features/accounts/links';
import type { App } from '#platform/app';
import { WriteScope, type Transaction } from '#platform/database/scope';
import type { Account, Staff } from '#platform/http/callers';
import { queueMail } from '#platform/outbox/mail';
import { dropMail } from '#platform/outbox/mail-state';
import { getMember } from './queries';
import { removeMember } from './service';

const strings = defineStrings('inviteMail', {
  subject: {
    en: 'Join {{institution}} on Rollbook',
    el: 'Πρόσκληση στο Rollbook: {{institution}}',
    cs: 'Pozvánka do Rollbooku: {{institution}}',
    hu: 'Meghívó a Rollbookba: {{institution}}',
  },
  text: {
    en: 'Hello,\n\n{{name}} invites you to the staff of {{institution}}. Open this link to join. It works once, for 14 days:\n\n{{url}}',
    el: 'Γεια σας,\n\nΟ/Η {{name}} σας προσκαλεί στο προσωπικό της μονάδας «{{institution}}». Ανοίξτε τον σύνδεσμο για να αποδεχτείτε. Λειτουργεί μία φορά, για 14 ημέρες:\n\n{{url}}',
    cs: 'Dobrý den,\n\n{{name}} vás zve mezi zaměstnance instituce {{institution}}. Pozvánku přijmete přes tento odkaz. Lze ho použít jednou a platí 14 dní:\n\n{{url}}',
    hu: 'Üdvözöljük!\n\n{{name}} meghívja Önt munkatársnak ide: {{institution}}. Ezen a hivatkozáson csatlakozhat. Egyszer használható, és 14 napig érvényes:\n\n{{url}}',
  },
});

/** Replaces an invited member's link, and mails it in the manager's language where the server can. */
export async function sendInvitation(
  db: WriteScope,
  app: App,
  caller: Staff,
  memberId: string,
): Promise<InvitedMember> {
  const { status, email } = await getMember(db, app.clock(), memberId);
  if (status !== 'invited') throw staffFaults.alreadyJoined();
  await dropLinks(db, 'memberId', memberId);
  const { token, url } = await makeLink(db, app, { purpose: 'invite', memberId, makerMemberId: caller.memberId });
  const t = strings.in(caller.language);
  const values = { name: caller.name, institution: (await db.institution()).name, url };
  // The mail of a link that was purged would otherwise pass for this one's.
  await dropMail(db, INVITE_MAIL, memberId);
  await queueMail(db, app, [
    { topic: INVITE_MAIL, subjectId: memberId, to: email, subject: t('subject', values), text: t('text', values) },
  ]);
  return { ...(await getMember(db, app.clock(), memberId)), inviteToken: token, inviteUrl: url };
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
  const secondInvitation = await db
    .from('members')
    .selectAll()
    .where('email', '=', email)
    .where('status', '=', 'invited')
    .where('id', '<>', memberId)
    .executeTakeFirst();
  if (secondInvitation) await removeMember(db, secondInvitation);

  await db.update('members').set({ userId, email, status: 'active' }).where('id', '=', memberId).execute();
  await dropMail(db, INVITE_MAIL, memberId);
  db.publish({ type: 'workspace.changed' });
}
