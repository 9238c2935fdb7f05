import type { Connection } from '#platform/database/scope';

export const findUser = (db: Connection, email: string) =>
  db.unscoped.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

export async function namesOfUsers({ unscoped }: Connection, ids: string[]): Promise<Map<string | null, string>> {
  const users =
    ids.length > 0 ? await unscoped.selectFrom('users').select(['id', 'name']).where('id', 'in', ids).execute() : [];
  return new Map(users.map(({ id, name }) => [id, name]));
}
