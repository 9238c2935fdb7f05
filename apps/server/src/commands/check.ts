import { randomUUID } from 'node:crypto';
import { on } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { text } from 'node:stream/consumers';
import { checkProvider } from '#features/accounts/oidc/provider';
import { namedFiles } from '#features/media/named-files';
import { OperatorError, type Config } from '#platform/config';
import type { Database } from '#platform/database/database';
import { lockSchema, missingMigrations } from '#platform/database/migrate';
import type { Signal } from '#platform/database/scope';
import { openFileStore, withScratch } from '#platform/files/store';
import { checkTransport, createHttp } from '#platform/http/transport';
import { checkSms, sendThroughKannel } from '#platform/outbox/sms-kannel';
import { openSmtp, senderOf, type SmtpError } from '#platform/outbox/smtp';
import { openData, requireUnicode } from '../installation';
import { migrations } from '../migrations';

const SIGNAL_TIMEOUT_MS = 5000;
const TEST_SMS_MINUTES = 10;

const MAIL_HINTS: Record<string, string> = {
  EAUTH: 'Check the user and password in SMTP_URL, in which @, / and : must be percent-encoded',
  ETLS: 'The mail server must offer STARTTLS, or use smtps://',
  EENVELOPE: 'Check MAIL_FROM, and that the user in SMTP_URL may send to that address',
};

async function withDatabase<Result>(config: Config, work: (database: Database, applied: string[]) => Promise<Result>) {
  const database = await openData(config);
  try {
    return await work(database, await database.transaction(lockSchema));
  } finally {
    await database.close();
  }
}

async function expectSignal(database: Database) {
  const wake = randomUUID();
  const heard = on(database.signals, 'signal', { signal: AbortSignal.timeout(SIGNAL_TIMEOUT_MS) });
  await database.transaction((db) => Promise.resolve(db.notify({ wake })));
  try {
    for await (const [signal] of heard as AsyncIterable<[Signal]>) if ('wake' in signal && signal.wake === wake) return;
  } catch {
    throw new Error('LISTEN hears nothing. A connection pooler must be in session mode');
  }
}

const checkDatabase = (config: Config) =>
  withDatabase(config, async (database, applied) => {
    await requireUnicode(database);
    await expectSignal(database);
    const isBehind = missingMigrations(migrations, applied).length > 0;
    const state = applied.length === 0 ? 'empty' : isBehind ? 'to be upgraded at the next start' : 'up to date';
    return `${database.engine === 'sqlite' ? `SQLite in ${config.DATA_DIR}` : 'PostgreSQL'}, ${state}`;
  });

async function checkFiles(config: Config) {
  const files = await openFileStore(config);
  const probe = `check-${randomUUID()}`;
  await withScratch(config, (path) => writeFile(path, probe).then(() => files.put(probe, path)));
  const stored = await files.open(probe);
  const isSame = stored !== undefined && (await text(stored)) === probe;
  await files.remove(probe);
  if (!isSame) throw new Error('A stored file could not be read back');

  // A database that cannot be read has had its own line.
  const named = await withDatabase(config, namedFiles).catch(() => undefined);
  const missing = new Set(named?.required);
  for await (const key of files.keys()) missing.delete(key);
  if (missing.size > 0)
    throw new Error(`The data names ${missing.size} files that are not in the store. Check S3_URL and DATA_DIR`);
  return `${config.S3_URL ? 'The bucket' : 'The data folder'} stores, reads, lists and removes`;
}

async function checkMail(config: Config, url: string, to?: string) {
  const smtp = await openSmtp(url);
  try {
    await smtp.verify();
    if (!to) return 'The mail server lets Rollbook in. Add --mail-to ADDRESS to try a delivery';
    const from = senderOf(config, createHttp(config).publicUrl());
    await smtp.sendMail({ from, to, subject: 'Rollbook test', text: 'Mail from this Rollbook server arrives.' });
    return `The mail server took a test mail for ${to}`;
  } catch (error) {
    const { code = '', message } = error as SmtpError;
    const otherwise = /certificate/i.test(message)
      ? 'For a private certificate authority, set NODE_EXTRA_CA_CERTS'
      : 'Check the host and port in SMTP_URL: usually smtps:// with 465, or smtp:// with 587';
    throw new Error(`${message.trim()}. ${MAIL_HINTS[code] ?? otherwise}`);
  } finally {
    smtp.close();
  }
}

async function checkGateway(config: Config, url: string, to?: string) {
  await checkSms(config).catch(({ message }: Error) => Promise.reject(new Error(`${message}. Check SMS_URL`)));
  if (!to) return 'The gateway lets Rollbook in. Add --sms-to NUMBER to try a delivery';
  const sms = { to, text: 'SMS from this Rollbook server arrives.', validity: TEST_SMS_MINUTES };
  const outcome = await sendThroughKannel(url, sms).catch(({ code }: NodeJS.ErrnoException) =>
    Promise.reject(new Error(code)),
  );
  if (outcome === 'accepted') throw new Error('Kannel has no connection to an SMS centre. Check its group = smsc');
  if (outcome === 'unknown') throw new Error('The gateway did not answer, so the SMS may not have gone');
  return `The gateway took a test SMS for ${to}`;
}

function checkAddress(config: Config) {
  checkTransport(config);
  if (config.TRUST_PROXY && !config.PUBLIC_URL) throw new Error("Set PUBLIC_URL to the proxy's address");
  return `Links begin with ${createHttp(config).publicUrl()}`;
}

/** Tries each service with the server's settings, and prints a line for each. The server may be running or not. */
export async function check(config: Config, { mailTo, smsTo }: { mailTo?: string; smsTo?: string }) {
  const { SMTP_URL, SMS_URL, OIDC_ISSUER } = config;
  const checks = {
    Address: () => checkAddress(config),
    Database: () => checkDatabase(config),
    Files: () => checkFiles(config),
    Mail: SMTP_URL && (() => checkMail(config, SMTP_URL, mailTo)),
    SMS: SMS_URL && (() => checkGateway(config, SMS_URL, smsTo)),
    'Sign-in': OIDC_ISSUER && (() => checkProvider(config).then(() => 'The provider answers')),
  };
  const failed: string[] = [];
  for (const [name, run] of Object.entries(checks)) {
    const print = (verdict: string, detail: string) => console.log(`${name.padEnd(9)} ${verdict.padEnd(7)} ${detail}`);
    try {
      if (run) print('ok', await run());
      else print('off', 'Not set');
    } catch (error) {
      failed.push(name);
      print('FAILED', (error as Error).message);
    }
  }
  if (failed.length > 0) throw new OperatorError(`To mend: ${failed.join(', ')}`);
}
