import { setImmediate as letOthersRun } from 'node:timers/promises';
import { exportFaults, type ExportQuery } from '@rollbook/core/attendance/export/api';
import { fullName } from '@rollbook/core/children/names';
import { unique } from '@rollbook/core/shared/collections';
import { faults } from '@rollbook/core/shared/faults';
import { requireChild } from '#features/children/access';
import { requireClass, visibleClasses } from '#features/classes/access';
import { loadClassEnrolments } from '#features/enrolments/queries';
import { requireLocation } from '#features/institution/queries';
import type { Scope } from '#platform/database/scope';
import type { Staff } from '#platform/http/callers';
import { loadChildrenWithRecords } from '../records/queries';

/** What an export is about: these children's days in these classes. */
export interface Subject {
  name: string;
  childIds: string[];
  classIds: string[];
}

/** A back-dated move can leave a record with a class in which the child is no longer enrolled for any day. */
async function childrenOf(db: Scope, classIds: string[], period: ExportQuery) {
  const childIds: string[] = [];
  for (const classId of classIds) {
    const enrolments = await loadClassEnrolments(db, classId, period);
    childIds.push(...enrolments.map((each) => each.childId), ...(await loadChildrenWithRecords(db, classId, period)));
    await letOthersRun();
  }
  return unique(childIds);
}

/** The one child, class or location that the query names, or a 403. A teacher gets a child's days in the teacher's classes. */
export async function requireSubject(db: Scope, caller: Staff, query: ExportQuery, now: Date): Promise<Subject> {
  const { childId, classId, locationId } = query;
  const visible = visibleClasses(db, caller).select('classes.id');
  const idsOf = async (classes: typeof visible) => (await classes.execute()).map(({ id }) => id);

  if (childId && !classId && !locationId) {
    const child = await requireChild(db, caller, childId);
    return { name: fullName(child), childIds: [childId], classIds: await idsOf(visible) };
  }
  if (classId && !childId && !locationId) {
    const { name } = await requireClass(db, caller, classId, now);
    return { name, childIds: await childrenOf(db, [classId], query), classIds: [classId] };
  }
  if (!locationId || childId || classId) throw exportFaults.exportOneSubject();
  // A teacher's classes under the location's name would pass for the whole of it.
  if (caller.role !== 'manager') throw faults.forbidden();
  const { name } = await requireLocation(db, caller, locationId);
  const classIds = await idsOf(visible.where('classes.locationId', '=', locationId));
  return { name, childIds: await childrenOf(db, classIds, query), classIds };
}
