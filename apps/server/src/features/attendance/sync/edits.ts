import { isDayEdit, type Edit, type EditReply } from '@rollbook/core/attendance/edit-schema';
import { attendanceFaults } from '@rollbook/core/attendance/schema';
import { Fault } from '@rollbook/core/shared/faults';
import type { App } from '#platform/app';
import type { Scope, WriteScope } from '#platform/database/scope';
import type { Staff } from '#platform/http/callers';
import { editDay } from '../register/day-edits';
import { editRequest } from '../requests/decisions';
import { findOutcome, storeRefusal, withNames, type Applied } from './outcomes';

const replyOf = async (db: Scope, { id }: Edit, { outcome, ...current }: Applied): Promise<EditReply> => ({
  id,
  conflicts: await withNames(db, outcome.conflicts),
  refused: outcome.refused,
  ...current,
});

async function applyOrRepeat(db: WriteScope, app: App, caller: Staff, edit: Edit, now: Date) {
  const applied = isDayEdit(edit) ? editDay(db, caller, edit, now) : editRequest(db, app, caller, edit, now);
  return replyOf(db, edit, await applied);
}

/**
 * Applies an edit once. A repeat answers with the first outcome and the current records. A refusal is final too, or a
 * stray copy could apply once its cause has gone, over marks that its author has made since.
 */
export async function applyEdit(app: App, caller: Staff, edit: Edit, now: Date): Promise<EditReply> {
  if (edit.userId && edit.userId !== caller.userId) throw attendanceFaults.notYourEdit();
  const { institutionId, userId } = caller;
  const attempt = () => app.database.write(institutionId, (db) => applyOrRepeat(db, app, caller, edit, now));
  return attempt().catch(async (error: unknown) => {
    if (!(error instanceof Fault)) throw error;
    if (await app.database.write(institutionId, (db) => storeRefusal(db, userId, edit.id, error, now))) throw error;
    // An edit that was stored before its author lost the class must not be reported as refused.
    const db = app.database.read(institutionId);
    const outcome = error.status === 403 && (await findOutcome(db, userId, edit.id));
    return outcome ? replyOf(db, edit, { outcome, records: [], marks: [], requests: [], versions: {} }) : attempt();
  });
}
