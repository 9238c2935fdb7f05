import { whenText } from '@rollbook/core/events/text';
import { translator } from '@rollbook/core/locales/translator';
import { postCursor } from '@rollbook/core/newsfeed/api';
import type { Post } from '@rollbook/core/newsfeed/schema';
import { postTime } from '@rollbook/core/newsfeed/text';
import { html } from '@rollbook/core/shared/html';
import { listFamilyPosts } from '#features/newsfeed/queries';
import { mediaPart } from '../media';
import { notice, pill, written } from '../parts';
import type { Section, Visit } from '../section';

function postCard({ parent: { language, modules }, home, now }: Visit, post: Post) {
  const word = translator('postWords', language);
  const { type, url, event } = post;
  const files = post.media.map((file) => mediaPart(file, language));
  const outward = html`href="${url}" target="_blank" rel="noopener noreferrer"`;
  return html`<article class="card">
    <div>
      <div class="spread">
        <h2>${post.className}</h2>
        ${(type === 'feedback' || type === 'event' || type === 'lessonLive') && pill('good', word(type))}
      </div>
      <p class="hint">${post.authorName} · ${postTime(post, language, now)}</p>
    </div>
    ${!post.wholeClass && html`<h3>${word('onlyFor', { names: post.childNames.join(', ') })}</h3>`}
    ${written(post.body)} ${event && html`<p>${whenText(event, language)}</p>`}
    ${type === 'photo' && files.length > 1 ? html`<div class="tiles">${files}</div>` : files}
    ${type === 'link' && html`<a ${outward}>${url}</a>`}
    ${type === 'lessonLive' && url && html`<a class="button action" ${outward}>${word('join')}</a>`}
    ${event && modules.includes('events') && html`<a class="button action" href="${home}/invitations">${word('openEvent')}</a>`}
  </article>`;
}

export const news: Section = {
  name: 'news',
  module: 'newsfeed',
  title: (language) => translator('parentNews', language)('title'),

  async render(visit) {
    const { db, app, parent, query } = visit;
    const t = translator('parentNews', parent.language);
    const cursor = postCursor.safeParse(query.get('cursor')).data;
    const { items, next } = await listFamilyPosts(db, app, parent.parentId, cursor);
    if (items.length === 0) return notice('neutral', t('none'));
    return [
      items.map((post) => postCard(visit, post)),
      next && html`<a class="button secondary" href="?cursor=${next}">${t('older')}</a>`,
    ];
  },
};
