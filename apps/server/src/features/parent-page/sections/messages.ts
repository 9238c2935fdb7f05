import { randomUUID } from 'node:crypto';
import { MAX_MESSAGE_LENGTH, newMessageSchema, position, type Message } from '@rollbook/core/chat/schema';
import { fullName } from '@rollbook/core/children/names';
import type { Language } from '@rollbook/core/locales/languages';
import { translator } from '@rollbook/core/locales/translator';
import { DOCUMENT_TYPES, IMAGE_TYPES } from '@rollbook/core/media/schema';
import { id, parseInput } from '@rollbook/core/shared/fields';
import { formatsFor } from '@rollbook/core/shared/format';
import { html } from '@rollbook/core/shared/html';
import { reachable } from '#features/chat/access';
import { listConversations, listMessages, messageRows } from '#features/chat/queries';
import { countUnreadThreads, markRead, openEmergencies, withUnread } from '#features/chat/reads';
import { sendMessage, startThread } from '#features/chat/service';
import { loadMedia } from '#features/media/attachments';
import { mediaPart } from '../media';
import { button, fieldsOf, fitting, form, hidden, live, notice, pill, written } from '../parts';
import { noteDown, type Refused, type Section, type Visit } from '../section';

/** Few, since without its script the page cannot open scrolled to its end. */
const MOST_SHOWN = 10;

/** A thread, or a child's ordinary thread that has no message yet and so no id. */
interface Topic {
  id?: string;
  childId: string;
  childName: string;
  timeZone: string;
  urgent: boolean;
  unread?: boolean;
  lastMessage?: Message | null;
}

const keyOf = (topic: Topic) => (topic.urgent ? topic.id : topic.childId);
const addressOf = ({ home }: Visit, topic: Topic) => `${home}/messages?thread=${keyOf(topic)}`;

/** Open emergencies come first, so that no later message hides one, and then the threads with something unread. */
async function topicsOf({ app, db, parent, now }: Visit) {
  const threads: Topic[] = [];
  for (let cursor: number | undefined, more = true; more;) {
    const { items, next } = await listConversations(db, app, parent, { cursor }, now);
    threads.push(...(await withUnread(db, parent, items)));
    [cursor, more] = [Number(next), next !== undefined];
  }
  const open = (await openEmergencies(db, app, parent, now)).map((thread) => thread.id);
  const rank = (topic: Topic) => (open.some((each) => each === topic.id) ? 0 : topic.unread ? 1 : topic.urgent ? 4 : 2);
  const children = await (await reachable(db, parent, now)).children.orderBy('birthDate').execute();
  const silent = children
    .filter(({ childId }) => !threads.some((topic) => keyOf(topic) === childId))
    .map((child): Topic => ({ ...child, childName: fullName(child), urgent: false }));
  const topics = [...threads, ...silent].sort((a, b) => rank(a) - rank(b));
  return { topics, isPast: (topic: Topic) => rank(topic) === 4 };
}

const when = (language: Language, { timeZone }: Topic, message: Message) =>
  html`<span class="hint">${formatsFor(language).instant(message.createdAt, 'dateTime', timeZone)}</span>`;

const urgency = (language: Language, topic: Topic) =>
  topic.urgent && pill('bad', translator('chatWords', language)('urgent'));

function replyForm(language: Language, topic: Topic, refused: Refused | undefined) {
  const t = translator('parentMessages', language);
  const words = translator('chatWords', language);
  const fields = fieldsOf('reply', language, refused);
  const content = [
    topic.id ? hidden('conversationId', topic.id) : hidden('childId', topic.childId),
    hidden('clientId', randomUUID()),
    fields.text('body', { label: words('message'), hint: t('readers'), most: MAX_MESSAGE_LENGTH }),
    fields.file('file', { label: t('file'), types: [...IMAGE_TYPES, ...DOCUMENT_TYPES] }),
    button('main', words('send')),
  ];
  return html`<div id="reply">${form('send', content, { withFile: true })}</div>`;
}

