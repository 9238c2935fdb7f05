import { albumCursor, type FamilyAlbum } from '@rollbook/core/gallery/schema';
import { translator } from '@rollbook/core/locales/translator';
import { id } from '@rollbook/core/shared/fields';
import { html } from '@rollbook/core/shared/html';
import { countFamilyAlbums } from '#features/gallery/news';
import { findFamilyAlbum, listFamilyAlbums } from '#features/gallery/queries';
import { fileAddress } from '../files';
import { mediaPart } from '../media';
import { card, plainCard } from '../parts';
import type { Section, Visit } from '../section';
import { newSince } from '../seen';

const { count, markSeen } = newSince('albumsSeenAt', countFamilyAlbums);

const tile = (visit: Visit, { id: albumId, title, cover, mediaIds }: FamilyAlbum) =>
  html`<a class="photo album" href="?album=${albumId}">
    ${cover?.thumbnailUrl ? html`<img src="${fileAddress(visit, cover, 'thumbnail')}" alt="" loading="lazy" />` : html`<span class="blank"></span>`}
    <b>${title}</b>
    <span class="hint">${translator('albumWords', visit.parent.language)('items', { count: mediaIds.length })}</span>
  </a>`;

export const albums: Section = {
  name: 'albums',
  module: 'gallery',
  title: (language) => translator('albumWords', language)('albums'),
  count,

  async render(visit) {
    const { app, db, parent, home, query } = visit;
    const t = translator('parentAlbums', parent.language);
    const asked = id.safeParse(query.get('album')).data;
    const album = asked && (await findFamilyAlbum(db, app, parent, asked));
    if (album) {
      return card(album.title, [
        html`<div class="tiles">${album.media.map((each) => mediaPart(visit, each))}</div>`,
        html`<a class="button secondary" href="${home}/albums">${t('all')}</a>`,
      ]);
    }
    const { items, next } = await listFamilyAlbums(db, app, parent, albumCursor.safeParse(query.get('next')).data);
    await markSeen(visit);
    return plainCard([
      items.length > 0
        ? html`<div class="tiles">${items.map((each) => tile(visit, each))}</div>`
        : html`<p>${t('none')}</p>`,
      next && html`<a class="button secondary" href="?next=${next}">${t('older')}</a>`,
    ]);
  },
};
