import { chunks } from '@rollbook/core/shared/collections';
import type { Transaction } from '#platform/database/scope';

const ROWS_PER_INSERT = 500;

/**
 * Accounts keep their latest passwords, identities and sessions. Every session and reset link that the replaced data
 * cannot vouch for ends, which on an empty installation is all of them. An invitation ends if it is known to have.
 */
export async function readSignIns({ unscoped }: Transaction, knownIds: Set<string>) {
  const memberships = await unscoped.selectFrom('members').select(['userId', 'institutionId']).execute();
  const doubtful = new Set(memberships.filter((each) => !knownIds.has(each.institutionId)).map((each) => each.userId));
  const users = await unscoped.selectFrom('users').select(['id', 'passwordHash']).execute();
  const identities = await unscoped.selectFrom('identities').selectAll().execute();
  const sessions = await unscoped.selectFrom('sessions').selectAll().execute();
  const accessTokens = await unscoped.selectFrom('accessTokens').selectAll().execute();
  const links = unscoped
    .selectFrom('links')
    .leftJoin('members', 'members.id', 'links.memberId')
    .select(['hash', 'purpose', 'institutionId']);
  const liveLinks = new Set(knownIds.size > 0 ? (await links.execute()).map(({ hash }) => hash) : []);

  return async () => {
    for (const { hash, purpose, institutionId } of await links.execute()) {
      const stays = liveLinks.has(hash) || (purpose === 'invite' && !knownIds.has(institutionId ?? ''));
      if (!stays) await unscoped.deleteFrom('links').where('hash', '=', hash).execute();
    }
    await unscoped.deleteFrom('sessions').execute();

    const carried = new Set<string>();
    for (const { id, passwordHash } of users.filter((user) => !doubtful.has(user.id))) {
      const update = unscoped.updateTable('users').set({ passwordHash }).where('id', '=', id);
      if (!(await update.returning('id').executeTakeFirst())) continue;
      carried.add(id);
      await unscoped.deleteFrom('identities').where('userId', '=', id).execute();
    }

    const isCarried = ({ userId }: { userId: string }) => carried.has(userId);
    const sessionIds = new Set(sessions.filter(isCarried).map(({ id }) => id));
    for (const [table, rows] of [
      ['identities', identities.filter(isCarried)],
      ['sessions', sessions.filter(isCarried)],
      ['accessTokens', accessTokens.filter(({ sessionId }) => sessionIds.has(sessionId))],
    ] as const) {
      for (const chunk of chunks<(typeof rows)[number]>(rows, ROWS_PER_INSERT)) {
        const insert = unscoped.insertInto(table).values(chunk);
        await insert.onConflict((conflict) => conflict.doNothing()).execute();
      }
    }
  };
}
