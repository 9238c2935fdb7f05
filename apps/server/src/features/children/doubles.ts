import { childKey, fullName, type Named } from '@rollbook/core/children/names';
import { childFaults, type NewChild } from '@rollbook/core/children/schema';
import { groupBy, unique } from '@rollbook/core/shared/collections';
import type { LocalDate } from '@rollbook/core/shared/dates';
import { searchable } from '@rollbook/core/shared/text';
import type { Scope } from '#platform/database/scope';
import { WAYS, type Way } from './contact-book';

type Described = Named & { birthDate: LocalDate; parents: Partial<Record<Way, string | null>>[] };

/**
 * Gives, for any of these children, the stored ones who may be the same: they share a contact's email or phone, and the
 * date of birth or the name. Twins look like that too, so only a person can decide.
 */
export async function loadLookalikes(db: Scope, children: Described[]) {
  const addressesOf = (child: Described, way: Way) => child.parents.flatMap((contact) => contact[way] ?? []);
  const load = async (way: Way) => {
    const addresses = unique(children.flatMap((child) => addressesOf(child, way)));
    const query = db
      .from('parents')
      .innerJoin('childParents', 'childParents.parentId', 'parents.id')
      .innerJoin('children', 'children.id', 'childParents.childId')
      .select(['children.id', 'classId', 'firstName', 'lastName', 'birthDate', way])
      // Repeats the scope in a form that lets SQLite use the index on institution and address.
      .where('parents.institutionId', '=', db.institutionId)
      .where(way, 'in', addresses)
      .where('children.hidden', '=', 0);
    return groupBy(addresses.length > 0 ? await query.execute() : [], (row) => row[way]);
  };
  const byAddress = { email: await load('email'), phone: await load('phone') };
  return (child: Described) =>
    WAYS.flatMap((way) => addressesOf(child, way).flatMap((address) => byAddress[way].get(address) ?? [])).filter(
      (stored) => stored.birthDate === child.birthDate || searchable(fullName(stored)) === searchable(fullName(child)),
    );
}

export async function refuseDouble(db: Scope, draft: NewChild) {
  const bornThen = await db
    .from('children')
    .select(['classId', 'firstName', 'lastName', 'birthDate'])
    .where('birthDate', '=', draft.birthDate)
    .execute();
  const double =
    bornThen.find((stored) => childKey(stored) === childKey(draft)) ?? (await loadLookalikes(db, [draft]))(draft)[0];
  if (!double) return;
  const group = await db.from('classes').select('name').where('id', '=', double.classId).executeTakeFirstOrThrow();
  throw childFaults.maybeSameChild({ values: { name: fullName(double), className: group.name } });
}
