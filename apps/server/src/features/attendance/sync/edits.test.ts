import { randomUUID } from 'node:crypto';
import { attendanceApi } from '@rollbook/core/attendance/api';
import { describe, expect, it, onTestFinished } from 'vitest';
import { absent, cleared, deviceOf, march, present, registerWorld } from '#testing/attendance';
import { client } from '#testing/client';
import { daycare } from '#testing/daycare';
import { freshInstallation, useTestServer } from '#testing/harness';
import { spawnServer } from '#testing/process';
import { listenAs } from '#testing/socket';

const server = useTestServer();
const statusesOf = (records, children) =>
  children.map((child) => records.find((record) => record.childId === child.id)?.status ?? null);

describe('marking', () => {
  it('stores only the rows sent, tells colleagues, and clears to a tombstone', async () => {
    const { tablet, colleague, children, records, register, bees } = await registerWorld(server);
    const [bence, lili] = children;
    const gabor = await colleague();
    const { events } = await listenAs(server.url, gabor.member);
    await gabor.mark([absent(bence, 'sick', { note: 'Fever' })]);
    const reply = await tablet.mark([present(lili)]);

    expect(reply).toMatchObject({ conflicts: [], refused: [], records: [{ childId: lili.id, approval: 'none' }] });
    expect(statusesOf(await records(), children)).toEqual(['absent', 'present', null]);
    expect(await records()).toContainEqual(reply.records[0]);
    const version = reply.versions[bees.id];
    await expect.poll(() => events).toContainEqual({ type: 'attendance.changed', classId: bees.id, version });

    expect((await tablet.mark([cleared(lili)])).records).toEqual([]);
    const after = await register();
    expect(after.version).toBe(version + 1);
    expect(after.marks.find((mark) => mark.childId === lili.id)).toMatchObject({
      status: null,
      stamp: reply.marks[0].stamp + 1,
    });
  });

  it('refuses an edit every time when its lack of access shows only while it is applied', async () => {
    const { tablet, asking } = await registerWorld(server);
    const edit = tablet.draft({ kind: 'ask', ...asking({ id: randomUUID() }, 2, 3) });
    for (let times = 0; times < 2; times++) expect(await tablet.attempt(edit)).toMatchObject({ status: 403 });
  });

  it("takes today from the location's zone", async () => {
    const { tablet, children, records } = await registerWorld(server, { timeZone: 'Europe/Athens', children: 1 });
    server.setNow('2027-03-01T22:30:00Z');
    await tablet.mark([present(children[0])], { date: march(2) });
    const refused = await tablet.attempt({ kind: 'mark', marks: [present(children[0])], date: march(3) });
    expect(refused).toMatchObject({ status: 422, body: { code: 'futureDate' } });
    expect((await records(1, 3)).map((record) => record.date)).toEqual([march(2)]);
  });

  it('keeps lesson and day marks apart, and a moved lesson can still be corrected', async () => {
    const { tablet, children, records, addSlot } = await registerWorld(server, { children: 1 });
    const slotId = await addSlot(1);
    await tablet.mark([present(children[0])]);
    await tablet.mark([absent(children[0], 'other')], { slotId });
    await server.app.database.unscoped.updateTable('slots').set({ weekday: 2 }).where('id', '=', slotId).execute();
    await tablet.mark([absent(children[0], 'sick')], { slotId });
    expect((await records()).map((each) => [each.slotId, each.status, each.reason]).sort()).toEqual([
      [null, 'present', null],
      [slotId, 'absent', 'sick'],
    ]);
  });

  it('fills only the unmarked, and its Undo clears only what nobody has touched', async () => {
    const { tablet, colleague, children, records, phone } = await registerWorld(server, { children: 5 });
    const [sick, asked, changed, gone] = children;
    const gabor = await colleague();
    await gabor.mark([absent(sick, 'sick')]);
    await phone(asked, 1, 1);
    const fill = await tablet.fill(children);
    expect(fill.conflicts).toMatchObject([
      { kind: 'skipped', childId: sick.id, byName: 'Gábor' },
      { kind: 'skipped', childId: asked.id, byName: null },
    ]);
    await gabor.mark([absent(changed, 'homeDay', { base: fill.marks.at(-1).stamp })]);
    await gabor.send(gabor.draft({ kind: 'wentHome', childId: gone.id, wentHome: true }));
    await tablet.send(tablet.draft({ kind: 'undoFill', fillId: fill.id }));
    expect(statusesOf(await records(), children)).toEqual(['absent', 'absent', 'absent', 'present', null]);
    expect(await records()).toContainEqual(expect.objectContaining({ childId: gone.id, wentHome: true }));
  });

  it('syncs queued edits while the module is off', async () => {
    const { tablet, children, institution, register } = await registerWorld(server, { children: 1 });
    await server.app.database.unscoped
      .updateTable('institutions')
      .set({ enabledModules: '[]' })
      .where('id', '=', institution.id)
      .execute();
    await tablet.fill(children);
    expect((await register()).marks).toHaveLength(1);
  });
});

