import { randomUUID } from 'node:crypto';
import { getMember } from '#features/staff/queries';
import { removeMember, updateMember } from '#features/staff/service';
import { WriteScope, type Transaction } from '#platform/database/scope';

const membersOf = (db: WriteScope) => db.from('members').selectAll().execute();
type Member = Awaited<ReturnType<typeof membersOf>>[number];

const isManager = ({ role, status }: Member) => role === 'manager' && status === 'active';

async function readInstitution(db: WriteScope, now: Date) {
  const members = await membersOf(db);
  const managers = members.filter(isManager);
  const teaching = await db.from('classTeachers').select(['memberId', 'classId']).execute();
  const accounts = await db.unscoped
    .selectFrom('users')
    .selectAll()
    .where('id', 'in', db.from('members').select('userId').where('role', '=', 'manager').where('status', '=', 'active'))
    .execute();

  /** Where every manager of the backup has since gone, today's managers come along, or nobody could run the place. */
  async function bringManagers() {
    const restored = (await membersOf(db)).filter(isManager);
    if (restored.length === 0 || restored.some(({ id }) => managers.some((manager) => manager.id === id))) return;
    for (const account of accounts) {
      // An earlier account with this address has since been deleted, which freed the address.
      const earlier = db.unscoped.updateTable('users').where('email', '=', account.email).where('id', '<>', account.id);
      await earlier.set({ email: `${randomUUID()}@hidden.invalid` }).execute();
      const insert = db.unscoped.insertInto('users').values(account);
      await insert.onConflict((conflict) => conflict.doNothing()).execute();
    }
    for (const { id, userId, email, role, status } of managers) {
      await db.unscoped
        .updateTable('members')
        .set({ status: 'removed' })
        .where((eb) => eb('userId', '=', userId).or(eb.and({ institutionId: db.institutionId, email })))
        .execute();
      await db
        .insertInto('members', [{ id, userId, email, role, status, locationIds: '[]' }])
        .onConflict((conflict) => conflict.column('id').doUpdateSet({ userId, email, role, status }))
        .execute();
    }
  }

  return async () => {
    await bringManagers();
    for (const restored of await membersOf(db)) {
      if (restored.status === 'removed') continue;
      // An erased account's membership is gone altogether.
      const latest = members.find(({ id }) => id === restored.id);
      if (!latest || latest.status === 'removed') {
        await removeMember(db, restored);
        continue;
      }
      const member = await getMember(db, now, restored.id);
      const classIds = member.classIds.filter((id) =>
        teaching.some(({ memberId, classId }) => memberId === member.id && classId === id),
      );
      const role = latest.role === 'teacher' ? 'teacher' : member.role;
      if (role !== member.role || classIds.length < member.classIds.length)
        await updateMember(db, member, { role, classIds });
    }
  };
}

/** Members stay removed, managers who stepped down stay teachers, and teachers stay out of the classes that they left. */
export async function readStaff(db: Transaction, knownIds: Set<string>, now: Date) {
  const steps = new Map<string, () => Promise<void>>();
  for (const id of knownIds) steps.set(id, await readInstitution(new WriteScope(db, id), now));
  return async () => {
    for (const { id } of await db.unscoped.selectFrom('institutions').select('id').execute()) await steps.get(id)?.();
  };
}
