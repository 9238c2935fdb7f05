import { fullName } from '@rollbook/core/children/names';
import type { Scope } from '#platform/database/scope';
import { pagesOf } from '#platform/paging';

interface Named {
  id: string;
  name: string;
}

/** The children and parents whose names match. SQLite folds only ASCII, so names are compared here. */
export async function findByName(db: Scope, matches: (name: string) => boolean) {
  const children: Named[] = [];
  const parents: Named[] = [];
  for await (const rows of pagesOf(db.scan('children').select(['id', 'firstName', 'lastName'])))
    children.push(...rows.map((row) => ({ id: row.id, name: fullName(row) })).filter(({ name }) => matches(name)));
  for await (const rows of pagesOf(db.scan('parents').select(['id', 'name'])))
    parents.push(...rows.filter(({ name }) => matches(name)));
  return { children, parents };
}
