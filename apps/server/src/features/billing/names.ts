import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { fullName } from '@rollbook/core/children/names';
import type { Scope } from '#platform/database/scope';

const NAMES_PER_TURN = 1000;

interface Named {
  id: string;
  name: string;
}

async function matching(people: Named[], matches: (name: string) => boolean) {
  const found: Named[] = [];
  for (const [index, person] of people.entries()) {
    if (index % NAMES_PER_TURN === 0) await yieldToRequests();
    if (matches(person.name)) found.push(person);
  }
  return found;
}

/** The children and parents whose names match. SQLite folds only ASCII, so names are compared here. */
export async function findByName(db: Scope, matches: (name: string) => boolean) {
  const rows = await db.from('children').select(['id', 'firstName', 'lastName']).execute();
  const named = rows.map((child) => ({ id: child.id, name: fullName(child) }));
  const children = await matching(named, matches);
  return { children, parents: await matching(await db.from('parents').select(['id', 'name']).execute(), matches) };
}
