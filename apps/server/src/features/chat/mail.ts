import { fullName } from '@rollbook/core/children/names';
import { places } from '@rollbook/core/contacts/places';
import { translator } from '@rollbook/core/locales/translator';
import type { ModuleName } from '@rollbook/core/shared/modules';
import { sql } from 'kysely';
import { mailParents } from '#features/contacts/mail';
import type { App } from '#platform/app';
import type { Scope, WriteScope } from '#platform/database/scope';
import type { Job } from '#platform/jobs';
import { canMail, queueMail } from '#platform/outbox/mail';
import { mailStates } from '#platform/outbox/mail-state';
import { after, MINUTE } from '#platform/time';
import { allThreads, type ThreadRow } from './access';
import { parentsOf } from './queries';
import { claimMail } from './reads';
import { institutionWithDueCheck } from './unscoped';

// A mail says that there is a message, and leaves its words behind the link.

const UNREAD_FOR = 10 * MINUTE;
const CHECKS_PER_WRITE = 20;

type Occasion = 'emergency' | 'unread';

/** A mail's subject in the outbox is its reader, so the topic says which thread it is about. */
const topicOf = (occasion: Occasion, conversationId: string) => `${occasion}Mail ${conversationId}`;

export const emergencyMailStates = (db: Scope, conversationId: string, parentIds: string[]) =>
  mailStates(db, topicOf('emergency', conversationId), parentIds);

export async function mailFamily(db: WriteScope, app: App, thread: ThreadRow, messageId: number, occasion: Occasion) {
  if (!canMail(app)) return;
  const child = fullName(thread);
  for (const { id: parentId, email } of await parentsOf(db, thread.childId)) {
    if (!email || !(await claimMail(db, { parentId }, thread.id, messageId))) continue;
    await mailParents(db, app, [
      {
        parentId,
        topic: topicOf(occasion, thread.id),
        urgent: thread.urgent === 1,
        place: places.thread(thread.id),
        write(language) {
          const t = translator('chatMail', language);
          return { subject: t(`${occasion}.subject`, { child }), text: t(`${occasion}.text`, { child }) };
        },
      },
    ]);
  }
}

/** The class's teachers. Where there are none, the managers are the only ones who can answer. */
async function staffOf(db: Scope, classId: string | null) {
  const active = db
    .from('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select(['users.id as userId', 'users.email', 'users.language'])
    .where('status', '=', 'active');
  const teaching = db
    .from('classTeachers')
    .select('memberId')
    .where('classId', '=', classId ?? '');
  const teachers = await active.where('members.id', 'in', teaching).execute();
  return teachers.length > 0 ? teachers : active.where('role', '=', 'manager').execute();
}

async function mailStaff(db: WriteScope, app: App, thread: ThreadRow, messageId: number) {
  const values = { child: fullName(thread), url: `${app.publicUrl()}/chat/${thread.id}` };
  const filing = { topic: topicOf('unread', thread.id), urgent: thread.urgent === 1 };
  for (const { userId, email, language } of await staffOf(db, thread.presentClassId)) {
    if (!(await claimMail(db, { userId }, thread.id, messageId))) continue;
    const t = translator('chatMail', language);
    const letter = { subject: t('staff.subject', values), text: t('staff.text', values) };
    await queueMail(db, app, [{ ...filing, ...letter, subjectId: userId, to: email }]);
  }
}

/** Has the other side mailed if it has not read this message in ten minutes. */
export async function checkLater(db: WriteScope, app: App, conversationId: string, messageId: number, now: Date) {
  if (canMail(app)) await db.insert('unreadChecks', [{ conversationId, messageId, dueAt: after(now, UNREAD_FOR) }]);
}

/** Deleting a check claims it, so each is made once however many processes run. */
async function makeDueChecks(db: WriteScope, app: App, now: Date) {
  const due = db
    .from('unreadChecks')
    .select(['conversationId', 'messageId'])
    .where('dueAt', '<=', now.toISOString())
    .orderBy('dueAt')
    .limit(CHECKS_PER_WRITE);
  // Two processes would otherwise claim readers in different orders, and could deadlock.
  await db.lock('institutions', db.institutionId);
  const checks = await db
    .delete('unreadChecks')
    .where(sql<boolean>`("conversationId", "messageId") in ${due}`)
    .returning(['conversationId', 'messageId'])
    .execute();
  const modules = JSON.parse((await db.institution()).enabledModules) as ModuleName[];
  if (!modules.includes('chat')) return;
  const { threads } = await allThreads(db, now);
  for (const { conversationId, messageId } of checks) {
    const thread = await threads
      .innerJoin('messages', 'messages.conversationId', 'conversations.id')
      .select('messages.parentId')
      .where('conversations.id', '=', conversationId)
      .where('messages.id', '=', messageId)
      .where('lastMessageId', '>', 0)
      .executeTakeFirst();
    if (thread?.parentId) await mailStaff(db, app, thread, messageId);
    else if (thread) await mailFamily(db, app, thread, messageId, 'unread');
  }
}

export const unreadMailJob: Job = {
  name: 'unreadMail',
  schedule: '* * * * *',
  async run(app) {
    const now = app.clock();
    for (;;) {
      const due = await institutionWithDueCheck(app.database, now);
      if (!due) return;
      await app.database.write(due.institutionId, (db) => makeDueChecks(db, app, now));
    }
  },
};
