import { randomUUID } from 'node:crypto';
import { unique } from '@rollbook/core/shared/collections';
import { faults } from '@rollbook/core/shared/faults';
import { staffFaults, type invitationSchema, type Member } from '@rollbook/core/staff/schema';
import type * as z from 'zod';
import type { WriteScope } from '#platform/database/scope';

async function requireAll(db: WriteScope, table: 'locations' | 'classes', ids: string[]) {
  const rows = ids.length > 0 ? await db.from(table).select('id').where('id', 'in', ids).execute() : [];
  if (rows.length !== ids.length) throw faults.notFound();
}

export async function addMember(
  db: WriteScope,
  { email, role, ...given }: z.output<typeof invitationSchema>,
): Promise<Member> {
  const [locationIds, classIds] = [unique(given.locationIds), unique(given.classIds)];
  await requireAll(db, 'locations', locationIds);
  await requireAll(db, 'classes', classIds);
  const member = { id: randomUUID(), userId: null, email, role, status: 'invited' as const };
  const added = await db
    .insertInto('members', [{ ...member, locationIds: JSON.stringify(locationIds) }])
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!added) throw staffFaults.alreadyOnStaff({ field: 'email' });
  await db.insert(
    'classTeachers',
    classIds.map((classId) => ({ classId, memberId: member.id })),
  );
  db.publish({ type: 'workspace.changed' });
  return { ...member, institutionId: db.institutionId, name: null, locationIds, classIds };
}
