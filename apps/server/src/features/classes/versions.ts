import { unique } from '@rollbook/core/shared/collections';
import { sql } from 'kysely';
import { prepared } from '#platform/database/prepared';
import type { WriteScope } from '#platform/database/scope';

declare module '#platform/database/changes' {
  interface Changes {
    /** Something that these classes' registers hold has changed outside attendance, such as a child's contacts. */
    classesTouched: { classIds: string[] };
  }
}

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
const [raiseForMarks, raiseForReload] = [raise(false), raise(true)];

/** Attendance says which of its own changes it made, and then looks after every class that they concern by itself. */
export type Changed = 'marks' | 'attendance' | 'anything';

/**
 * Call this for any change to what a register holds: children, contacts, marks, requests, closures or slots.
 * It raises each class's version and tells the devices. It also locks the classes, in an order that cannot deadlock.
 */
export async function touchClasses(
  db: WriteScope,
  classIds: Iterable<string>,
  changed: Changed = 'anything',
): Promise<Record<string, number>> {
  const versions: Record<string, number> = {};
  for (const classId of unique(classIds).sort()) {
    const [row] = await (changed === 'marks' ? raiseForMarks : raiseForReload)(db, { classId });
    if (!row) continue;
    versions[classId] = row.version;
    db.publish({ type: 'attendance.changed', classId, version: row.version });
  }
  if (changed === 'anything') await db.announce('classesTouched', { classIds: Object.keys(versions) });
  return versions;
}