describe('conflicts and repeats', () => {
  it("keeps a colleague's later mark, says whose it is, and logs the loser", async () => {
    const { tablet, colleague, children, history, db } = await registerWorld(server, { children: 1 });
    const [child] = children;
    const gabor = await colleague();
    await gabor.mark([absent(child, 'sick')]);
    const edit = tablet.draft({ kind: 'mark', marks: [present(child)] });
    const { conflicts, records } = await tablet.send(edit);
    expect(records).toMatchObject([{ status: 'absent' }]);
    expect(conflicts).toMatchObject([
      { kind: 'lost', byName: 'Gábor', theirs: { reason: 'sick' }, mine: { status: 'present' } },
    ]);

    await tablet.mark([present(child, { base: conflicts[0].stamp })]);
    expect(await tablet.send(edit)).toMatchObject({ conflicts, records: [{ status: 'present' }] });
    expect(
      (await history(child)).map((line) => [line.byName, line.lost, line.before.status, line.after.status]),
    ).toEqual([
      ['Marta Manager', false, 'absent', 'present'],
      ['Marta Manager', true, 'absent', 'present'],
      ['Gábor', false, null, 'absent'],
    ]);

    await db.unscoped.deleteFrom('users').where('id', '=', gabor.member.userId).execute();
    expect((await tablet.send(edit)).conflicts).toMatchObject([{ byName: null }]);
    expect(
      JSON.stringify([await history(child), await db.from('attendanceEdits').selectAll().execute()]),
    ).not.toContain('Gábor');
  });

  it('applies an edit once, however many copies arrive at once', async () => {
    const { tablet, children, records, db } = await registerWorld(server);
    const edit = tablet.draft({ kind: 'mark', marks: children.map((child) => present(child)) });
    const replies = await Promise.all(Array.from({ length: 8 }, () => tablet.send(edit)));
    expect(replies.flatMap((reply) => reply.conflicts)).toEqual([]);
    expect(await records()).toHaveLength(3);
    expect(await db.from('attendanceHistory').select('childId').execute()).toHaveLength(3);
  });

  it('lets exactly one of several simultaneous marks win, also through two classes', async () => {
    const { tablet, manager, children, addClass, move, bees, records } = await registerWorld(server, { children: 1 });
    const owls = await addClass('Owls');
    const { stamp } = (await tablet.mark([present(children[0])])).marks[0];
    server.setNow('2027-03-02T08:00:00Z');
    await move(children[0], owls.id, 1);
    const replies = await Promise.all(
      [bees, owls, bees, owls, bees, owls].map(({ id }, n) =>
        deviceOf(manager, id).mark([absent(children[0], 'sick', { note: `Note ${n}`, base: stamp })]),
      ),
    );
    const winners = replies.filter((reply) => reply.conflicts.length === 0);
    expect(winners).toHaveLength(1);
    expect(await records()).toEqual(winners[0].records);
  });

  it('answers a repeat as stored, with no records, after its author lost the class', async () => {
    const { colleague, children, db } = await registerWorld(server, { children: 1 });
    const gabor = await colleague();
    const edit = gabor.draft({ kind: 'mark', marks: [present(children[0])] });
    await gabor.send(edit);
    await db.unscoped.deleteFrom('classTeachers').where('memberId', '=', gabor.member.memberId).execute();
    expect(await gabor.send(edit)).toMatchObject({ id: edit.id, refused: [], records: [], marks: [] });
    expect((await gabor.attempt({ kind: 'mark', marks: [cleared(children[0])] })).status).toBe(403);
  });
});

