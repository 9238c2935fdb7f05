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
const GIVE_UP_AFTER = 72 * HOUR;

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

async function claimNext({ database, clock }: App, channel: Channel) {
  const now = clock();
  for (;;) {
    const due = await database.unscoped
      .selectFrom('outbox')
      .selectAll()
      .where('status', '=', 'queued')
      .where('channel', '=', channel)
      .where('dueAt', '<=', now.toISOString())
      .orderBy('dueAt')
      .limit(1)
      .executeTakeFirst();
    if (!due) return undefined;
    const claimed = await database.unscoped
      .updateTable('outbox')
      .set({ attempts: due.attempts + 1, dueAt: after(now, LEASE) })
      .where('id', '=', due.id)
      .where('attempts', '=', due.attempts)
      .returningAll()
      .executeTakeFirst();
    if (claimed) return claimed;
  }
}

/** Sends what is due, oldest first. A failure that may pass ends the run, and that message waits longer each time. */
export async function deliver<Payload>(
  app: App,
  channel: Channel,
  send: (recipient: string, payload: Payload) => Promise<void>,
) {
  for (let row = await claimNext(app, channel); row; row = await claimNext(app, channel)) {
    const update = app.database.unscoped.updateTable('outbox').where('id', '=', row.id);
    try {
      await send(row.recipient, JSON.parse(row.payload ?? '{}') as Payload);
    } catch (error) {
      const now = app.clock();
      // The error's text may quote the recipient, so only its code is logged.
      app.log.warn({ channel, code: (error as { code?: string }).code }, 'A message was not delivered');
      if (error instanceof Undeliverable || after(now, -GIVE_UP_AFTER) > row.createdAt) {
        await update.set({ status: 'failed', payload: null }).execute();
        continue;
      }
      await update.set({ dueAt: after(now, Math.min(HOUR, MINUTE * 2 ** (row.attempts - 1))) }).execute();
      return;
    }
    await update.set({ status: 'sent', payload: null }).execute();
  }
}
