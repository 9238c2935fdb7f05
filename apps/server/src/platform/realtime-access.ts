import { chunks } from '@rollbook/core/shared/collections';
import type { App } from './app';
import type { WriteScope } from './database/scope';
import { findAccount, findAccountOfSession, findParent, type Account } from './http/callers';

/** Keeps a signal well inside the 8,000 bytes that PostgreSQL's NOTIFY carries. */
const PARENTS_PER_SIGNAL = 150;

export const room = {
  staff: (institutionId: string) => `staff ${institutionId}`,
  managers: (institutionId: string) => `managers ${institutionId}`,
  teachers: (institutionId: string, classId: string) => `teachers ${institutionId} ${classId}`,
  parent: (parentId: string) => `parent ${parentId}`,
  session: (sessionId: string) => `session ${sessionId}`,
};

/** What a socket may hear. */
export interface Access {
  institutionId: string;
  /** The room that holds the sockets of this one sign-in or parent. */
  own: string;
  shared: string[];
  /** Looks the access up again, and gives nothing once it has ended. */
  renew: () => Promise<Access | undefined>;
}

/** A member's socket outlives its short-lived token, and ends with the sign-in or the membership. */
async function memberAccess(app: App, account: Account | undefined): Promise<Access | undefined> {
  if (!account?.staff) return undefined;
  const { role, memberId, institutionId } = account.staff;
  const taught = app.database.read(institutionId).from('classTeachers').select('classId');
  const classes =
    role === 'manager'
      ? [room.managers(institutionId)]
      : (await taught.where('memberId', '=', memberId).execute()).map((row) =>
          room.teachers(institutionId, row.classId),
        );
  return {
    institutionId,
    own: room.session(account.sessionId),
    shared: [room.staff(institutionId), ...classes],
    renew: async () => memberAccess(app, await findAccountOfSession(app.database, account.sessionId)),
  };
}

/** A parent is in no class's room, so the events of a register never have to consider parents. */
async function parentAccess(app: App, token: string): Promise<Access | undefined> {
  const parent = await findParent(app.database, token, app.clock());
  if (!parent) return undefined;
  const { institutionId, parentId } = parent;
  return { institutionId, own: room.parent(parentId), shared: [], renew: () => parentAccess(app, token) };
}

/** `token` is a member's access token or the token of a parent's link. */
export async function accessOf(app: App, token: string): Promise<Access | undefined> {
  const account = await findAccount(app.database, token, app.clock());
  return account ? memberAccess(app, account) : parentAccess(app, token);
}

/**
 * Tells these parents' sockets that something of theirs has changed. A parent's link is looked up before every event,
 * so calling this where links end also closes the sockets that were opened with them.
 */
export function tellParents(db: WriteScope, ids: readonly string[]) {
  for (const parentIds of chunks(ids, PARENTS_PER_SIGNAL)) db.publish({ type: 'family.changed', parentIds });
}
