import { translator } from '@rollbook/core/locales/translator';
import { staffFaults, type InvitedMember } from '@rollbook/core/staff/schema';
import { dropLinks, INVITE_MAIL, makeLink } from '#features/accounts/links';
import type { App } from '#platform/app';
import type { Changes } from '#platform/database/changes';
import { WriteScope } from '#platform/database/scope';
import type { Staff } from '#platform/http/callers';
import { queueMail } from '#platform/outbox/mail';
import { dropMail } from '#platform/outbox/mail-state';
import { getMember } from './queries';
import { removeMember } from './service';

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
  const t = translator('inviteMail', caller.language);
  const values = { name: caller.name, institution: (await db.institution()).name, url };
  // The mail of a link that was purged would otherwise pass for this one's.
  await dropMail(db, INVITE_MAIL, memberId);
  await queueMail(db, app, [
    { topic: INVITE_MAIL, subjectId: memberId, to: email, subject: t('subject', values), text: t('text', values) },
  ]);
  return { ...(await getMember(db, app.clock(), memberId)), inviteToken: token, inviteUrl: url };
}

/** Somebody who joins under another address needs no invitation that was sent to that one. */
export async function withdrawSecondInvitation(db: WriteScope, { memberId, email }: Changes['memberJoining']) {
  const secondInvitation = await db
    .from('members')
    .selectAll()
    .where('email', '=', email)
    .where('status', '=', 'invited')
    .where('id', '<>', memberId)
    .executeTakeFirst();
  if (secondInvitation) await removeMember(db, secondInvitation);
}
