import { randomUUID } from 'node:crypto';
import { chatApi } from '@rollbook/core/chat/api';
import { childrenApi } from '@rollbook/core/children/api';
import fc from 'fast-check';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';
import { startTestServer, useTestServer } from '#testing/harness';
import { SMS_PASSWORD, startSmsGateway } from '#testing/sms';
import { listenAs } from '#testing/socket';

const gateway = await startSmsGateway();
const server = useTestServer({ SMS_URL: gateway.url });
afterAll(() => gateway.close());

let serial = 0;
const newPhone = () => `+420602${100000 + serial++}`;

/** A child with a parent for each number. */
async function family(phones, oaks?, language = 'en') {
  oaks ??= await server.daycare({ children: 0 });
  const parents = phones.map((phone) => ({ name: `Parent ${serial++}`, phone, language }));
  const child = await oaks.addChild(oaks.bees.id, { parents });
  const raise = (body = 'Please call us', id?) =>
    oaks.manager.attempt(chatApi.emergency, { body: { id, childId: child.id, body } });
  const statuses = async (id) => statusesOf(await oaks.manager.call(chatApi.get, { params: { id } }));
  const resend = (id) =>
    oaks.manager.attempt(chatApi.resendSms, { params: { id }, body: { parentId: child.parentIds[0] } });
  return { oaks, child, raise, statuses, resend };
}

const statusesOf = (thread) => thread.results.map(({ status, detail }) => detail ?? status);

it('opens an urgent thread and texts every number once, though no invite is accepted', async () => {
  const [mother, father] = [newPhone(), newPhone()];
  const { oaks, child, raise, statuses } = await family([mother, father, mother], undefined, 'el');
  const [teacher, other] = [await oaks.addTeacher(), await oaks.addTeacher([])];
  const [heard, unheard] = [await listenAs(server.url, teacher), await listenAs(server.url, other)];
  const words = 'Έχει πυρετό. Příliš žluťoučký kůň & to=+1 #50%';

  const { status, body } = await raise(words);
  expect(status).toBe(200);
  expect(body).toMatchObject({ urgent: true, lastMessage: { body: words } });
  expect(body.participantIds).toEqual(expect.arrayContaining([...child.parentIds, teacher.memberId]));
  expect(body.participantIds).not.toContain(other.memberId);
  await expect.poll(() => statuses(body.id)).toEqual(['sent', 'sent']);
  for (const to of [mother, father]) {
    const text = `Επείγον: Anna Adler\n${words}\nLittle Oaks, 1 Μαρ, 09:00`;
    expect(gateway.takenFor(to)).toEqual([
      { username: 'rollbook', password: SMS_PASSWORD, to, text, validity: '360', coding: '2', charset: 'UTF-8' },
    ]);
  }
  await expect.poll(() => heard.events.map(({ type }) => type)).toEqual(['thread.urgent', 'message.new']);
  expect(unheard.events).toEqual([]);
  expect((await (await oaks.parentOf(child, 1)).call(chatApi.parentList)).items).toMatchObject([{ id: body.id }]);
});

it('sends five a day to a number, also at once and across siblings, and the rest still goes out', async () => {
  const [shared, fresh] = [newPhone(), newPhone()];
  const first = await family([shared]);
  const sibling = await family([shared], first.oaks);
  const answers = await Promise.all(Array.from({ length: 12 }, (_, n) => (n % 2 ? first : sibling).raise()));
  expect(answers.map(({ status }) => status).sort()).toEqual([...Array(5).fill(200), ...Array(7).fill(429)]);

  const third = await family([shared, fresh], first.oaks);
  server.setNow('2027-03-01T22:59:00Z');
  const over = await third.raise();
  expect(over).toMatchObject({
    status: 429,
    body: { code: 'smsLimit', results: [{ phone: shared }, { phone: fresh }] },
  });
  await expect.poll(() => third.statuses(over.body.id)).toEqual(['overLimit', 'sent']);
  expect(gateway.takenFor(shared)).toHaveLength(5);
  expect((await first.oaks.manager.call(chatApi.list)).items).toHaveLength(13);

  // Midnight in Prague, and still 1 March in UTC.
  server.setNow('2027-03-01T23:00:00Z');
  expect((await third.raise()).status).toBe(200);
  await expect.poll(() => gateway.takenFor(shared)).toHaveLength(6);
});

