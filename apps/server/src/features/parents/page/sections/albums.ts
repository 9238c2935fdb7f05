import { albumCursor, albumWords, type FamilyAlbum } from '@rollbook/core/gallery/schema';
import { id } from '@rollbook/core/shared/fields';
import { html } from '@rollbook/core/shared/html';
import { defineStrings, type Language } from '@rollbook/core/shared/strings';
import { findFamilyAlbum, listFamilyAlbums } from '#features/gallery/queries';
import { mediaPart } from '../media';
import { card } from '../parts';
import type { Section } from '../section';

const strings = defineStrings('parentAlbums', {
  none: {
    en: 'No albums yet. Photos that the teachers share with you will appear here.',
    el: 'Δεν υπάρχουν ακόμη άλμπουμ. Εδώ θα εμφανίζονται οι φωτογραφίες που μοιράζονται μαζί σας οι εκπαιδευτικοί.',
    cs: 'Zatím tu nejsou žádná alba. Objeví se tu fotky, které s vámi učitelé nasdílejí.',
    hu: 'Még nincs album. Itt jelennek meg a fényképek, amelyeket a pedagógusok megosztanak Önnel.',
  },
  all: { en: 'All albums', el: 'Όλα τα άλμπουμ', cs: 'Všechna alba', hu: 'Minden album' },
  older: { en: 'Older albums', el: 'Παλαιότερα άλμπουμ', cs: 'Starší alba', hu: 'Korábbi albumok' },
});

const tile = ({ id: albumId, title, cover, mediaIds }: FamilyAlbum, language: Language) =>
  html`<a class="photo album" href="?album=${albumId}">
    ${cover?.thumbnailUrl ? html`<img src="${cover.thumbnailUrl}" alt="" loading="lazy" />` : html`<span class="blank"></span>`}
    <h3>${title}</h3>
    <span class="hint">${albumWords.in(language)('items', { count: mediaIds.length })}</span>
  </a>`;

export const albums: Section = {
  name: 'albums',
  module: 'gallery',
  title: (language) => albumWords.in(language)('albums'),

  async render({ app, db, parent: { parentId, language }, home, query }) {
    const t = strings.in(language);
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
