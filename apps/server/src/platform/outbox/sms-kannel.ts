import type { IncomingMessage } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import type { Config } from '../config';
import { Undeliverable } from './outbox';

// Kannel's `sendsms`. Its address holds the credentials and the text, so neither it nor an answer may reach a log.

const TIMEOUT_MS = 30_000;

/** A proxy in front of the gateway gives these when it has lost the gateway's own answer. */
const LOST_BY_PROXY = [502, 504];

/** What the operator has to mend, by the start of Kannel's answer. */
const CAUSES = {
  'Sender missing': 'Kannel has no sender: give its sendsms-user a default-sender',
  'Authorization failed': 'Kannel refuses the username or password, or calls from this address',
  'Unknown request': "The path is not Kannel's sendsms-url",
  'Not routable': 'Kannel has no SMS centre for this number',
  'Number(s) has/have been denied': "Kannel's white list or black list excludes this number",
};

interface Answer {
  status: number;
  body: string;
}

const causeOf = ({ status, body }: Answer) =>
  [`HTTP ${status}`, Object.entries(CAUSES).find(([start]) => body.startsWith(start))?.[1]].filter(Boolean).join('. ');

/** Gives nothing when the gateway may have had the call but did not answer, and throws when it surely has not had it. */
async function call(gateway: string, parameters: Record<string, string>): Promise<Answer | undefined> {
  const url = new URL(gateway);
  for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, value);
  const secure = url.protocol === 'https:';
  const { get } = secure ? await import('node:https') : await import('node:http');
  let connected = false;
  try {
    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      get(url, { agent: false, signal: AbortSignal.timeout(TIMEOUT_MS) }, resolve)
        .on('socket', (socket) => socket.once(secure ? 'secureConnect' : 'connect', () => (connected = true)))
        .on('error', reject);
    });
    return { status: response.statusCode ?? 0, body: await readText(response) };
  } catch (error) {
    if (connected) return undefined;
    throw error;
  }
}

/** A `Sender`'s work. `validity` is the number of minutes after which the SMS is better not delivered. */
export async function sendThroughKannel(gateway: string, sms: { to: string; text: string; validity: number }) {
  // Without UCS-2 (coding 2) and the charset, Kannel turns Greek into question marks and still answers 202.
  const answer = await call(gateway, { ...sms, validity: String(sms.validity), coding: '2', charset: 'UTF-8' });
  if (!answer || LOST_BY_PROXY.includes(answer.status)) return 'unknown';
  const { status, body } = answer;
  if (status >= 200 && status < 300) return body.startsWith('3: Queued') ? 'accepted' : undefined;
  // Anything else, wrong credentials included, may be mended while the SMS waits.
  const isFinal = status === 400 || body.startsWith('Not routable');
  throw Object.assign(isFinal ? new Undeliverable() : new Error(), { code: causeOf(answer) });
}

/** Throws an error that says what is wrong with the address. The call names no receiver, so nothing is sent. */
export async function checkSms({ SMS_URL }: Config) {
  if (!SMS_URL) throw new Error('SMS_URL is not set');
  const answer = await call(SMS_URL, { to: '' });
  if (!answer) throw new Error('The gateway does not answer');
  // Kannel looks at the receiver only after it has accepted the path and the credentials.
  if (answer.status !== 400) throw new Error(causeOf(answer));
}
