import type { App } from '../app';
import type { Signal, Transaction } from '../database/scope';
import type { Job } from '../jobs';
import { deliver, enqueue, Undeliverable, type Outgoing } from './outbox';

interface Words {
  text: string;
}

/** One for each of a child's contacts, so that a number on which the gateway hangs holds up no other. */
const LANES = 4;
const TIMEOUT_MS = 10_000;

export const canText = (app: App): boolean => app.config.SMS_URL !== undefined;

/** Queues SMS with the transaction. Ask `canText` first. */
export const queueSms = (db: Transaction, now: Date, messages: (Outgoing & { payload: Words })[]) =>
  enqueue(db, now, 'sms', messages);

/** Calls Kannel's `sendsms`. The address holds the credentials and the text, so it must never reach a log. */
async function send(gateway: string, to: string, { text }: Words) {
  const url = new URL(gateway);
  // Without UCS-2 (coding 2) and the charset, Kannel turns Greek into question marks and still answers 202.
  for (const [name, value] of Object.entries({ to, text, coding: '2', charset: 'UTF-8' }))
    url.searchParams.set(name, value);
  const { get } = url.protocol === 'https:' ? await import('node:https') : await import('node:http');
  const status = await new Promise<number>((resolve, reject) => {
    get(url, { agent: false, signal: AbortSignal.timeout(TIMEOUT_MS) }, (response) => {
      resolve(response.statusCode ?? 0);
      response.resume();
    }).on('error', reject);
  });
  if (status >= 200 && status < 300) return;
  // A 400 is about this message. Anything else, wrong credentials included, can still be mended.
  throw Object.assign(status === 400 ? new Undeliverable() : new Error(), { code: `HTTP ${status}` });
}

function lane(app: App) {
  const gateway = app.config.SMS_URL;
  // What was queued before the gateway was taken out of the settings must not read as waiting for ever.
  return deliver<Words>(app, 'sms', (to, words) =>
    gateway ? send(gateway, to, words) : Promise.reject(new Undeliverable()),
  );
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
