import type { Conversation, OpenEmergency } from '@rollbook/core/chat/schema';
import { sql } from 'kysely';
import type { App } from '#platform/app';
import type { Scope, WriteScope } from '#platform/database/scope';
import { after, DAY } from '#platform/time';
import { isParent, reachable, type Participant } from './access';
import { firstMessageRows, toConversations, toMessages } from './queries';

/** An emergency is open for this long after its last message. */
const OPEN_FOR = DAY;
/** A parent may not look every day, so one that a parent has not read stays open for longer. */
const OPEN_WHILE_UNREAD_FOR = 7 * DAY;
const MOST_OPEN = 30;

export type Reader = { parentId: string } | { userId: string };

const placeOf = (reader: Reader) =>
  'parentId' in reader
    ? { table: 'parentReads' as const, readerId: reader.parentId }
    : { table: 'conversationReads' as const, readerId: reader.userId };

export async function markRead(db: WriteScope, reader: Reader, conversationId: string, messageId: number) {
  const { table, readerId } = placeOf(reader);
  await db
    .insertInto(table, [{ conversationId, readerId, messageId }])
    .onConflict((conflict) =>
      conflict
        .columns(['conversationId', 'readerId'])
        .doUpdateSet({ messageId })
        .where(sql.ref(`${table}.messageId`), '<', messageId),
    )
    .execute();
}

/** Takes the right to mail a reader about a message. There is none if it is read, or the last one mailed is not. */
export async function claimMail(db: WriteScope, reader: Reader, conversationId: string, mailedId: number) {
  const { table, readerId } = placeOf(reader);
  const read = sql.ref(`${table}.messageId`);
  const claimed = await db
    .insertInto(table, [{ conversationId, readerId, messageId: 0, mailedId }])
    .onConflict((conflict) =>
      conflict
        .columns(['conversationId', 'readerId'])
        .doUpdateSet({ mailedId })
        .where(read, '<', mailedId)
        .where(read, '>=', sql.ref(`${table}.mailedId`)),
    )
    .returning('readerId')
    .executeTakeFirst();
  return claimed !== undefined;
}

/** For a query on `conversations`. It looks at the messages themselves, since the last one may have been erased. */
function isUnread(reader: Reader) {
  const { table, readerId } = placeOf(reader);
  return sql<boolean>`(
    (select coalesce(max(m.id), 0) from messages m where m."conversationId" = conversations.id) > coalesce((
      select r."messageId" from ${sql.table(table)} r
      where r."conversationId" = conversations.id and r."readerId" = ${readerId}), 0))`;
}

export async function withUnread(db: Scope, reader: Reader, conversations: Conversation[]) {
  if (conversations.length === 0) return [];
  const ids = conversations.map((each) => each.id);
  const unread = await db.from('conversations').select('id').where('id', 'in', ids).where(isUnread(reader)).execute();
  return conversations.map((each) => ({ ...each, unread: unread.some(({ id }) => id === each.id) }));
}

export async function countUnreadThreads(db: Scope, who: Participant, now: Date, locationId?: string) {
  let { threads } = await reachable(db, who, now);
  if (locationId) threads = threads.where('locations.id', '=', locationId);
  const { count } = await threads
    .clearSelect()
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where(isUnread(who))
    .executeTakeFirstOrThrow();
  return count;
}

/** The urgent threads that come before all others, in every location, newest first. */
export async function openEmergencies(db: Scope, app: App, who: Participant, now: Date): Promise<OpenEmergency[]> {
  const lastAt = sql<string>`(
    select m."createdAt" from messages m where m."conversationId" = conversations.id order by m.id desc limit 1)`;
  const { threads } = await reachable(db, who, now);
  const rows = await threads
    .where('urgent', '=', 1)
    .where('lastMessageId', '>', 0)
    .where((eb) =>
      eb.or([
        eb(lastAt, '>', after(now, -OPEN_FOR)),
        ...(isParent(who) ? [eb(lastAt, '>', after(now, -OPEN_WHILE_UNREAD_FOR)).and(isUnread(who))] : []),
      ]),
    )
    .orderBy('lastMessageId', 'desc')
    .limit(MOST_OPEN)
    .execute();
  if (rows.length === 0) return [];
  const firsts = await toMessages(
    db,
    app,
    who,
    await firstMessageRows(
      db,
      rows.map(({ id }) => id),
    ),
  );
  const conversations = await withUnread(db, who, await toConversations(db, app, who, rows));
  return conversations.map((each) => ({
    ...each,
    firstMessage: firsts.find((message) => message.conversationId === each.id) ?? null,
  }));
}
