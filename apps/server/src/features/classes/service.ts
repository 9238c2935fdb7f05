import { randomUUID } from 'node:crypto';
import { classFaults, type Class, type ClassChange } from '@rollbook/core/classes/schema';
import type { LocalDate } from '@rollbook/core/shared/dates';
import { mergeEdit } from '@rollbook/core/shared/merge-edit';
import { enrolledFrom } from '#features/enrolments/queries';
import type { WriteScope } from '#platform/database/scope';
import { flag } from '#platform/database/tables';
import type { Staff } from '#platform/http/callers';
import { found } from '#platform/http/route';
import { requireClass } from './access';
import { listClasses } from './queries';
import { touchClasses } from './versions';

declare module '#platform/database/changes' {
  interface Changes {
    /** A class is about to move to another location. */
    classRelocating: { classId: string; today: LocalDate };
    /** A class was restored, or has moved to another location, so its lessons meet others anew. */
    classPlaced: { classId: string; now: Date };
  }
}

const findLocation = async (db: WriteScope, id: string) =>
  found(await db.from('locations').select('id').where('id', '=', id).executeTakeFirst());

export async function addClasses(
  db: WriteScope,
  locationId: string,
  names: string[],
  ids: (string | undefined)[] = [],
): Promise<Class[]> {
  await findLocation(db, locationId);
  const added = names.map((name, index) => ({ id: ids[index] ?? randomUUID(), name, locationId }));
  await db.insert(
    'classes',
    added.map((each) => ({ ...each, archived: 0, version: 1 })),
  );
  db.publish({ type: 'workspace.changed' });
  return added.map((each) => ({ ...each, archived: false, teacherIds: [], childCount: 0 }));
}

export async function changeClass(db: WriteScope, caller: Staff, id: string, change: ClassChange, now: Date) {
  await db.lock('institutions', db.institutionId);
  const held = await requireClass(db, caller, id, now);
  const {
    name = held.name,
    locationId = held.locationId,
    archived = held.archived === 1,
  } = mergeEdit({ ...held, archived: held.archived === 1 }, change);
  await findLocation(db, locationId);
  if (locationId !== held.locationId) await db.announce('classRelocating', { classId: id, today: held.today });
  // An archived class is on no roll call, so a child left in it would be missed in a fire.
  if (change.archived) {
    const child = await enrolledFrom(db, held.today).select('childId').where('classId', '=', id).executeTakeFirst();
    if (child) throw classFaults.classNotEmpty();
  }
  await db
    .update('classes')
    .set({ name, locationId, archived: flag(archived) })
    .where('id', '=', id)
    .execute();
  if (!archived && (held.archived === 1 || locationId !== held.locationId))
    await db.announce('classPlaced', { classId: id, now });
  if (locationId === held.locationId) await touchClasses(db, [id]);
  else await db.announce('calendarChanged', { locationId, now });
  db.publish({ type: 'workspace.changed' });
  return found((await listClasses(db, caller, now)).find((each) => each.id === id));
}
