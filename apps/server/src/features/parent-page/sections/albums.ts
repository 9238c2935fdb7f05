import { albumCursor, type FamilyAlbum } from '@rollbook/core/gallery/schema';
import type { Language } from '@rollbook/core/locales/languages';
import { translator } from '@rollbook/core/locales/translator';
import { id } from '@rollbook/core/shared/fields';
import { html } from '@rollbook/core/shared/html';
import { findFamilyAlbum, listFamilyAlbums } from '#features/gallery/queries';
import { mediaPart } from '../media';
import { card } from '../parts';
import type { Section } from '../section';

const tile = ({ id: albumId, title, cover, mediaIds }: FamilyAlbum, language: Language) =>
  html`<a class="photo album" href="?album=${albumId}">
    ${cover?.thumbnailUrl ? html`<img src="${cover.thumbnailUrl}" alt="" loading="lazy" />` : html`<span class="blank"></span>`}
    <h3>${title}</h3>
    <span class="hint">${translator('albumWords', language)('items', { count: mediaIds.length })}</span>
  </a>`;

export const albums: Section = {
  name: 'albums',
  module: 'gallery',
  title: (language) => translator('albumWords', language)('albums'),

  async render({ app, db, parent: { parentId, language }, home, query }) {
    const t = translator('parentAlbums', language);
    const asked = id.safeParse(query.get('album')).data;
    const album = asked && (await findFamilyAlbum(db, app, parentId, asked));
    if (album) {
      return card(album.title, [
        html`<div class="tiles">${album.media.map((each) => mediaPart(each, language))}</div>`,
        html`<a class="button secondary" href="${home}/albums">${t('all')}</a>`,
      ]);
    }
    const { items, next } = await listFamilyAlbums(db, app, parentId, albumCursor.safeParse(query.get('next')).data);
    return card(albums.title(language), [
      items.length > 0
        ? html`<div class="tiles">${items.map((each) => tile(each, language))}</div>`
        : html`<p>${t('none')}</p>`,
      next && html`<a class="button secondary" href="?next=${next}">${t('older')}</a>`,
    ]);
  },
};
