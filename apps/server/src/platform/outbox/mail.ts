import type { App } from '../app';
import type { Transaction } from '../database/scope';
import type { Job } from '../jobs';
import { deliver, enqueue } from './outbox';
import { failureOf, openSmtp, senderOf, type SmtpError } from './smtp';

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

export const mailJob: Job = {
  name: 'mail',
  schedule: '* * * * *',
  async run(app) {
    const url = app.config.SMTP_URL;
    if (!url) return;
    const from = senderOf(app.config, app.publicUrl());
    let smtp: Awaited<ReturnType<typeof openSmtp>> | undefined;
    await deliver<Letter>(app, 'mail', async (to, letter, { id }) => {
      smtp ??= await openSmtp(url);
      // A repeat carries the same id, by which a mailbox can drop it.
      const messageId = `<${id}@${new URL(app.publicUrl()).hostname}>`;
      await smtp
        .sendMail({ from, to: { name: '', address: to }, messageId, ...letter })
        .catch((error: SmtpError) => Promise.reject(failureOf(error)));
    }).finally(() => smtp?.close());
  },
};
