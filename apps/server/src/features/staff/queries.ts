import { groupBy } from '@rollbook/core/shared/collections';
import type { Member } from '@rollbook/core/staff/schema';
import { INVITE_MAIL } from '#features/accounts/links';
import type { Scope } from '#platform/database/scope';
import { found } from '#platform/http/route';
import { mailStates } from '#platform/outbox/mail-state';

/** The invited and active members, or the one with this id. */
export async function listMembers(db: Scope, now: Date, id?: string): Promise<Member[]> {
  const listed = db
    .from('members')
    .where('members.status', '<>', 'removed')
    .$if(id !== undefined, (query) => query.where('members.id', '=', id ?? ''));
  const rows = await listed
    .leftJoin('users', 'users.id', 'members.userId')
    .leftJoin('links', (join) =>
      join.onRef('links.memberId', '=', 'members.id').on('links.expiresAt', '>', now.toISOString()),
    )
    .selectAll('members')
    .select(['users.name', 'links.expiresAt'])
    .orderBy('members.email')
    .execute();
  const taught = groupBy(
    await db.from('classTeachers').selectAll().where('memberId', 'in', listed.select('members.id')).execute(),
    (row) => row.memberId,
  );
  const invited = rows.filter((row) => row.expiresAt).map((row) => row.id);
  const mails = await mailStates(db, INVITE_MAIL, invited);
  return rows.map(({ expiresAt, locationIds, ...member }) => ({
    ...member,
    locationIds: JSON.parse(locationIds) as string[],
    classIds: taught.get(member.id)?.map((row) => row.classId) ?? [],
    invitation: expiresAt ? { expiresAt, mail: mails.get(member.id) ?? null } : null,
  }));
}

export const getMember = async (db: Scope, now: Date, id: string) => found((await listMembers(db, now, id))[0]);
