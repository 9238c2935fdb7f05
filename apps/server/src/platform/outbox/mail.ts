import type { App } from '../app';
import type { Transaction } from '../database/scope';
import type { Job } from '../jobs';
import { deliver, enqueue, Undeliverable } from './outbox';

interface Letter {
  subject: string;
  /** Mail is plain text, so nothing that users typed can become markup. */
  text: string;
}

export interface Mail extends Letter {
  topic: string;
  subjectId: string;
  to: string;
  /** Goes before all other mail: an emergency or a password reset. */
  urgent?: boolean;
}

export const canMail = (app: App): boolean => app.config.SMTP_URL !== undefined;

/** Queues mail with the transaction. Without an SMTP server it queues nothing and answers false. */
export async function queueMail(db: Transaction, app: App, mails: Mail[]): Promise<boolean> {
  if (!canMail(app)) return false;
  const messages = mails.map(({ topic, subjectId, to, urgent, ...payload }) => ({
    topic,
    subjectId,
    urgent,
    recipient: to,
    payload,
  }));
  await enqueue(db, app.clock(), 'mail', messages);
  return true;
}

async function send(app: App, url: string, to: string, letter: Letter) {
  const { createTransport } = await import('nodemailer');
  const from = app.config.MAIL_FROM ?? { name: 'Rollbook', address: `rollbook@${new URL(app.publicUrl()).hostname}` };
  const transport = createTransport({ url, connectionTimeout: 15_000, greetingTimeout: 15_000, socketTimeout: 30_000 });
  try {
    await transport.sendMail({ from, to: { name: '', address: to }, ...letter });
  } catch (error) {
    const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
    throw command === 'RCPT TO' && responseCode >= 500 ? new Undeliverable() : error;
  }
}

export const mailJob: Job = {
  name: 'mail',
  schedule: '* * * * *',
  async run(app) {
    const url = app.config.SMTP_URL;
    if (url) await deliver<Letter>(app, 'mail', (to, letter) => send(app, url, to, letter));
  },
};
