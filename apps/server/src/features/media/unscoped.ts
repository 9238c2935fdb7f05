import type { Connection } from '#platform/database/scope';
import type { Tables } from '#platform/database/tables';

// Files are served by a signed address and swept by a job, and neither knows the institution.

export const allMedia = (db: Connection) => db.unscoped.selectFrom('media');
export const updateAnyMedia = (db: Connection) => db.unscoped.updateTable('media');
export const deleteMediaRow = (db: Connection, id: string) =>
  db.unscoped.deleteFrom('media').where('id', '=', id).execute();

export const loadKeys = (db: Connection) => db.unscoped.selectFrom('mediaKeys').selectAll().executeTakeFirst();
export const storeFirstKeys = (db: Connection, keys: Tables['mediaKeys']) =>
  db.unscoped
    .insertInto('mediaKeys')
    .values(keys)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
