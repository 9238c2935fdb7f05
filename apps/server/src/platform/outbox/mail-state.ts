import { chunks } from '@rollbook/core/shared/collections';
import type { Connection, Transaction } from '../database/scope';
import type { Tables } from '../database/tables';

/** How the latest mail about each of these records has fared. A record that was never mailed has no entry. */
export async function mailStates(db: Connection, topic: string, subjectIds: string[]) {
  const states = new Map<string, Tables['outbox']['status']>();
  for (const ids of chunks(subjectIds, 500)) {
    const rows = await db.unscoped
      .selectFrom('outbox')
      .select(['subjectId', 'status'])
      .where('subjectId', 'in', ids)
      .where('topic', '=', topic)
      .orderBy('createdAt')
      .execute();
    for (const { subjectId, status } of rows) states.set(subjectId, status);
  }
  return states;
}

/** Forgets the mail about these records, so that one which still waits never goes out with a dead link. */
export async function dropMail(db: Transaction, topic: string, ...subjectIds: string[]) {
  await db.unscoped.deleteFrom('outbox').where('subjectId', 'in', subjectIds).where('topic', '=', topic).execute();
}
