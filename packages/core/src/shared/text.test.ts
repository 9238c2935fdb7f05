import { expect, test } from 'vitest';
import { searchable } from './text';

test.each([
  ["O'Brien", 'O’Brien'],
  ['lucja', 'Łucja'],
  ['soren', 'Søren'],
  ['strauss', 'Strauß'],
])('a search for %s finds %s', (typed, name) => expect(searchable(typed)).toBe(searchable(name)));
