import type { DayEdit } from '@rollbook/core/attendance/edit-schema';
import { valueOf, CLEARED, sameValue, type DayOutcome } from '@rollbook/core/attendance/edits';
import { unique } from '@rollbook/core/shared/collections';
import { Scope } from '#platform/database/scope';
import type { Change } from './log';

/** The history lines for what an edit did to a day. */
export async function changesOf(
  db: Scope,
  { date, slotId, kind }: DayEdit,
  { writes, conflicts }: DayOutcome,
): Promise<Change[]> {
  const receiverIds =
    kind === 'handOver'
      ? writes.flatMap(({ before, after }) => [before?.handedTo ?? [], after.handedTo ?? []].flat())
      : [];
  const receivers =
    receiverIds.length > 0
      ? await db.from('classes').select(['id', 'name']).where('id', 'in', unique(receiverIds)).execute()
      : [];
  const nameOf = (classId: string | null | undefined) => receivers.find(({ id }) => id === classId)?.name ?? null;

  const changes: Change[] = [];
  for (const { before, after } of writes.filter((write) => !write.confirmed)) {
    const line = { childId: after.childId, date, lost: false };
    const [was, is] = [valueOf(before ?? CLEARED), valueOf(after)];
    const visits = before?.visits ?? [];
    const cameOrWent = was.status === is.status && before?.wentHome !== after.wentHome;
    if (!sameValue(was, is)) changes.push({ kind: 'mark', ...line, slotId, before: was, after: is });
    if (kind === 'handOver' && before?.handedTo !== after.handedTo)
      changes.push({ kind: 'handOver', ...line, before: nameOf(before?.handedTo), after: nameOf(after.handedTo) });
    if (cameOrWent && kind !== 'visit')
      changes.push({ kind: 'wentHome', ...line, slotId, before: !after.wentHome, after: after.wentHome });
    // An arrival or a departure has its line already. Any other change of times is a correction, or their loss.
    else if (was.status === 'present' && JSON.stringify(visits) !== JSON.stringify(after.visits))
      changes.push({ kind: 'visits', ...line, before: visits, after: after.visits });
  }
  for (const conflict of conflicts) {
    const line = { childId: conflict.childId, date, slotId, lost: true };
    if (conflict.kind === 'lost')
      changes.push({ kind: 'mark', ...line, before: conflict.theirs, after: conflict.mine });
    if (conflict.kind === 'stillHere') changes.push({ kind: 'wentHome', ...line, before: false, after: true });
  }
  return changes;
}
