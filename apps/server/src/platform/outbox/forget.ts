import { sql, type Expression } from 'kysely';
import { textsOf } from '../database/batches';
import { WriteScope, type Transaction } from '../database/scope';

/** The ids of records, as a list or as a query. */
type Subjects = string[] | Expression<unknown>;

const isAbout = (db: Transaction, subjects: Subjects) =>
  sql<boolean>`"subjectId" in ${Array.isArray(subjects) ? textsOf(db, JSON.stringify(subjects)) : subjects}`;

/** Forgets the mail and SMS about these records. It takes sent ones too, unless `unsentOnly` is set. */
export async function forgetMessages(
  db: Transaction,
  subjects: Subjects,
  only: { unsentOnly?: boolean; topicEnd?: string } = {},
) {
  await db.unscoped
    .deleteFrom('outbox')
    .where(isAbout(db, subjects))
    .$if(only.unsentOnly === true, (query) => query.where('payload', 'is not', null))
    .$if(only.topicEnd !== undefined, (query) => query.where('topic', 'like', `%${only.topicEnd}`))
    .execute();
}

/** Changes the stored JSON of the unsent messages about these records. */
export async function rewriteUnsent(db: Transaction, subjects: Subjects, rewrite: (payload: string) => string) {
  const messages = db.unscoped.selectFrom('outbox').select(['id', 'payload']).where(isAbout(db, subjects));
  for (const { id, payload } of await messages.execute()) {
    if (!payload) continue;
    const unsent = db.unscoped.updateTable('outbox').where('id', '=', id).where('status', '=', 'queued');
    await unsent.set({ payload: rewrite(payload) }).execute();
  }
}

export async function forgetQueuedOf(db: WriteScope) {
  await db.unscoped
    .deleteFrom('outbox')
    .where('status', '=', 'queued')
    .where('institutionId', '=', db.institutionId)
    .execute();
}
