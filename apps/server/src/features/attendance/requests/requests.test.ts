import { randomUUID } from 'node:crypto';
import { requestsApi } from '@rollbook/core/attendance/requests/api';
import { institutionApi } from '@rollbook/core/institution/api';
import { afterAll, describe, expect, it } from 'vitest';
import { absent, march, present, registerWorld } from '#testing/attendance';
import { useTestServer } from '#testing/harness';
import { startSmtp } from '#testing/smtp';
import { listenAs } from '#testing/socket';

const smtp = await startSmtp();
afterAll(() => smtp.stop());
const server = useTestServer({ SMTP_URL: smtp.url });
const days = (...numbers) => numbers.map(march);
const datesOf = (records) => records.map((record) => record.date);

async function family(options = {}) {
  const world = await registerWorld(server, { children: 1, ...options });
  const [child] = world.children;
  const parent = await world.parentOf(child);
  return {
    ...world,
    child,
    parent,
    ask: (from, to, reason?) => parent.call(requestsApi.parentCreate, { body: world.asking(child, from, to, reason) }),
    tryAsking: (fields) =>
      parent.attempt(requestsApi.parentCreate, { body: { ...world.asking(child, 2, 2), ...fields } }),
    withdraw: ({ id }) => parent.attempt(requestsApi.parentWithdraw, { params: { id } }),
  };
}

describe('asking', () => {
  it("reaches the teacher live; approving tomorrow's sickness excludes nothing from the rate", async () => {
    const { ask, colleague, parent, bees, records, rates, child } = await family();
    const gabor = await colleague();
    const { events } = await listenAs(server.url, gabor.member);
    const request = await ask(2, 2);
    await expect
      .poll(() => events)
      .toContainEqual({ type: 'absence.requested', classId: bees.id, requestId: request.id, authorId: null });
    expect(await records(2)).toMatchObject([{ status: 'absent', reason: 'sick', approval: 'requested', stamp: null }]);

    expect((await gabor.decide(request, 'approved')).records).toMatchObject([{ date: march(2), approval: 'approved' }]);
    expect(await rates({ from: march(1), to: march(2) })).toMatchObject({ absent: 1, excluded: 0, rate: 0 });
    expect((await parent.call(requestsApi.parentList)).items).toMatchObject([
      { approval: 'approved', decidedByName: 'Gábor' },
    ]);
    expect((await parent.call(requestsApi.parentChildren)).items).toMatchObject([
      { id: child.id, className: 'Bees', today: march(1), enrolled: true },
    ]);
  });

  it('covers open days once each, across a weekend, a closure and a clock change', async () => {
    const { ask, close, records } = await family({ timeZone: 'Europe/Budapest' });
    await close(15, 15);
    await ask(12, 16);
    await ask(26, 29);
    await ask(6, 7);
    expect(datesOf(await records(1, 31))).toEqual(days(6, 7, 12, 16, 26, 29));
  });

  it('shows an approved holiday in the day and in a lesson, where a fill skips it', async () => {
    const { phone, tablet, children, addSlot, records } = await family({ children: 2 });
    const slotId = await addSlot(5);
    await phone(children[0], 12, 12, 'holiday', true);
    server.setNow('2027-03-12T08:00:00Z');
    for (const more of [{}, { slotId }]) {
      const { conflicts } = await tablet.fill(children, { date: march(12), ...more });
      expect(conflicts).toMatchObject([{ kind: 'skipped', childId: children[0].id }]);
    }
    const hers = (await records(12)).filter((record) => record.childId === children[0].id);
    expect(hers).toMatchObject(
      [null, slotId].map((each) => ({ slotId: each, reason: 'holiday', approval: 'approved' })),
    );
  });

  it('refuses what is out of bounds, and stores nothing', async () => {
    const { tryAsking, requests, manager, asking, child, move } = await family();
    await move(child, null, 22);
    for (const [fields, causes] of [
      [{ from: '2027-01-29' }, { from: 'tooFarBack' }],
      [{ to: '2027-06-02' }, { to: 'rangeTooLong' }],
      [{ to: march(1) }, { to: 'endBeforeStart' }],
      [{ from: '2.3.2027' }, { from: 'badDate' }],
      [{ reason: undefined }, { reason: 'chooseReason' }],
      [{ from: march(22), to: march(23) }, { from: 'noEnrolledDay' }],
    ]) {
      expect(await tryAsking(fields)).toMatchObject({ status: 422, body: { fields: causes } });
    }
    const stranger = await manager.attempt(requestsApi.create, {
      body: { ...asking(child, 2, 2), parentId: randomUUID() },
    });
    expect(stranger.body.code).toBe('notAContact');
    expect(await requests()).toEqual([]);
    expect((await tryAsking({ from: '2027-01-30', to: '2027-05-01' })).body.days.at(-1)).toBe(march(19));
  });

  it('takes one of several overlapping requests, and shows it to the others', async () => {
    const { tryAsking } = await family();
    const answers = await Promise.all([3, 4, 5, 8, 9].map((to) => tryAsking({ to: march(to) })));
    const [taken, ...refused] = answers.sort((a, b) => a.status - b.status);
    expect(taken.status).toBe(200);
    for (const answer of refused) expect(answer).toMatchObject({ status: 409, body: { request: taken.body } });
  });

  it('lists the waiting soonest first, and they never leave the register', async () => {
    const { ask, tablet, requests, register } = await family();
    const [late, decided, soon] = [await ask(9, 9), await ask(2, 2), await ask(3, 3)];
    await tablet.decide(decided, 'approved');
    expect((await requests()).map(({ id }) => id)).toEqual([soon.id, late.id, decided.id]);
    expect((await register(29)).requests.map(({ id }) => id)).toEqual([soon.id, late.id]);
  });
});

