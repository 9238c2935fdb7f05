import type { Connection } from '#platform/database/scope';

export const institutionWithDueCheck = (db: Connection, now: Date) =>
  db.unscoped
    .selectFrom('unreadChecks')
    .select('institutionId')
    .where('dueAt', '<=', now.toISOString())
    .limit(1)
    .executeTakeFirst();
