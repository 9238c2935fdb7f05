import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mergeEdit } from './merge-edit';

function clashOf(merge) {
  try {
    merge();
  } catch (fault) {
    return { status: fault.status, ...fault.body() };
  }
}

test('each field ends as the side that changed it left it, and only two different changes clash', () => {
  const value = fc.constantFrom('a', 'b', null, ['a'], []);
  const record = fc.record({ title: value, audience: value }, { noNullPrototype: true });
  const same = (a, b) => JSON.stringify(a) === JSON.stringify(b);
  fc.assert(
    fc.property(record, record, record, (seen, held, edited) => {
      const mine = Object.keys(seen).filter((key) => !same(seen[key], edited[key]));
      const both = mine.filter((key) => !same(seen[key], held[key]) && !same(held[key], edited[key]));
      const clash = clashOf(() => mergeEdit(held, { ...edited, seen }));
      expect(Object.keys(clash?.fields ?? {})).toEqual(both);
      expect(mergeEdit(held, { ...edited, seen: clash?.seen ?? seen })).toEqual({
        ...held,
        ...Object.fromEntries(mine.map((key) => [key, edited[key]])),
      });
    }),
    { seed: 1 },
  );
});

test('an edit without `seen` is stored as sent', () => {
  expect(mergeEdit({ title: 'Theirs' }, { title: 'Mine' })).toEqual({ title: 'Mine' });
});

test('a set takes the additions and removals of both sides', () => {
  const body = { ids: ['bees', 'owls', 'ants'], seen: { ids: ['bees', 'owls', 'cats'] } };
  expect(mergeEdit({ ids: ['owls', 'cats', 'dogs'] }, body, { ids: 'set' }).ids).toEqual(['owls', 'dogs', 'ants']);
});

test('records merge by id and by field, and a change to a removed one clashes', () => {
  const [ann, bob, cy] = ['ann', 'bob', 'cy'].map((id) => ({ id, name: id, phone: '1' }));
  const held = { people: [{ ...ann, phone: '2' }, cy] };
  const merge = (people, seen = { people: [ann, bob] }) => mergeEdit(held, { people, seen }, { people: 'records' });
  expect(merge([{ ...ann, name: 'Anna' }, bob, { name: 'new' }]).people).toEqual([
    { id: 'ann', name: 'Anna', phone: '2' },
    { name: 'new' },
    cy,
  ]);

  const typed = [ann, bob].map((each) => ({ ...each, phone: '3' }));
  const clash = clashOf(() => merge(typed));
  expect(clash).toMatchObject({ status: 409, theirs: { 'people.0.phone': '2', 'people.1.phone': null } });
  expect(merge(typed, clash.seen).people).toEqual([...typed, cy]);
});
