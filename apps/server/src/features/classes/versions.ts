import { unique } from '@rollbook/core/shared/collections';
import { sql } from 'kysely';
import { prepared } from '#platform/database/prepared';
import type { WriteScope } from '#platform/database/scope';

/** For a query on `classes`: the last version at which anything but marks changed. A device with an older one reloads. */
export const reloadVersion = sql<number | null>`"reloadVersion"`;

/** After a restore, no version that a device holds describes the data. */
export const reloadEverywhere = (db: WriteScope) =>
  db
    .update('classes')
    .set(reloadVersion, sql`version`)
    .execute();

const raise = (alsoReload: boolean) =>
  prepared((db, args: { classId: string }) =>
    db
      .update('classes')
      .set('version', sql`version + 1`)
      .$if(alsoReload, (query) => query.set(reloadVersion, sql`version + 1`))
      .where('id', '=', args.classId)
      .returning('version'),
  );
const RAISE = { marks: raise(false), anything: raise(true) };

/**
 * Call this for any change to what a register holds: children, contacts, marks, requests, closures or slots.
 * It raises each class's version and tells the devices. It also locks the classes, in an order that cannot deadlock.
 */
export async function touchClasses(
  db: WriteScope,
  classIds: Iterable<string>,
  changed: keyof typeof RAISE = 'anything',
): Promise<Record<string, number>> {
  const versions: Record<string, number> = {};
  for (const classId of unique(classIds).sort()) {
    const [row] = await RAISE[changed](db, { classId });
    if (!row) continue;
    versions[classId] = row.version;
    db.publish({ type: 'attendance.changed', classId, version: row.version });
  }
  return versions;
}
