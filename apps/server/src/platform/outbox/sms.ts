import type { App } from '../app';
import type { Connection, Signal, Transaction } from '../database/scope';
import type { Job } from '../jobs';
import { after, MINUTE } from '../time';
import { deliver, enqueue, SMS_LIFETIME, Undeliverable, type Outgoing } from './outbox';
import { sendThroughKannel } from './sms-kannel';

interface Words {
  text: string;
}

/** One for each of a child's contacts, so that a number on which the gateway hangs holds up no other. */
const LANES = 4;

export const canText = (app: App): boolean => app.config.SMS_URL !== undefined;

/** Queues SMS with the transaction. Ask `canText` first. */
export const queueSms = (db: Transaction, now: Date, messages: (Outgoing & { payload: Words })[]) =>
  enqueue(db, now, 'sms', messages);

interface Fate {
  /** `accepted` and `unknown` are a sender's outcomes, and `unsent` means that it has surely not gone and never will. */
  state: 'waiting' | 'accepted' | 'sent' | 'unknown' | 'unsent';
  /** When it went, or the last moment at which it still may. */
  goesBy: Date;
}

export async function smsFate(
  db: Connection,
  { topic, subjectId }: Pick<Outgoing, 'topic' | 'subjectId'>,
): Promise<Fate> {
  const row = await db.unscoped
    .selectFrom('outbox')
    .select(['status', 'outcome', 'attempts', 'createdAt', 'dueAt'])
    .where('subjectId', '=', subjectId)
    .where('topic', '=', topic)
    .executeTakeFirst();
  if (!row) return { state: 'unsent', goesBy: new Date(0) };
  const expiry = new Date(after(new Date(row.createdAt), SMS_LIFETIME));
  if (row.status === 'queued') return { state: 'waiting', goesBy: expiry };
  if (row.outcome === 'accepted') return { state: 'accepted', goesBy: expiry };
  // The `dueAt` of a finished message is shortly after its last attempt.
  const goesBy = new Date(row.attempts > 1 ? row.dueAt : row.createdAt);
  return { state: row.status === 'sent' ? 'sent' : row.outcome === 'unknown' ? 'unknown' : 'unsent', goesBy };
}

function lane(app: App) {
  const gateway = app.config.SMS_URL;
  return deliver<Words>(app, 'sms', async (to, { text }, { expiresAt }) => {
    // What was queued before the gateway was taken out of the settings must not read as waiting for ever.
    if (!gateway) throw new Undeliverable();
    const validity = Math.max(1, Math.floor((Date.parse(expiresAt) - app.clock().getTime()) / MINUTE));
    const outcome = await sendThroughKannel(gateway, { to, text, validity });
    if (outcome) app.log.warn({ channel: 'sms', outcome }, 'The gateway has not confirmed that it sent an SMS');
    return outcome;
  });
}

export const smsJob: Job = {
  name: 'sms',
  schedule: '* * * * *',
  async run(app) {
    const running: Promise<PromiseSettledResult<void>[]>[] = [];
    const openLanes = () => running.push(Promise.allSettled(Array.from({ length: LANES }, () => lane(app))));
    // A job's next run waits for this one, and a new emergency must not wait for an earlier one's time-out.
    const onSignal = (signal: Signal) => 'wake' in signal && signal.wake === smsJob.name && openLanes();
    app.database.signals.on('signal', onSignal);
    openLanes();
    const outcomes = [];
    for (const lanes of running) outcomes.push(...(await lanes));
    app.database.signals.off('signal', onSignal);
    for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
  },
};
