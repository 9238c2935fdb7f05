import type { Transaction } from '#platform/database/scope';
import { readDeletions } from './deletions';
import { readFamilies } from './families';
import { readSignIns } from './sign-ins';
import { readStaff } from './staff';

/** Mail and SMS that waited at the time of the backup, and have since been sent or withdrawn, must not go out now. */
async function readOutbox({ unscoped }: Transaction, knownIds: Set<string>) {
  const queued = unscoped.selectFrom('outbox').select(['id', 'institutionId']).where('status', '=', 'queued');
  const waiting = new Set((await queued.execute()).map(({ id }) => id));
  return async () => {
    for (const { id, institutionId } of await queued.execute()) {
      const isKnown = institutionId === null ? knownIds.size > 0 : knownIds.has(institutionId);
      if (isKnown && !waiting.has(id)) await unscoped.deleteFrom('outbox').where('id', '=', id).execute();
    }
  };
}

/**
 * A restore must not give back access that was taken away, or data whose deletion was asked for. Each reader notes its
 * part of the data being replaced, and answers with the step that applies it to the restored data.
 */
export async function carryOver(db: Transaction, knownIds: string[], now: Date) {
  const known = new Set(knownIds);
  const deletions = await readDeletions(db, now);
  const steps = [
    deletions.ofInstitutions,
    await readStaff(db, known, now),
    // Before contacts are taken off children, since a child's request reaches the contacts through those rows.
    deletions.ofPeople,
    await readFamilies(db, known),
    await readSignIns(db, known),
    await readOutbox(db, known),
  ];
  return async () => {
    for (const step of steps) await step();
  };
}
