import { attendanceApi } from '@rollbook/core/attendance/api';
import { historyApi } from '@rollbook/core/attendance/history/api';
import { dayList, guestList, tallyOf } from '@rollbook/core/attendance/register/day-list';
import { childrenApi } from '@rollbook/core/children/api';
import { deletionApi } from '@rollbook/core/deletion/api';
import { institutionApi } from '@rollbook/core/institution/api';
import { instantAt, timeIn } from '@rollbook/core/shared/dates';
import { describe, expect, it } from 'vitest';
import { absent, march, present, registerWorld } from '#testing/attendance';
import { useTestServer } from '#testing/harness';

const server = useTestServer();

/** A time on Monday 1 March in Prague. */
const at = (time) => instantAt('Europe/Prague', '2027-03-01', time);

/** It is 18:00, and the first child has been here since 07:42. */
async function evening() {
  server.setNow(at('18:00'));
  const oaks = await registerWorld(server);
  const [child] = oaks.children;
  await oaks.tablet.mark([present(child)], { at: at('07:42') });
  const edit = (device, fields) => device.send(device.draft({ childId: child.id, ...fields }));
  const goes = (time, more = {}, device = oaks.tablet) =>
    edit(device, { kind: 'wentHome', wentHome: true, at: at(time), ...more });
  const returns = (time, device = oaks.tablet) => goes(time, { wentHome: false }, device);
  const record = async () => (await oaks.records()).find(({ childId }) => childId === child.id);
  const times = async () =>
    (await record()).visits.map((visit) =>
      [visit.arrivedAt, visit.leftAt].map((time) => time && timeIn('Europe/Prague', new Date(time))).join('–'),
    );
  return { ...oaks, child, edit, goes, returns, record, times };
}

describe('visits', () => {
  it('take their times from the taps, and a quick return only undoes the departure', async () => {
    const { goes, returns, times, record, history, child } = await evening();
    await goes('10:00');
    await returns('10:01');
    await goes('11:00', { collectedBy: 'Grandma' });
    await returns('13:00');
    await goes('15:31');
    expect(await times()).toEqual(['07:42–11:00', '13:00–15:31']);
    expect(await record()).toMatchObject({
      status: 'present',
      wentHome: true,
      visits: [{ collectedBy: 'Grandma' }, {}],
    });
    expect((await history(child))[0]).toMatchObject({ kind: 'wentHome', tappedAt: at('15:31'), at: at('18:00') });
  });

  it('are never invented for a past day, a future time or a mark without a time', async () => {
    const { tablet, children, records } = await evening();
    await tablet.mark([present(children[1])]);
    await tablet.mark([present(children[2])], { at: at('19:00') });
    const { records: past } = await tablet.mark([present(children[1])], { date: '2027-02-26', at: at('08:00') });
    expect([...(await records()), ...past].map(({ visits }) => visits.length).sort()).toEqual([0, 0, 0, 1]);
  });

  it.each([
    ['10:01', ['07:42–']],
    ['13:00', ['07:42–10:00', '13:00–']],
  ])('are not ended by a late departure from before a return at %s', async (back, expected) => {
    const { goes, returns, times, colleague, record } = await evening();
    await goes('10:00');
    await returns(back);
    const { conflicts } = await goes('10:00', {}, await colleague());
    expect(conflicts).toMatchObject([{ kind: 'stillHere', at: at(back) }]);
    expect([await times(), (await record()).wentHome]).toEqual([expected, false]);
  });

  it('keep the first of two departures, with no conflict', async () => {
    const { goes, times, colleague } = await evening();
    await goes('15:00');
    expect((await goes('15:05', {}, await colleague())).conflicts).toEqual([]);
    expect(await times()).toEqual(['07:42–15:00']);
  });

  it('begin again when a device that knew of no departure marks the child present, but not for a note', async () => {
    const { goes, times, colleague, child, tablet } = await evening();
    await goes('12:00');
    await tablet.mark([present(child, { note: 'Slept well', noteOnly: true })], { at: at('13:00') });
    expect(await times()).toEqual(['07:42–12:00']);
    await (await colleague()).mark([present(child)], { at: at('14:00') });
    expect(await times()).toEqual(['07:42–12:00', '14:00–']);
  });

  it('can be corrected within their day and in order, and each correction is logged', async () => {
    const { edit, tablet, times, history, child, record } = await evening();
    const correct = async (change) => (await edit(tablet, { kind: 'visit', index: 0, ...change })).refused[0]?.code;
    expect(await correct({ leftAt: at('07:00') })).toBe('leftBeforeArrived');
    expect(await correct({ leftAt: at('19:00') })).toBe('timeOutsideDay');
    expect(await correct({ arrivedAt: '2027-02-28T07:00:00Z' })).toBe('timeOutsideDay');
    expect(await correct({ arrivedAt: at('07:30'), leftAt: at('15:00') })).toBeUndefined();
    expect(await correct({ index: 1, arrivedAt: at('14:00') })).toBe('visitsOverlap');
    expect([await times(), (await record()).wentHome]).toEqual([['07:30–15:00'], true]);
    expect((await history(child))[0]).toMatchObject({ kind: 'visits', before: [{ arrivedAt: at('07:42') }] });
  });

  it("lose an erased contact's name", async () => {
    const { goes, manager, child, record } = await evening();
    await goes('15:00', { collectedBy: child.parents[0].name });
    const { id } = await manager.call(deletionApi.recordForParent, { params: { id: child.parentIds[0] } });
    await manager.call(deletionApi.eraseNow, { params: { id } });
    await expect.poll(async () => (await record()).visits[0].collectedBy).not.toContain(child.parents[0].name);
  });
});

