import { touchClasses, type Changed } from '#features/classes/versions';
import type { WriteScope } from '#platform/database/scope';

/**
 * Reads what a change depends on, with every class that it concerns locked and its version raised.
 * Only reading tells which classes those are, so on PostgreSQL it reads again once it holds them, unless their versions
 * are still the `earlier` ones, which the caller read beforehand.
 * A change to marks alone reaches devices as such, unless it concerns several classes.
 */
export async function readLocked<State extends { classIds: string[] }>(
  db: WriteScope,
  read: () => Promise<State>,
  changed: Changed = 'attendance',
  earlier: Record<string, number> = {},
) {
  const versions: Record<string, number> = {};
  const held = new Set<string>();
  for (;;) {
    const state = await read();
    const missing = state.classIds.filter((classId) => !held.has(classId));
    for (const classId of missing) held.add(classId);
    Object.assign(versions, await touchClasses(db, missing, state.classIds.length === 1 ? changed : 'attendance'));
    const isUntouched = (classId: string) => versions[classId] === (earlier[classId] ?? NaN) + 1;
    if (db.engine === 'sqlite' || missing.every(isUntouched)) return { ...state, versions };
  }
}
