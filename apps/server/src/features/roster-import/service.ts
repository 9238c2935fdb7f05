import { setImmediate } from 'node:timers/promises';
import { childKey } from '@rollbook/core/children/names';
import type { Language } from '@rollbook/core/locales/languages';
import { remembering } from '@rollbook/core/roster-import/cells';
import { nameKey } from '@rollbook/core/roster-import/names';
import type { ListedChild } from '@rollbook/core/roster-import/schema';
import { chunks, unique } from '@rollbook/core/shared/collections';
import type { LocalDate } from '@rollbook/core/shared/dates';
import { addChildren } from '#features/children/service';
import { addClasses } from '#features/classes/service';
import type { Database } from '#platform/database/database';
import type { Scope, WriteScope } from '#platform/database/scope';

/** Small enough that no transaction holds up a teacher's mark. */
const PER_TRANSACTION = 50;
const PER_PAGE = 1000;

export const openClasses = (db: Scope, locationId: string) =>
  db.from('classes').select(['id', 'name']).where('locationId', '=', locationId).where('archived', '=', 0).execute();

const identities = (db: Scope) => db.from('children').select(['id', 'firstName', 'lastName', 'birthDate']);

async function countChildren(db: Scope) {
  const row = await db
    .from('children')
    .select((eb) => eb.fn.countAll().as('count'))
    .executeTakeFirstOrThrow();
  return Number(row.count);
}

/** The institution's children by `childKey`, and how many there were when the reading began. */
export async function loadRoll(db: Scope) {
  const roll = { count: await countChildren(db), ids: new Map<string, string>() };
  for (let after: string | undefined = ''; after !== undefined;) {
    const page: Awaited<ReturnType<ReturnType<typeof identities>['execute']>> = await identities(db)
      .where('id', '>', after)
      .orderBy('id')
      .limit(PER_PAGE)
      .execute();
    for (const child of page) roll.ids.set(childKey(child), child.id);
    after = page[PER_PAGE - 1]?.id;
    await setImmediate();
  }
  return roll;
}
type Roll = Awaited<ReturnType<typeof loadRoll>>;

export async function findKnown(roll: Roll, children: ListedChild[]): Promise<number[]> {
  const known: number[] = [];
  for (const [index, child] of children.entries()) {
    if (roll.ids.has(childKey(child))) known.push(index);
    if (index % PER_PAGE === 0) await setImmediate();
  }
  return known;
}

interface Target {
  institutionId: string;
  locationId: string;
  startsOn: LocalDate;
  language: Language;
  /** Settles which class is meant when two have its name. */
  chosen?: { id: string; name: string };
}

/**
 * Stores the children whom the institution lacks, a few at a time. If it stops halfway, the same file finishes the job.
 * Each transaction holds the institution's lock, so that two imports at once add nobody twice.
 */
export async function storeChildren(database: Database, target: Target, roll: Roll, children: ListedChild[]) {
  const { locationId, startsOn, chosen } = target;
  const classKey = remembering(nameKey);
  const classIds = new Map(chosen && [[classKey(chosen.name), chosen.id]]);
  const parentIds = new Set<string>();
  let added = 0;

  async function ensureClasses(db: WriteScope, names: string[]) {
    const missing = () => names.filter((name) => !classIds.has(classKey(name)));
    if (missing().length === 0) return;
    for (const { id, name } of await openClasses(db, locationId)) {
      if (!classIds.has(classKey(name))) classIds.set(classKey(name), id);
    }
    if (missing().length === 0) return;
    for (const { id, name } of await addClasses(db, locationId, missing())) classIds.set(classKey(name), id);
  }

  async function storeBatch(db: WriteScope, batch: ListedChild[]) {
    await db.lock('institutions', db.institutionId);
    if ((await countChildren(db)) !== roll.count + added) {
      const sameDays = identities(db).where('birthDate', 'in', unique(batch.map((child) => child.birthDate)));
      for (const child of await sameDays.execute()) roll.ids.set(childKey(child), child.id);
    }
    const childIds = batch.flatMap((child) => roll.ids.get(childKey(child)) ?? []);
    const fresh = batch.filter((child) => !roll.ids.has(childKey(child)));
    if (fresh.length > 0) {
      await ensureClasses(db, unique(fresh.map((child) => child.className)));
      const drafts = fresh.map(({ className, parents, ...child }) => ({
        ...child,
        startsOn,
        classId: classIds.get(classKey(className)) ?? '',
        parents: parents.map(({ name, email = null, phone = null }) => ({ name, email, phone })),
      }));
      childIds.push(...(await addChildren(db, drafts, target.language)).childIds);
      added += fresh.length;
    }
    // With `linkHash is null` in the query, SQLite would start from that column's index and walk every parent.
    const contacts = await db
      .from('childParents')
      .innerJoin('parents', 'parents.id', 'childParents.parentId')
      .select(['parentId', 'linkHash'])
      .where('childId', 'in', childIds)
      .execute();
    for (const { parentId, linkHash } of contacts) if (linkHash === null) parentIds.add(parentId);
  }

  for (const batch of chunks(children, PER_TRANSACTION)) {
    await database.write(target.institutionId, (db) => storeBatch(db, batch));
    await setImmediate();
  }
  return { added, parentIds: [...parentIds] };
}
