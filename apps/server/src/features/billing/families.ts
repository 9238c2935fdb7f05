import { requestFaults } from '@rollbook/core/attendance/requests/schema';
import { fullName } from '@rollbook/core/children/names';
import type { Enrolment, Parent } from '@rollbook/core/children/schema';
import { groupBy, unique } from '@rollbook/core/shared/collections';
import { dateIn, type LocalDate } from '@rollbook/core/shared/dates';
import { faults } from '@rollbook/core/shared/faults';
import { loadChildren } from '#features/children/queries';
import { enrolmentsOf } from '#features/enrolments/queries';
import type { Scope } from '#platform/database/scope';

/** What billing needs to know of a child. */
export interface Family {
  childName: string;
  parents: Parent[];
  enrolments: Pick<Enrolment, 'from' | 'to'>[];
  /** The location of the child's class: the last one after a leaving, and the first before the start. */
  locationId: string;
  timeZone: string;
  today: LocalDate;
}

export async function loadFamilies(db: Scope, childIds: string[], now: Date): Promise<Map<string, Family>> {
  const families = new Map<string, Family>();
  const children = await loadChildren(db, childIds);
  if (children.length === 0) return families;
  const enrolments = groupBy(await enrolmentsOf(db, childIds), (each) => each.childId);
  const rows = await db
    .from('classes')
    .innerJoin('locations', 'locations.id', 'classes.locationId')
    .select(['classes.id', 'locationId', 'timeZone'])
    .where('classes.id', 'in', unique([...children, ...[...enrolments.values()].flat()].map(({ classId }) => classId)))
    .execute();
  const locations = new Map(rows.map(({ id, ...row }) => [id, { ...row, today: dateIn(row.timeZone, now) }]));
  for (const child of children) {
    const own = enrolments.get(child.id) ?? [];
    const begun = own.filter(({ classId, from }) => from <= (locations.get(classId)?.today ?? from));
    // A child who never started has a class but no enrolment.
    const location = locations.get((begun.at(-1) ?? own[0] ?? child).classId);
    if (location)
      families.set(child.id, { childName: fullName(child), parents: child.parents, enrolments: own, ...location });
  }
  return families;
}

export async function requireFamily(db: Scope, childId: string | null, now: Date): Promise<Family> {
  const family = childId && (await loadFamilies(db, [childId], now)).get(childId);
  if (!family) throw faults.forbidden();
  return family;
}

/** The chosen payer while that is one of the child's contacts, and otherwise the first of them. */
export const payerOf = ({ parents }: Family, parentId: string | null | undefined): Parent | undefined =>
  parents.find(({ id }) => id === parentId) ?? parents[0];

export function requirePayer(family: Family, parentId: string | null | undefined) {
  const payer = payerOf(family, parentId);
  if (parentId && payer?.id !== parentId) throw requestFaults.notAContact({ field: 'parentId' });
  return payer;
}

/** Those of these invoices whose payer is still one of the child's contacts. Any other payer is told nothing. */
export async function withPresentPayer<Invoice extends { childId: string | null; parentId: string | null }>(
  db: Scope,
  invoices: Invoice[],
): Promise<(Invoice & { parentId: string })[]> {
  const childIds = invoices.flatMap(({ childId }) => childId ?? []);
  if (childIds.length === 0) return [];
  const contacts = await db
    .from('childParents')
    .select(['childId', 'parentId'])
    .where('childId', 'in', childIds)
    .execute();
  return invoices.filter((invoice): invoice is Invoice & { parentId: string } =>
    contacts.some(({ childId, parentId }) => childId === invoice.childId && parentId === invoice.parentId),
  );
}
