import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { chatFaults, isUnderWay, type Emergency, type SmsResult, type Thread } from '@rollbook/core/chat/schema';
import type { App } from '#platform/app';
import type { Scope, WriteScope } from '#platform/database/scope';
import type { Staff } from '#platform/http/callers';
import { found } from '#platform/http/route';
import { canText } from '#platform/outbox/sms';
import { after, DAY } from '#platform/time';
import { requireFamily, requireThread, type ThreadRow } from './access';
import { emergencyMailStates, mailFamily } from './mail';
import { firstMessageRows, parentsOf, toConversations } from './queries';
import { addMessage, listenersOf, nextMessageId } from './service';
import { smsResults, textParent, type Alarm } from './sms';

/** How long the answer waits for the gateway, so that it usually tells the outcome. */
const WAIT = { times: 40, ms: 50 };
const RESEND_WITHIN = DAY;

async function alertFamily(db: WriteScope, app: App, alarm: Alarm, messageId: number) {
  const texted = new Set<string>();
  for (const { phone, ...parent } of await parentsOf(db, alarm.thread.childId)) {
    if (!phone || texted.has(phone)) continue;
    texted.add(phone);
    await textParent(db, app, alarm, { ...parent, phone }, alarm.raisedAt);
  }
  await mailFamily(db, app, alarm.thread, messageId, 'emergency');
}

async function openUrgentThread(db: WriteScope, app: App, caller: Staff, sent: Required<Emergency>, now: Date) {
  const { id, childId, body } = sent;
  await requireFamily(db, caller, childId, now);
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
    await alertFamily(db, app, { thread, body, raisedAt: now }, messageId);
    return thread;
  }
  const [first] = await firstMessageRows(db, [id]);
  if (thread.childId !== childId || !thread.urgent || first?.body !== body) throw chatFaults.clientIdUsed();
  return thread;
}

/** The emergency, for as long as its SMS can be sent again. */
async function repeatableAlarm(db: Scope, app: App, thread: ThreadRow, now: Date): Promise<Alarm | undefined> {
  if (!thread.urgent || !canText(app)) return undefined;
  const [first] = await firstMessageRows(db, [thread.id]);
  if (!first || first.createdAt < after(now, -RESEND_WITHIN)) return undefined;
  return { thread, body: first.body, raisedAt: new Date(first.createdAt) };
}

const lacksSms = (results: SmsResult[], phone: string) =>
  !results.some((result) => result.phone === phone && (result.status === 'sent' || result.status === 'queued'));

export async function describeThread(db: Scope, app: App, caller: Staff, row: ThreadRow, now: Date): Promise<Thread> {
  const [conversation] = await toConversations(db, app, caller, [row]);
  const parents = await parentsOf(db, row.childId);
  const results = row.urgent ? await smsResults(db, row.id) : [];
  const mails = await emergencyMailStates(db, row.id, row.urgent ? parents.map(({ id }) => id) : []);
  const alarm = await repeatableAlarm(db, app, row, now);
  return {
    ...found(conversation),
    results,
    parents: parents.map(({ id, name, phone }) => ({
      id,
      name,
      phone,
      mail: mails.get(id) ?? null,
      canResend: alarm !== undefined && phone !== null && lacksSms(results, phone),
    })),
  };
}

async function describeOnceAnswered(app: App, caller: Staff, row: ThreadRow, now: Date) {
  const db = app.database.read(caller.institutionId);
  for (let left = WAIT.times; left > 0 && (await smsResults(db, row.id)).some(isUnderWay); left--) await sleep(WAIT.ms);
  return describeThread(db, app, caller, row, now);
}

/** The 429 is thrown after the commit: the thread and the other numbers go out all the same. */
export async function raiseEmergency(app: App, caller: Staff, sent: Emergency, now: Date): Promise<Thread> {
  const named = { ...sent, id: sent.id ?? randomUUID() };
  const row = await app.database.write(caller.institutionId, (db) => openUrgentThread(db, app, caller, named, now));
  const thread = await describeOnceAnswered(app, caller, row, now);
  if (thread.results.some(({ status }) => status === 'overLimit')) throw chatFaults.smsLimit({ extra: thread });
  return thread;
}

export async function resendSms(app: App, caller: Staff, id: string, parentId: string, now: Date): Promise<Thread> {
  const row = await app.database.write(caller.institutionId, async (db) => {
    const thread = await requireThread(db, caller, id, now);
    // The lock makes a second tap see the first one's SMS.
    await nextMessageId(db);
    const { phone, ...parent } = found((await parentsOf(db, thread.childId)).find((each) => each.id === parentId));
    const alarm = await repeatableAlarm(db, app, thread, now);
    if (alarm && phone && lacksSms(await smsResults(db, id), phone))
      await textParent(db, app, alarm, { ...parent, phone }, now);
    return thread;
  });
  const thread = await describeOnceAnswered(app, caller, row, now);
  const phone = thread.parents.find((each) => each.id === parentId)?.phone;
  if (thread.results.some((each) => each.phone === phone && each.status === 'overLimit'))
    throw chatFaults.smsLimit({ extra: thread });
  return thread;
}
