import { textsOf } from '#platform/database/batches';
import type { Transaction } from '#platform/database/scope';

/** Stands wherever a hidden person's name would, in every language. */
export const NO_NAME = '–';

/** Forgets the mail and SMS about these records, sent or not. */
export async function forgetMail(db: Transaction, subjectIds: string[]) {
  await db.unscoped
    .deleteFrom('outbox')
    .where('subjectId', 'in', textsOf(db, JSON.stringify(subjectIds)))
    .execute();
}
