/** A stretch of a thread with no gap, newest first. */
export interface Held<Item> {
  items: Item[];
  hasOlder: boolean;
}

type Load<Item> = (query: { cursor?: string; after?: string }) => Promise<{ items: Item[]; next?: string }>;

/**
 * Adds everything since the newest message held, and earlier pages until one reaches `backTo`. Nothing else may add
 * to a stretch, not even the answer to one's own message: it could jump over somebody else's.
 */
export async function catchUp<Item extends { id: number }>(
  load: Load<Item>,
  held: Held<Item> | undefined,
  backTo = Infinity,
): Promise<Held<Item>> {
  let { items = [], hasOlder = false } = held ?? {};
  if (!held) {
    const page = await load({});
    [items, hasOlder] = [page.items, page.next !== undefined];
  }
  for (let after = held && String(items[0]?.id ?? 0); after !== undefined;) {
    const page = await load({ after });
    [items, after] = [[...page.items].reverse().concat(items), page.next];
  }
  for (let oldest = items.at(-1); hasOlder && oldest && oldest.id > backTo; oldest = items.at(-1)) {
    const page = await load({ cursor: String(oldest.id) });
    [items, hasOlder] = [items.concat(page.items), page.next !== undefined];
  }
  return { items, hasOlder };
}
