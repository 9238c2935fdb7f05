import { expect, test } from 'vitest';
import { searchable, tidy } from './text';

test.each([
  ["O'Brien", 'O’Brien'],
  ['lucja', 'Łucja'],
  ['soren', 'Søren'],
  ['strauss', 'Strauß'],
])('a search for %s finds %s', (typed, name) => expect(searchable(typed)).toBe(searchable(name)));

test('tidies any Latin or Greek character alike, whether or not the text has spaces to trim', () => {
  const texts = Array.from({ length: 0x400 }, (_, code) => `a${String.fromCharCode(code)}e`);
  expect(texts.map(tidy)).toEqual(texts.map((text) => tidy(` ${text}`)));
});
