import { randomUUID } from 'node:crypto';
import { chatFaults, type Message, type NewMessage } from '@rollbook/core/chat/schema';
import { faults } from '@rollbook/core/shared/faults';
import { claimMedia } from '#features/media/attachments';
import type { App } from '#platform/app';
import type { WriteScope } from '#platform/database/scope';
import { found } from '#platform/http/route';
import { after, HOUR } from '#platform/time';
import { isParent, requireFamily, requireThread, type Participant, type ThreadRow } from './access';
import { checkLater } from './mail';
import { messageRows, parentsOf, toMessages } from './queries';
import { markRead } from './reads';

const PARENT_MESSAGES_PER_HOUR = 120;

export async function startThread(db: WriteScope, who: Participant, childId: string, now: Date): Promise<ThreadRow> {
  const family = await requireFamily(db, who, childId, now);
  await db
    .insertInto('conversations', [{ id: randomUUID(), childId, urgent: 0, lastMessageId: 0 }])
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const thread = await db
    .from('conversations')
    .select(['id', 'urgent', 'lastMessageId'])
    .where('childId', '=', childId)
    .where('urgent', '=', 0)
    .executeTakeFirstOrThrow();
  return { ...family, ...thread };
}

/**
 * Locks the institution's counter until the commit, so that no message becomes visible before one with a lower id.
 * Everything that the transaction checks after this is safe from other senders too.
 */
export async function nextMessageId(db: WriteScope): Promise<number> {
  const { last } = await db
    .insertInto('messageCounters', [{ last: 1 }])
    .onConflict((conflict) =>
      conflict.column('institutionId').doUpdateSet((eb) => ({ last: eb('messageCounters.last', '+', 1) })),
    )
    .returning('last')
    .executeTakeFirstOrThrow();
  return last;
}

type Addressed = Pick<ThreadRow, 'id' | 'childId' | 'urgent' | 'presentClassId'>;

/** Who hears a thread's events. Those of a child who has left name no real class, so among staff only managers do. */
export async function listenersOf(db: WriteScope, thread: Addressed) {
  const parentIds = (await parentsOf(db, thread.childId)).map(({ id }) => id);
  return {
    classId: thread.presentClassId ?? 'none',
    conversationId: thread.id,
    urgent: thread.urgent === 1,
    parentIds,
  };
}

export async function addMessage(
  db: WriteScope,
  who: Participant,
  thread: Addressed,
  message: NewMessage & { id: number },
  now: Date,
) {
  const [userId, parentId] = isParent(who) ? [null, who.parentId] : [who.userId, null];
  const [conversationId, messageId] = [thread.id, message.id];
  await claimMedia(db, who, message.mediaId ? [message.mediaId] : [], ['image', 'document']);
  await db.insert('messages', [{ ...message, conversationId, userId, parentId, createdAt: now.toISOString() }]);
  await db.update('conversations').set({ lastMessageId: messageId }).where('id', '=', conversationId).execute();
  await markRead(db, who, conversationId, messageId);
  db.publish({ type: 'message.new', ...(await listenersOf(db, thread)), messageId, authorId: userId });
}

async function refuseFlood(db: WriteScope, parentId: string, now: Date) {
  const { count } = await db
    .from('messages')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('parentId', '=', parentId)
    .where('createdAt', '>', after(now, -HOUR))
    .executeTakeFirstOrThrow();
  if (count >= PARENT_MESSAGES_PER_HOUR) throw faults.tooManyRequests();
}

export async function sendMessage(
  db: WriteScope,
  app: App,
  who: Participant,
  conversationId: string,
  sent: NewMessage,
  now: Date,
): Promise<Message> {
  const thread = await requireThread(db, who, conversationId, now);
  const id = await nextMessageId(db);
  const stored = messageRows(db).where('conversationId', '=', conversationId).where('clientId', '=', sent.clientId);
  let row = await stored.executeTakeFirst();
  if (!row) {
    if (isParent(who)) await refuseFlood(db, who.parentId, now);
    await addMessage(db, who, thread, { ...sent, id }, now);
    await checkLater(db, app, conversationId, id, now);
    row = await stored.executeTakeFirstOrThrow();
  }
  const isOwn = isParent(who) ? row.parentId === who.parentId : row.userId === who.userId;
  if (!isOwn || row.body !== sent.body || row.mediaId !== sent.mediaId) throw chatFaults.clientIdUsed();
  return found((await toMessages(db, app, who, [row]))[0]);
}
