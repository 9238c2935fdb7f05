import { unique } from '@rollbook/core/shared/collections';
import { redactor } from '@rollbook/core/shared/redact';
import { findByName } from '#features/billing/names';
import { childrenOfParents } from '#features/children/queries';
import { allEnrolments } from '#features/enrolments/queries';
import { textsOf } from '#platform/database/batches';
import type { Scope } from '#platform/database/scope';
import { peopleOf, type Hidden, type Subject } from '#platform/erasure';

export const staffOf = (db: Scope) => db.from('members').innerJoin('users', 'users.id', 'members.userId');

const among = (db: Scope, ids: string[]) => textsOf(db, JSON.stringify(ids));

/** The classes that these children have been in, and those that these users teach. Ids of other people are passed over. */
export async function classesOf(db: Scope, ids: string[]) {
  const attended = allEnrolments(db).select('classId').where('childId', 'in', among(db, ids));
  const taught = db
    .from('members')
    .innerJoin('classTeachers', 'classTeachers.memberId', 'members.id')
    .select('classId')
    .where('members.userId', 'in', among(db, ids));
  return unique([...(await attended.execute()), ...(await taught.execute())].map(({ classId }) => classId));
}

/** These ids, with the contacts and threads of those that are children. */
async function withFamilies(db: Scope, ids: string[]) {
  const contacts = db.from('childParents').select('parentId as id').where('childId', 'in', among(db, ids));
  const threads = db.from('conversations').select('id').where('childId', 'in', among(db, ids));
  const rows = [...(await contacts.execute()), ...(await threads.execute())];
  return new Set([...ids, ...rows.map(({ id }) => id)]);
}

/** How close the owner of a text is to some people: 2 in their families, 1 in their classes, and otherwise 0. */
async function closenessTo(db: Scope, familyIds: string[], classIds: string[]) {
  const enrolled = await allEnrolments(db).select('childId').where('classId', 'in', among(db, classIds)).execute();
  const family = await withFamilies(db, familyIds);
  const classes = await withFamilies(db, [...classIds, ...enrolled.map(({ childId }) => childId)]);
  return (ownerId: string) => (family.has(ownerId) ? 2 : Number(classes.has(ownerId)));
}

/** Whether the owner of a text is closer to the subject than to any of these namesakes. */
async function nearnessTest(db: Scope, id: string, { familyIds = [], classIds = [] }: Hidden, namesakeIds: string[]) {
  if (namesakeIds.length === 0) return () => true;
  const contacts = [...(await withFamilies(db, namesakeIds))];
  const theirFamilies = [...namesakeIds, ...(await childrenOfParents(db, contacts)).map(({ childId }) => childId)];
  const toNamesakes = await closenessTo(db, theirFamilies, await classesOf(db, theirFamilies));
  const toSubject = await closenessTo(db, [id, ...familyIds], classIds);
  return (ownerId: string) => toSubject(ownerId) > toNamesakes(ownerId);
}

/** Looks up whose names are like the subject's, so that a text about one of them is left alone. */
export async function describeSubject(db: Scope, id: string, hidden: Hidden): Promise<Subject> {
  const people = peopleOf(hidden);
  const alone = redactor(people);
  const mistakable = new Set<string>();
  function isAlike(name: string) {
    if (!alone.touches(name)) return false;
    if (alone.fullNames(name) !== name) mistakable.add(name);
    return true;
  }
  const { children, parents } = await findByName(db, isAlike);
  const staff = await staffOf(db).select(['users.id', 'name']).execute();
  const others = [...children, ...parents, ...staff.filter(({ name }) => isAlike(name))];
  const namesakeIds = others.filter(({ name }) => mistakable.has(name)).map((namesake) => namesake.id);

  const isNear = await nearnessTest(db, id, hidden, namesakeIds);
  const { nearbyText, fullNames } = redactor(people, { others: others.map(({ name }) => name) });
  return {
    id,
    institutionId: db.institutionId,
    hidden,
    redact: (text, ownerId) => (ownerId && isNear(ownerId) ? nearbyText : fullNames)(text),
    mayBeIn: (text) => nearbyText(text) !== text,
  };
}
