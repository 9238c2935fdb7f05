import type { Language } from '@rollbook/core/locales/languages';
import type { ModuleName } from '@rollbook/core/shared/modules';
import type { Role } from '@rollbook/core/staff/schema';
import { sql } from 'kysely';
import { prepared } from '../database/prepared';
import type { Connection } from '../database/scope';
import { hashOf } from '../secrets';

interface Person {
  name: string;
  language: Language;
}

interface Inside {
  institutionId: string;
  modules: ModuleName[];
  /** A member's session id, or the hash of a parent's link. It names the sign-in, and cannot be used as a token. */
  signIn: string;
}

export interface Staff extends Person, Inside {
  userId: string;
  memberId: string;
  role: Role;
}

export interface Account extends Person {
  userId: string;
  sessionId: string;
  email: string;
  /** The active membership, if there is one. */
  staff: Staff | null;
}

export interface ParentCaller extends Person, Inside {
  parentId: string;
}

/** Whoever is signed in to an institution. */
export type Viewer = Staff | ParentCaller;

const accounts = (db: Connection) =>
  db.unscoped
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('members', (join) =>
      join.onRef('members.userId', '=', 'users.id').on((eb) => eb('members.status', '=', sql.lit('active' as const))),
    )
    .leftJoin('institutions', 'institutions.id', 'members.institutionId')
    .select([
      'sessions.id as sessionId',
      'users.id as userId',
      'users.name',
      'users.email',
      'users.language',
      'members.id as memberId',
      'members.role',
      'members.institutionId',
      'institutions.enabledModules',
    ]);

const byAccessToken = prepared((db, args: { hash: string; now: string }) =>
  accounts(db)
    .innerJoin('accessTokens', 'accessTokens.sessionId', 'sessions.id')
    .where('accessTokens.hash', '=', args.hash)
    .where('accessTokens.expiresAt', '>', args.now),
);

const bySession = prepared((db, args: { id: string }) => accounts(db).where('sessions.id', '=', args.id));

function toAccount([row]: Awaited<ReturnType<typeof bySession>>): Account | undefined {
  if (!row) return undefined;
  const { sessionId, userId, name, email, language, memberId, role, institutionId, enabledModules } = row;
  const staff =
    memberId && role && institutionId && enabledModules
      ? {
          userId,
          name,
          language,
          memberId,
          role,
          institutionId,
          modules: JSON.parse(enabledModules) as ModuleName[],
          signIn: sessionId,
        }
      : null;
  return { sessionId, userId, name, email, language, staff };
}

/** Looks the token up on every call, so that a removal or sign-out takes effect at once in every process. */
export const findAccount = async (db: Connection, token: string, now: Date) =>
  toAccount(await byAccessToken(db, { hash: hashOf(token), now: now.toISOString() }));

export const findAccountOfSession = async (db: Connection, id: string) => toAccount(await bySession(db, { id }));

const byParentLink = prepared((db, args: { hash: string; now: string }) =>
  db.unscoped
    .selectFrom('parents')
    .innerJoin('institutions', 'institutions.id', 'parents.institutionId')
    .select(['parents.id', 'parents.name', 'language', 'institutionId', 'inviteStatus', 'enabledModules'])
    .where(
      'parents.id',
      'in',
      db.unscoped
        .selectFrom('parents as main')
        .select('main.id')
        .where('main.linkHash', '=', args.hash)
        .unionAll(
          db.unscoped
            .selectFrom('parentLinks')
            .select('parentId as id')
            .where('hash', '=', args.hash)
            .where((eb) => eb('expiresAt', 'is', null).or('expiresAt', '>', args.now)),
        ),
    ),
);

/** The parent behind any link that works. The first use of one accepts the invitation. */
export const findParent = (db: Connection, token: string, now: Date) => findParentOfLink(db, hashOf(token), now);

export async function findParentOfLink(db: Connection, hash: string, now: Date): Promise<ParentCaller | undefined> {
  const [row] = await byParentLink(db, { hash, now: now.toISOString() });
  if (!row) return undefined;
  if (row.inviteStatus === 'pending') {
    await db.unscoped.updateTable('parents').set({ inviteStatus: 'accepted' }).where('id', '=', row.id).execute();
  }
  const modules = JSON.parse(row.enabledModules) as ModuleName[];
  return {
    parentId: row.id,
    name: row.name,
    language: row.language,
    institutionId: row.institutionId,
    modules,
    signIn: hash,
  };
}
