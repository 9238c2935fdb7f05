import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/**
 * A real SMTP server on loopback. Give `url` to the product as `SMTP_URL`.
 * `mails` holds what arrived, parsed, as `{ to, from, subject, text, link }`; `link` is the first address in the text.
 * Addresses in `refused` get a 550, and those in `answers` their `[code, text]`. `options` go to smtp-server.
 * `stop` and `start` keep the port and the mails.
 */
export async function startSmtp(options = {}) {
  const mails = [];
  const refused = new Set<string>();
  const answers = new Map<string, [number, string]>();
  const counts = { connections: 0 };
  let server;
  let port = 0;

  async function start() {
    server = new SMTPServer({
      authOptional: true,
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 100,
      onConnect: (_, done) => done(void counts.connections++),
      onRcptTo({ address }, _, done) {
        const [responseCode, text] = answers.get(address) ?? (refused.has(address) ? [550, 'No such mailbox'] : []);
        done(responseCode ? Object.assign(new Error(text), { responseCode }) : null);
      },
      onData: (stream, { envelope, secure, user }, done) =>
        void simpleParser(stream).then(({ from, subject, messageId, text = '' }) => {
          const link = /https?:\/\/\S+/.exec(text)?.[0];
          for (const { address } of envelope.rcptTo)
            mails.push({ to: address, from: from.text, subject, text, link, messageId, secure, user });
          done();
        }, done),
      ...options,
    });
    await once(server.listen(port, '127.0.0.1'), 'listening');
    // A client that is killed mid-sentence is no failure of this server.
    server.on('error', () => undefined);
    port = server.server.address().port;
  }

  const mailsTo = (address) => mails.filter((mail) => mail.to === address);

  /** Waits for the `count`th mail to an address. */
  async function mailTo(address, count = 1) {
    const deadline = Date.now() + 20_000;
    while (mailsTo(address).length < count) {
      if (Date.now() > deadline) throw new Error(`Mail ${count} to ${address} never arrived`);
      await pause(10);
    }
    return mailsTo(address)[count - 1];
  }

  await start();
  const stop = () => new Promise((resolve) => server.close(resolve));
  return { url: `smtp://127.0.0.1:${port}`, port, mails, refused, answers, counts, mailsTo, mailTo, start, stop };
}