async function threadCard(visit: Visit, topic: Topic, refused?: Refused) {
  const { app, db, parent, query } = visit;
  const { language } = parent;
  const words = translator('chatWords', language);
  const cursor = position.safeParse(query.get('before') ?? undefined).data;
  const { items = [], next } = topic.id
    ? await listMessages(db, app, visit.parent, topic.id, { cursor }, MOST_SHOWN)
    : {};
  const [newest] = items;
  if (newest && topic.unread)
    await noteDown(visit, (writing) => markRead(writing, parent, newest.conversationId, newest.id));

  const here = addressOf(visit, topic);
  const { cards, cutAfter } = fitting(
    items,
    (message) =>
      html`<article class="item ${message.authorId === parent.parentId ? 'own' : 'theirs'}">
        <div class="spread">
          <h3>${message.authorName}</h3>
          ${when(language, topic, message)}
        </div>
        ${written(message.body)} ${message.media && mediaPart(visit, message.media)}
      </article>`,
  );
  const older = cutAfter?.id ?? next;
  const log = [
    older && html`<a class="button secondary" href="${here}&before=${older}">${words('older')}</a>`,
    cards.length > 0 ? cards.reverse() : html`<p>${words('noMessages')}</p>`,
  ];
  const toNewest = translator('parentMessages', language)('newest');
  // The address pins the script to this thread, even when another becomes the first.
  return html`<section class="card" data-address="${here}${cursor && `&before=${cursor}`}">
    <div class="spread">
      <h2>${topic.childName}</h2>
      ${urgency(language, topic)}
    </div>
    <div role="log">${live(`thread-${keyOf(topic)}`, log)}</div>
    ${cursor ? html`<a class="button secondary" href="${here}">${toNewest}</a>` : replyForm(language, topic, refused)}
  </section>`;
}

function topicLink(visit: Visit, topic: Topic) {
  const { language } = visit.parent;
  return html`<a class="card row" href="${addressOf(visit, topic)}">
    ${topic.childName} ${urgency(language, topic)}
    ${topic.unread && pill('waiting', translator('parentMessages', language)('unread'))}
    ${topic.lastMessage && when(language, topic, topic.lastMessage)}
  </a>`;
}

/** A form that is sent twice uploads its file twice, so the two copies differ in nothing but their ids. */
async function isRepeat({ app, db, parent }: Visit, conversationId: string, sent: ReturnType<typeof messageOf>) {
  const stored = await messageRows(db)
    .where('conversationId', '=', conversationId)
    .where('clientId', '=', sent.clientId)
    .executeTakeFirst();
  if (!stored?.mediaId || !sent.mediaId || stored.parentId !== parent.parentId || stored.body !== sent.body)
    return false;
  const [first, second] = (await loadMedia(db, app, parent, [stored.mediaId, sent.mediaId])).values();
  return first?.name === second?.name && first?.sizeBytes === second?.sizeBytes;
}

const messageOf = (posted: URLSearchParams) => parseInput(newMessageSchema, Object.fromEntries(posted));

export const messages: Section = {
  name: 'messages',
  module: 'chat',
  title: (language) => translator('parentMessages', language)('title'),
  count: ({ db, parent, now }) => countUnreadThreads(db, parent, now),

  async render(visit, refused) {
    const t = translator('parentMessages', visit.parent.language);
    const { topics, isPast } = await topicsOf(visit);
    // A refused text goes back to the thread that it was typed for, even if another has become the first.
    const wanted = refused
      ? (refused.form.get('conversationId') ?? refused.form.get('childId'))
      : visit.query.get('thread');
    const open = topics.find((topic) => topic.id === wanted || keyOf(topic) === wanted) ?? topics[0];
    if (!open) return notice('neutral', t('noChildren'));
    const others = topics.filter((topic) => topic !== open);
    const linksTo = (some: Topic[]) => some.map((topic) => topicLink(visit, topic));
    return [
      live('threads', linksTo(others.filter((topic) => !isPast(topic)))),
      await threadCard(visit, open, refused),
      linksTo(others.filter(isPast)),
    ];
  },

  actions: {
    send: {
      takesFile: true,
      done: (language) => translator('parentMessages', language)('sent'),
      async run(visit, posted) {
        const { app, db, parent, now, query } = visit;
        const message = messageOf(posted);
        const conversationId = posted.has('childId')
          ? (await startThread(db, parent, parseInput(id, posted.get('childId')), now)).id
          : parseInput(id, posted.get('conversationId'));
        await db.lock('parents', parent.parentId);
        if (!(await isRepeat(visit, conversationId, message)))
          await sendMessage(db, app, parent, conversationId, message, now);
        query.set('thread', conversationId);
      },
    },
  },
};
