import { unique } from '@rollbook/core/shared/collections';
import { prepared } from '#platform/database/prepared';
import type { WriteScope } from '#platform/database/scope';

const raiseVersion = prepared((db, args: { classId: string }) =>
  db
    .update('classes')
    .set((eb) => ({ version: eb('version', '+', 1) }))
    .where('id', '=', args.classId)
    .returning('version'),
);

/**
 * Call this for any change to what a register holds: children, contacts, marks, requests, closures or slots.
 * It raises each class's version and tells the devices. It also locks the classes, in an order that cannot deadlock.
 */
export async function touchClasses(db: WriteScope, classIds: Iterable<string>): Promise<Record<string, number>> {
  const versions: Record<string, number> = {};
  for (const classId of unique(classIds).sort()) {
    const [row] = await raiseVersion(db, { classId });
    if (!row) continue;
    versions[classId] = row.version;
    db.publish({ type: 'attendance.changed', classId, version: row.version });
  }
  return versions;
}