describe('deciding', () => {
  it('mails the parent once, in her language', async () => {
    const { addChild, bees, parentOf, asking, tablet, db } = await registerWorld(server, { children: 0 });
    const email = `${randomUUID()}@example.com`;
    const child = await addChild(bees.id, { parents: [{ name: 'Réka', email, language: 'hu' }] });
    const request = await (await parentOf(child)).call(requestsApi.parentCreate, { body: asking(child, 2, 2) });
    const edit = tablet.draft({ kind: 'decide', requestId: request.id, approval: 'rejected', note: 'Hívjon <minket>' });
    await tablet.send(edit);
    await tablet.send(edit);
    const text = expect.stringMatching(/2027\. március 2\..*Betegség.*Hívjon <minket>/s);
    const subject = 'A hiányzást nem hagyták jóvá: Anna Adler';
    await expect.poll(() => smtp.mailsTo(email)).toContainEqual(expect.objectContaining({ subject, text }));
    expect(
      await db.unscoped.selectFrom('outbox').select('id').where('subjectId', '=', request.id).execute(),
    ).toHaveLength(1);
  });

  it('a rejection reverts to no record and erases no staff mark', async () => {
    const { ask, tablet, child, records } = await family();
    const request = await ask(1, 3);
    const { conflicts } = await tablet.mark([absent(child, 'homeDay', { seenRequestId: null })]);
    expect(conflicts).toMatchObject([{ kind: 'metRequest', requestId: request.id }]);
    await tablet.decide(request, 'rejected', { note: 'Please call us' });
    expect(await records(1, 3)).toMatchObject([{ date: march(1), reason: 'homeDay', approval: 'none' }]);
  });

  it('the first decision stands, and whoever has seen it may change it', async () => {
    const { ask, tablet, colleague, history, child } = await family();
    const [request, gabor] = [await ask(2, 2), await colleague()];
    const replies = await Promise.all([tablet.decide(request, 'approved'), gabor.decide(request, 'rejected')]);
    const conflicts = replies.flatMap((reply) => reply.conflicts);
    const stands = replies[0].requests[0];
    expect(conflicts).toMatchObject([{ kind: 'decided', theirs: stands.approval, byName: stands.decidedByName }]);
    const { mine, theirs } = conflicts[0];
    expect((await gabor.decide(request, mine, { seen: theirs })).requests).toMatchObject([{ approval: mine }]);
    expect((await history(child)).map((line) => [line.before, line.after, line.lost])).toEqual([
      [theirs, mine, false],
      [theirs, mine, true],
      ['requested', theirs, false],
      [null, 'requested', false],
    ]);
  });

  it('cannot revive a request that was withdrawn or would overlap', async () => {
    const { ask, tablet, withdraw } = await family();
    const rejected = await ask(2, 3);
    await tablet.decide(rejected, 'rejected');
    const second = await ask(3, 4);
    expect((await tablet.decide(rejected, 'approved', { seen: 'rejected' })).refused).toMatchObject([
      { code: 'requestOverlaps' },
    ]);
    await withdraw(second);
    expect((await tablet.decide(second, 'approved')).refused).toMatchObject([{ code: 'requestWithdrawn' }]);
  });

  it("belongs to the teachers of the request's days", async () => {
    const { ask, child, addClass, move, colleague, asking } = await family();
    const owls = await addClass('Owls');
    const [gabor, olga] = [await colleague(), await colleague('Olga', owls.id)];
    await move(child, owls.id, 8);
    const request = await ask(9, 9);
    expect((await gabor.attempt({ kind: 'decide', requestId: request.id, approval: 'rejected' })).status).toBe(403);
    expect((await gabor.member.attempt(requestsApi.create, { body: asking(child, 10, 10) })).status).toBe(403);
    expect((await gabor.member.call(requestsApi.list)).items).toEqual([]);
    expect((await olga.decide(request, 'approved')).requests).toMatchObject([{ approval: 'approved' }]);
  });
});

