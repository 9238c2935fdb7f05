import type { Selectable } from 'kysely';
import type { Scope, WriteScope } from '#platform/database/scope';
import type { Tables } from '#platform/database/tables';

type Settings = Omit<
  Selectable<Tables['parentSettings']>,
  'institutionId' | 'parentId' | 'mailedOn' | 'mailedUntil' | 'partedFromId'
>;

const DEFAULTS: Settings = { revoked: 0, dailyMail: 1, newsSeenAt: null, albumsSeenAt: null, untoldAction: null };

export const settingsOf = async (db: Scope, parentId: string): Promise<Settings> =>
  (await db.from('parentSettings').selectAll().where('parentId', '=', parentId).executeTakeFirst()) ?? DEFAULTS;

export async function changeSettings(db: WriteScope, parentId: string, change: Partial<Settings>) {
  await db
    .insertInto('parentSettings', [{ parentId, ...change }])
    .onConflict((conflict) => conflict.column('parentId').doUpdateSet(change))
    .execute();
}
