import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { chatFaults, SMS_PER_DAY, type Emergency, type SmsResult, type Thread } from '@rollbook/core/chat/schema';
import { fullName } from '@rollbook/core/children/names';
import { translator } from '@rollbook/core/locales/translator';
import { dateIn, type LocalDate } from '@rollbook/core/shared/dates';
import { formatsFor } from '@rollbook/core/shared/format';
import type { App } from '#platform/app';
import type { Scope, WriteScope } from '#platform/database/scope';
import type { Staff } from '#platform/http/callers';
import { found } from '#platform/http/route';
import { mailStates } from '#platform/outbox/mail-state';
import { canText, queueSms } from '#platform/outbox/sms';
import { requireFamily, requireThread, type ThreadRow } from './access';
import { parentsOf, toConversations } from './queries';
import { addMessage, listenersOf, nextMessageId } from './service';

/** How long the answer waits for the gateway, so that it usually tells the outcome. */
const WAIT = { times: 40, ms: 50 };

type Family = Awaited<ReturnType<typeof requireFamily>>;

/** An SMS's subject in the outbox is its parent, so the topic says which emergency it is. */
const topicOf = (conversationId: string) => `emergency ${conversationId}`;

async function isOverLimit(db: Scope, phone: string, date: LocalDate) {
  const today = await db
    .from('emergencySms')
    .select('parentId')
    .where('phone', '=', phone)
    .where('date', '=', date)
    .where('status', '=', 'queued')
    .execute();
  return today.length >= SMS_PER_DAY;
}

/** Call it under the lock of `nextMessageId`, which keeps two emergencies from both taking a number's fifth SMS. */
async function textParents(db: WriteScope, app: App, conversationId: string, family: Family, body: string, now: Date) {
  const date = dateIn(family.timeZone, now);
  const { name } = await db.institution();
  const texted = new Set<string>();
  for (const { id: parentId, phone, language } of await parentsOf(db, family.childId)) {
    if (!phone || texted.has(phone)) continue;
    texted.add(phone);
    const status = !canText(app) ? 'noGateway' : (await isOverLimit(db, phone, date)) ? 'overLimit' : 'queued';
    await db.insert('emergencySms', [{ conversationId, parentId, phone, date, status }]);
    if (status !== 'queued') continue;
    // With its time, an SMS that was held up does not read as new.
    const at = formatsFor(language).instant(now, 'dateTime', family.timeZone);
    const text = `${translator('chatWords', language)('urgent')}: ${fullName(family)}\n${body}\n${name}, ${at}`;
    await queueSms(db, now, [
      { topic: topicOf(conversationId), subjectId: parentId, recipient: phone, payload: { text } },
    ]);
  }
}

async function openUrgentThread(db: WriteScope, app: App, caller: Staff, sent: Required<Emergency>, now: Date) {
  const { id, childId, body } = sent;
  const family = await requireFamily(db, caller, childId, now);
  const messageId = await nextMessageId(db);
  const opened = await db
    .insertInto('conversations', [{ id, childId, urgent: 1, lastMessageId: 0 }])
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  const thread = await requireThread(db, caller, id, now);
  if (opened) {
    db.publish({ type: 'thread.urgent', ...(await listenersOf(db, thread)), authorId: caller.userId });
    await addMessage(db, caller, thread, { id: messageId, clientId: id, body, mediaId: null }, now);
    await textParents(db, app, id, family, body, now);
    return thread;
  }
  const first = await db
    .from('messages')
    .select('body')
    .where('conversationId', '=', id)
    .where('clientId', '=', id)
    .executeTakeFirst();
  if (thread.childId !== childId || !thread.urgent || first?.body !== body) throw chatFaults.clientIdUsed();
  return thread;
}

async function smsResults(db: Scope, conversationId: string): Promise<SmsResult[]> {
  const rows = await db
    .from('emergencySms')
    .select(['parentId', 'phone', 'status'])
    .where('conversationId', '=', conversationId)
    .orderBy('phone')
    .execute();
  const parentIds = rows.map((row) => row.parentId);
  const states = await mailStates(db, topicOf(conversationId), parentIds);
  return rows.map((row) => (row.status === 'queued' ? { ...row, status: states.get(row.parentId) ?? 'failed' } : row));
}

export async function describeThread(db: Scope, app: App, row: ThreadRow): Promise<Thread> {
  const [conversation] = await toConversations(db, app, [row]);
  return {
    ...found(conversation),
    parents: (await parentsOf(db, row.childId)).map(({ id, name, phone }) => ({ id, name, phone })),
    results: row.urgent ? await smsResults(db, row.id) : [],
  };
}

/** The 429 is thrown after the commit: the thread and the other numbers go out all the same. */
export async function raiseEmergency(app: App, caller: Staff, sent: Emergency, now: Date): Promise<Thread> {
  const { institutionId } = caller;
  const id = sent.id ?? randomUUID();
  const row = await app.database.write(institutionId, (db) => openUrgentThread(db, app, caller, { ...sent, id }, now));
  const db = app.database.read(institutionId);
  const isWaiting = async () => (await smsResults(db, id)).some(({ status }) => status === 'queued');
  for (let left = WAIT.times; left > 0 && (await isWaiting()); left--) await sleep(WAIT.ms);
  const thread = await describeThread(db, app, row);
  if (thread.results.some(({ status }) => status === 'overLimit')) throw chatFaults.smsLimit({ extra: thread });
  return thread;
}