it('withdraws the days of a request from today on', async () => {
  const { ask, tablet, withdraw, records } = await family();
  const waiting = await ask(1, 2);
  const [first, again] = [await withdraw(waiting), await withdraw(waiting)];
  expect([first.body.approval, again.body.approval]).toEqual(['withdrawn', 'withdrawn']);
  const approved = await ask(1, 5);
  await tablet.decide(approved, 'approved');
  server.setNow('2027-03-03T08:00:00Z');
  expect((await withdraw(approved)).body).toMatchObject({ approval: 'approved', to: march(2), days: days(1, 2) });
  expect(await withdraw(approved)).toMatchObject({ status: 200, body: { approval: 'approved', days: days(1, 2) } });
  expect(datesOf(await records(1, 5))).toEqual(days(1, 2));
});

it('refuses to withdraw an approved request whose days are all past', async () => {
  const { ask, tablet, withdraw } = await family();
  const approved = await ask(1, 1);
  await tablet.decide(approved, 'approved');
  server.setNow('2027-03-02T08:00:00Z');
  expect((await withdraw(approved)).body.code).toBe('nothingToWithdraw');
});

describe('later changes', () => {
  it('a closure or new weekdays alter future days only', async () => {
    const { ask, close, records, manager, location } = await family();
    await ask(1, 9);
    server.setNow('2027-03-03T08:00:00Z');
    await close(2, 4);
    await manager.call(institutionApi.updateLocation, {
      params: { id: location.id },
      body: { ...location, openWeekdays: [2, 3, 4, 5, 6] },
    });
    expect(datesOf(await records(1, 9))).toEqual(days(1, 2, 5, 6, 9));
  });

  it('a day that opens goes to one request only', async () => {
    const { ask, requests, manager, location } = await family();
    await ask(5, 6);
    await ask(6, 8);
    await manager.call(institutionApi.updateLocation, {
      params: { id: location.id },
      body: { ...location, openWeekdays: [1, 5, 6] },
    });
    expect((await requests()).flatMap((request) => request.days)).toEqual(days(5, 6, 8));
  });

  it('a move takes future days along, and leaving drops them', async () => {
    const { ask, child, addClass, move, records, requests, tablet } = await family();
    const owls = await addClass('Owls');
    await tablet.mark([present(child)]);
    await ask(5, 10);
    await move(child, owls.id, 8);
    await move(child, null, 10);
    expect(datesOf(await records(1, 31))).toEqual(days(1, 5));
    expect(datesOf(await records(1, 31, owls.id))).toEqual(days(8, 9));
    expect(await requests({ classId: owls.id })).toMatchObject([{ days: days(5, 8, 9) }]);
  });
});