describe('a hand-over', () => {
  async function handedOver() {
    const oaks = await evening();
    const { manager, child, tablet, addClass, colleague } = oaks;
    const owls = await addClass('Owls');
    const receiver = await colleague('Réka', owls.id);
    const describeChild = (careNote) =>
      manager.call(childrenApi.update, { params: { id: child.id }, body: { ...child, careNote } });
    await describeChild('Nuts');
    await tablet.mark([present(child, { note: 'Staff only', noteOnly: true })]);
    await tablet.send(tablet.draft({ kind: 'handOver', childIds: [child.id], toClassId: owls.id, at: at('16:00') }));
    const theirs = () =>
      receiver.member.call(attendanceApi.register, {
        params: { classId: owls.id },
        query: { from: march(1), to: march(5) },
      });
    return { ...oaks, owls, receiver, theirs, describeChild };
  }

  it('shows the receiving teacher the child with contacts and care note, that day only and by no other route', async () => {
    const { child, receiver, theirs, bees, describeChild } = await handedOver();
    const register = await theirs();
    expect(guestList(register, march(1))).toMatchObject([
      { child: { guestFrom: 'Bees', careNote: 'Nuts', contacts: [{ id: child.parentIds[0] }] } },
    ]);
    expect([dayList(register, march(1)), JSON.stringify(register).includes('Staff only')]).toEqual([[], false]);
    const period = { from: march(1), to: march(1) };
    for (const [endpoint, input] of [
      [childrenApi.get, { params: { id: child.id } }],
      [historyApi.childDays, { params: { id: child.id }, query: period }],
      [historyApi.childHistory, { params: { id: child.id } }],
      [attendanceApi.records, { query: { classId: bees.id, ...period } }],
    ] as any)
      expect((await receiver.member.attempt(endpoint, input)).status).toBe(403);

    await describeChild('Nuts and eggs');
    expect((await theirs()).version).toBeGreaterThan(register.version);
    server.setNow('2027-03-01T23:01:00Z');
    expect(JSON.stringify(await theirs())).not.toContain(child.id);
  });

  it("lets that teacher send the child home or hand the child back, while the record stays with the child's class", async () => {
    const { child, receiver, goes, record, bees, theirs, rates } = await handedOver();
    expect((await receiver.mark([absent(child, 'sick')])).refused).toMatchObject([{ code: 'notEnrolled' }]);
    expect(await goes('16:30', {}, receiver)).toMatchObject({ refused: [], records: [], marks: [] });
    expect(await record()).toMatchObject({ classId: bees.id, wentHome: true, note: 'Staff only' });
    expect((await rates()).present).toBe(1);
    await receiver.send(receiver.draft({ kind: 'handOver', childIds: [child.id], toClassId: null }));
    expect((await theirs()).children).toEqual([]);
  });

  it('goes only to another class of the same location', async () => {
    const { manager, addClass, tablet, child, bees } = await evening();
    const far = await manager.call(institutionApi.addLocation, { body: { name: 'Karlín', timeZone: 'Europe/Prague' } });
    for (const { id } of [await addClass('Foxes', far.id), bees, (await server.daycare()).bees])
      expect((await tablet.attempt({ kind: 'handOver', childIds: [child.id], toClassId: id })).body.code).toBe(
        'notANeighbour',
      );
  });
});

describe('a fill', () => {
  it('never marks a child who is not booked, who so keeps a rate of 100%', async () => {
    server.setNow('2027-03-05T08:00:00Z');
    const { addChild, bees, tablet, rates, register, phone } = await registerWorld(server, { children: 0 });
    const ota = await addChild(bees.id, { bookedDays: [1, 3] });
    for (const day of [1, 2, 3, 4, 5]) await tablet.fill([ota], { date: march(day) });
    expect(await rates()).toMatchObject({ present: 2, absent: 0, rate: 1 });
    const tuesday = dayList(await register(2), march(2));
    expect([tuesday[0].expected, tallyOf(tuesday).notMarked]).toEqual([false, 0]);
    expect((await tablet.mark([present(ota)], { date: march(2) })).records).toHaveLength(1);
    expect((await phone(ota, 8, 12)).days).toEqual([march(8), march(10)]);
  });

  it('in a lesson skips a child who is absent for the day', async () => {
    const { tablet, children, addSlot } = await registerWorld(server);
    await tablet.mark([absent(children[0], 'sick')]);
    const { conflicts, records } = await tablet.fill(children, { slotId: await addSlot(1) });
    expect([conflicts, records.length]).toMatchObject([[{ kind: 'skipped', childId: children[0].id }], 2]);
  });
});