it('does nothing twice when a call is repeated, and refuses its id for other words', async () => {
  const [phone, id] = [newPhone(), randomUUID()];
  const { oaks, raise, statuses } = await family([phone]);
  const answers = await Promise.all([1, 2, 3].map(() => raise('Fever', id)));
  expect(answers.map(({ status, body }) => [status, body.id])).toEqual(Array(3).fill([200, id]));
  await expect.poll(() => statuses(id)).toEqual(['sent']);
  expect(gateway.takenFor(phone)).toHaveLength(1);
  expect((await oaks.manager.call(chatApi.messages, { params: { id } })).items).toHaveLength(1);
  expect((await raise('A fall', id)).status).toBe(409);
  expect(await raise('  ')).toMatchObject({ status: 422, body: { fields: { body: 'required' } } });
});

it('lets no failing number hold up another, keeps what may yet go, and logs no secret', async () => {
  const warn = vi.spyOn(server.app.log, 'warn');
  const phones = [newPhone(), newPhone(), newPhone(), newPhone()];
  (['hang', 503, 400] as const).forEach((answer, n) => gateway.answers.set(phones[n], answer));
  const { oaks, raise, statuses } = await family(phones);
  const { id } = (await raise('A private matter')).body;
  await expect.poll(() => statuses(id)).toEqual(['queued', 'queued', 'failed', 'sent']);

  const next = await family([newPhone()], oaks);
  const later = (await next.raise()).body;
  await expect.poll(() => next.statuses(later.id)).toEqual(['sent']);
  expect(warn.mock.calls).toHaveLength(2);

  gateway.answers.clear();
  gateway.hangUp();
  await expect.poll(() => warn.mock.calls).toHaveLength(3);
  server.setNow('2027-03-01T13:00:00Z');
  await expect
    .poll(() => server.runJob('sms').then(() => statuses(id)))
    .toEqual(['unconfirmed', 'sent', 'failed', 'sent']);
  expect(phones.map((phone) => gateway.takenFor(phone).length)).toEqual([1, 1, 0, 1]);
  expect(gateway.takenFor(phones[1])[0].text).toContain('09:00');
  expect(JSON.stringify(warn.mock.calls)).not.toMatch(new RegExp(`${SMS_PASSWORD}|private|420602`));
});

it.skipIf(process.env.TEST_DATABASE_URL)('gives one copy to a gateway that answers after 12 seconds', async () => {
  const phone = newPhone();
  gateway.answers.set(phone, 'slow');
  const { raise, statuses } = await family([phone]);
  const { id } = (await raise()).body;
  await expect.poll(() => statuses(id), { timeout: 30_000 }).toEqual(['sent']);
  server.setNow('2027-03-01T08:05:00Z');
  await server.runJob('sms');
  expect(gateway.takenFor(phone)).toHaveLength(1);
});

it('never sends an emergency that is more than six hours old', async () => {
  const phone = newPhone();
  gateway.answers.set(phone, 503);
  const { raise, statuses } = await family([phone]);
  const { body } = await raise();
  expect(statusesOf(body)).toEqual(['queued']);
  gateway.answers.clear();
  server.setNow('2027-03-01T14:01:00Z');
  await expect.poll(() => server.runJob('sms').then(() => statuses(body.id))).toEqual(['failed']);
  expect(gateway.takenFor(phone)).toEqual([]);
});

