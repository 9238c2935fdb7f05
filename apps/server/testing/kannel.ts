import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const docs = readFileSync(join(import.meta.dirname, '../../../docs/chat.md'), 'utf8');

/** The set-up exactly as the docs show it. */
export const DOCUMENTED = { configuration: /```kannel\n([^`]+)```/.exec(docs)[1], url: /SMS_URL='(.+)'/.exec(docs)[1] };

const FAKE_CENTRE = '\ngroup = smsc\nsmsc = fake\nport = 10000\n';

export async function until(what, found) {
  for (let tries = 0; tries < 600; tries++) {
    if (await found()) return;
    await sleep(100);
  }
  assert.fail(`Gave up waiting for ${what}`);
}

function run(program, ...args) {
  const child = spawn(program, args);
  const exited = once(child, 'exit');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  return { output: () => output, stop: () => (child.kill('SIGKILL'), exited) };
}

const bytesOf = (encoded) =>
  Buffer.from(
    encoded.replaceAll('+', ' ').replace(/%(..)/g, (_, hex) => String.fromCharCode(parseInt(hex, 16))),
    'latin1',
  );

/** What a phone would show. A long SMS comes in parts, whose header ends in their count and number. */
function smsFor(phone, log) {
  const parts = [...log.matchAll(/Got message \d+: <(\S+) (\S+) (?:udh (\S+) data|ucs-2) (\S*)>/g)]
    .filter(([, , to]) => to === phone)
    .map(([, from, , header = '%01%01', data]) => ({ from, header: bytesOf(header), data: bytesOf(data) }))
    .sort((a, b) => a.header.at(-1) - b.header.at(-1));
  if (parts.length === 0 || parts.length !== parts[0].header.at(-2)) return undefined;
  return {
    from: parts[0].from,
    text: new TextDecoder('utf-16be').decode(Buffer.concat(parts.map(({ data }) => data))),
  };
}

/** Debian's Kannel. Its SMS centre is away until `connectCentre`. */
export async function startKannel(folder, configuration = DOCUMENTED.configuration) {
  // The fake SMS centre listens on every interface.
  assert.deepEqual(Object.keys(networkInterfaces()), ['lo'], 'Run scripts/check-kannel.sh, which isolates the network');
  const file = join(folder, 'kannel.conf');
  writeFileSync(file, configuration + FAKE_CENTRE);
  const bearerbox = run('/usr/sbin/bearerbox', file);
  await until('bearerbox', () => bearerbox.output().includes('Start-up done'));
  const smsbox = run('/usr/sbin/smsbox', file);
  await until('smsbox', () => smsbox.output().includes('Connected to bearerbox'));
  let centre;
  return {
    async connectCentre() {
      centre = run('/usr/lib/kannel/test/fakesmsc', '-H', '127.0.0.1', '-r', '10000', '-m', '0', '1 2 text none');
      await until('the SMS centre', () => bearerbox.output().includes('Fakesmsc client connected'));
    },
    async smsTo(phone) {
      await until(`the SMS to ${phone}`, () => smsFor(phone, centre.output()));
      return smsFor(phone, centre.output());
    },
    stop: () => Promise.all([centre?.stop(), smsbox.stop(), bearerbox.stop()]),
  };
}
