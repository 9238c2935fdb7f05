import { editSchema } from '@rollbook/core/attendance/edit-schema';
import { MAX_EDITS_PER_SYNC, syncApi, syncRefusals, type EditResult } from '@rollbook/core/attendance/sync/api';
import { Fault } from '@rollbook/core/shared/faults';
import { parseInput } from '@rollbook/core/shared/fields';
import type { App } from '#platform/app';
import type { Staff } from '#platform/http/callers';
import { slowRoute } from '#platform/http/route';
import { loadChanges } from './changes';
import { applyEdit } from './edits';

/** Apps that speak an earlier protocol are asked to update. */
const OLDEST_PROTOCOL = 1;

async function resultOf(app: App, caller: Staff, sent: { id: string }): Promise<EditResult> {
  try {
    const { id, conflicts, refused } = await applyEdit(app, caller, parseInput(editSchema, sent), app.clock());
    return { id, conflicts, refused };
  } catch (error) {
    // Any other failure ends the call, so that no later edit overtakes this one.
    if (!(error instanceof Fault) || error.status >= 500 || error.status === 429) throw error;
    return { id: sent.id, conflicts: [], refused: [], refusal: Object.values(error.fields ?? {})[0] ?? error.code };
  }
}

export const syncRoute = slowRoute(syncApi.sync, async ({ app, db, caller, body: { protocol, edits, wanted } }) => {
  if (protocol < OLDEST_PROTOCOL) throw syncRefusals.updateApp();
  if (edits.length > MAX_EDITS_PER_SYNC) throw syncRefusals.tooManyEdits({ values: { most: MAX_EDITS_PER_SYNC } });
  const results: EditResult[] = [];
  for (const edit of edits) results.push(await resultOf(app, caller, edit));
  const changes = await loadChanges(db, caller, wanted, app.clock());
  return { results, changes, serverTime: app.clock().toISOString() };
});