describe('refusals', () => {
  it('name the edit and store nothing but the refusal', async () => {
    const { colleague, children, addClass, addSlot, register, db } = await registerWorld(server);
    const [gabor, owls] = [await colleague(), await addClass('Owls')];
    const good = present(children[0]);
    const [otherClassSlot, tuesdaySlot] = [await addSlot(1, owls.id), await addSlot(2)];
    const before = await register();
    for (const [fields, status, message] of [
      [{ marks: [good, absent(children[1], undefined)] }, 422, 'Choose a reason'],
      [{ marks: [good, good] }, 422, 'twice'],
      [{ marks: [] }, 422, 'at least one'],
      [{ marks: [{ ...good, note: 'x'.repeat(501) }] }, 422, 'too long'],
      [{ marks: [{ ...good, note: 'a\0b' }] }, 422, 'not accepted'],
      [{ date: '2027-02-30' }, 422, 'real date'],
      [{ date: march(2) }, 422, 'future'],
      [{ kind: 'erase' }, 422, 'not accepted'],
      [{ slotId: randomUUID() }, 422, 'no such lesson'],
      [{ slotId: otherClassSlot }, 422, 'no such lesson'],
      [{ slotId: tuesdaySlot }, 422, 'no such lesson'],
      [{ classId: owls.id }, 403, 'Not allowed'],
      [{ userId: randomUUID() }, 403, 'Somebody else'],
      [{ kind: 'decide', requestId: randomUUID(), approval: 'approved' }, 403, 'Not allowed'],
    ]) {
      const id = randomUUID();
      const answer = await gabor.attempt({ id, kind: 'mark', marks: [good], ...fields });
      expect(answer, JSON.stringify(fields)).toMatchObject({
        status,
        body: { id, message: expect.stringContaining(message) },
      });
    }
    expect(await register()).toEqual(before);
    const outcomes = await db.from('attendanceEdits').select('outcome').execute();
    expect(outcomes.filter(({ outcome }) => !JSON.parse(outcome)?.fault)).toEqual([]);
  });

  it("of one row keep the rest, and reveal nothing about another class's child", async () => {
    const { colleague, manager, children, addClass, addChild, phone } = await registerWorld(server, { children: 1 });
    const owls = await addClass('Owls');
    const owl = await addChild(owls.id);
    await deviceOf(manager, owls.id).mark([absent(owl, 'sick')]);
    await phone(owl, 1, 1);
    const reply = await (await colleague()).mark([present(owl), present(children[0])]);
    expect(reply.refused).toEqual([{ childId: owl.id, code: 'notEnrolled' }]);
    expect(reply.records).toMatchObject([{ childId: children[0].id }]);
    expect(JSON.stringify({ ...reply, refused: [] })).not.toMatch(new RegExp(`${owl.id}|${owls.id}`));
  });
});

it("shows a teacher only her own classes' part of a child's history", async () => {
  const { tablet, colleague, children, addClass, move, phone, history } = await registerWorld(server, { children: 1 });
  const owls = await addClass('Owls');
  await tablet.fill(children);
  await phone(children[0], 2, 2);
  await move(children[0], owls.id, 8);
  const request = await phone(children[0], 9, 9);
  const { memberId } = (await colleague('Olga', owls.id)).member;
  expect(await history(children[0])).toHaveLength(3);
  expect(await history(children[0], { role: 'teacher', memberId })).toMatchObject([{ requestId: request.id }]);
});

it('keeps every acknowledged mark through kill -9', async () => {
  const { env, remove } = await freshInstallation();
  let running = await spawnServer(env);
  onTestFinished(() => running.stop().then(remove));
  const { manager, bees, children } = await daycare(running.url, { children: 3, startsOn: '2020-01-01' });
  const [tablet, date] = [deviceOf(manager, bees.id), '2020-03-02'];
  const edits = children.map((child) => tablet.draft({ kind: 'mark', date, marks: [present(child)] }));
  for (const edit of edits) await tablet.send(edit);
  await running.stop('SIGKILL');

  running = await spawnServer(env);
  const again = client(running.url, manager.tokens);
  const { items } = await again.call(attendanceApi.records, { query: { classId: bees.id, from: date, to: date } });
  expect(statusesOf(items, children)).toEqual(['present', 'present', 'present']);
  expect(items).toContainEqual((await again.call(attendanceApi.edit, { body: edits[0] })).records[0]);
});

it('keeps refusing an edit that it has refused, also once the cause has gone', async () => {
  const { tablet, children, records } = await registerWorld(server, { children: 1 });
  const early = tablet.draft({ kind: 'mark', date: march(2), marks: [present(children[0])] });
  const first = await tablet.attempt(early);
  server.setNow('2027-03-02T08:00:00Z');
  await tablet.mark([absent(children[0], 'sick')], { date: march(2) });
  const again = await tablet.attempt(early);
  expect([first.status, again.status]).toEqual([422, 422]);
  expect(again.body).toMatchObject({ id: early.id, code: 'futureDate', fields: { date: 'futureDate' } });
  expect(await records(2)).toMatchObject([{ status: 'absent' }]);
});
