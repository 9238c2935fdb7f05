import { SMS_PER_DAY, type SmsResult } from '@rollbook/core/chat/schema';
import { fullName } from '@rollbook/core/children/names';
import type { Language } from '@rollbook/core/locales/languages';
import { translator } from '@rollbook/core/locales/translator';
import { addDays, dateIn } from '@rollbook/core/shared/dates';
import { formatsFor } from '@rollbook/core/shared/format';
import type { App } from '#platform/app';
import type { Scope, WriteScope } from '#platform/database/scope';
import type { Tables } from '#platform/database/tables';
import { canText, queueSms, smsFate } from '#platform/outbox/sms';
import type { ThreadRow } from './access';

type Text = Pick<Tables['emergencyTexts'], 'conversationId' | 'parentId' | 'round'>;

/** An SMS's subject in the outbox is its parent, so the topic says which emergency and which round it is. */
const filingOf = ({ conversationId, parentId, round }: Text) => ({
  topic: `emergency ${round === 0 ? '' : `${round} `}${conversationId}`,
  subjectId: parentId,
});

const OUTCOMES = {
  waiting: { status: 'queued' },
  accepted: { status: 'queued', detail: 'held' },
  sent: { status: 'sent' },
  unknown: { status: 'failed', detail: 'unconfirmed' },
  unsent: { status: 'failed' },
} as const;

/** Counts every SMS that may reach the phone today, also one from last night that was held up. */
async function isOverLimit(db: Scope, phone: string, timeZone: string, now: Date) {
  const today = dateIn(timeZone, now);
  const texts = await db
    .from('emergencyTexts')
    .selectAll()
    .where('phone', '=', phone)
    .where('date', '>=', addDays(today, -1))
    .where('date', '<=', addDays(today, 1))
    .where('status', '=', 'queued')
    .execute();
  let count = 0;
  for (const text of texts) {
    const fate = await smsFate(db, filingOf(text));
    if (fate.state !== 'unsent' && dateIn(timeZone, fate.goesBy) >= today) count++;
  }
  return count >= SMS_PER_DAY;
}

export interface Alarm {
  thread: ThreadRow;
  body: string;
  raisedAt: Date;
}

interface Receiver {
  id: string;
  phone: string;
  language: Language;
}

/** Call it under the lock of `nextMessageId`, which keeps two emergencies from both taking a number's fifth SMS. */
export async function textParent(db: WriteScope, app: App, alarm: Alarm, parent: Receiver, now: Date) {
  const { thread, body, raisedAt } = alarm;
  const { phone, language } = parent;
  const earlier = await db
    .from('emergencyTexts')
    .select((eb) => eb.fn.max<number | null>('round').as('round'))
    .where('conversationId', '=', thread.id)
    .executeTakeFirstOrThrow();
  const row = { conversationId: thread.id, parentId: parent.id, round: (earlier.round ?? -1) + 1 };
  const status = !canText(app)
    ? 'noGateway'
    : (await isOverLimit(db, phone, thread.timeZone, now))
      ? 'overLimit'
      : 'queued';
  await db.insert('emergencyTexts', [{ ...row, phone, date: dateIn(thread.timeZone, now), status }]);
  if (status !== 'queued') return;
  // With its time, an SMS that was held up does not read as new.
  const at = formatsFor(language).instant(raisedAt, 'dateTime', thread.timeZone);
  const { name } = await db.institution();
  const text = `${translator('chatWords', language)('urgent')}: ${fullName(thread)}\n${body}\n${name}, ${at}`;
  await queueSms(db, now, [{ ...filingOf(row), recipient: phone, payload: { text } }]);
}

/** What became of the latest SMS to each number. */
export async function smsResults(db: Scope, conversationId: string): Promise<SmsResult[]> {
  const texts = await db
    .from('emergencyTexts')
    .selectAll()
    .where('conversationId', '=', conversationId)
    .orderBy('phone')
    .orderBy('round')
    .execute();
  const results: SmsResult[] = [];
  for (const text of new Map(texts.map((each) => [each.phone, each])).values()) {
    const { parentId, phone, status } = text;
    const outcome = status === 'queued' ? OUTCOMES[(await smsFate(db, filingOf(text))).state] : { status };
    results.push({ parentId, phone, ...outcome });
  }
  return results;
}