it('says that the gateway holds an SMS, and gives it only what is left of the six hours', async () => {
  const phone = newPhone();
  gateway.answers.set(phone, 503);
  const { raise, statuses, resend } = await family([phone]);
  const { id } = (await raise()).body;
  gateway.answers.set(phone, 'hold');
  server.setNow('2027-03-01T10:00:00Z');
  await expect.poll(() => server.runJob('sms').then(() => statuses(id))).toEqual(['held']);
  expect((await resend(id)).body).toMatchObject({ results: [{ status: 'queued' }], parents: [{ canResend: false }] });
  expect(gateway.takenFor(phone)).toMatchObject([{ validity: '240' }]);
});

it('counts no refused SMS, and sends one again once, with the time of the emergency, for a day', async () => {
  const phone = newPhone();
  gateway.answers.set(phone, 400);
  const { raise, statuses, resend } = await family([phone]);
  const ids = [];
  while (ids.length < 6) {
    ids.push((await raise()).body.id);
    await expect.poll(() => statuses(ids.at(-1))).toEqual(['failed']);
  }
  gateway.answers.clear();
  server.setNow('2027-03-01T08:30:00Z');
  await Promise.all([1, 2, 3].map(() => resend(ids[0])));
  await expect.poll(() => statuses(ids[0])).toEqual(['sent']);
  server.setNow('2027-03-02T08:01:00Z');
  expect((await resend(ids[1])).body.parents).toMatchObject([{ canResend: false }]);
  expect(gateway.takenFor(phone)).toMatchObject([{ text: expect.stringContaining('09:00') }]);
});

it('keeps an SMS on record under the number that it went to, and can text the corrected one', async () => {
  const [wrong, right] = [newPhone(), newPhone()];
  const { oaks, child, raise, statuses, resend } = await family([wrong]);
  const { id } = (await raise()).body;
  const parents = [{ ...child.parents[0], phone: right }];
  await oaks.manager.call(childrenApi.update, { params: { id: child.id }, body: { ...child, parents } });
  await expect
    .poll(() => oaks.manager.call(chatApi.get, { params: { id } }))
    .toMatchObject({ results: [{ phone: wrong, status: 'sent' }], parents: [{ phone: right, canResend: true }] });
  await resend(id);
  await expect.poll(() => statuses(id)).toEqual(['sent', 'sent']);
  expect([wrong, right].map((phone) => gateway.takenFor(phone).length)).toEqual([1, 1]);
});

it('counts the SMS that were held up past midnight on the day on which they go', async () => {
  const phone = newPhone();
  gateway.answers.set(phone, 503);
  const { raise } = await family([phone]);
  server.setNow('2027-03-01T22:50:00Z');
  await Promise.all([1, 2, 3, 4, 5].map(() => raise()));
  gateway.answers.clear();
  server.setNow('2027-03-01T23:10:00Z');
  await expect.poll(() => server.runJob('sms').then(() => gateway.takenFor(phone))).toHaveLength(5);
  expect((await raise()).status).toBe(429);
});

it('gives no number more than five a day, whatever the gateway does and however often staff try', async () => {
  const oaks = await server.daycare({ children: 0 });
  const step = fc.tuple(fc.constantFrom<number | 'hold' | 'drop'>(202, 400, 'hold', 'drop', 'drop'), fc.boolean());
  for (const steps of fc.sample(fc.array(step, { minLength: 14, maxLength: 14 }), { seed: 14, numRuns: 3 })) {
    const phone = newPhone();
    const { raise, resend } = await family([phone], oaks);
    let id;
    for (const [answer, again] of steps) {
      gateway.answers.set(phone, answer);
      id = (await (id && again ? resend(id) : raise())).body.id;
      await server.runJob('sms');
    }
    await expect.poll(() => gateway.takenFor(phone)).toHaveLength(5);
  }
});

it('opens the thread without a gateway, and says that no SMS went', async () => {
  const bare = await startTestServer();
  onTestFinished(() => bare.close());
  const { raise } = await family([newPhone()], await bare.daycare({ children: 0 }));
  for (let count = 0; count < 6; count++) {
    expect(await raise()).toMatchObject({ status: 200, body: { urgent: true, results: [{ status: 'noGateway' }] } });
  }
});
