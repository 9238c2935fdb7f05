import { refreshDevices } from '#features/deletion/devices';
import { closeInstitution, requestForAccount, requestForChild, requestForParent } from '#features/deletion/hide';
import type { RequestRow } from '#features/deletion/store';
import { features } from '#features/index';
import { WriteScope, type Transaction } from '#platform/database/scope';

const TABLES = { institution: 'institutions', account: 'users', child: 'children', parent: 'parents' } as const;

/** Hides the subject as its request once did. */
async function hideAgain(db: Transaction, { kind, subjectId, institutionId }: RequestRow, now: Date) {
  const erasures = features.flatMap((feature) => feature.erasure ?? []).reverse();
  const within = (id: string) => ({ db: new WriteScope(db, id), erasures, now });
  if (kind === 'institution') return closeInstitution(within(subjectId));
  if (kind === 'account') {
    const users = db.unscoped.selectFrom('users').select(['id as userId', 'name', 'email', 'language']);
    const user = await users.where('id', '=', subjectId).executeTakeFirstOrThrow();
    await db.unscoped.updateTable('members').set({ status: 'removed' }).where('userId', '=', subjectId).execute();
    return requestForAccount(
      { db, erasures, now },
      { ...user, sessionId: '', staff: null },
      { eraseInstitution: false },
    );
  }
  // A request that has lost its institution goes with that institution's own.
  if (!institutionId) return;
  const hiding = within(institutionId);
  await (kind === 'child' ? requestForChild : requestForParent)(hiding, subjectId);
  await refreshDevices(hiding.db);
}

/** Records a request again with its own dates, so that whoever had been erased is erased as soon as the server starts. */
async function replay(db: Transaction, request: RequestRow, now: Date) {
  const { kind, subjectId, requestedAt, eraseAt } = request;
  const exists = (table: (typeof TABLES)[keyof typeof TABLES], id: string) =>
    db.unscoped.selectFrom(table).select('id').where('id', '=', id).executeTakeFirst();
  if (!(await exists(TABLES[kind], subjectId))) return;
  const shownAt = request.institutionId && (await exists('institutions', request.institutionId));
  const redate = () =>
    db.unscoped
      .updateTable('deletionRequests')
      .set({ requestedAt, eraseAt, claimedUntil: requestedAt, institutionId: shownAt ? shownAt.id : undefined })
      .where('subjectId', '=', subjectId)
      .where('status', '=', 'open')
      .returning('id')
      .executeTakeFirst();
  if (await redate()) return;
  await hideAgain(db, request, now);
  await redate();
}

export async function readDeletions(db: Transaction, now: Date) {
  const requests = await db.unscoped.selectFrom('deletionRequests').selectAll().orderBy('requestedAt').execute();
  async function replayAll(...kinds: RequestRow['kind'][]) {
    for (const kind of kinds) for (const request of requests) if (request.kind === kind) await replay(db, request, now);
  }
  return { ofInstitutions: () => replayAll('institution'), ofPeople: () => replayAll('child', 'parent', 'account') };
}
