import { whenText } from '@rollbook/core/events/text';
import { places } from '@rollbook/core/contacts/places';
import { translator } from '@rollbook/core/locales/translator';
import { postCursor } from '@rollbook/core/newsfeed/api';
import type { Post } from '@rollbook/core/newsfeed/schema';
import { postLabel, postTime } from '@rollbook/core/newsfeed/text';
import { html } from '@rollbook/core/shared/html';
import { countFamilyPosts } from '#features/newsfeed/news';
import { listFamilyPosts } from '#features/newsfeed/queries';
import { mediaPart } from '../media';
import { fitting, notice, outwardLink, pill, written } from '../parts';
import type { Section, Visit } from '../section';
import { newSince } from '../seen';

const { count, markSeen } = newSince('newsSeenAt', countFamilyPosts);

function postCard(visit: Visit, post: Post) {
  const { home, now } = visit;
  const { language, modules } = visit.parent;
  const word = translator('postWords', language);
  const { type, url, event } = post;
  const files = post.media.map((file) => mediaPart(visit, file));
  return html`<article class="card">
    <div>
      <div class="spread">
        <h2>${post.className}</h2>
        ${(type === 'feedback' || type === 'event' || type === 'lessonLive') && pill('good', postLabel(post, language, now))}
      </div>
      <p class="hint">${post.authorName} · ${postTime(post, language, now)}</p>
    </div>
    ${!post.wholeClass && html`<h3>${word('onlyFor', { names: post.childNames.join(', ') })}</h3>`}
    ${written(post.body)} ${event && html`<p>${whenText(event, language)}</p>`}
    ${type === 'photo' && files.length > 1 ? html`<div class="tiles">${files}</div>` : files}
    ${type === 'link' && url && outwardLink(url, url)}
    ${type === 'lessonLive' && url && outwardLink(url, word('join'), 'button action')}
    ${event && modules.includes('events') && html`<a class="button action" href="${home}${places.event(event.id)}">${word('openEvent')}</a>`}
  </article>`;
}

export const news: Section = {
  name: 'news',
  module: 'newsfeed',
  title: (language) => translator('parentNews', language)('title'),
  count,

  async render(visit) {
    const { db, app, parent, query } = visit;
    const t = translator('parentNews', parent.language);
    const cursor = postCursor.safeParse(query.get('cursor')).data;
    const { items, next } = await listFamilyPosts(db, app, parent, cursor);
    if (!cursor) await markSeen(visit);
    if (items.length === 0) return notice('neutral', t('none'));
    const { cards, cutAfter } = fitting(items, (post) => postCard(visit, post));
    const older = cutAfter ? `${cutAfter.createdAt}_${cutAfter.id}` : next;
    return [cards, older && html`<a class="button secondary" href="?cursor=${older}">${t('older')}</a>`];
  },
};
