import { randomUUID } from 'node:crypto';
import type { Tokens } from '@rollbook/core/accounts/schema';
import { faults } from '@rollbook/core/shared/faults';
import type { Transaction } from '#platform/database/scope';
import { hashOf, newSecret } from '#platform/secrets';
import { after, DAY, MINUTE } from '#platform/time';

const ACCESS_LIFETIME = 15 * MINUTE;
/** Counted from the last refresh. */
export const SESSION_LIFETIME = 30 * DAY;

async function issueAccessToken({ unscoped }: Transaction, sessionId: string, now: Date) {
  const { token, hash } = newSecret();
  await unscoped
    .insertInto('accessTokens')
    .values({ hash, sessionId, expiresAt: after(now, ACCESS_LIFETIME) })
    .execute();
  return token;
}

export async function startSession(db: Transaction, userId: string, now: Date): Promise<Required<Tokens>> {
  const id = randomUUID();
  const refresh = newSecret();
  await db.unscoped
    .insertInto('sessions')
    .values({ id, userId, refreshHash: refresh.hash, expiresAt: after(now, SESSION_LIFETIME) })
    .execute();
  return { userId, accessToken: await issueAccessToken(db, id, now), refreshToken: refresh.token };
}

/** The refresh token stays the same, so a reply that is lost on the way signs nobody out. */
export async function refreshSession(db: Transaction, refreshToken: string, now: Date): Promise<Required<Tokens>> {
  const session = await db.unscoped
    .updateTable('sessions')
    .set({ expiresAt: after(now, SESSION_LIFETIME) })
    .where('refreshHash', '=', hashOf(refreshToken))
    .where('expiresAt', '>', now.toISOString())
    .returning(['id', 'userId'])
    .executeTakeFirst();
  if (!session) throw faults.unauthorized();
  await db.unscoped
    .deleteFrom('accessTokens')
    .where('sessionId', '=', session.id)
    .where('expiresAt', '<', now.toISOString())
    .execute();
  return { userId: session.userId, accessToken: await issueAccessToken(db, session.id, now), refreshToken };
}

export async function endSession(db: Transaction, refreshToken: string) {
  await db.unscoped.deleteFrom('sessions').where('refreshHash', '=', hashOf(refreshToken)).execute();
}

/** Signs an account out everywhere. Publish `workspace.changed` too, which closes its sockets. */
export async function endSessionsOf(db: Transaction, userId: string) {
  await db.unscoped.deleteFrom('sessions').where('userId', '=', userId).execute();
}
