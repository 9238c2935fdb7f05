import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { chatApi } from '@rollbook/core/chat/api';
import { isUnderWay, MAX_EMERGENCY_LENGTH } from '@rollbook/core/chat/schema';
import { readConfig } from '../apps/server/src/platform/config';
import { checkSms } from '../apps/server/src/platform/outbox/sms-kannel';
import { rollbook } from '../apps/server/testing/command';
import { daycare } from '../apps/server/testing/daycare';
import { DOCUMENTED, startKannel, until } from '../apps/server/testing/kannel';
import { spawnServer } from '../apps/server/testing/process';

const TEXTS = [
  ['el', 'Ιάσονας', 'Έχει πυρετό 39,2 °C. Παρακαλούμε καλέστε μας αμέσως.'],
  ['cs', 'Žofie', 'Příliš žluťoučký kůň úpěl ďábelské ódy & 100 % + #1'],
  ['hu', 'Győző', 'Árvíztűrő tükörfúrógép. '.repeat(30).slice(0, MAX_EMERGENCY_LENGTH - 1) + '!'],
];

const folder = mkdtempSync(join(tmpdir(), 'rollbook-kannel-'));
const server = await spawnServer({ DATA_DIR: join(folder, 'data'), SMS_URL: DOCUMENTED.url });
const { manager, addChild, bees } = await daycare(server.url, { children: 0 });
after(async () => {
  await server.stop();
  rmSync(folder, { recursive: true, force: true });
});

let serial = 0;

async function raise(body = 'Please call us', firstName = 'Anna', language = 'en') {
  const phone = `+42060200000${serial++}`;
  const child = await addChild(bees.id, { firstName, parents: [{ name: `Parent ${serial}`, phone, language }] });
  const params = { id: (await manager.call(chatApi.emergency, { body: { childId: child.id, body } })).id };
  const latest = async () => (await manager.call(chatApi.get, { params })).results[0];
  async function outcome() {
    await until("the gateway's answer", async () => !isUnderWay(await latest()));
    const { status, detail } = await latest();
    return detail ?? status;
  }
  return {
    phone,
    outcome,
    resend: () => manager.call(chatApi.resendSms, { params, body: { parentId: child.parentIds[0] } }),
  };
}

async function kannelFor(context, configuration?) {
  const kannel = await startKannel(folder, configuration);
  context.after(() => kannel.stop());
  return kannel;
}

test('the documented set-up delivers Greek, Czech and Hungarian whole', async (context) => {
  const kannel = await kannelFor(context);
  await kannel.connectCentre();
  for (const [language, firstName, body] of TEXTS) {
    const { phone, outcome } = await raise(body, firstName, language);
    assert.equal(await outcome(), 'sent');
    const { from, text } = await kannel.smsTo(phone);
    assert.equal(from, 'LittleOaks');
    assert.ok(text.includes(firstName) && text.includes(`\n${body}\nLittle Oaks, `), `It arrived as: ${text}`);
  }
});

test('with the SMS centre away an SMS reads as held, and goes when the centre is back', async (context) => {
  const kannel = await kannelFor(context);
  const { phone, outcome } = await raise();
  assert.equal(await outcome(), 'held');
  await kannel.connectCentre();
  assert.match((await kannel.smsTo(phone)).text, /Please call us/);
});

test('without a sender the log says so, and the SMS can be sent again once that is mended', async (context) => {
  const broken = await kannelFor(context, DOCUMENTED.configuration.replace(/default-sender.*\n/, ''));
  const { phone, outcome, resend } = await raise();
  assert.equal(await outcome(), 'failed');
  assert.match(server.output(), /give its sendsms-user a default-sender/);
  const checked = await rollbook(['check', '--sms-to', phone], {
    DATA_DIR: join(folder, 'check'),
    SMS_URL: DOCUMENTED.url,
  });
  assert.match(checked.output, /FAILED .*give its sendsms-user a default-sender/);
  await broken.stop();

  const mended = await kannelFor(context);
  await mended.connectCentre();
  await resend();
  assert.equal(await outcome(), 'sent');
  assert.match((await mended.smsTo(phone)).text, /Please call us/);
});

test("the operator's check says what is wrong with the address", async (context) => {
  const check = (SMS_URL) => checkSms(readConfig({ DATA_DIR: folder, SMS_URL }));
  await assert.rejects(check(DOCUMENTED.url), /ECONNREFUSED/);
  await kannelFor(context);
  await check(DOCUMENTED.url);
  await assert.rejects(check(DOCUMENTED.url.replace('=secret', '=wrong')), /refuses the username or password/);
  await assert.rejects(check(DOCUMENTED.url.replace('/sendsms', '/other')), /path is not/);
});
