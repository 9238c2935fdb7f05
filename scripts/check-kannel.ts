import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { networkInterfaces, tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { chatApi } from '@rollbook/core/chat/api';
import { MAX_EMERGENCY_LENGTH } from '@rollbook/core/chat/schema';
import { daycare } from '../apps/server/testing/daycare';
import { spawnServer } from '../apps/server/testing/process';

assert.deepEqual(Object.keys(networkInterfaces()), ['lo'], 'Run scripts/check-kannel.sh, which isolates the network');

const CONFIGURATION = `
group = core
admin-port = 13000
admin-password = admin
smsbox-port = 13001

group = smsc
smsc = fake
port = 10000

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-port = 13013
global-sender = 1234

group = sendsms-user
username = rollbook
password = secret
concatenation = true
max-messages = 15

group = sms-service
keyword = default
max-messages = 0
text = none
`;
const SMS_URL = 'http://127.0.0.1:13013/cgi-bin/sendsms?username=rollbook&password=secret';

const CASES = [
  ['el', 'Ιάσονας', 'Έχει πυρετό 39,2 °C. Παρακαλούμε καλέστε μας αμέσως.'],
  ['cs', 'Žofie', 'Příliš žluťoučký kůň úpěl ďábelské ódy & 100 % + #1'],
  ['hu', 'Győző', 'Árvíztűrő tükörfúrógép. '.repeat(30).slice(0, MAX_EMERGENCY_LENGTH - 1) + '!'],
];

const folder = mkdtempSync(join(tmpdir(), 'rollbook-kannel-'));
const started = [];

async function until(what, found) {
  for (let tries = 0; tries < 300; tries++) {
    if (await found()) return;
    await sleep(100);
  }
  assert.fail(`Gave up waiting for ${what}`);
}

/** Starts a program, and gives what it has printed so far. */
function run(program, ...args) {
  const child = spawn(program, args);
  started.push(child);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  return () => output;
}

const isListening = (port) =>
  fetch(`http://127.0.0.1:${port}/`).then(
    () => true,
    () => false,
  );

const bytesOf = (encoded) =>
  Buffer.from(
    encoded.replaceAll('+', ' ').replace(/%(..)/g, (_, hex) => String.fromCharCode(parseInt(hex, 16))),
    'latin1',
  );

/** What a phone would show. A long SMS comes in parts, whose header ends in their count and number. */
function textFor(phone, log) {
  const parts = [...log.matchAll(/Got message \d+: <\S+ (\S+) (?:udh (\S+) data|ucs-2) (\S*)>/g)]
    .filter(([, to]) => to === phone)
    .map(([, , header = '%01%01', data]) => ({ header: bytesOf(header), data: bytesOf(data) }))
    .sort((a, b) => a.header.at(-1) - b.header.at(-1));
  if (parts.length !== parts[0]?.header.at(-2)) return undefined;
  return {
    parts: parts.length,
    text: new TextDecoder('utf-16be').decode(Buffer.concat(parts.map(({ data }) => data))),
  };
}

let server;
try {
  const file = join(folder, 'kannel.conf');
  writeFileSync(file, CONFIGURATION);
  const bearerbox = run('/usr/sbin/bearerbox', file);
  await until('bearerbox', () => bearerbox().includes('Start-up done'));
  run('/usr/sbin/smsbox', file);
  const centre = run('/usr/lib/kannel/test/fakesmsc', '-H', '127.0.0.1', '-r', '10000', '-m', '0', '1 2 text none');
  await until('smsbox', () => isListening(13013));

  server = await spawnServer({ DATA_DIR: join(folder, 'data'), SMS_URL });
  const oaks = await daycare(server.url, { children: 0 });
  for (const [n, [language, firstName, body]] of CASES.entries()) {
    const phone = `+42060200000${n}`;
    const child = await oaks.addChild(oaks.bees.id, { firstName, parents: [{ name: 'Pat', phone, language }] });
    const { id } = await oaks.manager.call(chatApi.emergency, { body: { childId: child.id, body } });
    const status = async () => (await oaks.manager.call(chatApi.get, { params: { id } })).results[0].status;
    await until(`the SMS to ${phone}`, async () => textFor(phone, centre()) && (await status()) === 'sent');
    const { parts, text } = textFor(phone, centre());
    assert.ok(text.includes(firstName) && text.includes(`\n${body}\nLittle Oaks, `), `It arrived as: ${text}`);
    console.log(`Intact in ${parts} parts:\n${text}\n`);
  }
} finally {
  await server?.stop();
  for (const child of started) child.kill('SIGKILL');
  rmSync(folder, { recursive: true, force: true });
}
