import { deletionFaults, type OwnRequest } from '@rollbook/core/deletion/schema';
import { faults } from '@rollbook/core/shared/faults';
import { dropLinks } from '#features/accounts/links';
import { dropIdentity } from '#features/accounts/oidc/identities';
import { endSessionsOf } from '#features/accounts/sessions';
import { getMember } from '#features/staff/queries';
import { removeMember, updateMember } from '#features/staff/service';
import { WriteScope, type Transaction } from '#platform/database/scope';
import type { Account } from '#platform/http/callers';
import { found } from '#platform/http/route';
import { refreshDevices } from './devices';
import { forgetMail, NO_NAME } from './hiding';
import { addRequest, openRequestFor } from './store';

/** Ends everybody's access, and switches off the modules, which stops plans and reminders. */
async function closeInstitution(db: WriteScope, now: Date) {
  const { institutionId } = db;
  const active = db.from('members').where('status', '=', 'active');
  await db.unscoped.deleteFrom('sessions').where('userId', 'in', active.select('members.userId')).execute();
  const memberIds = db.from('members').select('members.id');
  await db.unscoped
    .deleteFrom('links')
    .where((eb) => eb('memberId', 'in', memberIds).or('makerMemberId', 'in', memberIds))
    .execute();
  await db.update('members').set({ status: 'removed' }).execute();
  await db.update('parents').set({ linkHash: null, linkMakerId: null }).execute();
  await db.unscoped.updateTable('institutions').set({ enabledModules: '[]' }).where('id', '=', institutionId).execute();
  await db.unscoped
    .deleteFrom('outbox')
    .where('status', '=', 'queued')
    .where('institutionId', '=', institutionId)
    .execute();
  const { name } = await db.institution();
  await addRequest(db, { kind: 'institution', subjectId: institutionId, institutionId, hidden: { name } }, now);
}

async function leaveStaff(db: WriteScope, memberId: string, { successorId, eraseInstitution }: OwnRequest, now: Date) {
  await db.lock('institutions', db.institutionId);
  const member = await getMember(db, now, memberId);
  const colleagues = db.from('members').select('id').where('status', '=', 'active').where('id', '<>', memberId);
  if (member.role !== 'manager' && (successorId || eraseInstitution)) throw faults.forbidden();
  if (successorId) {
    const { id } = found(await colleagues.where('id', '=', successorId).executeTakeFirst());
    await updateMember(db, await getMember(db, now, id), { role: 'manager' });
  }
  // An institution that has another manager is not hers to erase, whatever she confirmed a moment ago.
  if (await colleagues.where('role', '=', 'manager').executeTakeFirst()) await removeMember(db, member);
  else if (eraseInstitution) await closeInstitution(db, now);
  else throw deletionFaults.successorNeeded();
}

/** Ends an account's access and hides its profile, in every institution that it has been a member of. */
export async function requestForAccount(db: Transaction, account: Account, choice: OwnRequest, now: Date) {
  const { userId, name, email, staff } = account;
  if (staff) await leaveStaff(new WriteScope(db, staff.institutionId), staff.memberId, choice, now);
  else if (choice.successorId || choice.eraseInstitution) throw faults.forbidden();

  await dropIdentity(db, userId);
  const noEmail = `${userId}@hidden.invalid`;
  await db.unscoped
    .updateTable('users')
    .set({ name: NO_NAME, email: noEmail, passwordHash: null })
    .where('id', '=', userId)
    .execute();
  const earlier = await openRequestFor(db, userId);
  if (earlier) return earlier;
  await dropLinks(db, 'userId', userId);
  await endSessionsOf(db, userId);

  // Invitations that were withdrawn hold her address too.
  const memberships = await db.unscoped
    .updateTable('members')
    .set({ email: noEmail })
    .where((eb) => eb('userId', '=', userId).or(eb.and({ email, status: 'removed' as const })))
    .returning(['id', 'institutionId', 'userId'])
    .execute();
  await forgetMail(db, [userId, ...memberships.map(({ id }) => id)]);
  for (const each of memberships) if (each.userId) await refreshDevices(new WriteScope(db, each.institutionId));
  const institutionId = staff?.institutionId ?? null;
  return addRequest(db, { kind: 'account', subjectId: userId, institutionId, hidden: { name, email } }, now);
}
