import { fullName } from '@rollbook/core/children/names';
import type { Enrolment, Parent } from '@rollbook/core/children/schema';
import { requestFaults } from '@rollbook/core/requests/schema';
import { groupBy } from '@rollbook/core/shared/collections';
import { dateIn, type LocalDate } from '@rollbook/core/shared/dates';
import { faults } from '@rollbook/core/shared/faults';
import { loadChildren } from '#features/children/queries';
import type { Scope } from '#platform/database/scope';

/** What billing needs to know of a child. */
export interface Family {
  childName: string;
  parents: Parent[];
  stays: Pick<Enrolment, 'from' | 'to'>[];
  /** The location of her class now: her last one after she left, her first before she starts. */
  locationId: string;
  timeZone: string;
  today: LocalDate;
}

export async function loadFamilies(db: Scope, childIds: string[], now: Date): Promise<Map<string, Family>> {
  const families = new Map<string, Family>();
  if (childIds.length === 0) return families;
  const rows = await db
    .from('children')
    .leftJoin('enrolments', 'enrolments.childId', 'children.id')
    // A child who never started has a class but no enrolment.
    .innerJoin('classes', (join) =>
      join.on((eb) => eb('classes.id', '=', eb.fn.coalesce('enrolments.classId', 'children.classId'))),
    )
    .innerJoin('locations', 'locations.id', 'classes.locationId')
    .select(['children.id', 'from', 'to', 'locationId', 'timeZone'])
    .where('children.id', 'in', childIds)
    .orderBy('from')
    .execute();
  const byChild = groupBy(rows, (row) => row.id);
  for (const child of await loadChildren(db, childIds)) {
    const own = byChild.get(child.id) ?? [];
    const place = own.filter(({ from, timeZone }) => from && from <= dateIn(timeZone, now)).at(-1) ?? own[0];
    if (!place) continue;
    families.set(child.id, {
      childName: fullName(child),
      parents: child.parents,
      stays: own.flatMap(({ from, to }) => (from ? { from, to } : [])),
      locationId: place.locationId,
      timeZone: place.timeZone,
      today: dateIn(place.timeZone, now),
    });
  }
  return families;
}

export async function requireFamily(db: Scope, childId: string | null, now: Date): Promise<Family> {
  const family = childId && (await loadFamilies(db, [childId], now)).get(childId);
  if (!family) throw faults.forbidden();
  return family;
}

/** The chosen payer while she is one of the child's contacts, and otherwise the first of them. */
export const payerOf = ({ parents }: Family, parentId: string | null | undefined): Parent | undefined =>
  parents.find(({ id }) => id === parentId) ?? parents[0];

export function requirePayer(family: Family, parentId: string | null | undefined) {
  const payer = payerOf(family, parentId);
  if (parentId && payer?.id !== parentId) throw requestFaults.notAContact({ field: 'parentId' });
  return payer;
}
