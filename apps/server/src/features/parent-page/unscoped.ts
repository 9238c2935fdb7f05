import type { Connection } from '#platform/database/scope';

export const allLocations = (db: Connection) =>
  db.unscoped.selectFrom('locations').select(['id', 'institutionId', 'timeZone']).execute();
