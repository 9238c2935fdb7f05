import type { Conversation, Message, MessageQuery } from '@rollbook/core/chat/schema';
import { fullName } from '@rollbook/core/children/names';
import { unique } from '@rollbook/core/shared/collections';
import { sql } from 'kysely';
import { loadMedia } from '#features/media/attachments';
import type { App } from '#platform/app';
import type { Scope } from '#platform/database/scope';
import { reachable, type Participant, type ThreadRow } from './access';

const THREADS_PER_PAGE = 30;
const MESSAGES_PER_PAGE = 50;

export const messageRows = (db: Scope) =>
  db
    .from('messages')
    .leftJoin('parents', 'parents.id', 'messages.parentId')
    .leftJoin('users', 'users.id', 'messages.userId')
    .select(['messages.id', 'conversationId', 'clientId', 'messages.userId', 'parentId', 'body', 'mediaId'])
    .select(['messages.createdAt', sql<string>`coalesce(parents.name, users.name)`.as('authorName')]);

type MessageRow = Awaited<ReturnType<ReturnType<typeof messageRows>['executeTakeFirstOrThrow']>>;

export async function toMessages(db: Scope, app: App, who: Participant, rows: MessageRow[]): Promise<Message[]> {
  const mediaIds = rows.flatMap((row) => row.mediaId ?? []);
  const media = await loadMedia(db, app, who, mediaIds);
  return rows.map(({ userId, parentId, mediaId, ...row }) => ({
    ...row,
    authorId: userId ?? parentId ?? '',
    fromParent: parentId !== null,
    media: media.get(mediaId ?? '') ?? null,
  }));
}

export async function listMessages(
  db: Scope,
  app: App,
  who: Participant,
  conversationId: string,
  { cursor, after }: MessageQuery,
  most = MESSAGES_PER_PAGE,
) {
  let query = messageRows(db).where('conversationId', '=', conversationId);
  if (cursor !== undefined) query = query.where('messages.id', '<', cursor);
  if (after !== undefined) query = query.where('messages.id', '>', after);
  const rows = await query
    .orderBy('messages.id', after === undefined ? 'desc' : 'asc')
    .limit(most + 1)
    .execute();
  const items = await toMessages(db, app, who, rows.slice(0, most));
  return { items, next: rows.length > items.length ? String(items.at(-1)?.id) : undefined };
}

/** Looked up rather than read from `lastMessageId`, since that message may have been erased. */
async function lastMessages(db: Scope, app: App, who: Participant, conversationIds: string[]) {
  const newest = db
    .from('conversations')
    .select([
      'conversations.id',
      sql`(select max(m.id) from messages m where m."conversationId" = conversations.id)`.as('last'),
    ])
    .where('conversations.id', 'in', conversationIds);
  const rows = await messageRows(db)
    .where(sql<boolean>`(messages."conversationId", messages.id) in ${newest}`)
    .execute();
  return toMessages(db, app, who, rows);
}

export async function toConversations(
  db: Scope,
  app: App,
  who: Participant,
  rows: ThreadRow[],
): Promise<Conversation[]> {
  if (rows.length === 0) return [];
  const all = (column: 'id' | 'childId' | 'classId') => unique(rows.map((row) => row[column]));
  const active = db.from('members').select('members.id').where('status', '=', 'active');
  const [last, parents, teachers, managers] = await Promise.all([
    lastMessages(db, app, who, all('id')),
    db.from('childParents').select(['childId', 'parentId']).where('childId', 'in', all('childId')).execute(),
    active
      .innerJoin('classTeachers', 'classTeachers.memberId', 'members.id')
      .select('classId')
      .where('classId', 'in', all('classId'))
      .execute(),
    active.where('role', '=', 'manager').execute(),
  ]);
  return rows.map((row) => ({
    id: row.id,
    childId: row.childId,
    childName: fullName(row),
    chatChannelId: row.classId,
    className: row.className,
    timeZone: row.timeZone,
    urgent: row.urgent === 1,
    participantIds: unique([
      ...parents.filter((each) => each.childId === row.childId).map((each) => each.parentId),
      ...[...teachers.filter((each) => each.classId === row.presentClassId), ...managers].map((each) => each.id),
    ]).sort(),
    lastMessage: last.find((each) => each.conversationId === row.id) ?? null,
  }));
}

interface Filter {
  locationId?: string;
  cursor?: number;
}

export async function listConversations(db: Scope, app: App, who: Participant, filter: Filter, now: Date) {
  let { threads } = await reachable(db, who, now);
  if (filter.locationId) threads = threads.where('locations.id', '=', filter.locationId);
  if (filter.cursor !== undefined) threads = threads.where('lastMessageId', '<', filter.cursor);
  const rows = await threads
    .where('lastMessageId', '>', 0)
    .orderBy('lastMessageId', 'desc')
    .limit(THREADS_PER_PAGE + 1)
    .execute();
  const page = rows.slice(0, THREADS_PER_PAGE);
  return {
    items: await toConversations(db, app, who, page),
    next: rows.length > page.length ? String(page.at(-1)?.lastMessageId) : undefined,
  };
}

export const parentsOf = (db: Scope, childId: string) =>
  db
    .from('childParents')
    .innerJoin('parents', 'parents.id', 'childParents.parentId')
    .select(['parents.id', 'name', 'email', 'phone', 'language'])
    .where('childId', '=', childId)
    .orderBy('position')
    .execute();

/** The words that opened each of these urgent threads: the message whose client id is its thread's id. */
export const firstMessageRows = (db: Scope, conversationIds: string[]) =>
  messageRows(db)
    .where('conversationId', 'in', conversationIds)
    .where('clientId', 'in', conversationIds)
    .whereRef('clientId', '=', 'conversationId')
    .execute();
