import { randomUUID } from 'node:crypto';
import { chunks } from '@rollbook/core/shared/collections';
import type { Selectable } from 'kysely';
import type { App } from '../app';
import type { Transaction } from '../database/scope';
import type { Tables } from '../database/tables';
import { after, DAY, HOUR, MINUTE } from '../time';

type Row = Selectable<Tables['outbox']>;
type Channel = Row['channel'];
type Outcome = NonNullable<Row['outcome']>;

export interface Outgoing {
  topic: string;
  subjectId: string;
  recipient: string;
  payload: object;
  /** Goes before the channel's other messages, and is tried again at every run. */
  urgent?: boolean;
}

/**
 * Hands one message over. Returning nothing means that it was sent, `accepted` that the service holds it but has not
 * sent it yet, and `unknown` that it may have gone out and must not be repeated. A sender throws `Undeliverable` when
 * the message is refused for good, and `Deferred` when only this message has to wait. Any other error means that the
 * service itself is in trouble and that the message has not gone out.
 */
export type Sender<Payload> = (
  recipient: string,
  payload: Payload,
  message: Pick<Row, 'id' | 'createdAt' | 'topic' | 'subjectId' | 'institutionId'> & { expiresAt: string },
) => Promise<'accepted' | 'unknown' | void>;

export class Undeliverable extends Error {}
export class Deferred extends Error {}

/** How long one process may hold a message before another takes it over. */
const LEASE = 2 * MINUTE;
const PRIORITY = { urgent: 0, usual: 1 };
const URGENT_WAIT = MINUTE / 2;
const LONGEST_WAIT = HOUR;
export const SMS_LIFETIME = 6 * HOUR;

/**
 * A perishable message never waits behind another's failure, and is not sent at all once it is too old, or when a
 * process died while sending it. Any other gets one more try however old it is.
 */
const POLICIES = {
  mail: { perishable: false, giveUpAfter: 72 * HOUR },
  sms: { perishable: true, giveUpAfter: SMS_LIFETIME },
} satisfies Record<Channel, object>;

/** Stores messages in the caller's transaction. The job named after the channel sends them once it commits. */
export async function enqueue(
  db: Transaction & { institutionId?: string },
  now: Date,
  channel: Channel,
  messages: Outgoing[],
) {
  const at = now.toISOString();
  const shared = {
    institutionId: db.institutionId ?? null,
    channel,
    status: 'queued' as const,
    attempts: 0,
    dueAt: at,
    createdAt: at,
  };
  const rows = messages.map(({ urgent, ...message }) => ({
    ...message,
    ...shared,
    id: randomUUID(),
    priority: urgent ? PRIORITY.urgent : PRIORITY.usual,
    payload: JSON.stringify(message.payload),
  }));
  for (const chunk of chunks(rows, 500)) await db.unscoped.insertInto('outbox').values(chunk).execute();
  if (rows.length > 0) db.notify({ wake: channel });
}

/** Takes the next message, and answers with it as it was before. One that was queued during the run counts as due. */
async function claimNext({ database, clock }: App, channel: Channel, start: Date) {
  for (;;) {
    const due = await database.unscoped
      .selectFrom('outbox')
      .selectAll()
      .where('status', '=', 'queued')
      .where('channel', '=', channel)
      .where((eb) =>
        eb.or([
          eb('dueAt', '<=', start.toISOString()),
          eb('attempts', '=', 0),
          // Only a clock that was wrong can have put it this far ahead.
          eb('dueAt', '>', after(start, 7 * DAY)),
        ]),
      )
      .orderBy('priority')
      .orderBy('dueAt')
      .limit(1)
      .executeTakeFirst();
    if (!due) return undefined;
    const claimed = await database.unscoped
      .updateTable('outbox')
      .set({ attempts: due.attempts + 1, dueAt: after(clock(), LEASE), outcome: 'unknown' })
      .where('id', '=', due.id)
      .where('attempts', '=', due.attempts)
      .returning('id')
      .executeTakeFirst();
    if (claimed) return due;
  }
}

/** Tries one message. `deferred` and `troubled` leave it queued. */
async function attempt<Payload>(app: App, row: Row, send: Sender<Payload>): Promise<Outcome | 'deferred' | 'troubled'> {
  const { perishable, giveUpAfter } = POLICIES[row.channel];
  const expiresAt = after(new Date(row.createdAt), giveUpAfter);
  const isOld = app.clock().toISOString() > expiresAt;
  if (perishable && row.outcome === 'unknown') return 'unknown';
  if (perishable && isOld) return 'expired';
  try {
    return (await send(row.recipient, JSON.parse(row.payload ?? '{}') as Payload, { ...row, expiresAt })) ?? 'sent';
  } catch (error) {
    // The error's text may quote the recipient, so only its code is logged.
    app.log.warn({ channel: row.channel, code: (error as { code?: string }).code }, 'A message was not delivered');
    if (error instanceof Undeliverable) return 'refused';
    if (isOld && app.clockWatch.isTrusted()) return 'expired';
    return perishable || error instanceof Deferred ? 'deferred' : 'troubled';
  }
}

/** Sends what is due, the urgent first and then the oldest. Several runs may share the work. */
export async function deliver<Payload>(app: App, channel: Channel, send: Sender<Payload>) {
  const start = app.clock();
  for (let row = await claimNext(app, channel, start); row; row = await claimNext(app, channel, start)) {
    const update = app.database.unscoped.updateTable('outbox').where('id', '=', row.id);
    const outcome = await attempt(app, row, send);
    if (outcome === 'deferred' || outcome === 'troubled') {
      const isUrgent = POLICIES[channel].perishable || row.priority === PRIORITY.urgent;
      const wait = isUrgent ? URGENT_WAIT : Math.min(LONGEST_WAIT, MINUTE * 2 ** row.attempts);
      await update.set({ dueAt: after(app.clock(), wait), outcome: null }).execute();
      if (outcome === 'troubled') return;
    } else {
      const status = outcome === 'sent' || outcome === 'accepted' ? 'sent' : 'failed';
      await update.set({ status, outcome, payload: null }).execute();
    }
  }
}
