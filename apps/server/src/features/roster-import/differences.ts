import { setImmediate } from 'node:timers/promises';
import { childKey, fullName } from '@rollbook/core/children/names';
import type { Child, Contact } from '@rollbook/core/children/schema';
import { nameKey } from '@rollbook/core/roster-import/names';
import type { ReadList } from '@rollbook/core/roster-import/read-list';
import type { ListedChild, ListedContact, Problem } from '@rollbook/core/roster-import/schema';
import { chunks, groupBy } from '@rollbook/core/shared/collections';
import type { LocalDate } from '@rollbook/core/shared/dates';
import { contactBook, WAYS } from '#features/children/contact-book';
import { loadChildren } from '#features/children/queries';
import { enrolmentsOf } from '#features/enrolments/queries';
import type { Scope } from '#platform/database/scope';

const PER_QUERY = 100;

type Difference = [code: string, value: string];

interface Stored {
  /** By `childKey`. */
  childIds: ReadonlyMap<string, string>;
  /** The open classes of the location that the list is for. */
  classes: { id: string; name: string }[];
  today: LocalDate;
}

const describe = ({ name, email, phone }: ListedContact) => [name, email, phone].filter(Boolean).join(' · ');

const holds = (held: Contact, listed: ListedContact) =>
  nameKey(held.name) === nameKey(listed.name) && WAYS.every((way) => !listed[way] || listed[way] === held[way]);

/** What the list says that storing it will not take over: an import changes no child or contact that is already here. */
export async function findDifferences(db: Scope, list: ReadList, { childIds, classes, today }: Stored) {
  const book = contactBook(db);
  const classKeys = new Map(classes.map(({ id, name }) => [id, nameKey(name)]));
  const problems: Problem[] = [];

  const ofNewChild = ({ parents }: ListedChild) =>
    parents.flatMap((contact) =>
      book.enter(contact).differing.map((way): Difference => ['contactDiffers', `${contact.name}: ${contact[way]}`]),
    );

  function ofKnownChild(child: ListedChild, stored: Child, enrolments: { classId: string; to: LocalDate | null }[]) {
    const name = fullName(child);
    const ahead = enrolments.filter(({ to }) => to === null || to >= today);
    const differences = child.parents
      .filter((listed) => !stored.parents.some((held) => holds(held, listed)))
      .map((listed): Difference => ['knownWithoutContact', `${name}: ${describe(listed)}`]);
    if (childKey(stored) !== childKey(child)) differences.push(['knownByOtherName', `${fullName(stored)}: ${name}`]);
    const daysDiffer = child.bookedDays && child.bookedDays.join() !== stored.bookedDays?.join();
    if (daysDiffer || (child.careNote && child.careNote !== stored.careNote))
      differences.push(['knownWithOtherCare', name]);
    if (ahead.length === 0) differences.unshift(['knownButLeft', name]);
    else if (child.className && !ahead.some(({ classId }) => classKeys.get(classId) === nameKey(child.className)))
      differences.unshift(['knownInOtherClass', `${name}: ${child.className}`]);
    return differences;
  }

  for (const part of chunks([...list.children.entries()], PER_QUERY)) {
    const batch = part.map(([index, child]) => ({
      child,
      place: list.places[index],
      id: childIds.get(childKey(child)),
    }));
    const ids = batch.flatMap(({ id }) => id ?? []);
    const held = new Map<string | undefined, Child>((await loadChildren(db, ids)).map((child) => [child.id, child]));
    const enrolments = groupBy(ids.length > 0 ? await enrolmentsOf(db, ids) : [], (enrolment) => enrolment.childId);
    await book.load(batch.flatMap(({ child, id }) => (id ? [] : child.parents)));
    for (const { child, place, id } of batch) {
      const stored = held.get(id);
      const differences = stored ? ofKnownChild(child, stored, enrolments.get(stored.id) ?? []) : ofNewChild(child);
      if (place) problems.push(...differences.map(([code, value]) => ({ ...place, code, value, skipped: false })));
    }
    await setImmediate();
  }
  return problems;
}
