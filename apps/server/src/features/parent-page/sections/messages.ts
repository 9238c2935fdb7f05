import { randomUUID } from 'node:crypto';
import { MAX_MESSAGE_LENGTH, newMessageSchema, position, type Message } from '@rollbook/core/chat/schema';
import { fullName } from '@rollbook/core/children/names';
import type { Language } from '@rollbook/core/locales/languages';
import { translator } from '@rollbook/core/locales/translator';
import { id, parseInput } from '@rollbook/core/shared/fields';
import { formatsFor } from '@rollbook/core/shared/format';
import { html } from '@rollbook/core/shared/html';
import { reachable } from '#features/chat/access';
import { listConversations, listMessages } from '#features/chat/queries';
import { sendMessage, startThread } from '#features/chat/service';
import { mediaPart } from '../media';
import { button, card, fieldsOf, form, hidden, notice, pill, written } from '../parts';
import type { Refused, Section, Visit } from '../section';

/** Few, since a page without scripts cannot open scrolled to its end. */
const MOST_SHOWN = 6;

/** A thread, or a child's ordinary thread that has no message yet and so no id. */
interface Topic {
  id?: string;
  childId: string;
  childName: string;
  timeZone: string;
  urgent: boolean;
  lastMessage?: Message | null;
}

const keyOf = (topic: Topic) => (topic.urgent ? topic.id : topic.childId);

async function topicsOf({ app, db, parent, now }: Visit): Promise<Topic[]> {
  const topics: Topic[] = [];
  for (let cursor: number | undefined, more = true; more;) {
    const { items, next } = await listConversations(db, app, parent, { cursor }, now);
    topics.push(...items);
    [cursor, more] = [Number(next), next !== undefined];
  }
  const children = await (await reachable(db, parent, now)).children.orderBy('birthDate').execute();
  const silent = children.filter(({ childId }) => !topics.some((topic) => keyOf(topic) === childId));
  return [...topics, ...silent.map((child) => ({ ...child, childName: fullName(child), urgent: false }))];
}

const when = (language: Language, { timeZone }: Topic, message: Message) =>
  html`<span class="hint">${formatsFor(language).instant(message.createdAt, 'dateTime', timeZone)}</span>`;

const urgency = (language: Language, topic: Topic) =>
  topic.urgent && pill('bad', translator('chatWords', language)('urgent'));

async function threadCard({ app, db, parent: { language }, query }: Visit, topic: Topic, refused?: Refused) {
  const t = translator('parentMessages', language);
  const words = translator('chatWords', language);
  const cursor = position
    .optional()
    .catch(undefined)
    .parse(query.get('before') ?? undefined);
  const { items = [], next } = topic.id
    ? await listMessages(db, app, topic.id, { cursor }, cursor ? undefined : MOST_SHOWN)
    : {};
  const shown = items.reverse().map(
    (message) =>
      html`<article class="item">
        <div class="spread">
          <h3>${message.authorName}</h3>
          ${when(language, topic, message)}
        </div>
        ${written(message.body)} ${message.media && mediaPart(message.media, language)}
      </article>`,
  );
  const reply = form('send', [
    topic.id ? hidden('conversationId', topic.id) : hidden('childId', topic.childId),
    hidden('clientId', randomUUID()),
    fieldsOf('reply', language, refused).text('body', {
      label: words('message'),
      hint: t('readers'),
      most: MAX_MESSAGE_LENGTH,
    }),
    button('main', words('send')),
  ]);
  const here = `?thread=${keyOf(topic)}`;
  return card(topic.childName, [
    topic.urgent && html`<p>${urgency(language, topic)}</p>`,
    next && html`<a class="button secondary" href="${here}&before=${next}">${words('older')}</a>`,
    shown.length > 0 ? shown : html`<p>${words('noMessages')}</p>`,
    cursor ? html`<a class="button secondary" href="${here}">${t('newest')}</a>` : reply,
  ]);
}

const topicLink = (language: Language, topic: Topic) =>
  html`<a class="button secondary spread" href="?thread=${keyOf(topic)}"
    >${topic.childName} ${urgency(language, topic)} ${topic.lastMessage && when(language, topic, topic.lastMessage)}</a
  >`;

export const messages: Section = {
  name: 'messages',
  module: 'chat',
  title: (language) => translator('parentMessages', language)('title'),

  async render(visit, refused) {
    const { language } = visit.parent;
    const t = translator('parentMessages', language);
    const topics = await topicsOf(visit);
    // A refused text goes back to the thread that it was typed for, even if another has become the newest.
    const isWanted = (topic: Topic) =>
      refused
        ? topic.id === refused.form.get('conversationId') || keyOf(topic) === refused.form.get('childId')
        : keyOf(topic) === visit.query.get('thread');
    const open = topics.find(isWanted) ?? topics[0];
    if (!open) return notice('neutral', t('noChildren'));
    const links = topics.filter((topic) => topic !== open).map((topic) => topicLink(language, topic));
    const jump = links.length > 0 && html`<a class="button action" href="#others">${t('others')} (${links.length})</a>`;
    return [
      jump,
      await threadCard(visit, open, refused),
      jump && html`<div id="others">${card(t('others'), links)}</div>`,
    ];
  },

  actions: {
    send: {
      done: (language) => translator('parentMessages', language)('sent'),
      async run({ app, db, parent, now }, posted) {
        const message = parseInput(newMessageSchema, { clientId: posted.get('clientId'), body: posted.get('body') });
        const conversationId = posted.has('childId')
          ? (await startThread(db, parent, parseInput(id, posted.get('childId')), now)).id
          : parseInput(id, posted.get('conversationId'));
        await sendMessage(db, app, parent, conversationId, message, now);
      },
    },
  },
};
