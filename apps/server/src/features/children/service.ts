import { randomUUID } from 'node:crypto';
import type { NewChild } from '@rollbook/core/children/schema';
import { unique } from '@rollbook/core/shared/collections';
import type { LocalDate } from '@rollbook/core/shared/dates';
import type { Language } from '@rollbook/core/shared/strings';
import { touchClasses } from '#features/classes/versions';
import type { WriteScope } from '#platform/database/scope';
import { resolveContacts } from './contacts';

/** Stores any number of checked children with their enrolments and contacts. It invites nobody. */
export async function addChildren(db: WriteScope, drafts: (NewChild & { startsOn: LocalDate })[], language: Language) {
  await db.lock('institutions', db.institutionId);
  await touchClasses(
    db,
    drafts.map((draft) => draft.classId),
  );
  const { idOf, newParentIds } = await resolveContacts(
    db,
    drafts.flatMap((draft) => draft.parents),
    language,
  );
  const children = drafts.map((draft) => ({ ...draft, id: randomUUID() }));
  await db.insert(
    'children',
    children.map(({ id, classId, firstName, lastName, birthDate }) => ({
      id,
      classId,
      firstName,
      lastName,
      birthDate,
    })),
  );
  await db.insert(
    'enrolments',
    children.map(({ id, classId, startsOn }) => ({ childId: id, classId, from: startsOn, to: null })),
  );
  await db.insert(
    'childParents',
    children.flatMap(({ id, parents }) =>
      unique(parents.flatMap((contact) => idOf.get(contact) ?? [])).map((parentId, position) => ({
        childId: id,
        parentId,
        position,
      })),
    ),
  );
  return { childIds: children.map((child) => child.id), newParentIds };
}
