import fc from 'fast-check';
import { expect, it } from 'vitest';
import { catchUp } from './catch-up';

const PAGE = 3;
const arrivals = fc.array(fc.integer({ min: 1, max: 4 }), { maxLength: 8 });
const step = fc.record({ before: arrivals, during: arrivals, older: fc.boolean(), failAt: fc.nat(6) });

it('holds the newest messages with no gap or double, whatever arrives or fails meanwhile', async () => {
  const property = fc.asyncProperty(fc.array(step), async (steps) => {
    const all = [];
    const arrive = (jumps) => jumps.forEach((jump) => all.unshift({ id: (all[0]?.id ?? 0) + jump }));
    function pageOf({ cursor = 'Infinity', after = undefined }) {
      const rows = after ? all.filter(({ id }) => id > +after).reverse() : all.filter(({ id }) => id < +cursor);
      const items = rows.slice(0, PAGE);
      return { items, next: rows.length > PAGE ? String(items.at(-1).id) : undefined };
    }

    let held;
    for (const { before, during, older, failAt } of steps) {
      arrive(before);
      let calls = 0;
      const load = async (query) => {
        if (calls++ === failAt) throw new Error('offline');
        const page = pageOf(query);
        arrive(during.splice(0, 2));
        return page;
      };
      held = await catchUp(load, held, older ? held?.items.at(-1)?.id - 1 : undefined).catch(() => held);
    }

    const load = async (query) => pageOf(query);
    held = await catchUp(load, held);
    expect(held.items).toEqual(all.slice(0, held.items.length));
    expect(held.hasOlder).toBe(held.items.length < all.length);
    expect(await catchUp(load, held, 0)).toEqual({ items: all, hasOlder: false });
  });
  await fc.assert(property, { seed: 5 });
});
