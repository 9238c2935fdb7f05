import { randomUUID } from 'node:crypto';
import { chunks } from '@rollbook/core/shared/collections';
import type { App } from '../app';
import type { Transaction } from '../database/scope';
import type { Tables } from '../database/tables';
import { after, HOUR, MINUTE } from '../time';

type Channel = Tables['outbox']['channel'];

export interface Outgoing {
  topic: string;
  subjectId: string;
  recipient: string;
  payload: object;
}

/** How long one process may hold a message before another tries it. */
const LEASE = 2 * MINUTE;

/**
 * An urgent message never waits behind another's failure, is tried at every run of its job, and is not sent at all
 * once it is too old. Any other gets one more try however old it is.
 */
const POLICIES = {
  mail: { urgent: false, giveUpAfter: 72 * HOUR, longestWait: HOUR },
  sms: { urgent: true, giveUpAfter: 6 * HOUR, longestWait: MINUTE / 2 },
} satisfies Record<Channel, object>;

/** Thrown by a sender when trying again cannot help. */
export class Undeliverable extends Error {}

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
  const rows = messages.map((message) => ({
    ...message,
    ...shared,
    id: randomUUID(),
    payload: JSON.stringify(message.payload),
  }));
  for (const chunk of chunks(rows, 500)) await db.unscoped.insertInto('outbox').values(chunk).execute();
  if (rows.length > 0) db.notify({ wake: channel });
}

async function claimNext({ database, clock }: App, channel: Channel, dueBy: Date) {
  for (;;) {
    const due = await database.unscoped
      .selectFrom('outbox')
      .selectAll()
      .where('status', '=', 'queued')
      .where('channel', '=', channel)
      .where('dueAt', '<=', dueBy.toISOString())
      .orderBy('dueAt')
      .limit(1)
      .executeTakeFirst();
    if (!due) return undefined;
    const claimed = await database.unscoped
      .updateTable('outbox')
      .set({ attempts: due.attempts + 1, dueAt: after(clock(), LEASE) })
      .where('id', '=', due.id)
      .where('attempts', '=', due.attempts)
      .returningAll()
      .executeTakeFirst();
    if (claimed) return claimed;
  }
}

/** Sends what is due at its start, oldest first. Several runs may share the work. */
export async function deliver<Payload>(
  app: App,
  channel: Channel,
  send: (recipient: string, payload: Payload) => Promise<void>,
) {
  const { urgent, giveUpAfter, longestWait } = POLICIES[channel];
  const start = app.clock();
  for (let row = await claimNext(app, channel, start); row; row = await claimNext(app, channel, start)) {
    const update = app.database.unscoped.updateTable('outbox').where('id', '=', row.id);
    const isOld = after(app.clock(), -giveUpAfter) > row.createdAt;
    try {
      if (urgent && isOld) throw Object.assign(new Undeliverable(), { code: 'expired' });
      await send(row.recipient, JSON.parse(row.payload ?? '{}') as Payload);
    } catch (error) {
      // The error's text may quote the recipient, so only its code is logged.
      app.log.warn({ channel, code: (error as { code?: string }).code }, 'A message was not delivered');
      if (error instanceof Undeliverable || isOld) {
        await update.set({ status: 'failed', payload: null }).execute();
        continue;
      }
      const wait = Math.min(longestWait, MINUTE * 2 ** (row.attempts - 1));
      await update.set({ dueAt: after(app.clock(), wait) }).execute();
      if (urgent) continue;
      return;
    }
    await update.set({ status: 'sent', payload: null }).execute();
  }
}
