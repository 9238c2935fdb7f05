import { setImmediate } from 'node:timers/promises';
import { childKey } from '@rollbook/core/children/names';
import type { ListedChild, Lookalike } from '@rollbook/core/roster-import/schema';
import { chunks } from '@rollbook/core/shared/collections';
import { loadLookalikes } from '#features/children/doubles';
import type { Scope } from '#platform/database/scope';

const PER_QUERY = 100;

/**
 * Pairs listed children who seem new with stored ones who may be the same. A stored child whom the list also names
 * exactly is a twin, and is not offered. `childIds` are the stored children by `childKey`.
 */
export async function findLookalikes(db: Scope, children: ListedChild[], childIds: ReadonlyMap<string, string>) {
  const lookalikes: Lookalike[] = [];
  if (childIds.size === 0) return lookalikes;
  const taken = new Set<string>();
  const fresh: [number, ListedChild][] = [];
  for (const batch of chunks([...children.entries()], PER_QUERY)) {
    for (const [index, child] of batch) {
      const id = childIds.get(childKey(child));
      if (id) taken.add(id);
      else fresh.push([index, child]);
    }
    await setImmediate();
  }
  for (const batch of chunks(fresh, PER_QUERY)) {
    const lookalikesOf = await loadLookalikes(
      db,
      batch.map(([, child]) => child),
    );
    for (const [index, child] of batch) {
      const free = lookalikesOf(child).filter(({ id }) => !taken.has(id));
      // Where twins' family name was corrected, each is paired by the first name.
      const stored = free.find(({ firstName }) => firstName === child.firstName) ?? free[0];
      if (!stored) continue;
      const { id, firstName, lastName, birthDate } = stored;
      taken.add(id);
      lookalikes.push({ id, index, firstName, lastName, birthDate });
    }
    await setImmediate();
  }
  return lookalikes;
}
