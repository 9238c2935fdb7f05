import type { Connection } from '#platform/database/scope';

export const findUser = (db: Connection, email: string) =>
  db.unscoped.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
