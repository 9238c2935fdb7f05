import { fullName } from '@rollbook/core/children/names';
import { deletionFaults, type OwnRequest } from '@rollbook/core/deletion/schema';
import { faults } from '@rollbook/core/shared/faults';
import { hideAccount, institutionsOfAccount } from '#features/accounts/erasure';
import { invoicedNames } from '#features/billing/erasure';
import { earlierRecordsOf } from '#features/children/contact-book';
import { childrenOfParents, loadChild } from '#features/children/queries';
import { requireParent } from '#features/contacts/links';
import { getMember } from '#features/staff/queries';
import { removeMember, updateMember } from '#features/staff/service';
import { Scope, WriteScope, type Transaction } from '#platform/database/scope';
import type { Erasure, Hidden, SubjectKind } from '#platform/erasure';
import type { Account } from '#platform/http/callers';
import { found } from '#platform/http/route';
import { forgetQueuedOf } from '#platform/outbox/forget';
import { refreshDevices } from './devices';
import { formerContactsOf } from './former-contacts';
import { addRequest, openRequestFor, requestsIn } from './store';
import { classesOf } from './subject';

/** One transaction, with what the features have declared. */
export interface Hiding<Db = WriteScope> {
  db: Db;
  erasures: Erasure[];
  now: Date;
}

async function hide(
  { db, erasures, now }: Hiding,
  kind: SubjectKind,
  subjectId: string,
  hidden: Hidden,
  locationId?: string,
) {
  for (const erasure of erasures) await erasure.hide?.[kind]?.(db, subjectId, hidden);
  return addRequest(db, { kind, subjectId, institutionId: db.institutionId, locationId, hidden }, now);
}

async function hideParent(hiding: Hiding, id: string, locationId?: string) {
  const { name, email, phone } = await requireParent(hiding.db, id);
  const familyIds = (await childrenOfParents(hiding.db, [id])).map(({ childId }) => childId);
  const formerNames = await invoicedNames(hiding.db, 'parent', id);
  const classIds = await classesOf(hiding.db, familyIds);
  return hide(hiding, 'parent', id, { name, email, phone, familyIds, classIds, formerNames }, locationId);
}

/** Call it under the institution's lock. A repeat answers the first request. */
export async function requestForParent(hiding: Hiding, id: string, locationId?: string) {
  for (const record of await earlierRecordsOf(hiding.db, await requireParent(hiding.db, id)))
    await hideParent(hiding, record.id, locationId);
  return (await openRequestFor(hiding.db, id)) ?? hideParent(hiding, id, locationId);
}

/** Takes a child off every register and list. A contact is kept only for a child, so one with no other child goes too. */
export async function requestForChild(hiding: Hiding, id: string) {
  const { db } = hiding;
  const earlier = await requestsIn(db).where('subjectId', '=', id).where('status', '=', 'open').executeTakeFirst();
  if (earlier) return earlier;

  const child = await loadChild(db, id);
  const { locationId } = await db
    .from('classes')
    .select('locationId')
    .where('id', '=', child.classId)
    .executeTakeFirstOrThrow();
  const siblings = (await childrenOfParents(db, child.parentIds)).filter(({ childId }) => childId !== id);
  for (const parentId of [...child.parentIds, ...(await formerContactsOf(db, child))])
    if (!siblings.some((sibling) => sibling.parentId === parentId))
      await requestForParent(hiding, parentId, locationId);
  const familyIds = siblings.map(({ childId }) => childId);
  const formerNames = await invoicedNames(db, 'child', id);
  const classIds = await classesOf(db, [id, ...familyIds]);
  return hide(hiding, 'child', id, { name: fullName(child), familyIds, classIds, formerNames }, locationId);
}

export async function closeInstitution(hiding: Hiding) {
  const { id, name } = await hiding.db.institution();
  await hide(hiding, 'institution', id, { name });
  await forgetQueuedOf(hiding.db);
}

async function leaveStaff(hiding: Hiding, memberId: string, { successorId, eraseInstitution }: OwnRequest) {
  const { db, now } = hiding;
  await db.lock('institutions', db.institutionId);
  const member = await getMember(db, now, memberId);
  const colleagues = db.from('members').select('id').where('status', '=', 'active').where('id', '<>', memberId);
  if (member.role !== 'manager' && (successorId || eraseInstitution)) throw faults.forbidden();
  if (successorId) {
    const { id } = found(await colleagues.where('id', '=', successorId).executeTakeFirst());
    await updateMember(db, await getMember(db, now, id), { role: 'manager' });
  }
  // An institution that has another manager cannot be erased, whatever the caller confirmed a moment ago.
  if (await colleagues.where('role', '=', 'manager').executeTakeFirst()) await removeMember(db, member);
  else if (eraseInstitution) await closeInstitution(hiding);
  else throw deletionFaults.successorNeeded();
}

export async function requestForAccount(
  { db, erasures, now }: Hiding<Transaction>,
  account: Account,
  choice: OwnRequest,
) {
  const { userId, name, email, staff } = account;
  const classIds = staff ? await classesOf(new Scope(db, staff.institutionId), [userId]) : [];
  if (staff) await leaveStaff({ db: new WriteScope(db, staff.institutionId), erasures, now }, staff.memberId, choice);
  else if (choice.successorId || choice.eraseInstitution) throw faults.forbidden();

  await hideAccount(db, account);
  const earlier = await openRequestFor(db, userId);
  if (earlier) return earlier;
  for (const id of await institutionsOfAccount(db, userId)) await refreshDevices(new WriteScope(db, id));
  const institutionId = staff?.institutionId ?? null;
  return addRequest(db, { kind: 'account', subjectId: userId, institutionId, hidden: { name, email, classIds } }, now);
}
