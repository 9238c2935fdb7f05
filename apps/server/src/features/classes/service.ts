import { randomUUID } from 'node:crypto';
import type { Class } from '@rollbook/core/classes/schema';
import type { WriteScope } from '#platform/database/scope';
import { found } from '#platform/http/route';

export async function addClasses(db: WriteScope, locationId: string, names: string[]): Promise<Class[]> {
  found(await db.from('locations').select('id').where('id', '=', locationId).executeTakeFirst());
  const added = names.map((name) => ({ id: randomUUID(), name, locationId }));
  await db.insert(
    'classes',
    added.map((each) => ({ ...each, archived: 0, version: 1 })),
  );
  db.publish({ type: 'workspace.changed' });
  return added.map((each) => ({ ...each, archived: false, teacherIds: [], childCount: 0 }));
}
