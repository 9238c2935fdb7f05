import { editSchema, isDayEdit, type EditReply } from '@rollbook/core/attendance/edit-schema';
import {
  MAX_EDITS_PER_SYNC,
  syncApi,
  syncRefusals,
  type ClassChanges,
  type EditResult,
} from '@rollbook/core/attendance/sync/api';
import { Fault } from '@rollbook/core/shared/faults';
import { parseInput } from '@rollbook/core/shared/fields';
import type { App } from '#platform/app';
import type { Staff } from '#platform/http/callers';
import { slowRoute } from '#platform/http/route';
import { changesIn, loadChanges } from './changes';
import { applyEdit } from './edits';

/** Apps that speak an earlier protocol are asked to update. */
const OLDEST_PROTOCOL = 1;

/** Gives the edit's result, and for a day's edit that was applied its whole reply too. */
async function take(app: App, caller: Staff, sent: { id: string }): Promise<{ result: EditResult; day?: EditReply }> {
  try {
    const edit = parseInput(editSchema, sent);
    const reply = await applyEdit(app, caller, edit, app.clock());
    const { id, conflicts, refused } = reply;
    return { result: { id, conflicts, refused }, day: isDayEdit(edit) ? reply : undefined };
  } catch (error) {
    // Any other failure ends the call, so that no later edit overtakes this one.
    if (!(error instanceof Fault) || error.status >= 500 || error.status === 429) throw error;
    const refusal = Object.values(error.fields ?? {})[0] ?? error.code;
    return { result: { id: sent.id, conflicts: [], refused: [], refusal } };
  }
}

export const syncRoute = slowRoute(syncApi.sync, async ({ app, db, caller, body: { protocol, edits, wanted } }) => {
  if (protocol < OLDEST_PROTOCOL) throw syncRefusals.updateApp();
  if (edits.length > MAX_EDITS_PER_SYNC) throw syncRefusals.tooManyEdits({ values: { most: MAX_EDITS_PER_SYNC } });
  const results: EditResult[] = [];
  let ownChanges: ClassChanges[] | undefined;
  for (const edit of edits) {
    const { result, day } = await take(app, caller, edit);
    results.push(result);
    ownChanges = day && changesIn(day, wanted);
  }
  const changes = ownChanges ?? (await loadChanges(db, caller, wanted, app.clock()));
  return { results, changes, serverTime: app.clock().toISOString() };
});
