import type { Conflict, EditReply, Refusal } from '@rollbook/core/attendance/edit-schema';
import { unique } from '@rollbook/core/shared/collections';
import { Fault } from '@rollbook/core/shared/faults';
import { namesOfUsers } from '#features/accounts/users';
import { prepared } from '#platform/database/prepared';
import type { Scope, WriteScope } from '#platform/database/scope';

/** What an edit met. It names colleagues by id, so that erasing an account leaves no name behind. */
export interface Outcome {
  conflicts: { conflict: Conflict; byUserId: string | null }[];
  refused: Refusal[];
  /** Set when the whole edit was refused. */
  fault?: Pick<Fault, 'status' | 'code' | 'fields'>;
}

/** An edit's outcome, with the present state of what it touched. */
export type Applied = Pick<EditReply, 'records' | 'marks' | 'requests' | 'versions'> & { outcome: Outcome };

const find = prepared((db, args: { userId: string; id: string }) =>
  db.from('attendanceEdits').select('outcome').where('userId', '=', args.userId).where('id', '=', args.id),
);

const insertIfNew = prepared((db, args: { userId: string; id: string; outcome: string | null; at: string }) =>
  db
    .insertInto('attendanceEdits', [{ userId: args.userId, id: args.id, outcome: args.outcome, at: args.at }])
    .onConflict((conflict) => conflict.doNothing())
    .returning('id'),
);

/** The outcome of an edit that was applied before. One that was refused before is refused again. */
export async function findOutcome(db: Scope, userId: string, id: string): Promise<Outcome | undefined> {
  const [row] = await find(db, { userId, id });
  const outcome: Outcome | undefined =
    row && (row.outcome ? (JSON.parse(row.outcome) as Outcome) : { conflicts: [], refused: [] });
  if (outcome?.fault) throw new Fault(outcome.fault.status, outcome.fault.code, { fields: outcome.fault.fields });
  return outcome;
}

/** False when the edit has an outcome already. */
export async function storeRefusal(
  db: WriteScope,
  userId: string,
  id: string,
  { status, code, fields }: Fault,
  now: Date,
) {
  const outcome: Outcome = { conflicts: [], refused: [], fault: { status, code, fields } };
  return (await insertIfNew(db, { userId, id, outcome: JSON.stringify(outcome), at: now.toISOString() })).length > 0;
}

/** Notes a new edit as having gone through, which `storeOutcome` may amend. For a repeat it gives the first outcome. */
export async function claimEdit(db: WriteScope, userId: string, id: string, now: Date) {
  const claimed = await insertIfNew(db, { userId, id, outcome: null, at: now.toISOString() });
  return claimed.length > 0 ? undefined : findOutcome(db, userId, id);
}

export async function storeOutcome(db: WriteScope, userId: string, id: string, outcome: Outcome) {
  if (outcome.conflicts.length + outcome.refused.length === 0) return;
  await db
    .update('attendanceEdits')
    .set({ outcome: JSON.stringify(outcome) })
    .where((eb) => eb.and({ userId, id }))
    .execute();
}

export async function withNames(db: Scope, conflicts: Outcome['conflicts']): Promise<Conflict[]> {
  const names = await namesOfUsers(db, unique(conflicts.flatMap((each) => each.byUserId ?? [])));
  return conflicts.map(({ conflict, byUserId }) =>
    'byName' in conflict ? { ...conflict, byName: names.get(byUserId) ?? null } : conflict,
  );
}
