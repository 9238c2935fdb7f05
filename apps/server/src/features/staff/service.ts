import { randomUUID } from 'node:crypto';
import { unique } from '@rollbook/core/shared/collections';
import { faults } from '@rollbook/core/shared/faults';
import { staffFaults, type Assignment, type Member } from '@rollbook/core/staff/schema';
import { dropLinks } from '#features/accounts/links';
import { endSessionsOf } from '#features/accounts/sessions';
import { visibleClasses } from '#features/classes/access';
import { touchClasses } from '#features/classes/versions';
import { endLinksMadeBy } from '#features/contacts/links';
import type { WriteScope } from '#platform/database/scope';
import type { Staff } from '#platform/http/callers';

declare module '#platform/database/changes' {
  interface Changes {
    /** A member who stays on the staff can no longer see these classes. */
    classesWithdrawn: { memberId: string; classIds: string[] };
  }
}

const managers = (db: WriteScope) =>
  db.from('members').select('id').where('role', '=', 'manager').where('status', '=', 'active');

/** Changes to an institution's staff take turns, and a caller who lost the manager's role while waiting is refused. */
export async function lockStaff(db: WriteScope, caller: Staff) {
  await db.lock('institutions', db.institutionId);
  if (!(await managers(db).where('id', '=', caller.memberId).executeTakeFirst())) throw faults.forbidden();
}

async function requireAll(db: WriteScope, table: 'locations' | 'classes', given: string[]) {
  const ids = unique(given);
  const rows = ids.length > 0 ? await db.from(table).select('id').where('id', 'in', ids).execute() : [];
  if (rows.length !== ids.length) throw faults.notFound();
  return ids;
}

async function assign(db: WriteScope, memberId: string, { role, locationIds, classIds }: Assignment) {
  const locations = await requireAll(db, 'locations', locationIds);
  const classes = await requireAll(db, 'classes', classIds);
  await db
    .update('members')
    .set({ role, locationIds: JSON.stringify(locations) })
    .where('id', '=', memberId)
    .execute();
  await db.delete('classTeachers').where('memberId', '=', memberId).execute();
  await db.insert(
    'classTeachers',
    classes.map((classId) => ({ classId, memberId })),
  );
  db.publish({ type: 'workspace.changed' });
}

/** A manager has seen the links that they made, so those end with the role. */
async function stepDown(db: WriteScope, { id, role }: Pick<Member, 'id' | 'role'>) {
  if (role !== 'manager') return;
  if (!(await managers(db).where('id', '<>', id).executeTakeFirst())) throw staffFaults.lastManager();
  await dropLinks(db, 'makerMemberId', id);
  await endLinksMadeBy(db, id);
}

/** An id that is already stored is a repeat, whose invitation gives way to this one: the form may have been changed since. */
export async function addMember(
  db: WriteScope,
  { id = randomUUID(), email, ...assignment }: Assignment & { id?: string; email: string },
) {
  if (await db.isStored('members', id)) {
    await dropLinks(db, 'memberId', id);
    await db.delete('members').where('id', '=', id).where('status', '=', 'invited').execute();
  }
  const added = await db
    .insertInto('members', [{ id, userId: null, email, role: assignment.role, status: 'invited', locationIds: '[]' }])
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!added) throw staffFaults.alreadyOnStaff({ field: 'email' });
  await assign(db, id, assignment);
  return id;
}

export async function updateMember(db: WriteScope, member: Member, changes: Partial<Assignment>) {
  if (changes.role === 'teacher') await stepDown(db, member);
  const visibleAs = async (role: Member['role']) =>
    (await visibleClasses(db, { role, memberId: member.id }).select('classes.id').execute()).map(({ id }) => id);
  const before = await visibleAs(member.role);
  await assign(db, member.id, { ...member, ...changes });
  const after = new Set(await visibleAs(changes.role ?? member.role));
  const classIds = before.filter((id) => !after.has(id));
  if (classIds.length > 0) await db.announce('classesWithdrawn', { memberId: member.id, classIds });
}

/** The row stays, as the author of the member's marks. Ending the sessions also makes the member's devices wipe their copies. */
export async function removeMember(db: WriteScope, member: Pick<Member, 'id' | 'role' | 'userId'>) {
  await stepDown(db, member);
  await db.update('members').set({ status: 'removed' }).where('id', '=', member.id).execute();
  await db.delete('classTeachers').where('memberId', '=', member.id).execute();
  const lessons = await db.from('slots').select('classId').where('teacherId', '=', member.id).execute();
  await touchClasses(
    db,
    lessons.map((lesson) => lesson.classId),
  );
  await dropLinks(db, 'memberId', member.id);
  if (member.userId) {
    await dropLinks(db, 'userId', member.userId);
    await endSessionsOf(db, member.userId);
  }
  db.publish({ type: 'workspace.changed' });
}
