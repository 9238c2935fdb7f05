import { isLoopback, type Config } from '../config';
import { Deferred, Undeliverable } from './outbox';

/** One connection, kept for all the mail of a run. Close it afterwards. */
export async function openSmtp(url: string) {
  const { createTransport } = await import('nodemailer');
  return createTransport({
    url,
    pool: true,
    maxConnections: 1,
    // The outbox does the retrying.
    maxRequeues: 0,
    // Mail holds private links, so it never crosses a network in the clear, and neither does the password.
    requireTLS: !isLoopback(new URL(url).hostname),
    connectionTimeout: 15_000,
    greetingTimeout: 15_000,
    socketTimeout: 30_000,
  });
}

export const senderOf = (config: Config, publicUrl: string) =>
  config.MAIL_FROM ?? { name: 'Rollbook', address: `rollbook@${new URL(publicUrl).hostname}` };

export interface SmtpError extends Error {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

/**
 * Whether a 5xx answer to a recipient is about that mailbox. RFC 3463 has 5.1 for addresses, of which 5.1.7 and 5.1.8
 * are the sender's, and 5.2 for mailboxes. The rest, such as 5.7.1 for a refusal to relay, the operator may yet mend.
 */
function isAboutMailbox(responseCode: number, status: string | undefined, response: string) {
  if (status) return /^5\.(1\.(?![78]$)|2\.)/.test(status);
  return [501, 550, 551, 552, 553].includes(responseCode) && !/relay|authenticat|sender/i.test(response);
}

/** Says what the outbox should do about an error, with a code for the log that names nobody. */
export function failureOf({ code, command, response = '', responseCode = 0 }: SmtpError): Error {
  const status = /^\d{3}[ -]([45]\.\d+\.\d+)/.exec(response)?.[1];
  // 421 closes the whole service.
  const isAboutMessage = (command === 'RCPT TO' || command === 'DATA') && responseCode >= 400 && responseCode !== 421;
  const isFinal = command === 'RCPT TO' && responseCode >= 500 && isAboutMailbox(responseCode, status, response);
  const failure = isFinal ? new Undeliverable() : isAboutMessage || command === 'API' ? new Deferred() : new Error();
  return Object.assign(failure, { code: [code, responseCode, status].filter(Boolean).join(' ') });
}
