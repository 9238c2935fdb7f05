import fc from 'fast-check';
import { expect, it } from 'vitest';
import { html } from './html';

it('lets no text close a tag or an attribute, and loses none of it', () => {
  const entities = { amp: '&', lt: '<', gt: '>', quot: '"', '#39': "'" };
  const piece = fc.oneof(fc.constantFrom('<', '>', '"', "'", '&', '&amp;', '$&'), fc.string());
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const source = html`${pieces}`.toString();
      expect(source).not.toMatch(/[<>"']/);
      expect(source.replace(/&(#?\w+);/g, (_, name) => entities[name])).toBe(pieces.join(''));
    }),
    { seed: 1 },
  );
});

it('nests markup, keeps zero and leaves out what is absent', () => {
  expect(html`<p>${[html`<b>${'<'}</b>`, 0, null, undefined, false]}</p>`.toString()).toBe('<p><b>&lt;</b>0</p>');
});
